import {isLinkToken} from '../../base/tokens.js';
import {findShownSop} from './queries.js';
import {describeShownSop} from './views.js';

/** What the holder of an SOP's link may see, or null when `token` is unknown or revoked. */
export async function findSharedSop(dependencies, token) {
  const sop = isLinkToken(token) && (await findShownSop(dependencies.knex, {shareToken: token}));
  return sop ? describeShownSop(dependencies, sop, {type: 'sop', id: sop.id, token}) : null;
}
