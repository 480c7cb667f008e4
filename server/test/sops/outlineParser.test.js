import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {parseOutline} from '../../src/features/sops/outline.js';

const listTitles = (text) => parseOutline(text).steps.map(({title}) => title);

const LIST_FORMATS = {
  'plain lines': 'Close the valve\n\nDrain it\n',
  'numbers with tabs and CRLF': '1.\tClose the valve\r\n2.\tDrain it\r\n',
  'numbers with non-breaking spaces': '1)\u00a0\u00a0Close the valve\n2)\u00a0\u00a0Drain it',
  'numbers without a space': '1.Close the valve\n2.Drain it',
  'right-aligned numbers': ' 9. Close the valve\n10. Drain it',
  'a table with a number column': '1\tClose the valve\n2\tDrain it',
  'numbers of a section': '4.1\tClose the valve\n4.2\tDrain it',
  'a first item without its number': 'Close the valve\n2.\tDrain it',
  'named steps': 'Step 1: Close the valve\nÉtape 2 – Drain it',
  'names on their own lines': 'Step 1\nClose the valve\nStep 2\nDrain it',
  letters: 'a.\tClose the valve\nb.\tDrain it',
  'Symbol bullets': '\uf0b7\tClose the valve\r\uf0b7\tDrain it',
  dashes: '\ufeff- Close the valve\n- Drain it',
  'an empty last item': '•\tClose the valve\n•\tDrain it\n•\t',
};

for (const [name, text] of Object.entries(LIST_FORMATS)) {
  test(`reads ${name}`, () => assert.deepEqual(listTitles(text), ['Close the valve', 'Drain it']));
}

test('keeps a leading quantity, time or initial', () => {
  const lines = ['1.5 liters go in', '2 - 3 turns', '-5 °C is the limit', '10:30 is the deadline', 'E. coli swab'];
  assert.deepEqual(listTitles(lines.join('\n')), lines);
});

test('makes the lines under a step its detail', () => {
  assert.deepEqual(parseOutline('1.\tClose the valve\n\uf0b7\tSlowly\nIt is blue.\n2.\tDrain it').steps, [
    {title: 'Close the valve', detail: '• Slowly\nIt is blue.'},
    {title: 'Drain it', detail: ''},
  ]);
});

test('starts no step at a nested bullet or number', () => {
  assert.deepEqual(listTitles('•\tClose it\no\tSlowly\n    1. Turn\n•\tDrain it'), ['Close it', 'Drain it']);
});

test('makes the lines above the first number the introduction', () => {
  assert.deepEqual(parseOutline('You need:\n• A bucket\n1. Drain it'), {
    introduction: 'You need:\n• A bucket',
    steps: [{title: 'Drain it', detail: ''}],
  });
});

test('splits a long line after its first sentence', () => {
  const detail = 'Turn it slowly. '.repeat(15).trim();
  assert.deepEqual(parseOutline(`Close the valve. ${detail}`).steps, [{title: 'Close the valve.', detail}]);
});

test('refuses more than 60 steps', () => {
  assert.throws(() => parseOutline('Turn it\n'.repeat(61)), {code: 'too_many_steps'});
});

test('keeps every word, in order, whatever the markers', () => {
  const marker = fc.constantFrom('', '1.\t', '2) ', '•\t', '  - ', 'o\t', 'a.\t', '1.1\t');
  const words = fc.array(fc.stringMatching(/^[A-Z]{3,12}$/), {minLength: 1, maxLength: 30});
  const property = fc.property(fc.array(fc.tuple(marker, words), {minLength: 1, maxLength: 6}), (lines) => {
    const text = lines.map(([prefix, lineWords]) => prefix + lineWords.join(' ')).join('\r\n');
    const {introduction, steps} = parseOutline(text);
    const parsedText = [introduction, ...steps.flatMap(({title, detail}) => [title, detail])].join(' ');
    assert.deepEqual(parsedText.match(/[A-Z]+/g), text.match(/[A-Z]+/g));
    assert.ok(steps.every(({title}) => title.length <= 200));
  });
  fc.assert(property, {seed: 1});
});
