import {expect} from '../support/expect.js';
import {pressButton} from '../support/recorder.js';

const ASSESSMENTS_TAB = {name: 'Home', params: {screen: 'Assessments'}};
const LIST_PATTERN = /\/assessments(\?.*)?$/;
const LONGEST_NAME = 'Trainee with the longest name that the form accepts, from the northern depot 120';

const waitForText = (page, text) => expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
const scrollToText = (page, text) =>
  page
    .getByText(text)
    .filter({visible: true})
    .first()
    .evaluate((element) => element.scrollIntoView());

async function captureLists({demo, openApp, capture}) {
  const page = await openApp({user: demo.user, route: ASSESSMENTS_TAB});
  await waitForText(page, 'Trainee 07');
  await capture(page, 'list');
  await page.getByRole('tab', {name: /To review/}).click();
  await waitForText(page, 'Trainee 07');
  await capture(page, 'list-to-review');
  await page.getByRole('tab', {name: 'Skills matrix'}).click();
  await waitForText(page, 'Trainee 07');
  await capture(page, 'list-matrix');

  const emptyPage = await openApp({user: demo.freeUser, route: ASSESSMENTS_TAB});
  await waitForText(emptyPage, 'No assessments yet');
  await capture(emptyPage, 'list-empty');
  await pressButton(emptyPage, 'Create assessment');
  await capture(emptyPage, 'create-locked');

  const openWithList = (handleRoute) =>
    openApp({
      user: demo.user,
      route: ASSESSMENTS_TAB,
      preparePage: (newPage) => newPage.route(LIST_PATTERN, handleRoute),
    });
  await capture(await openWithList(() => {}), 'list-loading');
  const offlinePage = await openWithList((route) => route.abort());
  await waitForText(offlinePage, 'No connection');
  await capture(offlinePage, 'list-offline');
}

async function captureCreation({demo, openApp, capture}) {
  const page = await openApp({user: demo.user, route: {name: 'CreateAssessment'}});
  await pressButton(page, 'Create invite');
  await capture(page, 'create-errors');
  await pressButton(page, 'Choose an SOP');
  await waitForText(page, 'Change a flat tire');
  await capture(page, 'create-choose-sop');
  await page.getByRole('dialog').getByText('Change a flat tire').click();
  await page.getByLabel('Trainee name').fill(`Trainee 21\nTrainee 22\n${LONGEST_NAME}`);
  await capture(page, 'create');
  await pressButton(page, 'Create 3 invites');
  await waitForText(page, '3 invites are ready');
  await capture(page, 'create-links');
  await pressButton(page, 'Done');
  await pressButton(page, /longest name/);
  await waitForText(page, 'Send the invite link');
  await capture(page, 'assessment-no-attempt');
  await pressButton(page, 'Invite link');
  await capture(page, 'assessment-share');

  const {items} = await demo.client.get('/assessments', {params: {sopId: demo.sops.flatTire.id}});
  await Promise.all(items.map(({id}) => demo.client.delete(`/assessments/${id}`)));
}

async function captureResults({demo: {user, attempts}, openApp, capture}) {
  const openResult = ({id}, options) => openApp({user, route: {name: 'Result', params: {attemptId: id}}, ...options});
  const page = await openResult(attempts.stepOmitted);
  await waitForText(page, 'Order of work');
  await capture(page, 'result');
  await scrollToText(page, /^Needs work/);
  await capture(page, 'result-steps');
  await page.getByRole('button', {name: 'Change verdict'}).first().click();
  await capture(page, 'result-change-verdict');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share this result');
  await waitForText(page, 'Include the videos');
  await capture(page, 'result-share');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add note');
  await capture(page, 'result-note');

  const movedPage = await openResult(attempts.stepMoved, {locale: 'fr-FR'});
  await waitForText(movedPage, 'Ordre du travail');
  await capture(movedPage, 'result-french');

  const comparePage = await openResult(attempts.stepMoved);
  await pressButton(comparePage, 'Play step 2 side by side');
  await expect(comparePage.getByRole('button', {name: 'Full screen'})).toHaveCount(2);
  await pressButton(comparePage, 'Pause both');
  await capture(comparePage, 'result-compare');

  const failedPage = await openResult(attempts.unrelated);
  await waitForText(failedPage, 'No score');
  await capture(failedPage, 'result-failed');
  await pressButton(failedPage, 'Score by hand');
  await failedPage.getByRole('radio', {name: 'Done'}).first().click();
  await capture(failedPage, 'result-manual');

  const assessmentPage = await openApp({
    user,
    route: {name: 'Assessment', params: {assessmentId: attempts.faithful.assessmentId}},
  });
  await waitForText(assessmentPage, 'Attempts');
  await capture(assessmentPage, 'assessment');
}

async function captureInvites({demo, openApp, capture}) {
  const {inviteUrl} = await demo.client.get(`/assessments/${demo.attempts.stepOmitted.assessmentId}`);
  for (const [name, link, text] of [
    ['invite', demo.openAssessment.inviteUrl, 'Watch the expert'],
    ['invite-feedback', inviteUrl, 'Needs work'],
    ['invite-revoked', 'stepwright://invite/revoked', 'no longer available'],
  ]) {
    const page = await openApp({link});
    await waitForText(page, text);
    await capture(page, name);
  }
}

export async function captureStates(context) {
  for (const captureGroup of [captureLists, captureCreation, captureResults, captureInvites]) {
    await captureGroup(context);
    await context.stack.closePages();
  }
}
