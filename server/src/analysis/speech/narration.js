const MIN_PAUSE_SEC = 0.5;
const MIN_WORD_COUNT = 3;
const MIN_MEAN_CONFIDENCE = 0.8;

function splitAtPauses(words) {
  const utterances = [];
  words.forEach((word, index) => {
    if (index === 0 || word.startSec - words[index - 1].endSec >= MIN_PAUSE_SEC) {
      utterances.push([]);
    }
    utterances.at(-1).push(word);
  });
  return utterances;
}

function createSegment(words) {
  const text = words.map((word) => word.text).join(' ');
  return {startSec: words[0].startSec, endSec: words.at(-1).endSec, text, words};
}

/** Decides whether recognized words are narration, and groups them into a transcript if they are. */
export function createNarration(words) {
  const utterances = splitAtPauses(words);
  if (!utterances.some((utterance) => utterance.length >= MIN_WORD_COUNT)) {
    return {narrationStatus: 'absent', transcript: []};
  }
  const meanConfidence = words.reduce((sum, word) => sum + word.confidence, 0) / words.length;
  if (meanConfidence < MIN_MEAN_CONFIDENCE) {
    return {narrationStatus: 'unintelligible', transcript: []};
  }
  return {narrationStatus: 'understood', transcript: utterances.map(createSegment)};
}
