import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readScripts} from '../../scripts/narration/readScripts.js';
import {scoreDrafts} from '../../scripts/narration/scoreDrafts.js';

// A little under the measured figures, so that a regression fails and a harmless change does not.
const MIN_SCORES = {stepF1: 0.76, titleAccuracy: 0.73, toolF1: 0.8, cautionF1: 0.72};

for (const isPunctuated of [true, false]) {
  const scores = scoreDrafts(readScripts('training.txt'), {isPunctuated});

  for (const [name, minScore] of Object.entries(MIN_SCORES)) {
    test(`reaches a ${name} of ${minScore} on the scripts ${isPunctuated ? 'with' : 'without'} punctuation`, () => {
      assert.ok(scores[name] >= minScore, `${name} is ${scores[name]}`);
    });
  }
}
