import {prepareStatement} from '../../../base/database/prepareStatement.js';
import {SHOWN_REVISION} from '../../sops/queries.js';
import {IS_OVERDUE_SQL, STATUS_SQL} from './status.js';

/** The title and document number are those that the trainee sees. */
const JOIN_SHOWN_REVISION = `
  join sops on sops.id = qualifications.sop_id
  join sop_revisions on (sop_revisions.sop_id, sop_revisions.revision) = (sops.id, ${SHOWN_REVISION})`;

const QUALIFICATION_COLUMNS = `
  qualifications.trainee_id, trainees.name as trainee_name, qualifications.sop_id, sop_revisions.title as sop_title,
  document_number, archived_at is not null as is_archived, ${STATUS_SQL} as status, ${IS_OVERDUE_SQL} as is_overdue,
  qualifications.due_on::text, valid_until::text, qualifications.assessment_id, method, attempt_id, qualifications.score`;

export const COUNT_COLUMNS = `
  count(*)::int as assigned_count,
  count(*) filter (where ${STATUS_SQL} = 'qualified')::int as qualified_count,
  count(*) filter (where ${IS_OVERDUE_SQL})::int as overdue_count`;

/** Rows in the shape of the OpenAPI `Qualification`, as they are on the date `today`. */
export function selectQualifications(knex, today) {
  return knex('qualifications')
    .join('trainees', 'trainees.id', 'qualifications.traineeId')
    .join('assessments', 'assessments.id', 'qualifications.assessmentId')
    .joinRaw(JOIN_SHOWN_REVISION)
    .select(knex.raw(QUALIFICATION_COLUMNS, {today}));
}

export function listQualifications(knex, traineeId, today) {
  return selectQualifications(knex, today).where('qualifications.traineeId', traineeId).orderBy(['sopTitle', 'sopId']);
}

/** @returns {Promise<{status: string, isOverdue: boolean, dueOn: string|null, validUntil: string|null}|undefined>} */
export function findStatus(knex, {traineeId, sopId}, today) {
  const columns = `${STATUS_SQL} as status, ${IS_OVERDUE_SQL} as is_overdue, due_on::text, valid_until::text`;
  return knex('qualifications').where({traineeId, sopId}).first(knex.raw(columns, {today}));
}

/** The counts of each trainee who has an assignment. Archived SOPs and inactive trainees count nothing. */
export async function countQualifications(knex, traineeIds, today) {
  const query = knex('qualifications')
    .whereRaw('trainee_id = any(?) and is_active', [traineeIds])
    .groupBy('traineeId')
    .select('traineeId', knex.raw(COUNT_COLUMNS, {today}));
  return new Map((await prepareStatement(query)).map(({traineeId, ...counts}) => [traineeId, counts]));
}
