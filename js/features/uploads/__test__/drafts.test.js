import {createMemoryPlatform} from '../../../../dev/platform/createMemoryPlatform';
import {createVideoBytes} from '../../../../dev/platform/memoryVideo';
import {createUploadServer} from './createUploadServer';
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

describe('the stored format', () => {
  async function startWithStoredText(text) {
    const server = createUploadServer();
    const platform = createMemoryPlatform({sendRequest: server.sendRequest});
    await platform.storage.setItem('uploads', text);
    platform.controls.writeFile('recordings/a/original.mp4', createVideoBytes({durationSec: 30}));
    return setUpQueue({server, platform});
  }

  test('version 1 is read and uploaded', async () => {
    const upload = {
      id: 'a',
      kind: 'sop',
      status: 'queued',
      ownerId: 'user-1',
      title: 'Replace',
      markerSecs: [],
      durationSec: 30,
    };
    const {server} = await startWithStoredText(JSON.stringify({version: 1, uploads: [upload]}));

    await settleQueue();

    expect(server.parents.get('a').video).toBeDefined();
  });

  test.each([
    ['an unknown version', '{"version":99,"uploads":[]}'],
    ['damaged text', '{"version":1,"upl'],
  ])('%s is preserved when a new recording is saved', async (_description, text) => {
    const {platform, recordDraft} = await startWithStoredText(text);

    await recordDraft();

    expect(await platform.storage.getItem('uploads.unreadable')).toBe(text);
  });

  test('the recordings of a damaged list become drafts', async () => {
    const {queue} = await startWithStoredText('{"version":1,"upl');

    await flushQueue();

    expect(queue.getUpload('a')).toMatchObject({status: 'draft', ownerId: 'user-1', durationSec: 30});
  });

  test('has no absolute path, so it survives a move of the documents directory', async () => {
    const {server, platform, submitRecording} = await setUpQueue();
    server.getJobResult = () => ({status: 'received'});
    const {id} = await submitRecording();
    await flushQueue();

    const {uploads} = JSON.parse(await platform.storage.getItem('uploads'));

    expect(uploads[0].file.name).toBe(`recordings/${id}/compressed.mp4`);
  });
});
