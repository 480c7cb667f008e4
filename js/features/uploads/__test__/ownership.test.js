import {endSession, selectSession, setUser, setWorkspaceId} from '../../../base/api/sessionSlice';
import {createError} from './createUploadServer';
import {ATTEMPT_TARGET, flushQueue, interceptOnce, settleQueue, setUpQueue, stallRequest} from './setUpQueue';

async function setUpStalledUpload(recordingOptions) {
  const context = await setUpQueue();
  interceptOnce(context.server, {method: 'PUT'}, stallRequest);
  const recording = await context.submitRecording(recordingOptions);
  await flushQueue();
  return {...context, ...recording};
}

describe('sign-out', () => {
  test("sends nothing of one account's recording while another is signed in", async () => {
    const {store, server, signIn} = await setUpStalledUpload();
    server.requests.length = 0;

    store.dispatch(endSession());
    signIn('user-2');
    await settleQueue();

    expect(server.requests).toEqual([]);
  });

  test('completes the upload when its owner signs in again', async () => {
    const {store, signIn, id, compressed, hasStoredVideo} = await setUpStalledUpload();
    store.dispatch(endSession());
    await settleQueue();

    signIn('user-1');
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test.each([401, 403])('a %i for a chunk expires the session and keeps the upload queued', async (status) => {
    const {queue, store, server, submitRecording} = await setUpQueue();
    interceptOnce(server, {method: 'PUT'}, () => createError(status, 'unauthenticated'));

    const {id} = await submitRecording();
    await settleQueue();

    expect(selectSession(store.getState())).toMatchObject({token: null, isExpired: true});
    expect(queue.getUpload(id).status).toBe('sending');
  });
});

describe('attempts', () => {
  test("a signed-out trainee's attempt is uploaded with its upload token", async () => {
    const {server, submitRecording, hasStoredVideo} = await setUpQueue({userId: null});

    const {id, compressed} = await submitRecording({target: ATTEMPT_TARGET});
    await settleQueue();

    expect(server.parents.get(id)).toMatchObject({inviteToken: 'invite-1', revision: 3});
    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test("a signed-in trainee's attempt is created with the session token", async () => {
    const {server, token, submitRecording} = await setUpQueue();

    const {id} = await submitRecording({target: ATTEMPT_TARGET});
    await settleQueue();

    expect(server.parents.get(id).token).toBe(token);
  });

  test('an attempt recorded while signed out does not join the account that signs in next', async () => {
    const {queue, server, signIn, recordDraft} = await setUpQueue({userId: null});
    const {id} = await recordDraft({target: ATTEMPT_TARGET});

    signIn('user-2');
    await queue.submitDraft(id);
    await settleQueue();

    expect(server.parents.get(id).token).toBeUndefined();
  });

  test('an expired upload token is replaced', async () => {
    const {server, id, compressed, restartApp, hasStoredVideo} = await setUpStalledUpload({target: ATTEMPT_TARGET});
    server.uploadToken = 'upload-token-2';

    await restartApp();
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });
});

describe('a replaced invite link', () => {
  async function setUpRefusedAttempt() {
    const context = await setUpQueue();
    context.server.intercept = ({body}, respond) =>
      body?.inviteToken === 'invite-1' ? createError(404, 'not_found') : respond();
    const recording = await context.submitRecording({target: ATTEMPT_TARGET});
    await settleQueue();
    return {...context, ...recording};
  }

  test('sends the recording when the new link is opened', async () => {
    const {queue, id, compressed, hasStoredVideo} = await setUpRefusedAttempt();

    await queue.updateInvite('invite-2', {assessmentId: 'assessment-1', attempts: []});
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test("does not give the recording to another trainee's link", async () => {
    const {queue, id} = await setUpRefusedAttempt();

    await queue.updateInvite('invite-2', {assessmentId: 'assessment-2', attempts: []});

    expect(queue.getUpload(id)).toMatchObject({status: 'failed', inviteToken: 'invite-1'});
  });
});

describe('workspaces', () => {
  async function setUpWorkspaceDraft() {
    const context = await setUpQueue();
    context.store.dispatch(setWorkspaceId('plant'));
    const recording = await context.recordDraft();
    context.store.dispatch(setWorkspaceId(null));
    return {...context, ...recording};
  }

  test('a recording goes to the workspace that it was made in, whichever is selected', async () => {
    const {queue, server, id} = await setUpWorkspaceDraft();

    await queue.submitDraft(id, {title: 'Replace the filter'});
    await settleQueue();

    expect(new Set(server.requests.map(({headers}) => headers['Workspace-Id']))).toEqual(new Set(['plant']));
  });

  test('after its owner is removed, it can be sent to the selected workspace, once', async () => {
    const {queue, server, id, compressed, listFiles} = await setUpWorkspaceDraft();
    server.lostWorkspaceIds.add('plant');
    await queue.submitDraft(id, {title: 'Replace the filter', description: 'Monthly', markerSecs: [4]});
    await settleQueue();

    await Promise.all([queue.moveToSelectedWorkspace(id), queue.moveToSelectedWorkspace(id)]);
    await settleQueue();

    expect([...server.parents.values()]).toMatchObject([
      {workspaceId: 'user-1', title: 'Replace the filter', description: 'Monthly', markerSecs: [4], video: compressed},
    ]);
    expect(await listFiles()).toEqual([]);
  });
});

describe('refusals', () => {
  test.each([
    ['sop_limit_reached', {kind: 'sop'}, createError(402, 'sop_limit_reached')],
    ['attempt_limit_reached', ATTEMPT_TARGET, createError(409, 'attempt_limit_reached')],
    ['invite_unavailable', ATTEMPT_TARGET, createError(404, 'not_found')],
  ])('%s fails the upload and keeps the recording', async (errorCode, target, response) => {
    const {queue, server, submitRecording, listFiles} = await setUpQueue();
    server.intercept = () => response;

    const {id, fileName} = await submitRecording({target});
    await settleQueue();

    expect(queue.getUpload(id)).toMatchObject({status: 'failed', errorCode});
    expect(await listFiles()).toContain(fileName);
  });

  test.each([
    ['an upgrade', {sopCount: 5, sopLimit: null}],
    ['the deletion of an SOP', {sopCount: 4, sopLimit: 5}],
  ])('a recording over the free limit is sent after %s', async (_description, plan) => {
    const {store, server, submitRecording, hasStoredVideo} = await setUpQueue();
    store.dispatch(setUser({id: 'user-1', sopCount: 5, sopLimit: 5}));
    interceptOnce(server, {method: 'POST'}, () => createError(402, 'sop_limit_reached'));
    const {id, compressed} = await submitRecording();
    await settleQueue();

    store.dispatch(setUser({id: 'user-1', ...plan}));
    await settleQueue();

    expect(hasStoredVideo(id, compressed)).toBe(true);
  });

  test('an SOP deleted on another device is not created again without Retry', async () => {
    const {server, id, restartApp} = await setUpStalledUpload();
    server.parents.clear();
    server.uploads.clear();

    const {queue} = await restartApp();
    await settleQueue();

    expect(queue.getUpload(id).errorCode).toBe('sop_deleted');
    expect(server.parents.size).toBe(0);
  });

  test('a recording whose file has disappeared fails with file_missing', async () => {
    const {queue, platform, recordDraft} = await setUpQueue();
    const {id, fileName} = await recordDraft();
    await platform.files.remove(fileName);

    await queue.submitDraft(id, {title: 'Replace the filter'});
    await settleQueue();

    expect(queue.getUpload(id).errorCode).toBe('file_missing');
  });
});

describe('deletion', () => {
  test("discardForAccount keeps other accounts' recordings", async () => {
    const {queue, signIn, recordDraft} = await setUpQueue();
    const first = await recordDraft();
    signIn('user-2');
    const second = await recordDraft();

    await queue.discardForAccount('user-2');

    expect(queue.getUpload(first.id)).toBeDefined();
    expect(queue.getUpload(second.id)).toBeUndefined();
  });
});
