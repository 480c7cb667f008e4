import {unzipSync} from 'fflate';

const FFT_SIZE = 400;
const BIN_COUNT = FFT_SIZE / 2 + 1;
export const HOP_SIZE = 160;
const MIN_POWER = 1e-10;
/** In powers of ten. */
const DYNAMIC_RANGE = 8;

/** Returns the [melCount, BIN_COUNT] matrix in `mel_filters.npz`. A NumPy file ends with its elements. */
export function parseMelFilters(archiveBytes, melCount) {
  const bytes = unzipSync(archiveBytes)[`mel_${melCount}.npy`];
  return new Float32Array(bytes.slice(-melCount * BIN_COUNT * Float32Array.BYTES_PER_ELEMENT).buffer);
}

/** One row for each frequency: `computeWave`, which is cosine or sine, under a Hann window. */
function createFourierBasis(computeWave) {
  return Float32Array.from({length: BIN_COUNT * FFT_SIZE}, (_, index) => {
    const angle = (2 * Math.PI * (index % FFT_SIZE)) / FFT_SIZE;
    return 0.5 * (1 - Math.cos(angle)) * computeWave(angle * Math.floor(index / FFT_SIZE));
  });
}

/**
 * Adds Whisper's log-mel spectrogram of `samples`, [1, 1, sample], to `graph`; the result is [1, mel, frame].
 * The Fourier transform is a convolution: `FFT_SIZE` is no power of two, and the runtime multiplies matrices fast.
 */
export function addLogMelSpectrogram(graph, samples, melFilters) {
  const {addConstant, addNode, addScalar} = graph;
  const squares = [Math.cos, Math.sin].map((computeWave) => {
    const basis = addConstant(createFourierBasis(computeWave), [BIN_COUNT, 1, FFT_SIZE]);
    // One sample less at the end leaves exactly one frame for each hop.
    const part = addNode('Conv', [samples, basis], {strides: [HOP_SIZE], pads: [FFT_SIZE / 2, FFT_SIZE / 2 - 1]});
    return addNode('Mul', [part, part]);
  });
  const filters = addConstant(melFilters, [melFilters.length / BIN_COUNT, BIN_COUNT]);
  const power = addNode('Max', [addNode('MatMul', [filters, addNode('Add', squares)]), addScalar(MIN_POWER)]);
  const logPower = addNode('Div', [addNode('Log', [power]), addScalar(Math.LN10)]);
  const floor = addNode('Sub', [addNode('ReduceMax', [logPower]), addScalar(DYNAMIC_RANGE)]);
  return addNode('Div', [addNode('Add', [addNode('Max', [logPower, floor]), addScalar(4)]), addScalar(4)]);
}
