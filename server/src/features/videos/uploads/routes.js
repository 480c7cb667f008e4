import {Router} from 'express';
import {authorizeDiscard, authorizeUpload, getAccessibleUpload} from './access.js';
import {appendBytes} from './chunks.js';
import {createChunkTracker} from './chunksInFlight.js';
import {deleteUpload, discardUpload} from './discard.js';
import {createUpload, serializeUpload} from './uploads.js';

export function createUploadsRouter(dependencies) {
  const {knex, rateLimiter} = dependencies;
  const router = Router();
  const trackChunk = createChunkTracker();

  router.post('/uploads', async ({actor, body}, response) => {
    await authorizeUpload(dependencies, actor, body);
    if (!(await knex('uploads').where({id: body.id}).first('id'))) {
      await rateLimiter.consume('uploadsPerParent', body.parentId.toLowerCase());
    }
    response.status(201).json(serializeUpload(await createUpload(knex, body)));
  });

  router.post('/uploads/discard', async ({actor, body}, response) => {
    await authorizeDiscard(dependencies, actor, body);
    await discardUpload(knex, body);
    response.status(204).end();
  });

  router.get('/uploads/:id', async ({actor, params}, response) => {
    response.json(serializeUpload(await getAccessibleUpload(dependencies, actor, params.id)));
  });

  router.delete('/uploads/:id', async ({actor, params}, response) => {
    await deleteUpload(knex, await getAccessibleUpload(dependencies, actor, params.id));
    response.status(204).end();
  });

  router.put('/uploads/:id', async (request, response) => {
    const {actor, params} = request;
    const upload = await getAccessibleUpload(dependencies, actor, params.id);
    trackChunk(upload.assetId, response);
    const offset = Number(request.get('Upload-Offset'));
    // The connection must outlive a refused chunk, or the client could not read the error.
    const source = request.iterator({destroyOnReturn: false});
    const shouldSkipStored = request.query.skipStored === true;
    const options = {offset, source, shouldSkipStored, senderId: actor.userId};
    response.json(serializeUpload(await appendBytes(dependencies, upload, options)));
  });

  return router;
}
