import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {before, describe, test} from 'node:test';
import {requireSpeechModel} from '../server/test/media/support/speechModel.js';
import {createUser} from '../server/test/support/factories.js';
import {expect} from './support/expect.js';
import {
  CAMERA_PERMISSIONS,
  FAKE_CAMERA_ARGUMENTS,
  chooseVideo,
  createClient,
  discardVideo,
  getButton,
  getSamplePath,
  startRecording,
  waitForRecordedSec,
} from './support/linkPages.js';
import {uploadSample} from './support/samples.js';
import {useStack} from './support/stack.js';

const MEBIBYTE = 1024 * 1024;

const stack = useStack({browserArguments: [...FAKE_CAMERA_ARGUMENTS, '--deny-permission-prompts']});

/** A sample followed by an MP4 `free` box, so that it takes three upload chunks. */
async function createLargeVideo() {
  const padding = Buffer.alloc(2 * MEBIBYTE);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  const buffer = Buffer.concat([await readFile(getSamplePath('water-filter-faithful')), padding]);
  return {name: 'attempt.mp4', mimeType: 'video/mp4', buffer};
}

function countStoredEntries(page) {
  return page.evaluate(`import('/assets/idb-keyval/index.js').then(
    async ({createStore, keys}) => (await keys(createStore('stepwright', 'drafts'))).length)`);
}

async function waitUntilPreviewIsPlayable(page) {
  const isPlayable = (video) => video.readyState >= video.HAVE_CURRENT_DATA && !video.error;
  await expect.poll(() => page.locator('#draft-preview').evaluate(isPlayable)).toBe(true);
}

async function waitUntilAnalyzed(page) {
  await expect(page.locator('.attempt:is([data-status="scored"], [data-status="failed"])')).toBeVisible();
}

