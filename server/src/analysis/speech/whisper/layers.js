import {convertToFloat32} from './checkpoint.js';

/** Larger weights would overflow the 16-bit sums of processors that have AVX2 but not VNNI. */
const MAX_MAGNITUDE = 64;
const NO_ZERO_POINT = '';
/** The layers whose input is of similar magnitude at every position of the audio. */
const EVEN_INPUT_PATTERN = /^encoder.*\.(attn\.\w+|mlp\.0)$|cross_attn\.(key|value)$/;

/** Rounds `weights`, [output, input], to bytes, [input, output], with one scale for each output. */
function quantizeWeights(weights, [outputSize, inputSize]) {
  const bytes = new Int8Array(weights.length);
  const scales = new Float32Array(outputSize);
  for (let output = 0; output < outputSize; output++) {
    const row = weights.subarray(output * inputSize, (output + 1) * inputSize);
    let peak = Number.EPSILON;
    for (let input = 0; input < inputSize; input++) {
      peak = Math.max(peak, Math.abs(row[input]));
    }
    scales[output] = peak / MAX_MAGNITUDE;
    for (let input = 0; input < inputSize; input++) {
      bytes[input * outputSize + output] = Math.floor((row[input] * MAX_MAGNITUDE) / peak + 0.5);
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

  /** Multiplies in 8-bit integers. The operator rounds its whole input on one scale. */
  function addProduct(name, input, bias = []) {
    const {float16Bits, shape} = checkpoint.readTensor(`${name}.weight`);
    const {bytes, scales} = quantizeWeights(convertToFloat32(float16Bits), shape);
    const weights = [graph.addConstant(bytes, shape.toReversed()), graph.addConstant(scales), NO_ZERO_POINT];
    return graph.addNode('com.microsoft:DynamicQuantizeMatMul', [input, ...weights, ...bias]);
  }

  function addLinear(name, input) {
    const bias = checkpoint.hasTensor(`${name}.bias`) ? [addWeights(`${name}.bias`)] : [];
    if (EVEN_INPUT_PATTERN.test(name)) {
      return addProduct(name, input, bias);
    }
    // A few positions have values far above the rest, which one scale would round to noise.
    const peaks = graph.addNode('ReduceMax', [graph.addNode('Abs', [input]), graph.addIntegers([-1])]);
    const product = graph.addNode('Mul', [addProduct(name, graph.addNode('Div', [input, peaks])), peaks]);
    return bias.length > 0 ? graph.addNode('Add', [product, ...bias]) : product;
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
