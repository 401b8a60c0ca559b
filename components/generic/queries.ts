import { useRoute } from '@react-navigation/native';
import { QueryClient, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../../services/types';
import { useServices } from './app-context';
import { useIsVisible } from './live-state';

const RECORDING_REFETCH_INTERVAL_MS = 10_000;

/** Creates the query client, and invalidates its queries after every write. */
export const useServiceQueryClient = (services: Services): QueryClient => {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, gcTime: 0 },
        },
      }),
  );
  useEffect(
    () =>
      services.subscribeToChanges(async () => {
        // Invalidation alone would keep a first read that started before the write.
        await queryClient.cancelQueries({ queryKey: ['current'] });
        await queryClient.invalidateQueries({ queryKey: ['current'] });
      }),
    [queryClient, services],
  );
  return queryClient;
};

/** Stays current while the screen is visible, and reads again when it becomes visible. */
export const useServiceQuery = <Data>(
  key: (string | null)[],
  readData: (services: Services) => Promise<Data>,
  { isPolledWhileRecording = false } = {},
): UseQueryResult<Data> => {
  const services = useServices();
  const isPolling = useStore(
    services.recording.store,
    state => isPolledWhileRecording && state.activeRecording !== null,
  );
  return useQuery({
    queryKey: ['current', ...key],
    queryFn: () => readData(services),
    enabled: useIsVisible(),
    refetchInterval: isPolling && RECORDING_REFETCH_INTERVAL_MS,
  });
};

/** Reads once per route, for a form's initial values. */
export const useInitialValuesQuery = <Data>(
  readData: (services: Services) => Promise<Data>,
): UseQueryResult<Data> => {
  const services = useServices();
  return useQuery({
    queryKey: ['initial', useRoute().key],
    queryFn: () => readData(services),
    staleTime: Infinity,
  });
};
