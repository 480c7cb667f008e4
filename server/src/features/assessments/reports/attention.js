import {fetchPage} from '../../../base/database/paging.js';
import {prepareStatement} from '../../../base/database/prepareStatement.js';
import {selectQualifications} from '../qualifications/queries.js';

// The counts are badges, and exact ones would take time in proportion to the backlog.
export const MAX_ATTENTION_COUNT = 100;

const TODAY_NUMBER = "(select ?::date - date '2000-01-01')";

function filterByDay(query, column, workspaceId, today) {
  const condition = `qualifications.workspace_id = (select ?::uuid) and qualifications.is_active and ?? < ${TODAY_NUMBER}`;
  query.whereRaw(condition, [workspaceId, column, today]);
}

/** The newest attempt to review of each assessment. A failed attempt changes no status, but needs the manager too. */
function filterToReview(query, workspaceId) {
  query
    .joinRaw('join assessments attempted using (trainee_id, sop_id)')
    .join('attempts', 'attempts.assessmentId', 'attempted.id')
    .whereRaw('attempts.workspace_id = (select ?::uuid) and to_review and qualifications.is_active', [workspaceId])
    .whereRaw(
      `not exists (select from attempts newer
       where newer.assessment_id = attempts.assessment_id and newer.number > attempts.number and newer.to_review)`,
    );
}

/** Each filter takes a query on `qualifications`, the workspace's id and today's date. The longest wait comes first. */
const REASONS = {
  to_review: {
    countName: 'toReview',
    filter: filterToReview,
    sortColumns: ['attempts.sequence'],
    resultColumns: ['attempts.id as attemptId', 'attempts.score', 'attempts.assessmentId'],
  },
  overdue: {
    countName: 'overdue',
    filter: (query, ...values) => filterByDay(query, 'dueDay', ...values),
    sortColumns: ['dueDay', 'qualifications.sequence'],
  },
  retraining: {
    countName: 'retraining',
    filter: (query, ...values) => filterByDay(query, 'retrainingDay', ...values),
    sortColumns: ['retrainingDay', 'qualifications.sequence'],
  },
};

/** @returns {Promise<{toReview: number, overdue: number, retraining: number}>} Each at most MAX_ATTENTION_COUNT. */
export function countAttention(knex, workspaceId, today) {
  const counts = Object.values(REASONS).map(({countName, filter, sortColumns}) => {
    const rows = knex('qualifications').modify(filter, workspaceId, today).orderBy(sortColumns).select(knex.raw('1'));
    return knex.raw(`(select count(*)::int from (? limit ${MAX_ATTENTION_COUNT}) matches) as ??`, [rows, countName]);
  });
  return prepareStatement(knex.first(counts));
}

/** One page of the OpenAPI `Qualification` rows that need attention for `reason`. */
export async function listAttention(knex, workspaceId, today, reason, page) {
  const {filter, sortColumns, resultColumns = []} = REASONS[reason];
  const keys = knex('qualifications')
    .modify(filter, workspaceId, today)
    .select('qualifications.traineeId', 'qualifications.sopId', ...sortColumns, ...resultColumns);
  const {rows, nextCursor} = await fetchPage(keys, page, {columns: sortColumns, order: 'asc'});
  const qualifications = await prepareStatement(
    selectQualifications(knex, today)
      .joinRaw(
        `join unnest((select ?::uuid[]), (select ?::uuid[])) with ordinality page (trainee_id, sop_id, position)
         on (page.trainee_id, page.sop_id) = (qualifications.trainee_id, qualifications.sop_id)`,
        [rows.map(({traineeId}) => traineeId), rows.map(({sopId}) => sopId)],
      )
      .select('position')
      .orderBy('position'),
  );
  const items = qualifications.map(({position, ...qualification}) => {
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
