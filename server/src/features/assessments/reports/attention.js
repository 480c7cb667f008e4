import {fetchPage} from '../../../base/database/paging.js';
import {prepareStatement} from '../../../base/database/prepareStatement.js';
import {selectQualifications} from '../qualifications/queries.js';

// The counts are badges, and exact ones would take time in proportion to the backlog.
export const MAX_ATTENTION_COUNT = 100;

// Boolean subqueries in place of joins, so that the plan always walks the index of attempts to review and stops early.
const TRAINEE_ID = '(select trainee_id from assessments where id = attempts.assessment_id)';
const IS_TO_REVIEW = `
  workspace_id = (select ?::uuid) and to_review
  and (select max(number) = attempts.number from attempts others where assessment_id = attempts.assessment_id and to_review)
  and (select is_active from qualifications where trainee_id = ${TRAINEE_ID} and sop_id = attempts.sop_id)`;
const IS_PAST_DAY = "workspace_id = (select ?::uuid) and is_active and ?? < (select ?::date - date '2000-01-01')";
const JOIN_PAGE = `
  join unnest((select ?::uuid[]), (select ?::uuid[])) with ordinality page (trainee_id, sop_id, position)
    on (page.trainee_id, page.sop_id) = (qualifications.trainee_id, qualifications.sop_id)`;

/** The newest attempt to review of each assessment. A failed attempt changes no status, but needs the manager too. */
function selectToReview(knex, workspaceId) {
  return knex('attempts')
    .whereRaw(IS_TO_REVIEW, [workspaceId])
    .select(knex.raw(`${TRAINEE_ID} as trainee_id`), 'sopId', 'sequence', 'id as attemptId', 'score', 'assessmentId');
}

function createDayReason(countName, dayColumn) {
  return {
    countName,
    sortColumns: [dayColumn, 'sequence'],
    selectKeys: (knex, workspaceId, today) =>
      knex('qualifications')
        .whereRaw(IS_PAST_DAY, [workspaceId, dayColumn, today])
        .select('traineeId', 'sopId', dayColumn, 'sequence'),
  };
}

/** `selectKeys` gives a `traineeId` and `sopId` for each item. The longest wait comes first. */
const REASONS = {
  to_review: {countName: 'toReview', sortColumns: ['sequence'], selectKeys: selectToReview},
  overdue: createDayReason('overdue', 'dueDay'),
  retraining: createDayReason('retraining', 'retrainingDay'),
};

/** @returns {Promise<{toReview: number, overdue: number, retraining: number}>} Each at most MAX_ATTENTION_COUNT. */
export function countAttention(knex, workspaceId, today) {
  const counts = Object.values(REASONS).map(({countName, selectKeys, sortColumns}) => {
    const keys = selectKeys(knex, workspaceId, today).orderBy(sortColumns);
    return knex.raw(`(select count(*)::int from (? limit ${MAX_ATTENTION_COUNT}) matches) as ??`, [keys, countName]);
  });
  return prepareStatement(knex.first(counts));
}

/** One page of the OpenAPI `Qualification` rows that need attention for `reason`. */
export async function listAttention(knex, workspaceId, today, reason, page) {
  const {selectKeys, sortColumns: columns} = REASONS[reason];
  const {rows, nextCursor} = await fetchPage(selectKeys(knex, workspaceId, today), page, {columns, order: 'asc'});
  const query = selectQualifications(knex, today)
    .joinRaw(JOIN_PAGE, [rows.map(({traineeId}) => traineeId), rows.map(({sopId}) => sopId)])
    .select('position')
    .orderBy('position');
  const items = (await prepareStatement(query)).map(({position, ...qualification}) => {
    // An attempt to review replaces the result behind the status.
    const {attemptId, score, assessmentId} = {...qualification, ...rows[position - 1]};
    return {...qualification, attemptId, score, assessmentId};
  });
  return {items, nextCursor};
}

/** The response of `listAttention`. */
export async function getAttentionReport(knex, workspaceId, today, {reason: requestedReason, ...page}) {
  const counts = await countAttention(knex, workspaceId, today);
  const reason = requestedReason ?? Object.keys(REASONS).find((name) => counts[REASONS[name].countName] > 0) ?? null;
  const list = reason ? await listAttention(knex, workspaceId, today, reason, page) : {items: [], nextCursor: null};
  return {...list, reason, counts, today};
}
