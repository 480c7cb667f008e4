// Turns the evidence for one step into its completeness, and decides whether a person must check it.

// Margins and log odds are natural logarithms.
const MIN_SAID_MARGIN = 1.5;
const MIN_SEEN_MARGIN = 2.5;
const MIN_MISSED_MARGIN = 1.6;
const MIN_SAID_SCORE = 0.3;
const MIN_DECLINED_SCORE = 2;
const PARTLY_LOG_ODDS = -0.7;
const POSSIBLY_PARTLY_LOG_ODDS = -2.1;
// People do more than they say. A step that is clearly seen is less likely to be partial than its words suggest.
const CLEAR_MATCH_LOG_ODDS = -2;

function judgeDeclined({location, speechMatch, visualMatch}) {
  return {
    completeness: 'missed',
    basis: 'declined',
    needsReview:
      location.margin < MIN_SAID_MARGIN || speechMatch.score < MIN_DECLINED_SCORE || Boolean(visualMatch?.isClear),
  };
}

function judgeClaimed({location, speechMatch, coverage, visualMatch}, sources) {
  const partialLogOdds = coverage.partialLogOdds + (visualMatch?.isClear ? CLEAR_MATCH_LOG_ODDS : 0);
  const isPartial = speechMatch.decline !== null || partialLogOdds > PARTLY_LOG_ODDS;
  const isSeen = Boolean(visualMatch?.isSeen);
  const isCertain =
    location.margin >= MIN_SAID_MARGIN && speechMatch.decline === null && partialLogOdds <= POSSIBLY_PARTLY_LOG_ODDS;
  return {
    completeness: isPartial ? 'partly' : 'done',
    basis: isSeen ? 'said_and_seen' : 'said_only',
    needsReview: !isCertain || (sources.hasPicture && !isSeen),
  };
}

function judgeUnspoken({location, visualMatch}, sources) {
  // A trainee who narrates the other steps and is silent on this one is believed only on a good match of the picture.
  const isShown = visualMatch !== null && (visualMatch.isSeen || !sources.usesNarration);
  if (isShown) {
    const isCertain = visualMatch.isSeen && location.margin >= MIN_SEEN_MARGIN && !sources.hasNarration;
    return {completeness: 'done', basis: 'seen_only', needsReview: !isCertain};
  }
  // The picture alone is weak evidence that something did not happen.
  const isCertain =
    location.startSec === null &&
    location.margin >= MIN_MISSED_MARGIN &&
    sources.usesNarration &&
    sources.usesPicture === sources.hasPicture;
  return {completeness: 'missed', basis: 'none', needsReview: !isCertain};
}

function judgeEvidence(evidence, sources) {
  const {speechMatch} = evidence;
  if (speechMatch.isDeclined) {
    return judgeDeclined(evidence);
  }
  const isClaimed = speechMatch.claims.length > 0 && speechMatch.score >= MIN_SAID_SCORE;
  return isClaimed ? judgeClaimed(evidence, sources) : judgeUnspoken(evidence, sources);
}

/**
 * @param {import('./index.js').Evidence} evidence
 * @param {import('./index.js').Sources} sources
 * @returns {{completeness: string, basis: string, needsReview: boolean}}
 */
export function judgeStep(evidence, sources) {
  const judgement = judgeEvidence(evidence, sources);
  const {isDoubtful, valueMismatch} = evidence.speechMatch;
  const needsReview = judgement.needsReview || isDoubtful || valueMismatch !== null || sources.mayBeUnrelated;
  return {...judgement, needsReview};
}
