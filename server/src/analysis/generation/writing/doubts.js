// Decides which steps the author should check. What the parser cannot account for is flagged, not guessed.
import {findHeadNoun} from '../../language/phrases.js';
import {joinWords} from '../../language/tokens.js';
import {findActionVerb} from '../../language/verbs.js';
import {getMean} from '../../statistics.js';
import {MIN_CLEAR_ACTION_SCORE, MIN_TITLE_ACTION_SCORE, SEQUENCE_WORD} from '../passages.js';
import {isObscene} from './text.js';

const ANNOUNCEMENT_WORD_COUNT = 3;
const MIN_INSTRUCTION_PROBABILITY = 0.6;
const MAX_CHATTER_PROBABILITY = 0.5;
const MIN_TITLE_WORD_CONFIDENCE = 0.25;
const MIN_NUMBER_CONFIDENCE = 0.6;
const MIN_MEAN_CONFIDENCE = 0.75;
const CORRECTION = /\b(no wait|no sorry|sorry no|i meant|scratch that|my mistake|on second thoughts?|ignore that)\b/;
// Words that can negate, limit or suppose an action in more ways than the parser knows.
const QUALIFIER =
  /\b(sorry|not(?! forget)|no(?! (more|less))|never|nor|except|all but|skip|instead|rather|otherwise|unless|only if|could|might)\b/;

export function isUnclear(passages) {
  const confidences = passages.flatMap(({tokens}) => tokens.map(({confidence}) => confidence));
  return getMean(confidences) < MIN_MEAN_CONFIDENCE;
}

/** Tells whether a passage corrects what was said, or qualifies an action. The detail then keeps it as it was said. */
export function isQualified({tokens, kinds}) {
  // A negation after "until" describes the result: "until no water comes out".
  const words = joinWords(tokens).replace(/\buntil .*/, '');
  const namesAction = tokens.some(({word, tag}, index) => {
    return findActionVerb(word) && (tag === 'VERB' || tokens[index + 1]?.tag === 'DET');
  });
  return CORRECTION.test(words) || (kinds.chatter < MAX_CHATTER_PROBABILITY && namesAction && QUALIFIER.test(words));
}

/** Tells whether the recognizer may have misheard the title or a value. */
export function hasLowConfidence(title, passages) {
  const tokens = passages.flatMap((passage) => passage.tokens);
  return (
    title.tokens.some(({tag, confidence}) => /NOUN|VERB/.test(tag) && confidence < MIN_TITLE_WORD_CONFIDENCE) ||
    tokens.some(({tag, confidence}) => tag === 'NUM' && confidence < MIN_NUMBER_CONFIDENCE) ||
    tokens.some(isObscene) ||
    isUnclear(passages)
  );
}

/** Tells whether the title may misstate its sentence: the parse is weak, or a negation beside it has no clear scope. */
export function hasUncertainParse({action, tokens}) {
  const hasStrayNegation = action.clause.tokens.some(({tag}) => tag === 'NEG') && action.clause.lead.length > 4;
  return action.score <= MIN_CLEAR_ACTION_SCORE || action.isInferred || !findHeadNoun(tokens) || hasStrayNegation;
}

/** Tells whether a passage reads like an instruction although no action was found in it, so that a step may be missing. */
export function isUnparsedInstruction({kinds, tokens, actionScore}) {
  const isAnnounced = SEQUENCE_WORD.test(joinWords(tokens.slice(0, ANNOUNCEMENT_WORD_COUNT)));
  return actionScore < MIN_TITLE_ACTION_SCORE && (isAnnounced || kinds.instruction >= MIN_INSTRUCTION_PROBABILITY);
}
