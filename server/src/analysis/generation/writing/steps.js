import {MAX_LENGTHS} from '../../validation.js';
import {MIN_CLEAR_ACTION_SCORE} from '../passages.js';
import {selectImageSec} from '../segmentation/picture.js';
import {listCautions} from './cautions.js';
import {isDetail, writePassage} from './details.js';
import {hasLowConfidence, hasUncertainParse, isQualified, isUnclear, isUnparsedInstruction} from './doubts.js';
import {truncateText, writeParagraph, writePhrase, writePlaceholderTitle} from './text.js';
import {selectTitle} from './titles.js';

const MAX_TRAILING_CHATTER_PROBABILITY = 0.3;

/** Lists what a step keeps of the talk that follows it: instructions, and what a pausing speaker adds before any chatter. */
function listRemarks(trailingPassages) {
  const endIndex = trailingPassages.findIndex(
    ({kinds, pausing}) => kinds.chatter >= MAX_TRAILING_CHATTER_PROBABILITY || pausing < 0.5,
  );
  return trailingPassages.filter(
    (passage, index) =>
      endIndex < 0 ||
      index < endIndex ||
      passage.actionScore >= MIN_CLEAR_ACTION_SCORE ||
      (index === 0 && isQualified(passage)),
  );
}

function writeStep(segment, {frames, earlierCautions, isNarrationUnclear}) {
  const {passages, trailingPassages, startSec, endSec, mayHideStep = false} = segment;
  const title = selectTitle(passages);
  const remarks = listRemarks(trailingPassages);
  const cautions = [...earlierCautions, ...listCautions([...passages, ...trailingPassages], {hasStepStarted: true})];
  const details = [...passages, ...remarks].filter(
    (passage) => !cautions.includes(passage) && (isQualified(passage) || isDetail(passage, title?.tokens ?? [])),
  );
  const isTitleInCaution = cautions.some(({actions}) => actions.includes(title?.action));
  return {
    title: title ? truncateText(writePhrase(title.tokens), MAX_LENGTHS.title) : writePlaceholderTitle(startSec),
    detail: writeParagraph(details.map(writePassage), MAX_LENGTHS.detail),
    caution: writeParagraph(cautions.map(writePassage), MAX_LENGTHS.caution) || null,
    startSec,
    endSec,
    imageSec: selectImageSec(frames, segment),
    needsReview:
      !title ||
      isNarrationUnclear ||
      mayHideStep ||
      isTitleInCaution ||
      hasUncertainParse(title) ||
      hasLowConfidence(title, passages) ||
      details.some((passage) => isQualified(passage) || isUnparsedInstruction(passage)),
  };
}

/**
 * Writes one step for each segment. A warning from the introduction goes to the first step, where it is read before
 * the work starts. Where most of the narration is unclear, even confident words need review.
 */
export function writeSteps({introduction, segments}, frames) {
  const isNarrationUnclear = isUnclear(segments.flatMap(({passages}) => passages));
  return segments.map((segment, index) => {
    const earlierCautions = index === 0 ? listCautions(introduction, {hasStepStarted: false}) : [];
    return writeStep(segment, {frames, earlierCautions, isNarrationUnclear});
  });
}
