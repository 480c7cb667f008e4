import {getStem} from '../../text/tokens.js';
import {HAZARD_STEMS, WEAK_HAZARD_STEMS} from '../lexicon.js';

// Each pattern is matched against a sentence's normalized words, with contractions expanded.
const INTRODUCTION =
  /^(hi|hello|hey|welcome|good (morning|afternoon|evening))\b|\b(my name is|welcome (back|to)|(this|today's) (\w+ )?(video|tutorial|lesson|demonstration|guide)|today|(show|showing|teach|teaching) you|(walk|take|talk|run) you through|(this|here) is how|how (to|we|i))\b/;
const CLOSING =
  /\b(that is (it|all|how|everything)|there you (have it|go)|(we|you) are (all )?(done|finished|set)|(all|job) done|thanks?( you)? for (watching|listening)|thank you|see you|subscribe|good luck|bye|is (now )?(ready|complete|done|finished)|good to go)\b/;
const TOOL_LIST =
  /\b((you|we|i) (will |are going to |am going to )?(only |just |also )?(need|require)(?! to\b)|all (you|we|i) (will )?need(?! to\b)|will be needed|tools?( \w+){0,3} (are|is)|(i|we) have (got )?(a|an|my|our|some))\b/;
const SEQUENCE_CUE =
  /^((and|so|okay|ok|alright|all right|right|well) )*(now|next|then|first|second|third|finally|last|lastly|after|afterwards|once|when|before|from there|moving on|time to|step \w+|to (start|begin|finish)|with (that|the \w+( \w+)? (off|out|on|in|done))|(the|our) (first|next|last|final)|((i|we) (will )?|let us )?(start|begin|finish))\b|^(and )?(so|okay|ok|alright|all right)\b/;
const WARNING =
  /\b(careful|caution|warning|beware|watch (out|your|for)|look out|mind (your|the)|take care|for safety|safety first|never|avoid|must not|under no circumstances)\b/;
const PROHIBITION =
  /(^|\b(and|but|so|just|please|you|we|i|now) )(do|should) not (?!forget|worry|need|have|know|think|see|really|mind|like)|\b(try|sure|important) not to\b|\bsure (that )?you do not\b/;
const PROTECTION =
  /\b(wear|wearing|keep|keeping|stay|stand)\b.*\b(gloves?|goggles|glasses|mask|respirator|protection|clear|away|back|out of)\b/;
const CONSEQUENCE =
  /\b(can|could|will|may|might|would|or|otherwise|(is|are|be|gets?) (still |very |really |extremely |quite |razor |under )*(hot|sharp|heavy|live|pressure|pressurized|boiling|delicate|brittle))\b/;

export const isIntroduction = (text) => INTRODUCTION.test(text);
export const isClosing = (text) => CLOSING.test(text);
export const isToolList = (text) => TOOL_LIST.test(text);
export const hasSequenceCue = (text) => SEQUENCE_CUE.test(text);

/** Returns 0 for no warning, and more for each sign of one: an alert word, a prohibition, protection or a named harm. */
export function scoreCaution(text) {
  const stems = text.split(' ').map(getStem);
  const consequenceIndex = text.search(CONSEQUENCE);
  const consequenceStems = consequenceIndex < 0 ? [] : text.slice(consequenceIndex).split(' ').map(getStem);
  const signs = [
    WARNING.test(text),
    PROHIBITION.test(text),
    PROTECTION.test(text),
    stems.some((stem) => HAZARD_STEMS.has(stem)),
    consequenceStems.some((stem) => WEAK_HAZARD_STEMS.has(stem)),
  ];
  return signs.filter(Boolean).length;
}
