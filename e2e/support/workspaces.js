import {createMember, createReadySop, createUser} from '../../server/test/support/factories.js';

export const WORKSPACE_NAME = 'North plant';
export const SOP_TITLE = 'Descale the kettle';

/** Returns a named workspace with an admin, an author and one SOP. */
export async function createTeam({server}, workspaceFields) {
  const admin = await createUser(server, {plan: 'pro', displayName: 'Demo Admin'});
  const author = await createMember(server, admin, 'author', {displayName: 'Demo Author'});
  await admin.api
    .patch(`/workspaces/${admin.id}`)
    .send({name: WORKSPACE_NAME, ...workspaceFields})
    .expect(200);
  return {admin, author, sop: await createReadySop(server, admin, {title: SOP_TITLE})};
}

/** Opens the app of `member`, and switches from their own workspace to the team's. */
export async function openTeamLibrary(stack, member, options) {
  const page = await stack.openApp({user: member, ...options});
  await page.getByRole('button', {name: /My workspace/}).click();
  await page.getByRole('radio', {name: new RegExp(WORKSPACE_NAME)}).click();
  await page.getByTestId('sop-card').first().waitFor();
  return page;
}

export async function openWorkspaceSettings(page) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /\d+ members|Invite your team/}).click();
  await page.getByTestId('member-row').first().waitFor();
}
