// Rewrites narration as written instructions, and keeps every condition, reason and value of the speaker's.
import {listWordClasses} from '../../language/lexicon.js';
import {joinWords} from '../../language/tokens.js';
import {isStopWord} from '../../language/words.js';
import {MIN_TITLE_ACTION_SCORE, SEQUENCE_WORD} from '../passages.js';
import {replaceText, writeSentence} from './text.js';

const MAX_CHATTER_PROBABILITY = 0.12;
// Losing an instruction costs more than losing a description, so a likely one may sound more like chatter.
const INSTRUCTION_ALLOWANCE = 0.4;
const MAX_REMARK_INSTRUCTION_PROBABILITY = 0.4;
const MIN_REWRITTEN_FORM_SCORE = 0.8;
const OPENER = /^(and|so|but|now|then|next|first|finally|lastly|okay|ok|alright|right|well|oh|yeah|yes|just|anyway)$/;
// The words that can frame an action without adding to it: "what we're going to want to do is go ahead and".
const FRAME =
  /^(i|we|you|us|let|am|are|is|be|will|go|going|to|want|need|have|got|do|what|ahead|and|just|now|also|by|start|begin)$/;
const STEP_ANNOUNCEMENT = /^((so|and|now|then|the) )*(first|next|last|final) \w+ (\w+ )*(is|will be)( to)?( just)?\b/;
const ASIDE = /^(\w+ )?as (you (can|will) see|i (said|mentioned|explained)( \w+){0,2})$/;

/** Returns the words before the verb that an imperative keeps, or null if dropping the others would lose meaning. */
function shortenLead({lead, mood}) {
  const isAdverb = ({word, tag}) => tag === 'ADV' && !FRAME.test(word);
  const [announcement] = joinWords(lead).match(STEP_ANNOUNCEMENT) ?? [];
  if (announcement) {
    return lead.slice(announcement.split(' ').length);
  }
  const frameIndex = lead.findIndex(({word}) => /^(what|i|we|you|let)$/.test(word));
  if (mood !== 'personal' || frameIndex < 0 || /^(thing|that)$/.test(lead[frameIndex - 1]?.word)) {
    return null;
  }
  const frame = lead.slice(frameIndex);
  const isEmptyFrame = frame.every((token) => FRAME.test(token.word) || isAdverb(token));
  return isEmptyFrame ? [...lead.slice(0, frameIndex), ...frame.filter(isAdverb)] : null;
}

function writeImperative({tokens, lead, action}, shortLead) {
  const complement = tokens.slice(lead.length + 1).map((token, index, all) => {
    const isBodyPart = listWordClasses(all.slice(index, index + 3)).includes('bodyParts');
    return /^(my|our)$/.test(token.word) ? replaceText(token, isBodyPart ? 'your' : 'the') : token;
  });
  return [...shortLead, replaceText(action.token, action.lemma), ...complement];
}

/** Turns "I'm just loosening it and pulling" into "loosen it and pull", and drops asides to the viewer. */
function rewriteClauses({clauses, actions}) {
  let isImperative = false;
  return clauses.flatMap((clause) => {
    const {link, formScore, subject, lead, tokens} = clause;
    const isAction = actions.some((action) => action.clause === clause) && formScore >= MIN_REWRITTEN_FORM_SCORE;
    const isContinuation = isImperative && link === 'coordinate' && subject.length === 0;
    const shortLead = isContinuation ? lead : shortenLead(clause);
    isImperative = isAction && shortLead !== null && ['main', 'coordinate'].includes(link);
    if (isImperative) {
      return writeImperative(clause, shortLead);
    }
    return ASIDE.test(joinWords(tokens)) ? [] : tokens;
  });
}

function rewritePassage(passage) {
  const tokens = rewriteClauses(passage);
  const isOpener = ({word, punctuation}, next) =>
    (OPENER.test(word) && (punctuation !== '' || !(/^(that|thing|of)$/.test(next?.word) || next?.tag === 'NOUN'))) ||
    (word === 'all' && next?.word === 'right');
  const startIndex = tokens.findIndex((token, index) => !isOpener(token, tokens[index + 1]));
  return startIndex < 0 ? [] : tokens.slice(startIndex);
}

/** Writes a passage as an instruction, without its conversational opening. */
export function writePassage(passage) {
  return writeSentence(rewritePassage(passage));
}

/** Tells whether the speaker only talks about themselves: "I have got my friend here". */
function isPersonalRemark({tokens, clauses, kinds, actionScore}) {
  const isPersonal = clauses.some(({subject}) => /^(i|he|she)$/.test(subject[0]?.word));
  const hasValue = clauses.some(({quantities}) => quantities.length > 0);
  return (
    isPersonal &&
    actionScore < MIN_TITLE_ACTION_SCORE &&
    kinds.instruction < MAX_REMARK_INSTRUCTION_PROBABILITY &&
    !hasValue &&
    !listWordClasses(tokens).includes('tools')
  );
}

/** Tells whether a passage belongs in the detail: it is about the work, and says more than `titleTokens`. */
export function isDetail(passage, titleTokens) {
  const titleStems = new Set(titleTokens.map(({stem}) => stem));
  const hasCondition = passage.actions.some(({clause}) => clause.condition);
  const addsWord = rewritePassage(passage).some(
    ({word, stem}) => !isStopWord(word) && !titleStems.has(stem) && !SEQUENCE_WORD.test(word),
  );
  const isAside =
    passage.isFraming ||
    passage.kinds.chatter >= MAX_CHATTER_PROBABILITY + INSTRUCTION_ALLOWANCE * passage.kinds.instruction ||
    isPersonalRemark(passage);
  return !isAside && (addsWord || hasCondition);
}
