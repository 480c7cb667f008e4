/**
 * A copy of a video that the user chose. The app never has access to the original.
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

/** The system's picker, on expo-image-picker. It needs no permission, and copies each choice to the cache directory. */
export function createVideoPicker({launchImageLibraryAsync, fileSystem}) {
  return {
    /** @returns {Promise<PickedVideo[]>} Empty when the user cancels. Android can exceed a `maxCount` above 1. */
    async pickVideos({maxCount}) {
      const {assets} = await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: Number.isFinite(maxCount) ? maxCount : 0,
      });
      return (assets ?? []).map(({uri, fileName}) => ({
        fileName: fileName ?? '',
        extension: /\.mov$/i.test(uri) ? 'mov' : 'mp4',
        moveTo: (targetName) => fileSystem.moveFromPath(uri, targetName),
      }));
    },
  };
}
