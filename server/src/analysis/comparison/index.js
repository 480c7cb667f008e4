import {formatQuote, writeComment} from './comments.js';
import {judgeStep} from './judgement.js';
import {createAccount} from './narration/account.js';
import {assessCoverage} from './narration/coverage.js';
import {createStatements} from './narration/statements.js';
import {createStepProfiles, hasEnoughWords} from './narration/stepProfiles.js';
import {addFramesIfSparse} from './picture/density.js';
import {assessSighting} from './picture/sighting.js';
import {createViews, hasTimes, listStepFrames} from './picture/views.js';
import {assertStepsShown, screenAttempt} from './screening.js';
import {locateSteps} from './timeline.js';

const FRAMES_PER_NARRATED_STEP = 4;
const FRAMES_PER_SILENT_STEP = 10;

/**
 * @typedef {object} Evidence All that is known about one step of the attempt.
 * @property {import('./timeline.js').Location} location
 * @property {import('./narration/account.js').Account} account
 * @property {ReturnType<typeof assessCoverage>} coverage
 * @property {?import('./picture/sighting.js').Sighting} sighting
 * @property {boolean} isInReference The step has times in the expert's video.
 *
 * @typedef {object} Sources What the attempt has, and what of it is about this procedure.
 * @property {boolean} hasNarration
 * @property {boolean} isOnTopic The narration alone shows that this is the right procedure.
 * @property {boolean} usesNarration
 * @property {boolean} hasPicture
 * @property {boolean} usesPicture
 */

async function comparePictures({steps, reference, attempt}, {usesNarration, usesPicture}) {
  if (!usesPicture) {
    return {framesByStep: steps.map(() => []), views: []};
  }
  const frameCount = steps.length * (usesNarration ? FRAMES_PER_NARRATED_STEP : FRAMES_PER_SILENT_STEP);
  const denseReference = await addFramesIfSparse(reference, frameCount);
  const denseAttempt = await addFramesIfSparse(attempt, frameCount);
  const framesByStep = listStepFrames(steps, denseReference.frames);
  const meanStepSec = reference.durationSec / steps.length;
  return {framesByStep, views: createViews({attempt: denseAttempt, framesByStep, meanStepSec, usesNarration})};
}

function createQuote(basis, account) {
  if (basis === 'declined') {
    return formatQuote([account.decline]);
  }
  return basis === 'said_and_seen' || basis === 'said_only' ? formatQuote(account.bestClaims) : null;
}

const getMiddleSec = ({startSec, endSec}) => (startSec + endSec) / 2;

function createFinding(step, evidence, sources) {
  const {location, account, sighting, isInReference} = evidence;
  const judgement = judgeStep(evidence, sources);
  const {completeness, basis, needsReview} = judgement;
  const isLocated = basis !== 'none';
  return {
    completeness,
    traineeSec: isLocated ? location.startSec : null,
    traineeEndSec: isLocated ? location.endSec : null,
    comment: writeComment(judgement, evidence, sources),
    needsReview,
    evidence: {
      basis,
      quote: createQuote(basis, account),
      referenceFrameSec: isInReference ? (sighting?.referenceFrameSec ?? getMiddleSec(step)) : null,
      traineeFrameSec: isLocated ? (sighting?.traineeFrameSec ?? getMiddleSec(location)) : null,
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
 * @throws {import('../AnalysisError.js').AnalysisError} If the attempt cannot be scored.
 */
export async function compareAttempt({steps, reference, attempt}) {
  const {profiles, asideProfile} = createStepProfiles(steps, reference.transcript);
  const allStatements = hasEnoughWords(profiles) ? createStatements(attempt.transcript, profiles, asideProfile) : [];
  const sources = await screenAttempt({reference, attempt, profiles, statements: allStatements});
  const statements = sources.usesNarration ? allStatements : [];
  const {framesByStep, views} = await comparePictures({steps, reference, attempt}, sources);

  const locations = locateSteps({steps, reference, attempt, statements, views});
  const sightings = locations.map((location, index) => assessSighting(location.views, index, framesByStep[index]));
  assertStepsShown(sightings, sources);

  return steps.map((step, stepIndex) => {
    const location = locations[stepIndex];
    const profile = profiles[stepIndex];
    const otherStatements = statements.filter((statement) => !location.statements.includes(statement));
    const account = createAccount({statements: location.statements, otherStatements, stepIndex, profile});
    const coverage = assessCoverage(account.claims, profile);
    const evidence = {location, account, coverage, sighting: sightings[stepIndex], isInReference: hasTimes(step)};
    return createFinding(step, evidence, sources);
  });
}
