import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {hashToken} from '../tokens.js';
import {ApiError} from '../errors.js';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;

// A whole site can share one IP address, so the limits per address are far above those per account. They are
// also counted last, so that one person's refused requests use up nothing of the site's.
export const RATE_LIMITS = {
  signInMailPerEmail: {points: 5, duration: 15 * MINUTE_SEC},
  signInMailPerAddress: {points: 300, duration: 15 * MINUTE_SEC},
  signInPerAddress: {points: 1000, duration: 15 * MINUTE_SEC},
  passwordPerEmailAndAddress: {points: 10, duration: 15 * MINUTE_SEC},
  passwordPerEmail: {points: 100, duration: HOUR_SEC},
  reprocessingPerWorkspace: {points: 30, duration: HOUR_SEC},
  invitationsPerWorkspace: {points: 100, duration: HOUR_SEC},
  invitationsPerWorkspaceAndEmail: {points: 5, duration: HOUR_SEC},
  linkMailsPerWorkspace: {points: 2000, duration: 24 * HOUR_SEC},
  uploadsPerParent: {points: 20, duration: HOUR_SEC},
};

/** Counters in PostgreSQL, shared by all API processes. Call it outside a transaction: it takes its own connection. */
export function createRateLimiter(knex) {
  const getLimiter = (limitName) =>
    new RateLimiterPostgres({
      ...RATE_LIMITS[limitName],
      keyPrefix: limitName,
      storeClient: knex,
      storeType: 'knex',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });

  return {
    /** Counts `count` uses of `key`, and throws `rate_limited` past the limit. */
    async consume(limitName, key, count = 1) {
      try {
        await getLimiter(limitName).consume(hashToken(key), count);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const {points, duration} = RATE_LIMITS[limitName];
        const retryAfterSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ApiError('rate_limited', `${limitName} allows ${points} requests in ${duration} s`, {retryAfterSec});
      }
    },

    async refund(limitName, key) {
      await getLimiter(limitName).reward(hashToken(key));
    },

    async reset(limitName, key) {
      await getLimiter(limitName).delete(hashToken(key));
    },
  };
}

export async function deleteExpiredRateLimits(knex) {
  await knex('rateLimits').where('expire', '<', Date.now()).delete();
}
