import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // networkMode 'always' fails at once without a connection, so a screen shows its error and Retry
  // instead of a spinner that never ends.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
