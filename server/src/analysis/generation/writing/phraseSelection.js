import {findActionVerb} from '../../language/verbs.js';
import {getObject} from '../language/complements.js';
import {getPhraseConfidence, hasPronounObject, isCheckPhrase, isLightPhrase} from '../language/phrases.js';
import {isContentWord} from '../language/wordClasses.js';
import {sumWeights} from '../../statistics.js';

const MIN_SECOND_PHRASE_CONFIDENCE = 0.6;

/** Scores how well a phrase would name its step. Earlier sentences win, since a step opens with its main action. */
function scorePhrase(phrase, sentence, sentenceIndex) {
  return sumWeights([
    [getObject(phrase.complement).length > 0, 1],
    [hasPronounObject(phrase), -0.5],
    [!phrase.complement.some(({text}) => isContentWord(text)), -1.5],
    [!findActionVerb(phrase.verb), -0.8],
    [isLightPhrase(phrase), -1.2],
    [isCheckPhrase(phrase), -1],
    [phrase.form === 'purpose', -0.5],
    [true, 2 * (getPhraseConfidence(phrase) - 1)],
    [phrase.form === 'implied', -0.5],
    [sentence.cautionScore > 0, -1],
    [sentenceIndex > 0, -1.3 - 0.1 * sentenceIndex],
  ]);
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

/** Returns the action that the speaker joined to `phrase` with "and" or "then", if it has an object of its own. */
export function findSecondPhrase(phrase, sentences) {
  const index = sentences.findIndex((sentence) => sentence.phrases.includes(phrase));
  const nextSentences = sentences
    .slice(index + 1, index + 2)
    .filter(({text, cautionScore}) => cautionScore === 0 && /^(and|then)\b/.test(text));
  const phrases = [sentences[index], ...nextSentences].flatMap((sentence) => sentence.phrases);
  const next = phrases[phrases.indexOf(phrase) + 1];
  const isWork =
    next && next.verb !== phrase.verb && next.form !== 'purpose' && findActionVerb(next.verb) && !isLightPhrase(next);
  const object = isWork ? getObject(next.complement) : [];
  return object.length > 0 &&
    getPhraseConfidence(next) >= MIN_SECOND_PHRASE_CONFIDENCE &&
    !phrase.complement.includes(object.at(-1))
    ? next
    : null;
}
