import {Router} from 'express';
import {LANGUAGES} from '../mail/strings.js';
import {describeUser, findOrCreateUser} from '../users/users.js';
import {normalizeEmail} from './email.js';
import {resetPasswordLimits, verifyPassword} from './passwords.js';
import {createSession, deleteSession} from './sessions.js';
import {consumeSignInCode, sendSignInCode} from './signInCodes.js';

export function createAuthRouter(dependencies) {
  const {knex, rateLimiter} = dependencies;
  const router = Router();

  router.post('/auth/link', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    const language = request.body.language ?? (request.acceptsLanguages(LANGUAGES) || LANGUAGES[0]);
    await rateLimiter.consume('signInMailPerAddress', request.ip);
    await rateLimiter.consume('signInMailPerEmail', email);
    try {
      await sendSignInCode(dependencies, {email, language});
    } catch (error) {
      // An SMTP outage must not leave the user locked out once it ends.
      await rateLimiter.refund('signInMailPerEmail', email);
      throw error;
    }
    response.status(202).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const {email, code, linkToken} = request.body;
    const proof = linkToken === undefined ? {email: normalizeEmail(email), code} : {linkToken};
    await rateLimiter.consume('signInPerAddress', request.ip);
    const user = await findOrCreateUser(knex, await consumeSignInCode(dependencies, proof));
    await rateLimiter.reset('signInMailPerEmail', user.email);
    await resetPasswordLimits(rateLimiter, {email: user.email, ipAddress: request.ip});
    const token = await createSession(knex, user.id, {isEmailVerified: true});
    response.json({token, user: await describeUser(knex, user.id)});
  });

  router.post('/auth/login', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    await rateLimiter.consume('signInPerAddress', request.ip);
    const user = await verifyPassword(dependencies, {email, password: request.body.password, ipAddress: request.ip});
    const token = await createSession(knex, user.id);
    response.json({token, user: await describeUser(knex, user.id)});
  });

  router.post('/auth/logout', async (request, response) => {
    await deleteSession(knex, request.session);
    response.status(204).end();
  });

  return router;
}
