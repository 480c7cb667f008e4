// Decides who may do what. A route loads its resource, calls `authorize`, and then acts.
// The holder of a link needs no rule: the link's token finds its one SOP, assessment or result, or nothing.
import {ApiError} from '../../base/errors.js';
import {areTokensEqual} from '../../base/tokens.js';

/**
 * A user's membership of one workspace.
 * @typedef {{id: string, workspaceId: string, userId: string, displayName: string, role: string, plan: string,
 *   isDefault: boolean, timeZone: string|null}} Member
 */

/**
 * Who makes a request: a signed-in user, the holder of an upload token, or nobody.
 * @typedef {object} Actor
 * @property {Member[]} memberships
 * @property {string} [userId]
 * @property {string} [email]
 * @property {string} [selectedWorkspaceId] From the Workspace-Id header, otherwise the user's default workspace.
 * @property {string} [uploadToken]
 */

const AUTHOR_PERMISSIONS = ['readWorkspace', 'readSops', 'editSops'];
const MANAGER_PERMISSIONS = [...AUTHOR_PERMISSIONS, 'deleteSops', 'archiveSops', 'manageTraining'];
const ADMIN_PERMISSIONS = [...MANAGER_PERMISSIONS, 'manageMembers', 'managePlan', 'manageWorkspace'];

export const ROLE_PERMISSIONS = {author: AUTHOR_PERMISSIONS, manager: MANAGER_PERMISSIONS, admin: ADMIN_PERMISSIONS};

export function listRolesWith(permission) {
  return Object.keys(ROLE_PERMISSIONS).filter((role) => ROLE_PERMISSIONS[role].includes(permission));
}

/** @returns {Member|undefined} */
export function findMembership(actor, workspaceId) {
  return actor.memberships.find((member) => member.workspaceId === workspaceId);
}

function hasPermission(actor, permission, {workspaceId}) {
  return ROLE_PERMISSIONS[findMembership(actor, workspaceId)?.role]?.includes(permission) ?? false;
}

/** The actions that depend on more than a role. Any other action is the permission of that name. */
const RULES = {
  deleteSop: (actor, sop) =>
    hasPermission(actor, 'deleteSops', sop) ||
    (hasPermission(actor, 'editSops', sop) && sop.creatorId === actor.userId && !sop.hasAssessments),

  readAttempt: (actor, attempt) =>
    hasPermission(actor, 'manageTraining', attempt) || attempt.traineeUserId === actor.userId,

  uploadAttempt: (actor, {uploadToken, traineeUserId, isUsedInviteValid}) =>
    actor.uploadToken
      ? uploadToken !== null && areTokensEqual(actor.uploadToken, uploadToken)
      : traineeUserId === actor.userId && isUsedInviteValid,

  removeMember: (actor, member) => hasPermission(actor, 'manageMembers', member) || member.userId === actor.userId,

  answerInvitation: (actor, invitation) => invitation.email === actor.email,
};

/**
 * @param {Actor} actor
 * @param {string} action A permission, or a key of RULES.
 * @param {{workspaceId: string}} resource With the fields that the action's rule reads.
 */
export function isAllowed(actor, action, resource) {
  return action in RULES ? RULES[action](actor, resource) : hasPermission(actor, action, resource);
}

/** Every refusal is 404. To a non-member, a resource that exists looks like one that does not. */
export function createRefusal(actor, action, resource) {
  const member = resource && findMembership(actor, resource.workspaceId);
  if (member) {
    return new ApiError('role_required', `role "${member.role}" does not allow the action ${action}`);
  }
  const workspaceId = actor.selectedWorkspaceId;
  if (workspaceId && !findMembership(actor, workspaceId)) {
    return new ApiError('not_a_member', `the user is not a member of workspace ${workspaceId}`, {workspaceId});
  }
  return new ApiError('not_found', 'the resource does not exist');
}

/**
 * Throws unless `resource` exists and `isAllowed`.
 * @returns {Member|undefined} The actor's membership of the resource's workspace, which a trainee does not have.
 */
export function authorize(actor, action, resource) {
  if (!resource || !isAllowed(actor, action, resource)) {
    throw createRefusal(actor, action, resource);
  }
  return findMembership(actor, resource.workspaceId);
}

/**
 * For a list or a creation, which concerns the selected workspace.
 * @returns {Member}
 */
export function authorizeWorkspace(actor, permission) {
  return authorize(actor, permission, {workspaceId: actor.selectedWorkspaceId});
}
