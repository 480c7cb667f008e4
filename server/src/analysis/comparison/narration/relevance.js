// Whether a narration is about a procedure rather than about other work. A paraphrase may share few words with the
// steps, but it has their topic, and the words that it does share come in their order.
import {GENERIC_STEMS} from '../../language/relations.js';
import {findActionVerb} from '../../language/verbs.js';
import {createTopicVector} from '../../language/wordVectors.js';
import {getSum} from '../../statistics.js';
import {computeDotProduct, normalizeVector} from '../../vectors.js';
import {scoreFeatures} from './model.js';
import {measureStepOrder} from './stepOrder.js';
import {getTermWeight, isParticle, matchTerm} from './terms.js';

// Everyday words occur in every trade, so rare ones count for much more.
const RARITY_EXPONENT = 3;
// All trades lift, turn and wipe. They differ in what they handle.
const GENERIC_TERM_WEIGHT = 0.4;
// Order alone must not decide: other work can have the same outline, and a trainee can get the order wrong.
const MAX_ORDER_SCORE = 0.8;
// A longer narration matches more words by chance. Outside these sizes the effect is taken as constant.
const MIN_VOCABULARY_SIZE = 26;
const MAX_VOCABULARY_SIZE = 100;
// Keeps one shared word in a very short narration from counting as a full match.
const WEIGHT_SMOOTHING = 1;
// Statements below this probability are small talk, which would dilute the topic.
const MIN_WORK_PROBABILITY = 0.2;

const GENERIC_TOPIC = createTopicVector([...GENERIC_STEMS]);

const isGeneric = (term) => GENERIC_STEMS.has(term) || findActionVerb(term) !== null;
const getSpecificity = (term) => getTermWeight(term) ** RARITY_EXPONENT * (isGeneric(term) ? GENERIC_TERM_WEIGHT : 1);
const listContentTerms = (items) => items.flatMap(({terms}) => terms).filter((term) => !isParticle(term));
const clampValue = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

/** Returns the share of `terms` that `otherTerms` match. A term that is repeated counts each time. */
function measureMatchedShare(terms, otherTerms) {
  const matchedWeight = getSum(terms.map((term) => getSpecificity(term) * matchTerm(term, otherTerms) ** 2));
  return matchedWeight / (WEIGHT_SMOOTHING + getSum(terms.map(getSpecificity)));
}

/** Returns the topic of `terms` without the component that all talk about manual work has. */
function createSpecificTopic(terms) {
  const topic = createTopicVector(terms);
  const genericShare = computeDotProduct(topic, GENERIC_TOPIC);
  return normalizeVector(topic.map((value, index) => value - genericShare * GENERIC_TOPIC[index]));
}

/**
 * @param {import('./statements.js').Statement[]} statements With `stepScores`.
 * @returns {?import('./model.js').Features} Null if no statement is about work.
 */
export function listRelevanceFeatures(statements, {profiles, background}) {
  const workStatements = statements.filter(({workProbability}) => workProbability > MIN_WORK_PROBABILITY);
  if (workStatements.length === 0) {
    return null;
  }
  const spokenTerms = listContentTerms(workStatements);
  const spokenVocabulary = [...new Set(spokenTerms)];
  const expertVocabulary = [...new Set(listContentTerms([...profiles, background]))];
  const stepTerms = listContentTerms(profiles.map(({terms, titleTerms}) => ({terms: [...terms, ...titleTerms]})));
  return {
    bias: 1,
    spokenShare: measureMatchedShare(spokenTerms, expertVocabulary),
    stepShare: measureMatchedShare(stepTerms, spokenVocabulary),
    topic: computeDotProduct(createSpecificTopic(spokenVocabulary), createSpecificTopic(expertVocabulary)),
    order: clampValue(measureStepOrder(workStatements), -MAX_ORDER_SCORE, MAX_ORDER_SCORE),
    size: Math.log(clampValue(spokenVocabulary.length, MIN_VOCABULARY_SIZE, MAX_VOCABULARY_SIZE) / MIN_VOCABULARY_SIZE),
  };
}

/** Returns the log odds that `statements` are about `procedure`. */
export function scoreRelevance(statements, procedure, model) {
  const features = listRelevanceFeatures(statements, procedure);
  return features ? scoreFeatures(model.relevance, features) : -Infinity;
}
