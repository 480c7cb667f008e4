// Turns the evidence for one step into its completeness and facts, and decides whether a person must check it.
import {joinTokens} from '../language/tokens.js';
import {computeSigmoid, getMean} from '../statistics.js';

// Scores and margins are natural logarithms of odds.
// A remark counts as a claim or a refusal only if it is likelier about the step than about none.
const MIN_SAID_SCORE = 0;
const MIN_SEEN_MARGIN = 2.5;
const MIN_PARTIAL_PROBABILITY = 0.55;
// A verdict from the narration needs review below this estimated probability of being right.
const MIN_CERTAINTY = 0.84;
// People do more than they say. A step that is clearly seen is less likely to be partial than its words suggest.
const CLEAR_MATCH_PARTIAL_FACTOR = 0.3;
// A statement in the right place between other steps needs fewer matching words.
const SCORE_BONUS = 1;
const MIN_WORD_CONFIDENCE = 0.5;
const MAX_QUOTE_LENGTH = 200;

const COMPLETENESS_BY_CONFLICT = {
  action: 'missed',
  object: 'partly',
  quantity: 'partly',
  prohibition: 'partly',
  extent: 'partly',
};

function shortenText(text) {
  return text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH).replace(/\s\S*$/, '')} …` : text;
}

/** Joins statements as they were spoken. */
function formatQuote(statements) {
  const texts = statements.map(
    ({tokens, startsSentence}, index) => `${index > 0 && startsSentence ? '… ' : ''}${joinTokens(tokens)}`,
  );
  return shortenText(
    texts
      .join(' ')
      .replace(/^(and|but) /, '')
      .replace(/\bi\b/g, 'I'),
  );
}

/** The statements must be about this step, and no other alignment may be nearly as good. */
function estimateMatchProbability({margin}, {score}) {
  return computeSigmoid(Math.min(margin, score + SCORE_BONUS));
}

function judgeRefusal({location, speechMatch, visualMatch}) {
  const {refusal, refusalProbability, isRefusalAmbiguous} = speechMatch;
  return {
    completeness: 'missed',
    basis: 'declined',
    quote: formatQuote([refusal]),
    facts: [{code: 'declined', timeSec: refusal.startSec}, visualMatch?.isClear && {code: 'picture_disagrees'}],
    needsReview:
      isRefusalAmbiguous ||
      refusalProbability * estimateMatchProbability(location, speechMatch) < MIN_CERTAINTY ||
      Boolean(visualMatch?.isClear),
  };
}

/** Returns what keeps a claimed step from being done, or null. */
function findShortfall({conflict, refusedPart, missingPart}, partialProbability) {
  if (conflict && conflict.kind !== 'wording') {
    const code = conflict.kind === 'quantity' ? 'quantity_conflict' : 'term_conflict';
    const fact = {code, said: shortenText(conflict.said), expected: shortenText(conflict.expected)};
    return {completeness: COMPLETENESS_BY_CONFLICT[conflict.kind], fact};
  }
  if (refusedPart) {
    const fact = {code: 'part_declined', quote: formatQuote([refusedPart]), timeSec: refusedPart.tokens[0].startSec};
    return {completeness: 'partly', fact};
  }
  const fact = missingPart ? {code: 'part_missing', part: formatQuote([missingPart])} : {code: 'part_uncertain'};
  return partialProbability >= MIN_PARTIAL_PROBABILITY ? {completeness: 'partly', fact} : null;
}

function getClaimCode({visualMatch, isInReference}, {hasPicture}) {
  if (visualMatch?.isSeen) {
    return 'said_and_seen';
  }
  const unseenCode = isInReference ? 'said_not_seen' : 'said_without_reference';
  return hasPicture ? unseenCode : 'said';
}

function judgeClaim(evidence, sources) {
  const {location, speechMatch, visualMatch} = evidence;
  const {claims, conflict, refusalProbability} = speechMatch;
  const partialProbability = speechMatch.partialProbability * (visualMatch?.isClear ? CLEAR_MATCH_PARTIAL_FACTOR : 1);
  const shortfall = findShortfall(speechMatch, partialProbability);
  const isSeen = Boolean(visualMatch?.isSeen);
  const wordConfidence = getMean(claims.flatMap(({tokens}) => tokens.map(({confidence}) => confidence)));
  const isUnclear = conflict !== null || 1 - refusalProbability < MIN_CERTAINTY || wordConfidence < MIN_WORD_CONFIDENCE;
  const certainty =
    estimateMatchProbability(location, speechMatch) * (1 - refusalProbability) * (1 - partialProbability);
  return {
    completeness: shortfall?.completeness ?? 'done',
    basis: isSeen ? 'said_and_seen' : 'said_only',
    quote: formatQuote(claims),
    facts: [
      {code: getClaimCode(evidence, sources), timeSec: claims[0].startSec},
      shortfall ? shortfall.fact : isUnclear && {code: 'unclear_wording'},
    ],
    // Words alone do not show skill.
    needsReview: shortfall !== null || isUnclear || certainty < MIN_CERTAINTY || (sources.hasPicture && !isSeen),
  };
}

function judgeUnspoken({location, visualMatch, isInReference}, sources) {
  // A trainee who narrates the other steps and is silent on this one is credited only on a good match of the picture.
  if (visualMatch !== null && (visualMatch.isSeen || !sources.usesNarration)) {
    return {
      completeness: 'done',
      basis: 'seen_only',
      facts: [
        {code: visualMatch.isSeen ? 'seen' : 'weakly_seen', timeSec: location.startSec, endSec: location.endSec},
        sources.usesNarration && {code: 'not_said'},
      ],
      needsReview: !visualMatch.isSeen || location.margin < MIN_SEEN_MARGIN || sources.hasNarration,
    };
  }
  // The picture alone is weak evidence that something did not happen.
  const isCertain =
    location.startSec === null &&
    computeSigmoid(location.margin) >= MIN_CERTAINTY &&
    sources.usesNarration &&
    sources.usesPicture === sources.hasPicture;
  const code = sources.usesNarration || isInReference ? 'not_found' : 'not_checked';
  return {completeness: 'missed', basis: 'none', facts: [{code}], needsReview: !isCertain};
}

function judgeEvidence(evidence, sources) {
  const {refusal, refusedPart, claims, score} = evidence.speechMatch;
  if (refusal && !refusedPart) {
    return score >= MIN_SAID_SCORE ? judgeRefusal(evidence) : judgeUnspoken(evidence, sources);
  }
  if (refusal) {
    return judgeClaim({...evidence, speechMatch: {...evidence.speechMatch, claims: [refusal]}}, sources);
  }
  return claims.length > 0 && score >= MIN_SAID_SCORE
    ? judgeClaim(evidence, sources)
    : judgeUnspoken(evidence, sources);
}

/**
 * @param {import('./index.js').Evidence} evidence
 * @param {import('./screening.js').Sources} sources
 * @returns {{completeness: string, basis: string, quote: ?string, facts: object[], needsReview: boolean}}
 */
export function judgeStep(evidence, sources) {
  const {facts, needsReview, quote = null, ...judgement} = judgeEvidence(evidence, sources);
  const doubts = [
    evidence.speechMatch.isContradicted && {code: 'contradicted'},
    sources.hasOtherLanguage ? {code: 'other_language'} : sources.mayBeUnrelated && {code: 'possibly_unrelated'},
  ].filter(Boolean);
  return {
    ...judgement,
    quote,
    facts: [...facts.filter(Boolean), ...doubts],
    needsReview: needsReview || doubts.length > 0,
  };
}
