import {getCachedImageName} from '../../components/useCachedImage';
import {removeDraft} from '../editor/draftsSlice';
import {getSopQueryKey} from '../useSop';

/** Removes the queued upload, the draft and the offline copy of an SOP that the server has deleted. */
export async function removeLocalCopies({uploadQueue, store, queryClient, offlineCache, platform}, sop) {
  const queryKey = getSopQueryKey(sop.id);
  const imageUrls = [sop.thumbnailUrl, ...sop.steps.map((step) => step.imageUrl)].filter(Boolean);
  store.dispatch(removeDraft({sopId: sop.id}));
  await queryClient.cancelQueries({queryKey});
  await Promise.all([
    uploadQueue.discard(sop.id),
    offlineCache.removeEntry(queryKey),
    ...[...new Set(imageUrls.map(getCachedImageName))].map((name) => platform.files.remove(name)),
  ]);
}
