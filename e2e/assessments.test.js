import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {
  createAssessedSop,
  createReadySop,
  createScoredAttempt,
  createUser,
  createAssessment,
} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {assignSops} from '../server/test/support/training.js';
import {expect} from './support/expect.js';
import {pressButton} from './support/page.js';
import {useStack} from './support/stack.js';
import {ASSESSMENTS_TAB, importTrainees} from './support/training.js';

const MIXED_VERDICTS = ['done', 'done', 'partly', 'missed'];
const stack = useStack({analysis: createStandInAnalysis()});

async function openCreateForm() {
  const manager = await createUser(stack.server, {plan: 'pro'});
  const sop = await createReadySop(stack.server, manager);
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});
  await pressButton(page, 'Create assessment');
  await pressButton(page, 'Choose an SOP');
  await page.getByRole('dialog').getByText(sop.title).click();
  return {page, manager, listAssessments: async () => (await manager.api.get('/assessments')).body.items};
}

test('acceptance check 7: done, done, partly and missed score 63, which does not pass at 70', async () => {
  const {manager, assessment} = await createAssessedSop(stack.server);
  await createScoredAttempt(stack.server, assessment, {verdicts: MIXED_VERDICTS});
  const page = await stack.openApp({user: manager});

  await page.getByRole('tab', {name: 'Assessments'}).click();
  await pressButton(page, /Trainee 07/);

  await expect(page.getByTestId('score-card')).toHaveText(/^63of 100.*Not passed.*Pass mark 70/s);
});

test('acceptance check 12: deleting an SOP removes it and its assessments', async () => {
  const {manager, sop} = await createAssessedSop(stack.server);
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});
  await expect(page.getByRole('button', {name: /Trainee 07/})).toBeVisible();
  await page.getByRole('tab', {name: 'Library'}).click();

  await pressButton(page, new RegExp(sop.title));
  await pressButton(page, 'More options');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /Delete/})
    .click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: /Delete/})
    .click();

  await expect(page.getByText('Record your first procedure')).toBeVisible();
  await page.getByRole('tab', {name: 'Assessments'}).click();
  await expect(page.getByText('No assessments yet')).toBeVisible();
});

