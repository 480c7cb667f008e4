import {createVideoBytes} from '../../../../dev/platform/memoryVideo';
import {flushQueue, MEGABYTE, settleQueue, setUpQueue} from './setUpQueue';

const TARGET = {kind: 'sop'};

async function restartDuringRecording(bytes) {
  const {queue, platform, restartApp} = await setUpQueue();
  const {id, fileName} = await queue.createDraft({target: TARGET});
  platform.controls.writeFile(fileName, bytes);
  const restarted = await restartApp();
  await flushQueue();
  return {...restarted, id};
}

describe('after the process ends during a recording', () => {
  test('the captured part becomes a recovered draft', async () => {
    const {queue, store, id} = await restartDuringRecording(createVideoBytes({durationSec: 12}));

    expect(queue.getUpload(id)).toMatchObject({status: 'draft', durationSec: 12, endReason: 'interrupted'});
    expect(store.getState().uploads.recoveredDraftIds).toEqual([id]);
  });

  test('a file that the phone cannot read is kept', async () => {
    const {queue, id} = await restartDuringRecording(new Uint8Array(1000));

    expect(queue.getUpload(id)).toMatchObject({status: 'draft', durationSec: null});
  });

  test.each([
    ['no duration', {durationSec: 0}],
    ['a duration too short for its size', {durationSec: 2, sizeBytes: 11 * MEGABYTE}],
  ])('a file that reports %s is kept', async (_description, video) => {
    const {queue, id} = await restartDuringRecording(createVideoBytes(video));

    expect(queue.getUpload(id)).toMatchObject({status: 'draft', durationSec: null});
  });

  test.each([
    ['an empty file', new Uint8Array(0)],
    ['a video shorter than 5 seconds', createVideoBytes({durationSec: 4.9})],
  ])('%s is deleted', async (_description, bytes) => {
    const {queue, id, listFiles} = await restartDuringRecording(bytes);

    expect(queue.getUpload(id)).toBeUndefined();
    expect(await listFiles()).toEqual([]);
  });
});

test('a draft is not sent until it is submitted', async () => {
  const {server, recordDraft} = await setUpQueue();

  await recordDraft();
  await settleQueue();

  expect(server.requests).toEqual([]);
});

test('importDraft moves the video into a draft', async () => {
  const {queue, platform} = await setUpQueue();
  platform.controls.writeFile('imports/a.mp4', createVideoBytes({durationSec: 42}));

  const id = await queue.importDraft({target: TARGET, sourceName: 'imports/a.mp4', markerSecs: [10]});

  expect(queue.getUpload(id)).toMatchObject({status: 'draft', durationSec: 42, markerSecs: [10]});
  expect(await platform.files.list('imports')).toEqual([]);
});

test('a draft is recorded to a name with the extension that the camera needs', async () => {
  const {queue, platform} = await setUpQueue();
  platform.camera.fileExtension = 'mov';

  const {id, fileName} = await queue.createDraft({target: TARGET});

  expect(fileName).toBe(`recordings/${id}/original.mov`);
});
