/**
 * A copy of a video that the user chose. The original is never moved.
 * @typedef {{fileName: string, extension: 'mov' | 'mp4', moveTo: (targetName: string) => Promise<void>}} PickedVideo
 */

const PICKER_OPTIONS = {
  mediaTypes: 'videos',
  // Android's photo picker replaces each file's name with a number, and leaves out downloads and cloud drives.
  legacy: true,
  // The queue compresses the video, so iOS need not convert it first.
  preferredAssetRepresentationMode: 'current',
  shouldDownloadFromNetwork: true,
};

/** The system's picker, on expo-image-picker. It needs no permission, and copies each video to the cache directory. */
export function createVideoPicker({launchImageLibraryAsync, fileSystem}) {
  /** On Android, a choice of unknown `type` is not copied: its `uri` is the original's. */
  async function moveCopy({uri, type}, targetName) {
    if (type !== 'video') {
      throw new Error(`picked asset has type "${type}"; expected "video"`);
    }
    await fileSystem.moveFromPath(uri, targetName);
  }

  return {
    /** @returns {Promise<PickedVideo[]>} Empty when the user cancels. Android drops the choices beyond `maxCount`. */
    async pickVideos({maxCount}) {
      const {assets} = await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: Number.isFinite(maxCount) ? maxCount : 0,
      });
      return (assets ?? []).map((asset) => ({
        fileName: asset.fileName ?? '',
        extension: /\.mov$/i.test(asset.uri) ? 'mov' : 'mp4',
        moveTo: (targetName) => moveCopy(asset, targetName),
      }));
    },
  };
}
