const BLOCK_SIZE = 800;
const LOUD_BLOCK_QUANTILE = 0.9;
/** About -18 dBFS. Whisper does not normalize its input, and makes more errors on quiet speech. */
const TARGET_AMPLITUDE = 4000;
const MAX_GAIN = 100;
const FULL_SCALE = 2 ** 15;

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

/** Converts 16-bit `samples` to floats whose loud parts are at the level that the recognizer expects. */
export function normalizeGain(samples) {
  const gain = Math.min(MAX_GAIN, TARGET_AMPLITUDE / measureLoudAmplitude(samples));
  return new Float32Array(samples).map((sample) => (sample * gain) / FULL_SCALE);
}
