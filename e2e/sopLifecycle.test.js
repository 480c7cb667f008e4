import {test} from 'node:test';
import {createReadySop, createUser, fetchSop} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {expect} from './support/expect.js';
import {pressButton, waitForText} from './support/page.js';
import {holdUploadRequests, recordSample, submitTitle} from './support/recorder.js';
import {openSop} from './support/sops.js';
import {useStack} from './support/stack.js';

const TITLE = 'Descale the kettle';
const PASSWORD = 'correct horse battery';

const stack = useStack({analysis: createStandInAnalysis()});

const listStorage = (page) => page.evaluate(() => JSON.stringify({...localStorage}));

async function createAuthor() {
  const user = await createUser(stack.server);
  return {user, sop: await createReadySop(stack.server, user, {title: TITLE})};
}

async function editStepTitle({user, sop}, stepNumber, title) {
  const page = await openSop(stack, user, sop);
  await pressButton(page, 'Edit');
  await pressButton(page, new RegExp(`Step ${stepNumber} ·`));
  await page.getByRole('textbox', {name: 'Step title'}).fill(title);
  return page;
}

async function saveChanges(page) {
  await pressButton(page, 'Save');
  await waitForText(page, 'Changes saved');
}

/** Returns a page whose recording has an SOP and an upload on the server, and whose chunks wait for `releaseChunks`. */
async function startHeldUpload() {
  const user = await createUser(stack.server);
  const page = await stack.openApp({user});
  const releaseChunks = await holdUploadRequests(page, 'PUT');
  await pressButton(page, 'Record');
  await pressButton(page, /Record on phone/);
  await recordSample(page, 'water-filter');
  const chunkRequest = page.waitForRequest((request) => request.method() === 'PUT');
  await submitTitle(page, TITLE);
  await chunkRequest;
  const listSops = () => stack.server.knex('sops').where({workspaceId: user.id});
  return {page, releaseChunks, listSops};
}

test('edits from two devices are both saved', async () => {
  const author = await createAuthor();
  const firstPage = await editStepTitle(author, 1, 'Unplug the kettle');
  const secondPage = await editStepTitle(author, 2, 'Add the vinegar');

  await saveChanges(firstPage);
  await pressButton(secondPage, 'Save');
  await waitForText(secondPage, 'changed on another device');
  await saveChanges(secondPage);

  const {steps} = await fetchSop(author.user, author.sop);
  expect(steps.slice(0, 2).map((step) => step.title)).toEqual(['Unplug the kettle', 'Add the vinegar']);
});

test('text typed before the connection is lost is saved after it returns', async () => {
  const author = await createAuthor();
  const page = await editStepTitle(author, 1, 'Unplug the kettle');
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await waitForText(page, 'Saving needs a connection.');

  await page.context().setOffline(false);
  await saveChanges(page);

  expect((await fetchSop(author.user, author.sop)).steps[0].title).toBe('Unplug the kettle');
});

test('regeneration replaces edited steps on the open screen', async () => {
  const author = await createAuthor();
  const page = await editStepTitle(author, 1, 'Unplug the kettle');
  await saveChanges(page);

  await pressButton(page, 'More options');
  await pressButton(page, 'Regenerate');
  await page.getByRole('alertdialog').getByRole('button', {name: 'Regenerate'}).click();

  await expect(page.getByTestId('step-card').first()).toContainText(author.sop.steps[0].title);
});

test('deleting an SOP cancels its queued upload', async () => {
  const {page, releaseChunks, listSops} = await startHeldUpload();
  const [{id: sopId}] = await listSops();
  await page.evaluate((params) => window.stepwright.navigation.navigate('SopDetail', params), {sopId});

  await page.getByRole('button', {name: 'More options', exact: true}).filter({visible: true}).first().click();
  await pressButton(page, 'Delete SOP');
  await pressButton(page, 'Delete');
  await waitForText(page, 'Record your first procedure');
  releaseChunks();

  await expect.poll(() => listStorage(page)).not.toContain(sopId);
  expect(await listSops()).toEqual([]);
});

test('deleting the account cancels its queued upload', async () => {
  const {page, releaseChunks} = await startHeldUpload();

  await page.getByRole('tab', {name: 'Settings'}).click();
  for (const name of ['Delete account', 'Delete my account', 'Delete for good']) {
    await pressButton(page, name);
  }
  await page.getByRole('heading', {name: 'Sign in'}).waitFor();
  releaseChunks();

  await expect.poll(() => listStorage(page)).not.toContain(TITLE);
});

test('signing out warns about a queued upload', async () => {
  const {page} = await startHeldUpload();
  await page.getByRole('tab', {name: 'Settings'}).click();

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('alertdialog')).toContainText('1 recording hasn’t been uploaded');
});

test('the next account on a phone finds no SOP or unsaved text of an expired session', async () => {
  const author = await createAuthor();
  const {email} = await createUser(stack.server, {password: PASSWORD});
  const page = await editStepTitle(author, 1, 'Unplug the kettle');
  // The session ends only when the save is sent, since any earlier request would close the editor.
  await page.route('**/sops/*/steps', async (route) => {
    await author.user.api.post('/auth/logout');
    await route.fallback();
  });
  await pressButton(page, 'Save');

  await page.getByLabel('E-mail', {exact: true}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await waitForText(page, 'Record your first procedure');

  await expect.poll(() => listStorage(page)).not.toMatch(/kettle/);
});
