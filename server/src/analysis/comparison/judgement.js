// Turns the evidence for one step into its completeness, and decides whether a person must check it.

// Margins and log odds are natural logarithms.
const MIN_SAID_MARGIN = 1.5;
const MIN_SEEN_MARGIN = 2.5;
const MIN_MISSED_MARGIN = 2;
const MIN_SAID_SCORE = 0.3;
const MIN_DECLINED_SCORE = 2;
const PARTLY_LOG_ODDS = -0.7;
const POSSIBLY_PARTLY_LOG_ODDS = -2;
// People do more than they say. A step that is clearly seen is less likely to be partial than its words suggest.
const CLEAR_SIGHTING_LOG_ODDS = -2;

function judgeDeclined({location, account, sighting}) {
  return {
    completeness: 'missed',
    basis: 'declined',
    needsReview: location.margin < MIN_SAID_MARGIN || account.score < MIN_DECLINED_SCORE || Boolean(sighting?.isClear),
  };
}

function judgeClaimed({location, account, coverage, sighting}, sources) {
  const partialLogOdds = coverage.partialLogOdds + (sighting?.isClear ? CLEAR_SIGHTING_LOG_ODDS : 0);
  const isPartial = account.decline !== null || partialLogOdds > PARTLY_LOG_ODDS;
  const isSeen = Boolean(sighting?.isSeen);
  const isCertain = location.margin >= MIN_SAID_MARGIN && !isPartial && partialLogOdds <= POSSIBLY_PARTLY_LOG_ODDS;
  return {
    completeness: isPartial ? 'partly' : 'done',
    basis: isSeen ? 'said_and_seen' : 'said_only',
    needsReview: !isCertain || (sources.hasPicture && !isSeen),
  };
}

function judgeUnspoken({location, sighting}, sources) {
  // A trainee who narrates the other steps and is silent on this one is believed only on a good match of the picture.
  const isShown = sighting !== null && (sighting.isSeen || !sources.usesNarration);
  if (isShown) {
    const isCertain = sighting.isSeen && location.margin >= MIN_SEEN_MARGIN && !sources.hasNarration;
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
  const {account} = evidence;
  if (account.isDeclined) {
    return judgeDeclined(evidence);
  }
  const isClaimed = account.claims.length > 0 && account.score >= MIN_SAID_SCORE;
  return isClaimed ? judgeClaimed(evidence, sources) : judgeUnspoken(evidence, sources);
}

/**
 * @param {import('./index.js').Evidence} evidence
 * @param {import('./index.js').Sources} sources
 * @returns {{completeness: string, basis: string, needsReview: boolean}}
 */
export function judgeStep(evidence, sources) {
  const judgement = judgeEvidence(evidence, sources);
  const {isDoubtful, valueMismatch} = evidence.account;
  return {...judgement, needsReview: judgement.needsReview || isDoubtful || valueMismatch !== null};
}
