export function computeDotProduct(first, second) {
  let total = 0;
  for (let index = 0; index < first.length; index += 1) {
    total += first[index] * second[index];
  }
  return total;
}

/** Scales `vector` to length 1. One that is shorter than `minLength` is scaled as if it had that length. */
export function normalizeVector(vector, minLength = Number.EPSILON) {
  const length = Math.max(minLength, Math.sqrt(computeDotProduct(vector, vector)));
  return vector.map((value) => value / length);
}

/** @param {Float32Array[]} vectors At least one. */
export function averageVectors(vectors) {
  const mean = new Float32Array(vectors[0].length);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index += 1) {
      mean[index] += vector[index] / vectors.length;
    }
  }
  return mean;
}

export function subtractVectors(first, second) {
  return first.map((value, index) => value - second[index]);
}
