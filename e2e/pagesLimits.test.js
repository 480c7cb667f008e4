import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, rm, truncate, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {ATTEMPT_LIMIT} from '../server/src/features/videos/uploads/attemptLimits.js';
import {MAX_VIDEO_BYTES} from '../server/src/features/videos/uploads/uploads.js';
import {createAssessedSop, createScoredAttempt} from '../server/test/support/factories.js';
import {createScriptedVideo, createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {expect} from './support/expect.js';
import {
  CAMERA_PERMISSIONS,
  FAKE_CAMERA_ARGUMENTS,
  chooseVideo,
  discardVideo,
  getButton,
  startRecording,
  waitForRecordedSec,
} from './support/linkPages.js';
import {useStack} from './support/stack.js';

const stack = useStack({analysis: createStandInAnalysis(), browserArguments: FAKE_CAMERA_ARGUMENTS});

const installClock = (page) => page.clock.install();
const createVideoFile = (script) => ({name: 'attempt.mp4', mimeType: 'video/mp4', buffer: createScriptedVideo(script)});

async function openInvite({scoredAttemptCount = 0, preparePage} = {}) {
  const {assessment} = await createAssessedSop(stack.server);
  for (let index = 0; index < scoredAttemptCount; index++) {
    await createScoredAttempt(stack.server, assessment);
  }
  return stack.openPage(assessment.inviteUrl, {permissions: CAMERA_PERMISSIONS, preparePage});
}

async function createTemporaryPath(context, fileName) {
  const directory = await mkdtemp(path.join(tmpdir(), 'stepwright-e2e-'));
  context.after(() => rm(directory, {recursive: true}));
  return path.join(directory, fileName);
}

function logCameraRequests() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.cameraRequests = [];
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    window.cameraRequests.push({facingMode: constraints.video.facingMode, stream});
    return stream;
  };
}

test('switching the camera releases the rear one and opens the front one', async () => {
  const page = await openInvite({preparePage: (newPage) => newPage.addInitScript(logCameraRequests)});
  await getButton(page, 'Record my attempt').click();

  await getButton(page, 'Switch camera').click();

  await expect
    .poll(() => page.evaluate(() => window.cameraRequests.map(({facingMode, stream}) => [facingMode, stream.active])))
    .toEqual([
      ['environment', false],
      ['user', true],
    ]);
});

test('a recording stops at 20 minutes and is offered as complete', async () => {
  const page = await openInvite({preparePage: installClock});
  await startRecording(page);
  await waitForRecordedSec(page, 3);

  await page.clock.fastForward('20:00');

  await expect(page.getByRole('heading', {name: 'Ready to send?'})).toBeVisible();
  await expect(page.getByText('The recording was interrupted')).toBeHidden();
});

test('a recording under 5 seconds is refused', async () => {
  const page = await openInvite({preparePage: installClock});
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await startRecording(page);

  await getButton(page, 'Stop').click();

  await expect(page.getByRole('alert').filter({hasText: 'shorter than 5 seconds'})).toBeVisible();
});

test('a file over 20 minutes is refused before it is sent', async (context) => {
  const videoPath = await createTemporaryPath(context, 'long.webm');
  await promisify(execFile)('ffmpeg', ['-f', 'lavfi', '-i', 'color=size=16x16:rate=0.1:duration=1260', videoPath]);
  const page = await openInvite({preparePage: installClock});
  // The paused clock keeps a loaded machine from reaching the metadata timeout.
  await page.clock.pauseAt(Date.now() + 3_600_000);

  await chooseVideo(page, videoPath);

  await expect(page.getByRole('alert').filter({hasText: 'longer than 20 minutes'})).toBeVisible();
});

test("a file over the server's size limit is refused before it is sent", async (context) => {
  const videoPath = await createTemporaryPath(context, 'large.mp4');
  await writeFile(videoPath, '');
  await truncate(videoPath, MAX_VIDEO_BYTES + 1);
  const page = await openInvite();

  await chooseVideo(page, videoPath);

  await expect(page.getByRole('alert').filter({hasText: 'larger than 500 MB'})).toBeVisible();
});

test('an upload that stalls is retried', async () => {
  const page = await openInvite({preparePage: installClock});
  await page.route('**/uploads/*', () => {}, {times: 1});
  await chooseVideo(page, createVideoFile());
  await Promise.all([page.waitForRequest('**/uploads/*'), getButton(page, 'Send for scoring').click()]);

  await page.clock.fastForward('02:01');

  await expect(page.locator('.attempt[data-status="scored"]')).toBeVisible();
});

test('the last attempt can be sent after its upload was discarded and the page reloaded', async () => {
  const page = await openInvite({scoredAttemptCount: ATTEMPT_LIMIT - 1});
  await page.route('**/uploads/*', (route) => route.abort());
  await chooseVideo(page, createVideoFile());
  await getButton(page, 'Send for scoring').click();
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await discardVideo(page);
  await expect(getButton(page, 'Record again')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await chooseVideo(page, createVideoFile());
  await getButton(page, 'Send for scoring').click();

  await expect(page.locator('.attempt[data-status="scored"]')).toHaveCount(ATTEMPT_LIMIT);
});

test("the trainee's feedback does not list doubtful steps as done well", async () => {
  const page = await openInvite();

  await chooseVideo(page, createVideoFile({needsReview: true}));
  await getButton(page, 'Send for scoring').click();

  await expect(page.locator('.feedback')).toBeVisible();
  assert.deepEqual(await page.locator('.feedback h3').allTextContents(), ['Not yet certain · 4']);
});
