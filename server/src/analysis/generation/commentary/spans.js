import {computeLogit, computeSigmoid} from '../../statistics.js';
import {BIN_SEC, createRangeSummer} from './bins.js';

const SPAN_BIN_COUNTS = [3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 19, 22, 26, 30, 36, 44];
const CONTEXT_BIN_COUNT = 4;

export const getBinSec = (index) => (index + 0.5) * BIN_SEC;

/**
 * Lists the runs of bins that could be a step, in order of their end.
 * @param {number[][]} binFeatures
 * @param {number[][]} binWeights Three logistic regressions: is a bin inside a step, at its start, at its end?
 */
export function listSpans(binFeatures, binWeights) {
  const logits = binFeatures.map((features) => binWeights.map((weights) => computeLogit(weights, features)));
  const sumRange = createRangeSummer(logits.map((row) => row.map(computeSigmoid)));
  const averageRange = (startIndex, endIndex) =>
    sumRange(startIndex, endIndex).map((sum) => sum / (endIndex - startIndex));
  const videoLength = Math.log(logits.length);
  const videoFeatures = [videoLength, ...averageRange(0, logits.length)];

  return logits.flatMap((endLogits, endIndex) =>
    SPAN_BIN_COUNTS.filter((binCount) => binCount <= endIndex).map((binCount) => {
      const startIndex = endIndex - binCount;
      const inside = averageRange(startIndex + 1, endIndex - 1);
      // Centered on a typical step of 16 s and a typical video of 5 minutes.
      const length = Math.log(binCount / 11);
      const features = [
        ...logits[startIndex],
        ...endLogits,
        ...inside,
        ...inside.map((mean) => mean * binCount),
        ...averageRange(startIndex - CONTEXT_BIN_COUNT, startIndex),
        ...averageRange(endIndex, endIndex + CONTEXT_BIN_COUNT),
        ...[length, length ** 2, length * (videoLength - Math.log(200))],
        ...videoFeatures,
      ];
      return {startIndex, endIndex, startSec: getBinSec(startIndex), endSec: getBinSec(endIndex), features};
    }),
  );
}

/** Selects the spans without overlap whose `gain` has the greatest sum. `spans` must be in order of their end. */
export function selectSpans(spans) {
  // selections[index] is the best selection of spans that end at or before bin `index`.
  const selections = [{gain: 0, spans: []}];
  for (const span of spans) {
    while (selections.length <= span.endIndex) {
      selections.push(selections.at(-1));
    }
    const before = selections[span.startIndex];
    if (before.gain + span.gain > selections[span.endIndex].gain) {
      selections[span.endIndex] = {gain: before.gain + span.gain, spans: [...before.spans, span]};
    }
  }
  return selections.at(-1).spans;
}
