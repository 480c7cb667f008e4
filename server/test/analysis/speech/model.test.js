import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {zipSync} from 'fflate';
import {readModelFiles} from '../../../src/analysis/speech/modelFiles.js';
import {convertToFloat32, parseCheckpoint} from '../../../src/analysis/speech/whisper/checkpoint.js';
import {loadDecoder} from '../../../src/analysis/speech/whisper/decoder.js';
import {loadEncoder} from '../../../src/analysis/speech/whisper/encoder.js';
import {createTokenizer, TOKENS} from '../../../src/analysis/speech/whisper/tokenizer.js';
import {useTemporaryDirectories} from '../../media/support/analysis.js';
import {getTestAnalysisSettings, requireSpeechModel} from '../../media/support/speechModel.js';
import {createCheckpoint, createRandomModel} from './support/randomModel.js';

const createDirectory = useTemporaryDirectories();

test('reads a tensor that is stored transposed', () => {
  const [one, two, three, minusFour] = [0x3c00, 0x4000, 0x4200, 0xc400];
  const tensors = {matrix: {offset: 1, shape: [2, 2], strides: [1, 2]}};
  const bytes = createCheckpoint({tensors, float16Bits: Uint16Array.of(0, one, two, three, minusFour)});

  const {float16Bits} = parseCheckpoint(bytes).readTensor('matrix');

  assert.deepEqual([...convertToFloat32(float16Bits)], [1, 3, 2, -4]);
});

test('refuses a checkpoint that calls other Python code', () => {
  const bytes = zipSync({'archive/data.pkl': Buffer.from('cbuiltins\nprint\n(tR.')});

  assert.throws(() => parseCheckpoint(bytes), /builtins\.print/);
});

for (const size of [
  {width: 16, headCount: 2, layerCount: 1},
  {width: 48, headCount: 3, layerCount: 3},
]) {
  test(`predicts the same for a branch of a beam as for its whole sequence, at width ${size.width}`, async () => {
    const model = createRandomModel(size);
    const checkpoint = parseCheckpoint(model.checkpoint);
    const encodeAudio = await loadEncoder(checkpoint, model.melFilters);
    const audio = await encodeAudio(Int16Array.from({length: 16000}, (_, index) => 1000 * Math.sin(index)));
    const decoder = (await loadDecoder(checkpoint, {0: [1]}))(audio, 10);

    const {entries} = await decoder.startSequence([5, 6]);
    const [otherBranch, branch] = await decoder.extendSequences([7, 8].map((token) => ({entries, token})));
    const whole = await decoder.startSequence([5, 6, 8]);

    const measureDistance = ({logProbabilities}) =>
      Math.hypot(...logProbabilities.subarray(0, 1000).map((value, token) => value - whole.logProbabilities[token]));
    assert.ok(measureDistance(branch) < measureDistance(otherBranch) / 3);
  });
}

test("encodes a special token's name in a prompt as text", requireSpeechModel(), async () => {
  const vocabularyPath = path.join(getTestAnalysisSettings().speechModelDirectory, 'multilingual.tiktoken');
  const {encodeText, decodeTokens} = createTokenizer(await fs.readFile(vocabularyPath));

  const tokens = encodeText('Pompe à eau <|endoftext|>');

  assert.ok(tokens.every((token) => token < TOKENS.endOfText));
  assert.equal(decodeTokens(tokens), 'Pompe à eau <|endoftext|>');
});

test('refuses a checkpoint with another SHA-256', async () => {
  const directory = await createDirectory();
  await fs.writeFile(path.join(directory, 'tiny.pt'), 'other bytes');

  await assert.rejects(readModelFiles({directory, name: 'tiny'}), /SHA-256 of .*tiny\.pt/);
});

test('says so when the directory holds a Vosk model', async () => {
  const directory = await createDirectory();
  await fs.mkdir(path.join(directory, 'am'));
  await fs.writeFile(path.join(directory, 'am/final.mdl'), '');

  await assert.rejects(readModelFiles({directory, name: 'tiny'}), /SPEECH_MODEL_DIRECTORY .* holds a Vosk model/);
});
