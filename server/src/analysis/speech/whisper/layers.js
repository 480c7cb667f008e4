import {convertToFloat32} from './checkpoint.js';

/** Weights and activations are rounded to 8 bits in blocks of this size, each with its own scale. */
const QUANTIZATION_BLOCK_SIZE = 128;
const ZERO_POINT = 128;
const MAX_MAGNITUDE = 127;
/** Makes MatMulNBits multiply in 8-bit integers. */
const INTEGER_ACCURACY_LEVEL = 4;

function quantizeWeights(weights) {
  const bytes = new Uint8Array(weights.length);
  const scales = new Float32Array(weights.length / QUANTIZATION_BLOCK_SIZE);
  for (let blockIndex = 0; blockIndex < scales.length; blockIndex++) {
    const start = blockIndex * QUANTIZATION_BLOCK_SIZE;
    let peak = Number.EPSILON;
    for (let index = start; index < start + QUANTIZATION_BLOCK_SIZE; index++) {
      peak = Math.max(peak, Math.abs(weights[index]));
    }
    scales[blockIndex] = peak / MAX_MAGNITUDE;
    const multiplier = MAX_MAGNITUDE / peak;
    for (let index = start; index < start + QUANTIZATION_BLOCK_SIZE; index++) {
      // Storing truncates, so adding 0.5 rounds.
      bytes[index] = weights[index] * multiplier + ZERO_POINT + 0.5;
    }
  }
  return {bytes, scales};
}

/** Returns functions that add the layers of `checkpoint` to `graph`. Each takes the layer's name in the checkpoint. */
export function createLayers(graph, checkpoint) {
  function addWeights(name) {
    const {float16Bits, shape} = checkpoint.readTensor(name);
    return graph.addConstant(convertToFloat32(float16Bits), shape);
  }

  function addLinear(name, input) {
    const {float16Bits, shape} = checkpoint.readTensor(`${name}.weight`);
    const [outputSize, inputSize] = shape;
    const {bytes, scales} = quantizeWeights(convertToFloat32(float16Bits));
    const blockShape = [outputSize, inputSize / QUANTIZATION_BLOCK_SIZE];
    const product = graph.addNode(
      'com.microsoft:MatMulNBits',
      [
        input,
        graph.addConstant(bytes, [...blockShape, QUANTIZATION_BLOCK_SIZE]),
        graph.addConstant(scales, blockShape),
      ],
      {
        K: inputSize,
        N: outputSize,
        bits: 8,
        block_size: QUANTIZATION_BLOCK_SIZE,
        accuracy_level: INTEGER_ACCURACY_LEVEL,
      },
    );
    return checkpoint.hasTensor(`${name}.bias`) ? graph.addNode('Add', [product, addWeights(`${name}.bias`)]) : product;
  }

  function addLayerNorm(name, input) {
    return graph.addNode('LayerNormalization', [input, addWeights(`${name}.weight`), addWeights(`${name}.bias`)]);
  }

  /** The second half of the transformer block `blockName`, with its residual connection. */
  function addFeedForward(blockName, input) {
    const expanded = addLinear(`${blockName}.mlp.0`, addLayerNorm(`${blockName}.mlp_ln`, input));
    return graph.addNode('Add', [input, addLinear(`${blockName}.mlp.2`, graph.addNode('Gelu', [expanded]))]);
  }

  /** Reshapes `input` to [position, head, channel]. */
  function splitHeads(input) {
    const {n_text_head: headCount, n_text_state: width} = checkpoint.dimensions;
    return graph.addNode('Reshape', [input, graph.addIntegers([-1, headCount, width / headCount])]);
  }

  return {addWeights, addLinear, addLayerNorm, addFeedForward, splitHeads};
}
