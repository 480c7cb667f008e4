// The language layer: English narration or text, parsed once into sentences and clauses.
import {getMean} from '../statistics.js';
import {parseClauses} from './clauses.js';
import {joinCorrections, removeDisfluencies} from './disfluencies.js';
import {markPredicates} from './predicates.js';
import {classifySentences} from './sentenceKinds.js';
import {tagTokens} from './tagger.js';
import {joinTokens, tokenizeTranscript} from './tokens.js';

/**
 * @typedef {object} Sentence
 * @property {string} text Without disfluencies and final punctuation.
 * @property {number} startSec
 * @property {number} endSec
 * @property {number} confidence The recognizer's mean.
 * @property {Token[]} tokens
 * @property {Clause[]} clauses At least one.
 * @property {{instruction: number, tool: number, warning: number, description: number, chatter: number}} kinds
 *   Probabilities that add up to 1.
 */

function parseSentence(spokenTokens) {
  const tokens = markPredicates(removeDisfluencies(spokenTokens));
  return {
    text: joinTokens(tokens),
    startSec: spokenTokens[0].startSec,
    endSec: spokenTokens.at(-1).endSec,
    confidence: getMean(tokens.map(({confidence}) => confidence)),
    tokens,
    clauses: tokens.length > 0 ? parseClauses(tokens) : [],
  };
}

/**
 * @param {{startSec: number, endSec: number, text: string, words?: object[]}[]} transcript
 * @returns {Sentence[]}
 */
export function parseTranscript(transcript) {
  const sentences = joinCorrections(tokenizeTranscript(transcript).map(tagTokens)).map(parseSentence);
  return classifySentences(sentences.filter(({tokens}) => tokens.length > 0));
}

/** Parses written text, such as the title of a step. All times are 0. */
export function parseText(text) {
  return parseTranscript([{startSec: 0, endSec: 0, text}]);
}
