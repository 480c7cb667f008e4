import {readWordList} from './wordLists.js';

const BASE_FORMS = readWordList(new URL('wordLists/actionVerbs.txt', import.meta.url));
const IRREGULAR_VERBS = readWordList(new URL('wordLists/irregularVerbs.txt', import.meta.url));

/** Returns the spellings that `base` may take before a suffix: "stop" → "stopp", "place" → "plac". */
function listStems(base) {
  if (base.endsWith('e')) {
    return [base.slice(0, -1), base];
  }
  const endsInShortSyllable = /[^aeiou][aeiou][^aeiouwxy]$/.test(base);
  const isMonosyllabic = base.match(/[aeiouy]+/g).length === 1;
  if (!endsInShortSyllable) {
    return [base];
  }
  return isMonosyllabic ? [base + base.at(-1)] : [base, base + base.at(-1)];
}

function listRegularForms(base) {
  const stems = listStems(base);
  const stemWithI = /[^aeiou]y$/.test(base) ? `${base.slice(0, -1)}i` : null;
  const presentForm = /(s|x|z|ch|sh)$/.test(base) ? `${base}es` : `${base}s`;
  return [
    [stemWithI ? `${stemWithI}es` : presentForm, {base, form: 'present'}],
    ...stems.map((stem) => [`${stem}ing`, {base, form: 'gerund'}]),
    ...stems.map((stem) => [`${stemWithI ?? stem}ed`, {base, form: 'past'}]),
  ];
}

function listIrregularForms(entry) {
  const [base, ...words] = entry.split(' ');
  return words.map((word) => [word, {base, form: word.endsWith('ing') ? 'gerund' : 'past'}]);
}

// Later entries win, so a word that is a base form is never read as an inflection of another verb.
const VERBS_BY_WORD = new Map([
  ...BASE_FORMS.flatMap(listRegularForms),
  ...IRREGULAR_VERBS.flatMap(listIrregularForms),
  ...BASE_FORMS.map((base) => [base, {base, form: 'base'}]),
]);

/**
 * Looks up a lower-case word among the action verbs. The word may still be a noun in its sentence ("the drain").
 * @returns {{base: string, form: 'base'|'present'|'gerund'|'past'}|null}
 */
export function findActionVerb(word) {
  return VERBS_BY_WORD.get(word) ?? null;
}
