import {formatTimestamp} from '../../../base/database/rows.js';
import {getLocalDate} from '../../../base/dates.js';

const RECORDS = `
  select assessments.sop_id, sop_revisions.title as sop_title, document_number, results.revision, method, outcome, score,
    assessor_name, results.completed_at, assessment_id, attempt_id
  from assessments
    join sops on sops.id = assessments.sop_id
    join lateral (
      select assessment_id, id as attempt_id, revision, outcome, score, reviewed_by as assessor_name,
        created_at as completed_at
      from attempts where assessment_id = assessments.id and status = 'scored' and reviewed_at is not null
      union all
      select assessment_id, null, revision, 'acknowledged', null, null, created_at
      from acknowledgements where assessment_id = assessments.id) results on true
    join sop_revisions on (sop_revisions.sop_id, sop_revisions.revision) = (sops.id, results.revision)
  where trainee_id = ?
  order by results.completed_at desc`;

/** The OpenAPI `TrainingRecord` of each confirmed result and acknowledgement, newest first. */
export async function listRecords(knex, traineeId, timeZone) {
  const {rows} = await knex.raw(RECORDS, [traineeId]);
  return rows.map((row) => ({
    ...row,
    completedAt: formatTimestamp(row.completedAt),
    completedOn: getLocalDate(row.completedAt, timeZone),
  }));
}
