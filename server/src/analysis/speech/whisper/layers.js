import {convertToFloat32} from './checkpoint.js';

const ZERO_POINT = 128;
const MAX_MAGNITUDE = 127;

/**
 * Rounds `weights`, [output, input], to unsigned bytes, [input, output], with one scale for each output. Signed bytes
 * would overflow on processors without VNNI instructions.
 */
function quantizeWeights(weights, [outputSize, inputSize]) {
  const bytes = new Uint8Array(weights.length);
  const scales = new Float32Array(outputSize);
  for (let output = 0; output < outputSize; output++) {
    const row = weights.subarray(output * inputSize, (output + 1) * inputSize);
    let peak = Number.EPSILON;
    for (let input = 0; input < inputSize; input++) {
      peak = Math.max(peak, Math.abs(row[input]));
    }
    scales[output] = peak / MAX_MAGNITUDE;
    for (let input = 0; input < inputSize; input++) {
      // Storing truncates, so adding 0.5 rounds.
      bytes[input * outputSize + output] = (row[input] * MAX_MAGNITUDE) / peak + ZERO_POINT + 0.5;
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

  /** Multiplies in 8-bit integers. */
  function addLinear(name, input) {
    const {float16Bits, shape} = checkpoint.readTensor(`${name}.weight`);
    const {bytes, scales} = quantizeWeights(convertToFloat32(float16Bits), shape);
    // The operator rounds its whole input on one scale. A few positions have values far above the rest, which would
    // then be rounded to noise, so each position is divided by its own peak first.
    const peaks = graph.addNode('ReduceMax', [graph.addNode('Abs', [input]), graph.addIntegers([-1])]);
    const scaledProduct = graph.addNode('com.microsoft:DynamicQuantizeMatMul', [
      graph.addNode('Div', [input, peaks]),
      graph.addConstant(bytes, shape.toReversed()),
      graph.addConstant(scales),
      graph.addConstant(Uint8Array.of(ZERO_POINT), []),
    ]);
    const product = graph.addNode('Mul', [scaledProduct, peaks]);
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
