import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {createUser} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {pressButton} from './support/page.js';
import {holdUploadRequests, recordSample, recordUnreadableFile, submitTitle} from './support/recorder.js';
import {useStack} from './support/stack.js';

const TITLE = 'Replace the water filter';
const PASSWORD = 'correct horse battery';
const MEGABYTE = 1024 * 1024;
const stack = useStack();

const getCard = (page) => page.getByTestId('sop-card').filter({hasText: TITLE});

/** An MP4 box that players skip, to make a sample larger. */
function createFreeBox(sizeBytes) {
  const box = Buffer.alloc(sizeBytes);
  box.writeUInt32BE(sizeBytes);
  box.write('free', 4);
  return box;
}

/** Signs a new free user in, and goes from the empty Library to the open recorder. */
async function openRecorder() {
  const user = await createUser(stack.server, {password: PASSWORD});
  const page = await stack.openApp({user});
  await pressButton(page, 'Record');
  await pressButton(page, /Record on phone/);
  await expect(page.getByRole('timer')).toBeVisible();
  return {user, page};
}

test('acceptance check 2: a titled recording shows uploading, then processing, then ready with steps', async () => {
  const {page} = await openRecorder();
  const releaseChunks = await holdUploadRequests(page, 'PUT');
  const releaseStatus = await holdUploadRequests(page, 'GET');

  await recordSample(page, 'water-filter');
  await submitTitle(page, TITLE);

  await expect(getCard(page)).toContainText('Uploading');
  releaseChunks();
  await expect(getCard(page)).toContainText('Processing');
  releaseStatus();
  await expect(getCard(page)).toContainText('Ready');
  await expect(getCard(page)).toContainText(/[1-9]\d* steps?/);
  await expect(page.getByText('1 of 5 free SOPs')).toBeVisible();
});

test('acceptance check 8: a recording stopped offline waits, then uploads without user action', async () => {
  const {page} = await openRecorder();
  await pressButton(page, 'Record');
  await expect(page.getByRole('button', {name: 'Stop'})).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'Stop');
  await submitTitle(page, TITLE);

  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await expect(getCard(page)).toContainText('Saved on this phone');
  await page.context().setOffline(false);
  await expect(getCard(page)).toContainText('Ready');
  await expect(page.getByText('Waiting for connection')).toBeHidden();
});

test('an upload of several chunks resumes at the stored offset after a response is lost', async () => {
  const {page} = await openRecorder();
  const sample = await readFile(new URL('../dev/samples/flat-tire.mp4', import.meta.url));
  const video = Buffer.concat([sample, createFreeBox(6 * MEGABYTE)]);
  const offsets = [];
  await page.route('**/padded.mp4', (route) => route.fulfill({body: video}));
  await page.evaluate(async () => window.stepwright.platform.chooseVideo(await (await fetch('padded.mp4')).blob()));
  await page.route('**/uploads/*', async (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (offset !== undefined) {
      offsets.push(offset / MEGABYTE);
    }
    if (offset === '0') {
      await route.fetch();
      return route.abort();
    }
    return route.fallback();
  });

  await pressButton(page, 'Record');
  await pressButton(page, 'Stop');
  await submitTitle(page, TITLE);

  await expect(getCard(page)).toContainText('Ready');
  assert.deepEqual(offsets, [0, 4]);
});

test('a session that expires during an upload returns to sign-in, and the upload completes afterwards', async () => {
  const {user, page} = await openRecorder();
  const releaseChunks = await holdUploadRequests(page, 'PUT');
  const chunkRequest = page.waitForRequest((request) => request.method() === 'PUT');
  await recordSample(page, 'water-filter');
  await submitTitle(page, TITLE);
  await chunkRequest;

  await user.api.post('/auth/logout').expect(204);
  releaseChunks();

  await expect(page.getByText('Session expired, please sign in again')).toBeVisible();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(user.email);
  await page.getByRole('textbox', {name: 'Password'}).fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(getCard(page)).toContainText('Ready');
});

test('a recording that was running when the app closed is offered at the next launch and becomes one SOP', async () => {
  const {user, page} = await openRecorder();
  await pressButton(page, 'Record');
  await expect(page.getByRole('button', {name: 'Stop'})).toBeVisible();

  await page.reload();
  await expect(page.getByText('Finish your recording?')).toBeVisible();
  await pressButton(page, 'Continue');
  await submitTitle(page, TITLE);

  await expect(getCard(page)).toContainText('Ready');
  assert.equal((await user.api.get('/sops')).body.items.length, 1);
});

test('a file that is not a video is refused with the cause, and Discard deletes its empty SOP', async () => {
  const {user, page} = await openRecorder();
  await recordUnreadableFile(page);
  await submitTitle(page, TITLE);
  await expect(getCard(page)).toContainText('This file isn’t a video that can be played');

  await pressButton(page, 'Discard');
  await pressButton(page, 'Delete the video');

  await expect(page.getByText('0 of 5 free SOPs')).toBeVisible();
  assert.deepEqual((await user.api.get('/sops')).body.items, []);
});
