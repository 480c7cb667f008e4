import {isLinkToken} from '../../base/tokens.js';
import {formatTimestamp} from '../../base/database/rows.js';
import {findSopWithVideo} from './queries.js';
import {describeSopContent} from './views.js';

/** What the holder of an SOP's link may see, or null when `token` is unknown or revoked. */
export async function findSharedSop(dependencies, token) {
  const sop = isLinkToken(token) && (await findSopWithVideo(dependencies.knex, {shareToken: token}));
  if (!sop) {
    return null;
  }
  return {
    ...(await describeSopContent(dependencies, sop, {type: 'sop', id: sop.id, token})),
    reviewedBy: sop.reviewedBy,
    updatedAt: formatTimestamp(sop.updatedAt),
  };
}
