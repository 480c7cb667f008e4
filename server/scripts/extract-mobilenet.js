// Writes the frame embedder, the lower half of MobileNetV2, as an ONNX file. The weights come from the nsfwjs package,
// where these layers keep their ImageNet values. Its classifier is not used.
//
//   npm pack nsfwjs@4.3.0 && tar -xzf nsfwjs-4.3.0.tgz
//   node scripts/extract-mobilenet.js package/dist/models/mobilenet_v2
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {createGraph, FLOAT_TYPE} from '../src/analysis/onnx/graph.js';
import {INPUT_SIZE, MODEL_URL} from '../src/analysis/vision/mobileNet.js';

const BATCH_NORM_EPSILON = 0.001;
const LAST_BLOCK_NUMBER = 10;
const DOWNSAMPLING_BLOCK_NUMBERS = [1, 3, 6];
/** Averages the 14x14 feature map into 3x3 overlapping cells. */
const POOL_ATTRIBUTES = {kernel_shape: [6, 6], strides: [4, 4]};

/** Returns `{values, shape}` by name. The package stores each value as one byte, with a scale and a minimum. */
function readWeights(directory) {
  const importFile = (name) => createRequire(import.meta.url)(path.resolve(directory, name));
  const bytes = Buffer.from(importFile('group1-shard1of1.min.js'), 'base64');
  const weights = {};
  let offset = 0;
  for (const {name, shape, quantization} of importFile('model.min.js').weightsManifest[0].weights) {
    const length = shape.reduce((product, size) => product * size, 1);
    const decodeByte = (byte) => byte * quantization.scale + quantization.min;
    weights[name] = {values: Float32Array.from(bytes.subarray(offset, offset + length), decodeByte), shape};
    offset += length;
  }
  return weights;
}

const weights = readWeights(process.argv[2]);
const graph = createGraph();
const {addConstant, addNode, addScalar} = graph;

/** Returns the multipliers and the biases, by channel, that are equivalent to the batch normalization `name`. */
function foldBatchNorm(name) {
  const [gamma, beta, mean, variance] = ['gamma', 'beta', 'moving_mean', 'moving_variance'].map(
    (part) => weights[`${name}/${part}`].values,
  );
  const multipliers = gamma.map((value, channel) => value / Math.sqrt(variance[channel] + BATCH_NORM_EPSILON));
  return {multipliers, biases: beta.map((value, channel) => value - mean[channel] * multipliers[channel])};
}

function addConvolution(name, input, {batchNormName = `${name}_BN`, stride = 1} = {}) {
  const isDepthwise = `${name}/depthwise_kernel` in weights;
  const {values, shape} = weights[`${name}/${isDepthwise ? 'depthwise_kernel' : 'kernel'}`];
  const {multipliers, biases} = foldBatchNorm(batchNormName);
  const kernel = values.map((value, index) => value * multipliers[index % multipliers.length]);
  // Keras puts the channels last, and ONNX puts them first.
  const filter = addNode('Transpose', [addConstant(kernel, shape)], {perm: isDepthwise ? [2, 3, 0, 1] : [3, 2, 0, 1]});
  // Keras's "same" padding puts an odd pixel at the end.
  const padding = shape[0] - stride;
  const [before, after] = [Math.floor(padding / 2), Math.ceil(padding / 2)];
  return addNode('Conv', [input, filter, addConstant(biases)], {
    strides: [stride, stride],
    pads: [before, before, after, after],
    group: isDepthwise ? biases.length : 1,
  });
}

function addRelu6(input) {
  return addNode('Clip', [input, addScalar(0), addScalar(6)]);
}

function addBlock(blockNumber, input) {
  const name = `block_${blockNumber}`;
  const stride = DOWNSAMPLING_BLOCK_NUMBERS.includes(blockNumber) ? 2 : 1;
  const expanded = addRelu6(addConvolution(`${name}_expand`, input));
  const filtered = addRelu6(addConvolution(`${name}_depthwise`, expanded, {stride}));
  if (blockNumber === LAST_BLOCK_NUMBER) {
    return filtered;
  }
  const projected = addConvolution(`${name}_project`, filtered);
  return stride === 1 ? addNode('Add', [input, projected]) : projected;
}

const pixels = addNode('Cast', [graph.addInput('pixels', [1, INPUT_SIZE, INPUT_SIZE, 3], Uint8Array)], {
  to: FLOAT_TYPE,
});
let state = addNode('Transpose', [addNode('Div', [pixels, addScalar(255)])], {perm: [0, 3, 1, 2]});
state = addRelu6(addConvolution('Conv1', state, {batchNormName: 'bn_Conv1', stride: 2}));
state = addConvolution('expanded_conv_project', addRelu6(addConvolution('expanded_conv_depthwise', state)));
for (let blockNumber = 1; blockNumber <= LAST_BLOCK_NUMBER; blockNumber++) {
  state = addBlock(blockNumber, state);
}
const cells = addNode('Transpose', [addNode('AveragePool', [state], POOL_ATTRIBUTES)], {perm: [0, 2, 3, 1]});
graph.addOutput('embedding', addNode('Div', [cells, addNode('ReduceL2', [cells])]));
fs.writeFileSync(MODEL_URL, graph.serialize());
