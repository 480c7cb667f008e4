import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createUser, fetchSop, reviewSop} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {getSamplePath, OUTLINE_TEXT, OUTLINE_TITLES, pickVideos} from './support/imports.js';
import {fillField, pressButton, waitForText} from './support/page.js';
import {uploadSample} from './support/samples.js';
import {openSop} from './support/sops.js';
import {useStack} from './support/stack.js';

const START_SECS = [10.5, 17.1, 26.6, 32.7, null, 38.6, 45.3];

const stack = useStack();
const listSops = async (user) => (await user.api.get('/sops').expect(200)).body.items;

async function waitForRevision(user, revision) {
  await expect.poll(async () => (await listSops(user))[0]?.revision).toBe(revision);
  return fetchSop(user, (await listSops(user))[0]);
}

async function openSample() {
  const user = await createUser(stack.server);
  const sop = await uploadSample(stack, user, 'water-filter', 'Replace the water filter');
  return {user, sop, page: await openSop(stack, user, sop)};
}

async function replaceVideo(page, files) {
  await pressButton(page, 'More options');
  await pressButton(page, /Replace video/);
  await pickVideos(page, files);
  await waitForText(page, 'Each step keeps its words');
  await pressButton(page, 'Replace video');
}

test('several videos from the phone become SOPs with the titles of their names', async () => {
  const user = await createUser(stack.server);
  const page = await stack.openApp({user, route: {name: 'NewSop'}});
  await pickVideos(page, ['coffee-machine', 'flat-tire'].map(getSamplePath));

  await waitForText(page, 'Flat tire');
  const listStates = async () => (await listSops(user)).map(({title, status}) => `${title}: ${status}`);
  await expect.poll(listStates).toEqual(['Flat tire: ready', 'Coffee machine: ready']);
});

test('an outline pasted while naming a video keeps its words, and gets the clips that are in the video', async () => {
  const user = await createUser(stack.server);
  const page = await stack.openApp({user, route: {name: 'NewSop'}});
  await pickVideos(page, getSamplePath('water-filter'));
  await fillField(page, 'Written steps (optional)', OUTLINE_TEXT);
  await waitForText(page, '7 steps found');
  await pressButton(page, 'Create SOP');

  const {steps} = await waitForRevision(user, 1);
  assert.deepEqual(
    steps.map(({title}) => title),
    OUTLINE_TITLES,
  );
  steps.forEach(({startSec}, index) => {
    const isRight = START_SECS[index] === null ? startSec === null : Math.abs(startSec - START_SECS[index]) <= 2.5;
    assert.ok(isRight, `step ${index} starts at ${startSec}`);
  });
  await pressButton(page, /Water filter/);
  await expect(page.getByTestId('step-card').nth(4)).toContainText('Not found in the video');
});

test('an outline pasted in the editor replaces the steps', async () => {
  const {page} = await openSample();
  await pressButton(page, 'Edit');
  await pressButton(page, /Paste written steps/);
  await fillField(page, 'Steps', OUTLINE_TEXT);
  await pressButton(page, 'Use these steps');

  await expect(page.getByTestId('step-card')).toContainText(OUTLINE_TITLES);
});

test('a new video reaches the same link only when its revision is published', async () => {
  const {user, sop, page} = await openSample();
  await reviewSop(user, sop);
  const {url} = (await user.api.post(`/sops/${sop.id}/share`).expect(200)).body;
  const fetchLinkPage = async () => (await fetch(url)).text();

  await replaceVideo(page, getSamplePath('water-filter-step-omitted'));
  const replaced = await waitForRevision(user, 2);

  assert.deepEqual(
    replaced.steps.map(({title}) => title),
    sop.steps.map(({title}) => title),
  );
  await expect(page.getByTestId('step-card').nth(1)).toContainText('Not found in the video');
  assert.ok((await fetchLinkPage()).includes(sop.videoAssetId));
  await reviewSop(user, replaced);
  assert.ok((await fetchLinkPage()).includes(replaced.videoAssetId));
});

test('a refused replacement stays on the phone, and leaves the SOP as it was', async () => {
  const {user, sop, page} = await openSample();
  await replaceVideo(page, {name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('not a video')});

  await waitForText(page, 'The video is still on this phone');
  const {status, revision, videoAssetId} = await fetchSop(user, sop);
  assert.deepEqual([status, revision, videoAssetId], ['ready', 1, sop.videoAssetId]);
});
