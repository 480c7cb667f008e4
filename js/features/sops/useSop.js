import {useQuery} from '@tanstack/react-query';
import {isNetworkError} from '../../base/api/ApiError';
import {fetchSop} from '../../base/api/sops';
import {useServices} from '../../base/ServicesContext';

const POLL_INTERVALS_MS = {processing: 1000, uploading: 3000};

export const getSopQueryKey = (sopId) => ['sop', sopId];

export const isSopDeleted = (error) => error?.status === 404;

function getPollInterval({state}) {
  // The connection monitor refetches after a network error.
  const isPaused = isSopDeleted(state.error) || isNetworkError(state.error);
  return isPaused ? false : (POLL_INTERVALS_MS[state.data?.status] ?? false);
}

/** The query of one SOP. It is available offline, and polled until the SOP is ready or failed. */
export function useSop(sopId) {
  const {api} = useServices();
  return useQuery({
    queryKey: getSopQueryKey(sopId),
    queryFn: () => fetchSop(api, sopId),
    refetchInterval: getPollInterval,
    meta: {isAvailableOffline: true},
  });
}

/** Returns a function that applies `changes` to the cached SOP and marks the lists that show it as stale. */
export function useSopCacheUpdate(sopId) {
  const {queryClient} = useServices();
  return async function updateCachedSop(changes) {
    const queryKey = getSopQueryKey(sopId);
    // A response that was requested before the change would undo it.
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, (sop) => ({...sop, ...changes}));
    ['sops', 'sopRevisions', 'tags', 'assessments'].forEach((name) =>
      queryClient.invalidateQueries({queryKey: [name]}),
    );
  };
}
