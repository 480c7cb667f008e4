// Synonyms and opposites, by stem.
import {readWordList} from './wordLists.js';
import {getStem} from './words.js';

const readEntries = (name) => readWordList(new URL(`wordLists/${name}.txt`, import.meta.url));
const getStems = (words) => words.trim().split(' ').map(getStem);

function indexPairs(groupPairs) {
  const partnersByStem = new Map();
  for (const [stems, partners] of groupPairs) {
    for (const stem of stems) {
      partnersByStem.set(stem, new Set([...(partnersByStem.get(stem) ?? []), ...partners]));
    }
  }
  return partnersByStem;
}

const SYNONYMS = indexPairs(readEntries('synonyms').map((entry) => [getStems(entry), getStems(entry)]));
const OPPOSITES = indexPairs(
  readEntries('opposites')
    .map((entry) => entry.split('/').map(getStems))
    .flatMap((sides) => [sides, sides.toReversed()]),
);

/** Stems that all trades use. */
export const GENERIC_STEMS = new Set(SYNONYMS.keys());

export function areSynonyms(firstStem, secondStem) {
  return SYNONYMS.get(firstStem)?.has(secondStem) ?? false;
}

export function areOpposites(firstStem, secondStem) {
  return OPPOSITES.get(firstStem)?.has(secondStem) ?? false;
}
