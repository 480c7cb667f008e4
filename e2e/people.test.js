import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAssessedSop, createTrainee, createUser} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {fetchItems} from '../server/test/support/training.js';
import {expect} from './support/expect.js';
import {fillField, pressButton, waitForText} from './support/page.js';
import {useStack} from './support/stack.js';
import {importTrainees, openRoster} from './support/training.js';

const stack = useStack({analysis: createStandInAnalysis()});
const createManager = () => createUser(stack.server, {plan: 'pro'});

const openTrainee = (user, traineeId) => stack.openApp({user, route: {name: 'Trainee', params: {traineeId}}});
const openImport = (user) => stack.openApp({user, route: {name: 'ImportTrainees'}});
const listPeople = async (manager) => (await fetchItems(manager, '/trainees')).map(({name, email}) => [name, email]);

async function previewText(page, text) {
  await fillField(page, 'Or paste a list', text);
  await pressButton(page, 'Preview');
}

async function chooseMenuItem(page, name) {
  await pressButton(page, 'More options');
  await pressButton(page, name);
}

test("a mail's pasted recipients are imported and listed", async () => {
  const manager = await createManager();
  const page = await openRoster(stack, manager);

  await pressButton(page, 'Import');
  await previewText(page, '"Alpha, Ann" <a@example.com>, "Beta, Bob" <b@example.com>');
  await pressButton(page, 'Import 2 people');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', {name: /@example\.com/})).toHaveText([/Ann.*a@example/, /Bob.*b@example/]);
});

test('a CSV file is imported once its invalid address is corrected', async () => {
  const manager = await createManager();
  const page = await openImport(manager);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a CSV file')]);
  const buffer = Buffer.from('\uFEFFName;Email\r\nAnn Alpha;a@example.com\r\nJosé Beta;b@example\r\n');
  await chooser.setFiles({name: 'staff.csv', mimeType: 'text/csv', buffer});

  await pressButton(page, 'Correct');
  await fillField(page, 'E-mail (optional)', 'b@example.com');
  await pressButton(page, 'Save');
  await pressButton(page, 'Import 2 people');

  await waitForText(page, '2 people added');
  assert.deepEqual(await listPeople(manager), [
    ['Ann Alpha', 'a@example.com'],
    ['José Beta', 'b@example.com'],
  ]);
});

test('a second import adds only the new person', async () => {
  const manager = await createManager();
  await importTrainees(manager, [{name: 'Ann Alpha'}]);
  const page = await openImport(manager);

  await previewText(page, 'Ann Alpha\nBob Beta');
  await waitForText(page, '1 already listed');
  await pressButton(page, 'Import 2 people');

  await waitForText(page, '1 person added');
  assert.equal((await listPeople(manager)).length, 2);
});

test('the roster is narrowed by a group and a search', async () => {
  const manager = await createManager();
  await importTrainees(manager, [
    {name: 'José Trainee', groups: ['Night shift']},
    {name: 'Ann Trainee', groups: ['Night shift']},
    {name: 'Josef Trainee'},
  ]);
  const page = await openRoster(stack, manager);

  await pressButton(page, 'Group: Everyone');
  await page.getByRole('radio', {name: /Night shift/}).click();
  await fillField(page, 'Search people', 'jose');

  await expect(page.getByRole('button', {name: /Trainee/})).toHaveText([/José Trainee/]);
});

test("a group's cards open as a printable page", async () => {
  const manager = await createManager();
  await importTrainees(manager, [{name: 'Ann Alpha', groups: ['Night shift']}]);
  const page = await openRoster(stack, manager);
  await pressButton(page, 'Groups');
  await pressButton(page, /^Night shift/);

  const [printPage] = await Promise.all([page.context().waitForEvent('page'), pressButton(page, /^Print QR cards/)]);

  await expect(printPage.getByText('Ann Alpha')).toBeVisible();
});

test('a renamed person shows their new name', async () => {
  const manager = await createManager();
  const page = await openTrainee(manager, (await createTrainee(manager)).id);

  await chooseMenuItem(page, 'Edit details');
  await fillField(page, 'Name', 'Trainee 09');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Trainee 09'})).toBeVisible();
});

test("merging gives a person their duplicate's qualifications", async () => {
  const {manager, sop} = await createAssessedSop(stack.server);
  const page = await openTrainee(manager, (await createTrainee(manager)).id);

  await chooseMenuItem(page, 'Merge with a duplicate');
  await pressButton(page, 'Trainee 07');
  await pressButton(page, 'Merge');

  await waitForText(page, sop.title);
  assert.deepEqual(await listPeople(manager), [['Trainee 08', null]]);
});

test('a revoked personal link no longer opens', async () => {
  const manager = await createManager();
  const {id, url} = await createTrainee(manager);
  const page = await openTrainee(manager, id);

  await pressButton(page, 'Personal link');
  await pressButton(page, 'Stop sharing');
  await page.getByRole('alertdialog').getByRole('button', {name: 'Stop sharing'}).click();

  await waitForText(page, 'Not shared');
  await stack.server.request().get(new URL(url).pathname).expect(404);
});

test('a deactivated person can be reactivated', async () => {
  const manager = await createManager();
  const page = await openTrainee(manager, (await createTrainee(manager)).id);
  await chooseMenuItem(page, 'Deactivate');
  await page.getByRole('alertdialog').getByRole('button', {name: 'Deactivate'}).click();

  await pressButton(page, 'Reactivate');

  await expect(page.getByRole('button', {name: 'Personal link'})).toBeVisible();
});

test('an erased person leaves the roster', async () => {
  const manager = await createManager();
  await createTrainee(manager);
  const page = await openRoster(stack, manager);

  await pressButton(page, /Trainee 08/);
  await chooseMenuItem(page, 'Erase person');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Add your team')).toBeVisible();
});

test('an assessment is moved to another person', async () => {
  const {manager, assessment} = await createAssessedSop(stack.server);
  await createTrainee(manager);
  const page = await stack.openApp({user: manager, route: {name: 'Assessment', params: {assessmentId: assessment.id}}});

  await pressButton(page, 'Move to another person');
  await pressButton(page, 'Trainee 08');
  await pressButton(page, 'Move');

  await expect(page.getByRole('heading', {name: 'Trainee 08'})).toBeVisible();
});
