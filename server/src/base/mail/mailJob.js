import {enqueueJob} from '../jobs/queue.js';
import {isRecipientRefused} from './mailer.js';

// With the queue's backoff, these attempts span about a day.
const MAX_ATTEMPTS = 14;

/** Sends `message` once `transaction` has committed, and outlasts an SMTP outage. */
export function enqueueMail(transaction, address, message) {
  return enqueueJob(transaction, 'sendMail', {address, message}, {maxAttempts: MAX_ATTEMPTS});
}

/** The `sendMail` task. */
export async function runMailJob({mailer}, {address, message}) {
  try {
    await mailer.send(address, message);
  } catch (error) {
    if (!isRecipientRefused(error)) {
      throw error;
    }
  }
}
