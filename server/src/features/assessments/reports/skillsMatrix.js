import {listAttemptsByAssessment} from '../attempts/queries.js';
import {findShownAttempt} from '../attempts/results.js';
import {serializeAttemptSummary} from '../attempts/views.js';
import {fetchPage} from '../../../base/database/paging.js';
import {groupRows} from '../../../base/database/rows.js';
import {selectAssessments} from '../assessments.js';

/** `assessments` are one trainee's for one SOP, newest first. */
function createCell(assessments, attemptsByAssessment) {
  const attempts = assessments
    .flatMap((assessment) => attemptsByAssessment.get(assessment.id) ?? [])
    .sort((first, second) => second.createdAt - first.createdAt);
  const attempt = findShownAttempt(attempts);
  return {
    sopId: assessments[0].sopId,
    assessmentId: attempt?.assessmentId ?? assessments[0].id,
    attempt: attempt ? serializeAttemptSummary(attempt) : null,
  };
}

/** The OpenAPI `SkillsMatrix`. */
export async function getSkillsMatrix(knex, workspaceId, page) {
  const traineeQuery = knex('trainees').where({workspaceId, isActive: true});
  const sortKey = {columns: ['sortKey'], order: 'asc', type: 'text'};
  const {rows: trainees, nextCursor} = await fetchPage(traineeQuery, page, sortKey);
  const traineeIds = trainees.map((trainee) => trainee.id);

  const assessments = await selectAssessments(knex)
    .where('assessments.workspaceId', workspaceId)
    .whereIn('traineeId', traineeIds)
    .orderBy(['sortKey', {column: 'assessments.sequence', order: 'desc'}]);
  const assessmentIds = assessments.map((assessment) => assessment.id);
  const attemptsByAssessment = await listAttemptsByAssessment(knex, assessmentIds);

  const sops = [...groupRows(assessments, 'sopId')]
    .map(([id, [{sopTitle}]]) => ({id, title: sopTitle}))
    .sort((first, second) => first.title.localeCompare(second.title));
  const items = [...groupRows(assessments, 'traineeId').values()].map((traineeAssessments) => ({
    traineeName: traineeAssessments[0].traineeName,
    cells: [...groupRows(traineeAssessments, 'sopId').values()].map((group) => createCell(group, attemptsByAssessment)),
  }));
  return {sops, items, nextCursor};
}
