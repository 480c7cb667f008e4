import {readWordList} from '../../language/wordLists.js';
import {getStem} from '../../language/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {computeDotProduct} from '../../vectors.js';
import {createTopicVector} from '../../language/wordVectors.js';

// Weights of a logistic model. benchmark/comparison.js measures a change.
const BASE_SCORE = -1.5;
const MATCH_WEIGHT = 2;
const MAX_MATCH = 1.2;
const REPORT_WEIGHT = 2;
const ACTION_WEIGHT = 0.3;
const SMALL_TALK_WEIGHT = -1.5;
const TOPIC_WEIGHT = 2.5;
const MAX_SCORE = 2.5;

const SMALL_TALK_TERMS = readWordList(new URL('wordLists/smallTalk.txt', import.meta.url)).map(getStem);
const SMALL_TALK_TOPIC = createTopicVector(SMALL_TALK_TERMS);
const LEAD_PATTERN = /^(?:(?:and|so|now|then|next|okay|just|i|we|am|are|have|will|going to) )*(\w+)/;

/** True for "I'm lifting it", "lifting it" and "I lifted it": the speaker reports an action of their own. */
function reportsAction(text) {
  const [opening, word] = text.match(LEAD_PATTERN) ?? ['', ''];
  return /(?<!th)ing$/.test(word) || (/\b(i|we)\b/.test(opening) && findActionVerb(word) !== null);
}

/**
 * Returns the log odds that a clause is about the work rather than small talk.
 *
 * @param {import('./clauses.js').Clause} clause
 * @param {number} match The weight of the words that the clause shares with its closest step.
 * @param {{terms: Set<string>, topic: Float32Array}} procedure
 */
export function scoreWorkTalk({text, terms, hasAction}, match, procedure) {
  const topic = createTopicVector(terms);
  const hasSmallTalk = terms.some((term) => SMALL_TALK_TERMS.includes(term) && !procedure.terms.has(term));
  const score =
    BASE_SCORE +
    MATCH_WEIGHT * Math.min(MAX_MATCH, match) +
    REPORT_WEIGHT * Number(reportsAction(text)) +
    ACTION_WEIGHT * Number(hasAction) +
    SMALL_TALK_WEIGHT * Number(hasSmallTalk) +
    TOPIC_WEIGHT * (computeDotProduct(topic, procedure.topic) - computeDotProduct(topic, SMALL_TALK_TOPIC));
  return Math.min(MAX_SCORE, score);
}
