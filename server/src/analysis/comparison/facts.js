const MAX_QUOTE_LENGTH = 200;

/** Joins clauses as they were spoken, cut to a readable length. */
export function formatQuote(clauses) {
  const text = clauses
    .map(({quote, startsSentence}, index) => (index > 0 && startsSentence ? `… ${quote}` : quote))
    .join(' ')
    .replace(/^and /, '')
    .replace(/\bi\b/g, 'I')
    .replace(/[.,;:]( …|$)/g, '$1');
  return text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, text.lastIndexOf(' ', MAX_QUOTE_LENGTH))} …` : text;
}

function listClaimFacts({basis, completeness}, {speechMatch, coverage, isInReference}, sources) {
  const {bestClaims, decline, valueMismatch, isDoubtful} = speechMatch;
  const unseenCode = isInReference ? 'said_not_seen' : 'said_without_reference';
  const saidCode = sources.hasPicture ? unseenCode : 'said';
  const missingFact = coverage.missingAction
    ? {code: 'part_missing', part: formatQuote([coverage.missingAction])}
    : {code: 'part_uncertain'};
  const isPartial = completeness === 'partly';
  return [
    {code: basis === 'said_and_seen' ? basis : saidCode, timeSec: bestClaims[0].startSec},
    isPartial &&
      (decline ? {code: 'part_declined', quote: formatQuote([decline]), timeSec: decline.startSec} : missingFact),
    isDoubtful && !isPartial && {code: 'unclear_wording'},
    valueMismatch && {code: 'quantity_conflict', said: valueMismatch.spoken, expected: valueMismatch.expected},
  ];
}

function listBasisFacts(judgement, evidence, sources) {
  const {location, speechMatch, visualMatch, isInReference} = evidence;
  switch (judgement.basis) {
    case 'declined':
      return [
        {code: 'declined', timeSec: speechMatch.decline.startSec},
        visualMatch?.isClear && {code: 'picture_disagrees'},
      ];
    case 'seen_only':
      return [
        {code: visualMatch.isSeen ? 'seen' : 'weakly_seen', timeSec: location.startSec, endSec: location.endSec},
        sources.hasNarration && {code: 'not_said'},
      ];
    case 'none':
      return [{code: sources.usesNarration || isInReference ? 'not_found' : 'not_checked'}];
    default:
      return listClaimFacts(judgement, evidence, sources);
  }
}

/** Takes the result and the arguments of `judgeStep`. */
export function listFacts(judgement, evidence, sources) {
  const warning = sources.mayBeUnrelated && {code: 'possibly_unrelated'};
  return [...listBasisFacts(judgement, evidence, sources), warning].filter(Boolean);
}
