import {trimToNull} from '../../../base/database/rows.js';
import {ApiError} from '../../../base/errors.js';
import {listSteps} from '../../sops/queries.js';
import {requireProPlan} from '../../workspaces/planLimits.js';
import {requireStatus} from './attempts.js';
import {recordEvent} from './events.js';
import {lockAttempt} from './queries.js';
import {lockAssessmentOfAttempt, saveResult} from './results.js';

/** @returns {Map<string, {verdict: string, comment?: string|null}>} By step id. */
function indexVerdictInputs(inputs, steps) {
  const inputsByStep = new Map(inputs.map((input) => [input.stepId.toLowerCase(), input]));
  if (steps.filter((step) => inputsByStep.has(step.id)).length < inputs.length) {
    throw new ApiError('invalid_request', "verdicts has a stepId that is repeated or not in the attempt's revision");
  }
  return inputsByStep;
}

/** Runs `review(transaction, attempt)` with the attempt and its assessment locked. */
function runReview(knex, id, review) {
  return knex.transaction(async (transaction) => {
    await lockAssessmentOfAttempt(transaction, id);
    await review(transaction, await lockAttempt(transaction, id));
  });
}

/** A comment explains one verdict, so it stays with another only when it is sent again. */
function chooseManagerComment(row, {verdict, comment}) {
  if (comment === undefined) {
    return verdict === row.verdict ? row.managerComment : null;
  }
  return comment?.trim() ?? null;
}

async function changeVerdict(transaction, manager, row, input) {
  const {attemptId, stepId, verdict: previousVerdict} = row;
  const {verdict} = input;
  await transaction('stepVerdicts')
    .where({attemptId, stepId})
    .update({verdict, managerComment: chooseManagerComment(row, input), needsReview: false});
  if (verdict !== previousVerdict || row.needsReview) {
    const type = verdict === previousVerdict ? 'verdict_checked' : 'verdict_changed';
    await recordEvent(transaction, attemptId, manager, {type, stepId, previousVerdict, verdict});
  }
}

function getConfirmationColumns(transaction, manager) {
  return {reviewedAt: transaction.fn.now(), reviewedBy: manager.displayName};
}

/** Whoever changes a verdict of a confirmed result becomes its assessor: the earlier one confirmed another score. */
async function changeVerdicts(transaction, manager, attempt, inputs) {
  requireStatus(attempt, 'scored');
  const steps = await listSteps(transaction, attempt.sopId, attempt.revision);
  const rows = await transaction('stepVerdicts').where({attemptId: attempt.id});
  let hasChangedVerdict = false;
  for (const [stepId, input] of indexVerdictInputs(inputs, steps)) {
    const row = rows.find((candidate) => candidate.stepId === stepId);
    hasChangedVerdict ||= input.verdict !== row.verdict;
    await changeVerdict(transaction, manager, row, input);
  }
  const changes = attempt.reviewedAt && hasChangedVerdict ? getConfirmationColumns(transaction, manager) : {};
  await saveResult(transaction, attempt, changes);
}

export function updateAttempt(knex, manager, id, {managerNote, verdicts}) {
  return runReview(knex, id, async (transaction, attempt) => {
    if (verdicts) {
      await changeVerdicts(transaction, manager, attempt, verdicts);
    }
    if (managerNote !== undefined) {
      await transaction('attempts')
        .where({id})
        .update({managerNote: trimToNull(managerNote)});
    }
  });
}

/** Does nothing when the result is already confirmed. */
export function confirmAttempt(knex, manager, id) {
  return runReview(knex, id, async (transaction, attempt) => {
    requireStatus(attempt, 'scored');
    if (attempt.outcome === 'needs_review') {
      throw new ApiError('verdicts_need_review', `attempt ${id} passes only with verdicts that have needsReview`);
    }
    if (!attempt.reviewedAt) {
      await saveResult(transaction, attempt, getConfirmationColumns(transaction, manager));
      await recordEvent(transaction, id, manager, {type: 'confirmed'});
    }
  });
}

/** Withdraws the confirmation. Does nothing when there is none. */
export function reopenAttempt(knex, manager, id) {
  return runReview(knex, id, async (transaction, attempt) => {
    requireStatus(attempt, 'scored');
    if (attempt.reviewedAt) {
      await saveResult(transaction, attempt, {reviewedAt: null, reviewedBy: null});
      await recordEvent(transaction, id, manager, {type: 'reopened'});
    }
  });
}

/** Scores and confirms an attempt that has no verdicts, from the manager's verdict on each step. */
export async function saveManualVerdicts(transaction, manager, attempt, {inputs, eventType}) {
  const steps = await listSteps(transaction, attempt.sopId, attempt.revision);
  const inputsByStep = indexVerdictInputs(inputs, steps);
  if (inputs.length < steps.length) {
    throw new ApiError('invalid_request', `verdicts has ${inputs.length} items for ${steps.length} steps`);
  }
  const rows = steps.map(({id: stepId, imageSec}) => {
    const {verdict, comment} = inputsByStep.get(stepId);
    return {attemptId: attempt.id, stepId, verdict, managerComment: trimToNull(comment), referenceFrameSec: imageSec};
  });
  await transaction('stepVerdicts').insert(rows);
  await saveResult(transaction, attempt, getConfirmationColumns(transaction, manager));
  await recordEvent(transaction, attempt.id, manager, {type: eventType});
}

export function scoreAttemptManually(knex, manager, id, inputs) {
  return runReview(knex, id, async (transaction, attempt) => {
    requireProPlan(manager.plan);
    requireStatus(attempt, 'failed');
    if (!attempt.videoId) {
      throw new ApiError('video_missing', `attempt ${id} has no stored video`);
    }
    await saveManualVerdicts(transaction, manager, attempt, {inputs, eventType: 'scored_manually'});
  });
}
