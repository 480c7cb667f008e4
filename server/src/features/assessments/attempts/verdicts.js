import {groupRows} from '../../../base/database/rows.js';
import {composeComment} from '../../../base/strings/comments.js';

/**
 * A row of `step_verdicts` as its readers see it. The analyzer's comment explains its own verdict, so it does not show
 * with another. A confirmation hides the doubts and keeps them stored, so that reopening brings them back.
 */
export function presentVerdict({attemptId, managerComment, facts, ...row}, {reviewedAt}, language) {
  // A verdict from an earlier release has an English comment and no facts.
  const originalComment = facts ? composeComment(facts, language) : row.originalComment;
  return {
    ...row,
    originalComment,
    comment: managerComment ?? (row.verdict === row.originalVerdict ? originalComment : ''),
    needsReview: row.needsReview && !reviewedAt,
  };
}

/** The attempt's verdicts in the order of `steps`, with comments in `language`; empty unless it is scored. */
export async function listVerdicts(knex, attempt, steps, language = 'en') {
  const rowsByStep = groupRows(await knex('stepVerdicts').where({attemptId: attempt.id}), 'stepId');
  return steps.flatMap((step) => rowsByStep.get(step.id) ?? []).map((row) => presentVerdict(row, attempt, language));
}

/**
 * The ids of the steps that were not missed, in the order in which the trainee did them; empty when no step has a time.
 * A step that the manager changed to done, or that has no time, follows the step that precedes it in the SOP.
 * @param {{stepId: string, verdict: string, originalVerdict: string|null, traineeSec: number|null}[]} verdicts In step order.
 */
export function listWorkOrder(verdicts) {
  if (verdicts.every(({traineeSec}) => traineeSec === null)) {
    return [];
  }
  const performedSteps = verdicts.filter(({verdict}) => verdict !== 'missed');
  const isTimed = ({verdict, originalVerdict, traineeSec}) =>
    traineeSec !== null && (verdict !== 'done' || originalVerdict === 'done');
  const orderedSteps = performedSteps.filter(isTimed).sort((first, second) => first.traineeSec - second.traineeSec);
  for (const [index, step] of performedSteps.entries()) {
    if (!isTimed(step)) {
      const precedingStep = performedSteps.slice(0, index).findLast(({verdict}) => verdict === 'done');
      orderedSteps.splice(orderedSteps.indexOf(precedingStep) + 1, 0, step);
    }
  }
  return orderedSteps.map(({stepId}) => stepId);
}
