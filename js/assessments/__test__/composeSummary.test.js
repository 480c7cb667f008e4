import {createLocale} from '../../i18n';
import {composeSummary} from '../result/composeSummary';

function summarize(verdicts, {language = 'en', needsReview = false} = {}) {
  const stepResults = verdicts.map((verdict, index) => ({verdict, needsReview, title: `Step ${index + 1}`}));
  return composeSummary(stepResults, createLocale(language).getText);
}

test('says so when every step was done', () => {
  expect(summarize(['done', 'done'])).toBe('All 2 steps were done, in the right order.');
});

test('names the steps of each verdict', () => {
  expect(summarize(['done', 'partly', 'missed', 'out_of_order'])).toBe(
    'Done well: 1 of 4 steps (“Step 1”).\nMissed: “Step 3”.\nOnly partly done: “Step 2”.\nOut of order: “Step 4”.',
  );
});

test('names three steps and counts the rest', () => {
  expect(summarize(Array(60).fill('missed'))).toBe('Missed: “Step 1”, “Step 2”, “Step 3” and 57 more.');
});

test('does not call a doubtful step done well', () => {
  expect(summarize(['done'], {needsReview: true})).toBe('Not yet certain: “Step 1”.');
});

test("is in the user's language", () => {
  expect(summarize(['missed'], {language: 'es'})).toBe('Omitido: «Step 1».');
});
