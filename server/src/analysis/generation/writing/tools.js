import {isToolList} from '../language/sentenceKinds.js';
import {isContentWord} from '../language/wordClasses.js';
import {NON_TOOLS, POSSIBLE_TOOLS, WORK_OBJECTS, TOOLS, isListed, getSingular} from '../lexicon.js';
import {isNumberWord} from '../transcript/numbers.js';
import {joinWords} from '../transcript/words.js';
import {capitalize, truncateText} from './prose.js';

const MAX_TOOL_COUNT = 30;
const MAX_TOOL_LENGTH = 80;
const MIN_UNLISTED_CONFIDENCE = 0.95;
const MIN_MODIFIER_CONFIDENCE = 0.6;
const INSTRUMENT_CUE =
  /\b(with|using|use|grab|grabbing|need|wear|wearing)( (a|an|the|my|your|our|some|this|these|two))?$/;
// After these words, even a noun that no list holds is a tool.
const STRONG_INSTRUMENT_CUE = /\b((using|use) (a|an|my|your|the)|with (my|your|our))$/;
const VAGUE_MODIFIERS =
  /^(clean|new|old|fresh|big|small|large|long|same|trusty|regular|normal|dry|damp|wet|proper|correct|handy|separate|heavy|sharp)$/;
const COMPOUND_MODIFIERS = /^(free|resistant|proof|nose|nosed|duty|head|slip)$/;

/** Lists the runs of content words in a sentence, each with the words before it. Verbs of actions are left out. */
function listNounPhrases({words, phrases}) {
  const verbWords = new Set(phrases.map((phrase) => phrase.verbWord));
  const isNounPart = (word) =>
    (isContentWord(word.text) || (word.text === 'can' && word === words.at(-1))) &&
    !isNumberWord(word.text) &&
    !verbWords.has(word);
  const nounPhrases = [];
  words.forEach((word, index) => {
    if (!isNounPart(word)) {
      return;
    }
    if (index === 0 || words[index - 1].punctuation || !isNounPart(words[index - 1])) {
      nounPhrases.push({words: [], context: joinWords(words.slice(Math.max(0, index - 2), index))});
    }
    nounPhrases.at(-1).words.push(word);
  });
  return nounPhrases;
}

function isKnownTool(words, index) {
  return (
    isListed(TOOLS, words[index].text) || isListed(TOOLS, joinWords(words.slice(Math.max(0, index - 1), index + 1)))
  );
}

/** Names a tool by its noun and the word before, unless that word is vague ("clean rag"), doubtful or another tool. */
function getToolName(words, index) {
  const modifier = words[index - 1];
  if (!modifier) {
    return words[index].text;
  }
  const isCompound = isListed(TOOLS, joinWords([modifier, words[index]]));
  const isInformative =
    !VAGUE_MODIFIERS.test(modifier.text) &&
    !isKnownTool(words, index - 1) &&
    modifier.confidence >= MIN_MODIFIER_CONFIDENCE;
  const modifierCount = COMPOUND_MODIFIERS.test(modifier.text) ? 2 : Number(isCompound || isInformative);
  return joinWords(words.slice(Math.max(0, index - modifierCount), index + 1));
}

function isCuedTool({words, context}, isInList) {
  const {text, confidence} = words.at(-1);
  if (isListed(POSSIBLE_TOOLS, text)) {
    return isInList || INSTRUMENT_CUE.test(context);
  }
  // Many tools are named after what they do: "with the pusher".
  const isAgentNoun = /...(er|or)s?$/.test(text) && !isListed(WORK_OBJECTS, text) && INSTRUMENT_CUE.test(context);
  const hasStrongCue =
    isAgentNoun || STRONG_INSTRUMENT_CUE.test(context) || (isInList && /\b(a|an|the|your|my|some|and)$/.test(context));
  return hasStrongCue && words.length <= 2 && confidence >= MIN_UNLISTED_CONFIDENCE && !isListed(NON_TOOLS, text);
}

function findTools(nounPhrase, isInList) {
  const {words} = nounPhrase;
  const knownIndexes = [...words.keys()].filter((index) => isKnownTool(words, index));
  const indexes =
    isCuedTool(nounPhrase, isInList) && !knownIndexes.includes(words.length - 1)
      ? [...knownIndexes, words.length - 1]
      : knownIndexes;
  return indexes.map((index) => getToolName(words, index));
}

/** Keeps one of the names that mean the same tool: "wrench" beside "torque wrench" adds nothing. */
function removeDuplicates(names) {
  const keys = names.map(getSingular);
  return names.filter(
    (_, index) => keys.indexOf(keys[index]) === index && !keys.some((key) => key.endsWith(` ${keys[index]}`)),
  );
}

/** Lists the tools that the narration names, in order of first mention. */
export function listTools(sentences) {
  const names = sentences.flatMap((sentence) => {
    const nounPhrases = listNounPhrases(sentence);
    const namesTool = nounPhrases.some(({words}) =>
      words.some(({text}, index) => isKnownTool(words, index) || isListed(POSSIBLE_TOOLS, text)),
    );
    return nounPhrases.flatMap((nounPhrase) => findTools(nounPhrase, namesTool && isToolList(sentence.text)));
  });
  return removeDuplicates(names)
    .slice(0, MAX_TOOL_COUNT)
    .map((name) => truncateText(capitalize(name), MAX_TOOL_LENGTH));
}
