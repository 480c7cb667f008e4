import {getStem} from '../../language/words.js';
import {HAZARD_STEMS, WEAK_HAZARD_STEMS} from '../lexicon.js';
import {joinWords} from '../transcript/words.js';
import {getObject} from './complements.js';

// Each pattern is matched against a sentence's normalized words, with contractions expanded.
const WARNING =
  /\b(careful|(caution|warning)(?! (sign|light|lamp|label|tag|tape|triangle))|beware|attention|heads up|catch(es)? fire|watch (out|your|for|the)|look out|mind (your|the)|take care|for safety|safety first|never|avoid(ed)?|must not|under no circumstances|not ever)\b/;
const PROHIBITION =
  /(?<!\b(i|it|they|that|these|if (you|we)|so (you|we)) )\b(do|should) not (?!forget|worry|need|have|know|think|see|really|mind|like|care|get it|matter|count)|\b(try|sure|important) not to\b|\bplease (no|not)\b|\bno (\w+ing|flames?|sparks?|gloves|jewelry|loose)\b|^(nobody|no one) (?!knows|likes|wants)\w+/;
const PROTECTION =
  /\b(wear|wearing|worn)\b.*\b(gloves?|goggles|glasses|mask|respirator|protection|shield)\b|\b(keep|keeping|kept|stay|stand)( \w+){0,3} (clear|away|well back|out of (the way|reach))\b|\baway from (your\w*|you|the body)\b|\b(keep|keeping) (\w+ )?(hands?|fingers?|face|feet|hair|sleeves?)\b/;
const CONSEQUENCE =
  /(?<!\b(you|we|i) )\b(can|will|may|gets?)\b|\b(could|might|would|otherwise|or (you|it|they|the|else)|how (people|you)|if (you|it))\b|\b(is|are|be|stays?|remains?) (\w+ ){0,2}(hot|sharp|heavy|live|pressure|pressurized|boiling|delicate|brittle)\b/;

const MIN_HAZARD_CONFIDENCE = 0.6;

const listStems = (text) => text.split(' ').map(getStem);

/** Returns 0 for no warning, and more for each sign of one: an alert word, a prohibition, protection or a named harm. */
export function scoreCaution(words, phrases) {
  const text = joinWords(words);
  // In "hang the danger tag" or "cut the damaged part", the harm only names the object to work on.
  const objectWords = new Set(phrases.flatMap((phrase) => getObject(phrase.complement)));
  const remark = joinWords(words.filter((word) => !objectWords.has(word)));
  const clearText = joinWords(
    words.filter((word) => !objectWords.has(word) && word.confidence >= MIN_HAZARD_CONFIDENCE),
  );
  const consequenceIndex = remark.search(CONSEQUENCE);
  const indicators = [
    WARNING.test(text),
    PROHIBITION.test(text),
    PROTECTION.test(text),
    listStems(clearText.replace(/\b(danger|hazard|burn) (tag|sign|tape|label|kit)/, '')).some((stem) =>
      HAZARD_STEMS.has(stem),
    ),
    consequenceIndex >= 0 && listStems(remark.slice(consequenceIndex)).some((stem) => WEAK_HAZARD_STEMS.has(stem)),
  ];
  return indicators.filter(Boolean).length;
}
