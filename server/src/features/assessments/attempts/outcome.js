import {computeScore} from '../../../analysis/comparison/score.js';
import {IDLE_PROCESSING_COLUMNS} from '../../videos/processing/processingState.js';
import {listVerdicts} from './queries.js';
import {composeSummary, listStepResults} from './summary.js';

/** A failed attempt needs no review once a later one has a score. */
async function supersedeFailedAttempts(transaction, {assessmentId, number}) {
  const failedIds = transaction('attempts')
    .where({assessmentId, status: 'failed', isSuperseded: false})
    .where('number', '<', number)
    .forNoKeyUpdate()
    .skipLocked()
    .select('id');
  await transaction('attempts').whereIn('id', failedIds).update({isSuperseded: true});
}

/** The columns of a scored attempt that follow from its stored verdicts. */
export async function computeOutcome(transaction, attempt, steps) {
  const verdicts = await listVerdicts(transaction, attempt.id, steps);
  const {passMark} = await transaction('assessments').where({id: attempt.assessmentId}).first('passMark');
  const score = computeScore(verdicts.map(({verdict}) => verdict));
  const criticalMissCount = steps.filter((step, index) => step.isCritical && verdicts[index].verdict !== 'done').length;
  const hasDoubt = criticalMissCount > 0 || verdicts.some((verdict) => verdict.needsReview);
  return {
    score,
    passed: score >= passMark,
    // The stored summary is for the CSV export; other readers get one in their language.
    summary: composeSummary(listStepResults({steps, verdicts}), 'en'),
    criticalMissCount,
    needsReview: hasDoubt && !attempt.reviewedAt,
  };
}

/**
 * Sets the locked attempt to `scored`. `columns` are those of `computeOutcome` and all others that the transaction
 * changes: at a second update of a row PostgreSQL rechecks its foreign keys, which deadlocks with a parent's deletion.
 */
export async function saveOutcome(transaction, attempt, columns) {
  await transaction('attempts')
    .where({id: attempt.id})
    .update({...IDLE_PROCESSING_COLUMNS, status: 'scored', ...columns, updatedAt: transaction.fn.now()});
  await supersedeFailedAttempts(transaction, attempt);
}
