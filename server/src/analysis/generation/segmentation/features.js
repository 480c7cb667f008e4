// What the segmenter's two models see. For a speaker who pauses it is all local, so the recording's length moves no boundary.
import {findHeadNoun} from '../../language/phrases.js';
import {joinWords} from '../../language/tokens.js';
import {isStopWord} from '../../language/words.js';
import {createTopicVector} from '../../language/wordVectors.js';
import {createIndicators} from '../../linearModel.js';
import {getMean, getSum} from '../../statistics.js';
import {MIN_ACTION_SCORE, SEQUENCE_WORD} from '../passages.js';

const CONTEXT_PASSAGE_COUNT = 6;
const SHORT_PAUSE_SEC = 1.3;
const TOPIC_SCALE = 4;
const TYPICAL_STEP_SEC = 12;
const TYPICAL_VIDEO_SEC = 300;
const POSITION_BIN_COUNT = 12;
const ANAPHOR = /^(it|them|those|these|each|again|too|also)$/;

const hasAction = (passage) => passage?.actionScore >= MIN_ACTION_SCORE;
const isAnnounced = ({clauses, tokens}) => SEQUENCE_WORD.test(joinWords(clauses[0].action ? clauses[0].lead : tokens));
const isOpening = ({clauses}) => /\b(first|start|begin)\b/.test(joinWords(clauses[0].lead));
const computeLogOdds = (probability) => Math.log((probability + 0.01) / (1.01 - probability));

function prefixFeatures(prefix, features, factor = 1) {
  const entries = factor === 0 ? [] : Object.entries(features);
  return Object.fromEntries(entries.map(([name, value]) => [`${prefix} ${name}`, factor * value]));
}

function listContextIndexes(passages, index) {
  const [startIndex, endIndex] = [index - CONTEXT_PASSAGE_COUNT, index + CONTEXT_PASSAGE_COUNT];
  const indexes = Array.from({length: endIndex - startIndex + 1}, (_, offset) => startIndex + offset);
  return indexes.filter((other) => other > 0 && other < passages.length);
}

function splitByPausing(features, pausing) {
  return {...prefixFeatures('paused', features, pausing), ...prefixFeatures('fluent', features, 1 - pausing)};
}

function describeContent(passage) {
  return passage
    ? {...passage.kinds, action: passage.actionScore, isAnnounced: Number(isAnnounced(passage))}
    : {none: 1};
}

function describeTopic({tokens}) {
  const vector = createTopicVector(tokens.map(({stem}) => stem));
  return Object.fromEntries(Array.from(vector, (value, index) => [`topic ${index}`, TOPIC_SCALE * value]));
}

function describeAction(passages, index) {
  const passage = passages[index];
  const action = passage.actions.find(({score}) => score === passage.actionScore);
  if (!hasAction(passage)) {
    return {noAction: 1};
  }
  const earlier = passages.slice(Math.max(0, index - CONTEXT_PASSAGE_COUNT), index);
  const previous = earlier.findLast(hasAction);
  const headStem = findHeadNoun(action.clause.object)?.stem;
  const earlierStems = earlier.slice(-2).flatMap(({tokens}) => tokens.map(({stem}) => stem));
  const isMentioned = earlierStems.includes(headStem);
  const opening = /^(and|then|so|now)$/.test(passage.tokens[0].word) ? passage.tokens[0].word : 'other';
  const later = passages.slice(index + 1, index + 1 + CONTEXT_PASSAGE_COUNT);
  const neighbors = listContextIndexes(passages, index).map((other) => passages[other]);
  const announcedShare = getMean(neighbors.filter(hasAction).map((other) => Number(isAnnounced(other))));
  return {
    unannouncedAmongAnnounced: isAnnounced(passage) ? 0 : 2 * announcedShare,
    sincePreviousAction: Math.log1p(Math.min(60, passage.startSec - (previous?.startSec ?? -60))) / 2,
    ...createIndicators([
      `object ${headStem ? (isMentioned ? 'known' : 'new') : 'none'}`,
      `mood ${action.clause.mood}`,
      `opening ${opening} ${isAnnounced(passage)}`,
      `opening ${opening} ${later.some(hasAction) ? 'middle' : 'last'}`,
      `opening ${opening} after ${hasAction(passages[index - 1])} ${hasAction(passages[index - 2])}`,
      passage.tokens.some(({word}) => ANAPHOR.test(word)) && 'hasAnaphor',
      passage.tokens.some(({tag, stem}) => tag === 'NOUN' && earlierStems.includes(stem)) && 'sharesNoun',
      !previous && later.slice(0, 3).some((other) => isOpening(other) || other.kinds.tool > 0.5) && 'precedesOpening',
      action.clause.object[0]?.tag === 'DET' && 'hasDeterminer',
      previous ? `previous ${isAnnounced(previous)} ${isAnnounced(passage)}` : 'firstAction',
      previous?.actionScore < passage.actionScore - 0.2 && 'strongerThanPrevious',
      hasAction(passages[index - 1]) && 'followsAction',
      passage.pauseSec < Math.min(SHORT_PAUSE_SEC, 0.6 * previous?.pauseSec) &&
        `shortPause ${isAnnounced(passage)} ${isAnnounced(previous)}`,
      action.clause.condition && 'conditional',
      action.clause.subject.length > 0 && 'hasSubject',
    ]),
  };
}

