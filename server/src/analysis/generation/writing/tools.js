import {isListed} from '../../language/lexicon.js';
import {isNominal} from '../../language/phrases.js';
import {isPlural} from '../../language/predicates.js';
import {isUnitWord} from '../../language/quantities.js';
import {joinWords} from '../../language/tokens.js';
import {getContentStems} from '../../language/words.js';
import {MAX_LENGTHS, MAX_TOOL_COUNT} from '../../validation.js';
import {isObscene, writePhrase} from './text.js';

const MIN_CONFIDENCE = 0.3;
const MAX_MODIFIER_COUNT = 4;
const MIN_TOOL_SENTENCE_PROBABILITY = 0.4;
const MAX_CHATTER_PROBABILITY = 0.6;
const INSTRUMENT_CUE = /^(with|use|using|used|grab|need|wear)$/;
const INCIDENTAL_ADJECTIVE =
  /^(new|old|clean|fresh|good|nice|little|same|other|own|simple|regular|separate|damp|dry|wet|first|second|real|trusty)$/;

/** Accepts "9/16", "8mm" and "half-inch", but no count and no misheard unit. */
const isSizeWord = (word) => /\d[./]\d/.test(word) || isUnitWord(word.replace(/^(\d+|[a-z]+-)-?/, ''));

/** Returns the tool's name that ends at `index`, with its size and type: "9/16 inch Allen wrench". */
function takeToolName(tokens, index) {
  const isModifier = (modifierIndex) => {
    const [token, next] = tokens.slice(modifierIndex);
    const isSize = token.tag === 'NUM' && (isSizeWord(token.word) || isUnitWord(next.word));
    const isType =
      /NOUN|ADJ/.test(token.tag) &&
      !INCIDENTAL_ADJECTIVE.test(token.word) &&
      !(modifierIndex < index - 1 && isListed('tools', tokens, modifierIndex));
    return !token.punctuation && token.confidence >= MIN_CONFIDENCE && !isObscene(token) && (isSize || isType);
  };
  let startIndex = index;
  while (startIndex > Math.max(0, index - MAX_MODIFIER_COUNT) && isModifier(startIndex - 1)) {
    startIndex -= 1;
  }
  return {name: tokens.slice(startIndex, index + 1), startIndex};
}

/** Returns the word that governs the noun phrase at `startIndex`, past determiners and the earlier items of a list. */
function findCue(tokens, startIndex) {
  return tokens.slice(0, startIndex).findLast(({tag, word}) => !/DET|ADJ|NUM|NOUN|CCONJ/.test(tag) && word !== 'of');
}

/** Tells whether the noun at `index` ends a name, unlike "drill" in "drill bit", "spoon of oil" or "drill's chuck". */
function isNameEnd(tokens, index) {
  const [token, next, afterNext] = tokens.slice(index);
  const isModifier =
    next?.tag === 'NOUN' &&
    !isPlural(token) &&
    !(afterNext && isListed('tools', tokens, index) && isNominal(afterNext));
  return !token.word.endsWith("'s") && (token.punctuation !== '' || !(isModifier || next?.word === 'of'));
}

function listClauseTools(clause, {kinds, titleStems}) {
  const {tokens, polarity, subject} = clause;
  if (polarity !== 'positive' || /^(people|folks|they)$/.test(subject[0]?.word)) {
    return [];
  }
  return tokens.flatMap((token, index) => {
    const {name, startIndex} = takeToolName(tokens, index);
    const hasCue =
      INSTRUMENT_CUE.test(findCue(tokens, startIndex)?.word) || kinds.tool >= MIN_TOOL_SENTENCE_PROBABILITY;
    // What the title names is worked on: the pump of "Disassemble the pump".
    const isPossibleTool = hasCue && isListed('possibleTools', tokens, index) && !titleStems.includes(token.stem);
    const isTool = isPossibleTool || isListed('tools', tokens, index);
    return isTool && isNameEnd(tokens, index) && token.confidence >= MIN_CONFIDENCE ? [name] : [];
  });
}

/** Lists the tools that the speaker names, in order of mention, each once and by its fullest name. */
export function listTools(passages, title) {
  const titleStems = getContentStems(title);
  const names = passages
    .filter(({kinds}) => kinds.chatter < MAX_CHATTER_PROBABILITY)
    .flatMap(({clauses, kinds}) => clauses.flatMap((clause) => listClauseTools(clause, {kinds, titleStems})));
  const isPartOf = (name, other) => name.every(({stem}) => other.some((token) => token.stem === stem));
  const isRedundant = (name, index) =>
    names.some((other, otherIndex) => isPartOf(name, other) && (other.length > name.length || otherIndex < index));
  return names
    .filter((name, index) => !isRedundant(name, index) && joinWords(name).length <= MAX_LENGTHS.tool / 2)
    .map(writePhrase)
    .slice(0, MAX_TOOL_COUNT);
}
