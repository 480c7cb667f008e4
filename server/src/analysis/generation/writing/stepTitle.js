import {findActionVerb} from '../../language/verbs.js';
import {getObject} from '../language/complements.js';
import {getPhraseConfidence, isLightPhrase} from '../language/phrases.js';
import {isContentWord} from '../language/wordClasses.js';
import {MODIFIERS, NOUNS, PARTICLES, PREPOSITIONS, isListed} from '../lexicon.js';
import {isNumberWord} from '../transcript/numbers.js';
import {findSecondPhrase} from './phraseSelection.js';
import {capitalize} from './prose.js';
import {writeTitle} from './titles.js';

const MIN_PHRASE_CONFIDENCE = 0.5;
const MIN_VERB_CONFIDENCE = 0.7;
const MIN_UNLISTED_NOUN_CONFIDENCE = 0.9;
const MIN_CORRECTED_NOUN_CONFIDENCE = 0.55;

function formatTime(timeSec) {
  return `${Math.floor(timeSec / 60)}:${String(Math.floor(timeSec % 60)).padStart(2, '0')}`;
}

const isDirection = (text) => PARTICLES.has(text) && !PREPOSITIONS.has(text);

function isUnclearNoun({text, confidence, isCorrected}) {
  if (isListed(NOUNS, text)) {
    return Boolean(isCorrected) && confidence < MIN_CORRECTED_NOUN_CONFIDENCE;
  }
  return (
    isContentWord(text) && !MODIFIERS.has(text) && !isNumberWord(text) && confidence < MIN_UNLISTED_NOUN_CONFIDENCE
  );
}

/** Drops the unclear words of `object`, and what follows it if any of that is unclear. */
function removeUnclearWords(complement, object) {
  const objectEndIndex = complement.indexOf(object.at(-1)) + 1;
  const ending = complement.slice(objectEndIndex);
  const isEndingUnclear = ending.some((word) => word.isCorrected || isUnclearNoun(word));
  return [
    ...complement.slice(0, objectEndIndex).filter((word) => !isUnclearNoun(word)),
    ...(isEndingUnclear ? ending.filter(({text}, index) => index === 0 && isDirection(text)) : ending),
  ];
}

/** Writes only the words of a phrase that can be trusted in unclear narration, or returns null if too few can. */
function writeGuardedTitle(phrase, time) {
  const object = getObject(phrase.complement);
  if (phrase.verbWord.confidence < MIN_VERB_CONFIDENCE || isLightPhrase(phrase)) {
    return null;
  }
  if (object.length > 0 && !isUnclearNoun(object.at(-1)) && !MODIFIERS.has(object.at(-1).text)) {
    return writeTitle({...phrase, complement: removeUnclearWords(phrase.complement, object)});
  }
  // A recognizer easily loses the "un" of "unscrew", and a verb alone would then state the opposite.
  return findActionVerb(`un${phrase.verb}`) ? null : `${capitalize(phrase.verb)} as shown at ${time}`;
}

/**
 * Titles a step with as much as was heard well enough. A neutral title points to a time rather than a step number,
 * so that it stays true when the steps are reordered.
 */
export function selectTitle(phrase, {sentences, startSec}, isNarrationUnclear) {
  const time = formatTime(startSec);
  const neutralTitle = `Follow the video from ${time}`;
  if (!phrase || getPhraseConfidence(phrase) < MIN_PHRASE_CONFIDENCE) {
    return neutralTitle;
  }
  return isNarrationUnclear
    ? (writeGuardedTitle(phrase, time) ?? neutralTitle)
    : writeTitle(phrase, findSecondPhrase(phrase, sentences));
}
