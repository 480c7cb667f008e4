import {formatQuote, listFacts} from './facts.js';
import {judgeStep} from './judgement.js';
import {createSpeechMatch} from './narration/speechMatch.js';
import {assessCoverage} from './narration/coverage.js';
import {createStatements} from './narration/statements.js';
import {createStepProfiles, hasEnoughWords} from './narration/stepProfiles.js';
import {addFramesIfSparse} from './picture/density.js';
import {assessVisualMatch} from './picture/visualMatch.js';
import {scoreFrames, hasTimes, listStepFrames} from './picture/scoredFrames.js';
import {assertStepsShown, screenAttempt} from './screening.js';
import {locateSteps} from './timeline.js';

const FRAMES_PER_NARRATED_STEP = 4;
const FRAMES_PER_SILENT_STEP = 10;

/**
 * @typedef {object} Evidence All that is known about one step of the attempt.
 * @property {import('./timeline.js').Location} location
 * @property {import('./narration/speechMatch.js').SpeechMatch} speechMatch
 * @property {ReturnType<typeof assessCoverage>} coverage
 * @property {?import('./picture/visualMatch.js').VisualMatch} visualMatch
 * @property {boolean} isInReference The step has times in the expert's video.
 *
 * @typedef {object} Sources What the attempt has, and what of it is about this procedure.
 * @property {boolean} hasNarration
 * @property {boolean} isOnTopic The narration alone shows that this is the right procedure.
 * @property {boolean} mayBeUnrelated Neither the narration nor the picture shows that beyond doubt.
 * @property {boolean} usesNarration
 * @property {boolean} hasPicture
 * @property {boolean} usesPicture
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

function createQuote(basis, speechMatch) {
  if (basis === 'declined') {
    return formatQuote([speechMatch.decline]);
  }
  return basis === 'said_and_seen' || basis === 'said_only' ? formatQuote(speechMatch.bestClaims) : null;
}

const getMiddleSec = ({startSec, endSec}) => (startSec + endSec) / 2;

function createFinding(step, evidence, sources) {
  const {location, speechMatch, visualMatch, isInReference} = evidence;
  const judgement = judgeStep(evidence, sources);
  const {completeness, basis, needsReview} = judgement;
  const isLocated = basis !== 'none';
  return {
    completeness,
    traineeSec: isLocated ? location.startSec : null,
    traineeEndSec: isLocated ? location.endSec : null,
    facts: listFacts(judgement, evidence, sources),
    needsReview,
    evidence: {
      basis,
      quote: createQuote(basis, speechMatch),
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
 * @returns {Promise<object[]>} One finding per step, for `createVerdicts`.
 * @throws {import('../../base/AnalysisError.js').AnalysisError} If the attempt cannot be scored.
 */
export async function compareAttempt({steps, reference, attempt}) {
  const {profiles, backgroundProfile} = createStepProfiles(steps, reference.transcript);
  const allStatements = hasEnoughWords(profiles)
    ? createStatements(attempt.transcript, profiles, backgroundProfile)
    : [];
  const sources = await screenAttempt({reference, attempt, profiles, backgroundProfile, statements: allStatements});
  const statements = sources.usesNarration ? allStatements : [];
  const {framesByStep, scoredFrames} = await comparePictures({steps, reference, attempt}, sources);

  const locations = locateSteps({steps, reference, attempt, statements, scoredFrames});
  const visualMatches = locations.map((location, index) =>
    assessVisualMatch(location.scoredFrames, index, framesByStep[index]),
  );
  assertStepsShown(visualMatches, sources);

  return steps.map((step, stepIndex) => {
    const location = locations[stepIndex];
    const profile = profiles[stepIndex];
    const otherStatements = statements.filter((statement) => !location.statements.includes(statement));
    const speechMatch = createSpeechMatch({statements: location.statements, otherStatements, stepIndex, profile});
    const coverage = assessCoverage(speechMatch.claims, profile);
    const evidence = {
      location,
      speechMatch,
      coverage,
      visualMatch: visualMatches[stepIndex],
      isInReference: hasTimes(step),
    };
    return createFinding(step, evidence, sources);
  });
}