/** Describes a passage for the model that tells whether it starts a step, continues one, or is outside all steps. */
export function listPassageFeatures(passages, index) {
  const passage = passages[index];
  const getLogPause = (other) => Math.log(0.3 + Math.min(8, passages[other].pauseSec));
  const contextIndexes = listContextIndexes(passages, index);
  const averageActions = (indexes) => getMean(indexes.map((other) => passages[other].actionScore));
  const {pausing} = passage;
  const features = {
    bias: 1,
    ...describeContent(passage),
    ...describeAction(passages, index),
    ...prefixFeatures('previous', describeContent(passages[index - 1])),
    ...prefixFeatures('next', describeContent(passages[index + 1])),
    actionsBefore: 2 * averageActions(contextIndexes.filter((other) => other < index)),
    actionsAfter: 2 * averageActions(contextIndexes.filter((other) => other > index)),
    actionShare: getMean(contextIndexes.map((other) => Number(hasAction(passages[other])))) ** 3 * 3,
    relativePause: getLogPause(index) - getMean(contextIndexes.map(getLogPause)),
    duration: Math.log1p(passage.endSec - passage.startSec) / 2,
    startsSentence: Number(passage.startsSentence),
    isFirst: Number(index === 0),
    isLast: Number(index === passages.length - 1),
  };
  const wordFeatures = createIndicators([
    `first ${passage.tokens[0].word}`,
    ...passage.actions.map(({verb}) => `verb ${verb}`),
    ...passage.tokens.map(({stem}) => `has ${stem}`),
    ...(passages[index - 1]?.tokens ?? []).filter(({word}) => isStopWord(word)).map(({word}) => `follows ${word}`),
    `position ${Math.floor((POSITION_BIN_COUNT * index) / passages.length)}`,
  ]);
  // Words and position are learned from commentary, and say little about a speaker who marks steps with pauses.
  return {
    ...splitByPausing(features, pausing),
    ...prefixFeatures('word', {...wordFeatures, ...describeTopic(passage)}, 0.5 * (1 - pausing)),
  };
}

/**
 * Describes a run of passages for the model that tells whether it is exactly one step.
 * @param {{start: number, inside: number, outside: number}[]} roles The first model's output for each passage.
 */
export function listSpanFeatures({startIndex, endIndex, startSec, endSec, pausing, durationSec}, roles) {
  const [first, ...rest] = roles.slice(startIndex, endIndex);
  const next = roles[endIndex] ?? {start: 0, inside: 0, outside: 1};
  const length = Math.log(Math.max(1, endSec - startSec) / TYPICAL_STEP_SEC);
  const features = {
    bias: 1,
    start: computeLogOdds(first.start),
    startOutside: first.outside,
    previousOutside: roles[startIndex - 1]?.outside ?? 1,
    nextInside: computeLogOdds(next.inside),
    nextStart: next.start,
    lastOutside: (rest.at(-1) ?? first).outside,
    continuity: getSum(rest.map(({inside}) => Math.log(inside + 0.01))) / 2,
    innerStarts: getSum(rest.map(({start}) => start)),
    maxInnerStart: Math.max(0, ...rest.map(({start}) => start)),
    meanOutside: getMean([first, ...rest].map(({outside}) => outside)),
    passageCount: Math.log(1 + rest.length),
    isSinglePassage: Number(rest.length === 0),
    length,
    squaredLength: length ** 2,
  };
  // A commentator takes longer over each step of a long video.
  const videoLength = Math.log(durationSec / TYPICAL_VIDEO_SEC);
  const videoFeatures = {length: videoLength, stepLength: videoLength * length};
  return {...splitByPausing(features, pausing), ...prefixFeatures('video', videoFeatures, 1 - pausing)};
}
