import {
  advanceTime,
  importRecording,
  openRecorder,
  recordFor,
  restartService,
  runUntilSettled,
  SOP_OWNER,
  startPairedService,
} from '../../../../../dev/testing/glassesHelpers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('imports a recording that the phone starts and stops, with its markers', async () => {
  const context = await recordFor(10_000);
  context.service.addMarker();
  await advanceTime(20_000);

  await runUntilSettled(context.service.stopRecording());
  const draft = await importRecording(context);

  expect(draft).toMatchObject({durationSec: expect.closeTo(30, 0), markerSecs: [expect.closeTo(10, 0)]});
  expect(context.getState().recordings).toEqual([]);
});

test('wakes sleeping glasses to start', async () => {
  const {service, controls} = await openRecorder();
  await advanceTime(20_000);

  await runUntilSettled(service.startRecording());

  expect(controls.getState().isRecording).toBe(true);
});

test('starts one recording when an acknowledgement is lost', async () => {
  const {service, controls, getState} = await openRecorder();
  controls.setState({lostMessageTypes: ['msg_ack']});

  await runUntilSettled(service.startRecording());
  await advanceTime(10_000);

  expect(controls.executedMessages.filter(({type}) => type === 'start_video_recording')).toHaveLength(1);
  expect(getState().recordings[0].status).toBe('recording');
});

test.each([
  ['battery_low', {batteryPercent: 8}],
  ['storage_full', {isStorageFull: true}],
])('fails to start with %s', async (code, initialState) => {
  const {service, getState} = await openRecorder(initialState);

  await expect(runUntilSettled(service.startRecording())).rejects.toMatchObject({code});
  expect(getState().recordings).toEqual([]);
});

test.each([
  ['the button is pressed', (controls) => controls.pressButton('short')],
  ['the battery runs low', (controls) => controls.setBatteryPercent(10)],
  ['20 minutes have passed', () => advanceTime(20 * 60_000)],
])('stops when %s', async (_condition, causeStop) => {
  const {controls, getState} = await recordFor(10_000);

  await causeStop(controls);
  await advanceTime(2_000);

  expect(getState().recordings[0]).toMatchObject({status: 'stopped', wasInterrupted: false});
});

test('stops after a button press whose stop notification is lost', async () => {
  const {controls, getState} = await recordFor(10_000);
  controls.setState({lostMessageTypes: ['recording_stopped']});

  controls.pressButton('short');
  await advanceTime(4_000);

  expect(getState().recordings[0].status).toBe('stopped');
});

test('stops a recording that the button leaves running', async () => {
  const {controls} = await recordFor(10_000);
  controls.setState({isGalleryModeOn: false});

  controls.pressButton('short');
  await advanceTime(4_000);

  expect(controls.getState().isRecording).toBe(false);
});

test('starts although the start notification is lost', async () => {
  const {controls, getState} = await recordFor(0, {lostMessageTypes: ['recording_started']});

  const {requestId, startedAtMs} = controls.getState().activeRecording;
  expect(getState().recordings).toMatchObject([{status: 'recording', recordingId: requestId, startedAtMs}]);
});

test('imports a recording that the button starts', async () => {
  const context = await openRecorder();

  context.controls.pressButton('long');
  await advanceTime(13_000);
  await runUntilSettled(context.service.stopRecording());

  expect((await importRecording(context)).durationSec).toBeCloseTo(12, 0);
});

test('adopts a recording that was running before the recorder opened', async () => {
  const {service, controls, getState} = await startPairedService();
  controls.pressButton('long');
  await advanceTime(60_000);
  expect(getState().recordings).toEqual([]);

  service.attachRecorder(SOP_OWNER);
  await advanceTime(0);

  expect(getState().recordings[0].startedAtMs).toBe(controls.getState().activeRecording.startedAtMs);
});

test('reports a recording that fails its integrity check', async () => {
  const {controls, getState} = await recordFor(10_000);

  controls.corruptRecording();
  await advanceTime(1_000);

  expect(getState().recordings[0].status).toBe('failed');
});

test('continues a recording that outlasts a disconnection', async () => {
  const {controls, getState} = await recordFor(10_000);
  controls.setInRange(false);
  await advanceTime(5_000);
  expect(getState().recordings[0]).toMatchObject({status: 'recording', wasInterrupted: true});

  controls.setInRange(true);
  await advanceTime(10_000);

  expect(getState().recordings[0]).toMatchObject({status: 'recording', wasInterrupted: false});
});

test('imports the captured part after a disconnection and an app restart', async () => {
  const firstRun = await recordFor(42_000);
  firstRun.controls.setInRange(false);
  firstRun.controls.pressButton('short');
  await advanceTime(1_000);

  firstRun.controls.setInRange(true);
  const secondRun = await restartService(firstRun);
  await advanceTime(5_000);

  expect(secondRun.getState().recordings[0]).toMatchObject({status: 'stopped', wasInterrupted: true});
  expect((await importRecording(secondRun)).durationSec).toBeCloseTo(42, 0);
});

test('does not mistake a later recording for the interrupted one', async () => {
  const {controls, getState} = await recordFor(42_000);
  controls.setInRange(false);
  controls.pressButton('short');
  await advanceTime(1_000);
  controls.pressButton('long');

  controls.setInRange(true);
  await advanceTime(5_000);

  expect(getState().recordings[0].status).toBe('stopped');
});

test('keeps a stopped recording of unknown id when a later recording stops', async () => {
  const context = await startPairedService();
  context.controls.pressButton('long');
  await advanceTime(20_900);
  context.service.attachRecorder(SOP_OWNER);
  await advanceTime(0);
  context.controls.setState({lostMessageTypes: ['recording_stopped']});

  for (const pressType of ['short', 'long', 'short']) {
    context.controls.pressButton(pressType);
    await advanceTime(10_000);
  }

  expect((await importRecording(context)).durationSec).toBeCloseTo(20, 0);
});

test('learns of a missed stop when the app returns to the foreground', async () => {
  const {controls, platform, getState} = await recordFor(10_000);
  controls.setState({lostMessageTypes: ['button_press', 'recording_stopped']});
  controls.pressButton('short');
  await advanceTime(5_000);

  platform.controls.setForeground(true);
  await advanceTime(0);

  expect(getState().recordings[0].status).toBe('stopped');
});
