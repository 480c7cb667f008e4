import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAssessment, createScoredAttempt, createTrainee, createUser} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {assignSops, fetchItems, postObservation} from '../server/test/support/training.js';
import {expect} from './support/expect.js';
import {fillField, openRoute, pressButton, waitForText} from './support/page.js';
import {useStack} from './support/stack.js';
import {ASSESSMENTS_TAB, createPublishedSop, importTrainees, openRoster} from './support/training.js';

const stack = useStack({analysis: createStandInAnalysis()});

async function createWorkspace() {
  const manager = await createUser(stack.server, {plan: 'pro'});
  return {manager, sop: await createPublishedSop(stack.server, manager, 'Open the store')};
}

async function chooseItems(page, fieldName, itemNames) {
  await pressButton(page, fieldName);
  for (const name of itemNames) {
    await page.getByRole('checkbox', {name}).click();
  }
  await pressButton(page, /^Done/);
}

test('two SOPs are assigned to a group with a due date, in a time zone ahead of UTC', async () => {
  const {manager} = await createWorkspace();
  await createPublishedSop(stack.server, manager, 'Close the store');
  const [traineeId] = await importTrainees(
    manager,
    ['Ann', 'Bob'].map((name) => ({name, groups: ['Night shift']})),
  );
  const page = await openRoster(stack, manager, {timezoneId: 'Pacific/Auckland'});

  await pressButton(page, 'Assign');
  await chooseItems(page, /Choose SOPs/, [/Open the store/, /Close the store/]);
  await chooseItems(page, /Choose people or groups/, [/^Night shift/]);
  await pressButton(page, /No due date/);
  await pressButton(page, 'Choose a date');
  await page.locator('input[type=date]').fill('2099-03-01');
  await pressButton(page, 'Done');
  await pressButton(page, 'Assign');

  await waitForText(page, '4 assignments made');
  const qualifications = await fetchItems(manager, `/trainees/${traineeId}/qualifications`);
  assert.deepEqual(
    qualifications.map(({method, dueOn}) => `${method} ${dueOn}`),
    ['video 2099-03-01', 'video 2099-03-01'],
  );
});

test('a video assignment qualifies its trainee once the result is confirmed', async () => {
  const {manager, sop} = await createWorkspace();
  const {id: traineeId} = await createTrainee(manager);
  const page = await stack.openApp({user: manager, route: {name: 'Trainee', params: {traineeId}}});
  await pressButton(page, 'Assign');
  await chooseItems(page, /Choose SOPs/, [/Open the store/]);
  await pressButton(page, 'Assign');
  await waitForText(page, '1 assignment made');
  const [assessment] = await fetchItems(manager, '/assessments');
  await createScoredAttempt(stack.server, {...assessment, manager, revision: sop.revision});
  const reviewPage = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});

  await pressButton(reviewPage, /Trainee 08.*To review/);
  await pressButton(reviewPage, 'Confirm result');
  await waitForText(reviewPage, 'Confirmed');
  await openRoute(reviewPage, 'Trainee', {traineeId});

  await expect(reviewPage.getByRole('button', {name: /^Open the store.*Video.*Qualified/})).toBeVisible();
});

test('an observed assignment is signed off from its checklist', async () => {
  const {manager} = await createWorkspace();
  const {id: traineeId} = await createTrainee(manager);
  const page = await stack.openApp({user: manager, route: {name: 'Trainee', params: {traineeId}}});
  await pressButton(page, 'Assign');
  await chooseItems(page, /Choose SOPs/, [/Open the store/]);
  await page.getByRole('radio', {name: /^Observed/}).click();
  await pressButton(page, 'Assign');
  await pressButton(page, 'Done');

  await pressButton(page, /^Open the store/);
  await pressButton(page, 'Observe now');
  await page.getByRole('radio', {name: 'Partly'}).last().click();
  await pressButton(page, 'Mark the rest as done');
  await fillField(page, 'Note (optional)', 'Check the seal.');
  await pressButton(page, 'Sign off the result');

  await expect(page.getByTestId('score-card')).toHaveText(/^88of 100.*Passed/s);
  const [{method, outcome}] = await fetchItems(manager, `/trainees/${traineeId}/records`);
  assert.deepEqual({method, outcome}, {method: 'observed', outcome: 'passed'});
});

test('a read assignment is acknowledged in the app without an account', async () => {
  const {manager, sop} = await createWorkspace();
  const {inviteUrl, traineeId} = await createAssessment(stack.server, manager, sop, {method: 'read'});
  const page = await stack.openApp({link: inviteUrl});

  await pressButton(page, 'I confirm');

  await waitForText(page, 'You confirmed this on');
  assert.equal((await fetchItems(manager, `/trainees/${traineeId}/qualifications`))[0].status, 'qualified');
});

test('publishing from the editor can require retraining, which the tab then lists', async () => {
  const {manager, sop} = await createWorkspace();
  await postObservation(await createAssessment(stack.server, manager, sop, {method: 'observed'}));
  const page = await stack.openApp({user: manager, route: {name: 'SopDetail', params: {sopId: sop.id}}});
  await pressButton(page, /^Edit/);
  await pressButton(page, /Close the valve/);
  await page.getByRole('textbox').first().fill('Close both valves');

  await pressButton(page, 'Save and publish');
  await page.getByRole('checkbox', {name: /^Requires retraining/}).click();
  await pressButton(page, 'Save and publish');
  await waitForText(page, /Revision 2 /);

  const tabPage = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});
  await expect(tabPage.getByRole('button', {name: /Trainee 07.*Retraining required/})).toBeVisible();
});

test("an SOP's validity period is saved", async () => {
  const {manager, sop} = await createWorkspace();
  const page = await stack.openApp({user: manager, route: {name: 'SopDetail', params: {sopId: sop.id}}});

  await pressButton(page, /A qualification lasts/);
  await page.getByRole('radio', {name: '12 months'}).click();

  await expect(page.getByRole('button', {name: /A qualification lasts.*12 months/})).toBeVisible();
});

test("the workspace's time zone is chosen by city", async () => {
  const {manager} = await createWorkspace();
  const page = await stack.openApp({user: manager, route: {name: 'Workspace'}});

  await pressButton(page, /^Time zone/);
  await fillField(page, 'Search by city or country', 'lyon');
  await page.getByRole('radio', {name: /Europe\/Paris/}).click();

  await expect(page.getByRole('button', {name: /^Time zone.*Europe\/Paris/})).toBeVisible();
});

test('the skills matrix reaches its last cell with the names in view, and renders only cells near it', async () => {
  const {manager, sop} = await createWorkspace();
  const sops = [sop];
  for (let number = 2; number <= 30; number += 1) {
    sops.push(await createPublishedSop(stack.server, manager, `Job ${number}`));
  }
  const people = Array.from({length: 120}, (_value, index) => ({name: `Trainee ${index + 101}`}));
  await assignSops(manager, sops, {traineeIds: await importTrainees(manager, people)});
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});
  await page.getByRole('tab', {name: 'Skills matrix'}).click();

  await expect(async () => {
    await page.getByTestId('matrix-columns').evaluate((element) => (element.scrollLeft = element.scrollWidth));
    await page.getByTestId('matrix-rows').evaluate((element) => (element.scrollTop = element.scrollHeight));
    assert.ok(await page.getByRole('button', {name: 'Trainee 220, Job 30, Not started'}).isVisible());
  }).toPass({intervals: [100]});

  await expect(page.getByRole('button', {name: /^Trainee 220\s*0\/30/})).toBeInViewport();
  assert.ok((await page.locator('[aria-label$="Not started"]').count()) < 1000);
});
