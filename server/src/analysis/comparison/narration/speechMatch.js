import {computeSigmoid} from '../../statistics.js';
import {findBest} from '../selection.js';
import {findConflict} from './conflicts.js';
import {assessCoverage} from './coverage.js';
import {scoreFeatures} from './model.js';
import {assessRefusal, isHarmless, listStepVerbs} from './refusals.js';
import {measureOverlap} from './terms.js';

const MIN_SUPPORT_SCORE = 0;
const MIN_PART_SCORE = -1;
const MIN_OUTLIER_SCORE = 3;
const MIN_CORRECTION_OVERLAP = 0.5;
const MAX_QUOTED_COUNT = 3;
const NOT_DONE_MARKER = /negation|omission|failure|postponement/;

/**
 * @typedef {import('./statements.js').Statement} Statement
 *
 * @typedef {object} SpeechMatch What the trainee said about one step.
 * @property {number} score The highest log odds among the statements that one is about the step.
 * @property {Statement[]} claims The few statements that best describe doing it, in time order.
 * @property {?Statement} refusal A statement that says that it was not done.
 * @property {number} refusalProbability Of the sentence that is likeliest to say so.
 * @property {?{tokens: object[]}} refusedPart Words that refuse one part, while another part is claimed.
 * @property {number} partialProbability
 * @property {?{tokens: object[]}} missingPart The part of the step that the claims match least.
 * @property {?import('./conflicts.js').Conflict} conflict
 * @property {boolean} isContradicted By a remark at another time.
 */

const listScopes = (statements) => statements.flatMap(({scopes}) => scopes);
const hasMarker = ({markers}, pattern) => markers.some(({kind}) => pattern.test(kind));

/** Reads the statements of one sentence. */
function readSentence(statements, profile, model) {
  const {focus, features} = assessRefusal(statements, profile) ?? {};
  return {statements, focus, probability: focus ? computeSigmoid(scoreFeatures(model.refusal, features)) : 0};
}

function readSentences(statements, profile, model) {
  const contexts = [...new Set(statements.map(({context}) => context))];
  const listMembers = (context) => statements.filter((statement) => statement.context === context);
  return contexts.map((context) => readSentence(listMembers(context), profile, model));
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
    hasMarker(scope, NOT_DONE_MARKER) &&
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
  const relevant = statements.filter((statement) => getScore(statement) >= Math.min(MIN_SUPPORT_SCORE, score));
  const sentences = readSentences(relevant, profile, model).filter(
    (sentence, index, all) => !isCorrected(sentence, all.slice(index + 1), profile) || !isRefusal(sentence),
  );
  const refusals = sentences.filter(isRefusal).flatMap((sentence) => sentence.statements);
  const claims = sentences.filter((sentence) => !isRefusal(sentence)).flatMap((sentence) => sentence.statements);
  const measureNaming = (items) =>
    Math.max(...items.map((item) => getScore(item) + 2 * measureOverlap(profile.titleTerms, item.terms)));
  const isRefused = refusals.length > 0 && measureNaming(refusals) >= measureNaming(claims);
  const bestClaims = claims.toSorted((first, second) => getScore(second) - getScore(first)).slice(0, MAX_QUOTED_COUNT);
  const contextScopes = listScopes(statements.filter(({context}) => claims.some((claim) => claim.context === context)));
  const affirmedScopes = contextScopes.filter((scope) => !hasMarker(scope, /negation|omission/));
  const outliers = otherStatements.filter(
    (other) => getScore(other) >= Math.max(MIN_OUTLIER_SCORE, ...other.stepScores),
  );
  const {features, missingPart} = assessCoverage(
    statements.filter((statement) => getScore(statement) >= Math.min(MIN_PART_SCORE, score)),
    profile,
  );
  return {
    score,
    claims: claims.filter((claim) => bestClaims.includes(claim)),
    refusal: isRefused ? findBest(refusals, getScore) : null,
    refusalProbability: Math.max(0, ...sentences.map(({probability}) => probability)),
    refusedPart:
      sentences
        .map((sentence) =>
          findRefusedPart(
            listScopes(statements.filter(({context}) => context === sentence.statements[0].context)),
            profile,
          ),
        )
        .find(Boolean) ?? null,
    partialProbability: computeSigmoid(scoreFeatures(model.coverage, features)),
    missingPart,
    conflict: findConflict(affirmedScopes, profile),
    isContradicted: readSentences(outliers, profile, model).some(
      (sentence) => isRefusal(sentence) === (claims.length > 0 && !isRefused),
    ),
  };
}
