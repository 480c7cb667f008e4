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
  select sops.id as "sopId", passed_count as "passedCount", to_review_count as "toReviewCount",
    (select count(*)::int from assessments where sop_id = sops.id) as "assessmentCount",
    (select json_build_object('stepId', id, 'index', index, 'title', title, 'missedCount', missed_count)
     from (select step_id, count(*) as missed_count from step_verdicts
           where attempt_id = any(attempt_ids) and verdict = 'missed' group by step_id) misses
       join sop_steps steps on (steps.sop_id, steps.revision, steps.id) = (sops.id, sops.revision, step_id)
     order by missed_count desc, index limit 1) as "mostMissedStep"
  from unnest((select ?::uuid[])) id join sops using (id), lateral (
    select array_agg(attempts.id) as attempt_ids,
      count(distinct assessment_id) filter (where passed and not to_review)::int as passed_count,
      count(distinct assessment_id) filter (where to_review)::int as to_review_count
    from attempts where sop_id = sops.id) counts`;

const TOTALS = `
  select (select coalesce(json_object_agg("sopId", statistics), '{}') from (${SOP_STATISTICS}) statistics) as statistics_by_sop,
    count(*)::int as to_review_count
  from (select distinct assessment_id from attempts where owner_id = ? and to_review limit ${MAX_TO_REVIEW_COUNT}) pending`;

/** The `groups` of one page of `assessments`, and the account's `toReviewCount`. */
async function describeTotals({config, knex}, creatorId, assessments) {
  const assessmentsBySop = groupRows(assessments, 'sopId');
  const {rows} = await prepareStatement(knex.raw(TOTALS, [[...assessmentsBySop.keys()], creatorId]));
  const [{statisticsBySop, toReviewCount}] = rows;
  const groups = [...assessmentsBySop]
    // An SOP can be deleted between the two queries.
    .filter(([sopId]) => sopId in statisticsBySop)
    .map(([sopId, [{sopTitle, sopVideoId}]]) => ({
      ...statisticsBySop[sopId],
      sopTitle,
      thumbnailUrl: createMediaUrls(config, {id: sopVideoId}, ACCOUNT_GRANT).thumbnailUrl,
    }));
  return {groups, toReviewCount};
}

/** The response of `listAssessments`. */
export async function listAssessments(dependencies, creatorId, {toReview, sopId, ...page}) {
  const {knex} = dependencies;
  const query = selectAssessments(knex).where({creatorId, ...(sopId && {sopId})});
  if (toReview) {
    query.whereIn(
      'assessments.id',
      knex('attempts').where({ownerId: creatorId}).whereRaw('to_review').select('assessmentId'),
    );
  }
  const sortKey = {columns: ['sopSequence', 'assessments.sequence']};
  // The best index for a filter depends on the account's data, so each filtered list gets its own plan.
  const {rows, nextCursor} = await fetchPage(query, page, sortKey, {isPrepared: !toReview && !sopId});
  const [items, totals] = await Promise.all([
    describeAssessments(dependencies, rows),
    describeTotals(dependencies, creatorId, rows),
  ]);
  return {items, nextCursor, ...totals};
}
