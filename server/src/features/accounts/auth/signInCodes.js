import {randomInt} from 'node:crypto';
import {ApiError} from '../../../base/errors.js';
import {isRecipientRefused} from '../../../base/mail/mailer.js';
import {renderSignInMail} from '../../../base/mail/messages.js';
import {areTokensEqual, createSecretToken, hashToken, signValues} from '../../../base/tokens.js';

const CODE_LENGTH = 8;
const LIFETIME_MINUTES = 15;
export const MAX_CODE_ATTEMPTS = 5;

// Keyed, because an unkeyed hash of 8 digits can be reversed by trying them all.
function hashCode(config, email, code) {
  return signValues(config.signingSecret, ['sign-in code', email, code]);
}

/** Mails a new code and link. Earlier ones stay valid, since mail can arrive late or out of order. */
export async function sendSignInCode({config, knex, mailer}, {email, language, isPasswordReset = false}) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const linkToken = createSecretToken();
  const linkTokenHash = hashToken(linkToken);
  await knex('signInCodes').insert({
    linkTokenHash,
    email,
    codeHash: hashCode(config, email, code),
    language,
    isPasswordReset,
    expiresAt: knex.raw('now() + make_interval(mins => ?)', [LIFETIME_MINUTES]),
  });
  const url = `${config.publicUrl}/a/${linkToken}`;
  try {
    await mailer.sendInteractively(email, renderSignInMail(language, {code, url, lifetimeMinutes: LIFETIME_MINUTES}));
  } catch (error) {
    await knex('signInCodes').where({linkTokenHash}).delete();
    if (isRecipientRefused(error)) {
      throw new ApiError('invalid_request', `the SMTP server refused email with status ${error.responseCode}`);
    }
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the mail');
  }
}

function selectUnexpiredCodes(knex) {
  return knex('signInCodes').where('expiresAt', '>', knex.fn.now());
}

/**
 * Counts an attempt against each of the address's codes, and returns the one that matches.
 * Throws `code_attempts_exhausted` when the address has codes and none has an attempt left.
 */
async function findByCode({config, knex}, email, typedCode) {
  const candidates = await selectUnexpiredCodes(knex)
    .where({email})
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .increment('attemptCount')
    .returning('*');
  const codeHash = hashCode(config, email, typedCode.replace(/[\s-]/g, ''));
  const match = candidates.find((candidate) => areTokensEqual(candidate.codeHash, codeHash));
  const hasAttemptsLeft = candidates.some(({attemptCount}) => attemptCount < MAX_CODE_ATTEMPTS);
  if (!match && !hasAttemptsLeft && (await selectUnexpiredCodes(knex).where({email}).first())) {
    throw new ApiError('code_attempts_exhausted', `every code of email was tried ${MAX_CODE_ATTEMPTS} times`);
  }
  return match;
}

/**
 * Spends a code or link token, and with it all others of the same address. Throws `invalid_code`.
 * @param {{email: string, code: string}|{linkToken: string}} proof
 * @returns {Promise<{email: string, language: string, isPasswordReset: boolean}>}
 */
export async function consumeSignInCode(dependencies, {email, code, linkToken}) {
  const {knex} = dependencies;
  const match =
    linkToken === undefined
      ? await findByCode(dependencies, email, code)
      : await selectUnexpiredCodes(knex)
          .where({linkTokenHash: hashToken(linkToken)})
          .first();
  // Of two concurrent requests, only one deletes the row.
  const deletedRows = match ? await knex('signInCodes').where({email: match.email}).delete(['linkTokenHash']) : [];
  if (!deletedRows.some((row) => row.linkTokenHash === match.linkTokenHash)) {
    throw new ApiError('invalid_code', 'code or linkToken is wrong, expired or already used');
  }
  return {email: match.email, language: match.language, isPasswordReset: match.isPasswordReset};
}

export async function deleteExpiredSignInCodes(knex) {
  await knex('signInCodes').where('expiresAt', '<=', knex.fn.now()).delete();
}
