const LIGATURES = {œ: 'oe', æ: 'ae', ß: 'ss'};
const MIN_STEM_LENGTH = 3;
// English, French and Spanish plurals: batteries, boxes, luces, valves, tuyaux.
const PLURAL_ENDINGS = [
  [/ies$/, 'y'],
  [/ces$/, 'z'],
  [/es$/, ''],
  [/[sx]$/, ''],
];

/** Returns lower-case words without accents. */
function splitWords(text) {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[œæß]/g, (ligature) => LIGATURES[ligature]);
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function listSingulars(word) {
  return PLURAL_ENDINGS.map(([ending, replacement]) => word.replace(ending, replacement)).filter(
    (singular) => singular.length >= MIN_STEM_LENGTH,
  );
}

function isWordMatch(queryWord, word) {
  return (
    word.startsWith(queryWord) || listSingulars(queryWord).includes(word) || listSingulars(word).includes(queryWord)
  );
}

function matchesQuery({title, documentNumber, description, purpose, tools = [], steps = []}, query) {
  const stepTexts = steps.flatMap((step) => [step.title, step.detail, step.caution]);
  const words = splitWords([title, documentNumber, description, purpose, ...tools, ...stepTexts].join(' '));
  return splitWords(query).every((queryWord) => words.some((word) => isWordMatch(queryWord, word)));
}

function matchesState(sop, publishingState) {
  if (sop.publishingState === 'archived' || !publishingState) {
    return (sop.publishingState === 'archived') === (publishingState === 'archived');
  }
  return publishingState === 'published' ? sop.publishedRevision !== null : sop.publishingState === publishingState;
}

function matchesTag({tags = []}, tagId) {
  return !tagId || tags.some(({id}) => id === tagId);
}

/** Applies the filters of `GET /sops` on the phone: every word of `query` starts a word, or is its plural or singular. */
export function filterSops(sops, {query, publishingState, tagId}) {
  return sops.filter(
    (sop) => matchesState(sop, publishingState) && matchesTag(sop, tagId) && (query === '' || matchesQuery(sop, query)),
  );
}
