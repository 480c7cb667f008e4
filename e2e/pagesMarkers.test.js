import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {test} from 'node:test';
import {createAssessedSop} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {expect} from './support/expect.js';
import {getButton, startRecording, waitForRecordedSec} from './support/linkPages.js';
import {useStack} from './support/stack.js';

const SAMPLES_PER_SEC = 10;
const PAUSE_MS = 3000;
const TOLERANCE_SEC = 1;
const stack = useStack({analysis: createStandInAnalysis()});

/** Runs in the page: a camera that films black until Next step is pressed, and white after that. */
function installCamera() {
  const canvas = Object.assign(document.createElement('canvas'), {width: 160, height: 120});
  const context = canvas.getContext('2d');
  setInterval(() => context.fillRect(0, 0, canvas.width, canvas.height), 50);
  document.addEventListener('click', ({target}) => {
    if (target.closest('[data-action="next-step"]')) {
      context.fillStyle = 'white';
    }
  });
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

async function openRecorder() {
  const {assessment} = await createAssessedSop(stack.server);
  const page = await stack.openPage(assessment.inviteUrl, {
    preparePage: (newPage) => newPage.addInitScript(installCamera),
  });
  await startRecording(page);
  return page;
}

/** Stops and submits the recording. Returns the markers that the page sends, and the video. */
async function submitRecording(page) {
  await waitForRecordedSec(page, 6);
  await getButton(page, 'Stop').click();
  const attemptRequest = page.waitForRequest('**/attempts');
  const bytes = await page.locator('#draft-preview[src]').evaluate(async () => {
    const {createStore, values} = await import('/assets/idb-keyval/index.js');
    const chunks = (await values(createStore('stepwright', 'drafts'))).filter((value) => value instanceof Blob);
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  await getButton(page, 'Send for scoring').click();
  return {markerSecs: (await attemptRequest).postDataJSON().markerSecs, video: Buffer.from(bytes)};
}

function findFirstWhiteSec(video) {
  const options = ['-vf', `fps=${SAMPLES_PER_SEC},scale=1:1`, '-pix_fmt', 'gray', '-f', 'rawvideo'];
  const brightnesses = execFileSync('ffmpeg', ['-v', 'error', '-i', '-', ...options, '-'], {input: video});
  return brightnesses.findIndex((brightness) => brightness > 128) / SAMPLES_PER_SEC;
}

test('a marker set after a pause points at what was filmed then', async () => {
  const page = await openRecorder();
  await waitForRecordedSec(page, 1);
  await getButton(page, 'Pause').click();
  // The pause's length is the test's input.
  await page.waitForTimeout(PAUSE_MS);
  await getButton(page, 'Resume').click();
  await waitForRecordedSec(page, 3);

  await getButton(page, 'Next step').click();

  const {markerSecs, video} = await submitRecording(page);
  const whiteSec = findFirstWhiteSec(video);
  assert.ok(Math.abs(markerSecs[0] - whiteSec) < TOLERANCE_SEC, `marker at ${markerSecs[0]} s, frame at ${whiteSec} s`);
});

test('Previous step removes the one marker of a double tap', async () => {
  const page = await openRecorder();
  await getButton(page, 'Next step').evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByRole('dialog').getByText(/^Step 2 of/)).toBeVisible();

  await getButton(page, 'Previous step').click();

  assert.deepEqual((await submitRecording(page)).markerSecs, []);
});
