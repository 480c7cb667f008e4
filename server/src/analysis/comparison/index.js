import {formatQuote, writeComment} from './comments.js';
import {judgeStep} from './judgement.js';
import {createAccount} from './narration/account.js';
import {assessCoverage} from './narration/coverage.js';
import {createStatements} from './narration/statements.js';
import {createStepProfiles} from './narration/stepProfiles.js';
import {addFramesIfSparse} from './picture/density.js';
import {assessSighting} from './picture/sighting.js';
import {createViews, hasTimes, listStepFrames} from './picture/views.js';
import {screenAttempt} from './screening.js';
import {locateSteps} from './timeline.js';

async function comparePictures({steps, reference, attempt}) {
  const framesByStep = listStepFrames(steps, (await addFramesIfSparse(reference, steps.length)).frames);
  return {framesByStep, views: createViews(await addFramesIfSparse(attempt, steps.length), framesByStep)};
}

function listQuotedStatements(basis, account) {
  if (basis === 'declined') {
    return [account.decline];
  }
  return basis.startsWith('said') ? account.claims : [];
}

function createFinding(step, evidence, sources) {
  const {location, account, sighting} = evidence;
  const judgement = judgeStep(evidence, sources);
  const {completeness, basis, needsReview} = judgement;
  const quoted = listQuotedStatements(basis, account);
  const isLocated = basis !== 'none';
  return {
    completeness,
    traineeSec: isLocated ? location.startSec : null,
    traineeEndSec: isLocated ? location.endSec : null,
    comment: writeComment(judgement, evidence, sources),
    needsReview,
    evidence: {
      basis,
      quote: quoted.length > 0 ? formatQuote(quoted) : null,
      referenceFrameSec: sighting?.referenceFrameSec ?? (hasTimes(step) ? (step.startSec + step.endSec) / 2 : null),
      traineeFrameSec: isLocated ? (sighting?.traineeFrameSec ?? (location.startSec + location.endSec) / 2) : null,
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
  const profiles = createStepProfiles(steps, reference.transcript);
  const allStatements = createStatements(attempt.transcript, profiles);
  const sources = {
    ...(await screenAttempt({reference, attempt, profiles, statements: allStatements})),
    hasNarration: allStatements.length > 0,
    hasPicture: attempt.frames.length > 0,
  };
  const statements = sources.usesNarration ? allStatements : [];
  const {framesByStep, views} = sources.usesPicture
    ? await comparePictures({steps, reference, attempt})
    : {framesByStep: steps.map(() => []), views: []};

  const locations = locateSteps({steps, reference, attempt, statements, views});
  return locations.map((location, stepIndex) => {
    const step = steps[stepIndex];
    const profile = profiles[stepIndex];
    const otherStatements = statements.filter((statement) => !location.statements.includes(statement));
    const account = createAccount({statements: location.statements, otherStatements, stepIndex, profile});
    const evidence = {
      location,
      account,
      coverage: assessCoverage(account.claims, profile),
      sighting: assessSighting(location.views, stepIndex, framesByStep[stepIndex]),
      isInReference: hasTimes(step),
    };
    return createFinding(step, evidence, sources);
  });
}
