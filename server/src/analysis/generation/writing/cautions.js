import {listWordClasses} from '../../language/lexicon.js';
import {joinWords} from '../../language/tokens.js';
import {findActionVerb} from '../../language/verbs.js';
import {isConsequence, isNegative} from '../moods.js';
import {MIN_TITLE_ACTION_SCORE} from '../passages.js';

const MIN_WARNING_PROBABILITY = 0.35;
// A named hazard or a prohibition needs less support from the classifier.
const MIN_SUPPORTED_WARNING_PROBABILITY = 0.05;
const MAX_CHATTER_PROBABILITY = 0.5;
const ALERT =
  /\b(careful|caution|bad idea|beware|watch (out|your)|mind (the|your)|take care (not|to|when|with)|refrain|(stay|steer) (away|clear)|not (allowed|permitted)|prohibited|forbidden)\b/;
const NO_NEED = /\b(no need|no reason|not necessary) to\b/;
const PREDICTION = /\b(will|would|can|could|may|might)\b/;
const PERMISSION = /\b(will not|need|have to|worry|bother|matter|used to|instead|rather|without|afraid|hesitate)\b/;

/** Tells whether a clause forbids something, unlike one that only makes it optional or reports an omission. */
function isProhibition(clause) {
  const {mood, lead, action, link} = clause;
  const words = joinWords([...lead, action?.token].filter(Boolean));
  const isDirected =
    mood === 'imperative' ||
    lead.some(({word}) => word === 'you') ||
    /\b(must|should|would|never|want|nobody)\b/.test(words);
  const isStatement = mood === 'statement' && !/\b(must|never|nobody)\b/.test(words);
  return isNegative(clause) && isDirected && !isStatement && link !== 'condition' && !PERMISSION.test(words);
}

/** Tells whether a passage says what a wrong action leads to: "using bleach would pit the steel". */
function predictsHarm({tokens, clauses}) {
  const isAboutAction = tokens[0].form === 'gerund' && PREDICTION.test(joinWords(tokens));
  return isAboutAction || clauses.some((clause) => clause.formScore === 0 && isConsequence(clause));
}

function isWarning({tokens, clauses, kinds, actionScore}, hasStepStarted) {
  const prohibitions = NO_NEED.test(joinWords(tokens)) ? [] : clauses.filter(isProhibition);
  const isCommand = prohibitions.some(
    ({action, link}) => link !== 'embedded' && link !== 'reason' && findActionVerb(action?.lemma),
  );
  const isExplicit = ALERT.test(joinWords(tokens)) || isCommand || (hasStepStarted && predictsHarm({tokens, clauses}));
  if (isExplicit && kinds.chatter < MAX_CHATTER_PROBABILITY) {
    return true;
  }
  const wordClasses = listWordClasses(tokens);
  if (prohibitions.length > 0 || wordClasses.includes('hazards')) {
    return kinds.warning >= MIN_SUPPORTED_WARNING_PROBABILITY;
  }
  const isPlainInstruction =
    actionScore >= MIN_TITLE_ACTION_SCORE && !wordClasses.some((name) => /weakHazards|bodyParts/.test(name));
  const isPermission = clauses.some(({polarity}) => polarity !== 'positive') && PERMISSION.test(joinWords(tokens));
  return hasStepStarted && !isPermission && !isPlainInstruction && kinds.warning >= MIN_WARNING_PROBABILITY;
}

/**
 * Lists the warnings among consecutive passages, each with the reason that follows it. Before the work starts,
 * speakers describe the fault that they will repair, so there only explicit warnings count.
 */
export function listCautions(passages, {hasStepStarted}) {
  const warnings = passages.filter((passage) => isWarning(passage, hasStepStarted));
  const isReason = ({clauses}, index) => clauses[0].link === 'reason' && warnings.includes(passages[index - 1]);
  return passages.filter((passage, index) => warnings.includes(passage) || isReason(passage, index));
}
