import fs from 'node:fs/promises';
import path from 'node:path';
import {getInputArguments, runFfmpeg, toFileUrl} from './ffmpeg.js';
import {withTemporaryDirectory} from './temporaryDirectory.js';

export const SAMPLE_RATE = 16000;
const PCM_ARGUMENTS = ['-f', 's16le', '-ac', '1', '-ar', String(SAMPLE_RATE)];

/**
 * Returns the audio as mono samples at `SAMPLE_RATE`. Gaps are filled with silence, so that a sample's index gives
 * its time in the video.
 * @param {import('./probe.js').Media} media
 * @returns {Promise<Int16Array>} Empty if there is no audio track.
 */
export async function extractAudio(media, {signal} = {}) {
  if (!media.audio) {
    return new Int16Array();
  }
  const bytes = await runFfmpeg(
    [
      ...getInputArguments(media.path),
      ...['-map', `0:${media.audio.index}`, '-af', 'aresample=async=1:first_pts=0', '-t', String(media.durationSec)],
      ...[...PCM_ARGUMENTS, 'pipe:1'],
    ],
    {signal},
  );
  return new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / Int16Array.BYTES_PER_ELEMENT);
}

/** Returns the bytes of a WAV file that holds `samples`. */
export function encodeWav(samples, {signal} = {}) {
  // ffmpeg can write the length into the header only if the output is a file.
  return withTemporaryDirectory(async (directory) => {
    const wavPath = path.join(directory, 'audio.wav');
    const input = Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
    await runFfmpeg([...PCM_ARGUMENTS, '-i', 'pipe:0', '-bitexact', toFileUrl(wavPath)], {input, signal});
    return fs.readFile(wavPath);
  });
}
