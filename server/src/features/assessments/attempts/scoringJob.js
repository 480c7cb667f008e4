import {AnalysisError} from '../../../base/AnalysisError.js';
import {runProcessingJob} from '../../videos/processing/processingJob.js';
import {listSteps} from '../../sops/queries.js';
import {canAssess} from '../../workspaces/planLimits.js';
import {loadRecording} from '../../videos/recordings.js';
import {computeOutcome, saveOutcome} from './outcome.js';
import {enqueueResultMail} from './resultMail.js';

function createVerdictRow(attemptId, step, {verdict, comment, traineeSec, traineeEndSec, needsReview, evidence}) {
  return {
    attemptId,
    stepId: step.id,
    verdict,
    comment,
    originalVerdict: verdict,
    originalComment: comment,
    traineeSec,
    traineeEndSec,
    needsReview,
    basis: evidence.basis,
    quote: evidence.quote,
    referenceFrameSec: evidence.referenceFrameSec,
    traineeFrameSec: evidence.traineeFrameSec,
  };
}

async function getReferenceVideoId(knex, sopId) {
  const {videoId, plan} = await knex('sops')
    .join('users', 'users.id', 'ownerId')
    .where('sops.id', sopId)
    .first('videoId', 'plan');
  if (!canAssess(plan)) {
    throw new AnalysisError('pro_plan_required', `the owner of SOP ${sopId} has plan "${plan}"`);
  }
  return videoId;
}

/** The `scoreAttempt` task. It compares against the revision that the trainee was shown. */
export function runScoringJob(dependencies, payload, helpers) {
  const {analysis, knex} = dependencies;
  const notifyManager = (transaction) => enqueueResultMail(transaction, payload.id);

  async function scoreAttempt(run, {sopId, revision, videoId, markerSecs}) {
    const steps = await listSteps(knex, sopId, revision);
    const reference = await loadRecording(dependencies, run, await getReferenceVideoId(knex, sopId));
    const recording = await loadRecording(dependencies, run, videoId);
    const {verdicts} = await analysis.compareAttempt({
      steps,
      reference,
      attempt: {...recording, markerSecs},
      signal: run.signal,
    });
    await run.commit(async (transaction, attempt) => {
      const rows = steps.map((step, index) => createVerdictRow(attempt.id, step, verdicts[index]));
      await transaction('stepVerdicts').insert(rows);
      const outcome = await computeOutcome(transaction, attempt, steps);
      await saveOutcome(transaction, attempt, {...outcome, originalScore: outcome.score});
      await notifyManager(transaction);
    });
  }

  return runProcessingJob(dependencies, {
    kind: 'attempt',
    payload,
    helpers,
    analyze: scoreAttempt,
    onFailure: notifyManager,
  });
}
