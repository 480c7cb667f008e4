// What happens around every analyzer: validation, a single retry, ordering and scoring.
import {AnalysisError} from '../base/AnalysisError.js';
import {computeScore} from './comparison/score.js';
import {createVerdicts} from './comparison/verdicts.js';
import {findNearestFrameSec} from './files.js';
import {COMPARISON_FAILURE, GENERATION_FAILURE, retryInvalidOutput} from './retry.js';
import {validateFindings, validateSop} from './validation.js';

function snapToFrame(recording, timeSec) {
  const frameSecs = recording.frames.map((frame) => frame.timeSec);
  return findNearestFrameSec(frameSecs, timeSec);
}

export function generateValidSop(request, {analyzer, logger}) {
  const {recording} = request;
  const analyze = async () => {
    const sop = await analyzer.generateSop(request);
    validateSop(sop, recording.durationSec);
    const steps = sop.steps.map((step) => ({
      ...step,
      endSec: Math.min(step.endSec, recording.durationSec),
      imageSec: snapToFrame(recording, step.imageSec ?? (step.startSec + step.endSec) / 2),
    }));
    return {...sop, steps};
  };
  return retryInvalidOutput(analyze, {failure: GENERATION_FAILURE, logger});
}

export function addClipImages(clips, recording) {
  const getImageSec = ({startSec, endSec}) =>
    startSec === null ? null : snapToFrame(recording, (startSec + endSec) / 2);
  return clips.map((clip) => ({...clip, imageSec: getImageSec(clip)}));
}

export async function scoreAttempt(request, {analyzer, logger}) {
  const {steps, reference, attempt} = request;
  if (attempt.fingerprints.some((fingerprint) => reference.fingerprints.includes(fingerprint))) {
    throw new AnalysisError('video_is_reference', 'the attempt has the same encoded packets as the reference');
  }
  const analyze = async () => {
    const findings = await analyzer.compareAttempt(request);
    validateFindings(findings, steps.length, attempt.durationSec);
    return findings;
  };
  const validFindings = await retryInvalidOutput(analyze, {failure: COMPARISON_FAILURE, logger});
  const findings = validFindings.map((finding) => ({
    ...finding,
    evidence: {
      ...finding.evidence,
      referenceFrameSec: snapToFrame(reference, finding.evidence.referenceFrameSec),
      traineeFrameSec: snapToFrame(attempt, finding.evidence.traineeFrameSec),
    },
  }));
  const verdicts = createVerdicts(findings, steps);
  return {verdicts, score: computeScore(verdicts.map(({verdict}) => verdict))};
}
