import {dictionary} from 'cmu-pronouncing-dictionary';

// ARPAbet phonemes that a recognizer confuses, with the cost of substituting one for another of its group.
const CONFUSION_GROUPS = [
  [
    0.3,
    'P B, T D, K G, F V, S Z, TH DH, CH JH, SH ZH, M N NG, AA AO, AH IH, AH UH, IH IY, EH AE, EH IH, AH AA, UH UW, AO OW, ER R',
  ],
  [
    0.5,
    'P T K, B D G, F TH, V DH, F P, V B, DH D, S SH, CH SH, T CH, L W, L R, R W, AH OW, AH EH, AH AE, AH ER, AH AO, AA AE, AA OW, AA AY, AA AW, AY AE, AY EY, AW OW, EY IY, EY EH, EY IH, UH OW, UH AO, OW UW',
  ],
  [0.7, 'P T K B D G, F V TH DH S Z SH HH, M N NG L, N D, M B, HH K, HH P, HH T, V L'],
  [0.8, 'AA AE AH AO AW AY EH ER EY IH IY OW OY UH UW'],
];
const DISSIMILAR_COST = 1.2;
// Unstressed vowels and unreleased consonants are the phonemes most often missed or imagined.
const WEAK_PHONEMES = new Set(['AH', 'IH', 'T', 'D', 'HH', 'L', 'R', 'P', 'DH']);
const WEAK_GAP_COST = 0.55;
const GAP_COST = 0.9;

const SUBSTITUTION_COSTS = createSubstitutionCosts();

function createSubstitutionCosts() {
  const costs = {};
  for (const [cost, groups] of CONFUSION_GROUPS.toReversed()) {
    for (const group of groups.split(', ').map((text) => text.split(' '))) {
      group.forEach((phoneme) => {
        costs[phoneme] = {...costs[phoneme], ...Object.fromEntries(group.map((other) => [other, cost]))};
      });
    }
  }
  return costs;
}

const getGapCost = (phoneme) => (WEAK_PHONEMES.has(phoneme) ? WEAK_GAP_COST : GAP_COST);
const getSubstitutionCost = (first, second) =>
  first === second ? 0 : (SUBSTITUTION_COSTS[first]?.[second] ?? DISSIMILAR_COST);

/** Returns the phonemes of one or more lower-case words, or null if the dictionary lacks one of them. */
function getPhonemes(text) {
  // The dictionary lacks many technical nouns in -or, which sound like their -er spelling.
  const words = text.split(' ').map((word) => (Object.hasOwn(dictionary, word) ? word : word.replace(/or$/, 'er')));
  if (!words.every((word) => Object.hasOwn(dictionary, word))) {
    return null;
  }
  return words.flatMap((word) => dictionary[word].replace(/\d| #.*/g, '').split(' '));
}

/** Returns the edit distance between two phoneme sequences, in which similar sounds cost less than 1. */
function measurePhoneticDistance(first, second) {
  const row = [0];
  second.forEach((phoneme, index) => row.push(row[index] + getGapCost(phoneme)));
  for (const phoneme of first) {
    let diagonal = row[0];
    row[0] += getGapCost(phoneme);
    for (let index = 1; index <= second.length; index += 1) {
      const substitution = diagonal + getSubstitutionCost(phoneme, second[index - 1]);
      diagonal = row[index];
      row[index] = Math.min(
        substitution,
        row[index] + getGapCost(phoneme),
        row[index - 1] + getGapCost(second[index - 1]),
      );
    }
  }
  return row.at(-1);
}

/**
 * Prepares texts for `findPhoneticMatch`.
 * @param {number} [bonus] Subtracted from the distance of these texts, because they are more likely than others.
 */
export function createVocabulary(texts, bonus = 0) {
  return texts.map((text) => ({text, phonemes: getPhonemes(text), bonus})).filter(({phonemes}) => phonemes);
}

/** Returns the entry of `vocabulary` that sounds most like `text`, with its distance per phoneme, or null. */
export function findPhoneticMatch(text, vocabulary) {
  const phonemes = getPhonemes(text);
  const entries = phonemes ? vocabulary.filter((entry) => Math.abs(entry.phonemes.length - phonemes.length) <= 2) : [];
  return entries.reduce((best, entry) => {
    const distance =
      measurePhoneticDistance(phonemes, entry.phonemes) / Math.max(phonemes.length, entry.phonemes.length) -
      entry.bonus;
    return best && best.distance <= distance ? best : {text: entry.text, distance};
  }, null);
}
