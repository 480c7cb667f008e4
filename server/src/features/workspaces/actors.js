/** A column for a query on `users`: the user's memberships, as `createUserActor` takes them. */
export const MEMBERSHIPS_COLUMN = `(
  select coalesce(json_agg(json_build_object(
    'id', members.id, 'workspaceId', workspace_id, 'role', role, 'isDefault', is_default, 'plan', plan,
    'timeZone', time_zone)), '[]')
  from members join workspaces on workspaces.id = workspace_id where members.user_id = users.id) as memberships`;

/**
 * @param {string} [workspaceId] The Workspace-Id header.
 * @returns {import('./authorization.js').Actor}
 */
export function createUserActor({id: userId, email, displayName, memberships}, workspaceId) {
  return {
    userId,
    email,
    memberships: memberships.map((member) => ({...member, userId, displayName})),
    selectedWorkspaceId: workspaceId?.toLowerCase() ?? memberships.find((member) => member.isDefault)?.workspaceId,
  };
}

/** The user's actor as it is now. A request's own actor is as old as the request. */
export async function loadUserActor(knex, userId, workspaceId) {
  const user = await knex('users').where({id: userId}).first('email', 'displayName', knex.raw(MEMBERSHIPS_COLUMN));
  return createUserActor({id: userId, memberships: [], ...user}, workspaceId);
}
