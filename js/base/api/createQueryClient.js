import {QueryClient} from '@tanstack/react-query';

const STALE_TIME_MS = 10_000;

function shouldRetry(failureCount, error) {
  return failureCount < 1 && error.status >= 500;
}

/** Requests always run: whether the server is reachable is learned from their outcome (see monitorConnection). */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: shouldRetry, staleTime: STALE_TIME_MS, refetchOnWindowFocus: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
