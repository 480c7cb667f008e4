// The words that managers and trainees read. Each sentence reports evidence; none judges the quality of the work.

const MAX_QUOTE_LENGTH = 200;

function formatTime(timeSec) {
  const wholeSec = Math.floor(timeSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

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

function describeClaim({basis}, {speechMatch, visualMatch, isInReference}, sources) {
  const time = formatTime(speechMatch.bestClaims[0].startSec);
  if (basis === 'said_and_seen') {
    return `Described at ${time}, and the picture ${visualMatch.isClear ? 'matches' : 'resembles'} the expert’s.`;
  }
  if (!sources.hasPicture) {
    return `Described at ${time}.`;
  }
  const reason = isInReference
    ? 'the picture could not be matched to the expert’s'
    : 'this step has no part in the expert’s video to compare with';
  return `Said but not seen: described at ${time}, but ${reason}.`;
}

function describeShortfall({speechMatch: {decline}, coverage: {missingAction}}) {
  if (decline) {
    return `Also said “${formatQuote([decline])}” at ${formatTime(decline.startSec)}, so a part may have been left out.`;
  }
  return missingAction
    ? `Nothing that was heard matches “${formatQuote([missingAction])}”.`
    : 'The words may cover only a part of the step.';
}

function listClaimSentences(judgement, evidence, sources) {
  const {valueMismatch, isDoubtful} = evidence.speechMatch;
  const isPartial = judgement.completeness === 'partly';
  return [
    describeClaim(judgement, evidence, sources),
    isPartial && describeShortfall(evidence),
    isDoubtful && !isPartial && 'The words leave a doubt that it was done.',
    valueMismatch && `The number heard was ${valueMismatch.spoken}, where the step says ${valueMismatch.expected}.`,
  ];
}

function listDeclineSentences({speechMatch, visualMatch}) {
  return [
    `A remark at ${formatTime(speechMatch.decline.startSec)} suggests that this step was left out.`,
    visualMatch?.isClear && 'Yet the picture there looks like the expert’s.',
  ];
}

function describeVisualMatch({location, visualMatch}, sources) {
  const interval = `from ${formatTime(location.startSec)} to ${formatTime(location.endSec)}`;
  const picture = visualMatch.isSeen
    ? `The picture ${interval} looks like the expert’s for this step.`
    : `The picture ${interval} is only a weak match for this step.`;
  return sources.hasNarration ? `${picture} Nothing that was heard matches it.` : picture;
}

function describeAbsence({isInReference}, sources) {
  const wasPictureCompared = sources.usesPicture && isInReference;
  if (sources.usesNarration) {
    return wasPictureCompared
      ? 'Nothing that was heard matches this step, and no part of the video was matched to it.'
      : 'Nothing that was heard matches this step.';
  }
  return wasPictureCompared
    ? 'No part of the video was matched to this step.'
    : 'This step could not be checked: nothing that was heard matches it, and it has no part in the expert’s video.';
}

function listSentences(judgement, evidence, sources) {
  switch (judgement.basis) {
    case 'declined':
      return listDeclineSentences(evidence);
    case 'seen_only':
      return [describeVisualMatch(evidence, sources)];
    case 'none':
      return [describeAbsence(evidence, sources)];
    default:
      return listClaimSentences(judgement, evidence, sources);
  }
}

/** Takes the result and the arguments of `judgeStep`. The comment omits `evidence.quote`, which is shown beside it. */
export function writeComment(judgement, evidence, sources) {
  const warning = sources.mayBeUnrelated && 'Check that this video shows the right procedure.';
  return [...listSentences(judgement, evidence, sources), warning].filter(Boolean).join(' ');
}
