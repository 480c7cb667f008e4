import {ApiError} from '../../base/errors.js';
import {enqueueMail} from '../../base/mail/mailJob.js';
import {renderPersonalLinkMail} from '../../base/mail/trainingMessages.js';
import {getGroupIds} from './groups.js';
import {filterTrainees, getTrainees} from './queries.js';

const MAX_MAIL_COUNT = 500;
const MIN_MAIL_INTERVAL_MS = 10 * 60 * 1000;

export function getPersonalUrl(config, linkToken) {
  return linkToken && `${config.publicUrl}/t/${linkToken}`;
}

async function listRecipients(knex, workspaceId, {traineeIds = [], groupId}) {
  const trainees = await getTrainees(knex, workspaceId, traineeIds);
  if (groupId) {
    await getGroupIds(knex, workspaceId, [groupId]);
    const members = knex('trainees').where({workspaceId, isActive: true}).whereNotIn('id', traineeIds);
    trainees.push(...(await members.modify(filterTrainees, {groupId})));
  }
  return trainees;
}

/** Mails each trainee their personal link, in their language or else in the sender's `language`. */
export async function mailPersonalLinks({config, knex, rateLimiter}, sender, {language, ...recipients}) {
  const trainees = await listRecipients(knex, sender.workspaceId, recipients);
  const cutoffDate = new Date(Date.now() - MIN_MAIL_INTERVAL_MS);
  const isMailable = ({email, linkToken, linkMailedAt}) => email && linkToken && linkMailedAt < cutoffDate;
  const ids = trainees.filter(isMailable).map(({id}) => id);
  if (ids.length > MAX_MAIL_COUNT) {
    throw new ApiError('too_many_trainees', `${ids.length} mails exceed the limit of ${MAX_MAIL_COUNT} a request`);
  }
  await rateLimiter.consume('linkMailsPerWorkspace', sender.workspaceId, ids.length);
  await knex.transaction(async (transaction) => {
    const rows = await transaction('trainees').whereIn('id', ids).update({linkMailedAt: transaction.fn.now()}, '*');
    for (const trainee of rows.filter(({email, linkToken}) => email && linkToken)) {
      const details = {
        name: trainee.name,
        senderName: sender.displayName,
        url: getPersonalUrl(config, trainee.linkToken),
      };
      await enqueueMail(transaction, trainee.email, renderPersonalLinkMail(trainee.language ?? language, details));
    }
  });
  return {sentCount: ids.length, skippedCount: trainees.length - ids.length};
}
