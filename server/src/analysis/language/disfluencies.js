import {joinWords} from './tokens.js';

const FILLER = /^(u+[mh]+|erm?|ah|hmm+|you know(?! (how|what|where|when|that|if|it|the)\b)|(kind|sort) of)( |$)/;
const EDITING_TERM = /^((no |oh )?sorry|no wait|i meant?|or rather|(actually |no )?make that|correction)( |$)/;
const NUMBER_CORRECTION = /^((no|oh|sorry|wait|actually) )*(sorry|no wait|i meant?|make that|correction)$/;
const MAX_REPAIR_WORD_COUNT = 4;
const MAX_REPEAT_WORD_COUNT = 3;

/** Returns how many of the tokens from `index` on match `pattern`. */
function countMatchingTokens(pattern, tokens, index) {
  const [match] = joinWords(tokens.slice(index, index + 3)).match(pattern) ?? [];
  return match ? match.trim().split(' ').length : 0;
}

/** Returns how many of the last `fluentTokens` the speaker says again at `index`. A number may repeat: "one one". */
function countRepeatedTokens(fluentTokens, tokens, index) {
  for (let count = Math.min(MAX_REPEAT_WORD_COUNT, fluentTokens.length); count > 0; count -= 1) {
    const repeat = tokens.slice(index, index + count);
    const isFunctionWords = repeat.every(({tag}) => ['DET', 'PRON', 'AUX', 'CCONJ', 'TO'].includes(tag));
    if (isFunctionWords && joinWords(repeat) === joinWords(fluentTokens.slice(-count))) {
      return count;
    }
  }
  return 0;
}

/** Returns the index in `fluentTokens` of the words that `repair` replaces, or -1: "to 50, sorry, 40" replaces "50". */
function findRepairedIndex(fluentTokens, [repair, next]) {
  // The tagger takes many verbs for nouns, so a determiner decides: "lift the lid, I mean slide the lid".
  const isVerb = repair?.form && next?.tag === 'DET';
  const isSameClass = ({tag, form}, index) =>
    isVerb ? form && fluentTokens[index - 1]?.tag !== 'DET' : tag === repair?.tag;
  const isRecent = (index) => index >= fluentTokens.length - MAX_REPAIR_WORD_COUNT;
  let index = fluentTokens.findLastIndex((token, tokenIndex) => isSameClass(token, tokenIndex) && isRecent(tokenIndex));
  while (repair?.tag === 'NUM' && fluentTokens[index - 1]?.tag === 'NUM') {
    index -= 1;
  }
  return repair?.tag === 'PRON' ? -1 : index;
}

/** Joins a sentence that corrects a number to the one before it: "Tighten it to 30. Sorry, I meant 40." */
export function joinCorrections(sentences) {
  const joined = [];
  for (const tokens of sentences) {
    const numberIndex = tokens.findIndex(({tag}) => tag === 'NUM');
    const isCorrection = numberIndex > 0 && NUMBER_CORRECTION.test(joinWords(tokens.slice(0, numberIndex)));
    const hasNumber = joined
      .at(-1)
      ?.slice(-MAX_REPAIR_WORD_COUNT)
      .some(({tag}) => tag === 'NUM');
    joined.push(isCorrection && hasNumber ? [...joined.pop(), ...tokens] : tokens);
  }
  return joined;
}

/** Removes fillers, repeated function words, and words that the speaker corrects. */
export function removeDisfluencies(tokens) {
  let fluentTokens = [];
  for (let index = 0; index < tokens.length;) {
    const isNounPhrase = /^(kind|sort)$/.test(tokens[index].word) && /DET|ADJ/.test(fluentTokens.at(-1)?.tag);
    const fillerCount = isNounPhrase ? 0 : countMatchingTokens(FILLER, tokens, index);
    const isInterjectedNo =
      tokens[index].word === 'no' && tokens[index].punctuation && fluentTokens.at(-1)?.punctuation;
    const editingCount = countMatchingTokens(EDITING_TERM, tokens, index) || (isInterjectedNo ? 1 : 0);
    const isRepair =
      editingCount > 0 &&
      (tokens[index + editingCount - 1].word !== 'that' || tokens[index + editingCount]?.tag === 'NUM');
    const repairedIndex = isRepair ? findRepairedIndex(fluentTokens, tokens.slice(index + editingCount)) : -1;
    if (fillerCount > 0) {
      index += fillerCount;
    } else if (repairedIndex >= 0) {
      fluentTokens = fluentTokens.slice(0, repairedIndex);
      index += editingCount;
    } else {
      fluentTokens.length -= countRepeatedTokens(fluentTokens, tokens, index);
      fluentTokens.push(tokens[index]);
      index += 1;
    }
  }
  return fluentTokens;
}
