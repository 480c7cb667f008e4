import {CAMERA_PERMISSIONS, chooseVideo, getButton, getSamplePath, waitForRecordedSec} from '../support/linkPages.js';
import {uploadSample} from '../support/samples.js';
import {PHONE_VIEWPORT} from '../support/stack.js';

const VIEWPORTS = [{width: 320, height: 568}, {width: 1280, height: 800}, PHONE_VIEWPORT];
// The printable area of A4 in CSS pixels.
const PRINT_VIEWPORT = {width: 688, height: 1017};
const LONG_TEXT = 'Inspect the <gasket> & "O-ring" of the high-pressure housing 🔧 before tightening it again ';
const RIGHT_TO_LEFT_TEXT = 'أغلق صمام الإمداد قبل فتح الغطاء.';

async function capturePrint({capture}, page, name) {
  await page.emulateMedia({media: 'print'});
  await capture(page, `${name}-print`, {viewports: [PRINT_VIEWPORT], fullPage: true});
  await page.emulateMedia({media: 'screen'});
}

async function captureMessages({stack, openPage, capture}) {
  for (const [name, path] of Object.entries({landing: '/', unavailable: '/s/revoked', 'sign-in': '/a/token'})) {
    await capture(await openPage(stack.server.url + path), name);
  }
}

async function captureSop(context) {
  const {demo, openPage, capture} = context;
  const page = await openPage(demo.shareUrl, {reducedMotion: 'reduce'});
  await capture(page, 'sop');
  await capture(page, 'sop-full', {fullPage: true});
  await capturePrint(context, page, 'sop');
  await getButton(page, 'Follow step by step').click();
  await getButton(page, 'Next step').click();
  await capture(page, 'sop-player');

  const preparePage = (newPage) => newPage.route(/video\.mp4/, (route) => route.abort());
  const offlinePage = await openPage(demo.shareUrl, {preparePage});
  await getButton(offlinePage, 'Try again').waitFor();
  await capture(offlinePage, 'sop-video-error');
}

async function captureLongestSop({stack, demo, openPage, capture}) {
  const sop = await uploadSample(stack, demo.user, 'coffee-machine');
  const [firstStep] = sop.steps;
  const steps = [
    {
      ...firstStep,
      title: LONG_TEXT.repeat(2),
      detail: LONG_TEXT.repeat(5),
      caution: LONG_TEXT.repeat(2),
      isCritical: true,
    },
    {title: RIGHT_TO_LEFT_TEXT, detail: RIGHT_TO_LEFT_TEXT, caution: RIGHT_TO_LEFT_TEXT},
    ...Array.from({length: 58}, () => ({title: 'W'.repeat(60), startSec: 5, endSec: 9})),
  ];
  const fields = {title: LONG_TEXT.slice(0, 80), tools: [LONG_TEXT, RIGHT_TO_LEFT_TEXT], steps};
  await demo.client.put(`/sops/${sop.id}/steps`, {baseRevision: sop.revision, ...fields});
  await demo.client.post(`/sops/${sop.id}/review`, {});
  const {url} = await demo.client.post(`/sops/${sop.id}/share`);

  const page = await openPage(url, {locale: 'fr-FR', reducedMotion: 'reduce'});
  await capture(page, 'sop-longest');
  await page.locator('.step').nth(1).scrollIntoViewIfNeeded();
  await capture(page, 'sop-longest-steps');
  await getButton(page, 'Suivre pas à pas').click();
  await capture(page, 'sop-longest-player');
  await demo.client.delete(`/sops/${sop.id}`);
}

async function captureResults(context) {
  const {demo, openPage, capture} = context;
  const openResult = async ({id}, includeMedia, options) =>
    openPage((await demo.client.post(`/attempts/${id}/share`, {includeMedia})).url, options);

  const page = await openResult(demo.attempts.stepOmitted, true);
  await capture(page, 'result', {fullPage: true});
  await capturePrint(context, page, 'result');
  await getButton(page, 'Play side by side').last().click();
  await capture(page, 'result-comparison');
  await capture(await openResult(demo.attempts.stepMoved, false, {locale: 'es-ES'}), 'result-no-media', {
    fullPage: true,
  });
}

async function captureInvite({demo, openPage, capture}) {
  const assessment = await demo.client.post('/assessments', {
    sopId: demo.sops.waterFilter.id,
    traineeName: 'Trainee 21',
  });
  const page = await openPage(assessment.inviteUrl, {permissions: CAMERA_PERMISSIONS});
  await capture(page, 'invite');

  await getButton(page, 'Record my attempt').click();
  await getButton(page, 'Start').waitFor();
  await capture(page, 'invite-recorder-ready');
  await getButton(page, 'Start').click();
  await getButton(page, 'Next step').click();
  await waitForRecordedSec(page, 7);
  await capture(page, 'invite-recorder');
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await getButton(page, 'Send for scoring').waitFor();
  await capture(page, 'invite-draft');
  await getButton(page, 'Discard').click();
  await capture(page, 'invite-discard');
  await page.getByRole('dialog').getByRole('button', {name: 'Discard'}).click();

  await chooseVideo(page, getSamplePath('water-filter-step-omitted'));
  await page.context().setOffline(true);
  await getButton(page, 'Send for scoring').click();
  await page.getByText('Waiting for connection').waitFor();
  await capture(page, 'invite-waiting');
  await page.context().setOffline(false);
  await page.getByText('Processing', {exact: true}).waitFor();
  await capture(page, 'invite-processing', {viewports: [PHONE_VIEWPORT]});
  await page.getByText('Feedback on each step').waitFor();
  await capture(page, 'invite-scored', {fullPage: true});

  await chooseVideo(page, {name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('not a video')});
  await getButton(page, 'Send for scoring').click();
  await page.getByRole('alert').getByText('That file is not a video').waitFor();
  await capture(page, 'invite-rejected');
  await demo.client.delete(`/assessments/${assessment.id}`);
}

async function captureCameraDenied({demo, openPage, capture}) {
  const denyCamera = () => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  };
  const page = await openPage(demo.openAssessment.inviteUrl, {
    preparePage: (newPage) => newPage.addInitScript(denyCamera),
  });
  await getButton(page, 'Record my attempt').click();
  await capture(page, 'invite-camera-denied');
}

export async function captureStates({capture, ...options}) {
  const context = {
    ...options,
    capture: (page, name, captureOptions) => capture(page, name, {viewports: VIEWPORTS, ...captureOptions}),
  };
  for (const captureGroup of [
    captureMessages,
    captureSop,
    captureLongestSop,
    captureResults,
    captureInvite,
    captureCameraDenied,
  ]) {
    await captureGroup(context);
    await options.stack.closePages();
  }
}
