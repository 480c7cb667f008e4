import {insertRows} from '../../../base/database/bulkInsert.js';
import {groupRows} from '../../../base/database/rows.js';
import {computeQualification} from './status.js';

const KEY_COLUMN = "trainee_id || ' ' || assessments.sop_id as key";
const COLUMN_TYPES = {
  traineeId: 'uuid',
  sopId: 'uuid',
  workspaceId: 'uuid',
  assessmentId: 'uuid',
  attemptId: 'uuid',
  score: 'integer',
  status: 'text',
  dueOn: 'date',
  validUntil: 'date',
  isActive: 'boolean',
};
const DERIVED_COLUMNS = ['assessment_id', 'attempt_id', 'score', 'status', 'due_on', 'valid_until', 'is_active'];
const listColumns = (table) => DERIVED_COLUMNS.map((column) => `${table}.${column}`);
const UPDATE_CHANGED_ROWS = `
  on conflict (trainee_id, sop_id) do update set (${DERIVED_COLUMNS}, updated_at) = (${listColumns('excluded')}, now())
  where (${listColumns('qualifications')}) is distinct from (${listColumns('excluded')})`;

function filterByScope(query, table, {workspaceId, traineeIds, sopIds}) {
  query.where(`${table}.workspaceId`, workspaceId);
  if (traineeIds) {
    query.whereRaw('??.trainee_id = any(?)', [table, traineeIds]);
  }
  if (sopIds) {
    query.whereRaw('??.sop_id = any(?)', [table, sopIds]);
  }
}

async function listResults(transaction, scope) {
  const selectAssessments = () =>
    transaction('assessments').modify(filterByScope, 'assessments', scope).select(transaction.raw(KEY_COLUMN));
  const attempts = selectAssessments()
    .join('attempts', 'assessmentId', 'assessments.id')
    .where({status: 'scored'})
    .select('attempts.id as attemptId', 'score', 'revision', 'attempts.createdAt as completedAt', 'attempts.sequence')
    .select(transaction.raw("reviewed_at as confirmed_at, outcome = 'passed' as is_pass"));
  const acknowledgements = selectAssessments()
    .join('acknowledgements', 'assessmentId', 'assessments.id')
    .select(transaction.raw('null, null, revision, acknowledgements.created_at, acknowledgements.sequence'))
    .select(transaction.raw('acknowledgements.created_at, true'));
  return transaction.unionAll([attempts, acknowledgements], true).orderBy(['completedAt', 'sequence']);
}

async function getSopRules(transaction, sopIds) {
  const retrainingRevision = `(
    select coalesce(max(revision), 0) from sop_revisions
    where sop_id = sops.id and requires_retraining and reviewed_at is not null) as retraining_revision`;
  const sops = await transaction('sops')
    .join('workspaces', 'workspaces.id', 'workspaceId')
    .whereRaw('sops.id = any(?)', [sopIds])
    .select('sops.id', 'archivedAt', 'validityMonths', 'timeZone', transaction.raw(retrainingRevision));
  return new Map(sops.map((sop) => [sop.id, sop]));
}

/**
 * Brings the stored qualifications in line with the assessments, results and SOPs. Every transaction that changes one
 * of those calls it, under `lockWorkspace`.
 * @param {{workspaceId: string, traineeIds?: string[], sopIds?: string[]}} scope An omitted list means all.
 */
export async function updateQualifications(transaction, scope) {
  const assessments = await transaction('assessments')
    .join('trainees', 'trainees.id', 'traineeId')
    .modify(filterByScope, 'assessments', scope)
    .orderBy('sequence')
    .select('assessments.id', 'traineeId', 'sopId', 'assignedAt', 'isActive')
    .select(transaction.raw(`due_on::text, ${KEY_COLUMN}`));
  const resultsByKey = groupRows(await listResults(transaction, scope), 'key');
  const sopsById = await getSopRules(transaction, [...new Set(assessments.map(({sopId}) => sopId))]);

  const rows = [...groupRows(assessments, 'key')].map(([key, pairAssessments]) => {
    const assessment = pairAssessments.at(-1);
    const results = resultsByKey.get(key) ?? [];
    const {archivedAt, ...rules} = sopsById.get(assessment.sopId);
    return {
      traineeId: assessment.traineeId,
      sopId: assessment.sopId,
      workspaceId: scope.workspaceId,
      assessmentId: assessment.id,
      attemptId: results.at(-1)?.attemptId,
      score: results.at(-1)?.score,
      isActive: assessment.isActive && archivedAt === null,
      ...computeQualification({assessment, results, ...rules}),
    };
  });
  await insertRows(transaction, 'qualifications', COLUMN_TYPES, rows, UPDATE_CHANGED_ROWS);
}

/** `updateQualifications` for the trainee and SOP of one assessment, which may have been deleted or moved. */
export async function updateQualification(transaction, {workspaceId, traineeId, sopId}) {
  if (await transaction('assessments').where({traineeId, sopId}).first('id')) {
    await updateQualifications(transaction, {workspaceId, traineeIds: [traineeId], sopIds: [sopId]});
  } else {
    await transaction('qualifications').where({traineeId, sopId}).delete();
  }
}
