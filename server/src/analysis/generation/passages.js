import {isListed} from '../language/lexicon.js';
import {findHeadNoun} from '../language/phrases.js';
import {joinWords} from '../language/tokens.js';
import {getContentStems} from '../language/words.js';
import {getMean} from '../statistics.js';

/**
 * @typedef {object} Passage A sentence, or a part of a long one. A step is a run of passages.
 * @property {Token[]} tokens
 * @property {Clause[]} clauses
 * @property {Action[]} actions
 * @property {number} actionScore The best score of `actions`, or 0.
 * @property {object} kinds Those of the sentence.
 * @property {boolean} startsSentence
 * @property {boolean} isFraming Whether it belongs to the introduction or the closing remarks.
 * @property {number} startSec
 * @property {number} endSec
 * @property {number} pauseSec The silence before it.
 * @property {number} pausing From 0 in fluent commentary to 1 where the speaker pauses after at least half the sentences.
 */

/** The score from which an action titles a step better than a placeholder does. */
export const MIN_TITLE_ACTION_SCORE = 0.2;
/** The score from which an action can be a step of its own. */
export const MIN_ACTION_SCORE = 0.38;
/** The score from which an action is beyond doubt. */
export const MIN_CLEAR_ACTION_SCORE = 0.65;
export const SEQUENCE_WORD = /\b(first|second|third|next|then|now|finally|last|lastly|after|once|step|start|begin)\b/;
const WARNING_OPENING = /^((and|but|just) )*(be careful|never|do not (?!forget))/;
const TOPIC_STATEMENT = /\b(show you|(this|that|here) is|learn|demonstrates?) how\b|\bthis video\b/;
const JOB_INTRODUCTION = /\b(today|this (video|morning|tutorial|lesson))\b/;
const MIN_ANNOUNCED_ACTION_COUNT = 2;
const MIN_FRAMING_PROBABILITY = 0.5;
const REPEAT_FACTOR = 0.35;
const RECENT_ACTION_COUNT = 5;
const MIN_RESTATED_STEM_COUNT = 3;
const PAUSE_CONTEXT_COUNT = 6;
const FULL_PAUSE_SEC = 0.4;
const MIN_PASSAGE_WORD_COUNT = 4;
// Beyond this, a speaker has usually moved on to another action without ending the sentence.
const LONG_PASSAGE_WORD_COUNT = 12;

function startsPassage(clause, precedingClauses, actions) {
  const hasAction = (other) => actions.some((action) => action.clause === other && action.score >= MIN_ACTION_SCORE);
  const wordCount = precedingClauses.flatMap(({tokens}) => tokens).length;
  if (precedingClauses.some(({formScore}) => formScore > 0) && WARNING_OPENING.test(joinWords(clause.tokens))) {
    return true;
  }
  if (!hasAction(clause) || !['main', 'coordinate'].includes(clause.link) || wordCount < MIN_PASSAGE_WORD_COUNT) {
    return false;
  }
  const followsAction = precedingClauses.some((other) => other.link !== 'condition' && hasAction(other));
  const isAnnounced = SEQUENCE_WORD.test(joinWords(clause.lead)) && followsAction;
  const isSeparate = clause.lead.length > 0 || precedingClauses.at(-1).tokens.at(-1).punctuation !== '';
  const followsCondition = precedingClauses.at(-1).link === 'condition' && !followsAction;
  return isAnnounced || (wordCount >= LONG_PASSAGE_WORD_COUNT && isSeparate && !followsCondition);
}

function splitSentence({clauses, actions, kinds}) {
  const groups = [[clauses[0]]];
  for (const clause of clauses.slice(1)) {
    if (startsPassage(clause, groups.at(-1), actions)) {
      groups.push([]);
    }
    groups.at(-1).push(clause);
  }
  return groups.map((group, index) => {
    const tokens = group.flatMap((clause) => clause.tokens);
    const groupActions = actions.filter(({clause}) => group.includes(clause));
    return {
      tokens,
      clauses: group,
      actions: groupActions,
      actionScore: Math.max(0, ...groupActions.map(({score}) => score)),
      kinds,
      startsSentence: index === 0,
      startSec: tokens[0].startSec,
      endSec: tokens.at(-1).endSec,
    };
  });
}

const listNounStems = (tokens) => tokens.filter(({tag}) => /NOUN|ADJ|NUM/.test(tag)).map(({stem}) => stem);

