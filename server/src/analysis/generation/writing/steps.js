import {findHeadNoun} from '../../language/phrases.js';
import {joinWords} from '../../language/tokens.js';
import {getMean} from '../../statistics.js';
import {MAX_LENGTHS} from '../../validation.js';
import {MIN_CLEAR_ACTION_SCORE, MIN_TITLE_ACTION_SCORE, SEQUENCE_WORD} from '../passages.js';
import {selectImageSec} from '../segmentation/picture.js';
import {listCautions} from './cautions.js';
import {isDetail, writePassage} from './details.js';
import {isObscene, truncateText, writeParagraph, writePhrase, writePlaceholderTitle} from './text.js';
import {selectTitle} from './titles.js';

const ANNOUNCEMENT_WORD_COUNT = 3;
const MIN_INSTRUCTION_PROBABILITY = 0.6;
const MIN_TITLE_WORD_CONFIDENCE = 0.25;
const MIN_NUMBER_CONFIDENCE = 0.6;
const MIN_STEP_CONFIDENCE = 0.75;
const MIN_NARRATION_CONFIDENCE = 0.75;
const MAX_TRAILING_CHATTER_PROBABILITY = 0.3;

const getMeanConfidence = (passages) =>
  getMean(passages.flatMap(({tokens}) => tokens.map((token) => token.confidence)));

function hasLowConfidence(title, passages) {
  const tokens = passages.flatMap((passage) => passage.tokens);
  return (
    title.tokens.some(({tag, confidence}) => /NOUN|VERB/.test(tag) && confidence < MIN_TITLE_WORD_CONFIDENCE) ||
    tokens.some(({tag, confidence}) => tag === 'NUM' && confidence < MIN_NUMBER_CONFIDENCE) ||
    tokens.some(isObscene) ||
    getMeanConfidence(passages) < MIN_STEP_CONFIDENCE
  );
}

/** Tells whether the title may misstate its sentence: the parse is weak, or a negation beside it has no clear scope. */
function hasUncertainParse({action, tokens}) {
  const hasStrayNegation = action.clause.tokens.some(({tag}) => tag === 'NEG') && action.clause.lead.length > 4;
  return action.score <= MIN_CLEAR_ACTION_SCORE || action.isInferred || !findHeadNoun(tokens) || hasStrayNegation;
}

/** Lists what a step keeps of the talk that follows it: instructions, and what a pausing speaker adds before any chatter. */
function listRemarks(trailingPassages) {
  const endIndex = trailingPassages.findIndex(
    ({kinds, pausing}) => kinds.chatter >= MAX_TRAILING_CHATTER_PROBABILITY || pausing < 0.5,
  );
  return trailingPassages.filter(
    ({actionScore}, index) => endIndex < 0 || index < endIndex || actionScore >= MIN_CLEAR_ACTION_SCORE,
  );
}

/** Tells whether a passage reads like an instruction although no action was found in it, so that a step may be missing. */
function isUnparsedInstruction({kinds, tokens, actionScore}) {
  const isAnnounced = SEQUENCE_WORD.test(joinWords(tokens.slice(0, ANNOUNCEMENT_WORD_COUNT)));
  return actionScore < MIN_TITLE_ACTION_SCORE && (isAnnounced || kinds.instruction >= MIN_INSTRUCTION_PROBABILITY);
}

function writeStep(segment, {frames, earlierCautions, isNarrationUnclear}) {
  const {passages, trailingPassages, startSec, endSec} = segment;
  const title = selectTitle(passages);
  const remarks = listRemarks(trailingPassages);
  const cautions = [...earlierCautions, ...listCautions([...passages, ...trailingPassages], {hasStepStarted: true})];
  const details = [...passages, ...remarks].filter(
    (passage) => !cautions.includes(passage) && isDetail(passage, title?.tokens ?? []),
  );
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
      hasUncertainParse(title) ||
      hasLowConfidence(title, passages) ||
      details.some(isUnparsedInstruction),
  };
}

/**
 * Writes one step for each segment. A warning from the introduction goes to the first step, where it is read before
 * the work starts. Where most of the narration is unclear, even confident words need review.
 */
export function writeSteps({introduction, segments}, frames) {
  const isNarrationUnclear = getMeanConfidence(segments.flatMap(({passages}) => passages)) < MIN_NARRATION_CONFIDENCE;
  return segments.map((segment, index) => {
    const earlierCautions = index === 0 ? listCautions(introduction, {hasStepStarted: false}) : [];
    return writeStep(segment, {frames, earlierCautions, isNarrationUnclear});
  });
}
