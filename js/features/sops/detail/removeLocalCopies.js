import {removeDraft} from '../editor/draftsSlice';
import {getSopQueryKey} from '../useSop';

/** Removes the draft and the offline copy of an SOP that the server has deleted, and refetches the lists that had it. */
export async function removeLocalCopies({store, queryClient, offlineCache}, sopId) {
  const queryKey = getSopQueryKey(sopId);
  store.dispatch(removeDraft({sopId}));
  await queryClient.cancelQueries({queryKey});
  queryClient.invalidateQueries({predicate: (query) => !query.queryKey.includes(sopId)});
  await offlineCache.removeEntry(queryKey);
}
