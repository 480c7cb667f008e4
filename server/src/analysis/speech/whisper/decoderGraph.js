import {createGraph, FLOAT_TYPE} from '../../onnx/graph.js';
import {createLayers} from './layers.js';

/**
 * Builds one pass of the decoder over some new tokens. `mask` says which cached and new tokens each of them follows,
 * so the tokens may be a prompt, or the last tokens of several hypotheses. The outputs are the new cache entries and,
 * for the tokens at `outputIndexes`, `logProbabilities` of the next token and `alignment`, its attention to the audio.
 */
export function buildDecoderGraph(checkpoint, alignmentHeads) {
  const {n_text_layer: layerCount, n_text_head: headCount, n_text_state: width} = checkpoint.dimensions;
  const headSize = width / headCount;
  const graph = createGraph();
  const {addInput, addIntegers, addNode} = graph;
  const {addWeights, addLinear, addLayerNorm, addFeedForward, splitHeads} = createLayers(graph, checkpoint);
  const transpose = (input, perm) => addNode('Transpose', [input], {perm});
  const mask = addInput('mask', ['token', 'entry']);
  const outputIndexes = addInput('outputIndexes', ['output'], Int32Array);
  const alignments = [];

  /** `keys` is [head, channel, position]; the result is [head, token, position]. */
  function addScores(name, input, keys) {
    const queries = transpose(splitHeads(addLinear(`${name}.query`, input)), [1, 0, 2]);
    return addNode('MatMul', [addNode('Mul', [queries, graph.addScalar(headSize ** -0.5)]), keys]);
  }

  /** `values` is [head, position, channel]; the result is [token, width]. */
  function addContext(name, weights, values) {
    const context = transpose(addNode('MatMul', [weights, values]), [1, 0, 2]);
    return addLinear(`${name}.out`, addNode('Reshape', [context, addIntegers([-1, width])]));
  }

  function addSelfAttention(layer, input) {
    const name = `decoder.blocks.${layer}.attn`;
    const normalized = addLayerNorm(`${name}_ln`, input);
    const [keys, values] = ['key', 'value'].map((role) => {
      const newEntries = splitHeads(addLinear(`${name}.${role}`, normalized));
      graph.addOutput(`new_${role}${layer}`, newEntries);
      return addNode('Concat', [addInput(`${role}${layer}`, ['cached', headCount, headSize]), newEntries], {axis: 0});
    });
    const weights = addNode('Softmax', [
      addNode('Add', [addScores(name, normalized, transpose(keys, [1, 2, 0])), mask]),
    ]);
    return addNode('Add', [input, addContext(name, weights, transpose(values, [1, 0, 2]))]);
  }

  function addCrossAttention(layer, input) {
    const name = `decoder.blocks.${layer}.cross_attn`;
    const keys = addInput(`audioKeys${layer}`, [headCount, headSize, 'position']);
    const values = addInput(`audioValues${layer}`, [headCount, 'position', headSize]);
    const weights = addNode('Softmax', [addScores(name, addLayerNorm(`${name}_ln`, input), keys)]);
    if (alignmentHeads[layer]) {
      const outputWeights = addNode('Gather', [weights, outputIndexes], {axis: 1});
      alignments.push(addNode('Gather', [outputWeights, addIntegers(alignmentHeads[layer])]));
    }
    return addNode('Add', [input, addContext(name, weights, values)]);
  }

  const {float16Bits, shape} = checkpoint.readTensor('decoder.token_embedding.weight');
  const tokens = addInput('tokens', ['token'], Int32Array);
  const positions = addInput('positions', ['token'], Int32Array);
  let state = addNode('Add', [
    addNode('Cast', [addNode('Gather', [graph.addConstant(float16Bits, shape), tokens])], {to: FLOAT_TYPE}),
    addNode('Gather', [addWeights('decoder.positional_embedding'), positions]),
  ]);
  for (let layer = 0; layer < layerCount; layer++) {
    state = addFeedForward(`decoder.blocks.${layer}`, addCrossAttention(layer, addSelfAttention(layer, state)));
  }
  const outputState = addLayerNorm('decoder.ln', addNode('Gather', [state, outputIndexes]));
  graph.addOutput('logProbabilities', addNode('LogSoftmax', [addLinear('decoder.token_embedding', outputState)]));
  const headAlignments = addNode('Concat', alignments, {axis: 0});
  graph.addOutput('alignment', addNode('ReduceMean', [headAlignments, addIntegers([0])], {keepdims: 0}));
  return graph;
}
