const MAX_WORD_LENGTH = 64;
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

/** The value of `sops.search_vector`. */
export function createSearchVector(knex, {title, description, purpose, tools = [], steps = []}) {
  const stepTexts = steps.flatMap((step) => [step.title, step.detail, step.caution]);
  const words = splitWords([title, description, purpose, ...tools, ...stepTexts].join(' '));
  return knex.raw('array_to_tsvector(?::text[])', [words]);
}

/** Knex modifier that keeps the SOPs in which every word of `searchText` starts some word. */
export function filterBySearchText(query, searchText = '') {
  const prefixes = splitWords(searchText).map((word) => `'${word}':*`);
  if (prefixes.length > 0) {
    query.whereRaw('sops.search_vector @@ ?::tsquery', [prefixes.join(' & ')]);
  }
}
