import {
  advanceTime,
  createImportOptions,
  importRecording,
  pairGlasses,
  recordFor,
  runUntilSettled,
  SOP_OWNER,
} from '../../../../../dev/testing/glassesHelpers';

const OTHER_OWNER = {...SOP_OWNER, userId: 'user-2'};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Records 20 s, with a marker after 10 s. */
async function finishRecording() {
  const context = await recordFor(10_000);
  context.service.addMarker();
  await advanceTime(10_000);
  await runUntilSettled(context.service.stopRecording());
  return context;
}

async function importFromGallery({service, uploadQueue}, owner) {
  const {files} = await runUntilSettled(service.listFiles());
  await runUntilSettled(service.importFile(files[0], createImportOptions(owner)));
  return uploadQueue.drafts.at(-1);
}

test("another account's recorder does not adopt a running recording", async () => {
  const {service, getState} = await recordFor(10_000);

  service.attachRecorder(OTHER_OWNER);
  await advanceTime(1_000);

  expect(getState().recordings).toMatchObject([{userId: SOP_OWNER.userId, status: 'recording'}]);
});

test('another account cannot start while a recording is running', async () => {
  const {service} = await recordFor(10_000);
  service.attachRecorder(OTHER_OWNER);

  await expect(runUntilSettled(service.startRecording())).rejects.toMatchObject({code: 'camera_busy'});
});

test.each([
  ['starts a recording', {}],
  ['fails to start a recording', {isStorageFull: true}],
])('keeps a recording with its markers when another account %s', async (_action, deviceState) => {
  const context = await finishRecording();
  context.controls.setState(deviceState);
  context.service.attachRecorder(OTHER_OWNER);

  await runUntilSettled(Promise.allSettled([context.service.startRecording()]));

  expect((await importRecording(context)).markerSecs).toEqual([expect.closeTo(10, 0)]);
});

test('adopts a button recording while an earlier one awaits its import', async () => {
  const {controls, getState} = await finishRecording();

  controls.pressButton('long');
  await advanceTime(5_000);

  expect(getState().recordings.map(({status}) => status)).toEqual(['stopped', 'recording']);
});

test('keeps a recording when the glasses are forgotten and paired again', async () => {
  const context = await finishRecording();

  await runUntilSettled(context.service.forgetDevice());
  await pairGlasses(context.service);

  expect((await importRecording(context)).durationSec).toBeCloseTo(20, 0);
});

test("a gallery import by the recording's owner has its markers", async () => {
  const draft = await importFromGallery(await finishRecording(), SOP_OWNER);

  expect(draft.markerSecs).toHaveLength(1);
});

test('a gallery import by another account leaves the recording and its markers to their owner', async () => {
  const context = await finishRecording();

  const draft = await importFromGallery(context, OTHER_OWNER);

  expect(draft.markerSecs).toEqual([]);
  expect(context.getState().recordings).toHaveLength(1);
});

test('waits for a capture whose integrity check takes 40 s', async () => {
  const context = await finishRecording();
  const {captures} = context.controls.getState();
  context.controls.setState({captures: []});
  setTimeout(() => context.controls.setState({captures}), 40_000);

  const draft = await importRecording(context);

  expect(draft.durationSec).toBeCloseTo(20, 0);
});

test('omits a marker that was set after disconnected glasses had stopped', async () => {
  const context = await recordFor(10_000);
  context.controls.setInRange(false);
  context.controls.pressButton('short');
  await advanceTime(5_000);
  context.service.addMarker();
  context.controls.setInRange(true);
  await advanceTime(31_000);

  const draft = await importRecording(context);

  expect(draft.markerSecs).toEqual([]);
});
