import {createTopicVector} from '../../language/wordVectors.js';
import {listStatements, listTextStatements} from './statements.js';

/**
 * @typedef {import('./statements.js').Scope} Scope
 *
 * @typedef {object} StepProfile What a step asks for, and what a trainee may say while doing it.
 * @property {Scope[]} title
 * @property {Scope[]} instructions The title and the detail, without what they forbid.
 * @property {Scope[]} prohibitions Such as "Never touch the blade".
 * @property {import('./statements.js').Statement[]} actions The separate things that the detail says to do.
 * @property {string[]} titleTerms
 * @property {string[]} terms Also of the detail, the caution and the expert's words.
 * @property {string[]} verbs Of the instructions.
 * @property {Float32Array} topic
 */

// Older drafts point into the video where a step had no narration. A trainee does not say these words.
const VIDEO_POINTER_PATTERN = /(follow the video from|as shown at) \d+:\d\d/i;
const STATIVE_VERB = /^(be|have|want|need|know|think|see|like|lose|believe|trust|remember)$/;
const ADVICE_TERM = /^(care|bewar|watch|mind|caution|warn|keep)$/;

const listScopes = (statements) => statements.flatMap(({scopes}) => scopes);
const listDistinct = (scopes, key) => [...new Set(scopes.flatMap((scope) => scope[key]))];
const isProhibition = ({clauses, link, tokens}) =>
  link !== 'result' && (clauses[0]?.polarity === 'negative' || /^(not|never)$/.test(tokens[0].word));

function isAction({scopes: [scope]}) {
  const isAdvice = scope.markers.length > 0 || scope.terms.some((term) => ADVICE_TERM.test(term));
  const [clause] = scope.clauses;
  const isInstruction = /imperative|personal|passive/.test(clause?.mood) || /^(go|come)$/.test(clause?.action.lemma);
  return isInstruction && !isAdvice && !STATIVE_VERB.test(clause.action.lemma) && scope.terms.length > 0;
}

function isWithinStep({startSec, endSec}, step) {
  const middleSec = (startSec + endSec) / 2;
  return typeof step.startSec === 'number' && step.startSec <= middleSec && middleSec < step.endSec;
}

function createStepProfile(step, expertStatements) {
  const title = listScopes(listTextStatements(step.title.replace(VIDEO_POINTER_PATTERN, '')));
  const detail = listTextStatements(step.detail ?? '');
  const caution = listScopes(listTextStatements(step.caution ?? ''));
  const written = [...title, ...listScopes(detail)];
  const instructions = written.filter((scope) => !isProhibition(scope));
  const terms = listDistinct([...written, ...caution, ...expertStatements], 'terms');
  return {
    title,
    instructions,
    prohibitions: [...written, ...caution].filter(isProhibition),
    actions: detail.filter(isAction),
    titleTerms: listDistinct(title, 'terms'),
    terms,
    verbs: listDistinct(instructions, 'verbs'),
    topic: createTopicVector(terms),
  };
}

/**
 * Only the written step says what is right, because the author may have corrected it. The expert's words add terms.
 *
 * @returns {{profiles: StepProfile[], background: StepProfile}} `background` holds what the expert said outside the
 *   steps, such as an introduction or a step that the author deleted. The same words from a trainee show no step.
 */
export function createProcedure(steps, referenceTranscript) {
  const statements = listStatements(referenceTranscript);
  const listExpertStatements = (step) => statements.filter((statement) => isWithinStep(statement, step));
  const otherStatements = statements.filter((statement) => !steps.some((step) => isWithinStep(statement, step)));
  return {
    profiles: steps.map((step) => createStepProfile(step, listExpertStatements(step))),
    background: createStepProfile({title: ''}, otherStatements),
  };
}

/** False if most steps have no words, as when the expert was silent. Then a trainee's narration cannot be judged. */
export function hasEnoughWords({profiles}) {
  return profiles.filter(({terms}) => terms.length > 0).length >= profiles.length / 2;
}
