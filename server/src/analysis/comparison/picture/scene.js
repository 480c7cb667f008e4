// Measures of whole recordings. An embedding is a 3 × 3 grid of cells, each with the same channels.
import {getMean} from '../../statistics.js';
import {computeQuantile, pickEvenly} from '../selection.js';
import {averageVectors, computeDotProduct, normalizeVector, subtractVectors} from '../../vectors.js';

const CELL_COUNT = 9;
const MAX_SAMPLE_COUNT = 60;
// Sensor noise and compression move an embedding by up to about 0.02; work in view moves it by 0.07 or more.
const MIN_ACTIVITY = 0.025;

function sampleEmbeddings(frames) {
  return pickEvenly(frames, MAX_SAMPLE_COUNT).map(({embedding}) => embedding);
}

function listDeviations(embeddings) {
  const mean = averageVectors(embeddings);
  return embeddings.map((embedding) => subtractVectors(embedding, mean));
}

/** Removes what all cells have in common, which is much the same in every video, and keeps what is where. */
function extractLayout(vector) {
  const channelCount = vector.length / CELL_COUNT;
  const cells = Array.from({length: CELL_COUNT}, (_, cell) =>
    vector.subarray(cell * channelCount, (cell + 1) * channelCount),
  );
  const meanCell = averageVectors(cells);
  return normalizeVector(vector.map((value, index) => value - meanCell[index % channelCount]));
}

/** Describes where in the picture things change, and what kind of things they are. */
function extractActivityLayout(embeddings) {
  const squaredDeviations = listDeviations(embeddings).map((deviation) => deviation.map((value) => value ** 2));
  return extractLayout(averageVectors(squaredDeviations).map(Math.sqrt));
}

/** False for a wall, a covered lens or a still picture. */
export function hasActivity(frames) {
  if (frames.length === 0) {
    return false;
  }
  const distances = listDeviations(sampleEmbeddings(frames)).map((vector) =>
    Math.sqrt(computeDotProduct(vector, vector)),
  );
  return computeQuantile(distances, 0.75) >= MIN_ACTIVITY;
}

/** Returns about 0.2 for recordings of different work, and 0.5 or more for the same work from a similar viewpoint. */
export function measureSceneSimilarity(referenceFrames, attemptFrames) {
  const referenceEmbeddings = sampleEmbeddings(referenceFrames);
  const attemptEmbeddings = sampleEmbeddings(attemptFrames);
  const referenceLayouts = referenceEmbeddings.map(extractLayout);
  const bestMatches = attemptEmbeddings
    .map(extractLayout)
    .map((layout) =>
      Math.max(...referenceLayouts.map((referenceLayout) => computeDotProduct(layout, referenceLayout))),
    );
  return getMean([
    computeQuantile(bestMatches, 0.5),
    computeDotProduct(extractActivityLayout(referenceEmbeddings), extractActivityLayout(attemptEmbeddings)),
  ]);
}

/**
 * Adds `vector` to each frame: how it differs from the mean of its video, so that the room and the light cancel out.
 * A difference that is only noise stays short, and so resembles nothing.
 */
export function centerFrames(frames) {
  const deviations = listDeviations(frames.map(({embedding}) => embedding));
  return frames.map((frame, index) => ({...frame, vector: normalizeVector(deviations[index], 2 * MIN_ACTIVITY)}));
}
