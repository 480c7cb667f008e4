import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';
import {isNumberWord} from './numbers.js';
import {findActionVerb} from './verbs.js';
import {createWordSet} from './wordLists.js';
import {getStem} from './words.js';

const nlp = winkNLP(model, ['pos']);

// The statistical tagger was trained on edited prose, and is unreliable on these closed classes in speech.
const WORDS_BY_TAG = {
  DET: 'a an the my your our his its their this these those some any each every both another no either all',
  PRON: `i you we he she it they me us him her them that what which who whatever yourself itself
    everything anything something nothing everyone everybody anyone someone somebody nobody`,
  ADP: `of in into on onto at by for from with without within about over under up down out off through around across
    along against between behind below above beneath underneath inside outside toward towards past near beside like round`,
  CCONJ: 'and or but so',
  SCONJ: `if unless when whenever once until before after while because since although though as where how why
    whether otherwise than`,
  AUX: 'am is are was were be been being will would can could shall should may might must',
  ADV: `now then just also always really actually basically first next finally again here there away together apart
    aside ahead instead already still even ever only very too almost maybe please afterwards sometimes right`,
  INTJ: 'okay ok alright yeah yes yep oh hi hello hey sorry anyway',
  NEG: 'not never',
  TO: 'to',
};
const TAGS_BY_WORD = new Map(
  Object.entries(WORDS_BY_TAG).flatMap(([tag, words]) => words.split(/\s+/).map((word) => [word, tag])),
);
// These follow an object without being a part of its name: "wipe the rim dry".
const RESULT_ADJECTIVES = createWordSet(`tight snug loose clean dry wet flat smooth open shut closed straight level even
  flush free clear hard slow fast nice good ready empty full hot cold warm cool safe steady still fine thin sharp sure`);
const NOUN_TAGS = ['PROPN', 'X', 'SYM', 'PUNCT', 'PART'];

/** Returns the tagger's `{tag, lemma}` for each token. Of a word that it splits, the last part decides. */
function runTagger(tokens) {
  const text = tokens.map(({word, punctuation}) => `${word === 'i' ? 'I' : word}${punctuation && ' ,'}`).join(' ');
  const parts = nlp.readDoc(text).tokens();
  const [values, tags, lemmas] = [nlp.its.value, nlp.its.pos, nlp.its.lemma].map((property) => parts.out(property));
  let partIndex = 0;
  return tokens.map(({word, punctuation}) => {
    const firstIndex = partIndex;
    for (let length = 0; length < word.length && partIndex < values.length; partIndex += 1) {
      length += values[partIndex].length;
    }
    const lemma = partIndex - firstIndex === 1 ? lemmas[firstIndex] : null;
    const result = {tag: tags[partIndex - 1] ?? 'NOUN', lemma: typeof lemma === 'string' ? lemma : word};
    partIndex += punctuation ? 1 : 0;
    return result;
  });
}

function findOpenTag(word, statisticalTag) {
  if (/^\d/.test(word) || isNumberWord(word)) {
    return 'NUM';
  }
  if (/(clockwise|(up|down|in|out|for|back)wards?)$/.test(word)) {
    return 'ADV';
  }
  return NOUN_TAGS.includes(statisticalTag) || /^(top|bottom|front|side)$/.test(word) ? 'NOUN' : statisticalTag;
}

function inferForm(word, lemma) {
  if (word === lemma && !/[^e]ed$/.test(word)) {
    return 'base';
  }
  return word.endsWith('ing') ? 'gerund' : word.endsWith('s') ? 'present' : 'past';
}

/** Corrects the closed-class words that are also nouns or adjectives: "the can", "the inside", "the next bolt". */
function correctTag({word, tag, punctuation}, previous, next) {
  const isBeforeNominal = !punctuation && ['NOUN', 'ADJ', 'NUM'].includes(next?.tag);
  const isAfterDeterminer = /^(an?|the|my|your|our)$/.test(previous?.word) && !previous.punctuation;
  if (word === 'over' && /TO|NEG/.test(previous?.tag) && next?.form) {
    return 'ADV';
  }
  if (word === 'right' && previous?.tag === 'TO') {
    return 'NOUN';
  }
  if (isAfterDeterminer && ['AUX', 'ADP', 'ADV'].includes(tag) && !/ly$|^very$/.test(word)) {
    return isBeforeNominal ? 'ADJ' : 'NOUN';
  }
  if (/^(that|her)$/.test(word) && isBeforeNominal && previous?.word !== 'sure') {
    return 'DET';
  }
  const isAfterNominal = /DET|NOUN|ADP/.test(previous?.tag) && !previous.punctuation;
  const isHead = tag === 'ADJ' && isAfterNominal && !isBeforeNominal && next?.tag !== 'CCONJ' && next?.tag !== 'VERB';
  return isHead && !RESULT_ADJECTIVES.has(word) ? 'NOUN' : tag;
}

/** Adds `tag`, `lemma`, `stem` and `form` to the tokens of one sentence. */
export function tagTokens(tokens) {
  const results = runTagger(tokens);
  const taggedTokens = tokens.map((token, index) => {
    const {word} = token;
    const {tag: statisticalTag, lemma} = results[index];
    const tag = TAGS_BY_WORD.get(word) ?? findOpenTag(word, statisticalTag);
    const verb = findActionVerb(word);
    const form = verb?.form ?? (tag === 'VERB' || tag === 'AUX' ? inferForm(word, lemma) : null);
    return {
      ...token,
      tag,
      form,
      isTaggedVerb: tag === 'VERB',
      stem: getStem(word),
      lemma: verb?.base ?? (TAGS_BY_WORD.has(word) && tag !== 'AUX' ? word : lemma),
    };
  });
  return taggedTokens.map((token, index) => ({
    ...token,
    tag: correctTag(token, taggedTokens[index - 1], taggedTokens[index + 1]),
  }));
}
