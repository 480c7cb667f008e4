// People, assignments and the skills matrix. A team needs many SOPs, so it has a server with the stand-in analysis.
import {createScoredAttempt, createUser, reviewSop, saveSteps} from '../../server/test/support/factories.js';
import {createStandInAnalysis} from '../../server/test/support/standInAnalysis.js';
import {assignSops, fetchItems, getDateFromToday, postObservation} from '../../server/test/support/training.js';
import {fillField, openRoute, pressButton, scrollToText, waitForText} from '../support/page.js';
import {LARGE_TEXT_VIEWPORTS, LONGEST_NAME} from '../support/screenshots.js';
import {startStack} from '../support/stack.js';
import {ASSESSMENTS_TAB, createPublishedSop, importTrainees, openRoster} from '../support/training.js';

const SOP_TITLES = [
  'Replace the water filter',
  'Open the store',
  'Clean the coffee machine',
  'Lock out the conveyor before clearing a jam',
  'Change a flat tire',
  'Allergen rules',
  'Close the till',
  'Receive a delivery',
];
const GROUP_NAMES = ['Day shift', 'Night shift'];
const IMPORT_TEXT =
  'Name,Email,Group\nTrainee 01,trainee01@example.com,\nNew Hire 1,hire1@example,Depot\nNew Hire 2,hire2@example.com,Depot';

function createPerson(_value, index) {
  const number = String(index + 1).padStart(2, '0');
  return {
    name: `Trainee ${number}`,
    email: `trainee${number}@example.com`,
    externalId: `E-10${number}`,
    groups: [GROUP_NAMES[index % 2]],
  };
}

/** Returns a manager whose team has every method, and every status except `expired`. */
async function createTeam(server) {
  const manager = await createUser(server, {plan: 'pro', displayName: 'Demo Manager'});
  const sops = [];
  for (const title of SOP_TITLES) {
    sops.push(await createPublishedSop(server, manager, title));
  }
  const traineeIds = await importTrainees(manager, [...Array.from({length: 12}, createPerson), {name: LONGEST_NAME}]);
  const groups = await fetchItems(manager, '/trainee-groups');
  await assignSops(manager, sops.slice(0, 1), {traineeIds, dueOn: '2099-03-01'});
  await assignSops(manager, sops.slice(1, 4), {traineeIds, method: 'observed'});
  await assignSops(manager, sops.slice(4, 6), {groupIds: [groups[0].id], method: 'read'});
  await assignSops(manager, sops.slice(6), {groupIds: [groups[1].id], method: 'read'});

  for (const [traineeIndex, traineeId] of traineeIds.slice(0, 8).entries()) {
    const qualifications = await fetchItems(manager, `/trainees/${traineeId}/qualifications`);
    for (const [index, {assessmentId, method}] of qualifications.entries()) {
      if (method === 'observed' && (traineeIndex + index) % 4 !== 3) {
        await postObservation({id: assessmentId, manager}, traineeIndex % 5 === 2 ? ['partly', 'missed'] : []);
      } else if (method === 'video' && traineeIndex % 3 === 1) {
        const {body} = await manager.api.get(`/assessments/${assessmentId}`);
        await createScoredAttempt(server, {...body, manager, revision: 1});
      }
    }
  }
  await server
    .knex('qualifications')
    .where({sopId: sops[0].id, status: 'not_started'})
    .whereIn('traineeId', traineeIds.slice(0, 4))
    .update({dueOn: getDateFromToday(-3)});
  await saveSteps(manager, sops[2], sops[2].steps.slice(1));
  await reviewSop(manager, sops[2], {requiresRetraining: true});
  return {
    manager,
    sops,
    groups,
    traineeId: traineeIds[0],
    qualifications: await fetchItems(manager, `/trainees/${traineeIds[0]}/qualifications`),
  };
}

async function captureTab({stack, capture, manager, sops}) {
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});
  await waitForText(page, 'Trainee 02');
  await capture(page, 'attention', {viewports: LARGE_TEXT_VIEWPORTS});
  await page.getByRole('tab', {name: /Overdue/}).click();
  await waitForText(page, 'Was due');
  await capture(page, 'attention-overdue');
  await page.getByRole('tab', {name: /Retraining/}).click();
  await waitForText(page, 'Retraining required');
  await capture(page, 'attention-retraining');
  await page.getByRole('tab', {name: 'All', exact: true}).click();
  await waitForText(page, 'Not read yet');
  await capture(page, 'all');
  await page.getByRole('tab', {name: 'Skills matrix'}).click();
  await page.getByRole('button', {name: /^Trainee 01, Open the store/}).waitFor();
  await capture(page, 'matrix');
  await page.getByTestId('matrix-columns').evaluate((element) => (element.scrollLeft = element.scrollWidth));
  await capture(page, 'matrix-scrolled');
  await pressButton(page, 'Status: Any status');
  await capture(page, 'matrix-statuses');
  await page.getByRole('radio', {name: /^Expired/}).click();
  await waitForText(page, 'Nothing to show');
  await capture(page, 'matrix-empty');
  await openRoute(page, 'MissedSteps', {sopId: sops[1].id, sopTitle: sops[1].title});
  await waitForText(page, 'Never missed');
  await capture(page, 'missed-steps');
}

