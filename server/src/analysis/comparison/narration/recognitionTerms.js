import {parseText} from '../../language/index.js';
import {isUnitWord} from '../../language/quantities.js';
import {isStopWord} from '../../language/words.js';
import {getRarity} from '../../language/wordVectors.js';
import {getTokenStem} from './terms.js';

const MAX_TERM_COUNT = 20;
// The recognizer knows everyday nouns without help.
const MIN_RARITY = 0.95;

const isJargon = (token, index, tokens) =>
  tokens[index - 1]?.tag !== 'NUM' &&
  token.tag === 'NOUN' &&
  !isStopWord(token.word) &&
  !isUnitWord(token.word) &&
  !/\d/.test(token.word) &&
  getRarity(getTokenStem(token)) >= MIN_RARITY;

/**
 * Lists the rare nouns of an SOP, to prompt the recognition of a trainee's speech. A prompt makes its words likelier to
 * be heard, so it must hold nothing that a verdict tests: no action, no value and, by sorting, no order of steps.
 *
 * @param {{title: string, detail?: string}[]} steps
 * @param {string[]} [tools]
 * @returns {string[]} Single words, in alphabetical order. If there are too many, those of titles and tools stay.
 */
export function listRecognitionTerms(steps, tools = []) {
  const texts = [
    ...steps.map(({title}) => title),
    ...tools.map((tool) => `the ${tool}`),
    ...steps.map(({detail}) => detail ?? ''),
  ];
  const tokens = texts.flatMap(parseText).flatMap((sentence) => sentence.tokens.filter(isJargon));
  const wordsByStem = new Map(tokens.map((token) => [getTokenStem(token), token.word]));
  return [...wordsByStem.values()].slice(0, MAX_TERM_COUNT).sort();
}
