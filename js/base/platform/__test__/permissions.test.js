import {createCameraRoll} from '../cameraRoll';
import {createPermissions} from '../permissions';

const createNameProxy = () => new Proxy({}, {get: (_target, name) => name});
const PERMISSIONS = {IOS: createNameProxy(), ANDROID: createNameProxy()};

test.each([
  ['ios', '18.0', ['BLUETOOTH']],
  ['android', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ['android', 30, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
])('Bluetooth on %s %s requests %j', async (os, osVersion, expectedPermissions) => {
  const library = {PERMISSIONS, requestMultiple: jest.fn(async () => ({}))};

  await createPermissions({library, os, osVersion}).request('bluetooth');

  expect(library.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
])('the statuses %s and %s combine to %s', async (first, second, expectedStatus) => {
  const library = {PERMISSIONS, checkMultiple: async () => ({first, second})};

  expect(await createPermissions({library, os: 'android', osVersion: 35}).check('bluetooth')).toBe(expectedStatus);
});

test.each([
  [28, [['WRITE_EXTERNAL_STORAGE']]],
  [29, []],
])('saving to the camera roll on Android API %s requests %j', async (osVersion, expectedCalls) => {
  const permissionsLibrary = {PERMISSIONS, request: jest.fn()};
  const dependencies = {CameraRoll: {saveAsset() {}}, fileSystem: {getFileUrl: String}, permissionsLibrary};

  await createCameraRoll({...dependencies, os: 'android', osVersion}).saveVideo('videos/a.mp4');

  expect(permissionsLibrary.request.mock.calls).toEqual(expectedCalls);
});
