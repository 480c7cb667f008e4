import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listRecognitionTerms} from '../../src/analysis/comparison/index.js';

test('lists the rare nouns of steps and tools in alphabetical order, without actions or values', () => {
  const steps = [
    {title: 'Unscrew the stator', detail: 'Loosen the flange to 40 newton meters with your hand.'},
    {title: 'Replace the gasket', detail: ''},
  ];

  assert.deepEqual(listRecognitionTerms(steps, ['Pipe wrench']), ['flange', 'gasket', 'pipe', 'stator', 'wrench']);
});

test('lists at most 20 terms', () => {
  const steps = [...'abcdefghijklmnopqrstuvwxyz'].map((letter) => ({title: `Clean the ${letter}ulcrotor`}));

  assert.equal(listRecognitionTerms(steps).length, 20);
});
