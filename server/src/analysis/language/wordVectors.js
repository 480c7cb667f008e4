// GloVe word vectors by stem, most frequent first. scripts/build-word-vectors.js writes the two files.
import fs from 'node:fs';
import {readWordList} from './wordLists.js';
import {computeDotProduct, normalizeVector} from '../vectors.js';

const DIMENSION_COUNT = 100;
// Stems of this rank or rarer count in full.
const RARE_RANK = 3000;

function readVectors() {
  const values = new Int8Array(fs.readFileSync(new URL('wordVectors/vectors.bin', import.meta.url)));
  const stems = readWordList(new URL('wordVectors/stems.txt', import.meta.url));
  const getRow = (rank) => Float32Array.from(values.subarray(rank * DIMENSION_COUNT, (rank + 1) * DIMENSION_COUNT));
  return new Map(stems.map((stem, rank) => [stem, {rank, vector: normalizeVector(getRow(rank))}]));
}

const ENTRIES = readVectors();

/** Returns a value from near 0 for the most frequent stems of English to 1 for rare and unknown ones. */
export function getRarity(stem) {
  const rank = Math.min(RARE_RANK, ENTRIES.get(stem)?.rank ?? RARE_RANK);
  return Math.log(2 + rank) / Math.log(2 + RARE_RANK);
}

/** Returns the cosine similarity of two stems, or 0 if one is unknown. */
export function compareWords(firstStem, secondStem) {
  const first = ENTRIES.get(firstStem);
  const second = ENTRIES.get(secondStem);
  return first && second ? computeDotProduct(first.vector, second.vector) : 0;
}

/** Returns a unit vector for the subject of a text, or a zero vector if no stem is known. */
export function createTopicVector(stems) {
  const sum = new Float32Array(DIMENSION_COUNT);
  for (const stem of stems.filter((candidate) => ENTRIES.has(candidate))) {
    const [{vector}, weight] = [ENTRIES.get(stem), getRarity(stem) ** 2];
    for (let index = 0; index < DIMENSION_COUNT; index += 1) {
      sum[index] += weight * vector[index];
    }
  }
  return normalizeVector(sum);
}
