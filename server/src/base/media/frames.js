import fs from 'node:fs/promises';
import path from 'node:path';
import {getInputArguments, runFfmpeg, toFileUrl} from './ffmpeg.js';
import {getScaledSize} from './scaling.js';

export const FRAME_INTERVAL_SEC = 3;
const MAX_SIDE_PIXELS = 960;
/** 90 frames at 29.97 frames a second last slightly over 3 s. */
const KEYFRAME_GAP_TOLERANCE_SEC = 0.1;

/**
 * Writes the first frame of every interval of a web video as a JPEG named by its true time in milliseconds. Only
 * keyframes are decoded when every interval has one.
 * @param {import('./probe.js').Media} media
 * @returns {Promise<{timeSec: number, path: string}[]>} In time order.
 */
export async function extractFrames(media, outputDirectory, options = {}) {
  const {startSec = 0, endSec = media.durationSec, intervalSec = FRAME_INTERVAL_SEC, signal} = options;
  const hasEnoughKeyframes = media.video.maxKeyframeGapSec <= intervalSec + KEYFRAME_GAP_TOLERANCE_SEC;
  const filters = [
    `select='isnan(prev_selected_t)+gt(floor(t/${intervalSec}),floor(prev_selected_t/${intervalSec}))'`,
    `scale=${getScaledSize(media.video, MAX_SIDE_PIXELS)}:out_color_matrix=bt601:out_range=full`,
    'setsar=1',
    'format=yuvj420p',
  ];
  await fs.mkdir(outputDirectory, {recursive: true});
  await runFfmpeg(
    [
      ...(hasEnoughKeyframes ? ['-skip_frame', 'nokey'] : []),
      ...(startSec > 0 ? ['-ss', startSec.toFixed(3)] : []),
      ...['-t', (endSec - startSec).toFixed(3), ...getInputArguments(media.path)],
      ...['-map', `0:${media.video.index}`, '-vf', filters.join(','), '-q:v', '4'],
      ...['-fps_mode', 'passthrough', '-enc_time_base', '1:1000', '-frame_pts', '1'],
      `${toFileUrl(outputDirectory).replaceAll('%', '%%')}/%08d.jpg`,
    ],
    {signal},
  );
  const fileNames = await fs.readdir(outputDirectory);
  return fileNames.sort().map((fileName) => ({
    timeSec: (Math.round(startSec * 1000) + Number.parseInt(fileName, 10)) / 1000,
    path: path.join(outputDirectory, fileName),
  }));
}
