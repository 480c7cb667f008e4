import {Router} from 'express';
import {normalizeEmail} from '../../base/emailAddress.js';
import {authorize} from './authorization.js';
import {dismissSuggestion, findSuggestion, listSuggestions} from './glossary.js';
import {
  acceptInvitation,
  createInvitation,
  deleteInvitation,
  findInvitation,
  selectInvitations,
  serializeInvitation,
} from './invitations.js';
import {changeRole, removeMember, selectMembers, serializeMember} from './members.js';
import {describeWorkspace, listWorkspaces, updateWorkspace} from './workspaces.js';

/** Returns the actor's membership of the workspace that the path names. */
function authorizePath({actor, params}, permission) {
  return authorize(actor, permission, {workspaceId: params.id.toLowerCase()});
}

/** @param training Its `updateQualifications` is called when the time zone changes. */
export function createWorkspacesRouter(dependencies, training) {
  const {knex, rateLimiter} = dependencies;
  const router = Router();

  async function getOwnInvitation({actor, params}) {
    const invitation = await findInvitation(knex, params.id);
    authorize(actor, 'answerInvitation', invitation);
    return invitation;
  }

  router.get('/workspaces', async ({actor}, response) => {
    response.json({items: await listWorkspaces(knex, actor.userId), nextCursor: null});
  });

  router.patch('/workspaces/:id', async (request, response) => {
    const {userId, workspaceId} = authorizePath(request, 'manageWorkspace');
    await knex.transaction(async (transaction) => {
      await updateWorkspace(transaction, workspaceId, request.body);
      if (request.body.timeZone) {
        await training.updateQualifications(transaction, {workspaceId});
      }
    });
    response.json(await describeWorkspace(knex, userId, workspaceId));
  });

  router.get('/workspaces/:id/members', async (request, response) => {
    const {workspaceId} = authorizePath(request, 'readWorkspace');
    response.json({items: (await selectMembers(knex, workspaceId)).map(serializeMember), nextCursor: null});
  });

  router.patch('/workspaces/:id/members/:userId', async (request, response) => {
    const {actor, params, body} = request;
    const {workspaceId} = authorizePath(request, 'manageMembers');
    response.json(serializeMember(await changeRole(knex, actor, {workspaceId, userId: params.userId, ...body})));
  });

  router.delete('/workspaces/:id/members/:userId', async (request, response) => {
    const {workspaceId} = authorizePath(request, 'readWorkspace');
    await removeMember(dependencies, request.actor, {workspaceId, userId: request.params.userId});
    response.status(204).end();
  });

  router.get('/workspaces/:id/invitations', async (request, response) => {
    const {workspaceId} = authorizePath(request, 'manageMembers');
    const invitations = await selectInvitations(knex).where('invitations.workspaceId', workspaceId);
    response.json({items: invitations.map(serializeInvitation), nextCursor: null});
  });

  router.post('/workspaces/:id/invitations', async (request, response) => {
    const inviter = authorizePath(request, 'manageMembers');
    const email = normalizeEmail(request.body.email);
    await rateLimiter.consume('invitationsPerWorkspaceAndEmail', `${inviter.workspaceId} ${email}`);
    await rateLimiter.consume('invitationsPerWorkspace', inviter.workspaceId);
    const invitation = await createInvitation(dependencies, inviter, {email, role: request.body.role});
    response.status(201).json(serializeInvitation(invitation));
  });

  router.delete('/workspaces/:id/invitations/:invitationId', async (request, response) => {
    const invitation = await findInvitation(knex, request.params.invitationId);
    authorize(request.actor, 'manageMembers', invitation);
    await deleteInvitation(knex, invitation.id);
    response.status(204).end();
  });

  router.get('/workspaces/:id/glossary-suggestions', async (request, response) => {
    const {workspaceId} = authorizePath(request, 'manageWorkspace');
    response.json({items: await listSuggestions(knex, workspaceId), nextCursor: null});
  });

  router.delete('/workspaces/:id/glossary-suggestions/:suggestionId', async (request, response) => {
    const suggestion = await findSuggestion(knex, request.params.suggestionId);
    authorize(request.actor, 'manageWorkspace', suggestion);
    await dismissSuggestion(knex, suggestion.id);
    response.status(204).end();
  });

  router.get('/me/invitations', async ({actor}, response) => {
    const invitations = await selectInvitations(knex).where('invitations.email', actor.email);
    response.json({items: invitations.map(serializeInvitation), nextCursor: null});
  });

  router.post('/me/invitations/:id/accept', async (request, response) => {
    const {userId} = request.actor;
    const invitation = await getOwnInvitation(request);
    await acceptInvitation(knex, invitation, userId);
    response.json(await describeWorkspace(knex, userId, invitation.workspaceId));
  });

  router.delete('/me/invitations/:id', async (request, response) => {
    await deleteInvitation(knex, (await getOwnInvitation(request)).id);
    response.status(204).end();
  });

  return router;
}
