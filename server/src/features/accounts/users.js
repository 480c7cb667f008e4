import {formatTimestamp} from '../../base/database/rows.js';
import {ApiError, requireFound} from '../../base/errors.js';
import {hasInvitation} from '../workspaces/invitations.js';
import {leaveAllWorkspaces} from '../workspaces/members.js';
import {getSopLimit} from '../workspaces/planLimits.js';
import {createDefaultWorkspace, getDefaultWorkspaceColumns} from '../workspaces/workspaces.js';

export function findUser(knex, email) {
  return knex('users').where({email}).first();
}

/** Creates the user with a workspace of the same id, unless `email` has an account. Returns the user either way. */
export function createUser(knex, {plan, canInvite, ...columns}) {
  return knex.transaction(async (transaction) => {
    const [newUser] = await transaction('users').insert(columns, ['id']).onConflict('email').ignore();
    if (newUser) {
      await createDefaultWorkspace(transaction, {id: newUser.id, userId: newUser.id, plan, canInvite});
    }
    return findUser(transaction, columns.email);
  });
}

/** For an address that its owner has just proved. Throws `sign_up_closed`. */
export async function findOrCreateUser({config, knex}, {email, language}) {
  const user = await findUser(knex, email);
  if (!user && config.signUp === 'invited' && !(await hasInvitation(knex, email))) {
    throw new ApiError('sign_up_closed', 'SIGN_UP is "invited", and email has no account and no invitation');
  }
  return user ?? createUser(knex, {email, language, ...getDefaultWorkspaceColumns(config)});
}

/** The OpenAPI `User`, with the plan of the workspace `workspaceId`, or else of the user's default workspace. */
export async function describeUser(knex, {userId, workspaceId}) {
  const row = await knex('users')
    .join('members', 'members.userId', 'users.id')
    .join('workspaces', 'workspaces.id', 'members.workspaceId')
    .where({userId, ...(workspaceId ? {workspaceId} : {isDefault: true})})
    .first('users.*', 'workspaceId', 'plan')
    .select(knex.raw('(select count(*)::int from sops where sops.workspace_id = workspaces.id) as sop_count'));
  const user = requireFound(row, `user ${userId}`);
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    language: user.language,
    workspaceId: user.workspaceId,
    plan: user.plan,
    sopCount: user.sopCount,
    sopLimit: getSopLimit(user.plan),
    hasPassword: user.passwordHash !== null,
    createdAt: formatTimestamp(user.createdAt),
  };
}

export async function updateUser(knex, userId, {displayName, language}) {
  await knex('users').where({id: userId}).update({displayName: displayName?.trim(), language});
}

/** Also deletes each workspace whose only member the user is. Throws `last_admin`. */
export async function deleteUser(knex, {id, email}, eraseUserData) {
  await knex.transaction(async (transaction) => {
    await leaveAllWorkspaces(transaction, id);
    await eraseUserData(transaction, id);
    await transaction('signInCodes').where({email}).delete();
    await transaction('users').where({id}).delete();
  });
}
