import {Router} from 'express';
import {requireFound} from '../../../base/errors.js';
import {authorize, authorizeWorkspace} from '../../workspaces/authorization.js';
import {deleteTag, describeTags, findTag, getTagShareUrl, renameTag, shareTag, stopSharingTag} from './tags.js';

export function createTagsRouter(dependencies) {
  const {config, knex} = dependencies;
  const router = Router();

  /** Loads the tag that the path names. Whoever may edit and share SOPs may do the same with tags. */
  async function authorizeTag({actor, params}) {
    const tag = await findTag(knex, params.id);
    authorize(actor, 'editSops', tag);
    return tag;
  }

  router.get('/tags', async ({actor}, response) => {
    const {workspaceId} = authorizeWorkspace(actor, 'readSops');
    response.json({items: await describeTags(dependencies, {workspaceId}), nextCursor: null});
  });

  router.patch('/tags/:id', async (request, response) => {
    const tag = await authorizeTag(request);
    await renameTag(knex, tag, request.body.name);
    const [renamedTag] = await describeTags(dependencies, {id: tag.id});
    response.json(requireFound(renamedTag, `tag ${tag.id}`));
  });

  router.delete('/tags/:id', async (request, response) => {
    await deleteTag(knex, await authorizeTag(request));
    response.status(204).end();
  });

  router.post('/tags/:id/share', async (request, response) => {
    const {id} = await authorizeTag(request);
    response.json({url: getTagShareUrl(config, await shareTag(knex, id))});
  });

  router.post('/tags/:id/share/rotate', async (request, response) => {
    const {id} = await authorizeTag(request);
    response.json({url: getTagShareUrl(config, await shareTag(knex, id, {shouldRotate: true}))});
  });

  router.delete('/tags/:id/share', async (request, response) => {
    const {id} = await authorizeTag(request);
    await stopSharingTag(knex, id);
    response.status(204).end();
  });

  return router;
}
