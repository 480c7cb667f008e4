import {findActionVerb} from '../../text/verbs.js';
import {hasPronounObject} from '../language/phrases.js';
import {selectImageSec} from '../segmentation/picture.js';
import {getMean} from '../statistics.js';
import {writeParagraph} from './prose.js';
import {selectMainPhrase, writeTitle} from './titles.js';

const MAX_DETAIL_LENGTH = 2000;
const MAX_CAUTION_LENGTH = 500;
const MIN_TITLE_WORD_CONFIDENCE = 0.7;
const MIN_MEAN_CONFIDENCE = 0.88;

function isDoubtful(phrase, sentences) {
  const titleConfidences = [phrase.verbWord.confidence, ...phrase.complement.map((word) => word.confidence)];
  const meanConfidence = getMean(sentences.flatMap(({words}) => words.map((word) => word.confidence)));
  const isVague = phrase.complement.length === 0 || hasPronounObject(phrase) || !findActionVerb(phrase.verb);
  return isVague || Math.min(...titleConfidences) < MIN_TITLE_WORD_CONFIDENCE || meanConfidence < MIN_MEAN_CONFIDENCE;
}

/** Writes one step from the sentences said during its interval. Without an action it gets a neutral title. */
export function writeStep({interval, sentences, frames, index}) {
  const phrase = selectMainPhrase(sentences);
  const cautions = sentences.filter((sentence) => sentence.cautionScore > 0);
  const details = sentences.filter((sentence) => sentence.cautionScore === 0 || sentence.phrases.includes(phrase));
  return {
    title: phrase ? writeTitle(phrase, sentences) : `Step ${index + 1}`,
    detail: writeParagraph(details, MAX_DETAIL_LENGTH),
    caution: writeParagraph(cautions, MAX_CAUTION_LENGTH) || null,
    startSec: interval.startSec,
    endSec: interval.endSec,
    imageSec: selectImageSec(frames, interval),
    needsReview: !phrase || isDoubtful(phrase, sentences),
  };
}
