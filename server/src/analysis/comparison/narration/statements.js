import {getMean, getSum} from '../../statistics.js';
import {computeDotProduct} from '../../vectors.js';
import {splitClauses} from './clauses.js';
import {isDecline, isQuestion} from './declines.js';
import {areOpposites, compareTerms, getTermWeight, measureOverlap} from './terms.js';
import {createTopicVector} from '../../language/wordVectors.js';
import {scoreWorkTalk} from './workTalk.js';

/**
 * @typedef {import('./clauses.js').Clause & {stepScores: number[], isDecline: boolean}} Statement
 * A clause of the trainee. Per step, `stepScores` is the log odds that it is about that step rather than about none.
 */

// Weights of a log-linear model of which step a clause is about. benchmark/comparison.js measures a change.
const TERM_SCALE = 3.5;
const OPPOSITE_PENALTY = 1.2;
const TOPIC_SCALE = 4;
const LONG_STEP_PENALTY = 1;
const STEP_SIZE_SMOOTHING = 5;
// The share of clauses whose words point to the wrong step.
const MISLEADING_SHARE = 0.1;

// A refusal that names a step is about the work, although it reports no action.
const DECLINE_BONUS = 1;
const MIN_NAMING_MATCH = 0.7;

const MIN_CAUTION_OVERLAP = 0.7;

function matchProfile(term, profile) {
  return Math.max(0, ...[...profile.weightsByTerm].map(([stepTerm, weight]) => weight * compareTerms(term, stepTerm)));
}

/** A term counts for less the more steps it matches, and counts against a step whose title says the opposite. */
function scoreTerm(term, profiles) {
  const matches = profiles.map((profile) => matchProfile(term, profile));
  const scale = TERM_SCALE / Math.sqrt(Math.max(1, getSum(matches.map((match) => match ** 2))));
  return profiles.map(({weightsByTerm, titleTerms}, stepIndex) => {
    const match = getTermWeight(term) * matches[stepIndex];
    const isOpposite = !weightsByTerm.has(term) && titleTerms.some((titleTerm) => areOpposites(term, titleTerm));
    return {match, logit: scale * match - (isOpposite ? OPPOSITE_PENALTY : 0)};
  });
}

/** Returns, per step, the logarithm of how many times likelier it is than the average step. */
function contrastSteps(logits) {
  const maxLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - maxLogit));
  const meanWeight = getMean(weights);
  return weights.map((weight) => Math.log(MISLEADING_SHARE + ((1 - MISLEADING_SHARE) * weight) / meanWeight));
}

/** "Never touch the blade" repeats a caution of the SOP, and declines nothing. */
function repeatsCaution(clause, profiles) {
  return (
    !/\b(i|we) (am|are|did|have|will|forgot)\b/.test(clause.text) &&
    profiles.some(({negativeClauses}) =>
      negativeClauses.some(({terms}) => measureOverlap(clause.terms, terms) >= MIN_CAUTION_OVERLAP),
    )
  );
}

function createStatement(clause, {profiles, scoresByTerm, stepTopics, procedure}) {
  const sumTermScores = (key) =>
    profiles.map((_, stepIndex) => getSum(clause.terms.map((term) => scoresByTerm.get(term)[stepIndex][key])));
  const match = Math.max(...sumTermScores('match'));
  const topic = createTopicVector(clause.terms);
  const logits = sumTermScores('logit').map(
    (termLogit, stepIndex) =>
      termLogit +
      TOPIC_SCALE * computeDotProduct(topic, stepTopics[stepIndex]) -
      LONG_STEP_PENALTY * Math.log(STEP_SIZE_SMOOTHING + profiles[stepIndex].weightsByTerm.size),
  );
  const namesStep = match >= MIN_NAMING_MATCH;
  const declines =
    (isDecline(clause.text) || (namesStep && isQuestion(clause.text))) && !repeatsCaution(clause, profiles);
  const clauseScore = scoreWorkTalk(clause, match, procedure) + (declines && namesStep ? DECLINE_BONUS : 0);
  const stepContrasts = contrastSteps(logits).slice(0, -1);
  return {...clause, stepScores: stepContrasts.map((contrast) => clauseScore + contrast), isDecline: declines};
}

/**
 * @param {object[]} transcript Of the attempt.
 * @param {import('./stepProfiles.js').StepProfile[]} stepProfiles
 * @param {import('./stepProfiles.js').StepProfile} backgroundProfile It competes with the steps for each clause.
 * @returns {Statement[]}
 */
export function createStatements(transcript, stepProfiles, backgroundProfile) {
  const profiles = [...stepProfiles, backgroundProfile];
  const clauses = splitClauses(transcript).filter(({terms, text}) => terms.length > 0 || isDecline(text));
  const terms = new Set(clauses.flatMap((clause) => clause.terms));
  const procedureTerms = profiles.flatMap(({weightsByTerm}) => [...weightsByTerm.keys()]);
  const context = {
    procedure: {terms: new Set(procedureTerms), topic: createTopicVector(procedureTerms)},
    profiles,
    scoresByTerm: new Map([...terms].map((term) => [term, scoreTerm(term, profiles)])),
    stepTopics: profiles.map(({weightsByTerm}) => createTopicVector([...weightsByTerm.keys()])),
  };
  return clauses.map((clause) => createStatement(clause, context));
}
