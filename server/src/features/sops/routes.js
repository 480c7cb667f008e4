import {Router} from 'express';
import {createMediaUrls, createMemberGrant} from '../videos/mediaUrls.js';
import {serializeUpload} from '../videos/uploads/uploads.js';
import {findVideo} from '../videos/videos.js';
import {authorize, authorizeWorkspace} from '../workspaces/authorization.js';
import {lockWorkspace} from '../workspaces/workspaces.js';
import {parseOutline} from './outline.js';
import {returnSop, reviewSop, submitSop} from './publishing.js';
import {findSop, getRevision, listRevisions, listSops} from './queries.js';
import {createReplacement} from './replacement.js';
import {editSop, restoreRevision} from './revisions.js';
import {
  applyOutline,
  archiveSop,
  createSop,
  deleteSop,
  regenerateSop,
  shareSop,
  stopSharingSop,
  unarchiveSop,
} from './sops.js';
import {setSopTags} from './tags/tags.js';
import {
  describeSop,
  getSopShareUrl,
  serializeRevision,
  serializeRevisionSummary,
  serializeSopSummary,
} from './views.js';

/** @param training Its `updateQualifications` is called when a change can alter who is qualified. */
export function createSopsRouter(dependencies, training) {
  const {config, knex, rateLimiter} = dependencies;
  const router = Router();

  /** Loads the SOP that the path names, and authorizes `action` on it. */
  async function authorizeSop({actor, params}, action) {
    const sop = await findSop(knex, params.id);
    return {sop, member: authorize(actor, action, sop)};
  }

  async function fetchSop(actor, id) {
    const sop = await findSop(knex, id);
    authorize(actor, 'readSops', sop);
    return describeSop(dependencies, actor, sop);
  }

  /** Runs `changeSop(transaction)`, and updates the SOP's qualifications in the same transaction. */
  function changeWithQualifications({id, workspaceId}, changeSop) {
    return knex.transaction(async (transaction) => {
      await lockWorkspace(transaction, workspaceId);
      await changeSop(transaction);
      await training.updateQualifications(transaction, {workspaceId, sopIds: [id]});
    });
  }

  /** A handler that calls `changeSop(knex, member, sopId, body)`, and replies with the SOP. */
  function createEditHandler(changeSop, affectsQualifications = () => false) {
    return async (request, response) => {
      const {sop, member} = await authorizeSop(request, 'editSops');
      const body = request.body ?? {};
      const applyChange = (database) => changeSop(database, member, sop.id, body);
      await (affectsQualifications(body) ? changeWithQualifications(sop, applyChange) : applyChange(knex));
      response.json(await fetchSop(request.actor, sop.id));
    };
  }

  router.get('/sops', async ({actor, query}, response) => {
    const member = authorizeWorkspace(actor, 'readSops');
    const {rows, nextCursor} = await listSops(knex, member.workspaceId, query);
    response.json({items: rows.map((sop) => serializeSopSummary(config, sop, createMemberGrant(member))), nextCursor});
  });

  router.post('/sops', async ({actor, body}, response) => {
    await createSop(knex, authorizeWorkspace(actor, 'editSops'), body);
    response.status(201).json(await fetchSop(actor, body.id));
  });

  router.get('/sops/:id', async ({actor, params}, response) => {
    response.json(await fetchSop(actor, params.id));
  });

  router.patch(
    '/sops/:id',
    createEditHandler(editSop, (body) => 'validityMonths' in body),
  );
  router.put('/sops/:id/steps', createEditHandler(editSop));
  router.put('/sops/:id/tags', createEditHandler(setSopTags));
  router.post('/sops/:id/submit', createEditHandler(submitSop));
  router.post('/sops/:id/return', createEditHandler(returnSop));
  router.post(
    '/sops/:id/review',
    createEditHandler(reviewSop, () => true),
  );

  router.delete('/sops/:id', async (request, response) => {
    const {sop} = await authorizeSop(request, 'deleteSop');
    await deleteSop(knex, request.actor, sop);
    response.status(204).end();
  });

  router.post('/sops/:id/archive', async (request, response) => {
    const {sop} = await authorizeSop(request, 'archiveSops');
    await changeWithQualifications(sop, (transaction) => archiveSop(transaction, sop.id));
    response.json(await fetchSop(request.actor, sop.id));
  });

  router.delete('/sops/:id/archive', async (request, response) => {
    const {sop} = await authorizeSop(request, 'archiveSops');
    await changeWithQualifications(sop, (transaction) => unarchiveSop(transaction, sop.id));
    response.json(await fetchSop(request.actor, sop.id));
  });

  router.get('/sops/:id/frames', async (request, response) => {
    const {sop, member} = await authorizeSop(request, 'readSops');
    const {getFrameUrl} = createMediaUrls(config, await findVideo(knex, sop.videoId), createMemberGrant(member));
    const items = (sop.frameSecs ?? []).map((timeSec) => ({timeSec, url: getFrameUrl(timeSec)}));
    response.json({items, nextCursor: null});
  });

  router.post('/sops/:id/regenerate', async (request, response) => {
    const {sop, member} = await authorizeSop(request, 'editSops');
    await rateLimiter.consume('reprocessingPerWorkspace', sop.workspaceId);
    await regenerateSop(knex, member, sop.id);
    response.status(202).json(await fetchSop(request.actor, sop.id));
  });

  router.post('/outlines/preview', ({actor, body}, response) => {
    authorizeWorkspace(actor, 'editSops');
    response.json(parseOutline(body.outline));
  });

  router.post('/sops/:id/outline', async (request, response) => {
    const {sop, member} = await authorizeSop(request, 'editSops');
    await rateLimiter.consume('reprocessingPerWorkspace', sop.workspaceId);
    await applyOutline(knex, member, sop.id, request.body);
    response.status(202).json(await fetchSop(request.actor, sop.id));
  });

  router.post('/sops/:id/replacements', async (request, response) => {
    const {sop, member} = await authorizeSop(request, 'editSops');
    if (!(await knex('uploads').where({id: request.body.id}).first('id'))) {
      await rateLimiter.consume('uploadsPerParent', sop.id);
    }
    response.status(201).json(serializeUpload(await createReplacement(knex, member, sop.id, request.body)));
  });

  router.get('/sops/:id/revisions', async (request, response) => {
    const {sop} = await authorizeSop(request, 'readSops');
    const {rows, nextCursor} = await listRevisions(knex, sop.id, request.query);
    response.json({items: rows.map(serializeRevisionSummary), nextCursor});
  });

  router.get('/sops/:id/revisions/:revision', async (request, response) => {
    const {sop, member} = await authorizeSop(request, 'readSops');
    const revision = await getRevision(knex, sop.id, Number(request.params.revision));
    const video = await findVideo(knex, revision.videoId);
    response.json(serializeRevision(revision, video, createMediaUrls(config, video, createMemberGrant(member))));
  });

  router.post('/sops/:id/revisions/:revision/restore', async (request, response) => {
    const {sop, member} = await authorizeSop(request, 'editSops');
    await restoreRevision(knex, member, sop.id, {...request.body, revision: Number(request.params.revision)});
    response.json(await fetchSop(request.actor, sop.id));
  });

  router.post('/sops/:id/share', async (request, response) => {
    const {sop} = await authorizeSop(request, 'editSops');
    response.json({url: getSopShareUrl(config, await shareSop(knex, sop.id))});
  });

  router.post('/sops/:id/share/rotate', async (request, response) => {
    const {sop} = await authorizeSop(request, 'editSops');
    response.json({url: getSopShareUrl(config, await shareSop(knex, sop.id, {shouldRotate: true}))});
  });

  router.delete('/sops/:id/share', async (request, response) => {
    const {sop} = await authorizeSop(request, 'editSops');
    await stopSharingSop(knex, sop.id);
    response.status(204).end();
  });

  return router;
}
