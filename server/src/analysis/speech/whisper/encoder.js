import {Tensor} from 'onnxruntime-node';
import {createGraph} from '../../onnx/graph.js';
import {createSession} from '../../onnx/session.js';
import {measureGain} from '../gain.js';
import {addLogMelSpectrogram, HOP_SIZE} from './features.js';
import {createLayers} from './layers.js';

/** The encoder has one position for every 20 ms. */
export const SAMPLES_PER_POSITION = 2 * HOP_SIZE;

function buildGraph(checkpoint, melFilters) {
  const {dimensions} = checkpoint;
  const graph = createGraph();
  const {addNode} = graph;
  const {addWeights, addLinear, addLayerNorm, addFeedForward, splitHeads} = createLayers(graph, checkpoint);

  function addConvolution(name, input, stride) {
    const inputs = [input, addWeights(`${name}.weight`), addWeights(`${name}.bias`)];
    return addNode('Gelu', [addNode('Conv', inputs, {strides: [stride], pads: [1, 1]})]);
  }

  function addSelfAttention(blockName, input) {
    const normalized = addLayerNorm(`${blockName}.attn_ln`, input);
    const projections = ['query', 'key', 'value'].map((role) => addLinear(`${blockName}.attn.${role}`, normalized));
    const context = addNode('com.microsoft:MultiHeadAttention', projections, {num_heads: dimensions.n_audio_head});
    return addNode('Add', [input, addLinear(`${blockName}.attn.out`, context)]);
  }

  const spectrogram = addLogMelSpectrogram(graph, graph.addInput('samples', [1, 1, 'sample']), melFilters);
  const convolved = addConvolution('encoder.conv2', addConvolution('encoder.conv1', spectrogram, 1), 2);
  const positionEmbeddings = addWeights('encoder.positional_embedding');
  let state = addNode('Add', [addNode('Transpose', [convolved], {perm: [0, 2, 1]}), positionEmbeddings]);
  for (let layer = 0; layer < dimensions.n_audio_layer; layer++) {
    state = addFeedForward(`encoder.blocks.${layer}`, addSelfAttention(`encoder.blocks.${layer}`, state));
  }
  state = addLayerNorm('encoder.ln_post', state);

  for (let layer = 0; layer < dimensions.n_text_layer; layer++) {
    const project = (role) => splitHeads(addLinear(`decoder.blocks.${layer}.cross_attn.${role}`, state));
    graph.addOutput(`audioKeys${layer}`, addNode('Transpose', [project('key')], {perm: [1, 2, 0]}));
    graph.addOutput(`audioValues${layer}`, addNode('Transpose', [project('value')], {perm: [1, 0, 2]}));
  }
  return graph;
}

/** Resolves to a function from at most 30 s of 16-bit samples to the keys and values that the decoder attends to. */
export async function loadEncoder(checkpoint, melFilters) {
  const session = await createSession(buildGraph(checkpoint, melFilters).serialize());
  // Read here, so that the returned function does not keep the checkpoint in memory.
  const windowSize = checkpoint.dimensions.n_audio_ctx * SAMPLES_PER_POSITION;
  return function encodeAudio(samples) {
    const input = new Float32Array(windowSize);
    const gain = measureGain(samples);
    samples.forEach((sample, index) => (input[index] = gain * sample));
    return session.run({samples: new Tensor(input, [1, 1, input.length])});
  };
}
