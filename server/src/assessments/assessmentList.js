import {fetchPage} from '../database/paging.js';
import {prepareStatement} from '../database/prepareStatement.js';
import {groupRows} from '../database/rows.js';
import {ACCOUNT_GRANT, createMediaUrls} from '../videos/mediaUrls.js';
import {selectAssessments} from './assessments.js';
import {describeAssessments} from './views.js';

// The count is a badge, and an exact one would take time in proportion to the backlog.
const MAX_TO_REVIEW_COUNT = 999;

// The ids are in a subquery so that the planner cannot count them; otherwise it would plan each execution anew.
const SOP_STATISTICS = `
  select sops.id, passed_count, to_review_count,
    (select count(*)::int from assessments where sop_id = sops.id) as assessment_count,
    (select json_build_object('stepId', id, 'index', index, 'title', title, 'missedCount', missed_count)
     from (select step_id, count(*) as missed_count from step_verdicts
           where attempt_id = any(attempt_ids) and verdict = 'missed' group by step_id) misses
       join sop_steps steps on (steps.sop_id, steps.revision, steps.id) = (sops.id, sops.revision, step_id)
     order by missed_count desc, index limit 1) as most_missed_step
  from unnest((select ?::uuid[])) id join sops using (id), lateral (
    select array_agg(attempts.id) as attempt_ids,
      count(distinct assessment_id) filter (where passed)::int as passed_count,
      count(distinct assessment_id) filter (where to_review)::int as to_review_count
    from attempts where sop_id = sops.id) counts`;

async function describeGroups({config, knex}, assessments) {
  const assessmentsBySop = groupRows(assessments, 'sopId');
  const {rows} = await prepareStatement(knex.raw(SOP_STATISTICS, [[...assessmentsBySop.keys()]]));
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
  const [{count}] = await prepareStatement(knex.from(assessmentIds.as('pending')).count());
  return Number(count);
}

/** The response of `listAssessments`. */
export async function listAssessments(dependencies, creatorId, {toReview, sopId, ...page}) {
  const {knex} = dependencies;
  const query = selectAssessments(knex).where({creatorId, ...(sopId && {sopId})});
  if (toReview) {
    query.whereIn('assessments.id', selectAttemptsToReview(knex, creatorId).select('assessmentId'));
  }
  const sortKey = {columns: ['sopSequence', 'assessments.sequence']};
  // The best index for a filter depends on the account's data, so each filtered list gets its own plan.
  const {rows, nextCursor} = await fetchPage(query, page, sortKey, {isPrepared: !toReview && !sopId});
  const [items, groups, toReviewCount] = await Promise.all([
    describeAssessments(dependencies, rows),
    describeGroups(dependencies, rows),
    countAssessmentsToReview(knex, creatorId),
  ]);
  return {items, nextCursor, groups, toReviewCount};
}
