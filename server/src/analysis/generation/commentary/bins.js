import {createTopicVector} from '../../language/wordVectors.js';
import {averageVectors, subtractVectors} from '../../vectors.js';
import {getStem} from '../../language/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {WORK_OBJECTS, isListed} from '../lexicon.js';
import {isNumberWord} from '../transcript/numbers.js';

export const BIN_SEC = 1.5;

// Windows before and after a bin, in bins: [-19, -7), [-7, -3) and so on.
const WINDOW_EDGES = [-19, -7, -3, -1, 0, 1, 2, 4, 8, 20];
const VECTOR_WINDOW_EDGES = [-6, -1, 1, 5];
const NEW_OBJECT_SEC = 30;
// Classes of words that occur in every trade. The first one counts all words.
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

/** Lists the flags of each word. The last flag marks the verb of an action. */
function listWordFlags(sentences) {
  const lastSecsByText = new Map();
  return sentences.flatMap(({words, phrases}) =>
    words.map((word, index) => {
      const {text, startSec} = word;
      const isWorkObject = isListed(WORK_OBJECTS, text);
      const isNew = startSec - (lastSecsByText.get(text) ?? -Infinity) > NEW_OBJECT_SEC;
      lastSecsByText.set(text, startSec);
      return [
        ...WORD_CLASSES.map((pattern) => pattern.test(text)),
        index === 0,
        isNumberWord(text),
        isWorkObject,
        isWorkObject && isNew,
        Boolean(findActionVerb(text)),
        phrases.some((phrase) => phrase.verbWord === word),
      ].map(Number);
    }),
  );
}

/** Lists the vector of each word less the recording's mean, which holds its subject and would not carry to other trades. */
function listWordVectors(words) {
  const vectors = words.map(({text}) => createTopicVector([getStem(text)]));
  const mean = averageVectors(vectors);
  return vectors.map((vector) => Array.from(subtractVectors(vector, mean)));
}

/** Returns a function that sums each column of `rows` from `startIndex` up to `endIndex`, in constant time. */
export function createRangeSummer(rows) {
  const totals = [rows[0].map(() => 0)];
  rows.forEach((row, index) => totals.push(row.map((value, column) => totals[index][column] + value)));
  const getTotals = (index) => totals[Math.max(0, Math.min(rows.length, index))];
  return (startIndex, endIndex) => {
    const startTotals = getTotals(startIndex);
    return getTotals(endIndex).map((total, column) => total - startTotals[column]);
  };
}

/** Like `createRangeSummer` over bins, for `rows` that hold one row for each of `words`. */
function createBinSummer(words, rows, binCount) {
  const bins = Array.from({length: binCount}, () => rows[0].map(() => 0));
  words.forEach(({startSec}, wordIndex) => {
    const binIndex = Math.floor(startSec / BIN_SEC);
    bins[binIndex] = bins[binIndex].map((total, column) => total + rows[wordIndex][column]);
  });
  return createRangeSummer(bins);
}

function listWindows(edges, binIndex) {
  return edges.slice(1).map((edge, edgeIndex) => [binIndex + edges[edgeIndex], binIndex + edge]);
}

/** Cuts the video into bins, and describes each by its position and by the classes and vectors of the words around it. */
export function listBinFeatures(sentences, durationSec) {
  const binCount = Math.floor(durationSec / BIN_SEC) + 1;
  const words = sentences.flatMap((sentence) => sentence.words);
  const sumFlags = createBinSummer(words, listWordFlags(sentences), binCount);
  const sumVectors = createBinSummer(words, listWordVectors(words), binCount);
  const actionCount = sumFlags(0, binCount).at(-1) + 1;
  return Array.from({length: binCount}, (_, index) => {
    const position = index / binCount;
    const progress = sumFlags(0, index + 1).at(-1) / actionCount;
    return [
      ...listWindows(WINDOW_EDGES, index).flatMap((window) => sumFlags(...window).map(Math.sqrt)),
      ...listWindows(VECTOR_WINDOW_EDGES, index).flatMap((window) => {
        const [wordCount] = sumFlags(...window);
        return sumVectors(...window).map((sum) => sum / Math.sqrt(1 + wordCount));
      }),
      ...[position, position ** 2, Math.min(position, 0.2), Math.max(position, 0.85), progress, progress ** 2],
      ...[binCount, actionCount].map(Math.log),
    ];
  });
}