describe('the browser trainee', requireSpeechModel(), () => {
  let client;
  let sop;

  before(async () => {
    const manager = await createUser(stack.server, {plan: 'pro'});
    client = createClient(stack, manager);
    sop = await uploadSample(stack, manager, 'water-filter');
  });

  async function openInvite(options) {
    const assessment = await client.post('/assessments', {sopId: sop.id, traineeName: 'Trainee 07'});
    const page = await stack.openPage(assessment.inviteUrl, {permissions: CAMERA_PERMISSIONS, ...options});
    page.on('dialog', (dialog) => dialog.accept());
    const fetchAttempts = async () => (await client.get(`/assessments/${assessment.id}`)).attempts;
    return {page, assessment, fetchAttempts};
  }

  test('records, keeps the recording across a reload, and sends it', async () => {
    const {page, fetchAttempts} = await openInvite();
    await startRecording(page);
    await getButton(page, 'Next step').click();
    await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(sop.steps[1].title);
    await expect.poll(() => countStoredEntries(page)).toBeGreaterThan(8);

    await page.reload();
    await expect(page.getByText('The recording was interrupted')).toBeVisible();
    await waitUntilPreviewIsPlayable(page);
    await getButton(page, 'Send for scoring').click();

    await waitUntilAnalyzed(page);
    const [{id}] = await fetchAttempts();
    assert.ok((await client.get(`/attempts/${id}`)).durationSec >= 5);
    await expect.poll(() => countStoredEntries(page)).toBe(0);
  });

  test('stops a paused and resumed recording, and reviews it', async () => {
    const {page} = await openInvite();
    await startRecording(page);
    await getButton(page, 'Pause').click();
    await getButton(page, 'Resume').click();
    await waitForRecordedSec(page, 5);

    await getButton(page, 'Stop').click();

    await expect(page.getByRole('heading', {name: 'Ready to send?'})).toBeFocused();
    await waitUntilPreviewIsPlayable(page);
    await expect(page.getByText('The recording was interrupted')).toBeHidden();
  });

  test('keeps the recorded part when the tab is hidden', async () => {
    const {page} = await openInvite();
    await startRecording(page);
    await waitForRecordedSec(page, 5);

    await page.evaluate(() => {
      Object.defineProperty(document, 'hidden', {value: true});
      document.dispatchEvent(new Event('visibilitychange'));
    });

    await expect(page.getByText('The recording was interrupted')).toBeVisible();
  });

  test('sends an existing file, sees the feedback and can retake', async () => {
    const {page} = await openInvite();

    await chooseVideo(page, getSamplePath('water-filter-step-omitted'));
    await getButton(page, 'Send for scoring').click();

    await expect(page.locator('.feedback li', {hasText: /2\. .*pressure/})).toContainText('Missed');
    await expect(page.getByText('AI result, not yet reviewed')).toBeVisible();
    await expect(page.getByText('4 attempts left of 5')).toBeVisible();
    await expect(getButton(page, 'Record again')).toBeVisible();
  });

  test('resumes at the stored offset after a lost response and a reload', async () => {
    const {page, fetchAttempts} = await openInvite();
    await page.route('**/uploads/*', async (route) => {
      if (route.request().headers()['upload-offset'] === '0') {
        await route.fetch();
      }
      await route.abort();
    });
    await chooseVideo(page, await createLargeVideo());
    await getButton(page, 'Send for scoring').click();
    await expect(page.getByText('Waiting for connection')).toBeVisible();

    await page.goto('about:blank');
    await page.unrouteAll({behavior: 'ignoreErrors'});
    const offsets = [];
    page.on(
      'request',
      (request) => request.method() === 'PUT' && offsets.push(Number(request.headers()['upload-offset'])),
    );
    await page.goBack();

    await waitUntilAnalyzed(page);
    assert.deepEqual(offsets, [MEBIBYTE, 2 * MEBIBYTE]);
    assert.deepEqual(
      (await fetchAttempts()).map(({status}) => status),
      ['scored'],
    );
  });

  test('waits while offline and then finishes without a tap', async () => {
    const {page} = await openInvite();
    await chooseVideo(page, getSamplePath('water-filter-wall'));
    await page.context().setOffline(true);
    await getButton(page, 'Send for scoring').click();
    await expect(page.getByText('Waiting for connection')).toBeVisible();

    await page.context().setOffline(false);

    await waitUntilAnalyzed(page);
  });

  test('loses no attempt by cancelling an upload and sending another video', async () => {
    const {page, fetchAttempts} = await openInvite();
    await page.route('**/uploads/*', (route) => route.abort());
    await chooseVideo(page, getSamplePath('water-filter-wall'));
    await getButton(page, 'Send for scoring').click();
    await expect(page.getByText('Waiting for connection')).toBeVisible();
    await getButton(page, 'Cancel').click();
    await discardVideo(page);
    await page.unrouteAll();

    await chooseVideo(page, getSamplePath('water-filter-faithful'));
    await getButton(page, 'Send for scoring').click();

    await waitUntilAnalyzed(page);
    assert.equal((await fetchAttempts()).length, 1);
  });

  test('sends a video when the browser cannot store it', async () => {
    const refuseWrites = () => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    };
    const {page} = await openInvite({preparePage: (newPage) => newPage.addInitScript(refuseWrites)});
    await chooseVideo(page, getSamplePath('water-filter-wall'));
    await expect(page.getByRole('alert')).toContainText('Keep this page open');

    await getButton(page, 'Send for scoring').click();

    await waitUntilAnalyzed(page);
  });

  test('is told why a file was rejected', async () => {
    const {page} = await openInvite();

    await chooseVideo(page, {name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('plain text')});
    await getButton(page, 'Send for scoring').click();

    await expect(page.getByRole('alert')).toHaveText('That file is not a video, or it is damaged.');
    await expect(getButton(page, 'Start over')).toBeVisible();
  });

  test('can save the video when the invite was revoked', async () => {
    const {page, assessment} = await openInvite();
    await chooseVideo(page, getSamplePath('water-filter-wall'));
    // Until it has a draft, the page reloads when a media request reveals the revocation.
    await expect(getButton(page, 'Send for scoring')).toBeVisible();
    await client.delete(`/assessments/${assessment.id}/invite`);
    await getButton(page, 'Send for scoring').click();
    await expect(page.getByRole('alert').filter({hasText: 'This link is no longer available'})).toBeVisible();

    const download = page.waitForEvent('download');
    await page.getByRole('link', {name: 'Save a copy'}).click();

    assert.deepEqual(await readFile(await (await download).path()), await readFile(getSamplePath('water-filter-wall')));
  });

  test('discards a video, which empties the browser’s store', async () => {
    const {page} = await openInvite();
    await chooseVideo(page, getSamplePath('water-filter-wall'));

    await discardVideo(page);

    await expect(getButton(page, 'Record my attempt')).toBeVisible();
    assert.equal(await countStoredEntries(page), 0);
  });

  test('is offered a file when the camera is denied', async () => {
    const {page} = await openInvite({permissions: []});

    await getButton(page, 'Record my attempt').click();

    await expect(page.getByRole('alert')).toContainText('The camera or microphone is blocked');
    await expect(getButton(page, 'Choose a video')).toBeVisible();
  });
});
