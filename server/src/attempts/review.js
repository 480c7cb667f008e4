import {trimToNull} from '../database/rows.js';
import {ApiError} from '../errors.js';
import {listSteps} from '../sops/queries.js';
import {requireProPlan} from '../users/planLimits.js';
import {requireStatus} from './attempts.js';
import {saveOutcome} from './outcome.js';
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
  await saveOutcome(transaction, attempt, steps);
}

async function recordReview(transaction, attemptId, manager) {
  await transaction('stepVerdicts').where({attemptId}).update({needsReview: false});
  await transaction('attempts')
    .where({id: attemptId})
    .update({needsReview: false, reviewedAt: transaction.fn.now(), reviewedBy: manager.displayName});
}

export async function updateAttempt(knex, manager, id, {managerNote, verdicts}) {
  await knex.transaction(async (transaction) => {
    const attempt = await lockOwnedAttempt(transaction, manager.id, id);
    if (verdicts) {
      await changeVerdicts(transaction, attempt, verdicts);
    }
    if (managerNote !== undefined) {
      await transaction('attempts')
        .where({id})
        .update({managerNote: trimToNull(managerNote)});
    }
  });
}

export async function confirmAttempt(knex, manager, id) {
  await knex.transaction(async (transaction) => {
    requireStatus(await lockOwnedAttempt(transaction, manager.id, id), 'scored');
    await recordReview(transaction, id, manager);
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
    await saveOutcome(transaction, attempt, steps);
    await recordReview(transaction, id, manager);
  });
}
