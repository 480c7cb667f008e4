import {
  advanceTime,
  pairGlasses,
  restartService,
  runUntilSettled,
  startPairedService,
  startUnpairedService,
} from '../../../../../dev/testing/glassesHelpers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['secure pairing', {}],
  ['legacy pairing', {isSecure: false}],
  ['little-endian firmware', {byteOrder: 'little'}],
  ['glasses that are still booting', {bootProbeCount: 3}],
  ['a lost glasses_ready', {lostMessageTypes: ['glasses_ready']}],
  ['lost acknowledgements', {lostMessageTypes: ['msg_ack', 'msg_ack', 'msg_ack']}],
])('connects and reads the status with %s', async (_name, initialState) => {
  const {getState} = await startPairedService({initialState});

  expect(getState()).toMatchObject({
    connectionStatus: 'connected',
    deviceStatus: {batteryPercent: 82, firmwareVersion: '3.5.0', fileCount: 3},
  });
});

test('does not observe Bluetooth at launch when no glasses are paired', async () => {
  const {getState} = await startUnpairedService();

  expect(getState().bluetoothState).toBe('unknown');
  expect(jest.getTimerCount()).toBe(0);
});

test('fails to pair with battery_low when the glasses cannot boot', async () => {
  const {service} = await startUnpairedService({initialState: {bootProbeCount: 99, batteryPercent: 8}});

  await expect(pairGlasses(service)).rejects.toMatchObject({code: 'battery_low'});
});

test("fails to pair with another phone's glasses outside the pairing window", async () => {
  const {service, getState} = await startUnpairedService({initialState: {owner: 'other_phone'}});

  await expect(pairGlasses(service)).rejects.toMatchObject({code: 'pairing_refused'});
  expect(getState().device).toBeNull();
});

test('reconnects after an app restart', async () => {
  const {getState} = await restartService(await startPairedService());

  await advanceTime(1_000);

  expect(getState().connectionStatus).toBe('connected');
});

test('reconnects when the glasses come back into range', async () => {
  const {controls, getState} = await startPairedService();
  controls.setInRange(false);
  await advanceTime(120_000);
  expect(getState().connectionStatus).not.toBe('connected');

  controls.setInRange(true);
  await advanceTime(31_000);

  expect(getState().connectionStatus).toBe('connected');
});

test('reconnects when Bluetooth is turned on again', async () => {
  const {controls, getState} = await startPairedService();
  controls.setBluetoothState('off');
  await advanceTime(60_000);
  expect(getState()).toMatchObject({bluetoothState: 'off', connectionStatus: 'disconnected'});

  controls.setBluetoothState('on');
  await advanceTime(1_000);

  expect(getState().connectionStatus).toBe('connected');
});

test('repeats the handshake after the firmware restarts', async () => {
  const {controls} = await startPairedService();

  controls.restartFirmware();
  await advanceTime(2_000);

  expect(controls.executedMessages.filter(({type}) => type === 'phone_ready')).toHaveLength(2);
});

test('stops reconnecting once another phone owns the glasses', async () => {
  const {controls, getState} = await startPairedService();

  controls.setState({owner: 'other_phone', isInRange: false});
  controls.setInRange(true);
  await advanceTime(120_000);

  expect(getState().connectionStatus).toBe('refused');
  expect(jest.getTimerCount()).toBe(0);
});

test('does not reconnect during a pairing window', async () => {
  const {controls, getState} = await startPairedService();

  controls.enterPairingMode();
  await advanceTime(149_000);
  expect(getState().connectionStatus).toBe('disconnected');

  await advanceTime(2_000);
  expect(getState().connectionStatus).toBe('connected');
});

test('forgetting the glasses releases their ownership and survives a restart', async () => {
  const context = await startPairedService();

  await runUntilSettled(context.service.forgetDevice());
  const {getState, controls} = await restartService(context);

  expect(getState().device).toBeNull();
  expect(controls.getState()).toMatchObject({owner: 'none', isConnected: false});
});

test('ignores unrelated messages', async () => {
  const {controls, getState} = await startPairedService();
  const stateBefore = getState();

  controls.sendMessage({type: 'touch_event', gesture_name: 'tap'});
  controls.sendMessage({type: 'wifi_status', connected: true, ssid: 'Workshop/2'});
  await advanceTime(0);

  expect(getState()).toBe(stateBefore);
});

test('keeps a blocked Bluetooth permission that a later check reports as denied', async () => {
  const {service, platform, getState} = await startUnpairedService();
  platform.controls.setPermission('bluetooth', 'blocked');
  await service.requestBluetoothPermission();

  platform.controls.setPermission('bluetooth', 'denied');
  await service.checkBluetoothPermission();

  expect(getState().bluetoothState).toBe('unauthorized');
});
