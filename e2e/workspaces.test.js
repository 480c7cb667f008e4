import {test} from 'node:test';
import {createUser, fetchSop} from '../server/test/support/factories.js';
import {createStandInAnalysis} from '../server/test/support/standInAnalysis.js';
import {expect} from './support/expect.js';
import {fillField, pressButton, waitForText} from './support/page.js';
import {openSop} from './support/sops.js';
import {useStack} from './support/stack.js';
import {createTeam, openTeamLibrary, openWorkspaceSettings, SOP_TITLE} from './support/workspaces.js';

const NEW_STEP_TITLE = 'Add ten spoons';

const stack = useStack({analysis: createStandInAnalysis()});

const readStorage = (page) => page.evaluate(() => JSON.stringify({...localStorage}));
const fetchPageText = async (url) => (await fetch(url)).text();

/** Returns a team whose published and shared SOP has an edit that the author sent for approval. */
async function submitEdit() {
  const team = await createTeam(stack);
  const {admin, author, sop} = team;
  await admin.api.post(`/sops/${sop.id}/review`).send({}).expect(200);
  await admin.api.patch(`/workspaces/${admin.id}`).send({requiresSecondApprover: true}).expect(200);
  const {url} = (await admin.api.post(`/sops/${sop.id}/share`)).body;
  const authorPage = await openTeamLibrary(stack, author);
  for (const name of [new RegExp(SOP_TITLE), 'Edit', /Step 1 ·/]) {
    await pressButton(authorPage, name);
  }
  await fillField(authorPage, 'Step title', NEW_STEP_TITLE);
  await pressButton(authorPage, 'Send for approval');
  await fillField(authorPage, 'What changed (optional)', 'Names both valves');
  await pressButton(authorPage, 'Send for approval');
  await waitForText(authorPage, 'Waiting for approval');
  return {...team, url, authorPage};
}

test('an invited person joins and sees the workspace’s SOPs', async () => {
  const {admin} = await createTeam(stack);
  const invitee = await createUser(stack.server);
  const adminPage = await stack.openApp({user: admin});
  await openWorkspaceSettings(adminPage);
  await pressButton(adminPage, 'Invite someone');
  await fillField(adminPage, 'E-mail', invitee.email);
  await adminPage.getByRole('radio', {name: /Manager/}).click();
  await pressButton(adminPage, 'Send the invitation');
  await waitForText(adminPage, 'Manager · Expires');

  const inviteePage = await stack.openApp({user: invitee});
  await pressButton(inviteePage, 'Join');

  await expect(inviteePage.getByTestId('sop-card')).toContainText(SOP_TITLE);
  await expect.poll(() => stack.server.mails.some(({to}) => to === invitee.email)).toBe(true);
});

test('an edit reaches the link only when another member has seen and approved it', async () => {
  const {admin, url} = await submitEdit();
  expect(await fetchPageText(url)).not.toContain(NEW_STEP_TITLE);
  const page = await stack.openApp({user: admin});
  await page.getByRole('tab', {name: 'To approve'}).click();
  await pressButton(page, new RegExp(SOP_TITLE));
  await pressButton(page, 'Review and approve');
  await expect(page.getByLabel(`After: ${NEW_STEP_TITLE}`)).toBeVisible();

  await pressButton(page, 'Approve and publish');

  await waitForText(page, 'Follow step by step');
  expect(await fetchPageText(url)).toContain(NEW_STEP_TITLE);
  await pressButton(page, /Revision 2 is published/);
  await expect(page.getByRole('button', {name: /Written by Demo Author/})).toContainText('Approved by Demo Admin');
});

test('a returned edit shows the comment to its author, and stays off the link', async () => {
  const {admin, sop, url, authorPage} = await submitEdit();
  const page = await openSop(stack, admin, sop);
  await pressButton(page, 'Review and approve');
  await pressButton(page, 'Return with a comment');
  await fillField(page, 'What should change?', 'One spoon, not ten.');
  await pressButton(page, 'Return to the author');
  await waitForText(page, 'Returned to the author');

  await authorPage.reload();
  await pressButton(authorPage, new RegExp(SOP_TITLE));

  await expect(authorPage.getByText('One spoon, not ten.')).toBeVisible();
  expect(await fetchPageText(url)).not.toContain(NEW_STEP_TITLE);
});

test('a removed member’s phone drops the workspace at its next request', async () => {
  const {admin, author} = await createTeam(stack);
  const authorPage = await openTeamLibrary(stack, author);
  await expect.poll(() => readStorage(authorPage)).toContain(SOP_TITLE);
  const adminPage = await stack.openApp({user: admin});
  await openWorkspaceSettings(adminPage);
  for (const name of [/Demo Author/, /Remove from the workspace/, 'Remove']) {
    await pressButton(adminPage, name);
  }
  await waitForText(adminPage, 'Demo Author was removed');

  await pressButton(authorPage, new RegExp(SOP_TITLE));

  await waitForText(authorPage, 'Record your first procedure');
  await expect.poll(() => readStorage(authorPage)).not.toContain(SOP_TITLE);
});

test('a member leaves and is back in their own workspace', async () => {
  const {author} = await createTeam(stack);
  const page = await openTeamLibrary(stack, author);
  await openWorkspaceSettings(page);

  await pressButton(page, /Leave this workspace/);
  await pressButton(page, 'Leave');

  await expect(page.getByText('Record your first procedure')).toBeVisible();
});

test('the last admin is told to name another before leaving', async () => {
  const {admin} = await createTeam(stack);
  const page = await stack.openApp({user: admin});
  await openWorkspaceSettings(page);

  await pressButton(page, /Leave this workspace/);
  await pressButton(page, 'Leave');

  await expect(page.getByText('Make another member an admin first.')).toBeVisible();
});

test('an archived SOP is listed only under Archived', async () => {
  const {admin, sop} = await createTeam(stack);
  const page = await openSop(stack, admin, sop);
  for (const name of ['More options', 'Archive', 'Archive']) {
    await pressButton(page, name);
  }
  await waitForText(page, 'It can’t be edited');
  await pressButton(page, 'Back');
  await waitForText(page, 'Nothing here');

  await page.getByRole('tab', {name: 'Archived'}).click();

  await expect(page.getByTestId('sop-card')).toContainText(SOP_TITLE);
});

test('the document number and next review are saved without a revision', async () => {
  const {admin, sop} = await createTeam(stack);
  const page = await openSop(stack, admin, sop);
  await pressButton(page, /Number and next review/);
  await fillField(page, 'Document number', 'QA-17');
  await page.getByRole('radio', {name: /In 12 months/}).click();

  await pressButton(page, 'Save');

  await waitForText(page, 'QA-17 ·');
  expect(await fetchSop(admin, sop)).toMatchObject({revision: sop.revision, nextReviewOn: expect.any(String)});
});

test('the share sheet stays unshared after Stop sharing, also on another device', async () => {
  const {admin, sop} = await createTeam(stack);
  await admin.api.post(`/sops/${sop.id}/share`);
  await admin.api.delete(`/sops/${sop.id}/share`).expect(204);
  const page = await openSop(stack, admin, sop);

  await pressButton(page, 'Share link');

  await waitForText(page, 'Not shared');
  expect((await fetchSop(admin, sop)).shareUrl).toBeNull();
});
