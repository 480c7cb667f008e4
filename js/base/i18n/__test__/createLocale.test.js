import {createLocale, formatDuration} from '..';

test.each([
  ['fr-CA', 'fr'],
  ['es-419', 'es'],
  ['de-DE', 'en'],
])('maps the language tag %s to %s', (languageTag, expectedLanguage) => {
  expect(createLocale(languageTag).language).toBe(expectedLanguage);
});

test.each([
  ['en', 0, '0 steps'],
  ['en', 1, '1 step'],
  ['fr', 0, '0 étape'],
  ['fr', 2, '2 étapes'],
  ['es', 1, '1 paso'],
])('chooses the plural form of %s for the count %i', (language, count, expectedText) => {
  expect(createLocale(language).getText('common.stepCount', {count})).toBe(expectedText);
});

test('inserts a value that looks like a placeholder as typed', () => {
  const query = '{query} $ref{common.back}';

  expect(createLocale('en').getText('library.noMatchesMessage', {query})).toContain(query);
});

test('gives a general text for an error code that a newer server added', () => {
  expect(createLocale('en').getErrorText({code: 'added_later'})).toBe('Something went wrong. Please try again.');
});

test('formats dates in the language', () => {
  expect(createLocale('fr').formatDate('2027-02-03T12:00:00')).toBe('3 févr. 2027');
});

test('formats sizes with the decimal mark of the language', () => {
  expect(createLocale('fr').formatBytes(1.2 * 1024 ** 3)).toBe('1,2 Go');
});

test('formats a duration as minutes and whole seconds', () => {
  expect(formatDuration(125.9)).toBe('2:05');
});
