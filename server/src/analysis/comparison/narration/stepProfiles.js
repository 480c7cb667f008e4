import {splitClauses, splitTextClauses} from './clauses.js';
import {isDecline, isAdvice} from './intent.js';
import {extractTerms} from './terms.js';

/**
 * @typedef {object} StepProfile What a trainee may say while doing a step.
 * @property {Map<string, number>} weightsByTerm
 * @property {string} title
 * @property {string[]} titleTerms
 * @property {import('./clauses.js').Clause[]} actions The separate things that the step tells the trainee to do.
 * @property {import('./clauses.js').Clause[]} negativeClauses Clauses that sound like a refusal, such as cautions.
 */

const TITLE_WEIGHT = 1;
const DETAIL_WEIGHT = 0.8;
const CONTEXT_WEIGHT = 0.5;

function listExpertClauses(step, referenceClauses) {
  return referenceClauses.filter(({startSec, endSec}) => {
    const middleSec = (startSec + endSec) / 2;
    return typeof step.startSec === 'number' && step.startSec <= middleSec && middleSec < step.endSec;
  });
}

function createStepProfile(step, referenceClauses) {
  const titleClauses = splitTextClauses(step.title);
  const detailClauses = splitTextClauses(step.detail ?? '');
  const contextClauses = [...splitTextClauses(step.caution ?? ''), ...listExpertClauses(step, referenceClauses)];
  const weighTerms = (clauses, weight) => clauses.flatMap(({terms}) => terms.map((term) => [term, weight]));
  const isAction = (clause) => clause.hasAction && clause.terms.length > 0 && !isAdvice(clause.text);
  const detailActions = detailClauses.filter(isAction);
  const titleActions = titleClauses.filter(isAction);
  return {
    // A later entry replaces an earlier one, so each term keeps its highest weight.
    weightsByTerm: new Map([
      ...weighTerms(contextClauses, CONTEXT_WEIGHT),
      ...weighTerms(detailClauses, DETAIL_WEIGHT),
      ...weighTerms(titleClauses, TITLE_WEIGHT),
    ]),
    title: step.title,
    titleTerms: extractTerms(step.title),
    titleActions,
    actions: detailActions.length >= titleActions.length ? detailActions : titleActions,
    negativeClauses: [...titleClauses, ...detailClauses, ...contextClauses].filter(({text}) => isDecline(text)),
  };
}

/**
 * The written step counts most, because the author may have corrected it. What the expert said adds vocabulary.
 * @returns {StepProfile[]}
 */
export function createStepProfiles(steps, referenceTranscript) {
  const referenceClauses = splitClauses(referenceTranscript);
  return steps.map((step) => createStepProfile(step, referenceClauses));
}
