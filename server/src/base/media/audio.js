import fs from 'node:fs/promises';
import path from 'node:path';
import {getInputArguments, runFfmpeg, toFileUrl} from './ffmpeg.js';
import {withTemporaryDirectory} from './temporaryDirectory.js';

export const SAMPLE_RATE = 16000;
/** Fills gaps with silence, so that a sample's index gives its time in the video. */
export const GAP_FILLING_FILTER = 'aresample=async=1:first_pts=0';
const LEVEL_WINDOW_SAMPLES = SAMPLE_RATE / 10;
/** The mean square of a signal at -60 dBFS. Changes below that level are inaudible. */
const SILENCE_POWER = 32 ** 2;
/** Channels cancel each other when their difference has this many times the energy of their sum. */
const MIN_INVERTED_ENERGY_RATIO = 4;

/**
 * The audio track that is transcribed and played.
 * @typedef {object} Soundtrack
 * @property {import('./probe.js').AudioTrack} track
 * @property {boolean} isPhaseInverted One channel is the inverse of the other, so a mono speaker would play nothing.
 * @property {Int16Array} samples Mono, at `SAMPLE_RATE`.
 */

const getPcmArguments = (channelCount) => ['-f', 's16le', '-ac', String(channelCount), '-ar', String(SAMPLE_RATE)];

function detectPhaseInversion(stereoSamples) {
  let sumEnergy = 0;
  let differenceEnergy = 0;
  for (let index = 0; index < stereoSamples.length; index += 2) {
    sumEnergy += (stereoSamples[index] + stereoSamples[index + 1]) ** 2;
    differenceEnergy += (stereoSamples[index] - stereoSamples[index + 1]) ** 2;
  }
  return differenceEnergy > MIN_INVERTED_ENERGY_RATIO * sumEnergy;
}

function mixToMono(stereoSamples, rightSign) {
  const samples = new Int16Array(stereoSamples.length / 2);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (stereoSamples[2 * index] + rightSign * stereoSamples[2 * index + 1]) >> 1;
  }
  return samples;
}

async function decodeTrack(media, track, {signal}) {
  const channelCount = track.channelCount === 2 ? 2 : 1;
  const bytes = await runFfmpeg(
    [
      ...getInputArguments(media.path),
      ...['-map', `0:${track.index}`, '-af', GAP_FILLING_FILTER, '-t', String(media.durationSec)],
      ...[...getPcmArguments(channelCount), 'pipe:1'],
    ],
    {signal},
  );
  const samples = new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / Int16Array.BYTES_PER_ELEMENT);
  if (channelCount === 1) {
    return {track, isPhaseInverted: false, samples};
  }
  const isPhaseInverted = detectPhaseInversion(samples);
  return {track, isPhaseInverted, samples: mixToMono(samples, isPhaseInverted ? -1 : 1)};
}

/** Sums the changes of level, in bels. Syllables and pauses make it high for speech, and low for noise or silence. */
function measureModulation({samples}) {
  const levels = Array.from({length: Math.floor(samples.length / LEVEL_WINDOW_SAMPLES)}, (_, index) => {
    const window = samples.subarray(index * LEVEL_WINDOW_SAMPLES, (index + 1) * LEVEL_WINDOW_SAMPLES);
    return Math.log10(SILENCE_POWER + window.reduce((sum, sample) => sum + sample ** 2, 0) / window.length);
  });
  return levels.slice(1).reduce((sum, level, index) => sum + Math.abs(level - levels[index]), 0);
}

/**
 * Decodes the audio track that is most like speech.
 * @param {import('./probe.js').Media} media
 * @returns {Promise<Soundtrack | null>} Null if there is no audio track.
 */
export async function readSoundtrack(media, {signal} = {}) {
  let best = null;
  for (const track of media.audioTracks) {
    const candidate = await decodeTrack(media, track, {signal});
    if (!best || measureModulation(candidate) > measureModulation(best)) {
      best = candidate;
    }
  }
  return best;
}

/** Returns the samples of the soundtrack; none if there is no audio track. */
export async function extractAudio(media, {signal} = {}) {
  return (await readSoundtrack(media, {signal}))?.samples ?? new Int16Array();
}

/** Returns the bytes of a WAV file that holds `samples`. */
export function encodeWav(samples, {signal} = {}) {
  // ffmpeg can write the length into the header only if the output is a file.
  return withTemporaryDirectory(async (directory) => {
    const wavPath = path.join(directory, 'audio.wav');
    const input = Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
    await runFfmpeg([...getPcmArguments(1), '-i', 'pipe:0', '-bitexact', toFileUrl(wavPath)], {input, signal});
    return fs.readFile(wavPath);
  });
}
