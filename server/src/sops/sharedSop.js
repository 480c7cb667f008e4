import {isLinkToken} from '../auth/tokens.js';
import {formatTimestamp} from '../database/rows.js';
import {selectSops} from './queries.js';
import {describeSopContent} from './views.js';

/** What the holder of an SOP's link may see, or null when `token` is unknown or revoked. */
export async function findSharedSop(dependencies, token) {
  const sop = isLinkToken(token) && (await selectSops(dependencies.knex).where({shareToken: token}).first());
  if (!sop) {
    return null;
  }
  return {
    ...(await describeSopContent(dependencies, sop, {type: 'sop', id: sop.id, token})),
    reviewedBy: sop.reviewedBy,
    updatedAt: formatTimestamp(sop.updatedAt),
  };
}
