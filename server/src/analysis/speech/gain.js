const BLOCK_SIZE = 800;
const LOUD_BLOCK_QUANTILE = 0.9;
/** About -18 dBFS. The acoustic model makes more errors on quiet speech. */
const TARGET_AMPLITUDE = 4000;
const MAX_GAIN = 100;
const MAX_SAMPLE = 2 ** 15 - 1;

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
  for (let index = 0; index < samples.length; index++) {
    output[index] = Math.max(-MAX_SAMPLE, Math.min(MAX_SAMPLE, samples[index] * gain));
  }
  return output;
}
