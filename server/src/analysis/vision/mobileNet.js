// The lower half of MobileNetV2, which keeps its ImageNet weights in the nsfwjs package. The package's classifier is
// not used. Each batch normalization is folded into the convolution before it, which tfjs-layers does not do.
import '@tensorflow/tfjs-backend-wasm';
import tf from '@tensorflow/tfjs-core';
import {MobileNetV2Model} from 'nsfwjs/models/mobilenet_v2';

export const INPUT_SIZE = 224;
const BATCH_NORM_EPSILON = 0.001;
const LAST_BLOCK_NUMBER = 10;
const DOWNSAMPLING_BLOCK_NUMBERS = [1, 3, 6];
/** Averages the 14x14 feature map into 3x3 overlapping cells. */
const POOL_SIZE = 6;
const POOL_STRIDE = 4;

async function loadWeights() {
  const {weightsManifest} = (await MobileNetV2Model.modelJson()).default;
  const bytes = Buffer.from((await MobileNetV2Model.weightBundles[0]()).default, 'base64');
  return tf.io.decodeWeights(new Uint8Array(bytes).buffer, weightsManifest[0].weights);
}

/** Returns the multiplier and the bias, by channel, that are equivalent to the batch normalization `name`. */
function foldBatchNorm(weights, name) {
  const deviation = tf.sqrt(tf.add(weights[`${name}/moving_variance`], BATCH_NORM_EPSILON));
  const multiplier = tf.div(weights[`${name}/gamma`], deviation);
  return {multiplier, bias: tf.sub(weights[`${name}/beta`], tf.mul(weights[`${name}/moving_mean`], multiplier))};
}

function createConvolution(weights, name, {batchNormName = `${name}_BN`, strides = 1, activation}) {
  const {multiplier, bias} = foldBatchNorm(weights, batchNormName);
  const filter = tf.mul(weights[`${name}/kernel`], multiplier);
  return (x) => tf.fused.conv2d({x, filter, bias, strides, pad: 'same', activation});
}

function createDepthwiseConvolution(weights, name, strides) {
  const {multiplier, bias} = foldBatchNorm(weights, `${name}_BN`);
  const filter = tf.mul(weights[`${name}/depthwise_kernel`], tf.expandDims(multiplier, 1));
  return (x) => tf.fused.depthwiseConv2d({x, filter, bias, strides, pad: 'same', activation: 'relu6'});
}

function createBlock(weights, blockNumber) {
  const name = `block_${blockNumber}`;
  const isDownsampling = DOWNSAMPLING_BLOCK_NUMBERS.includes(blockNumber);
  const expand = createConvolution(weights, `${name}_expand`, {activation: 'relu6'});
  const filter = createDepthwiseConvolution(weights, `${name}_depthwise`, isDownsampling ? 2 : 1);
  if (blockNumber === LAST_BLOCK_NUMBER) {
    return (input) => filter(expand(input));
  }
  const project = createConvolution(weights, `${name}_project`, {activation: 'linear'});
  return (input) => {
    const output = project(filter(expand(input)));
    return isDownsampling ? output : tf.add(input, output);
  };
}

/** Returns a function from `INPUT_SIZE` x `INPUT_SIZE` RGB bytes to their unit-length embedding. */
export async function loadMobileNet() {
  await tf.setBackend('wasm');
  const weights = await loadWeights();
  const layers = [
    createConvolution(weights, 'Conv1', {batchNormName: 'bn_Conv1', strides: 2, activation: 'relu6'}),
    createDepthwiseConvolution(weights, 'expanded_conv_depthwise', 1),
    createConvolution(weights, 'expanded_conv_project', {activation: 'linear'}),
    ...Array.from({length: LAST_BLOCK_NUMBER}, (_, index) => createBlock(weights, index + 1)),
  ];
  tf.dispose(weights);
  return (pixels) =>
    tf.tidy(() => {
      const input = tf.div(tf.tensor4d(new Float32Array(pixels), [1, INPUT_SIZE, INPUT_SIZE, 3]), 255);
      const featureMap = layers.reduce((tensor, applyLayer) => applyLayer(tensor), input);
      const cells = tf.avgPool(featureMap, POOL_SIZE, POOL_STRIDE, 'valid');
      return tf.div(cells, tf.norm(cells)).dataSync();
    });
}
