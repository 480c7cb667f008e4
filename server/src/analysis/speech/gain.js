const BLOCK_SIZE = 800;
const LOUD_BLOCK_QUANTILE = 0.9;
/** About -18 dBFS. The models do not normalize their input, and make more errors on quiet speech. */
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

/** Returns the factor that turns 16-bit `samples` into floats whose loud parts are at the level that models expect. */
export function measureGain(samples) {
  return Math.min(MAX_GAIN, TARGET_AMPLITUDE / measureLoudAmplitude(samples)) / FULL_SCALE;
}
