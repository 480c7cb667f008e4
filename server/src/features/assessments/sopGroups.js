import {prepareStatement} from '../../base/database/prepareStatement.js';
import {getToday} from '../../base/dates.js';
import {SHOWN_REVISION} from '../sops/queries.js';
import {createMediaUrls, createMemberGrant} from '../videos/mediaUrls.js';
import {STATUS_SQL} from './qualifications/status.js';

// A current result that is not to review is a confirmed one.
const SOP_GROUPS = `
  select sops.id as sop_id, sops.title as sop_title, sops.video_id, assigned_count, qualified_count,
    (select count(*)::int from assessments where sop_id = sops.id) as assessment_count,
    (select count(*)::int from attempts
     where sop_id = sops.id and is_current and outcome = 'passed' and not to_review) as passed_count,
    (select count(distinct assessment_id)::int from attempts where sop_id = sops.id and to_review) as to_review_count,
    (select json_build_object('stepId', steps.id, 'index', steps.index, 'title', steps.title, 'missedCount', missed_count)
     from (select step_id, count(*) as missed_count
           from attempts, unnest(missed_step_ids) step_id
           where attempts.sop_id = sops.id group by step_id) misses
       join sop_steps steps on (steps.sop_id, steps.revision, steps.id) = (sops.id, ${SHOWN_REVISION}, step_id)
     order by missed_count desc, steps.index limit 1) as most_missed_step
  from sops, lateral (
    select count(*)::int as assigned_count, count(*) filter (where ${STATUS_SQL} = 'qualified')::int as qualified_count
    from qualifications where sop_id = sops.id and is_active) qualification_counts
  where sops.id = any(:sopIds) order by sops.sequence desc`;

/** The OpenAPI `AssessmentGroup` of each SOP, newest first. */
export async function describeSopGroups({config, knex}, member, sopIds) {
  const {rows} = await prepareStatement(knex.raw(SOP_GROUPS, {sopIds, today: getToday(member)}));
  return rows.map(({videoId, ...group}) => ({
    ...group,
    thumbnailUrl: createMediaUrls(config, {id: videoId}, createMemberGrant(member)).thumbnailUrl,
  }));
}
