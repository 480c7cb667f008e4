import {computeSigmoid} from '../../statistics.js';
import {findBest} from '../selection.js';
import {findConflict} from './conflicts.js';
import {assessCoverage} from './coverage.js';
import {scoreFeatures} from './model.js';
import {assessRefusal, isHarmless, listStepVerbs} from './refusals.js';
import {measureOverlap} from './terms.js';

const MIN_SUPPORT_SCORE = 0;
const MIN_PART_SCORE = -3;
const MIN_OUTLIER_SCORE = 3;
const MIN_OUTLIER_LEAD = 2;
const MIN_CORRECTION_OVERLAP = 0.5;
// Of a claim and a refusal, the one that names the step better wins. This weighs the title's words against the score.
const TITLE_OVERLAP_WEIGHT = 2;
const MIN_NAMING_OVERLAP = 0.4;
const MAX_QUOTED_COUNT = 3;
const NOT_DONE_MARKER = /negation|omission|failure|postponement/;

/**
 * @typedef {import('./statements.js').Statement} Statement
 *
 * @typedef {object} SpeechMatch What the trainee said about one step.
 * @property {number} score The highest log odds among the statements that one is about the step.
 * @property {Statement[]} claims The few statements that best describe doing it, in time order.
 * @property {?Statement} refusal A statement that says that it was not done.
 * @property {boolean} isRefusalAmbiguous Its sentence also names the step without any marker.
 * @property {number} refusalProbability Of the sentence that is likeliest to say so.
 * @property {?{tokens: object[]}} refusedPart Words that refuse one part, while another part is claimed.
 * @property {number} partialProbability
 * @property {?{tokens: object[]}} missingPart The part of the step that the claims match least.
 * @property {?import('./conflicts.js').Conflict} conflict
 * @property {boolean} isContradicted By a remark at another time.
 */

const listScopes = (statements) => statements.flatMap(({scopes}) => scopes);

/** Groups statements by sentence, and estimates for each sentence the probability that it refuses the step. */
function readSentences(allStatements, profile, model) {
  return [...new Set(allStatements.map(({context}) => context))].map((context) => {
    const statements = allStatements.filter((statement) => statement.context === context);
    const {focus, features} = assessRefusal(statements, profile) ?? {};
    const probability = focus ? computeSigmoid(scoreFeatures(model.refusal, features)) : 0;
    return {context, statements, focus, probability};
  });
}

/** False for "I don't open it", but true for "I open it with no trouble". */
function isAffirmed({tokens, clauses, markers}) {
  const verbIndex = tokens.indexOf(clauses.at(-1)?.action.token ?? tokens.at(-1));
  return !markers.some(({kind, token}) => /negation|omission/.test(kind) && tokens.indexOf(token) <= verbIndex);
}

function isClearlyAbout(stepScores, stepIndex) {
  const nextBestScore = Math.max(...stepScores.toSpliced(stepIndex, 1));
  return stepScores[stepIndex] >= Math.max(MIN_OUTLIER_SCORE, nextBestScore + MIN_OUTLIER_LEAD);
}

function namesStepPlainly({markers, terms}, {titleTerms}) {
  return markers.length === 0 && measureOverlap(titleTerms, terms) >= MIN_NAMING_OVERLAP;
}

const isRefusal = ({probability}) => probability > 0.5;

/** True for "I forgot the pin" followed by "putting the pin in now". */
function isCorrected(sentence, laterSentences, profile) {
  const laterTerms = laterSentences.filter((other) => !isRefusal(other)).flatMap(({focus}) => focus?.terms ?? []);
  const stepTerms = sentence.focus?.terms.filter((term) => profile.terms.includes(term)) ?? [];
  return measureOverlap(stepTerms, laterTerms) >= MIN_CORRECTION_OVERLAP;
}

/** Finds "I don't simmer it" in "I add the milk, but I don't simmer it": each names a verb that the other lacks. */
function findRefusedPart(scopes, profile) {
  const performedVerbs = scopes
    .filter(({markers}) => markers.length === 0)
    .flatMap((scope) => listStepVerbs(scope, profile));
  const refusesOtherVerb = (scope) =>
    /main|contrast/.test(scope.link) &&
    scope.markers.some(({kind}) => NOT_DONE_MARKER.test(kind)) &&
    !isHarmless(scope, profile) &&
    listStepVerbs(scope, profile).some((verb) => !performedVerbs.includes(verb));
  return (performedVerbs.length > 0 && scopes.find(refusesOtherVerb)) || null;
}

/**
 * @param {object} input
 * @param {Statement[]} input.statements Those in the step's segment.
 * @param {Statement[]} input.otherStatements All others.
 * @param {number} input.stepIndex
 * @param {import('./stepProfiles.js').StepProfile} input.profile
 * @param {import('./model.js').Model} input.model
 * @returns {SpeechMatch}
 */
export function createSpeechMatch({statements, otherStatements, stepIndex, profile, model}) {
  const getScore = (statement) => statement.stepScores[stepIndex];
  const score = Math.max(...statements.map(getScore));
  const selectFrom = (minScore) => statements.filter((statement) => getScore(statement) >= Math.min(minScore, score));
  const sentences = readSentences(selectFrom(MIN_SUPPORT_SCORE), profile, model).filter(
    (sentence, index, all) => !isRefusal(sentence) || !isCorrected(sentence, all.slice(index + 1), profile),
  );
  const listSentenceScopes = ({context}) => listScopes(statements.filter((other) => other.context === context));
  const claimSentences = sentences.filter((sentence) => !isRefusal(sentence));
  const [claims, refusals] = [claimSentences, sentences.filter(isRefusal)].map((items) =>
    items.flatMap((item) => item.statements),
  );
  const measureNaming = (item) =>
    getScore(item) + TITLE_OVERLAP_WEIGHT * measureOverlap(profile.titleTerms, item.terms);
  const refusal = refusals.find((item) => item === findBest([...refusals, ...claims], measureNaming)) ?? null;
  const bestClaims = claims.toSorted((first, second) => getScore(second) - getScore(first)).slice(0, MAX_QUOTED_COUNT);
  const outliers = otherStatements.filter(({stepScores}) => isClearlyAbout(stepScores, stepIndex));
  const isClaimed = claims.length > 0 && refusal === null;
  const {features, missingPart} = assessCoverage(selectFrom(MIN_PART_SCORE), profile);
  return {
    score,
    claims: claims.filter((claim) => bestClaims.includes(claim)),
    refusal,
    isRefusalAmbiguous: refusal?.context.some((scope) => namesStepPlainly(scope, profile)) ?? false,
    refusalProbability: Math.max(0, ...sentences.map(({probability}) => probability)),
    refusedPart: sentences.map((item) => findRefusedPart(listSentenceScopes(item), profile)).find(Boolean) ?? null,
    partialProbability: computeSigmoid(scoreFeatures(model.coverage, features)),
    missingPart,
    conflict: findConflict(claimSentences.flatMap(listSentenceScopes).filter(isAffirmed), profile),
    isContradicted: readSentences(outliers, profile, model).some((sentence) => isRefusal(sentence) === isClaimed),
  };
}
