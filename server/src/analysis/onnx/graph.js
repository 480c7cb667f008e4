import onnxProto from 'onnx-proto';

const {AttributeProto, ModelProto, TensorProto} = onnxProto.onnx;

const IR_VERSION = 9;
const OPERATOR_SETS = [
  {domain: '', version: 20},
  {domain: 'com.microsoft', version: 1},
];
const DATA_TYPES = {
  Float32Array: TensorProto.DataType.FLOAT,
  Uint16Array: TensorProto.DataType.FLOAT16,
  Int8Array: TensorProto.DataType.INT8,
  Uint8Array: TensorProto.DataType.UINT8,
  Int32Array: TensorProto.DataType.INT32,
  BigInt64Array: TensorProto.DataType.INT64,
};
export const FLOAT_TYPE = TensorProto.DataType.FLOAT;

function createAttribute([name, value]) {
  const {INT, INTS} = AttributeProto.AttributeType;
  return Array.isArray(value) ? {name, type: INTS, ints: value} : {name, type: INT, i: value};
}

/** Builds an ONNX graph in memory. A value is identified by its name, which the methods take and return. */
export function createGraph() {
  const graph = {name: 'graph', node: [], initializer: [], input: [], output: []};
  let valueCount = 0;
  const createName = () => `unnamed${valueCount++}`;

  /** `data` is a typed array; a `Uint16Array` holds 16-bit floats. */
  function addConstant(data, shape = [data.length]) {
    const name = createName();
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    graph.initializer.push({name, dims: shape, dataType: DATA_TYPES[data.constructor.name], rawData});
    return name;
  }

  return {
    addConstant,
    addScalar: (value) => addConstant(Float32Array.of(value), []),
    addIntegers: (values) => addConstant(BigInt64Array.from(values, BigInt)),

    /** A string in `shape` names a dimension that may differ between runs. */
    addInput(name, shape, ArrayType = Float32Array) {
      const dim = shape.map((size) => (typeof size === 'string' ? {dimParam: size} : {dimValue: size}));
      graph.input.push({name, type: {tensorType: {elemType: DATA_TYPES[ArrayType.name], shape: {dim}}}});
      return name;
    },

    /** `operator` may have a domain, as in `com.microsoft:MultiHeadAttention`. Attributes are integers or lists of them. */
    addNode(operator, inputs, attributes = {}) {
      const [opType, domain = ''] = operator.split(':').reverse();
      const name = createName();
      const attribute = Object.entries(attributes).map(createAttribute);
      graph.node.push({name, opType, domain, input: inputs, output: [name], attribute});
      return name;
    },

    addOutput(name, value) {
      graph.node.push({opType: 'Identity', input: [value], output: [name]});
      graph.output.push({name, type: {tensorType: {elemType: FLOAT_TYPE}}});
    },

    serialize: () => ModelProto.encode({irVersion: IR_VERSION, opsetImport: OPERATOR_SETS, graph}).finish(),
  };
}
