import {getCachedImageName} from '../../../base/components/useCachedImage';
import {removeDraft} from '../editor/draftsSlice';
import {getSopQueryKey} from '../useSop';

/** Removes the images of every revision, whose URLs are all under the directory of `videoUrl`. */
async function removeCachedImages(files, videoUrl) {
  const prefix = getCachedImageName(videoUrl.replace(/[^/?]*(\?.*)?$/, ''));
  const names = await files.list(prefix.split('/')[0]);
  await Promise.all(names.filter((name) => name.startsWith(prefix)).map((name) => files.remove(name)));
}

/** Removes the draft and the offline copy of an SOP that the server has deleted, and refetches the lists that had it. */
export async function removeLocalCopies({store, queryClient, offlineCache, platform}, sop) {
  const queryKey = getSopQueryKey(sop.id);
  store.dispatch(removeDraft({sopId: sop.id}));
  await queryClient.cancelQueries({queryKey});
  queryClient.invalidateQueries({predicate: (query) => !query.queryKey.includes(sop.id)});
  await Promise.all([
    offlineCache.removeEntry(queryKey),
    sop.videoUrl && removeCachedImages(platform.files, sop.videoUrl),
  ]);
}
