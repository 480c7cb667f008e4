import {Router} from 'express';
import {getClientAddress} from '../../../base/http/clientAddress.js';
import {LANGUAGES} from '../../../base/mail/strings.js';
import {describeUser, findOrCreateUser} from '../users.js';
import {normalizeEmail} from '../../../base/emailAddress.js';
import {resetPasswordLimits, verifyPassword} from './passwords.js';
import {createSession, deleteSession} from './sessions.js';
import {consumeSignInCode, sendSignInCode} from './signInCodes.js';

export function createAuthRouter(dependencies) {
  const {knex, rateLimiter} = dependencies;
  const router = Router();

  router.post('/auth/link', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    const language = request.body.language ?? (request.acceptsLanguages(LANGUAGES) || LANGUAGES[0]);
    const ipAddress = getClientAddress(request);
    await rateLimiter.consume('signInMailPerEmail', email);
    try {
      await rateLimiter.consume('signInMailPerAddress', ipAddress);
      await sendSignInCode(dependencies, {email, language, isPasswordReset: request.body.isPasswordReset});
    } catch (error) {
      // No mail was sent. An SMTP outage must leave neither the user nor the site locked out once it ends.
      await rateLimiter.refund('signInMailPerEmail', email);
      if (error.code === 'mail_unavailable') {
        await rateLimiter.refund('signInMailPerAddress', ipAddress);
      }
      throw error;
    }
    response.status(202).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const {email, code, linkToken} = request.body;
    const proof = linkToken === undefined ? {email: normalizeEmail(email), code} : {linkToken};
    const ipAddress = getClientAddress(request);
    await rateLimiter.consume('signInPerAddress', ipAddress);
    const {isPasswordReset, ...account} = await consumeSignInCode(dependencies, proof);
    const user = await findOrCreateUser(dependencies, account);
    await rateLimiter.reset('signInMailPerEmail', user.email);
    await resetPasswordLimits(rateLimiter, {email: user.email, ipAddress});
    const token = await createSession(knex, user.id, {isEmailVerified: true});
    response.json({token, user: await describeUser(knex, {userId: user.id}), isPasswordReset});
  });

  router.post('/auth/login', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    const user = await verifyPassword(dependencies, {
      email,
      password: request.body.password,
      ipAddress: getClientAddress(request),
    });
    const token = await createSession(knex, user.id);
    response.json({token, user: await describeUser(knex, {userId: user.id})});
  });

  router.post('/auth/logout', async (request, response) => {
    await deleteSession(knex, request.session);
    response.status(204).end();
  });

  return router;
}
