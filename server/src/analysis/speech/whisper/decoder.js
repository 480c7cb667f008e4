import {Tensor} from 'onnxruntime-node';
import {createSession} from '../../onnx/session.js';
import {buildDecoderGraph} from './decoderGraph.js';

/**
 * @typedef {object} Prediction What follows a sequence of tokens.
 * @property {number[]} entries The cache entries of the sequence.
 * @property {Float32Array} logProbabilities Of the next token.
 * @property {Float32Array} alignment The attention of the next token to each position of the audio.
 */

function getRow({data, dims: [, rowLength]}, index) {
  return data.subarray(index * rowLength, (index + 1) * rowLength);
}

/**
 * Resolves to `createDecoder(audio, maxEntryCount)`, where `audio` comes from the encoder. All the sequences of a
 * decoder share one append-only cache of keys and values, with an entry for each token, so beam search copies nothing
 * when hypotheses branch.
 */
export async function loadDecoder(checkpoint, alignmentHeads) {
  const {n_text_layer: layerCount, n_text_head: headCount, n_text_state: width} = checkpoint.dimensions;
  const session = await createSession(buildDecoderGraph(checkpoint, alignmentHeads).serialize());
  const cacheNames = Array.from({length: layerCount}, (_, layer) => [`key${layer}`, `value${layer}`]).flat();

  return function createDecoder(audio, maxEntryCount) {
    const caches = cacheNames.map((name) => [name, new Float32Array(maxEntryCount * width)]);
    let entryCount = 0;

    /** Each of `sequences` lists the cache entries of a token's predecessors, and then the token's own. */
    async function runGraph(tokens, sequences, outputIndexes) {
      const rowLength = entryCount + tokens.length;
      const mask = new Float32Array(tokens.length * rowLength).fill(-Infinity);
      sequences.forEach((entries, row) => entries.forEach((entry) => (mask[row * rowLength + entry] = 0)));
      const cacheTensors = caches.map(([name, cache]) => [
        name,
        new Tensor(cache.subarray(0, entryCount * width), [entryCount, headCount, width / headCount]),
      ]);
      const outputs = await session.run({
        ...audio,
        ...Object.fromEntries(cacheTensors),
        tokens: new Tensor(Int32Array.from(tokens)),
        positions: new Tensor(Int32Array.from(sequences, (entries) => entries.length - 1)),
        mask: new Tensor(mask, [tokens.length, rowLength]),
        outputIndexes: new Tensor(Int32Array.from(outputIndexes)),
      });
      caches.forEach(([name, cache]) => cache.set(outputs[`new_${name}`].data, entryCount * width));
      entryCount = rowLength;
      return outputIndexes.map((tokenIndex, row) => ({
        entries: sequences[tokenIndex],
        logProbabilities: getRow(outputs.logProbabilities, row),
        alignment: getRow(outputs.alignment, row),
      }));
    }

    return {
      /** @returns {Promise<Prediction>} */
      async startSequence(tokens) {
        const entries = tokens.map((_, index) => entryCount + index);
        const prefixes = entries.map((_, index) => entries.slice(0, index + 1));
        return (await runGraph(tokens, prefixes, [tokens.length - 1]))[0];
      },

      /**
       * @param {{entries: number[], token: number}[]} extensions One more token for each sequence.
       * @returns {Promise<Prediction[]>}
       */
      extendSequences(extensions) {
        const tokens = extensions.map(({token}) => token);
        const sequences = extensions.map(({entries}, index) => [...entries, entryCount + index]);
        return runGraph(tokens, sequences, [...extensions.keys()]);
      },
    };
  };
}
