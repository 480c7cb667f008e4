import {getSum} from '../../statistics.js';
import {findBest} from '../selection.js';
import {declinesStep, mayBeDecline} from './declines.js';
import {areOpposites, extractTerms, isNumberTerm, isParticleTerm, measureOverlap} from './terms.js';

const MIN_SUPPORT_SCORE = 0;
const MIN_CORRECTION_OVERLAP = 0.5;
const MIN_OUTLIER_SCORE = 4;
const MAX_QUOTED_COUNT = 3;

/**
 * @typedef {object} SpeechMatch What the trainee said about one step.
 * @property {import('./statements.js').Statement[]} claims Statements that describe doing it.
 * @property {import('./statements.js').Statement[]} bestClaims The few that fit best, in time order.
 * @property {?{spoken: string, expected: string}} valueMismatch Set if they name a number, but none of the step's.
 * @property {?import('./statements.js').Statement} decline A statement that says it was left out.
 * @property {boolean} isDeclined The decline outweighs the claims.
 * @property {number} score The highest log odds among these statements that one is about the step.
 * @property {boolean} isDoubtful The words may mean the opposite, or a remark at another time contradicts them.
 */

/** True for "loosen the nuts" when the step says "tighten the nuts" and nothing about loosening. */
function statesOpposite(claims, {titleTerms, weightsByTerm}) {
  const terms = claims.flatMap((claim) => claim.terms);
  const [titleVerb] = titleTerms;
  const isOppositeVerb = (term) => areOpposites(term, titleVerb) && !isParticleTerm(term) && !weightsByTerm.has(term);
  return !terms.includes(titleVerb) && terms.some(isOppositeVerb);
}

function findValueMismatch(claims, {text}) {
  const spokenValues = claims.flatMap(({terms}) => terms.filter(isNumberTerm));
  const expectedValues = extractTerms(text).filter(isNumberTerm);
  const isMismatch =
    spokenValues.length > 0 &&
    expectedValues.length > 0 &&
    !spokenValues.some((value) => expectedValues.includes(value));
  return isMismatch ? {spoken: spokenValues[0], expected: expectedValues[0]} : null;
}

/** True for "I forgot the pin" followed by "putting the pin in now". */
function isCorrected(decline, claims, profile) {
  const declinedTerms = decline.terms.filter((term) => profile.weightsByTerm.has(term));
  const laterTerms = claims.filter(({startSec}) => startSec > decline.startSec).flatMap(({terms}) => terms);
  return measureOverlap(declinedTerms, laterTerms) >= MIN_CORRECTION_OVERLAP;
}

/**
 * @param {object} input
 * @param {import('./statements.js').Statement[]} input.statements Those in the step's segment.
 * @param {import('./statements.js').Statement[]} input.otherStatements All others.
 * @param {number} input.stepIndex
 * @param {import('./stepProfiles.js').StepProfile} input.profile
 * @returns {SpeechMatch}
 */
export function createSpeechMatch({statements, otherStatements, stepIndex, profile}) {
  const getScore = (statement) => statement.stepScores[stepIndex];
  const isStepDecline = (statement) => statement.isDecline || declinesStep(statement.text, profile);
  const score = Math.max(...statements.map(getScore));
  const relevant = statements.filter((statement) => getScore(statement) >= Math.min(MIN_SUPPORT_SCORE, score));
  const claims = relevant.filter((statement) => !isStepDecline(statement));
  const declines = relevant.filter((statement) => isStepDecline(statement) && !isCorrected(statement, claims, profile));
  const outliers = otherStatements.filter(
    (statement) => getScore(statement) >= Math.max(MIN_OUTLIER_SCORE, ...statement.stepScores),
  );
  const isDeclined = declines.length > 0 && getSum(declines.map(getScore)) >= getSum(claims.map(getScore));
  const isClaimed = claims.length > 0 && !isDeclined;
  const bestClaims = claims.toSorted((first, second) => getScore(second) - getScore(first)).slice(0, MAX_QUOTED_COUNT);
  return {
    claims,
    bestClaims: claims.filter((claim) => bestClaims.includes(claim)),
    valueMismatch: findValueMismatch(claims, profile),
    decline: findBest(declines, getScore) ?? null,
    isDeclined,
    score,
    isDoubtful:
      outliers.some((outlier) => isStepDecline(outlier) === isClaimed) ||
      (isClaimed && statesOpposite(claims, profile)) ||
      (isClaimed && (statements.some(isStepDecline) || claims.some(({text}) => mayBeDecline(text)))),
  };
}
