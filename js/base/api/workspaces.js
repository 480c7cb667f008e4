/** @typedef {import('./schema').Workspace} Workspace */
/** @typedef {import('./schema').Invitation} Invitation */

/** @returns {Promise<Workspace[]>} The user's default workspace is the first. */
export async function fetchWorkspaces(api, signal) {
  return (await api.get('/workspaces', {signal})).data.items;
}

/** @returns {Promise<Workspace>} */
export async function updateWorkspace(api, workspaceId, changes) {
  return (await api.patch(`/workspaces/${workspaceId}`, changes)).data;
}

/** @returns {Promise<import('./schema').Member[]>} */
export async function fetchMembers(api, workspaceId) {
  return (await api.get(`/workspaces/${workspaceId}/members`)).data.items;
}

export async function setMemberRole(api, workspaceId, {userId, role}) {
  await api.patch(`/workspaces/${workspaceId}/members/${userId}`, {role});
}

export async function removeMember(api, workspaceId, userId) {
  await api.delete(`/workspaces/${workspaceId}/members/${userId}`);
}

/** @returns {Promise<Invitation[]>} */
export async function fetchInvitations(api, workspaceId) {
  return (await api.get(`/workspaces/${workspaceId}/invitations`)).data.items;
}

/** @returns {Promise<Invitation>} Repeating it for an address sends the mail again. */
export async function createInvitation(api, workspaceId, {email, role}) {
  return (await api.post(`/workspaces/${workspaceId}/invitations`, {email, role})).data;
}

export async function revokeInvitation(api, workspaceId, invitationId) {
  await api.delete(`/workspaces/${workspaceId}/invitations/${invitationId}`);
}

/** @returns {Promise<Invitation[]>} The invitations to the user's address. */
export async function fetchOwnInvitations(api) {
  return (await api.get('/me/invitations')).data.items;
}

/** @returns {Promise<Workspace>} */
export async function acceptInvitation(api, invitationId) {
  return (await api.post(`/me/invitations/${invitationId}/accept`)).data;
}

export async function declineInvitation(api, invitationId) {
  await api.delete(`/me/invitations/${invitationId}`);
}

/** @returns {Promise<import('./schema').GlossarySuggestion[]>} */
export async function fetchGlossarySuggestions(api, workspaceId) {
  return (await api.get(`/workspaces/${workspaceId}/glossary-suggestions`)).data.items;
}

export async function dismissGlossarySuggestion(api, workspaceId, suggestionId) {
  await api.delete(`/workspaces/${workspaceId}/glossary-suggestions/${suggestionId}`);
}
