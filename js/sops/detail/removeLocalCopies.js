import {getCachedImageName} from '../../components/useCachedImage';
import {removeDraft} from '../editor/draftsSlice';
import {getSopQueryKey} from '../useSop';

/** Removes the images of every revision, whose URLs are all under the directory of `videoUrl`. */
async function removeCachedImages(files, videoUrl) {
  const prefix = getCachedImageName(videoUrl.replace(/[^/?]*(\?.*)?$/, ''));
  const names = await files.list(prefix.split('/')[0]);
  await Promise.all(names.filter((name) => name.startsWith(prefix)).map((name) => files.remove(name)));
}

/** Removes the queued upload, the draft and the offline copy of an SOP that the server has deleted. */
export async function removeLocalCopies({uploadQueue, store, queryClient, offlineCache, platform}, sop) {
  const queryKey = getSopQueryKey(sop.id);
  store.dispatch(removeDraft({sopId: sop.id}));
  await queryClient.cancelQueries({queryKey});
  await Promise.all([
    uploadQueue.discard(sop.id),
    offlineCache.removeEntry(queryKey),
    sop.videoUrl && removeCachedImages(platform.files, sop.videoUrl),
  ]);
}