/** Lowers the score of an action that only restates a recent one, so that it starts no second step. */
function discountRepeats(sentences) {
  const earlier = [];
  const discountAction = (action) => {
    const verb = `${action.verb} ${action.clause.action.particle}`;
    const stems = listNounStems([...action.object, ...action.modifiers.flatMap(({tokens}) => tokens)]);
    const countNewStems = (other) => stems.filter((stem) => !other.stems.includes(stem)).length;
    // A job can return to an action, so further back than the last one, most of a long wording must recur.
    const isRestated = (other) =>
      other.verb === verb &&
      (other === earlier.at(-1)
        ? countNewStems(other) === 0
        : countNewStems(other) <= 1 && stems.length - countNewStems(other) >= MIN_RESTATED_STEM_COUNT);
    const isRepeat = earlier.slice(-RECENT_ACTION_COUNT).some(isRestated);
    if (action.score >= MIN_ACTION_SCORE) {
      earlier.push({verb, stems});
    }
    return isRepeat ? {...action, score: REPEAT_FACTOR * action.score} : action;
  };
  return sentences.map((sentence) => ({...sentence, actions: sentence.actions.map(discountAction)}));
}

/** Finds the first action if it names the whole job: "today we are replacing the belt", or the words of the title. */
function findJobAnnouncement(passages, title) {
  const [first, ...rest] = passages.filter(({actionScore}) => actionScore >= MIN_ACTION_SCORE);
  if (rest.length < MIN_ANNOUNCED_ACTION_COUNT) {
    return null;
  }
  const {clause, object} = first.actions.find(({score}) => score >= MIN_ACTION_SCORE);
  const titleStems = getContentStems(title);
  const isTitle = [clause.action.token, findHeadNoun(object)].every((token) => titleStems.includes(token?.stem));
  const words = joinWords(first.tokens);
  return !/\b(first|start|begin)\b/.test(words) && (isTitle || JOB_INTRODUCTION.test(words)) ? first : null;
}

/**
 * Marks the talk before and after the work, in which no step starts: up to the last greeting or list of tools before
 * the first clear action, and from the first chatter after the last one.
 */
function markFraming(passages, title) {
  const announcement = findJobAnnouncement(passages, title);
  const isClear = (passage) => passage.actionScore >= MIN_CLEAR_ACTION_SCORE && passage !== announcement;
  const isChatter = (passage) =>
    passage.kinds.chatter >= MIN_FRAMING_PROBABILITY ||
    TOPIC_STATEMENT.test(joinWords(passage.tokens)) ||
    passage === announcement;
  const isToolList = ({kinds, tokens}) =>
    kinds.tool >= MIN_FRAMING_PROBABILITY || tokens.filter((_, index) => isListed('tools', tokens, index)).length > 1;
  const [firstIndex, lastIndex] = [passages.findIndex(isClear), passages.findLastIndex(isClear)];
  const openingEndIndex = passages.findLastIndex(
    (passage, index) => index < firstIndex && (isChatter(passage) || isToolList(passage)),
  );
  const closingIndex = passages.findIndex(
    (passage, index) => lastIndex >= 0 && index > lastIndex && isChatter(passage),
  );
  return passages.map((passage, index) => {
    const isRestatedTopic = !isClear(passage) && TOPIC_STATEMENT.test(joinWords(passage.tokens));
    const isFraming = index <= openingEndIndex || (closingIndex >= 0 && index >= closingIndex) || isRestatedTopic;
    return isFraming ? {...passage, isFraming, actions: [], actionScore: 0} : {...passage, isFraming};
  });
}

/** @returns {Passage[]} */
export function listPassages(sentences, title) {
  const passages = markFraming(discountRepeats(sentences).flatMap(splitSentence), title);
  const pauseSecs = passages.map(({startSec}, index) => Math.max(0, startSec - (passages[index - 1]?.endSec ?? 0)));
  return passages.map((passage, index) => {
    const firstIndex = Math.max(1, index - PAUSE_CONTEXT_COUNT);
    const nearbySecs = pauseSecs
      .slice(firstIndex, index + PAUSE_CONTEXT_COUNT + 1)
      .filter((_, offset) => passages[firstIndex + offset].startsSentence);
    const pauseShare = nearbySecs.length > 0 ? getMean(nearbySecs.map((sec) => Math.min(1, sec / FULL_PAUSE_SEC))) : 1;
    return {...passage, pauseSec: pauseSecs[index], pausing: Math.min(1, 2 * pauseShare)};
  });
}
