import {computeSum, findBest} from '../statistics.js';
import {declinesStep, mayBeDecline} from './declines.js';
import {areOpposites, isParticleTerm, measureOverlap} from './terms.js';

const MIN_SUPPORT_SCORE = 0;
const MIN_CORRECTION_OVERLAP = 0.5;
const MIN_STRAY_SCORE = 3.5;

/**
 * @typedef {object} Account What the trainee said about one step.
 * @property {import('./statements.js').Statement[]} claims Statements that describe doing it.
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
 * @returns {Account}
 */
export function createAccount({statements, otherStatements, stepIndex, profile}) {
  const getScore = (statement) => statement.stepScores[stepIndex];
  const isRefusal = (statement) => statement.isDecline || declinesStep(statement.text, profile);
  const score = Math.max(...statements.map(getScore));
  const relevant = statements.filter((statement) => getScore(statement) >= Math.min(MIN_SUPPORT_SCORE, score));
  const claims = relevant.filter((statement) => !isRefusal(statement));
  const declines = relevant.filter((statement) => isRefusal(statement) && !isCorrected(statement, claims, profile));
  const strays = otherStatements.filter(
    (statement) => getScore(statement) >= Math.max(MIN_STRAY_SCORE, ...statement.stepScores),
  );
  const isDeclined = declines.length > 0 && computeSum(declines.map(getScore)) >= computeSum(claims.map(getScore));
  const isClaimed = claims.length > 0 && !isDeclined;
  return {
    claims,
    decline: findBest(declines, getScore) ?? null,
    isDeclined,
    score,
    isDoubtful:
      strays.some((stray) => isRefusal(stray) === isClaimed) ||
      (isClaimed && statesOpposite(claims, profile)) ||
      (isClaimed && statements.some((statement) => isRefusal(statement) || mayBeDecline(statement.text))),
  };
}
