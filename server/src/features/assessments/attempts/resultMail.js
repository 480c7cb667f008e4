import {enqueueJob} from '../../../base/jobs/queue.js';
import {isRecipientRefused} from '../../../base/mail/mailer.js';
import {renderScoredMail, renderUnscoredMail} from '../../../base/mail/messages.js';
import {selectAttempts} from './queries.js';

// With the queue's backoff, these attempts span about a day.
const MAX_MAIL_ATTEMPTS = 14;

export function enqueueResultMail(transaction, attemptId) {
  return enqueueJob(transaction, 'sendResultMail', {attemptId}, {maxAttempts: MAX_MAIL_ATTEMPTS});
}

/** Nothing is sent for an attempt that was deleted or confirmed meanwhile, or whose upload was refused. */
function renderResultMail(attempt) {
  if (!attempt?.toReview) {
    return null;
  }
  return (attempt.status === 'scored' ? renderScoredMail : renderUnscoredMail)(attempt.language, attempt);
}

/** The `sendResultMail` task. */
export async function sendResultMail({knex, logger, mailer}, attemptId) {
  const attempt = await selectAttempts(knex)
    .join('users', 'users.id', 'attempts.ownerId')
    .where('attempts.id', attemptId)
    .first('users.email', 'users.language');
  const message = renderResultMail(attempt);
  if (!message) {
    return;
  }
  try {
    await mailer.send(attempt.email, message);
  } catch (error) {
    if (!isRecipientRefused(error)) {
      throw error;
    }
    logger.warn({attemptId, responseCode: error.responseCode}, "the SMTP server refused the manager's address");
  }
}
