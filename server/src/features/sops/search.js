import pluralize from 'pluralize';

const MAX_WORD_LENGTH = 64;
// The limit of a tsvector.
const MAX_VECTOR_BYTES = 2 ** 20 - 1;
const LIGATURES = {œ: 'oe', æ: 'ae', ß: 'ss'};

/** Lower-case words without accents. Done here, so that search depends on no extension or database locale. */
function splitWords(text) {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[œæß]/g, (ligature) => LIGATURES[ligature]);
  const words = plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...new Set(words.map((word) => [...word].slice(0, MAX_WORD_LENGTH).join('')))];
}

/** The first of `words` that fit in a tsvector. */
function limitWords(words) {
  let byteCount = 0;
  return words.filter((word) => {
    byteCount += Buffer.byteLength(word);
    return byteCount <= MAX_VECTOR_BYTES;
  });
}

/** The value of `sops.search_vector`. */
export function createSearchVector(knex, {documentNumber, title, description, purpose, tools, steps = []}) {
  const stepTexts = steps.flatMap((step) => [step.title, step.detail, step.caution]);
  const words = splitWords([documentNumber, title, description, purpose, ...(tools ?? []), ...stepTexts].join(' '));
  return knex.raw('array_to_tsvector(?::text[])', [limitWords(words)]);
}

function listOtherForms(word) {
  return [pluralize.singular(word), pluralize.plural(word)].filter((form) => form && !form.startsWith(word));
}

/** A tsquery term for the words that start with `word`, and for its singular and plural. */
function createWordQuery(word) {
  return `(${[`'${word}':*`, ...listOtherForms(word).map((form) => `'${form}'`)].join(' | ')})`;
}

/** Narrows a query on `sops` to those that have every word of `searchText`. */
export function filterBySearchText(query, searchText) {
  const words = splitWords(searchText);
  if (words.length > 0) {
    query.whereRaw('search_vector @@ ?::tsquery', [words.map(createWordQuery).join(' & ')]);
  }
}

/** Returns `isMatch(text)`, which applies the rule of `filterBySearchText` to text that has no search vector. */
export function createTextMatcher(searchText) {
  const terms = splitWords(searchText).map((prefix) => ({prefix, otherForms: listOtherForms(prefix)}));
  return function isMatch(text) {
    const words = splitWords(text);
    return terms.every(({prefix, otherForms}) =>
      words.some((word) => word.startsWith(prefix) || otherForms.includes(word)),
    );
  };
}
