import { QueryClient } from '@tanstack/react-query';

const RETRY_INTERVAL_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: 24 * 60 * 60 * 1000,
      // The spinner ends at the time-out; a read that may yet succeed is then tried again behind its error.
      retry: false,
      refetchInterval: ({ state }) => (state.error?.isTemporary ? RETRY_INTERVAL_MS : false),
    },
  },
});
