import {createMemoryPlatform} from '../../../../dev/platform/createMemoryPlatform';
import {createUploadServer} from './createUploadServer';
import {ATTEMPT_TARGET, failRequest, flushQueue, settleQueue, setUpQueue} from './setUpQueue';
// Written by the queue of commit ecde665. Each title names the state in which the recording was left.
import VERSION_1 from './version1.json';

const findStored = (title) => VERSION_1.storedList.uploads.find((upload) => upload.title === title);
const readStoredFile = (title, name) =>
  Buffer.from(VERSION_1.base64ByFileName[`recordings/${findStored(title).id}/${name}`], 'base64');

async function startWithVersion1({isOffline = false, storedText = JSON.stringify(VERSION_1.storedList)} = {}) {
  const server = createUploadServer();
  const platform = createMemoryPlatform({sendRequest: server.sendRequest});
  await platform.storage.setItem('uploads', storedText);
  for (const [name, base64] of Object.entries(VERSION_1.base64ByFileName)) {
    platform.controls.writeFile(name, Uint8Array.from(Buffer.from(base64, 'base64')));
  }
  VERSION_1.serverParentIds.forEach((id) => server.parents.set(id, {id}));
  if (isOffline) {
    server.intercept = failRequest;
  }
  const context = await setUpQueue({server, platform});
  await flushQueue();
  return context;
}

describe('version 1', () => {
  test.each([
    ['recording', 'draft'],
    ['draft', 'draft'],
    ['other account', 'compressing'],
    ['not created', 'creating'],
    ['sending', 'sending'],
    ['attempt sending', 'sending'],
    ['received', 'verifying'],
    ['rejected', 'failed'],
    ['over the limit', 'failed'],
    ['cancelled', 'discarded'],
  ])('opens "%s" as %s, with its details', async (title, expectedStatus) => {
    const {id, kind, ownerId, createdAt, description, markerSecs, inviteToken, errorCode} = findStored(title);

    const {queue} = await startWithVersion1({isOffline: true});

    const expected = {kind, ownerId, createdAt, title, description, markerSecs, inviteToken, errorCode};
    expect(queue.getUpload(id)).toMatchObject({...JSON.parse(JSON.stringify(expected)), status: expectedStatus});
  });

  test.each(['not compressed', 'not created', 'sending', 'received', 'attempt sending', 'signed-out attempt'])(
    'completes "%s"',
    async (title) => {
      const {hasStoredVideo} = await startWithVersion1();

      await settleQueue();

      expect(hasStoredVideo(findStored(title).id, readStoredFile(title, 'original.mp4').subarray(0, 24))).toBe(true);
    },
  );

  test("sends an SOP to its owner's own workspace", async () => {
    const {server} = await startWithVersion1();

    await settleQueue();

    expect(server.parents.get(findStored('not created').id).workspaceId).toBe('user-1');
  });

  test('retries a rejected compressed copy with the original', async () => {
    const {id} = findStored('rejected');
    const {queue, hasStoredVideo} = await startWithVersion1();

    await queue.retryUpload(id);
    await settleQueue();

    expect(hasStoredVideo(id, readStoredFile('rejected', 'original.mp4'))).toBe(true);
  });

  test('stores the owner with each file', async () => {
    const {platform, restartApp} = await startWithVersion1({isOffline: true});
    await platform.storage.removeItem('uploads');

    const {queue} = await restartApp();
    await flushQueue();

    expect(queue.getUpload(findStored('other account').id).ownerId).toBe('user-2');
  });

  test.each(['draft', 'other account', 'attempt sending'])(
    'a list without its first bytes returns "%s" to its owner as a draft',
    async (title) => {
      const {id, ownerId, markerSecs} = findStored(title);

      const {queue} = await startWithVersion1({storedText: JSON.stringify(VERSION_1.storedList).slice(5)});

      expect(queue.getUpload(id)).toMatchObject({status: 'draft', ownerId, title, markerSecs});
    },
  );

  test('a list without a whole entry gives its videos to nobody, and keeps them', async () => {
    const {store, listFiles} = await startWithVersion1({storedText: '{"version":1,"upl'});

    expect(store.getState().uploads.byId).toEqual({});
    expect(await listFiles()).toEqual(Object.keys(VERSION_1.base64ByFileName));
  });
});

describe.each([
  ['an unknown version', '{"version":99,"uploads":[]}'],
  ['damaged text', '{"version":2,"upl'],
])('a list with %s', (_description, text) => {
  async function restartWithText(target) {
    const {platform, recordDraft, restartApp} = await setUpQueue();
    const {id} = await recordDraft({target});
    await platform.storage.setItem('uploads', text);
    const context = await restartApp({userId: 'user-2'});
    await flushQueue();
    return {...context, id};
  }

  test('is preserved', async () => {
    const {platform} = await restartWithText();

    expect(await platform.storage.getItem('unreadableUploads')).toBe(text);
  });

  test('returns a recording to its owner, whoever is signed in', async () => {
    const {queue, id} = await restartWithText();

    expect(queue.getUpload(id)).toMatchObject({
      status: 'draft',
      ownerId: 'user-1',
      workspaceId: 'user-1',
      durationSec: 30,
    });
  });

  test('returns an attempt to its invite', async () => {
    const {queue, id} = await restartWithText(ATTEMPT_TARGET);

    expect(queue.getUpload(id)).toMatchObject({...ATTEMPT_TARGET, status: 'draft'});
  });
});

test('file names are relative, so they survive a move of the documents directory', async () => {
  const {server, platform, submitRecording} = await setUpQueue();
  server.getJobResult = () => ({status: 'received'});
  const {id} = await submitRecording();
  await flushQueue();

  const [{originalName, file}] = JSON.parse(await platform.storage.getItem('uploads')).uploads;

  expect([originalName, file.name]).toEqual([`recordings/${id}/original.mp4`, `recordings/${id}/compressed.mp4`]);
});
