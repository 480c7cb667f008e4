import {fetchSop, saveSteps} from '../../server/test/support/factories.js';
import {pressButton, waitForText} from '../support/page.js';
import {holdConversion} from '../support/samples.js';
import {createFlaggedSop, createLongContent, exportPdfHtml, openSop} from '../support/sops.js';

const A4_VIEWPORT = {width: 794, height: 1123};
const PHASE_FIELDS = {status: 'processing', phase: 'transcribing', progress: 0.45};
const FAILURE_FIELDS = {status: 'failed', errorCode: 'generation_failed', canRetry: true};
const EMPTY_FIELDS = {steps: [], stepCount: 0, revision: 0, purpose: '', tools: []};
const NO_VIDEO_FIELDS = {...EMPTY_FIELDS, videoUrl: null, thumbnailUrl: null, durationSec: null};

const waitForVideo = (page) =>
  page
    .getByRole('button', {name: /^(Play|Pause)$/})
    .first()
    .waitFor();

async function captureViewing({stack, user, sop, capture}) {
  const page = await openSop(stack, user, sop);
  await waitForVideo(page);
  await capture(page, 'detail');
  await page.getByTestId('step-card').nth(1).getByRole('button').click();
  await pressButton(page, 'Pause');
  await pressButton(page, 'Show captions');
  await capture(page, 'detail-playing');
  await pressButton(page, 'Full screen');
  await page.getByRole('button', {name: 'Exit full screen'}).waitFor();
  await capture(page, 'full-screen');
  await pressButton(page, 'Exit full screen');
  for (const [buttonName, captureName, text] of [
    ['Share link', 'share', 'Send link'],
    [/^Create assessment/, 'assessment-locked', 'Upgrade'],
    ['More options', 'menu', 'History'],
  ]) {
    await pressButton(page, buttonName);
    await waitForText(page, text);
    await capture(page, captureName);
    await pressButton(page, 'Close');
  }
  await pressButton(page, 'More options');
  await pressButton(page, 'Publish');
  await capture(page, 'publish');
  await pressButton(page, 'Close');
  await pressButton(page, 'Follow step by step');
  await pressButton(page, 'Next step');
  await pressButton(page, 'Pause');
  await capture(page, 'player');
  await pressButton(page, 'All steps');
  await capture(page, 'player-steps');
}

async function captureOffline({stack, user, sop, capture}) {
  const page = await openSop(stack, user, sop);
  await page.getByTestId('step-card').last().locator('img').waitFor({state: 'attached'});
  await page.route(`${stack.server.url}/**`, (route) => route.abort());
  await page.reload();
  await pressButton(page, new RegExp(sop.title));
  await waitForText(page, 'The video needs a connection');
  await capture(page, 'detail-offline');
  await pressButton(page, 'Follow step by step');
  await capture(page, 'player-offline');
}

async function captureStatuses({stack, user, sop, capture}) {
  const replyWith = (fields) => (route) => route.fulfill({json: {...sop, ...fields}});
  const flaggedSteps = sop.steps.map((step) => ({...step, needsReview: true}));
  const reviewedSteps = sop.steps.map((step) => ({...step, needsReview: false}));
  const states = {
    loading: [() => {}],
    error: [(route) => route.fulfill({status: 500, json: {code: 'internal_error'}}), 'Couldn’t load this'],
    deleted: [(route) => route.fulfill({status: 404, json: {code: 'not_found'}}), 'This SOP was deleted'],
    uploading: [replyWith({...NO_VIDEO_FIELDS, status: 'uploading'}), 'Waiting for the video'],
    processing: [replyWith({...EMPTY_FIELDS, ...PHASE_FIELDS}), 'You can leave'],
    regenerating: [replyWith(PHASE_FIELDS), 'stay in use'],
    failed: [replyWith({...EMPTY_FIELDS, ...FAILURE_FIELDS}), 'Your video is safe'],
    'regeneration-failed': [replyWith(FAILURE_FIELDS), 'haven’t changed'],
    'narration-absent': [replyWith({narrationStatus: 'absent', steps: flaggedSteps}), 'No narration'],
    draft: [replyWith({steps: reviewedSteps}), 'Publish'],
    published: [replyWith({publishingState: 'published', steps: reviewedSteps}), 'Published'],
    'video-error': [replyWith({videoUrl: `${stack.server.url}/missing.mp4`}), 'Couldn’t play'],
  };
  for (const [name, [handleRoute, text]] of Object.entries(states)) {
    const preparePage = (page) => page.route(`${stack.server.url}/sops/${sop.id}`, handleRoute);
    const page = await openSop(stack, user, sop, {preparePage});
    if (text) {
      await waitForText(page, text);
    }
    await capture(page, `status-${name}`);
    await page.context().close();
  }
}

async function captureConversion({stack, user, sop, capture}) {
  const releaseConversion = await holdConversion(stack, sop);
  const page = await openSop(stack, user, sop);
  await waitForText(page, 'Preparing the video');
  await capture(page, 'status-video-converting');
  await releaseConversion();
  await stack.server.drainJobs();
}

async function captureLongestContent({stack, user, sop, capture}) {
  const {steps, ...fields} = createLongContent(sop);
  await saveSteps(user, await fetchSop(user, sop), steps, fields);
  const page = await openSop(stack, user, sop, {locale: 'fr-FR'});
  await waitForText(page, '60 étapes');
  await capture(page, 'long-detail');
  await page.getByTestId('step-card').first().scrollIntoViewIfNeeded();
  await capture(page, 'long-steps');
  await pressButton(page, 'Suivre pas à pas');
  await pressButton(page, 'Pause');
  await capture(page, 'long-player');
  await pressButton(page, 'Fermer');
  await pressButton(page, 'Modifier');
  await capture(page, 'long-editor');
  await pressButton(page, /Étape 1 ·/);
  await capture(page, 'long-step');
}

async function capturePdf({stack, user, sop, capture}) {
  const html = await exportPdfHtml(await openSop(stack, user, sop));
  const page = await stack.openPage('about:blank');
  await page.setContent(html);
  await capture(page, 'pdf', {viewports: [A4_VIEWPORT]});
}

export async function captureStates({stack, capture}) {
  const {user, sop} = await createFlaggedSop(stack);
  for (const captureGroup of [
    captureViewing,
    capturePdf,
    captureOffline,
    captureStatuses,
    captureConversion,
    captureLongestContent,
  ]) {
    await captureGroup({stack, user, sop, capture});
    await stack.closePages();
  }
}
