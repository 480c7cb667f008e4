import {fetchPage} from '../../base/database/paging.js';
import {formatTimestamp} from '../../base/database/rows.js';
import {listAttemptsByAssessment} from './attempts/queries.js';
import {findShownAttempt} from './attempts/results.js';
import {serializeAttemptSummary} from './attempts/views.js';
import {describeSopGroups} from './sopGroups.js';
import {getInviteUrl} from './views.js';

// The count is a badge, and an exact one would take time in proportion to the backlog.
const MAX_TO_REVIEW_COUNT = 100;

function selectAssessmentIdsToReview(knex, workspaceId) {
  return knex('attempts').where({workspaceId, toReview: true}).select('assessmentId');
}

async function countAssessmentsToReview(knex, workspaceId) {
  return (await selectAssessmentIdsToReview(knex, workspaceId).distinct().limit(MAX_TO_REVIEW_COUNT)).length;
}

function fetchAssessmentPage(knex, workspaceId, {toReview, sopId, ...page}) {
  const query = knex('assessments').where({workspaceId});
  if (toReview) {
    query.whereIn('id', selectAssessmentIdsToReview(knex, workspaceId));
  }
  if (sopId) {
    query.where({sopId});
  }
  return fetchPage(query, page, {columns: ['sopSequence', 'sequence']});
}

function serializeItem(config, {id, sopId, creatorId, traineeName, passMark, inviteToken, createdAt}, attempt) {
  return {
    id,
    sopId,
    creatorId,
    traineeName,
    passMark,
    inviteToken,
    inviteUrl: getInviteUrl(config, inviteToken),
    attempt: attempt ? serializeAttemptSummary(attempt) : null,
    createdAt: formatTimestamp(createdAt),
  };
}

/** The response of `listAssessments`. */
export async function listAssessments(dependencies, member, parameters) {
  const {workspaceId} = member;
  const {config, knex} = dependencies;
  const {rows, nextCursor} = await fetchAssessmentPage(knex, workspaceId, parameters);
  const assessmentIds = rows.map(({id}) => id);
  const [attemptsByAssessment, groups, toReviewCount] = await Promise.all([
    listAttemptsByAssessment(knex, assessmentIds),
    describeSopGroups(dependencies, member, [...new Set(rows.map(({sopId}) => sopId))]),
    countAssessmentsToReview(knex, workspaceId),
  ]);
  const items = rows.map((assessment) => {
    const attempts = attemptsByAssessment.get(assessment.id) ?? [];
    const attempt = parameters.toReview ? attempts.find(({toReview}) => toReview) : findShownAttempt(attempts);
    return serializeItem(config, assessment, attempt);
  });
  return {items, nextCursor, groups, toReviewCount};
}
