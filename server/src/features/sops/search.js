const MAX_WORD_LENGTH = 64;
// The limit of a tsvector. In the index, each word also has the owner's id as a prefix.
const MAX_VECTOR_BYTES = 2 ** 20 - 1;
const OWNER_ID_BYTES = 36;
const LIGATURES = {œ: 'oe', æ: 'ae', ß: 'ss'};
const MAX_SEQUENCE = '9223372036854775807';
const SCANNED_SOP_COUNT = 100;

// A common word fills the page from a scan of the newest SOPs, where the index would return the whole library. A rare
// word has few entries in the index, where a scan would read the whole library. So the scan ends at `boundary`, and
// the index supplies the rest of the page. The bindings are in subqueries so that one plan serves every search, and
// `+ 0` keeps the planner from reading every account's entries of the index on (owner_id, sequence).
const MATCHING_SOPS = `
  with boundary as (
    select sequence from sops where owner_id = (select :ownerId::uuid) and sequence < (select :beforeSequence::bigint)
    order by sequence desc offset ${SCANNED_SOP_COUNT} limit 1
  ), scanned as (
    select * from sops where owner_id = (select :ownerId::uuid) and search_vector @@ (select :query::tsquery)
      and sequence < (select :beforeSequence::bigint) and sequence > coalesce((select sequence from boundary), 0)
    order by sequence desc limit (select :rowCount::int)
  ), indexed as (
    select * from sops where prefix_words(owner_id, search_vector) @@ (select :indexQuery::tsquery)
      and exists (select from boundary) and sequence + 0 <= (select sequence from boundary)
    order by sequence desc limit (select :rowCount::int - count(*) from scanned)
  )
  select * from scanned union all select * from indexed`;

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

/** The first of `words` that fit in the index entry of one SOP: about 24,000 of ordinary length. */
function limitWords(words) {
  let byteCount = 0;
  return words.filter((word) => {
    byteCount += OWNER_ID_BYTES + Buffer.byteLength(word);
    return byteCount <= MAX_VECTOR_BYTES;
  });
}

/** The value of `sops.search_vector`. */
export function createSearchVector(knex, {title, description, purpose, tools = [], steps = []}) {
  const stepTexts = steps.flatMap((step) => [step.title, step.detail, step.caution]);
  const words = splitWords([title, description, purpose, ...tools, ...stepTexts].join(' '));
  return knex.raw('array_to_tsvector(?::text[])', [limitWords(words)]);
}

/**
 * A replacement for the table `sops` that holds the owner's newest `rowCount` SOPs in which every word of `searchText`
 * starts some word. Returns null if `searchText` has no word.
 * @param {{ownerId: string, searchText: string, rowCount: number, beforeSequence?: string}} search
 */
export function selectMatchingSops(knex, {ownerId, searchText, rowCount, beforeSequence = MAX_SEQUENCE}) {
  const words = splitWords(searchText);
  if (words.length === 0) {
    return null;
  }
  const createQuery = (prefix) => words.map((word) => `'${prefix}${word}':*`).join(' & ');
  const queries = {query: createQuery(''), indexQuery: createQuery(ownerId)};
  return knex.raw(`(${MATCHING_SOPS}) sops`, {ownerId, rowCount, beforeSequence, ...queries});
}
