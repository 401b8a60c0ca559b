import { useRoute } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Services } from '../../services/types';
import { useServices } from './app-context';
import { useIsVisible } from './live-state';

const RECORDING_REFETCH_INTERVAL_MS = 30_000;

/** Prefix of the queries that a write invalidates. */
export const CURRENT_QUERY_KEY = ['current'];

type Options<Data> = Pick<UseQueryOptions<Data>, 'structuralSharing'> & {
  isPolledWhileRecording?: boolean;
  /** Returns the previous key's data until that of the new key has been read. */
  keepsPreviousData?: boolean;
};

/** Stays current while the screen is visible, and reads again when it becomes visible. */
export const useServiceQuery = <Data>(
  key: (string | null)[],
  readData: (services: Services, signal: AbortSignal) => Promise<Data>,
  {
    isPolledWhileRecording = false,
    keepsPreviousData = false,
    structuralSharing,
  }: Options<Data> = {},
): UseQueryResult<Data> => {
  const services = useServices();
  const isPolling = useStore(
    services.recording.store,
    state => isPolledWhileRecording && state.activeRecording !== null,
  );
  return useQuery({
    queryKey: [...CURRENT_QUERY_KEY, ...key],
    queryFn: ({ signal }) => readData(services, signal),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    structuralSharing,
    enabled: useIsVisible(),
    refetchInterval: isPolling && RECORDING_REFETCH_INTERVAL_MS,
  });
};

/** Reads once per route, for data such as a form's initial values. A screen has at most one. */
export const useOneTimeQuery = <Data>(
  readData: (services: Services) => Promise<Data>,
): UseQueryResult<Data> => {
  const services = useServices();
  return useQuery({
    queryKey: ['initial', useRoute().key],
    queryFn: () => readData(services),
    staleTime: Infinity,
  });
};
