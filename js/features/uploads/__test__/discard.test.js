import {
  ATTEMPT_TARGET,
  failRequest,
  flushQueue,
  interceptOnce,
  loseResponse,
  settleQueue,
  setUpQueue,
  stallRequest,
} from './setUpQueue';

async function setUpUpload(request, handleRequest, recordingOptions) {
  const context = await setUpQueue();
  interceptOnce(context.server, request, handleRequest);
  const recording = await context.submitRecording(recordingOptions);
  await flushQueue();
  return {...context, ...recording, shownUpload: context.queue.getUpload(recording.id)};
}

test.each([
  ['an SOP', {kind: 'sop'}],
  ['an attempt', ATTEMPT_TARGET],
])('undoes the unfinished upload of %s', async (_description, target) => {
  const {queue, server, shownUpload, listFiles} = await setUpUpload({method: 'PUT'}, stallRequest, {target});

  await queue.discardUpload(shownUpload);
  await settleQueue();

  expect(server.parents.size).toBe(0);
  expect(await listFiles()).toEqual([]);
});

test('while offline, deletes the SOP from the server when the connection returns', async () => {
  const {queue, server, id, shownUpload} = await setUpUpload({method: 'PUT'}, stallRequest);
  interceptOnce(server, {method: 'POST'}, failRequest);

  await queue.discardUpload(shownUpload);
  await settleQueue();

  expect(server.parents.size).toBe(0);
  expect(queue.getUpload(id)).toBeUndefined();
});

test('deletes an SOP whose creation was still on its way', async () => {
  const respondLate = (_request, respond) => new Promise((resolve) => setTimeout(() => resolve(respond()), 5000));
  const {queue, server, shownUpload} = await setUpUpload({method: 'POST'}, respondLate);

  await queue.discardUpload(shownUpload);
  await settleQueue();

  expect(server.parents.size).toBe(0);
});

test('keeps an SOP that was finished without this phone knowing, and asks about it', async () => {
  const {queue, server, id, compressed, shownUpload, hasStoredVideo, store} = await setUpUpload(
    {method: 'PUT'},
    loseResponse,
  );
  server.runJobs();

  await queue.discardUpload(shownUpload);
  await settleQueue();

  expect(hasStoredVideo(id, compressed)).toBe(true);
  expect(store.getState().uploads.keptSopIds).toEqual([id]);
});

test('says that an attempt was kept when its upload ended while the dialog was open', async () => {
  const {queue, shownUpload, messages} = await setUpUpload({method: 'PUT'}, failRequest, {target: ATTEMPT_TARGET});
  await settleQueue();

  await queue.discardUpload(shownUpload);

  expect(messages).toEqual(['That video had already been sent, so your attempt was kept.']);
});
