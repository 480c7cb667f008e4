// Rewrites narration as written instructions, and keeps every condition, reason and value of the speaker's.
import {listWordClasses} from '../../language/lexicon.js';
import {joinWords} from '../../language/tokens.js';
import {isStopWord} from '../../language/words.js';
import {SEQUENCE_WORD} from '../passages.js';
import {replaceText, writeSentence} from './text.js';

const MAX_CHATTER_PROBABILITY = 0.4;
const MIN_REWRITTEN_FORM_SCORE = 0.8;
const OPENER = /^(and|so|but|now|then|next|first|finally|lastly|okay|ok|alright|right|well|oh|yeah|yes|just|anyway)$/;
// The words that can frame an action without adding to it: "what we're going to want to do is go ahead and".
const FRAME =
  /^(i|we|you|us|let|am|are|is|will|go|going|to|want|need|have|got|do|what|ahead|and|just|now|also|by|start|begin|be)$/;

/** Turns "I'm just going to loosen" into "loosen". Any other word before the verb, such as "never" or "can", stays. */
function rewriteClause(clause, isFirst) {
  const {lead, tokens, mood, formScore, action, link} = clause;
  const isRewritable =
    mood === 'personal' && formScore >= MIN_REWRITTEN_FORM_SCORE && ['main', 'coordinate'].includes(link);
  if (!isRewritable) {
    return tokens;
  }
  const frameIndex = lead.findIndex(({word}) => /^(what|i|we|you|let)$/.test(word));
  const isInRelativeClause = lead[frameIndex - 1]?.word === 'thing' || lead[frameIndex - 1]?.word === 'that';
  const frame = frameIndex < 0 ? [] : lead.slice(frameIndex);
  const isAdverb = ({word, tag}) => tag === 'ADV' && !FRAME.test(word);
  if (
    !frame.every((token) => FRAME.test(token.word) || isAdverb(token)) ||
    isInRelativeClause ||
    (frameIndex < 0 && isFirst)
  ) {
    return tokens;
  }
  const rest = tokens.slice(lead.length + 1).map((token, index, all) => {
    const isBodyPart = listWordClasses(all.slice(index, index + 3)).includes('bodyParts');
    return /^(my|our)$/.test(token.word) ? replaceText(token, isBodyPart ? 'your' : 'the') : token;
  });
  const opening = frameIndex < 0 ? lead : lead.slice(0, frameIndex);
  return [...opening, ...frame.filter(isAdverb), replaceText(action.token, action.lemma), ...rest];
}

function rewriteClauses(clauses, actions) {
  let isImperative = false;
  return clauses.flatMap((clause) => {
    const isAction = actions.some((action) => action.clause === clause);
    const tokens = isAction ? rewriteClause(clause, !isImperative) : clause.tokens;
    isImperative ||= tokens !== clause.tokens;
    return tokens;
  });
}

/** Writes a passage without its conversational opening. */
export function writePassage({clauses, actions}) {
  const tokens = rewriteClauses(clauses, actions);
  const isOpener = ({word}, index) =>
    (OPENER.test(word) &&
      !/^(that|thing|step|of)$/.test(tokens[index + 1]?.word) &&
      tokens[index + 1]?.tag !== 'NOUN') ||
    (word === 'all' && tokens[index + 1]?.word === 'right');
  const startIndex = tokens.findIndex((token, index) => !isOpener(token, index));
  return startIndex < 0 ? '' : writeSentence(tokens.slice(startIndex));
}

/** Tells whether a passage belongs in the detail: it is about the work, and says more than `titleTokens`. */
export function isDetail({tokens, kinds, actions}, titleTokens) {
  const titleStems = new Set(titleTokens.map(({stem}) => stem));
  const hasCondition = actions.some(({clause}) => clause.condition);
  const addsWord = tokens.some(
    (token) => !isStopWord(token.word) && !titleStems.has(token.stem) && !SEQUENCE_WORD.test(joinWords([token])),
  );
  return kinds.chatter < MAX_CHATTER_PROBABILITY && (addsWord || hasCondition);
}
