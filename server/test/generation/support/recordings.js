import {generateSop} from '../../../src/analysis/generation/index.js';

const WORD_SEC = 0.4;
const FRAME_INTERVAL_SEC = 3;
const SCENE_COUNT = 8;

/** Lays sentences out one after another, `pauseSec` apart. */
export function createTranscript(sentences, {pauseSec = 2, startSec = 1} = {}) {
  let timeSec = startSec;
  return sentences.map((text) => {
    const utterance = {startSec: timeSec, endSec: timeSec + WORD_SEC * text.split(' ').length, text};
    timeSec = utterance.endSec + pauseSec;
    return utterance;
  });
}

/** Like `createTranscript`, with word times and confidences. "cap/0.4" is the word "cap" at confidence 0.4. */
export function createRecognizedTranscript(sentences, options) {
  return createTranscript(sentences, options).map(({startSec, endSec, text}) => {
    const words = text.split(' ').map((token, index) => {
      const [word, confidence = 1] = token.split('/');
      return {
        text: word,
        confidence: Number(confidence),
        startSec: startSec + index * WORD_SEC,
        endSec: startSec + (index + 1) * WORD_SEC,
      };
    });
    return {startSec, endSec, text: words.map((word) => word.text).join(' '), words};
  });
}

/** Returns frames of scenes that look nothing alike and last `sceneSecs` each. */
export function createFrames(sceneSecs) {
  const frames = [];
  let endSec = 0;
  sceneSecs.forEach((durationSec, sceneIndex) => {
    endSec += durationSec;
    const embedding = Float32Array.from({length: SCENE_COUNT}, (_, index) =>
      Number(index === sceneIndex % SCENE_COUNT),
    );
    while (frames.length * FRAME_INTERVAL_SEC < endSec) {
      frames.push({timeSec: frames.length * FRAME_INTERVAL_SEC, embedding, brightness: 0.5, sharpness: 100});
    }
  });
  return frames;
}

export function generateFromRecording({title = 'Routine job', description, transcript = [], ...recording}) {
  const durationSec = (transcript.at(-1)?.endSec ?? 0) + 3;
  return generateSop({
    title,
    description,
    recording: {durationSec, transcript, frames: [], markerSecs: [], ...recording},
  });
}

export function generateFromSentences(sentences, options) {
  return generateFromRecording({transcript: createTranscript(sentences), ...options});
}

export function listTitles({steps}) {
  return steps.map((step) => step.title);
}
