import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { logError } from '../../services/errors';
import { useServices } from './app-context';
import { CURRENT_QUERY_KEY } from './queries';

const createQueryClient = (): QueryClient =>
  new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`read ${query.queryHash}`, error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });

/** Provides the query client, and invalidates its queries after every write. */
export const QueryProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () =>
      services.subscribeToChanges(async () => {
        // Invalidation alone would keep a first read that started before the write.
        await queryClient.cancelQueries({ queryKey: CURRENT_QUERY_KEY });
        await queryClient.invalidateQueries({ queryKey: CURRENT_QUERY_KEY });
      }),
    [queryClient, services],
  );
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
};