async function capturePeople({stack, capture, manager}) {
  const page = await openRoster(stack, manager);
  await waitForText(page, 'E-1001');
  await capture(page, 'roster', {viewports: LARGE_TEXT_VIEWPORTS});
  await pressButton(page, /^Trainee 01/);
  await waitForText(page, 'Training record');
  await capture(page, 'person', {viewports: LARGE_TEXT_VIEWPORTS});
  await scrollToText(page, 'Training record');
  await capture(page, 'person-records');
  await pressButton(page, 'Personal link');
  await capture(page, 'person-link');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await capture(page, 'person-menu');
  await pressButton(page, 'Edit details');
  await capture(page, 'person-form');
  await openRoute(page, 'Groups');
  await capture(page, 'groups');
  await pressButton(page, /^Day shift/);
  await waitForText(page, 'Assigned to everyone who joins');
  await capture(page, 'group');

  const emptyPage = await openRoster(stack, await createUser(stack.server, {plan: 'pro'}));
  await waitForText(emptyPage, 'Add your team');
  await capture(emptyPage, 'roster-empty');
}

async function captureImport({stack, capture, manager}) {
  const page = await stack.openApp({user: manager, route: {name: 'ImportTrainees'}});
  await fillField(page, 'Or paste a list', IMPORT_TEXT);
  await capture(page, 'import');
  await pressButton(page, 'Preview');
  await waitForText(page, 'needs a correction');
  await capture(page, 'import-preview');
  await pressButton(page, 'Correct');
  await capture(page, 'import-row');
  await pressButton(page, 'Leave out of the import');
  await pressButton(page, 'Import 2 people');
  await waitForText(page, '1 person added');
  await capture(page, 'import-done');
}

async function captureAssigning({stack, capture, manager, sops, groups}) {
  const page = await stack.openApp({user: manager, route: {name: 'Assign', params: {sops: sops.slice(4, 6)}}});
  await pressButton(page, /Choose people or groups/);
  await page.getByRole('checkbox', {name: new RegExp(`^${groups[1].name}`)}).click();
  await capture(page, 'assign-people');
  await pressButton(page, /^Done/);
  await pressButton(page, /No due date/);
  await capture(page, 'assign-due-date');
  await page.getByRole('radio', {name: /In 2 weeks/}).click();
  await capture(page, 'assign');
  await pressButton(page, 'Assign');
  await waitForText(page, 'assignments made');
  await capture(page, 'assign-done');
  await openRoute(page, 'SopDetail', {sopId: sops[1].id});
  await scrollToText(page, 'Assign to people or groups');
  await capture(page, 'sop-training');
  await openRoute(page, 'TimeZone');
  await capture(page, 'time-zone');
}

async function captureMethods({stack, capture, manager, qualifications}) {
  const findAssessmentId = (method) =>
    qualifications.find((qualification) => qualification.method === method).assessmentId;
  const page = await stack.openApp({
    user: manager,
    route: {name: 'Assessment', params: {assessmentId: findAssessmentId('observed')}},
  });
  await waitForText(page, 'Observe now');
  await capture(page, 'observed');
  await pressButton(page, 'Observe now');
  await page.getByRole('radio', {name: 'Partly'}).first().click();
  await capture(page, 'observed-checklist');
  await pressButton(page, 'Mark the rest as done');
  await pressButton(page, 'Sign off the result');
  await waitForText(page, 'of 100');
  await capture(page, 'observed-result');

  for (const method of ['observed', 'read']) {
    const {body} = await manager.api.get(`/assessments/${findAssessmentId(method)}`);
    const invitePage = await stack.openApp({link: body.inviteUrl});
    await waitForText(invitePage, 'Watch the expert');
    await capture(invitePage, `${method}-invite`);
    if (method === 'read') {
      await scrollToText(invitePage, 'I confirm');
      await capture(invitePage, 'read-statement');
    }
  }
}

export async function captureStates({capture}) {
  const stack = await startStack({analysis: createStandInAnalysis()});
  try {
    const team = await createTeam(stack.server);
    for (const captureGroup of [captureTab, capturePeople, captureImport, captureAssigning, captureMethods]) {
      await captureGroup({stack, capture, ...team});
      await stack.closePages();
    }
  } finally {
    await stack.close();
  }
}
