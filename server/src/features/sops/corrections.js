// Finds the words that an author replaced with similar ones, which the recognizer has probably misheard.
import {diffArrays} from 'diff';
import {doubleMetaphone} from 'double-metaphone';
import {distance} from 'fastest-levenshtein';
import {getContentStems} from '../../analysis/language/words.js';

const TEXT_FIELDS = ['title', 'detail', 'caution'];
const MAX_TERM_WORD_COUNT = 3;
// That of a glossary term in openapi.yaml.
const MAX_TERM_LENGTH = 60;
// Edit distances, as a fraction of the longer text.
const MAX_SPELLING_DISTANCE = 0.4;
const MAX_SOUND_DISTANCE = 0.34;
// A text with more changed words was rewritten, not corrected. The limit also bounds the time of a diff.
const MAX_CHANGED_WORD_COUNT = 40;
const MAX_CORRECTION_COUNT = 20;

const splitWords = (text) => text?.match(/[\p{L}\p{N}]+(?:['’-][\p{L}\p{N}]+)*/gu) ?? [];
const joinLetters = (words) => words.join('').toLowerCase();

/** Each run of words that replaces another. */
function listReplacements(oldText, newText) {
  const options = {comparator: (a, b) => a.toLowerCase() === b.toLowerCase(), maxEditLength: MAX_CHANGED_WORD_COUNT};
  const changes = diffArrays(splitWords(oldText), splitWords(newText), options) ?? [];
  return changes.flatMap((change, index) =>
    change.added && changes[index - 1]?.removed ? {oldWords: changes[index - 1].value, newWords: change.value} : [],
  );
}

function areSimilar(first, second, maxDistance) {
  return first !== '' && distance(first, second) <= maxDistance * Math.max(first.length, second.length);
}

function isMishearing({oldWords, newWords}) {
  const [oldLetters, newLetters] = [oldWords, newWords].map(joinLetters);
  const term = newWords.join(' ');
  if (Math.max(oldWords.length, newWords.length) > MAX_TERM_WORD_COUNT || term.length > MAX_TERM_LENGTH) {
    return false;
  }
  // A changed number, function word or word ending is no new term.
  const oldStems = getContentStems(oldWords.join(' '));
  const hasNewWord = getContentStems(term).some((stem) => /\p{L}/u.test(stem) && !oldStems.includes(stem));
  const [oldSound, newSound] = [oldLetters, newLetters].map((letters) => doubleMetaphone(letters)[0]);
  return (
    hasNewWord &&
    (areSimilar(oldLetters, newLetters, MAX_SPELLING_DISTANCE) || areSimilar(oldSound, newSound, MAX_SOUND_DISTANCE))
  );
}

/** @returns {{term: string, replacedText: string}[]} Each term once, in alphabetical order. */
export function findCorrections(oldSteps, newSteps) {
  const corrections = newSteps
    .flatMap((step) => {
      const oldStep = oldSteps.find(({id}) => id === step.id);
      return TEXT_FIELDS.flatMap((field) => listReplacements(oldStep?.[field], step[field]));
    })
    .filter(isMishearing)
    .map(({oldWords, newWords}) => ({term: newWords.join(' '), replacedText: oldWords.join(' ')}));
  const correctionsByKey = new Map(corrections.map((correction) => [correction.term.toLowerCase(), correction]));
  // In a fixed order, two saves at once cannot deadlock on the rows of their terms.
  const keys = [...correctionsByKey.keys()].slice(0, MAX_CORRECTION_COUNT).sort();
  return keys.map((key) => correctionsByKey.get(key));
}
