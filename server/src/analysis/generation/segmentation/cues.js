import {getContentStems} from '../../language/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {getObject} from '../language/complements.js';
import {getPhraseConfidence, hasPronounObject, isCheckPhrase, isLightPhrase} from '../language/phrases.js';
import {hasSequenceCue, isClosing, isIntroduction, isToolList} from '../language/sentenceKinds.js';
import {sumWeights} from '../../statistics.js';

// All scores are log-odds.
const MIN_PHRASE_CONFIDENCE = 0.55;
const MAX_FRAGMENT_WORD_COUNT = 3;
const FIRST_STEP = /\bfirst (step|thing)\b|\bstep (one|1)\b|\b(start|begin) by\b/;
const REASON = /\b(because|cause|every|important)\b/;
const MIN_COMMAND_SCORE = 1.1;
const NO_ACTION_SCORE = -2;
const SCORES_BY_FORM = {announced: 2.3, imperative: 1.8, past: 1.5, passive: 1.5, implied: 1.3, purpose: 0.3};

function scorePhrase(phrase) {
  return sumWeights([
    [true, SCORES_BY_FORM[phrase.form]],
    [getObject(phrase.complement).length === 0, -1],
    [hasPronounObject(phrase), -0.7],
    [isLightPhrase(phrase), -1],
    [isCheckPhrase(phrase), -1],
    [!findActionVerb(phrase.verb), -0.7],
    [getPhraseConfidence(phrase) < MIN_PHRASE_CONFIDENCE, -1.5],
  ]);
}

/** Scores how clearly a sentence states a piece of work. */
export function scoreAction({phrases}) {
  return Math.max(NO_ACTION_SCORE, ...phrases.map(scorePhrase));
}

/** Tells whether a sentence is plainly a step by itself, even as the first or last of a recording. */
function isCommand(sentence) {
  return scoreAction(sentence) >= MIN_COMMAND_SCORE && !REASON.test(sentence.text);
}

/** Scores, from its wording alone, whether a sentence opens a step or continues one. */
export function scoreOpening(sentence) {
  const {text, words, phrases, cautionScore} = sentence;
  const hasCue = hasSequenceCue(text);
  return sumWeights([
    [true, scoreAction(sentence)],
    [hasCue, 2],
    [phrases.length === 0 && words.length <= MAX_FRAGMENT_WORD_COUNT, -3],
    [/^then\b/.test(text), -1],
    [!hasCue && phrases.length > 0 && /^and\b/.test(text), -1.5],
    [/^(it|that|this|they|these|there|if|but|because|or|no|not|just|only)\b/.test(text), -1],
    [cautionScore > 0, -2.5],
  ]);
}

/** Scores whether a sentence talks about the job before it starts, rather than being part of a step. */
export function scoreIntroduction(sentences, index, title) {
  const sentence = sentences[index];
  const precedesFirstStep =
    index < sentences.slice(0, Math.ceil(sentences.length / 3)).findIndex(({text}) => FIRST_STEP.test(text));
  const titleStems = new Set(getContentStems(title));
  const sharedStems = new Set(getContentStems(sentence.text).filter((stem) => titleStems.has(stem)));
  return sumWeights([
    [true, -0.5],
    [index === 0 && !isCommand(sentence), 2],
    [isIntroduction(sentence.text), 4],
    [isToolList(sentence.text), sentence.phrases.every(isLightPhrase) ? 4.5 : 3],
    [sharedStems.size >= 2, 1],
    [REASON.test(sentence.text), 1],
    [/\b(first|start|begin)\b/.test(sentence.text) && !isToolList(sentence.text), -1],
    [precedesFirstStep, 2],
  ]);
}

/** Scores whether a sentence belongs to the remarks after the job. */
export function scoreClosing(sentence, isLast) {
  return sumWeights([
    [true, -1],
    [isLast && !isCommand(sentence), 2],
    [isClosing(sentence.text), 4],
    [isCommand(sentence) && !isClosing(sentence.text), -1.5],
    [/^(and|so)\b/.test(sentence.text), 0.5],
    [/\b(finally|lastly|last)\b/.test(sentence.text), -2],
    [sentence.cautionScore > 0, -3],
  ]);
}
