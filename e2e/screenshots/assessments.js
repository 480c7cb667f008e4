import {createUser} from '../../server/test/support/factories.js';
import {assignSops} from '../../server/test/support/training.js';
import {pressButton, waitForText} from '../support/page.js';
import {uploadSample} from '../support/samples.js';
import {LARGE_TEXT_VIEWPORTS, LONGEST_NAME} from '../support/screenshots.js';
import {ASSESSMENTS_TAB, importTrainees} from '../support/training.js';

async function captureLists({demo, openApp, capture}) {
  const page = await openApp({user: demo.user, route: ASSESSMENTS_TAB});
  await waitForText(page, 'Trainee 07');
  await capture(page, 'list-to-review', {viewports: LARGE_TEXT_VIEWPORTS});
  await page.getByRole('tab', {name: 'All', exact: true}).click();
  await waitForText(page, 'Trainee 07');
  await capture(page, 'list', {viewports: LARGE_TEXT_VIEWPORTS});
  await page.getByRole('tab', {name: 'Skills matrix'}).click();
  await waitForText(page, 'Trainee 07');
  await capture(page, 'list-matrix', {viewports: LARGE_TEXT_VIEWPORTS});

  const emptyPage = await openApp({user: demo.freeUser, route: ASSESSMENTS_TAB});
  await waitForText(emptyPage, 'No assessments yet');
  await capture(emptyPage, 'list-empty');
  await pressButton(emptyPage, 'Create assessment');
  await capture(emptyPage, 'create-locked');
}

async function captureCreation({demo, openApp, capture}) {
  const page = await openApp({user: demo.user, route: {name: 'CreateAssessment'}});
  await pressButton(page, 'Create invite');
  await capture(page, 'create-errors');
  await pressButton(page, 'Choose an SOP');
  await waitForText(page, 'Change a flat tire');
  await capture(page, 'create-choose-sop');
  await page.getByRole('dialog').getByText('Change a flat tire').click();
  await page.getByLabel('Trainee name').fill('Trainee 21\nTrainee 22');
  await capture(page, 'create-list');
  await page.getByLabel('Trainee name').fill(LONGEST_NAME);
  await capture(page, 'create');
  await pressButton(page, 'Create invite');
  await waitForText(page, 'Send link');
  await capture(page, 'assessment-share');
  await pressButton(page, 'Close');
  await capture(page, 'assessment-no-attempt');

  const {items} = await demo.client.get('/assessments', {params: {sopId: demo.sops.flatTire.id}});
  await Promise.all(
    items
      .filter(({traineeName}) => traineeName === LONGEST_NAME)
      .map(({traineeId}) => demo.client.delete(`/trainees/${traineeId}`)),
  );
}

async function captureTeam({stack, openApp, capture}) {
  const manager = await createUser(stack.server, {plan: 'pro'});
  const names = [LONGEST_NAME, ...Array.from({length: 39}, (_value, index) => `Trainee ${index + 11}`)];
  const traineeIds = await importTrainees(
    manager,
    names.map((name) => ({name})),
  );
  for (const sampleName of ['coffee-machine', 'water-filter']) {
    await assignSops(manager, [await uploadSample(stack, manager, sampleName)], {traineeIds});
  }
  const page = await openApp({user: manager, route: ASSESSMENTS_TAB});
  await pressButton(page, /Replace the water filter/);
  await waitForText(page, 'Clean the coffee machine');
  await capture(page, 'team-collapsed');
  await pressButton(page, 'Create assessment');
  await waitForText(page, 'Earlier trainees');
  await capture(page, 'team-create', {viewports: LARGE_TEXT_VIEWPORTS});
}

async function captureAssessment({demo: {user, attempts}, openApp, capture}) {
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
    await capture(page, name, {viewports: LARGE_TEXT_VIEWPORTS});
  }
}

export async function captureStates(context) {
  for (const captureGroup of [captureLists, captureCreation, captureTeam, captureAssessment, captureInvites]) {
    await captureGroup(context);
    await context.stack.closePages();
  }
}
