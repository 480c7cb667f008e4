const BLOCK_SIZE = 800;
const LOUD_BLOCK_QUANTILE = 0.9;
/** About -18 dBFS. The acoustic model makes more errors on quiet speech. */
const TARGET_AMPLITUDE = 4000;
const MAX_GAIN = 100;
const MAX_SAMPLE = 2 ** 15 - 1;
/** The acoustic model was not trained on digital silence, so faint noise is added, from a MINSTD generator. */
const DITHER_AMPLITUDE = 2;
const DITHER_MULTIPLIER = 48271;
const DITHER_MODULUS = 2 ** 31 - 1;

function measureLoudAmplitude(samples) {
  const amplitudes = Float32Array.from({length: Math.ceil(samples.length / BLOCK_SIZE)}, (_, blockIndex) => {
    const block = samples.subarray(blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE);
    let energy = 0;
    for (let index = 0; index < block.length; index++) {
      energy += block[index] * block[index];
    }
    return Math.sqrt(energy / block.length);
  });
  return amplitudes.sort()[Math.floor(amplitudes.length * LOUD_BLOCK_QUANTILE)];
}

/** Returns a copy of `samples` whose loud parts are at the level that the recognizer expects. */
export function normalizeGain(samples) {
  const gain = Math.min(MAX_GAIN, TARGET_AMPLITUDE / measureLoudAmplitude(samples));
  const output = new Int16Array(samples.length);
  let state = 1;
  for (let index = 0; index < samples.length; index++) {
    state = (state * DITHER_MULTIPLIER) % DITHER_MODULUS;
    const dither = DITHER_AMPLITUDE * ((2 * state) / DITHER_MODULUS - 1);
    output[index] = Math.max(-MAX_SAMPLE, Math.min(MAX_SAMPLE, Math.round(samples[index] * gain + dither)));
  }
  return output;
}
