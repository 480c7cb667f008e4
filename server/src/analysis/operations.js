// What happens around every analyzer: validation, a single retry, ordering and scoring.
import {AnalysisError} from './AnalysisError.js';
import {computeScore} from './comparison/score.js';
import {writeSummary} from './comparison/summary.js';
import {createVerdicts} from './comparison/verdicts.js';
import {findNearestFrameSec} from './files.js';
import {InvalidOutputError} from './InvalidOutputError.js';
import {validateFindings, validateSop} from './validation.js';

const MAX_RUN_COUNT = 2;

/** Calls `analyze` again if its output is invalid. It receives the reason, for an analyzer that can act on it. */
async function runWithRetry(analyze, {code, message, logger}) {
  let previousError;
  for (let runNumber = 1; runNumber <= MAX_RUN_COUNT; runNumber++) {
    try {
      return await analyze(previousError?.message);
    } catch (error) {
      if (!(error instanceof InvalidOutputError)) {
        throw error;
      }
      logger?.warn({runNumber, reason: error.message}, 'analyzer output is invalid');
      previousError = error;
    }
  }
  throw new AnalysisError(code, message, {cause: previousError});
}

function snapToFrame(recording, timeSec) {
  const frameSecs = recording.frames.map((frame) => frame.timeSec);
  return findNearestFrameSec(frameSecs, timeSec);
}

export function generateValidSop(request, {analyzer, logger}) {
  const {recording} = request;
  const analyze = async (rejectionReason) => {
    const sop = await analyzer.generateSop({...request, rejectionReason});
    validateSop(sop, recording.durationSec);
    const steps = sop.steps.map((step) => ({
      ...step,
      endSec: Math.min(step.endSec, recording.durationSec),
      imageSec: snapToFrame(recording, step.imageSec ?? (step.startSec + step.endSec) / 2),
    }));
    return {...sop, steps};
  };
  return runWithRetry(analyze, {code: 'generation_failed', message: "Couldn't build steps from this video", logger});
}

export async function scoreAttempt(request, {analyzer, logger}) {
  const {steps, reference, attempt} = request;
  if (attempt.fingerprints.some((fingerprint) => reference.fingerprints.includes(fingerprint))) {
    throw new AnalysisError('video_is_reference', 'the attempt has the same encoded packets as the reference');
  }
  const analyze = async (rejectionReason) => {
    const findings = await analyzer.compareAttempt({...request, rejectionReason});
    validateFindings(findings, steps.length, attempt.durationSec);
    return findings;
  };
  const failure = {code: 'comparison_failed', message: "Couldn't score this video", logger};
  const findings = (await runWithRetry(analyze, failure)).map((finding) => ({
    ...finding,
    evidence: {
      ...finding.evidence,
      referenceFrameSec: snapToFrame(reference, finding.evidence.referenceFrameSec),
      traineeFrameSec: snapToFrame(attempt, finding.evidence.traineeFrameSec),
    },
  }));
  const verdicts = createVerdicts(findings, steps);
  return {verdicts, score: computeScore(verdicts.map(({verdict}) => verdict)), summary: writeSummary(steps, verdicts)};
}
