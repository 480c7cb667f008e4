import {getContentStems} from '../../text/tokens.js';
import {getObject, hasPronounObject, isCheckPhrase, isLightPhrase} from '../language/phrases.js';
import {hasSequenceCue, isClosing, isIntroduction, isToolList} from '../language/sentenceKinds.js';
import {joinWords} from '../transcript/words.js';
import {getMedian, sumWeights} from '../statistics.js';

const MAX_INTRODUCTION_SENTENCE_COUNT = 8;
const LONG_PAUSE_SEC = 8;

function scorePhrase(phrase) {
  return sumWeights([
    [true, 2],
    [getObject(phrase.complement).length === 0, -1],
    [hasPronounObject(phrase), -1],
    [isLightPhrase(phrase), -1],
    [isCheckPhrase(phrase), -1],
    [phrase.form === 'announced', 0.7],
    [phrase.form === 'purpose', -1.5],
    [phrase.form === 'implied', -0.7],
  ]);
}

/** Log-odds, from its wording alone, that a sentence opens a step. */
function scoreWording({text, phrases, cautionScore}) {
  const hasAction = phrases.length > 0;
  return sumWeights([
    [true, hasAction ? Math.max(...phrases.map(scorePhrase)) : -2.5],
    [hasSequenceCue(text), 2.5],
    [cautionScore > 0, -2.5],
    [/^if\b/.test(text), -2],
  ]);
}

function isTalkAboutJob(sentence) {
  return isIntroduction(sentence.text) || (isToolList(sentence.text) && sentence.phrases.every(isLightPhrase));
}

/** Returns the sentences from the first instruction up to the closing remarks. */
function removeIntroductionAndClosing(sentences) {
  const isInstruction = (sentence, index) =>
    scoreWording(sentence) > 0 && !(index < MAX_INTRODUCTION_SENTENCE_COUNT && isTalkAboutJob(sentence));
  const startIndex = sentences.findIndex(isInstruction);
  const lastInstructionIndex = sentences.findLastIndex(
    (sentence, index) => isInstruction(sentence, index) && !isClosing(sentence.text),
  );
  const endIndex = sentences.findIndex(
    (sentence, index) => index > Math.max(startIndex, lastInstructionIndex) && isClosing(sentence.text),
  );
  return startIndex < 0 ? [] : sentences.slice(startIndex, endIndex < 0 ? undefined : endIndex);
}

function repeatsObject(sentence, stepSentences) {
  const stepStems = new Set(stepSentences.flatMap(({text}) => getContentStems(text)));
  const objectStems = getContentStems(joinWords(getObject(sentence.phrases[0]?.complement ?? [])));
  return objectStems.length > 0 && objectStems.every((stem) => stepStems.has(stem));
}

/**
 * Segments narration in which the speaker says a sentence and then works.
 * @returns {{startSec: number, endSec: number}[]}
 */
export function segmentInstructions(allSentences, durationSec) {
  const sentences = removeIntroductionAndClosing(allSentences);
  const pauseSecs = sentences.map((sentence, index) =>
    index === 0 ? 0 : sentence.startSec - sentences[index - 1].endSec,
  );
  const typicalPauseSec = Math.min(LONG_PAUSE_SEC, Math.max(1, getMedian(pauseSecs.slice(1))));
  const groups = [];
  sentences.forEach((sentence, index) => {
    const group = groups.at(-1);
    const score =
      group &&
      sumWeights([
        [true, scoreWording(sentence)],
        [true, 2.5 * Math.min(1, pauseSecs[index] / typicalPauseSec - 1)],
        [group.length === 1, -1],
        [repeatsObject(sentence, group), -0.5],
      ]);
    if (!group || score > 0) {
      groups.push([sentence]);
    } else {
      group.push(sentence);
    }
  });
  // The work of a step goes on in silence until the speaker turns to something else.
  return groups.map((group) => ({
    startSec: group[0].startSec,
    endSec: allSentences[allSentences.indexOf(group.at(-1)) + 1]?.startSec ?? durationSec,
  }));
}
