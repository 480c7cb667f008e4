import {computeLogit, getMean, getSum} from '../../statistics.js';
import {computeDotProduct, normalizeVector} from '../../vectors.js';
import {measureStepOrder} from './stepOrder.js';
import {GENERIC_TERMS, getTermWeight, isGenericTerm, isParticleTerm, matchTerm} from './terms.js';
import {createTopicVector} from '../../language/wordVectors.js';

// Weights of a logistic model, in the order of the features in `scoreRelevance`; the last is the bias.
// benchmark/comparison.js measures a change.
const WEIGHTS = [9.7, 17.4, 8, 3, -4.7, 4.3];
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
// Statements below these odds are small talk, which would dilute the topic.
const MIN_WORK_TALK_ODDS = 0.37;

const GENERIC_TOPIC = createTopicVector(GENERIC_TERMS);

const getSpecificity = (term) =>
  getTermWeight(term) ** RARITY_EXPONENT * (isGenericTerm(term) ? GENERIC_TERM_WEIGHT : 1);
const removeParticles = (terms) => terms.filter((term) => !isParticleTerm(term));
const isWorkTalk = ({stepScores}) => getMean(stepScores.map(Math.exp)) > MIN_WORK_TALK_ODDS;
const clampValue = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));
const listDistinct = (terms) => [...new Set(terms)];

/** Returns the share of `terms` that `otherTerms` match. A term that is repeated counts each time. */
function measureMatchedShare(terms, otherTerms) {
  const matchedWeight = getSum(terms.map((term) => getSpecificity(term) * matchTerm(term, otherTerms)));
  return matchedWeight / (WEIGHT_SMOOTHING + getSum(terms.map(getSpecificity)));
}

/** Returns the topic of `terms` without the component that all talk about manual work has. */
function createSpecificTopic(terms) {
  const topic = createTopicVector(terms);
  const genericShare = computeDotProduct(topic, GENERIC_TOPIC);
  return normalizeVector(topic.map((value, index) => value - genericShare * GENERIC_TOPIC[index]));
}

/**
 * Returns the log odds that a narration is about a procedure rather than about other work. A paraphrase may share few
 * words with the steps, but it has their topic, and the words that it does share come in their order.
 *
 * @param {import('./statements.js').Statement[]} statements
 * @param {import('./stepProfiles.js').StepProfile[]} profiles
 * @param {import('./stepProfiles.js').StepProfile} backgroundProfile
 */
export function scoreRelevance(statements, profiles, backgroundProfile) {
  const workStatements = statements.filter(isWorkTalk);
  if (workStatements.length === 0) {
    return -Infinity;
  }
  const spokenTerms = removeParticles(workStatements.flatMap(({terms}) => terms));
  const stepTerms = removeParticles(
    profiles.flatMap(({weightsByTerm, titleTerms}) => [...weightsByTerm.keys(), ...titleTerms]),
  );
  const spokenVocabulary = listDistinct(spokenTerms);
  const expertVocabulary = listDistinct([
    ...stepTerms,
    ...removeParticles([...backgroundProfile.weightsByTerm.keys()]),
  ]);
  return computeLogit(WEIGHTS, [
    measureMatchedShare(spokenTerms, expertVocabulary),
    measureMatchedShare(stepTerms, spokenVocabulary),
    computeDotProduct(createSpecificTopic(spokenVocabulary), createSpecificTopic(expertVocabulary)),
    clampValue(measureStepOrder(workStatements), -MAX_ORDER_SCORE, MAX_ORDER_SCORE),
    Math.log(clampValue(spokenVocabulary.length, MIN_VOCABULARY_SIZE, MAX_VOCABULARY_SIZE)),
  ]);
}
