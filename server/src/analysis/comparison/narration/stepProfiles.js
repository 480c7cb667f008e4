import {splitClauses, splitTextClauses} from './clauses.js';
import {isDecline} from './declines.js';
import {extractTerms} from './terms.js';

/**
 * @typedef {import('./clauses.js').Clause} Clause
 *
 * @typedef {object} StepProfile What a trainee may say while doing a step.
 * @property {string} title
 * @property {string} text The title and the detail.
 * @property {Map<string, number>} weightsByTerm
 * @property {string[]} titleTerms
 * @property {Clause[]} actions The separate things that the step tells the trainee to do.
 * @property {Clause[]} negativeClauses Clauses that sound like a refusal, such as "Never touch the blade".
 */

const TITLE_WEIGHT = 1;
const DETAIL_WEIGHT = 0.9;
const CONTEXT_WEIGHT = 0.6;
// Generated titles of steps without narration point into the video. A trainee does not say these words.
const VIDEO_POINTER_PATTERN = /(follow the video from|as shown at) \d+:\d\d/i;
const ADVICE_PATTERN =
  /^(\w+ ){0,3}(not|never|careful|avoid|beware|watch|mind|caution|warning|otherwise|should|keep|can)\b/;

const isAction = (clause) => clause.hasAction && clause.terms.length > 0 && !ADVICE_PATTERN.test(clause.text);
const weighTerms = (clauses, weight) => clauses.flatMap(({terms}) => terms.map((term) => [term, weight]));

function isWithinStep({startSec, endSec}, step) {
  const middleSec = (startSec + endSec) / 2;
  return typeof step.startSec === 'number' && step.startSec <= middleSec && middleSec < step.endSec;
}

function createStepProfile(step, expertClauses) {
  const title = step.title.replace(VIDEO_POINTER_PATTERN, '');
  const detail = step.detail ?? '';
  const titleClauses = splitTextClauses(title);
  const detailClauses = splitTextClauses(detail);
  const contextClauses = [...splitTextClauses(step.caution ?? ''), ...expertClauses];
  const titleActions = titleClauses.filter(isAction);
  const detailActions = detailClauses.filter(isAction);
  return {
    title,
    text: `${title}. ${detail}`,
    // A later entry replaces an earlier one, so each term keeps its highest weight.
    weightsByTerm: new Map([
      ...weighTerms(contextClauses, CONTEXT_WEIGHT),
      ...weighTerms(detailClauses, DETAIL_WEIGHT),
      ...weighTerms(titleClauses, TITLE_WEIGHT),
    ]),
    titleTerms: extractTerms(title),
    actions: detailActions.length >= titleActions.length ? detailActions : titleActions,
    negativeClauses: [...titleClauses, ...detailClauses, ...contextClauses].filter(({text}) => isDecline(text)),
  };
}

/**
 * The written step counts most, because the author may have corrected it. What the expert said adds vocabulary.
 *
 * @returns {{profiles: StepProfile[], backgroundProfile: StepProfile}} `backgroundProfile` holds what the expert said outside the
 *   steps, such as an introduction or a step that the author deleted. The same words from a trainee show no step.
 */
export function createStepProfiles(steps, referenceTranscript) {
  const clauses = splitClauses(referenceTranscript);
  const listClauses = (step) => clauses.filter((clause) => isWithinStep(clause, step));
  const backgroundClauses = clauses.filter((clause) => !steps.some((step) => isWithinStep(clause, step)));
  return {
    profiles: steps.map((step) => createStepProfile(step, listClauses(step))),
    backgroundProfile: createStepProfile({title: '', detail: backgroundClauses.map(({quote}) => quote).join('\n')}, []),
  };
}

/** False if most steps have no words, as when the expert was silent. Then a trainee's narration cannot be judged. */
export function hasEnoughWords(profiles) {
  return profiles.filter(({weightsByTerm}) => weightsByTerm.size > 0).length >= profiles.length / 2;
}
