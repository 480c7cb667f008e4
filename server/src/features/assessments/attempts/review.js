import {trimToNull} from '../../../base/database/rows.js';
import {ApiError} from '../../../base/errors.js';
import {listSteps} from '../../sops/queries.js';
import {requireProPlan} from '../../workspaces/planLimits.js';
import {requireStatus} from './attempts.js';
import {computeOutcome, saveOutcome} from './outcome.js';
import {listVerdicts, lockOwnedAttempt} from './queries.js';

/** @returns {Map<string, {verdict: string, comment?: string}>} By step id. */
function indexVerdictInputs(inputs, steps) {
  const inputsByStep = new Map(inputs.map((input) => [input.stepId.toLowerCase(), input]));
  if (steps.filter((step) => inputsByStep.has(step.id)).length < inputs.length) {
    throw new ApiError('invalid_request', "verdicts has a stepId that is repeated or not in the attempt's revision");
  }
  return inputsByStep;
}

/** The analyzer's comment explains its own verdict, so it does not stay with another. */
function chooseComment(row, {verdict, comment}) {
  if (comment !== undefined) {
    return comment.trim();
  }
  if (verdict === row.verdict) {
    return row.comment;
  }
  return verdict === row.originalVerdict ? row.originalComment : '';
}

/** Returns the attempt's new outcome, which the caller must save. */
async function changeVerdicts(transaction, attempt, inputs) {
  requireStatus(attempt, 'scored');
  const steps = await listSteps(transaction, attempt.sopId, attempt.revision);
  const inputsByStep = indexVerdictInputs(inputs, steps);
  const rows = await listVerdicts(transaction, attempt.id, steps);
  for (const row of rows.filter(({stepId}) => inputsByStep.has(stepId))) {
    const input = inputsByStep.get(row.stepId);
    await transaction('stepVerdicts')
      .where({attemptId: attempt.id, stepId: row.stepId})
      .update({verdict: input.verdict, comment: chooseComment(row, input), needsReview: false});
  }
  return computeOutcome(transaction, attempt, steps);
}

function getReviewColumns(transaction, manager) {
  return {needsReview: false, reviewedAt: transaction.fn.now(), reviewedBy: manager.displayName};
}

export async function updateAttempt(knex, manager, id, {managerNote, verdicts}) {
  await knex.transaction(async (transaction) => {
    const attempt = await lockOwnedAttempt(transaction, manager.id, id);
    const noteColumns = {managerNote: managerNote === undefined ? attempt.managerNote : trimToNull(managerNote)};
    if (verdicts) {
      const outcome = await changeVerdicts(transaction, attempt, verdicts);
      await saveOutcome(transaction, attempt, {...outcome, ...noteColumns});
    } else {
      await transaction('attempts').where({id}).update(noteColumns);
    }
  });
}

export async function confirmAttempt(knex, manager, id) {
  await knex.transaction(async (transaction) => {
    requireStatus(await lockOwnedAttempt(transaction, manager.id, id), 'scored');
    await transaction('stepVerdicts').where({attemptId: id}).update({needsReview: false});
    await transaction('attempts').where({id}).update(getReviewColumns(transaction, manager));
  });
}

export async function scoreAttemptManually(knex, manager, id, inputs) {
  await knex.transaction(async (transaction) => {
    const attempt = await lockOwnedAttempt(transaction, manager.id, id);
    requireProPlan(manager.plan);
    requireStatus(attempt, 'failed');
    const steps = await listSteps(transaction, attempt.sopId, attempt.revision);
    const inputsByStep = indexVerdictInputs(inputs, steps);
    if (inputs.length < steps.length) {
      throw new ApiError('invalid_request', `verdicts has ${inputs.length} items for ${steps.length} steps`);
    }
    const rows = steps.map((step) => {
      const {verdict, comment = ''} = inputsByStep.get(step.id);
      return {attemptId: id, stepId: step.id, verdict, comment: comment.trim(), referenceFrameSec: step.imageSec};
    });
    await transaction('stepVerdicts').insert(rows);
    const outcome = await computeOutcome(transaction, attempt, steps);
    await saveOutcome(transaction, attempt, {...outcome, ...getReviewColumns(transaction, manager)});
  });
}
