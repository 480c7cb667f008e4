/** Embeddings of different models cannot be compared, so a change of model needs a new version too. */
const FORMAT_VERSION = 2;
/** It has the same embeddings, no language, and Vosk's transcript: lower case, with no punctuation. */
const VOSK_FORMAT_VERSION = 1;

/**
 * @typedef {object} Frame
 * @property {number} timeSec
 * @property {Float32Array} embedding Unit length.
 * @property {number} brightness From 0 to 1.
 * @property {number} sharpness Variance of the Laplacian.
 *
 * @typedef {object} Recording What the analyzers know about one video.
 * @property {number} durationSec
 * @property {{startSec: number, endSec: number, text: string, words?: object[]}[]} transcript Empty unless understood.
 * @property {'understood' | 'absent' | 'unintelligible' | 'unavailable'} narrationStatus
 * @property {?string} language Of the narration, as an ISO 639-1 code; null if it is not known.
 * @property {boolean} [isTranscriptOutdated] The video should be transcribed again.
 * @property {Frame[]} frames
 * @property {string[]} fingerprints Of the uploaded file and of its web video.
 * @property {number[]} markerSecs Not serialized.
 * @property {string} [videoPath] The web video, for analyzers that need more frames. Not serialized.
 */

/** @returns {Recording} */
export function createRecording({durationSec, transcript = [], ...fields}) {
  const narrationStatus = transcript.length > 0 ? 'understood' : 'absent';
  return {
    durationSec,
    transcript,
    narrationStatus,
    language: null,
    frames: [],
    fingerprints: [],
    markerSecs: [],
    ...fields,
  };
}

function encodeEmbedding({buffer, byteOffset, byteLength}) {
  return Buffer.from(buffer, byteOffset, byteLength).toString('base64');
}

function decodeEmbedding(text) {
  return new Float32Array(new Uint8Array(Buffer.from(text, 'base64')).buffer);
}

export function serializeRecording({durationSec, transcript, narrationStatus, language, fingerprints, frames}) {
  return JSON.stringify({
    version: FORMAT_VERSION,
    durationSec,
    transcript,
    narrationStatus,
    language,
    fingerprints,
    frames: frames.map((frame) => ({...frame, embedding: encodeEmbedding(frame.embedding)})),
  });
}

/** @returns {Recording} */
export function deserializeRecording(text) {
  const {version, frames, ...fields} = JSON.parse(text);
  if (version !== FORMAT_VERSION && version !== VOSK_FORMAT_VERSION) {
    throw new Error(`recording version ${version} is not supported; expected at most ${FORMAT_VERSION}`);
  }
  return createRecording({
    ...fields,
    ...(version === VOSK_FORMAT_VERSION && {isTranscriptOutdated: true}),
    frames: frames.map((frame) => ({...frame, embedding: decodeEmbedding(frame.embedding)})),
  });
}
