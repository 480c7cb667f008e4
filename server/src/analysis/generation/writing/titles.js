import {findActionVerb} from '../../text/verbs.js';
import {getObject, hasPronounObject, isCheckPhrase, isLightPhrase} from '../language/phrases.js';
import {isContentWord} from '../language/wordClasses.js';
import {PARTICLES, PREPOSITIONS} from '../lexicon.js';
import {isNumberWord} from '../transcript/numbers.js';
import {capitalize, restoreSpelling, truncateText} from './prose.js';

const MAX_TITLE_LENGTH = 120;
const MAX_COMPLEMENT_WORD_COUNT = 8;
const FILLERS = new Set(['just', 'really', 'actually', 'basically', 'here', 'now', 'guys']);
const POINTING_WORDS = new Set(['my', 'our', 'these', 'those']);
const BODY_PARTS = /^(hands?|fingers?|thumbs?|palms?|arms?|wrists?|knees?|legs?|feet|foot|eyes?|back|face|hair)$/;

/** Scores how well a phrase would name its step. Earlier sentences win, since a step opens with its main action. */
function scorePhrase(phrase, sentence, sentenceIndex) {
  const signs = [
    [getObject(phrase.complement).length > 0, 1],
    [hasPronounObject(phrase), -0.5],
    [!phrase.complement.some(({text}) => isContentWord(text)), -1.5],
    [!findActionVerb(phrase.verb), -1],
    [isLightPhrase(phrase), -1.2],
    [isCheckPhrase(phrase), -1],
    [phrase.form === 'purpose', -0.5],
    [phrase.form === 'implied', -0.5],
    [sentence.cautionScore > 0, -1],
    [sentenceIndex > 0, -1.5],
  ];
  return signs.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), -0.1 * sentenceIndex);
}

/** Returns the phrase that best names the step made of `sentences`, or null if they state no action. */
export function selectMainPhrase(sentences) {
  const candidates = sentences
    .filter((sentence) => sentence.phrases.length > 0)
    .flatMap((sentence, index) =>
      sentence.phrases.map((phrase) => ({phrase, score: scorePhrase(phrase, sentence, index)})),
    );
  return candidates.toSorted((first, second) => second.score - first.score)[0]?.phrase ?? null;
}

function canEndTitle({text}, index) {
  return (
    isContentWord(text) ||
    PARTICLES.has(text) ||
    /(ly|again)$/.test(text) ||
    (index === 0 && /^(it|them|this|that|everything)$/.test(text))
  );
}

/** Cuts a long complement before a preposition or "and", so that no noun phrase is left half said. */
function shortenComplement(complement) {
  const words = complement.filter(({text}) => !FILLERS.has(text));
  const isCutPoint = ({text}, index) =>
    index > 1 &&
    index <= MAX_COMPLEMENT_WORD_COUNT &&
    text !== 'of' &&
    (PREPOSITIONS.has(text) || (text === 'and' && !isNumberWord(words[index - 1].text)));
  const cutIndex = words.length > MAX_COMPLEMENT_WORD_COUNT ? words.findLastIndex(isCutPoint) : words.length;
  const kept = words.slice(0, cutIndex < 0 ? MAX_COMPLEMENT_WORD_COUNT : cutIndex);
  return kept.slice(0, kept.findLastIndex(canEndTitle) + 1);
}

function writeWord({text, written}, index, words) {
  if (POINTING_WORDS.has(text) && index < words.length - 1) {
    return BODY_PARTS.test(words[index + 1].text) && /^(my|our)$/.test(text) ? 'your' : 'the';
  }
  // Keep the transcriber's spelling of "pH", "Allen" and "50%".
  const spelling = written.replace(/^["(]+|[.,;:!?")]+$/g, '');
  return /^.+[A-Z]|[\d%°]/.test(spelling) || (index > 0 && spelling.toLowerCase() === text) ? spelling : text;
}

/** "so now I'm gonna loosen these lug nuts" → "Loosen the lug nuts". */
export function writeTitle({verb, complement}) {
  const text = [verb, ...shortenComplement(complement).map(writeWord)].join(' ');
  return truncateText(capitalize(restoreSpelling(text)), MAX_TITLE_LENGTH);
}
