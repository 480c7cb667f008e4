import {prepareStatement} from '../../../base/database/prepareStatement.js';
import {createSecretToken, hashToken} from '../../../base/tokens.js';
import {MEMBERSHIPS_COLUMN} from '../../workspaces/actors.js';

const SESSION_IDLE_TIMEOUT = '30 days';
// Recording each use would turn every read into a write.
const LAST_USE_RESOLUTION = '1 hour';
const EMAIL_VERIFICATION_LIFETIME = '15 minutes';

/** @returns {Promise<string>} The bearer token. */
export async function createSession(knex, userId, {isEmailVerified = false} = {}) {
  const token = createSecretToken();
  const emailVerifiedAt = isEmailVerified ? knex.fn.now() : null;
  await knex('sessions').insert({tokenHash: hashToken(token), userId, emailVerifiedAt});
  return token;
}

/** Finds the unexpired session of `token` and extends it. Returns `{user, session}` or null. */
export async function resumeSession(knex, token) {
  const tokenHash = hashToken(token);
  const query = knex.raw(
    `select id, email, display_name, language, password_hash, ${MEMBERSHIPS_COLUMN},
       last_used_at < now() - ?::interval as is_last_use_stale,
       coalesce(email_verified_at > now() - ?::interval, false) as has_fresh_code
     from sessions join users on users.id = user_id
     where token_hash = ? and last_used_at > now() - ?::interval`,
    [LAST_USE_RESOLUTION, EMAIL_VERIFICATION_LIFETIME, tokenHash, SESSION_IDLE_TIMEOUT],
  );
  const {rows} = await prepareStatement(query);
  if (rows.length === 0) {
    return null;
  }
  const {isLastUseStale, hasFreshCode, ...user} = rows[0];
  if (isLastUseStale) {
    await knex('sessions').where({tokenHash}).update({lastUsedAt: knex.fn.now()});
  }
  return {user, session: {tokenHash, hasFreshCode}};
}

export async function deleteSession(knex, {tokenHash}) {
  await knex('sessions').where({tokenHash}).delete();
}

/** After a password change: revokes the user's other sessions, and spends this one's e-mail verification. */
export async function keepOnlySession(knex, userId, {tokenHash}) {
  await knex('sessions').where({userId}).whereNot({tokenHash}).delete();
  await knex('sessions').where({tokenHash}).update({emailVerifiedAt: null});
}

export async function deleteExpiredSessions(knex) {
  await knex('sessions').whereRaw('last_used_at <= now() - ?::interval', [SESSION_IDLE_TIMEOUT]).delete();
}
