import {createHash, createHmac, timingSafeEqual} from 'node:crypto';
import {nanoid} from 'nanoid';

const LINK_TOKEN_PATTERN = /^[\w-]{21}$/;

/** The token of a share, result or invite link: 21 random characters. */
export function createLinkToken() {
  return nanoid();
}

export function isLinkToken(text) {
  return LINK_TOKEN_PATTERN.test(text);
}

/** The token of a session or sign-in link. Only its hash is stored. */
export function createSecretToken() {
  return nanoid(43);
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

/** @param {string[]} values The first names the purpose, so that a signature is valid for that purpose only. */
export function signValues(signingSecret, values) {
  return createHmac('sha256', signingSecret).update(JSON.stringify(values)).digest('base64url');
}

export function areTokensEqual(first, second) {
  return timingSafeEqual(Buffer.from(hashToken(first)), Buffer.from(hashToken(second)));
}
