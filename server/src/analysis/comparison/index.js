import {judgeStep} from './judgement.js';
import {MODEL} from './narration/model.js';
import {createSpeechMatch} from './narration/speechMatch.js';
import {listStatements} from './narration/statements.js';
import {createProcedure, hasEnoughWords} from './narration/stepProfiles.js';
import {scoreStatements} from './narration/subjects.js';
import {addFramesIfSparse} from './picture/density.js';
import {assessVisualMatch} from './picture/visualMatch.js';
import {scoreFrames, hasTimes, listStepFrames} from './picture/scoredFrames.js';
import {assertStepsShown, mayMatchByChance, screenAttempt} from './screening.js';
import {listExpectedSecs, locateSteps} from './timeline.js';

export {listRecognitionTerms} from './narration/recognitionTerms.js';
export {alignOutline} from './outline.js';

const FRAMES_PER_NARRATED_STEP = 4;
const FRAMES_PER_SILENT_STEP = 10;

/**
 * @typedef {object} Evidence All that is known about one step of the attempt.
 * @property {import('./timeline.js').Location} location
 * @property {import('./narration/speechMatch.js').SpeechMatch} speechMatch
 * @property {?import('./picture/visualMatch.js').VisualMatch} visualMatch
 * @property {boolean} isInReference The step has times in the expert's video.
 */

async function comparePictures({steps, reference, attempt}, {usesNarration, usesPicture}) {
  if (!usesPicture) {
    return {framesByStep: steps.map(() => []), scoredFrames: []};
  }
  const frameCount = steps.length * (usesNarration ? FRAMES_PER_NARRATED_STEP : FRAMES_PER_SILENT_STEP);
  const denseReference = await addFramesIfSparse(reference, frameCount);
  const denseAttempt = await addFramesIfSparse(attempt, frameCount);
  const framesByStep = listStepFrames(steps, denseReference.frames);
  const meanStepSec = reference.durationSec / steps.length;
  return {framesByStep, scoredFrames: scoreFrames({attempt: denseAttempt, framesByStep, meanStepSec, usesNarration})};
}

const getMiddleSec = ({startSec, endSec}) => (startSec + endSec) / 2;

function createFinding(step, evidence, sources) {
  const {location, visualMatch, isInReference} = evidence;
  const {completeness, basis, quote, facts, needsReview} = judgeStep(evidence, sources);
  const isLocated = basis !== 'none';
  return {
    completeness,
    traineeSec: isLocated ? location.startSec : null,
    traineeEndSec: isLocated ? location.endSec : null,
    facts,
    needsReview,
    evidence: {
      basis,
      quote,
      referenceFrameSec: isInReference ? (visualMatch?.referenceFrameSec ?? getMiddleSec(step)) : null,
      traineeFrameSec: isLocated ? (visualMatch?.traineeFrameSec ?? getMiddleSec(location)) : null,
    },
  };
}

/**
 * Compares a trainee's recording with the steps of an SOP and the expert's recording.
 *
 * @param {object} request
 * @param {{title: string, detail: string, caution: ?string, startSec: ?number, endSec: ?number}[]} request.steps
 * @param {import('../recording.js').Recording} request.reference
 * @param {import('../recording.js').Recording} request.attempt
 * @param {import('./narration/model.js').Model} [model] Cross-validation passes its own.
 * @returns {Promise<object[]>} One finding per step, for `createVerdicts`.
 * @throws {import('../../base/AnalysisError.js').AnalysisError} If the attempt cannot be scored.
 */
export async function compareAttempt({steps, reference, attempt}, model = MODEL) {
  const procedure = createProcedure(steps, reference.transcript);
  const allStatements = scoreStatements(
    listStatements(hasEnoughWords(procedure) ? attempt.transcript : []),
    procedure,
    model,
  );
  const sources = await screenAttempt({reference, attempt, procedure, statements: allStatements, model});
  const statements = sources.usesNarration ? allStatements : [];
  const {framesByStep, scoredFrames} = await comparePictures({steps, reference, attempt}, sources);

  const expectedSecs = listExpectedSecs(steps, reference, attempt);
  const locations = locateSteps({expectedSecs, recording: attempt, statements, scoredFrames});
  const visualMatches = locations.map((location, index) =>
    assessVisualMatch(location.scoredFrames, index, framesByStep[index]),
  );
  assertStepsShown(visualMatches, sources);

  return steps.map((step, stepIndex) => {
    const location = locations[stepIndex];
    const speechMatch = createSpeechMatch({
      statements: location.statements,
      otherStatements: statements.filter((statement) => !location.statements.includes(statement)),
      stepIndex,
      profile: procedure.profiles[stepIndex],
      model,
    });
    const evidence = {location, speechMatch, visualMatch: visualMatches[stepIndex], isInReference: hasTimes(step)};
    const finding = createFinding(step, evidence, sources);
    return {...finding, needsReview: finding.needsReview || mayMatchByChance(visualMatches)};
  });
}
