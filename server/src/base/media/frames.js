import fs from 'node:fs/promises';
import path from 'node:path';
import {OutputError} from './errors.js';
import {getInputArguments, toFileUrl, writeWithFfmpeg} from './ffmpeg.js';
import {getConstantRateFilters, getPictureFilters} from './filters.js';

export const FRAME_INTERVAL_SEC = 3;
const MAX_SIDE_PIXELS = 960;
const SAMPLING_FRAME_RATE = 30;
/** 90 frames at 29.97 frames a second last slightly over 3 s. */
const KEYFRAME_GAP_TOLERANCE_SEC = 0.1;
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

/** ffmpeg does not report every failed write of an image. */
async function assertCompleteJpeg(imagePath) {
  const bytes = await fs.readFile(imagePath);
  if (!bytes.subarray(-JPEG_END_MARKER.length).equals(JPEG_END_MARKER)) {
    throw new OutputError(`${imagePath} ends after ${bytes.length} bytes, without the JPEG end marker`);
  }
}

/**
 * Writes one frame of every interval as a JPEG named by its true time in milliseconds: the first keyframe if every
 * interval has one, since nothing else is then decoded, and otherwise the frame displayed at the interval's start.
 * @param {import('./probe.js').Media} media
 * @returns {Promise<{timeSec: number, path: string}[]>} In time order.
 */
export async function extractFrames(media, outputDirectory, options = {}) {
  const {startSec = 0, endSec = media.durationSec, intervalSec = FRAME_INTERVAL_SEC, signal} = options;
  const {video} = media;
  const hasEnoughKeyframes = video.maxKeyframeGapSec <= intervalSec + KEYFRAME_GAP_TOLERANCE_SEC;
  const filters = [
    ...(hasEnoughKeyframes ? [] : getConstantRateFilters(SAMPLING_FRAME_RATE)),
    `trim=start=0:end=${(endSec - startSec).toFixed(3)}`,
    `select='isnan(prev_selected_t)+gt(floor(t/${intervalSec}),floor(prev_selected_t/${intervalSec}))'`,
    ...(video.isInterlaced ? ['field=top'] : []),
    ...getPictureFilters(video, MAX_SIDE_PIXELS),
    'scale=out_color_matrix=bt601:out_range=full',
    'format=yuvj420p',
  ];
  await fs.mkdir(outputDirectory, {recursive: true});
  await writeWithFfmpeg(
    [
      ...(hasEnoughKeyframes ? ['-skip_frame', 'nokey'] : []),
      // An accurate seek would drop the frame that began before `startSec` and is still displayed.
      ...(startSec > 0 ? ['-noaccurate_seek', '-ss', startSec.toFixed(3)] : []),
      ...getInputArguments(media.path),
      ...['-map', `0:${video.index}`, '-vf', filters.join(','), '-c:v', 'mjpeg', '-q:v', '4'],
      ...['-fps_mode', 'passthrough', '-enc_time_base', '1:1000'],
    ],
    ['-frame_pts', '1', `${toFileUrl(outputDirectory).replaceAll('%', '%%')}/%08d.jpg`],
    {signal},
  );
  const frameFiles = (await fs.readdir(outputDirectory)).sort().map((fileName) => ({
    timeSec: (Math.round(startSec * 1000) + Number.parseInt(fileName, 10)) / 1000,
    path: path.join(outputDirectory, fileName),
  }));
  for (const frameFile of frameFiles) {
    await assertCompleteJpeg(frameFile.path);
  }
  return frameFiles;
}
