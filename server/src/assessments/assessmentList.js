import {fetchPage} from '../database/paging.js';
import {groupRows} from '../database/rows.js';
import {ACCOUNT_GRANT, createMediaUrls} from '../videos/mediaUrls.js';
import {selectAssessments} from './assessments.js';
import {describeAssessments} from './views.js';

// The count is a badge, and an exact one would take time in proportion to the backlog.
const MAX_TO_REVIEW_COUNT = 999;

const SOP_STATISTICS = `
  select sops.id, counts.*,
    (select count(*)::int from assessments where sop_id = sops.id) as assessment_count,
    (select json_build_object('stepId', steps.id, 'index', steps.index, 'title', steps.title, 'missedCount', count(*))
     from attempts
       join step_verdicts on attempt_id = attempts.id and verdict = 'missed'
       join sop_steps steps on (steps.sop_id, steps.revision, steps.id) = (sops.id, sops.revision, step_id)
     where attempts.sop_id = sops.id
     group by steps.id, steps.index, steps.title
     order by count(*) desc, steps.index limit 1) as most_missed_step
  from sops, lateral (
    select count(distinct assessment_id) filter (where passed)::int as passed_count,
      count(distinct assessment_id) filter (where to_review)::int as to_review_count
    from attempts where sop_id = sops.id) counts
  where sops.id = any(?)`;

async function describeGroups({config, knex}, assessments) {
  const assessmentsBySop = groupRows(assessments, 'sopId');
  const {rows} = await knex.raw(SOP_STATISTICS, [[...assessmentsBySop.keys()]]);
  return rows
    .map(({id, ...statistics}) => ({assessment: assessmentsBySop.get(id)[0], statistics}))
    .sort((first, second) => second.assessment.sopSequence - first.assessment.sopSequence)
    .map(({assessment: {sopId, sopTitle, sopVideoId}, statistics}) => ({
      sopId,
      sopTitle,
      thumbnailUrl: createMediaUrls(config, {id: sopVideoId}, ACCOUNT_GRANT).thumbnailUrl,
      ...statistics,
    }));
}

function selectAttemptsToReview(knex, ownerId) {
  return knex('attempts').where({ownerId}).whereRaw('to_review');
}

async function countAssessmentsToReview(knex, ownerId) {
  const assessmentIds = selectAttemptsToReview(knex, ownerId).distinct('assessmentId').limit(MAX_TO_REVIEW_COUNT);
  const [{count}] = await knex.from(assessmentIds.as('pending')).count();
  return Number(count);
}

/** The response of `listAssessments`. */
export async function listAssessments(dependencies, creatorId, {toReview, sopId, ...page}) {
  const {knex} = dependencies;
  const query = selectAssessments(knex).where({creatorId, ...(sopId && {sopId})});
  if (toReview) {
    query.whereIn('assessments.id', selectAttemptsToReview(knex, creatorId).select('assessmentId'));
  }
  const {rows, nextCursor} = await fetchPage(query, page, {columns: ['sopSequence', 'assessments.sequence']});
  const [items, groups, toReviewCount] = await Promise.all([
    describeAssessments(dependencies, rows),
    describeGroups(dependencies, rows),
    countAssessmentsToReview(knex, creatorId),
  ]);
  return {items, nextCursor, groups, toReviewCount};
}
