import assert from 'node:assert/strict';
import {test} from 'node:test';
import {renderScoredMail, renderSignInMail} from '../../src/base/mail/messages.js';
import {LANGUAGES, MAIL_STRINGS} from '../../src/base/mail/strings.js';
import {OPENAPI} from '../support/openApi.js';

const ATTEMPT = {traineeName: 'Trainee 07', sopTitle: 'Title', score: 88, outcome: 'passed', passMark: 70};

test('has strings for each language of the API', () => {
  assert.deepEqual(LANGUAGES, OPENAPI.components.schemas.Language.enum);
});

for (const language of LANGUAGES) {
  test(`${language} has every string`, () => {
    assert.deepEqual(Object.keys(MAIL_STRINGS[language]), Object.keys(MAIL_STRINGS.en));
  });

  test(`the ${language} sign-in mail has the code and the link on lines of their own`, () => {
    const {text} = renderSignInMail(language, {code: '01234567', url: 'https://example.com/a/x', lifetimeMinutes: 15});

    assert.match(text, /^01234567$[^]+^https:\/\/example\.com\/a\/x$/m);
  });
}

test("escapes users' text in HTML only", () => {
  const {text, html} = renderScoredMail('en', {...ATTEMPT, traineeName: '<b>A & B</b>'});

  assert.ok(text.includes('<b>A & B</b>'));
  assert.ok(html.includes('&lt;b&gt;A &amp; B&lt;/b&gt;') && !html.includes('<b>'));
});

for (const [outcome, expectedPattern] of [
  ['passed', /^Passed \(pass mark 70\)/m],
  ['not_passed', /^Not passed \(pass mark 70\)/m],
  ['critical_step_missed', /^Not passed, because a critical step/m],
  ['needs_review', /^Needs review/m],
]) {
  test(`the result mail states the outcome ${outcome}`, () => {
    const {text} = renderScoredMail('en', {...ATTEMPT, outcome});

    assert.match(text, expectedPattern);
    assert.equal(text.includes('Passed'), outcome === 'passed');
  });
}
