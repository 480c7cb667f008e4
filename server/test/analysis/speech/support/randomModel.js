import {zipSync} from 'fflate';

const VOCABULARY_SIZE = 51865;
const MEL_COUNT = 80;
const BIN_COUNT = 201;

// Python's pickle protocol 0 is text.
const pickleInteger = (value) => `I${value}\n`;
const pickleString = (value) => `V${value}\n`;
const pickleTuple = (items) => `(${items.join('')}t`;
const pickleDictionary = (entries) => `(${entries.map(([key, value]) => pickleString(key) + value).join('')}d`;

function pickleTensor({storageKey, offset = 0, shape, strides}) {
  const storage = `${pickleTuple([pickleString('storage'), 'ctorch\nHalfStorage\n', pickleString(storageKey)])}Q`;
  const layout = [shape, strides].map((values) => pickleTuple(values.map(pickleInteger)));
  return `ctorch._utils\n_rebuild_tensor_v2\n${pickleTuple([storage, pickleInteger(offset), ...layout])}R`;
}

/** Returns the bytes of a PyTorch checkpoint whose `tensors`, by name, are views of one storage of 16-bit floats. */
export function createCheckpoint({dimensions = {}, tensors, float16Bits}) {
  const pickledTensors = Object.entries(tensors).map(([name, view]) => [
    name,
    pickleTensor({storageKey: '0', ...view}),
  ]);
  const pickle = pickleDictionary([
    ['dims', pickleDictionary(Object.entries(dimensions).map(([name, value]) => [name, pickleInteger(value)]))],
    ['model_state_dict', pickleDictionary(pickledTensors)],
  ]);
  const files = {'archive/data.pkl': Buffer.from(`${pickle}.`), 'archive/data/0': new Uint8Array(float16Bits.buffer)};
  return zipSync(files, {level: 0});
}

function listShapes({width, layerCount}) {
  const shapes = {
    'encoder.positional_embedding': [1500, width],
    'decoder.positional_embedding': [448, width],
    'decoder.token_embedding.weight': [VOCABULARY_SIZE, width],
  };
  function addLayer(name, shape) {
    shapes[`${name}.weight`] = shape;
    shapes[`${name}.bias`] = [shape[0]];
  }
  addLayer('encoder.conv1', [width, MEL_COUNT, 3]);
  addLayer('encoder.conv2', [width, width, 3]);
  addLayer('encoder.ln_post', [width]);
  addLayer('decoder.ln', [width]);
  for (let layer = 0; layer < layerCount; layer++) {
    const [encoder, decoder] = [`encoder.blocks.${layer}`, `decoder.blocks.${layer}`];
    for (const attention of [`${encoder}.attn`, `${decoder}.attn`, `${decoder}.cross_attn`]) {
      addLayer(`${attention}_ln`, [width]);
      ['query', 'key', 'value', 'out'].forEach((role) => addLayer(`${attention}.${role}`, [width, width]));
    }
    for (const block of [encoder, decoder]) {
      addLayer(`${block}.mlp_ln`, [width]);
      addLayer(`${block}.mlp.0`, [4 * width, width]);
      addLayer(`${block}.mlp.2`, [width, 4 * width]);
    }
  }
  return shapes;
}

/** Returns `{checkpoint, melFilters}`: a Whisper checkpoint of the given size with pseudorandom weights. */
export function createRandomModel({width, headCount, layerCount}) {
  const views = Object.entries(listShapes({width, layerCount})).map(([name, shape], index) => {
    const strides = shape.map((_, axis) => shape.slice(axis + 1).reduce((product, size) => product * size, 1));
    return [name, {offset: index, shape, strides}];
  });
  let state = 1;
  // A random sign and fraction, with magnitudes from 0.25 to 0.5.
  const createWeight = () => ((state = (state * 48271) % (2 ** 31 - 1)) & 0x83ff) | 0x3400;
  const checkpoint = createCheckpoint({
    dimensions: {
      n_audio_ctx: 1500,
      n_audio_head: headCount,
      n_audio_layer: layerCount,
      n_text_head: headCount,
      n_text_layer: layerCount,
      n_text_state: width,
    },
    tensors: Object.fromEntries(views),
    float16Bits: Uint16Array.from({length: VOCABULARY_SIZE * width + views.length}, createWeight),
  });
  return {checkpoint, melFilters: new Float32Array(MEL_COUNT * BIN_COUNT).fill(0.01)};
}
