import {createMember, createUser, fetchSop, saveSteps} from '../../server/test/support/factories.js';
import {fillField, openRoute, pressButton, waitForText} from '../support/page.js';
import {uploadSample} from '../support/samples.js';
import {openSop} from '../support/sops.js';
import {openTeamLibrary, openWorkspaceSettings, WORKSPACE_NAME} from '../support/workspaces.js';

const SUGGESTIONS = [
  {id: 'first', term: 'Everpure', replacedText: 'ever pure', correctionCount: 3},
  {id: 'second', term: 'sump wrench', replacedText: 'some wrench', correctionCount: 1},
];

/** Returns a team whose published SOP has an edit that waits for the admin's approval. */
async function createWaitingEdit(stack) {
  const admin = await createUser(stack.server, {plan: 'pro', displayName: 'Demo Admin'});
  const author = await createMember(stack.server, admin, 'author', {displayName: 'Demo Author'});
  const {id} = await uploadSample(stack, admin, 'water-filter', 'Replace the water filter');
  await admin.api.post(`/sops/${id}/review`).send({});
  await admin.api
    .patch(`/workspaces/${admin.id}`)
    .send({name: WORKSPACE_NAME, requiresSecondApprover: true, glossary: ['O-ring', 'Hoshizaki']});
  const sop = await fetchSop(admin, {id});
  const [firstStep, ...otherSteps] = sop.steps;
  await saveSteps(author, sop, [{...firstStep, caution: 'Lock out the ice machine first.'}, ...otherSteps]);
  return {admin, author, sop};
}

async function captureSubmission({stack, capture, author}) {
  const page = await openTeamLibrary(stack, author);
  await pressButton(page, new RegExp(`^${WORKSPACE_NAME}`));
  await capture(page, 'switcher');
  await pressButton(page, 'Close');
  await page.getByRole('tab', {name: 'Assessments'}).click();
  await waitForText(page, 'Managers run assessments');
  await capture(page, 'assessments-of-author');
  await openWorkspaceSettings(page);
  await capture(page, 'workspace-of-author');
  await pressButton(page, 'Back');
  await capture(page, 'settings');
  await openRoute(page, 'DeleteAccount');
  await capture(page, 'delete-account');
  await pressButton(page, 'Back');
  await page.getByRole('tab', {name: 'Library'}).click();
  await pressButton(page, /Replace the water filter/);
  await pressButton(page, 'Send for approval');
  await fillField(page, 'What changed (optional)', 'Added the lockout, after the audit.');
  await page.getByRole('checkbox').click();
  await capture(page, 'send-for-approval');
  await pressButton(page, 'Send for approval');
  await waitForText(page, 'Waiting for approval');
}

async function captureApproval({stack, capture, admin, sop}) {
  const page = await stack.openApp({user: admin});
  await waitForText(page, 'Waiting for approval');
  await capture(page, 'library');
  await pressButton(page, /Replace the water filter/);
  await capture(page, 'sop-waiting');
  await pressButton(page, 'Review and approve');
  await waitForText(page, 'Changes since');
  await capture(page, 'approval');
  await pressButton(page, 'Return with a comment');
  await fillField(page, 'What should change?', 'Name the breaker to lock out.');
  await capture(page, 'return');
  await pressButton(page, 'Return to the author');
  await waitForText(page, 'Returned by');

  const returnedPage = await openSop(stack, admin, sop);
  await waitForText(returnedPage, 'Returned by');
  await capture(returnedPage, 'sop-returned');
  await returnedPage.getByRole('button', {name: /Number and next review/}).scrollIntoViewIfNeeded();
  await capture(returnedPage, 'sop-document-section');
  await pressButton(returnedPage, /Number and next review/);
  await capture(returnedPage, 'document');
  await pressButton(returnedPage, 'Back');
  await pressButton(returnedPage, /is published/);
  await waitForText(returnedPage, 'Current');
  await capture(returnedPage, 'history');
}

async function captureSettings({stack, capture, admin}) {
  const invitee = await createUser(stack.server);
  await admin.api.post(`/workspaces/${admin.id}/invitations`).send({email: invitee.email, role: 'manager'});
  const inviteePage = await stack.openApp({user: invitee});
  await waitForText(inviteePage, `Join ${WORKSPACE_NAME}`);
  await capture(inviteePage, 'invitation');

  const page = await stack.openApp({user: admin});
  await page.route('**/glossary-suggestions', (route) => route.fulfill({json: {items: SUGGESTIONS}}));
  await openWorkspaceSettings(page);
  await capture(page, 'workspace');
  await pressButton(page, /Demo Author/);
  await capture(page, 'member');
  await pressButton(page, 'Close');
  for (const [buttonName, captureName] of [
    ['Invite someone', 'invite'],
    [/Glossary/, 'glossary'],
    [/Workspace name/, 'name'],
  ]) {
    await pressButton(page, buttonName);
    await capture(page, captureName);
    await pressButton(page, 'Back');
  }
}

async function captureArchiving({stack, capture, admin, sop}) {
  const json = {...(await fetchSop(admin, sop)), hasConfirmedResults: true};
  const preparePage = (page) => page.route(`${stack.server.url}/sops/${sop.id}`, (route) => route.fulfill({json}));
  const page = await openSop(stack, admin, sop, {preparePage});
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete SOP');
  await capture(page, 'archive-instead');
  await pressButton(page, 'Archive');
  await waitForText(page, 'It can’t be edited');
  await capture(page, 'sop-archived');
}

export async function captureStates({stack, capture}) {
  const team = await createWaitingEdit(stack);
  for (const captureGroup of [captureSubmission, captureApproval, captureSettings, captureArchiving]) {
    await captureGroup({stack, capture, ...team});
    await stack.closePages();
  }
}
