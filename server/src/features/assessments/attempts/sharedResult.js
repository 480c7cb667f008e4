import {isLinkToken} from '../../../base/tokens.js';
import {selectAttempts} from './queries.js';
import {describeResult} from './views.js';

/** What the holder of a result link may see, or null when `token` is unknown or revoked. */
export async function findSharedResult(dependencies, token, language = 'en') {
  const attempt =
    isLinkToken(token) && (await selectAttempts(dependencies.knex).where('attempts.shareToken', token).first());
  if (!attempt) {
    return null;
  }
  const grant = attempt.includeMedia ? {type: 'result', id: attempt.id, token} : null;
  return describeResult(dependencies, attempt, {referenceGrant: grant, traineeGrant: grant, language});
}
