import {Router} from 'express';
import {ACCOUNT_GRANT, createMediaUrls} from '../videos/mediaUrls.js';
import {findVideo} from '../videos/videos.js';
import {getOwnedSop, getRevision, listRevisions, listSops} from './queries.js';
import {editSop, restoreRevision, reviewSop} from './revisions.js';
import {createSop, deleteSop, regenerateSop, shareSop, stopSharingSop} from './sops.js';
import {
  describeSop,
  getSopShareUrl,
  serializeRevision,
  serializeRevisionSummary,
  serializeSopSummary,
} from './views.js';

export function createSopsRouter(dependencies) {
  const {config, knex, rateLimiter} = dependencies;
  const router = Router();

  async function getOwnedVideo(user, sopId) {
    const sop = await getOwnedSop(knex, user.id, sopId);
    return findVideo(knex, sop.videoId);
  }

  async function handleEdit({user, params, body}, response) {
    await editSop(knex, user.id, params.id, body);
    response.json(await describeSop(dependencies, user.id, params.id));
  }

  router.get('/sops', async ({user, query}, response) => {
    const {rows, nextCursor} = await listSops(knex, user.id, query);
    response.json({items: rows.map((sop) => serializeSopSummary(config, sop)), nextCursor});
  });

  router.post('/sops', async ({user, body}, response) => {
    await createSop(knex, user.id, body);
    response.status(201).json(await describeSop(dependencies, user.id, body.id));
  });

  router.get('/sops/:id', async ({user, params}, response) => {
    response.json(await describeSop(dependencies, user.id, params.id));
  });

  router.patch('/sops/:id', handleEdit);
  router.put('/sops/:id/steps', handleEdit);

  router.delete('/sops/:id', async ({user, params}, response) => {
    await deleteSop(knex, user.id, params.id);
    response.status(204).end();
  });

  router.get('/sops/:id/frames', async ({user, params}, response) => {
    const video = await getOwnedVideo(user, params.id);
    const {getFrameUrl} = createMediaUrls(config, video, ACCOUNT_GRANT);
    const items = (video?.frameSecs ?? []).map((timeSec) => ({timeSec, url: getFrameUrl(timeSec)}));
    response.json({items, nextCursor: null});
  });

  router.post('/sops/:id/review', async ({user, params, body = {}}, response) => {
    await reviewSop(knex, user, params.id, body);
    response.json(await describeSop(dependencies, user.id, params.id));
  });

  router.post('/sops/:id/regenerate', async ({user, params}, response) => {
    await rateLimiter.consume('reprocessingPerUser', user.id);
    await regenerateSop(knex, user.id, params.id);
    response.status(202).json(await describeSop(dependencies, user.id, params.id));
  });

  router.get('/sops/:id/revisions', async ({user, params, query}, response) => {
    const sop = await getOwnedSop(knex, user.id, params.id);
    const {rows, nextCursor} = await listRevisions(knex, sop.id, query);
    response.json({items: rows.map(serializeRevisionSummary), nextCursor});
  });

  router.get('/sops/:id/revisions/:revision', async ({user, params}, response) => {
    const mediaUrls = createMediaUrls(config, await getOwnedVideo(user, params.id), ACCOUNT_GRANT);
    response.json(serializeRevision(await getRevision(knex, params.id, Number(params.revision)), mediaUrls));
  });

  router.post('/sops/:id/revisions/:revision/restore', async ({user, params, body}, response) => {
    await restoreRevision(knex, user.id, params.id, {...body, revision: Number(params.revision)});
    response.json(await describeSop(dependencies, user.id, params.id));
  });

  router.post('/sops/:id/share', async ({user, params}, response) => {
    response.json({url: getSopShareUrl(config, await shareSop(knex, user.id, params.id))});
  });

  router.post('/sops/:id/share/rotate', async ({user, params}, response) => {
    response.json({url: getSopShareUrl(config, await shareSop(knex, user.id, params.id, {shouldRotate: true}))});
  });

  router.delete('/sops/:id/share', async ({user, params}, response) => {
    await stopSharingSop(knex, user.id, params.id);
    response.status(204).end();
  });

  return router;
}
