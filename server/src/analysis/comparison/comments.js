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

const describeSpeech = (clauses) => `“${formatQuote(clauses)}” at ${formatTime(clauses[0].startSec)}`;

function describeClaim({basis}, {account, sighting, isInReference}, sources) {
  const speech = describeSpeech(account.bestClaims);
  if (basis === 'said_and_seen') {
    return `Said ${speech}, and the picture ${sighting.isClear ? 'matches' : 'resembles'} the expert’s.`;
  }
  if (!sources.hasPicture) {
    return `Said ${speech}.`;
  }
  const reason = isInReference
    ? 'The picture could not be matched to the expert’s.'
    : 'This step has no part in the expert’s video to compare with.';
  return `Said but not seen: ${speech}. ${reason}`;
}

function describeShortfall({account, coverage}) {
  if (account.decline) {
    return `Also said ${describeSpeech([account.decline])}, so a part may have been left out.`;
  }
  return coverage.missingAction
    ? `Did not mention “${formatQuote([coverage.missingAction])}”.`
    : 'The words cover only a part of the step.';
}

function describeSighting({location, sighting}, sources) {
  const interval = `from ${formatTime(location.startSec)} to ${formatTime(location.endSec)}`;
  const picture = sighting.isSeen
    ? `The picture ${interval} looks like the expert’s for this step.`
    : `The picture ${interval} is only a weak match for this step.`;
  return sources.hasNarration ? `${picture} Nothing was heard about it.` : picture;
}

function describeAbsence({isInReference}, sources) {
  const wasPictureCompared = sources.usesPicture && isInReference;
  if (sources.usesNarration) {
    return wasPictureCompared
      ? 'Nothing was heard about this step, and no part of the video was matched to it.'
      : 'Nothing was heard about this step.';
  }
  return wasPictureCompared
    ? 'No part of the video was matched to this step.'
    : 'This step could not be checked: nothing was heard about it, and it has no part in the expert’s video.';
}

/** Takes the arguments and the result of `judgeStep`. */
export function writeComment(judgement, evidence, sources) {
  switch (judgement.basis) {
    case 'declined': {
      const comment = `Said ${describeSpeech([evidence.account.decline])}, which suggests that this step was left out.`;
      return evidence.sighting?.isClear ? `${comment} Yet the picture there looks like the expert’s.` : comment;
    }
    case 'seen_only':
      return describeSighting(evidence, sources);
    case 'none':
      return describeAbsence(evidence, sources);
    default: {
      const {valueMismatch} = evidence.account;
      return [
        describeClaim(judgement, evidence, sources),
        judgement.completeness === 'partly' && describeShortfall(evidence),
        valueMismatch && `The number heard was ${valueMismatch.said}, where the step says ${valueMismatch.expected}.`,
      ]
        .filter(Boolean)
        .join(' ');
    }
  }
}
