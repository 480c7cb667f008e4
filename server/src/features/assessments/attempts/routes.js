import {Router} from 'express';
import {ApiError} from '../../../base/errors.js';
import {getRequestLanguage} from '../../../base/strings/translator.js';
import {createUploadToken} from '../../videos/uploads/uploadTokens.js';
import {createAttempt, deleteAttempt, retryAttempt, shareAttempt, stopSharingAttempt} from './attempts.js';
import {listOwnAttempts} from './queries.js';
import {confirmAttempt, reopenAttempt, scoreAttemptManually, updateAttempt} from './review.js';
import {describeAttempt, getResultShareUrl, serializeAttemptSummary, serializeOwnAttempt} from './views.js';

export function createAttemptsRouter(dependencies) {
  const {config, knex, rateLimiter} = dependencies;
  const router = Router();

  /** Replies with the attempt that the request's path names. */
  async function sendAttempt(response) {
    const {user, params} = response.req;
    const language = getRequestLanguage(response.req);
    response.json(await describeAttempt(dependencies, {userId: user.id, attemptId: params.id, language}));
  }

  router.get('/attempts', async ({user, query}, response) => {
    const {rows, nextCursor} = await listOwnAttempts(knex, user.id, query);
    response.json({items: rows.map(serializeOwnAttempt), nextCursor});
  });

  router.post('/attempts', async ({user, uploadToken, headers, body}, response) => {
    // With an expired session, the attempt would be missing from the trainee's own list.
    if (headers.authorization && !user && !uploadToken) {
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

  router.patch('/attempts/:id', async ({user, params, body}, response) => {
    await updateAttempt(knex, user, params.id, body);
    await sendAttempt(response);
  });

  router.delete('/attempts/:id', async ({user, params}, response) => {
    await deleteAttempt(knex, user.id, params.id);
    response.status(204).end();
  });

  router.post('/attempts/:id/confirm', async ({user, params}, response) => {
    await confirmAttempt(knex, user, params.id);
    await sendAttempt(response);
  });

  router.post('/attempts/:id/reopen', async ({user, params}, response) => {
    await reopenAttempt(knex, user, params.id);
    await sendAttempt(response);
  });

  router.post('/attempts/:id/manual-score', async ({user, params, body}, response) => {
    await scoreAttemptManually(knex, user, params.id, body.verdicts);
    await sendAttempt(response);
  });

  router.post('/attempts/:id/retry', async ({user, params}, response) => {
    await rateLimiter.consume('reprocessingPerUser', user.id);
    await retryAttempt(knex, user, params.id);
    await sendAttempt(response.status(202));
  });

  router.post('/attempts/:id/share', async ({user, params, body = {}}, response) => {
    response.json({url: getResultShareUrl(config, await shareAttempt(knex, user.id, params.id, body))});
  });

  router.post('/attempts/:id/share/rotate', async ({user, params}, response) => {
    const shareToken = await shareAttempt(knex, user.id, params.id, {shouldRotate: true});
    response.json({url: getResultShareUrl(config, shareToken)});
  });

  router.delete('/attempts/:id/share', async ({user, params}, response) => {
    await stopSharingAttempt(knex, user.id, params.id);
    response.status(204).end();
  });

  return router;
}
