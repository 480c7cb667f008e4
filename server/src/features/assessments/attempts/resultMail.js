import {enqueueJob} from '../../../base/jobs/queue.js';
import {isRecipientRefused} from '../../../base/mail/mailer.js';
import {renderScoredMail, renderUnscoredMail} from '../../../base/mail/messages.js';
import {listRolesWith} from '../../workspaces/authorization.js';
import {selectMembers} from '../../workspaces/members.js';
import {findAttempt} from './queries.js';

// With the queue's backoff, these attempts span about a day.
const MAX_MAIL_ATTEMPTS = 14;

export function enqueueResultMail(transaction, attemptId) {
  return enqueueJob(transaction, 'sendResultMail', {attemptId}, {maxAttempts: MAX_MAIL_ATTEMPTS});
}

function renderResultMail(attempt, language) {
  return (attempt.status === 'scored' ? renderScoredMail : renderUnscoredMail)(language, attempt);
}

/** The assessment's creator while they may see results, otherwise the longest-standing member who may. */
async function findRecipient(knex, {workspaceId, assessmentId}) {
  const {creatorId} = await knex('assessments').where({id: assessmentId}).first('creatorId');
  const managers = await selectMembers(knex, workspaceId).whereIn('role', listRolesWith('manageTraining'));
  return managers.find((member) => member.userId === creatorId) ?? managers[0];
}

/**
 * The `sendResultMail` task. Nothing is sent for an attempt that was deleted or confirmed, whose upload was refused, or
 * that the daily digest reports.
 */
export async function sendResultMail({knex, mailer}, attemptId) {
  const attempt = await findAttempt(knex, attemptId);
  if (!attempt?.toReview || attempt.isInDigest) {
    return;
  }
  const {email, language} = await findRecipient(knex, attempt);
  try {
    await mailer.send(email, renderResultMail(attempt, language));
  } catch (error) {
    if (!isRecipientRefused(error)) {
      throw error;
    }
  }
}
