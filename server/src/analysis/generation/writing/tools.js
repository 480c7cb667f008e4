import {findActionVerb} from '../../text/verbs.js';
import {isToolList} from '../language/sentenceKinds.js';
import {isContentWord} from '../language/wordClasses.js';
import {DETERMINERS, NON_TOOLS, POSSIBLE_TOOLS, TOOLS} from '../lexicon.js';
import {isNumberWord} from '../transcript/numbers.js';
import {joinWords} from '../transcript/words.js';
import {capitalize} from './prose.js';

const MAX_TOOL_COUNT = 30;
const INSTRUMENT_CUE =
  /\b(with|using|use|grab|grabbing|need|wear|wearing)( (a|an|the|my|your|our|some|this|these|two))?$/;
const VAGUE_MODIFIERS =
  /^(clean|new|old|fresh|big|small|large|long|same|trusty|regular|normal|dry|damp|wet|spare|second|proper|correct|handy|pair)$/;

function getSingular(text) {
  return text
    .replace(/knives$/, 'knife')
    .replace(/(ch|sh|x)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

const isListed = (list, text) => list.has(text) || list.has(getSingular(text));

/** Lists the runs of content words in a sentence, each with the words before it. Verbs of actions are left out. */
function listNounPhrases({words, phrases}) {
  const verbSecs = new Set(phrases.filter((phrase) => phrase.form !== 'implied').map((phrase) => phrase.startSec));
  const isNounPart = (word) =>
    isContentWord(word.text) && !isNumberWord(word.text) && !(verbSecs.has(word.startSec) && findActionVerb(word.text));
  const nounPhrases = [];
  words.forEach((word, index) => {
    if (!isNounPart(word)) {
      return;
    }
    if (index === 0 || words[index - 1].punctuation || !isNounPart(words[index - 1])) {
      nounPhrases.push({texts: [], context: joinWords(words.slice(Math.max(0, index - 2), index))});
    }
    nounPhrases.at(-1).texts.push(word.text);
  });
  return nounPhrases;
}

/** Names a tool by its noun and the word before, unless that word is vague ("clean rag") or another tool. */
function getToolName(texts, index) {
  const modifier = texts[index - 1];
  const isCompound = modifier && isListed(TOOLS, `${modifier} ${texts[index]}`);
  const isInformative = modifier && !VAGUE_MODIFIERS.test(modifier) && !isListed(TOOLS, modifier);
  return isCompound || isInformative ? `${modifier} ${texts[index]}` : texts[index];
}

function findTools({texts, context}, isInList) {
  const isToolAt = (index) =>
    isListed(TOOLS, texts[index]) || isListed(TOOLS, texts.slice(Math.max(0, index - 1), index + 1).join(' '));
  const hasCue = isInList || INSTRUMENT_CUE.test(context);
  const lastIndex = texts.length - 1;
  const isCuedTool =
    isListed(POSSIBLE_TOOLS, texts[lastIndex]) ||
    (isInList && DETERMINERS.has(context.split(' ').at(-1)) && !isListed(NON_TOOLS, texts[lastIndex]));
  const indexes = [...texts.keys()].filter((index) => isToolAt(index) || (index === lastIndex && hasCue && isCuedTool));
  return indexes
    .filter((index) => !indexes.includes(index + 1) || texts[index].endsWith('s'))
    .map((index) => getToolName(texts, index));
}

/** Keeps the first of names that mean the same tool: "wrench" after "torque wrench" adds nothing. */
function removeRepeats(names) {
  const keys = names.map(getSingular);
  return names.filter(
    (_, index) => keys.indexOf(keys[index]) === index && !keys.some((key) => key.endsWith(` ${keys[index]}`)),
  );
}

/** Lists the tools that the narration names, in order of first mention. */
export function listTools(sentences) {
  const names = sentences.flatMap((sentence) => {
    const isInList = isToolList(sentence.text);
    return listNounPhrases(sentence).flatMap((nounPhrase) => findTools(nounPhrase, isInList));
  });
  return removeRepeats(names).slice(0, MAX_TOOL_COUNT).map(capitalize);
}
