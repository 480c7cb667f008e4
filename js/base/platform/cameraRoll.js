const MIN_ANDROID_API_WITH_SCOPED_STORAGE = 29;

/** Copies recordings to the photo library. `permissionsLibrary` is the react-native-permissions module. */
export function createCameraRoll({CameraRoll, permissionsLibrary, fileSystem, os, osVersion}) {
  return {
    async saveVideo(name) {
      if (os === 'android' && osVersion < MIN_ANDROID_API_WITH_SCOPED_STORAGE) {
        await permissionsLibrary.request(permissionsLibrary.PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
      }
      // An album would require read access to the whole library on iOS.
      await CameraRoll.saveAsset(fileSystem.getFileUrl(name), {type: 'video'});
    },
  };
}
