import {Router} from 'express';
import {ApiError} from '../../../base/errors.js';
import {getRequestLanguage} from '../../../base/strings/translator.js';
import {createUploadToken} from '../../videos/uploads/uploadTokens.js';
import {authorize} from '../../workspaces/authorization.js';
import {createAttempt, deleteAttempt, retryAttempt, shareAttempt, stopSharingAttempt} from './attempts.js';
import {findAttempt, listOwnAttempts} from './queries.js';
import {confirmAttempt, reopenAttempt, scoreAttemptManually, updateAttempt} from './review.js';
import {describeAttempt, getResultShareUrl, serializeAttemptSummary, serializeOwnAttempt} from './views.js';

export function createAttemptsRouter(dependencies) {
  const {config, knex, rateLimiter} = dependencies;
  const router = Router();

  /** Authorizes the actor to manage the attempt, and returns their membership. */
  async function authorizeAttempt(actor, id) {
    return authorize(actor, 'manageTraining', await findAttempt(knex, id));
  }

  /** Replies with the attempt that the request's path names. */
  async function sendAttempt(response) {
    const {actor, params} = response.req;
    const attempt = await findAttempt(knex, params.id);
    authorize(actor, 'readAttempt', attempt);
    response.json(await describeAttempt(dependencies, {actor, attempt, language: getRequestLanguage(response.req)}));
  }

  router.get('/attempts', async ({user, query}, response) => {
    const {rows, nextCursor} = await listOwnAttempts(knex, user.id, query);
    response.json({items: rows.map(serializeOwnAttempt), nextCursor});
  });

  router.post('/attempts', async ({actor, user, headers, body}, response) => {
    // With an expired session, the attempt would be missing from the trainee's own list.
    if (headers.authorization && !user && !actor.uploadToken) {
      throw new ApiError('unauthenticated', 'the session token is invalid or expired');
    }
    const attempt = await createAttempt(knex, body, user?.id);
    response.status(201).json({
      ...serializeAttemptSummary(attempt),
      uploadToken: createUploadToken(config, attempt.id, body.inviteToken),
    });
  });

  router.get('/attempts/:id', async (_request, response) => {
    await sendAttempt(response);
  });

  router.patch('/attempts/:id', async ({actor, params, body}, response) => {
    const manager = await authorizeAttempt(actor, params.id);
    await updateAttempt(knex, manager, params.id, body);
    await sendAttempt(response);
  });

  router.delete('/attempts/:id', async ({actor, params}, response) => {
    await authorizeAttempt(actor, params.id);
    await deleteAttempt(knex, params.id);
    response.status(204).end();
  });

  router.post('/attempts/:id/confirm', async ({actor, params}, response) => {
    const manager = await authorizeAttempt(actor, params.id);
    await confirmAttempt(knex, manager, params.id);
    await sendAttempt(response);
  });

  router.post('/attempts/:id/reopen', async ({actor, params}, response) => {
    const manager = await authorizeAttempt(actor, params.id);
    await reopenAttempt(knex, manager, params.id);
    await sendAttempt(response);
  });

  router.post('/attempts/:id/manual-score', async ({actor, params, body}, response) => {
    const manager = await authorizeAttempt(actor, params.id);
    await scoreAttemptManually(knex, manager, params.id, body.verdicts);
    await sendAttempt(response);
  });

  router.post('/attempts/:id/retry', async ({actor, params}, response) => {
    const manager = await authorizeAttempt(actor, params.id);
    await rateLimiter.consume('reprocessingPerWorkspace', manager.workspaceId);
    await retryAttempt(knex, manager, params.id);
    await sendAttempt(response.status(202));
  });

  router.post('/attempts/:id/share', async ({actor, params, body = {}}, response) => {
    await authorizeAttempt(actor, params.id);
    response.json({url: getResultShareUrl(config, await shareAttempt(knex, params.id, body))});
  });

  router.post('/attempts/:id/share/rotate', async ({actor, params}, response) => {
    await authorizeAttempt(actor, params.id);
    const shareToken = await shareAttempt(knex, params.id, {shouldRotate: true});
    response.json({url: getResultShareUrl(config, shareToken)});
  });

  router.delete('/attempts/:id/share', async ({actor, params}, response) => {
    await authorizeAttempt(actor, params.id);
    await stopSharingAttempt(knex, params.id);
    response.status(204).end();
  });

  return router;
}
