import {computeScore} from '../../../analysis/comparison/score.js';
import {AnalysisError} from '../../../base/AnalysisError.js';
import {runProcessingJob} from '../../videos/processing/processingJob.js';
import {getRevision, listSteps} from '../../sops/queries.js';
import {getGlossary} from '../../workspaces/glossary.js';
import {canAssess} from '../../workspaces/planLimits.js';
import {loadRecording} from '../../videos/recordings.js';
import {enqueueResultMail} from './resultMail.js';
import {lockAssessmentOfAttempt, saveResult} from './results.js';

function createVerdictRow(attemptId, step, stepVerdict) {
  const {verdict, comment, facts, traineeSec, traineeEndSec, needsReview, evidence} = stepVerdict;
  return {
    attemptId,
    stepId: step.id,
    verdict,
    originalVerdict: verdict,
    originalComment: comment,
    facts: facts && JSON.stringify(facts),
    traineeSec,
    traineeEndSec,
    needsReview,
    basis: evidence.basis,
    quote: evidence.quote,
    referenceFrameSec: evidence.referenceFrameSec,
    traineeFrameSec: evidence.traineeFrameSec,
  };
}

async function getReferenceVideoId(knex, sopId, revision) {
  const {videoId, plan} = await knex('sopRevisions')
    .join('sops', 'sops.id', 'sopId')
    .join('workspaces', 'workspaces.id', 'workspaceId')
    .where({sopId, 'sopRevisions.revision': revision})
    .first('sopRevisions.videoId', 'plan');
  if (!canAssess(plan)) {
    throw new AnalysisError('pro_plan_required', `the workspace of SOP ${sopId} has plan "${plan}"`);
  }
  return videoId;
}

/** The `scoreAttempt` task. It compares against the revision that the trainee was shown. */
export function runScoringJob(dependencies, payload, helpers) {
  const {analysis, knex} = dependencies;
  const notifyManager = (transaction) => enqueueResultMail(transaction, payload.id);

  async function getSpeechContext({sopId, revision, workspaceId}) {
    const {steps, tools} = await getRevision(knex, sopId, revision);
    const sopTerms = await analysis.listRecognitionTerms({steps, tools});
    return {terms: [...new Set([...sopTerms, ...(await getGlossary(knex, workspaceId))])]};
  }

  async function scoreAttempt(run, {sopId, revision, videoId, markerSecs}) {
    const steps = await listSteps(knex, sopId, revision);
    const reference = await loadRecording(dependencies, run, await getReferenceVideoId(knex, sopId, revision));
    const recording = await loadRecording(dependencies, run, videoId);
    const {verdicts} = await analysis.compareAttempt({
      steps,
      reference,
      attempt: {...recording, markerSecs},
      signal: run.signal,
    });
    async function storeVerdicts(transaction, attempt) {
      const rows = steps.map((step, index) => createVerdictRow(attempt.id, step, verdicts[index]));
      await transaction('stepVerdicts').insert(rows);
      await saveResult(transaction, attempt, {originalScore: computeScore(rows.map(({verdict}) => verdict))});
      await notifyManager(transaction);
    }
    await run.commit(storeVerdicts, lockAssessmentOfAttempt);
  }

  return runProcessingJob(dependencies, {
    kind: 'attempt',
    payload,
    helpers,
    getSpeechContext,
    analyze: scoreAttempt,
    onFailure: notifyManager,
  });
}
