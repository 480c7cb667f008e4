// Synonyms, associations and opposites, by stem.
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

const indexGroups = (name) => indexPairs(readEntries(name).map((entry) => [getStems(entry), getStems(entry)]));

const SYNONYMS = indexGroups('synonyms');
const ASSOCIATIONS = indexGroups('associations');
const OPPOSITES = indexPairs(
  readEntries('opposites')
    .map((entry) => entry.split('/').map(getStems))
    .flatMap((sides) => sides.map((side, index) => [side, sides.toSpliced(index, 1).flat()])),
);

/** Stems that all trades use. */
export const GENERIC_STEMS = new Set(SYNONYMS.keys());

export function areSynonyms(firstStem, secondStem) {
  return SYNONYMS.get(firstStem)?.has(secondStem) ?? false;
}

export function areOpposites(firstStem, secondStem) {
  return OPPOSITES.get(firstStem)?.has(secondStem) ?? false;
}

/** True for words of one kind of action, such as "unplug" and "cord". */
export function areAssociated(firstStem, secondStem) {
  return ASSOCIATIONS.get(firstStem)?.has(secondStem) ?? false;
}

/** True for words on the same side of a contrast: "warm" and "hot" both exclude "cold". */
export function shareOpposite(firstStem, secondStem) {
  const opposites = [...(OPPOSITES.get(firstStem) ?? [])];
  return !areOpposites(firstStem, secondStem) && opposites.some((opposite) => areOpposites(secondStem, opposite));
}
