import {signValues} from '../../../base/tokens.js';

// A session token has no period.
const UPLOAD_TOKEN_PREFIX = 'upload.';

/** Derived rather than stored, so a repeated POST /attempts returns the same token, and it ends with the invite. */
export function createUploadToken(config, attemptId, inviteToken) {
  return UPLOAD_TOKEN_PREFIX + signValues(config.signingSecret, ['upload', attemptId, inviteToken]);
}

export function isUploadToken(token) {
  return token.startsWith(UPLOAD_TOKEN_PREFIX);
}
