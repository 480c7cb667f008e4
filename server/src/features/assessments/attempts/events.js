import {formatTimestamp} from '../../../base/database/rows.js';

/**
 * Adds to an attempt's history, under the name that `member` has now.
 * @param {{type: string, stepId?: string, previousVerdict?: string, verdict?: string}} event
 */
export async function recordEvent(transaction, attemptId, member, event) {
  await transaction('attemptEvents').insert({attemptId, userId: member.userId, userName: member.displayName, ...event});
}

/** The OpenAPI `AttemptEvent` of each change to the attempt, newest first. */
export async function listEvents(knex, attemptId) {
  const rows = await knex('attemptEvents')
    .where({attemptId})
    .orderBy('sequence', 'desc')
    .select('type', 'stepId', 'previousVerdict', 'verdict', 'userId', 'userName', 'createdAt');
  return rows.map((row) => ({...row, createdAt: formatTimestamp(row.createdAt)}));
}
