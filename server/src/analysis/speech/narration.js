const MIN_PAUSE_SEC = 0.5;
const MIN_WORD_COUNT = 3;
const CONFIDENT_WORD_THRESHOLD = 0.95;
/** For speech in another language the model still writes words of its own, but is confident of few of them. */
const MIN_CONFIDENT_WORD_SHARE = 0.43;
const MIN_ISOLATION_SEC = 2;
/** What the English models hear in a clatter or a breath. */
const NOISE_WORDS = new Set(['a', 'ah', 'and', 'ha', 'hm', 'hmm', 'huh', 'i', 'oh', 'the', 'uh', 'um']);

function isNoise(word, index, words) {
  const gapBeforeSec = word.startSec - (words[index - 1]?.endSec ?? -Infinity);
  const gapAfterSec = (words[index + 1]?.startSec ?? Infinity) - word.endSec;
  const isIsolated = Math.min(gapBeforeSec, gapAfterSec) >= MIN_ISOLATION_SEC;
  return isIsolated && NOISE_WORDS.has(word.text);
}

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
export function createNarration(recognizedWords) {
  const words = recognizedWords.filter((word, index) => !isNoise(word, index, recognizedWords));
  const utterances = splitAtPauses(words);
  if (words.length < MIN_WORD_COUNT || utterances.every((utterance) => utterance.length === 1)) {
    return {narrationStatus: 'absent', transcript: []};
  }
  const confidentWordCount = words.filter((word) => word.confidence > CONFIDENT_WORD_THRESHOLD).length;
  if (confidentWordCount / words.length < MIN_CONFIDENT_WORD_SHARE) {
    return {narrationStatus: 'unintelligible', transcript: []};
  }
  return {narrationStatus: 'understood', transcript: utterances.map(createSegment)};
}