test('one name leads to its invite link', async () => {
  const {page, listAssessments} = await openCreateForm();

  await page.getByLabel('Trainee name').fill('Trainee 01');
  await pressButton(page, 'Create invite');

  const inviteUrl = await page.getByText(/\/i\//).textContent();
  assert.deepEqual(
    (await listAssessments()).map((item) => [item.inviteUrl, item.passMark]),
    [[inviteUrl, 70]],
  );
});

test('a list pasted as the name continues as an import, with the SOP kept', async () => {
  const {page} = await openCreateForm();
  const names = Array.from({length: 40}, (_value, index) => `Trainee ${index + 1}`);

  await page.getByLabel('Trainee name').fill(names.join('\r\n'));
  for (const name of ['Import', 'Preview', 'Import 40 people', 'Assign them training', 'Assign']) {
    await pressButton(page, name);
  }

  await expect(page.getByText('40 assignments made')).toBeVisible();
});

test('a name that two people have is settled by choosing one', async () => {
  const {page, manager, listAssessments} = await openCreateForm();
  const [, traineeId] = await importTrainees(
    manager,
    ['E1', 'E2'].map((externalId) => ({name: 'Ann', externalId})),
  );
  await page.getByLabel('Trainee name').fill('Ann');
  await pressButton(page, 'Create invite');
  await expect(page.getByText('Several people have this name')).toBeVisible();

  await pressButton(page, 'Ann · E2');
  await pressButton(page, 'Create invite');

  await expect(page.getByText(/\/i\//)).toBeVisible();
  assert.equal((await listAssessments())[0].traineeId, traineeId);
});

test('a creation that is repeated after a lost response makes one invite', async () => {
  const {page, listAssessments} = await openCreateForm();
  await page.route('**/assessments', (route) => route.fetch().then(() => route.abort()), {times: 1});
  await page.getByLabel('Trainee name').fill('Trainee 01');
  await pressButton(page, 'Create invite');
  await expect(page.getByText('Can’t reach Stepwright')).toBeVisible();

  await pressButton(page, 'Create invite');

  await expect(page.getByText(/\/i\//)).toBeVisible();
  assert.equal((await listAssessments()).length, 1);
});

test('To review lists only unconfirmed results', async () => {
  const {manager, sop, assessment} = await createAssessedSop(stack.server);
  await createAssessment(stack.server, manager, sop, {traineeName: 'Trainee 02'});
  await createScoredAttempt(stack.server, assessment);
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});

  await page.getByRole('tab', {name: /^1\s*To review/}).click();

  await expect(page.getByRole('button', {name: /Trainee/})).toHaveText([/Trainee 07/]);
});

test("the skills matrix shows a trainee's status under the SOP", async () => {
  const {manager, sop, assessment} = await createAssessedSop(stack.server);
  await createScoredAttempt(stack.server, assessment, {verdicts: MIXED_VERDICTS});
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});

  await page.getByRole('tab', {name: 'Skills matrix'}).click();

  await expect(page.getByRole('button', {name: `Trainee 07, ${sop.title}, To review`})).toBeVisible();
});

test('the exported CSV keeps its byte order mark and accents', async () => {
  const {manager} = await createAssessedSop(stack.server, {traineeName: 'Stagiaire é'});
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export results as CSV')]);

  assert.match(await readFile(await download.path(), 'utf8'), /^\uFEFF[^\uFEFF]*Stagiaire é/);
});

test('To review lists an attempt that got no score', async () => {
  const {manager, assessment} = await createAssessedSop(stack.server);
  await createScoredAttempt(stack.server, assessment, {analysisError: 'video_too_dark'});
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});

  await page.getByRole('tab', {name: /^1\s*To review/}).click();

  await expect(page.getByRole('button', {name: /Trainee 07.*No score/})).toBeVisible();
});

test('the open skills matrix shows a result that arrives later', async () => {
  const {manager, assessment} = await createAssessedSop(stack.server);
  const preparePage = (newPage) => newPage.clock.install();
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB, preparePage});
  await page.getByRole('tab', {name: 'Skills matrix'}).click();
  await expect(page.getByRole('button', {name: /^Trainee 07, .*Not started/})).toBeVisible();
  await createScoredAttempt(stack.server, assessment);

  await page.clock.fastForward('00:30');

  await expect(page.getByRole('button', {name: /^Trainee 07, .*To review/})).toBeVisible();
});

test('collapsing an SOP with several pages of trainees reveals the next SOP', async () => {
  const {manager} = await createAssessedSop(stack.server);
  const sop = await createReadySop(stack.server, manager, {title: 'Open the store'});
  const people = Array.from({length: 200}, (_value, index) => ({name: `Apprentice ${index}`}));
  await assignSops(manager, [sop], {traineeIds: await importTrainees(manager, people)});
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});

  await page.getByRole('button', {name: /Open the store/, expanded: true}).click();

  await expect(page.getByRole('button', {name: /Trainee 07/})).toBeVisible();
});

test('a screen that is taller than one page of trainees loads the next page', async () => {
  const {manager, sop} = await createAssessedSop(stack.server, {traineeName: 'First Hire'});
  const people = Array.from({length: 20}, (_value, index) => ({name: `Trainee ${index}`}));
  await assignSops(manager, [sop], {traineeIds: await importTrainees(manager, people)});

  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB, viewport: {width: 1024, height: 2400}});

  await expect(page.getByText('First Hire')).toBeVisible();
});

test("an SOP's most missed step leads to all its steps' counts", async () => {
  const {manager, assessment} = await createAssessedSop(stack.server);
  await createScoredAttempt(stack.server, assessment, {verdicts: MIXED_VERDICTS});
  const page = await stack.openApp({user: manager, route: ASSESSMENTS_TAB});
  await page.getByRole('tab', {name: 'All', exact: true}).click();

  await pressButton(page, /^Most missed/);

  await expect(page.getByText('Missed · 1')).toBeVisible();
});
