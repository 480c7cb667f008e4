import {
  advanceTime,
  runUntilSettled,
  startPairedService,
  startService,
} from '../../../../../dev/testing/glassesHelpers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function expectHotspotClosed({controls, uploadQueue}) {
  await advanceTime(0);
  expect(controls.getState()).toMatchObject({isJoined: false, isHotspotOn: false});
  expect(uploadQueue.pauseCount).toBe(0);
}

async function startOnHotspot() {
  const context = await startPairedService();
  const release = context.service.retainHotspot();
  await runUntilSettled(context.service.listFiles());
  return {...context, release};
}

test('pauses uploads until the hotspot is released', async () => {
  const context = await startOnHotspot();
  expect(context.uploadQueue.pauseCount).toBe(1);

  context.release();

  await expectHotspotClosed(context);
});

test('keeps a retained hotspot on beyond its idle timeout', async () => {
  const {controls} = await startOnHotspot();

  await advanceTime(300_000);

  expect(controls.getState().isJoined).toBe(true);
});

test('resumes uploads when the glasses turn a retained hotspot off', async () => {
  const context = await startOnHotspot();

  context.controls.setState({isJoined: false});
  await advanceTime(121_000);

  await expectHotspotClosed(context);
});

test.each([
  ['hotspot_failed', {hotspotFault: 'start'}],
  ['join_failed', {hotspotFault: 'join'}],
  ['join_declined', {hotspotFault: 'declined'}],
  ['wifi_off', {hotspotFault: 'wifi_off'}],
  ['firmware_unsupported', {hasV3Routes: false}],
])('leaves the hotspot after failing with %s', async (code, initialState) => {
  const context = await startPairedService({initialState});
  context.service.retainHotspot();

  await expect(runUntilSettled(context.service.listFiles())).rejects.toMatchObject({code});
  await expectHotspotClosed(context);
});

test('leaves the hotspot when the glasses go out of range', async () => {
  const {service, controls, uploadQueue} = await startOnHotspot();

  controls.setInRange(false);
  await advanceTime(120_000);

  expect(controls.getState().isJoined).toBe(false);
  expect(uploadQueue.pauseCount).toBe(0);
  await expect(runUntilSettled(service.listFiles())).rejects.toMatchObject({code: 'not_connected'});
});

test('joins again after losing the network', async () => {
  const {service, controls} = await startOnHotspot();
  controls.setState({isJoined: false});
  await expect(runUntilSettled(service.listFiles())).rejects.toMatchObject({code: 'hotspot_unreachable'});

  const {files} = await runUntilSettled(service.listFiles());

  expect(files).toHaveLength(3);
});

test('leaves at launch a hotspot that the previous process had joined', async () => {
  const context = await startOnHotspot();

  await startService(context);

  expect(context.controls.getState().isJoined).toBe(false);
});

test.each([
  ['location_required', 'denied'],
  ['location_denied', 'blocked'],
])('fails with %s, without a prompt, when the location permission is %s', async (code, status) => {
  const {service, platform} = await startPairedService();
  platform.controls.setPermission('location', status);

  await expect(runUntilSettled(service.listFiles())).rejects.toMatchObject({code});
  expect(await platform.permissions.check('location')).toBe(status);
});
