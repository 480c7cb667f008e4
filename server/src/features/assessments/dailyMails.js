// Once a day, in the morning of its time zone, a workspace sends its trainees their reminders and its managers a digest.
import {groupRows} from '../../base/database/rows.js';
import {addToDate, getLocalDate, getLocalHour, getStartOfDay} from '../../base/dates.js';
import {enqueueMail} from '../../base/mail/mailJob.js';
import {renderDigestMail, renderReminderMail} from '../../base/mail/trainingMessages.js';
import {getPersonalUrl} from '../trainees/links.js';
import {listRolesWith} from '../workspaces/authorization.js';
import {selectMembers} from '../workspaces/members.js';
import {selectQualifications} from './qualifications/queries.js';
import {countAttention, listAttention, MAX_ATTENTION_COUNT} from './reports/attention.js';

export const MAIL_CHECK_INTERVAL_MS = 5 * 60 * 1000;

const MAIL_HOUR = 8;
const REMINDER_DAY_COUNT = 3;
const DIGEST_ITEM_COUNT = 10;
const DIGEST_SECTIONS = {toReview: 'to_review', overdue: 'overdue', retraining: 'retraining'};

/** Each due date gets one reminder before it and one after. A trainee gets all of the day's in one mail. */
async function enqueueReminders(transaction, config, workspaceId, today) {
  const items = await selectQualifications(transaction, today)
    .leftJoin('users', 'users.id', 'assessments.creatorId')
    .where({'qualifications.workspaceId': workspaceId, 'qualifications.isActive': true})
    .whereNotNull('qualifications.dueDay')
    .where('qualifications.dueOn', '<=', addToDate(today, {days: REMINDER_DAY_COUNT}))
    .whereRaw("(last_reminder is null or (last_reminder = 'before' and qualifications.due_on < ?))", [today])
    .whereRaw('trainees.email is not null and link_token is not null')
    .orderBy(['qualifications.dueOn', 'sopTitle'])
    .select(
      'trainees.email',
      'linkToken',
      transaction.raw("coalesce(trainees.language, users.language, 'en') as language"),
    );
  for (const traineeItems of groupRows(items, 'traineeId').values()) {
    const [{email, language, traineeName: name, linkToken}] = traineeItems;
    const details = {name, items: traineeItems, url: getPersonalUrl(config, linkToken)};
    await enqueueMail(transaction, email, renderReminderMail(language, details));
  }
  await transaction('assessments')
    .whereRaw('id = any(?)', [items.map(({assessmentId}) => assessmentId)])
    .update({lastReminder: transaction.raw("case when due_on < ? then 'after' else 'before' end", [today])});
}

/** Whether anything came to need attention since the previous run, so that an old backlog is not mailed every day. */
async function hasNews(transaction, {id: workspaceId, timeZone, trainingMailedAt}, today) {
  const since = trainingMailedAt ?? new Date(0);
  const {rows} = await transaction.raw(
    `select from qualifications
     where workspace_id = :workspaceId and is_active and due_day is not null and due_on < :today
       and (due_on >= :sinceDate or updated_at > :since)
     union all
     select from qualifications
     where workspace_id = :workspaceId and is_active and retraining_day is not null
       and (status = 'retraining_required' or valid_until < :today) and (valid_until >= :sinceDate or updated_at > :since)
     union all
     select from attempts join assessments on assessments.id = assessment_id
     where attempts.workspace_id = :workspaceId and to_review and is_in_digest and updated_at > :since
     limit 1`,
    {workspaceId, today, since, sinceDate: getLocalDate(since, timeZone)},
  );
  return rows.length > 0;
}

async function enqueueDigests(transaction, workspace, today) {
  const counts = await countAttention(transaction, workspace.id, today);
  const sections = [];
  for (const [name, reason] of Object.entries(DIGEST_SECTIONS).filter(([countName]) => counts[countName] > 0)) {
    const {items} = await listAttention(transaction, workspace.id, today, reason, {limit: DIGEST_ITEM_COUNT});
    sections.push({name, items, count: counts[name], isCountCapped: counts[name] === MAX_ATTENTION_COUNT});
  }
  const managers = await selectMembers(transaction, workspace.id).whereIn('role', listRolesWith('manageTraining'));
  for (const {email, language} of sections.length > 0 ? managers : []) {
    await enqueueMail(transaction, email, renderDigestMail(language, {workspaceName: workspace.name, sections}));
  }
}

function selectWaitingWorkspaces(knex, timeZone, now) {
  return knex('workspaces')
    .where({plan: 'pro', timeZone})
    .whereRaw("coalesce(training_mailed_at, '-infinity') < ?", [getStartOfDay(now, timeZone)])
    .whereRaw('exists (select from trainees where workspace_id = workspaces.id)');
}

/** Any number of workers can run it at once, and at any interval. */
export async function enqueueDailyMails({config, knex}, now = new Date()) {
  const zones = await knex('workspaces').distinct('timeZone');
  for (const {timeZone} of zones.filter((zone) => getLocalHour(now, zone.timeZone) >= MAIL_HOUR)) {
    const today = getLocalDate(now, timeZone);
    for (const id of await selectWaitingWorkspaces(knex, timeZone, now).pluck('id')) {
      await knex.transaction(async (transaction) => {
        const workspace = await selectWaitingWorkspaces(transaction, timeZone, now)
          .where({id})
          .forNoKeyUpdate()
          .first();
        if (!workspace) {
          return;
        }
        await enqueueReminders(transaction, config, id, today);
        if (await hasNews(transaction, workspace, today)) {
          await enqueueDigests(transaction, workspace, today);
        }
        await transaction('workspaces').where({id}).update({trainingMailedAt: now});
      });
    }
  }
}
