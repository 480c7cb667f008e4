import {expect} from '../support/expect.js';
import {pressButton, scrollToText, waitForText} from '../support/page.js';
import {LARGE_TEXT_VIEWPORTS, LONGEST_NAME} from '../support/screenshots.js';

const ATTEMPT_PATTERN = /\/attempts\/[\w-]+$/;
const LONG_TITLE = 'Inspect the gasket and the O-ring of the high-pressure housing before tightening it again';
const VERDICT_CYCLE = ['done', 'done', 'partly', 'done', 'missed', 'done', 'out_of_order', 'done'];

function openResult({demo, openApp}, {id}, options) {
  return openApp({user: demo.user, route: {name: 'Result', params: {attemptId: id}}, ...options});
}

function openInterceptedResult(context, handleRoute) {
  const preparePage = (page) => page.route(ATTEMPT_PATTERN, handleRoute);
  return openResult(context, context.demo.attempts.faithful, {preparePage});
}

/** Opens the faithful attempt with the fields that `createFields(attempt)` returns. */
function openEditedResult(context, createFields) {
  return openInterceptedResult(context, async (route) => {
    const response = await route.fetch();
    const attempt = await response.json();
    await route.fulfill({response, json: {...attempt, ...createFields(attempt)}});
  });
}

function createLongestFields({steps: [step], verdicts: [verdict]}) {
  const indexes = [...Array(60).keys()];
  const getVerdict = (index) => VERDICT_CYCLE[index % VERDICT_CYCLE.length];
  return {
    traineeName: LONGEST_NAME,
    score: 78,
    outcome: 'critical_step_missed',
    workOrder: indexes.filter((index) => getVerdict(index) !== 'missed').map(String),
    steps: indexes.map((index) => ({...step, id: `${index}`, index, title: LONG_TITLE, isCritical: index === 2})),
    verdicts: indexes.map((index) => ({
      ...verdict,
      stepId: `${index}`,
      verdict: getVerdict(index),
      originalVerdict: getVerdict(index),
      traineeSec: getVerdict(index) === 'missed' ? null : index / 10,
      needsReview: index % 7 === 2,
    })),
  };
}

function createHistory([firstStep, secondStep]) {
  return [
    {type: 'confirmed'},
    {type: 'verdict_changed', stepId: secondStep.id, previousVerdict: 'out_of_order', verdict: 'done'},
    {type: 'reopened'},
    {type: 'confirmed'},
    {type: 'verdict_checked', stepId: firstStep.id, previousVerdict: 'done', verdict: 'done'},
  ];
}

async function captureScoredResult(context) {
  const {demo, capture} = context;
  const page = await openResult(context, demo.attempts.stepOmitted);
  await waitForText(page, 'Order of work');
  await capture(page, 'result', {viewports: LARGE_TEXT_VIEWPORTS});
  await scrollToText(page, /^Needs work/);
  await capture(page, 'steps');
  await page.getByRole('button', {name: 'Change verdict'}).first().click();
  await capture(page, 'change-verdict', {viewports: LARGE_TEXT_VIEWPORTS});
  await pressButton(page, 'Close');
  await pressButton(page, 'Share this result');
  await waitForText(page, 'Include the videos');
  await capture(page, 'share');
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Add comment'}).first().click();
  await capture(page, 'comment');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add note');
  await capture(page, 'note');

  const frenchPage = await openResult(context, demo.attempts.stepMoved, {locale: 'fr-FR'});
  await waitForText(frenchPage, 'Ordre du travail');
  await capture(frenchPage, 'french');
}

async function captureReview(context) {
  const {demo, capture} = context;
  const comparePage = await openResult(context, demo.attempts.stepMoved);
  await pressButton(comparePage, /^Play step 2 side by side/);
  await expect(comparePage.getByRole('button', {name: 'Full screen'})).toHaveCount(2);
  await pressButton(comparePage, 'Pause both');
  await capture(comparePage, 'compare', {viewports: LARGE_TEXT_VIEWPORTS});

  const failedPage = await openResult(context, demo.attempts.unrelated);
  await waitForText(failedPage, 'No score');
  await capture(failedPage, 'failed');
  await pressButton(failedPage, 'Score by hand');
  await failedPage.getByRole('radio', {name: 'Done'}).first().click();
  await capture(failedPage, 'manual');
}

async function captureOtherStates(context) {
  const {capture} = context;
  const longestPage = await openEditedResult(context, createLongestFields);
  await waitForText(longestPage, 'Order of work');
  await capture(longestPage, 'longest');
  await scrollToText(longestPage, 'Order of work');
  await capture(longestPage, 'longest-order');

  const confirmedPage = await openEditedResult(context, ({createdAt, steps}) => ({
    outcome: 'passed',
    history: createHistory(steps).map((event) => ({...event, userName: 'Demo Manager', createdAt})),
    reviewedAt: createdAt,
    reviewedBy: 'Demo Manager',
    managerNote: 'Good work. Keep the bucket closer next time.',
  }));
  await waitForText(confirmedPage, 'Next to review');
  await capture(confirmedPage, 'confirmed', {viewports: LARGE_TEXT_VIEWPORTS});
  await pressButton(confirmedPage, 'Reopen');
  await capture(confirmedPage, 'reopen');
  await pressButton(confirmedPage, 'Cancel');
  await scrollToText(confirmedPage, 'History');
  await capture(confirmedPage, 'history');

  const doubtfulPage = await openEditedResult(context, ({verdicts}) => ({
    outcome: 'needs_review',
    verdicts: verdicts.map((verdict, index) => ({...verdict, needsReview: index < 3})),
  }));
  await waitForText(doubtfulPage, 'Needs review');
  await capture(doubtfulPage, 'needs-review');
  await pressButton(doubtfulPage, 'Confirm result');
  await pressButton(doubtfulPage, 'Pause both');
  await capture(doubtfulPage, 'check-doubtful');

  const noVideoFields = {status: 'failed', errorCode: 'not_a_video', videoAssetId: null, videoUrl: null};
  const noVideoPage = await openEditedResult(context, () => noVideoFields);
  await waitForText(noVideoPage, 'No score');
  await capture(noVideoPage, 'no-video');

  const processingPage = await openEditedResult(context, () => ({status: 'processing', progress: 0.4}));
  await waitForText(processingPage, 'Comparing the video');
  await capture(processingPage, 'processing');

  await capture(await openInterceptedResult(context, () => {}), 'loading');

  const errorPage = await openInterceptedResult(context, async (route) =>
    route.fulfill({response: await route.fetch(), status: 500, json: {code: 'internal_error'}}),
  );
  await waitForText(errorPage, 'Retry');
  await capture(errorPage, 'error');
}

export async function captureStates(context) {
  for (const captureGroup of [captureScoredResult, captureReview, captureOtherStates]) {
    await captureGroup(context);
    await context.stack.closePages();
  }
}
