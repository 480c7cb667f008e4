import {lockWorkspace} from '../../workspaces/workspaces.js';
import {listSteps} from '../../sops/queries.js';
import {IDLE_PROCESSING_COLUMNS} from '../../videos/processing/processingState.js';
import {updateQualification} from '../qualifications/updateQualifications.js';
import {computeResultColumns} from './outcome.js';
import {composeSummary, listStepResults} from './summary.js';
import {listVerdicts} from './verdicts.js';

/**
 * A result changes its assessment's other attempts too, so a transaction calls this before it locks the attempt. The
 * locks are in the order in which a deletion cascades. Does nothing for an unknown attempt.
 */
export async function lockAssessmentOfAttempt(transaction, attemptId) {
  const attempt = await transaction('attempts').where({id: attemptId}).first();
  if (attempt) {
    await lockWorkspace(transaction, attempt.workspaceId);
    await transaction('sops').where({id: attempt.sopId}).forKeyShare().first('id');
    await transaction('assessments').where({id: attempt.assessmentId}).forNoKeyUpdate().first('id');
  }
}

/**
 * The only definition of an assessment's current result: its newest attempt with a score. A superseded attempt needs no
 * review: one without a score once a retake is scored, and one with a score once a retake is confirmed.
 */
export async function updateCurrentResult(transaction, assessmentId) {
  const attempts = await transaction('attempts').where({assessmentId}).orderBy('number');
  const current = attempts.findLast(({status}) => status === 'scored');
  const lastConfirmed = attempts.findLast(({reviewedAt}) => reviewedAt !== null);
  for (const attempt of attempts) {
    const successor = attempt.status === 'scored' ? lastConfirmed : current;
    const isCurrent = attempt === current;
    const isSuperseded = successor !== undefined && attempt.number < successor.number;
    if (isCurrent !== attempt.isCurrent || isSuperseded !== attempt.isSuperseded) {
      await transaction('attempts').where({id: attempt.id}).update({isCurrent, isSuperseded});
    }
  }
  await updateQualification(transaction, await transaction('assessments').where({id: assessmentId}).first());
}

/**
 * Sets `attempt` to `scored`, with `changes` and everything that follows from its stored verdicts. Requires
 * `lockAssessmentOfAttempt`.
 */
export async function saveResult(transaction, attempt, changes = {}) {
  const changedAttempt = {...attempt, ...changes};
  const steps = await listSteps(transaction, attempt.sopId, attempt.revision);
  const stepResults = listStepResults({steps, verdicts: await listVerdicts(transaction, changedAttempt, steps)});
  const {passMark} = await transaction('assessments').where({id: attempt.assessmentId}).first('passMark');
  const result = computeResultColumns(stepResults, {passMark, isConfirmed: changedAttempt.reviewedAt !== null});
  await transaction('attempts')
    .where({id: attempt.id})
    .update({
      ...IDLE_PROCESSING_COLUMNS,
      ...changes,
      ...result,
      status: 'scored',
      missedStepIds: stepResults.filter(({verdict}) => verdict === 'missed').map(({stepId}) => stepId),
      // The stored summary is for the CSV export; other readers get one in their language.
      summary: composeSummary(stepResults, 'en'),
      updatedAt: transaction.fn.now(),
    });
  await updateCurrentResult(transaction, attempt.assessmentId);
}

/**
 * The attempt that stands for a list of attempts in every view: the newest current result. Before there is one, the
 * newest attempt whose video was sent, or else the newest.
 * @param {object[]} attempts Newest first.
 */
export function findShownAttempt(attempts) {
  return (
    attempts.find(({isCurrent}) => isCurrent) ??
    attempts.find(({status, errorCode}) => status !== 'uploading' && errorCode !== 'upload_expired') ??
    attempts[0]
  );
}
