// A PyTorch checkpoint is an uncompressed zip: a pickle that describes the tensors, and one file for each storage.
import {unzipSync} from 'fflate';
import {Parser} from 'pickleparser';

const FLOAT16_VALUES = Float32Array.from({length: 2 ** 16}, (_, bits) => {
  const sign = bits >> 15 ? -1 : 1;
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 0x400;
  return exponent === 0 ? sign * fraction * 2 ** -14 : sign * (1 + fraction) * 2 ** (exponent - 15);
});

/** The only Python names that the pickle may call. A name that is not listed makes parsing fail. */
const PYTHON_NAMES = {
  'collections.OrderedDict': () => ({}),
  'torch.HalfStorage': () => ({}),
  'torch._utils._rebuild_tensor_v2': (storageKey, offset, shape, strides) => ({storageKey, offset, shape, strides}),
};

function resolvePythonName(moduleName, name) {
  const qualifiedName = `${moduleName}.${name}`;
  if (!Object.hasOwn(PYTHON_NAMES, qualifiedName)) {
    throw new Error(`the checkpoint uses the unsupported Python name ${qualifiedName}`);
  }
  return PYTHON_NAMES[qualifiedName];
}

/** Returns the tensor's elements in row-major order. Many tensors are stored transposed. */
function gatherElements(storage, {offset, shape, strides}) {
  const elements = new Uint16Array(shape.reduce((product, size) => product * size, 1));
  let elementCount = 0;
  function copyAxis(axis, start) {
    const [size, stride, isLastAxis] = [shape[axis], strides[axis], axis === shape.length - 1];
    for (let index = 0; index < size; index++) {
      if (isLastAxis) {
        elements[elementCount++] = storage[start + index * stride];
      } else {
        copyAxis(axis + 1, start + index * stride);
      }
    }
  }
  copyAxis(0, offset);
  return elements;
}

export function convertToFloat32(float16Bits) {
  const values = new Float32Array(float16Bits.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = FLOAT16_VALUES[float16Bits[index]];
  }
  return values;
}

/**
 * @typedef {object} Checkpoint
 * @property {Record<string, number>} dimensions Under Whisper's own names, such as `n_text_layer`.
 * @property {(name: string) => boolean} hasTensor
 * @property {(name: string) => {float16Bits: Uint16Array, shape: number[]}} readTensor
 */

/** @returns {Checkpoint} */
export function parseCheckpoint(bytes) {
  // Given a Buffer, fflate returns views that may be misaligned for a Uint16Array; given a Uint8Array, copies.
  const files = unzipSync(new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length));
  const parser = new Parser({
    nameResolver: {resolve: resolvePythonName},
    persistentResolver: {resolve: ([, , storageKey]) => storageKey},
  });
  const {dims: dimensions, model_state_dict: tensors} = parser.parse(files['archive/data.pkl']);
  return {
    dimensions,
    hasTensor: (name) => name in tensors,
    readTensor(name) {
      const storage = new Uint16Array(files[`archive/data/${tensors[name].storageKey}`].buffer);
      return {float16Bits: gatherElements(storage, tensors[name]), shape: tensors[name].shape};
    },
  };
}
