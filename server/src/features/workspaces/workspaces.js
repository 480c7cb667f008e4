import {requireTimeZone} from '../../base/dates.js';
import {requireFound} from '../../base/errors.js';
import {ROLE_PERMISSIONS} from './authorization.js';

/**
 * The columns of a workspace that the operator did not create. With SIGN_UP=invited it cannot invite, or any account,
 * even a removed member's, could admit strangers to the server.
 */
export function getDefaultWorkspaceColumns({defaultPlan, signUp}) {
  return {plan: defaultPlan, canInvite: signUp === 'open'};
}

/** Creates the user's default workspace, with the user as its admin. Without `id`, it gets a random one. */
export async function createDefaultWorkspace(transaction, {id, userId, plan, canInvite}) {
  const [workspace] = await transaction('workspaces').insert({id, plan, canInvite}, ['id']);
  await transaction('members').insert({workspaceId: workspace.id, userId, role: 'admin', isDefault: true});
}

/**
 * A transaction that adds a row to a workspace, or changes its members, takes this lock before any other. It makes
 * concurrent requests count one after another against a limit, and it is the lock that a deletion takes first.
 */
export async function lockWorkspace(transaction, id) {
  return requireFound(await transaction('workspaces').where({id}).forNoKeyUpdate().first(), `workspace ${id}`);
}

function selectWorkspaces(knex, userId) {
  const memberCount = '(select count(*)::int from members others where others.workspace_id = workspaces.id)';
  return knex('workspaces')
    .join('members', 'members.workspaceId', 'workspaces.id')
    .where({userId})
    .select('workspaces.*', 'role', 'isDefault', knex.raw(`${memberCount} as member_count`));
}

function serializeWorkspace({
  id,
  name,
  role,
  plan,
  isDefault,
  memberCount,
  requiresSecondApprover,
  glossary,
  timeZone,
}) {
  const permissions = ROLE_PERMISSIONS[role];
  return {id, name, role, plan, isDefault, memberCount, requiresSecondApprover, glossary, timeZone, permissions};
}

/** The OpenAPI `Workspace`, as `userId` sees it. */
export async function describeWorkspace(knex, userId, id) {
  const workspace = await selectWorkspaces(knex, userId).where('workspaces.id', id).first();
  return serializeWorkspace(requireFound(workspace, `workspace ${id}`));
}

export async function listWorkspaces(knex, userId) {
  const rows = await selectWorkspaces(knex, userId).orderBy('isDefault', 'desc').orderBy('members.createdAt');
  return rows.map(serializeWorkspace);
}

/** Trims the terms, and keeps the first of those that differ only in case. */
function normalizeGlossary(terms) {
  const trimmedTerms = terms.map((term) => term.trim().replace(/\s+/g, ' '));
  const keys = trimmedTerms.map((term) => term.toLowerCase());
  return trimmedTerms.filter((_term, index) => keys.indexOf(keys[index]) === index);
}

export async function updateWorkspace(knex, id, {name, requiresSecondApprover, glossary, timeZone}) {
  if (timeZone !== undefined) {
    requireTimeZone(timeZone);
  }
  await knex('workspaces')
    .where({id})
    .update({name: name?.trim(), requiresSecondApprover, timeZone, glossary: glossary && normalizeGlossary(glossary)});
}
