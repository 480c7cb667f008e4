import {formatTimestamp} from '../../base/database/rows.js';
import {ApiError} from '../../base/errors.js';
import {loadUserActor} from './actors.js';
import {authorize} from './authorization.js';
import {createDefaultWorkspace, getDefaultWorkspaceColumns, lockWorkspace} from './workspaces.js';

/** The workspace's members with their users' fields, oldest first. */
export function selectMembers(knex, workspaceId) {
  return knex('members')
    .join('users', 'users.id', 'userId')
    .where({workspaceId})
    .orderBy('members.createdAt')
    .select('members.*', 'email', 'displayName', 'language');
}

export function serializeMember({userId, displayName, email, role, createdAt}) {
  return {userId, displayName, email, role, joinedAt: formatTimestamp(createdAt)};
}

/**
 * Locks the workspace and authorizes under the lock, so that of two admins who remove or demote each other at once,
 * the second finds that they are no longer an admin. Returns the member `userId`.
 */
async function lockAndAuthorize(transaction, actor, action, {workspaceId, userId}) {
  await lockWorkspace(transaction, workspaceId);
  const member = await selectMembers(transaction, workspaceId).where({userId}).first();
  authorize(await loadUserActor(transaction, actor.userId, actor.selectedWorkspaceId), action, member);
  return member;
}

async function requireOtherAdmin(transaction, {id, workspaceId}) {
  if (!(await transaction('members').where({workspaceId, role: 'admin'}).whereNot({id}).first('id'))) {
    throw new ApiError('last_admin', `workspace ${workspaceId} would be left without an admin`, {workspaceId});
  }
}

/** Returns the changed member. */
export function changeRole(knex, actor, {workspaceId, userId, role}) {
  return knex.transaction(async (transaction) => {
    const member = await lockAndAuthorize(transaction, actor, 'manageMembers', {workspaceId, userId});
    if (role !== 'admin') {
      await requireOtherAdmin(transaction, member);
    }
    await transaction('members').where({id: member.id}).update({role});
    return {...member, role};
  });
}

/** The workspace is locked. It is deleted with its last member, and foreign keys delete everything in it. */
async function deleteMember(transaction, member) {
  const {id, workspaceId} = member;
  if (await transaction('members').where({workspaceId}).whereNot({id}).first('id')) {
    await requireOtherAdmin(transaction, member);
    await transaction('members').where({id}).delete();
  } else {
    await transaction('workspaces').where({id: workspaceId}).delete();
  }
}

/** A user who loses their default workspace gets a new, empty one. */
export async function removeMember({config, knex}, actor, {workspaceId, userId}) {
  await knex.transaction(async (transaction) => {
    const member = await lockAndAuthorize(transaction, actor, 'removeMember', {workspaceId, userId});
    await deleteMember(transaction, member);
    if (member.isDefault) {
      await createDefaultWorkspace(transaction, {userId, ...getDefaultWorkspaceColumns(config)});
    }
  });
}

/** For the deletion of an account. Throws `last_admin`. */
export async function leaveAllWorkspaces(transaction, userId) {
  // Two members who delete their accounts at once must lock their workspaces in the same order.
  for (const member of await transaction('members').where({userId}).orderBy('workspaceId')) {
    await lockWorkspace(transaction, member.workspaceId);
    await deleteMember(transaction, member);
  }
}

/** Makes the user an admin of the workspace, whether or not they are a member yet. For an operator. */
export async function appointAdmin(knex, {workspaceId, userId}) {
  await knex.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    await transaction('members')
      .insert({workspaceId, userId, role: 'admin'})
      .onConflict(['userId', 'workspaceId'])
      .merge(['role']);
  });
}
