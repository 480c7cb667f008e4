// What a sentence is: an instruction, a list of tools, a warning, a description or chatter.
import fs from 'node:fs';
import {createIndicators, predictLabels} from '../linearModel.js';
import {listWordClasses} from './lexicon.js';
import {findHeadNoun} from './phrases.js';
import {findActionVerb} from './verbs.js';
import {createTopicVector} from './wordVectors.js';

/** Fitted by scripts/train-sentence-kinds.js. */
const MODEL = JSON.parse(fs.readFileSync(new URL('sentenceKinds.json', import.meta.url), 'utf8'));
const CONTEXT_SENTENCE_COUNT = 2;
const EDGE_SENTENCE_COUNT = 3;
// In these frames, a word such as "hot" or "finger" tends to state a risk.
const FRAMES = {
  consequence: /(?<!\b(i|we|you) )\b(can|will)\b|\b(could|may|might|or you|otherwise)\b/,
  restriction: /\b(not|never|no|keep|away|avoid)\b/,
};

function describeClause({action, mood, link, polarity, object, modifiers, lead}) {
  const verbClass = action && findActionVerb(action.lemma) ? 'action' : 'other';
  const objectClass = object.length === 0 ? 'none' : findHeadNoun(object) ? 'noun' : 'pronoun';
  const shape = `${verbClass} ${mood} ${polarity}`;
  return [
    `clause ${shape}`,
    `clause ${shape} ${link}`,
    `clause ${shape} ${objectClass}`,
    `clause ${shape} ${action?.token.form}`,
    action && `verb ${action.lemma}`,
    action?.particle && `particle ${verbClass}`,
    modifiers.some(({preposition}) => preposition) && `preposition ${verbClass}`,
    ...lead.filter(({tag}) => tag === 'AUX').map(({word}) => `auxiliary ${word} ${verbClass} ${mood}`),
  ];
}

function hasInstructionShape({clauses}) {
  return clauses.some(({action, mood}) => action && findActionVerb(action.lemma) && mood !== 'statement');
}

function createVectorFeatures(name, tokens) {
  const vector = createTopicVector(tokens.map(({stem}) => stem));
  return Object.fromEntries(Array.from(vector, (value, index) => [`${name} ${index}`, 2 * value]));
}

/** Describes the sentence at `index` by its words, its clauses, its subject matter and its position. */
export function listKindFeatures(sentences, index) {
  const {tokens, clauses} = sentences[index];
  const words = tokens.map(({word, tag}) => (tag === 'NUM' ? '0' : word));
  const wordClasses = listWordClasses(tokens);
  const frames = Object.keys(FRAMES).filter((name) => FRAMES[name].test(words.join(' ')));
  const before = sentences.slice(Math.max(0, index - CONTEXT_SENTENCE_COUNT), index);
  const after = sentences.slice(index + 1, index + 1 + CONTEXT_SENTENCE_COUNT);
  const wordFeatures = [
    ...tokens.map(({stem}) => `word ${stem}`),
    ...words.map((word, wordIndex) => `pair ${words[wordIndex - 1] ?? '^'} ${word}`),
  ];
  // Long sentences would otherwise get extreme probabilities from the number of their words alone.
  const wordValue = Math.min(1, 2.5 / Math.sqrt(tokens.length));
  return {
    ...Object.fromEntries(wordFeatures.map((name) => [name, wordValue])),
    ...createVectorFeatures('topic', tokens),
    ...createIndicators([
      'bias',
      `length ${Math.round(Math.log2(tokens.length))}`,
      `before ${before.filter(hasInstructionShape).length}`,
      `after ${after.filter(hasInstructionShape).length}`,
      sentences.length > 2 * EDGE_SENTENCE_COUNT && index < EDGE_SENTENCE_COUNT && `opening ${index}`,
      sentences.length > 2 * EDGE_SENTENCE_COUNT && after.length < CONTEXT_SENTENCE_COUNT && `closing ${after.length}`,
      ...clauses.flatMap(describeClause),
    ]),
    ...Object.fromEntries(wordClasses.map((name) => [`class ${name}`, 2])),
    ...Object.fromEntries(wordClasses.flatMap((name) => frames.map((frame) => [`class ${name} ${frame}`, 1.5]))),
  };
}

/** Adds `kinds` to each sentence: the probabilities `{instruction, tool, warning, description, chatter}`. */
export function classifySentences(sentences) {
  return sentences.map((sentence, index) => ({
    ...sentence,
    kinds: predictLabels(MODEL, listKindFeatures(sentences, index)),
  }));
}
