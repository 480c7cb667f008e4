import {findActionVerb} from '../../text/verbs.js';
import {WORK_OBJECTS, isListed} from '../lexicon.js';
import {isNumberWord} from '../transcript/numbers.js';

export const BIN_SEC = 1.5;

// Windows before and after a bin, in bins: [-20, -8), [-8, -4) and so on.
const WINDOW_EDGES = [-19, -7, -3, -1, 0, 1, 2, 4, 8, 20];
const NEW_OBJECT_SEC = 30;
// Classes of words that occur in every trade. No noun has a feature of its own.
const WORD_CLASSES = [
  /./,
  /^(is|was|are|because|if|not|can|like|really|very|think|know|love|good|great|would|but|they)$/,
  /^(in|into|on|onto|over|with|some)$/,
  /^(until|minutes?|seconds?)$/,
  /^(now|next|then|after|once|first)$/,
  /^(so|okay|ok|alright|right)$/,
  /^(going|let|will)$/,
  /^and$/,
  /^you$/,
  /^(i|we)$/,
  /^(it|that|this|them)$/,
  /^(today|hi|welcome|thanks?|watching|subscribe|video|enjoy|need)$/,
  /^(add|put|pour|place|insert|apply|attach|install)$/,
  /^(the|our|my|your)$/,
];

/** Lists each word's time and its flags. The last flag marks the verb of an action. */
function listEvents(sentences) {
  const lastSecsByText = new Map();
  return sentences.flatMap(({words, phrases}) =>
    words.map((word, index) => {
      const {text, startSec} = word;
      const isWorkObject = isListed(WORK_OBJECTS, text);
      const isNew = startSec - (lastSecsByText.get(text) ?? -Infinity) > NEW_OBJECT_SEC;
      lastSecsByText.set(text, startSec);
      const flags = [
        ...WORD_CLASSES.map((pattern) => pattern.test(text)),
        index === 0,
        isNumberWord(text),
        isWorkObject,
        isWorkObject && isNew,
        Boolean(findActionVerb(text)),
        phrases.some((phrase) => phrase.verbWord === word),
      ];
      return {startSec, flags};
    }),
  );
}

/** Returns a function that sums each column of `rows` from `startIndex` up to `endIndex`, in constant time. */
export function createRangeSummer(rows) {
  const totals = [rows[0].map(() => 0)];
  rows.forEach((row, index) => totals.push(row.map((value, column) => totals[index][column] + value)));
  const getTotals = (index) => totals[Math.max(0, Math.min(rows.length, index))];
  return (startIndex, endIndex) => getTotals(endIndex).map((total, column) => total - getTotals(startIndex)[column]);
}

/** Cuts the video into bins, and describes each by the classes of the words said around it and by its position. */
export function listBinFeatures(sentences, durationSec) {
  const binCount = Math.floor(durationSec / BIN_SEC) + 1;
  const events = listEvents(sentences);
  const counts = Array.from({length: binCount}, () => events[0].flags.map(() => 0));
  for (const {startSec, flags} of events) {
    const binIndex = Math.floor(startSec / BIN_SEC);
    counts[binIndex] = counts[binIndex].map((count, column) => count + Number(flags[column]));
  }
  const sumRange = createRangeSummer(counts);
  const actionCount = sumRange(0, binCount).at(-1) + 1;
  return counts.map((_, index) => {
    const position = index / binCount;
    const progress = sumRange(0, index + 1).at(-1) / actionCount;
    return [
      ...WINDOW_EDGES.slice(1).flatMap((edge, edgeIndex) =>
        sumRange(index + WINDOW_EDGES[edgeIndex], index + edge).map(Math.sqrt),
      ),
      ...[position, position ** 2, Math.min(position, 0.2), Math.max(position, 0.85), progress, progress ** 2],
      ...[binCount, actionCount].map(Math.log),
    ];
  });
}
