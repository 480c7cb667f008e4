const MIN_ANDROID_API_WITH_BLUETOOTH_PERMISSIONS = 31;
const STATUSES_BY_PRIORITY = ['unavailable', 'blocked', 'denied'];

function getSystemPermissions({IOS, ANDROID}, os, osVersion) {
  if (os === 'ios') {
    return {
      camera: [IOS.CAMERA],
      microphone: [IOS.MICROPHONE],
      bluetooth: [IOS.BLUETOOTH],
      location: [IOS.LOCATION_WHEN_IN_USE],
    };
  }
  // Android 12 ignores a request for fine location that omits coarse location.
  const location = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  const hasBluetoothPermissions = osVersion >= MIN_ANDROID_API_WITH_BLUETOOTH_PERMISSIONS;
  return {
    camera: [ANDROID.CAMERA],
    microphone: [ANDROID.RECORD_AUDIO],
    bluetooth: hasBluetoothPermissions ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT] : location,
    location,
  };
}

function combineStatuses(statusByPermission) {
  const statuses = Object.values(statusByPermission);
  return STATUSES_BY_PRIORITY.find((status) => statuses.includes(status)) ?? 'granted';
}

/**
 * Permissions on react-native-permissions, whose module is `library`. `kind` is camera, microphone, bluetooth or
 * location. The result is granted, denied (the system can still ask), blocked or unavailable. On Android only
 * `request` reports blocked.
 */
export function createPermissions({library, os, osVersion}) {
  const permissionsByKind = getSystemPermissions(library.PERMISSIONS, os, osVersion);
  return {
    check: async (kind) => combineStatuses(await library.checkMultiple(permissionsByKind[kind])),
    request: async (kind) => combineStatuses(await library.requestMultiple(permissionsByKind[kind])),
    openSettings: () => library.openSettings('application'),
  };
}
