import {formatTimestamp} from '../../base/database/rows.js';
import {ApiError, requireFound} from '../../base/errors.js';
import {enqueueMail} from '../../base/mail/mailJob.js';
import {renderInvitationMail} from '../../base/mail/workspaceMessages.js';
import {selectMembers} from './members.js';
import {lockWorkspace} from './workspaces.js';

const LIFETIME_DAYS = 14;

/** Unexpired invitations, newest first. */
export function selectInvitations(knex) {
  return knex('invitations')
    .join('workspaces', 'workspaces.id', 'invitations.workspaceId')
    .join('members', 'members.id', 'inviterId')
    .join('users', 'users.id', 'userId')
    .where('expiresAt', '>', knex.fn.now())
    .orderBy('invitations.createdAt', 'desc')
    .select('invitations.*', 'workspaces.name as workspaceName')
    .select(knex.raw("coalesce(nullif(display_name, ''), users.email) as inviter_name"));
}

export function findInvitation(knex, id) {
  return selectInvitations(knex).where('invitations.id', id).first();
}

export async function hasInvitation(knex, email) {
  return Boolean(await selectInvitations(knex).where('invitations.email', email).first());
}

export function serializeInvitation({id, workspaceId, workspaceName, email, role, inviterName, createdAt, expiresAt}) {
  const timestamps = {createdAt: formatTimestamp(createdAt), expiresAt: formatTimestamp(expiresAt)};
  return {id, workspaceId, workspaceName, email, role, inviterName, ...timestamps};
}

async function saveInvitation(transaction, columns) {
  const expiresAt = transaction.raw('now() + make_interval(days => ?)', [LIFETIME_DAYS]);
  const [{id}] = await transaction('invitations')
    .insert({...columns, createdAt: transaction.fn.now(), expiresAt}, ['id'])
    .onConflict(['email', 'workspaceId'])
    .merge();
  return findInvitation(transaction, id);
}

/** Invites `email`, or renews its invitation, and mails it. Returns the invitation. */
export function createInvitation({config, knex}, {id: inviterId, workspaceId}, {email, role}) {
  return knex.transaction(async (transaction) => {
    const workspace = await lockWorkspace(transaction, workspaceId);
    if (config.signUp === 'invited' && !workspace.canInvite) {
      throw new ApiError('inviting_closed', `SIGN_UP is "invited", and workspace ${workspaceId} may not invite`);
    }
    const members = await selectMembers(transaction, workspaceId);
    if (members.some((member) => member.email === email)) {
      throw new ApiError('already_member', `email belongs to a member of workspace ${workspaceId}`);
    }
    const inviter = requireFound(
      members.find((member) => member.id === inviterId),
      'inviter',
    );
    // The invited person needs a name to tell this workspace from their own.
    const name = workspace.name || inviter.displayName || inviter.email;
    await transaction('workspaces').where({id: workspaceId}).update({name});

    const invitation = await saveInvitation(transaction, {workspaceId, inviterId, email, role});
    const {language} = (await transaction('users').where({email}).first('language')) ?? inviter;
    const details = {...invitation, url: config.publicUrl, lifetimeDays: LIFETIME_DAYS};
    await enqueueMail(transaction, email, renderInvitationMail(language, details));
    return invitation;
  });
}

export async function acceptInvitation(knex, {id, workspaceId}, userId) {
  await knex.transaction(async (transaction) => {
    await lockWorkspace(transaction, workspaceId);
    const [invitation] = await transaction('invitations').where({id}).delete(['role']);
    const {role} = requireFound(invitation, `invitation ${id}`);
    await transaction('members').insert({workspaceId, userId, role}).onConflict(['userId', 'workspaceId']).ignore();
  });
}

export async function deleteInvitation(knex, id) {
  await knex('invitations').where({id}).delete();
}

export async function deleteExpiredInvitations(knex) {
  await knex('invitations').where('expiresAt', '<=', knex.fn.now()).delete();
}
