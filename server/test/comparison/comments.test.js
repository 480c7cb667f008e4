import assert from 'node:assert/strict';
import {test} from 'node:test';
import {composeComment, FACT_MESSAGES} from '../../src/base/strings/comments.js';
import {LANGUAGES} from '../../src/base/strings/translator.js';

const listArguments = (messages) =>
  Object.entries(messages).map(([code, text]) => [code, text.match(/{\w+}/g)?.sort()]);

for (const language of LANGUAGES) {
  test(`${language} has every fact, with the arguments of the English message`, () => {
    assert.deepEqual(listArguments(FACT_MESSAGES[language]), listArguments(FACT_MESSAGES.en));
  });
}

test('a comment joins its facts in the language of the reader', () => {
  const facts = [
    {code: 'said', timeSec: 75.8},
    {code: 'quantity_conflict', said: '14 Nm', expected: '40 Nm'},
  ];

  assert.equal(
    composeComment(facts, 'es'),
    'Descrito en el 1:15. Se dijo 14 Nm; el paso indica 40 Nm. Comprueba el valor antes de seguir.',
  );
});

test('free text stays as it was written', () => {
  const text = "The <b>valve</b> isn't {closed}.";

  assert.equal(composeComment([{code: 'free_text', text}], 'fr'), text);
});
