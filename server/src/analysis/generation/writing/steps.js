import {splitWords} from '../../language/words.js';
import {findActionVerb} from '../../language/verbs.js';
import {getObject} from '../language/complements.js';
import {selectImageSec} from '../segmentation/picture.js';
import {getMeanConfidence} from '../transcript/sentences.js';
import {selectMainPhrase} from './phraseSelection.js';
import {writeParagraph} from './prose.js';
import {selectTitle} from './stepTitle.js';

const MAX_DETAIL_LENGTH = 2000;
const MAX_CAUTION_LENGTH = 500;
const MIN_TITLE_WORD_CONFIDENCE = 0.7;
const MIN_WORD_CONFIDENCE = 0.55;
const MIN_MEAN_CONFIDENCE = 0.88;
const MIN_NARRATION_CONFIDENCE = 0.89;

const LEAD_IN =
  /^(and|so|okay|alright|now|next|then|first|finally|just|i|we|you|am|are|will|going|want|to|let|us|go|ahead)$/;

function isDoubtful(phrase, sentences) {
  const isVague = getObject(phrase.complement).length === 0 || !findActionVerb(phrase.verb);
  const hasDoubtfulWord = [phrase.verbWord, ...phrase.complement].some(
    ({confidence}) => confidence < MIN_TITLE_WORD_CONFIDENCE,
  );
  const hasUnclearWord = sentences.some(({words}) => words.some(({confidence}) => confidence < MIN_WORD_CONFIDENCE));
  return isVague || hasDoubtfulWord || hasUnclearWord || getMeanConfidence(sentences) < MIN_MEAN_CONFIDENCE;
}

/** Drops an opening sentence that says no more than the title. */
function removeTitleSentence(sentences, title) {
  const titleWords = new Set(splitWords(title));
  const addsNothing = ({words}) => words.every(({text}) => titleWords.has(text) || LEAD_IN.test(text));
  return sentences.length > 0 && addsNothing(sentences[0]) ? sentences.slice(1) : sentences;
}

function writeStep(segment, {frames, isNarrationUnclear}) {
  const {sentences, startSec, endSec} = segment;
  const phrase = selectMainPhrase(sentences);
  const title = selectTitle(phrase, segment, isNarrationUnclear);
  const cautions = sentences.filter(({cautionScore}) => cautionScore > 0);
  const details = sentences.filter(({cautionScore}) => cautionScore === 0);
  return {
    title,
    detail: writeParagraph(removeTitleSentence(details, title), MAX_DETAIL_LENGTH),
    caution: writeParagraph(cautions, MAX_CAUTION_LENGTH) || null,
    startSec,
    endSec,
    imageSec: selectImageSec(frames, segment),
    needsReview: !phrase || isNarrationUnclear || isDoubtful(phrase, sentences),
  };
}

/** Writes one step for each segment. Where most of the narration is unclear, even confident words need review. */
export function writeSteps(segments, frames) {
  const isNarrationUnclear = getMeanConfidence(segments.flatMap(({sentences}) => sentences)) < MIN_NARRATION_CONFIDENCE;
  return segments.map((segment) => writeStep(segment, {frames, isNarrationUnclear}));
}
