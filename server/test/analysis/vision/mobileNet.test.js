import assert from 'node:assert/strict';
import {test} from 'node:test';
import {INPUT_SIZE, loadMobileNet} from '../../../src/analysis/vision/mobileNet.js';

const ROW_LENGTH = 3 * INPUT_SIZE;
/** By index, as the first release computed them. Stored recordings hold that release's embeddings. */
const EXPECTED_VALUES = {0: 0.003081, 500: 0.005767, 1000: 0.003596, 2000: 0.011164, 3000: 0.017611, 3455: 0.005948};

test('computes the embeddings that stored recordings hold', async () => {
  const computeEmbedding = await loadMobileNet();
  const getStripeByte = (_, index) => (7 * index + 13 * Math.floor(index / ROW_LENGTH)) % 256;

  const embedding = await computeEmbedding(Uint8Array.from({length: INPUT_SIZE * ROW_LENGTH}, getStripeByte));

  for (const [index, expected] of Object.entries(EXPECTED_VALUES)) {
    assert.ok(Math.abs(embedding[index] - expected) < 1e-5, `embedding[${index}] is ${embedding[index]}`);
  }
});
