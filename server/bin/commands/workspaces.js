import {normalizeEmail} from '../../src/base/emailAddress.js';
import {createUser, findUser} from '../../src/features/accounts/users.js';
import {appointAdmin} from '../../src/features/workspaces/members.js';
import {readWorkspaceSettings} from '../../src/features/workspaces/settings.js';

const WORKSPACE_ROWS = `
  select workspaces.id, name, plan, count(*) as member_count,
    (select count(*) from sops where sops.workspace_id = workspaces.id) as sop_count,
    string_agg(email, ',' order by email) filter (where role = 'admin') as admin_emails
  from workspaces join members on workspace_id = workspaces.id join users on users.id = user_id
  group by workspaces.id order by workspaces.created_at`;

export async function getUser(knex, emailText) {
  const email = normalizeEmail(emailText);
  const user = await findUser(knex, email);
  if (!user) {
    throw new Error(`no account has the email ${email}`);
  }
  return user;
}

export async function requireWorkspace(knex, id) {
  if (!(await knex('workspaces').whereRaw('id::text = lower(?)', [id]).first('id'))) {
    throw new Error(`no workspace has the id ${id}; list-workspaces prints the ids`);
  }
}

export const createAccountCommand = {
  parameters: ['EMAIL'],

  async execute({knex, environment}, [emailText]) {
    const email = normalizeEmail(emailText);
    const user = await createUser(knex, {email, plan: readWorkspaceSettings(environment).defaultPlan});
    // An account that already exists may have come by invitation.
    const defaultWorkspaceIds = knex('members').where({userId: user.id, isDefault: true}).select('workspaceId');
    await knex('workspaces').whereIn('id', defaultWorkspaceIds).update({canInvite: true});
    return `${email} can sign in with a code sent by e-mail, and invite others`;
  },
};

export const listWorkspacesCommand = {
  parameters: [],

  async execute({knex}) {
    const {rows} = await knex.raw(WORKSPACE_ROWS);
    const lines = rows.map(({id, plan, memberCount, sopCount, adminEmails, name}) =>
      // As JSON, so that control characters in a name do not reach the terminal.
      [id, plan, memberCount, sopCount, adminEmails, JSON.stringify(name)].join('\t'),
    );
    return ['ID\tPLAN\tMEMBERS\tSOPS\tADMINS\tNAME', ...lines].join('\n');
  },
};

export const addAdminCommand = {
  parameters: ['WORKSPACE_ID', 'EMAIL'],

  async execute({knex}, [workspaceId, emailText]) {
    await requireWorkspace(knex, workspaceId);
    const user = await getUser(knex, emailText);
    await appointAdmin(knex, {workspaceId, userId: user.id});
    return `${user.email} is an admin of workspace ${workspaceId}`;
  },
};
