import {computeSum, findBest} from '../statistics.js';
import {findAbsentThing, findKeptState, mayBeDecline} from './intent.js';
import {areOpposites, extractTerms, measureOverlap} from './terms.js';

const MIN_SUPPORT_SCORE = 0;
const MIN_CORRECTION_OVERLAP = 0.5;
const MIN_STRAY_SCORE = 2;
const WAITING_STEP = /^(leave|keep|let|allow|wait)\b/i;
const CHECKING_STEP = /\b(check|inspect|look|test|verify|confirm|examine|ensure|sure|listen|feel|assess|watch)\b/i;

/**
 * @typedef {object} Account What the trainee said about one step.
 * @property {import('./statements.js').Statement[]} claims Statements that describe doing it.
 * @property {?import('./statements.js').Statement} decline A statement that says it was left out.
 * @property {boolean} isDeclined The decline outweighs the claims.
 * @property {number} match How many of the step's words were said, by weight.
 * @property {boolean} isDoubtful The words may mean the opposite, or another remark contradicts them.
 */

/** True for "loosen the nuts" when the step says "tighten the nuts" and nothing about loosening. */
function statesOpposite(claims, {titleTerms, weightsByTerm}) {
  const terms = claims.flatMap((claim) => claim.terms);
  const [titleVerb] = titleTerms;
  return !terms.includes(titleVerb) && terms.some((term) => areOpposites(term, titleVerb) && !weightsByTerm.has(term));
}

/** Some words decline one step and do another: "leaving the cover on", or "no oil" as against "no leaks". */
function declinesStep({text, isDecline}, {title, titleTerms}) {
  const keptTerms = extractTerms(findKeptState(text));
  const keepsWrongState =
    !WAITING_STEP.test(title) &&
    keptTerms.some((term) => titleTerms.some((titleTerm) => areOpposites(term, titleTerm)));
  const lacksSubject =
    !CHECKING_STEP.test(title) &&
    extractTerms(findAbsentThing(text))
      .slice(0, 1)
      .some((term) => titleTerms.includes(term));
  return isDecline || keepsWrongState || lacksSubject;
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
 * @returns {Account}
 */
export function createAccount({statements, otherStatements, stepIndex, profile}) {
  const getScore = (statement) => statement.stepScores[stepIndex];
  const bestStatement = findBest(statements, getScore);
  const relevant = statements.filter(
    (statement) => getScore(statement) > MIN_SUPPORT_SCORE || statement === bestStatement,
  );
  const claims = relevant.filter((statement) => !statement.isDecline);
  const declines = relevant.filter((statement) => statement.isDecline && !isCorrected(statement, claims, profile));
  const strayStatements = otherStatements.filter(
    (statement) => getScore(statement) >= Math.max(MIN_STRAY_SCORE, ...statement.stepScores),
  );
  const isContradicted =
    claims.length > 0 ? strayStatements.some(({isDecline}) => isDecline) : strayStatements.length > 0;
  return {
    claims,
    decline: findBest(declines, getScore) ?? null,
    isDeclined: declines.length > 0 && computeSum(declines.map(getScore)) >= computeSum(claims.map(getScore)),
    match: computeSum(relevant.map(({stepMatches}) => stepMatches[stepIndex])),
    isDoubtful:
      isContradicted ||
      statesOpposite(claims, profile) ||
      (claims.length > 0 && statements.some(({text, isDecline}) => isDecline || mayBeDecline(text))),
  };
}
