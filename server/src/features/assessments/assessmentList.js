import {SUMMARY_COLUMNS} from './attempts/queries.js';
import {serializeAttemptSummary} from './attempts/views.js';
import {fetchPage} from '../../base/database/paging.js';
import {formatTimestamp} from '../../base/database/rows.js';
import {ACCOUNT_GRANT, createMediaUrls} from '../videos/mediaUrls.js';
import {getInviteUrl} from './views.js';

// The count is a badge, and an exact one would take time in proportion to the backlog.
const MAX_TO_REVIEW_COUNT = 100;
const TO_REVIEW_COUNT = `
  select count(*)::int as to_review_count
  from (select from assessment_outcomes where creator_id = (select ?::uuid) and to_review limit ${MAX_TO_REVIEW_COUNT}) pending`;

// Triggers keep sop_totals current.
const SOP_GROUP = `
  select json_build_object(
    'sopId', sop_id, 'sopTitle', title, 'videoId', video_id, 'assessmentCount', assessment_count,
    'passedCount', passed_count, 'toReviewCount', to_review_count, 'mostMissedStep', most_missed_step)
  from sops join sop_totals on sop_id = sops.id where sops.id = assessments.sop_id`;

const selectNewestAttempt = (condition) => `
  (select ${SUMMARY_COLUMNS} from attempts where assessment_id = assessments.id and ${condition}
   order by number desc limit 1)`;
const ATTEMPT_TO_REVIEW = selectNewestAttempt('to_review');
// An abandoned upload must not hide a result, as in the app's findLatestAttempt.
// PostgreSQL runs the second query only if the first has no row.
const LATEST_ATTEMPT = `(
  ${selectNewestAttempt("status <> 'uploading' and error_code is distinct from 'upload_expired'")}
  union all ${selectNewestAttempt('true')} limit 1)`;

/** Only the first row of each SOP has a `sopGroup`. `table` supplies the list order. */
const getListColumns = (table) => `
  attempt.*, assessments.id as item_id, assessments.sequence, assessments.sop_id, assessments.sop_sequence,
  assessments.created_at as invited_at, trainee_name, pass_mark, invite_token, (${TO_REVIEW_COUNT}),
  case when assessments.sop_id is distinct from
    lag(assessments.sop_id) over (order by ${table}.sop_sequence desc, ${table}.sequence desc)
  then (${SOP_GROUP}) end as sop_group`;

function fetchRows(knex, creatorId, {toReview, sopId, ...page}) {
  // Each of the two tables has an index in list order.
  const table = toReview ? 'outcomes' : 'assessments';
  const query = knex('assessments')
    .select(knex.raw(getListColumns(table), [creatorId]))
    .joinRaw(`left join lateral ${toReview ? ATTEMPT_TO_REVIEW : LATEST_ATTEMPT} attempt on true`)
    .whereRaw(`${table}.creator_id = (select ?::uuid)`, [creatorId]);
  if (toReview) {
    query.joinRaw(
      'join assessment_outcomes outcomes on outcomes.assessment_id = assessments.id and outcomes.to_review',
    );
  }
  if (sopId) {
    query.where(`${table}.sopSequence`, knex('sops').where({id: sopId}).select('sequence'));
  }
  return fetchPage(query, page, {columns: [`${table}.sopSequence`, `${table}.sequence`]}, {isPrepared: true});
}

function serializeItem(config, creatorId, row) {
  return {
    id: row.itemId,
    sopId: row.sopId,
    creatorId,
    traineeName: row.traineeName,
    passMark: row.passMark,
    inviteToken: row.inviteToken,
    inviteUrl: getInviteUrl(config, row.inviteToken),
    attempt: row.id && serializeAttemptSummary(row),
    createdAt: formatTimestamp(row.invitedAt),
  };
}

function serializeGroup(config, {videoId, ...group}) {
  return {thumbnailUrl: createMediaUrls(config, {id: videoId}, ACCOUNT_GRANT).thumbnailUrl, ...group};
}

/** The response of `listAssessments`. */
export async function listAssessments({config, knex}, creatorId, parameters) {
  const {rows, nextCursor} = await fetchRows(knex, creatorId, parameters);
  const [{toReviewCount}] = rows.length > 0 ? rows : (await knex.raw(TO_REVIEW_COUNT, [creatorId])).rows;
  return {
    items: rows.map((row) => serializeItem(config, creatorId, row)),
    nextCursor,
    groups: rows.filter((row) => row.sopGroup).map((row) => serializeGroup(config, row.sopGroup)),
    toReviewCount,
  };
}
