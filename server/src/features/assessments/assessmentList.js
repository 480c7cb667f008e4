import {fetchPage} from '../../base/database/paging.js';
import {formatTimestamp} from '../../base/database/rows.js';
import {getToday} from '../../base/dates.js';
import {listAcknowledgementsByAssessment} from './acknowledgements.js';
import {listAttemptsByAssessment} from './attempts/queries.js';
import {findShownAttempt} from './attempts/results.js';
import {serializeAttemptSummary} from './attempts/views.js';
import {IS_OVERDUE_SQL, STATUS_SQL} from './qualifications/status.js';
import {describeSopGroups} from './sopGroups.js';
import {serializeAssessment} from './views.js';

// The count is a badge, and an exact one would take time in proportion to the backlog.
const MAX_TO_REVIEW_COUNT = 100;

// Subqueries in place of joins, which would take longer to plan than to run.
const QUALIFICATION = 'qualifications where (trainee_id, sop_id) = (assessments.trainee_id, assessments.sop_id)';
const ITEM_COLUMNS = `
  id, sequence, sop_id, sop_sequence, creator_id, trainee_id, method, due_on::text, pass_mark, invite_token, created_at,
  (select name from trainees where id = trainee_id) as trainee_name,
  (select json_build_object('status', ${STATUS_SQL}, 'isOverdue', ${IS_OVERDUE_SQL}) from ${QUALIFICATION}) as qualification`;

function selectAssessmentIdsToReview(knex, workspaceId) {
  return knex('attempts').where({workspaceId, toReview: true}).select('assessmentId');
}

async function countAssessmentsToReview(knex, workspaceId) {
  return (await selectAssessmentIdsToReview(knex, workspaceId).distinct().limit(MAX_TO_REVIEW_COUNT)).length;
}

function fetchAssessmentPage(knex, workspaceId, today, {toReview, sopId, ...page}) {
  const query = knex('assessments').where({workspaceId}).select(knex.raw(ITEM_COLUMNS, {today}));
  if (toReview) {
    query.whereIn('id', selectAssessmentIdsToReview(knex, workspaceId));
  }
  if (sopId) {
    query.where({sopId});
  }
  return fetchPage(query, page, {columns: ['sopSequence', 'sequence']});
}

/** The response of `listAssessments`. */
export async function listAssessments(dependencies, member, parameters) {
  const {workspaceId} = member;
  const {config, knex} = dependencies;
  const {rows, nextCursor} = await fetchAssessmentPage(knex, workspaceId, getToday(member), parameters);
  const assessmentIds = rows.map(({id}) => id);
  const [attemptsByAssessment, acknowledgementsByAssessment, groups, toReviewCount] = await Promise.all([
    listAttemptsByAssessment(knex, assessmentIds),
    listAcknowledgementsByAssessment(knex, rows),
    describeSopGroups(dependencies, member, [...new Set(rows.map(({sopId}) => sopId))]),
    countAssessmentsToReview(knex, workspaceId),
  ]);
  const items = rows.map((assessment) => {
    const attempts = attemptsByAssessment.get(assessment.id) ?? [];
    const attempt = parameters.toReview ? attempts.find(({toReview}) => toReview) : findShownAttempt(attempts);
    return {
      ...serializeAssessment(config, assessment),
      ...assessment.qualification,
      attempt: attempt ? serializeAttemptSummary(attempt) : null,
      acknowledgedAt: formatTimestamp(acknowledgementsByAssessment.get(assessment.id)?.[0].createdAt),
    };
  });
  return {items, nextCursor, groups, toReviewCount};
}
