import {AnalysisError} from '../AnalysisError.js';
import {GAP_FILLING_FILTER} from './audio.js';
import {OutputError} from './errors.js';
import {getInputArguments, toFileUrl, writeWithFfmpeg} from './ffmpeg.js';
import {getConstantRateFilters, getPictureFilters} from './filters.js';
import {FRAME_INTERVAL_SEC} from './frames.js';
import {probeMedia} from './probe.js';

const BROWSER_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
/** The other containers lack exact timestamps, or frame their packets differently. */
const COPYABLE_CONTAINERS = ['mov', 'matroska'];
/** 60 frames a second, and the jitter of a camera's timestamps. */
const MAX_COPIED_FRAME_RATE = 62;
const MAX_ENCODED_FRAME_RATE = 30;
const MAX_SIDE_PIXELS = 1280;
const H264_ARGUMENTS = [
  ...['-c:v', 'libx264', '-preset', 'ultrafast', '-x264-params', 'deblock=0,0'],
  ...['-crf', '25', '-maxrate', '3M', '-bufsize', '6M'],
  // With a keyframe at each sampled time, frame extraction decodes nothing else.
  ...['-force_key_frames', `expr:gte(t,n_forced*${FRAME_INTERVAL_SEC})`],
];

/**
 * Whether the picture must be encoded again, which is slow. A trimmed track must: a copy would keep the cut frames.
 * @param {import('./probe.js').Media} media
 */
export function needsEncoding({container, video}) {
  const isPlayable = video.codec === 'h264' && BROWSER_PIXEL_FORMATS.includes(video.pixelFormat);
  const looksRight = !video.isHdr && !video.isInterlaced && video.peakFrameRate <= MAX_COPIED_FRAME_RATE;
  return !isPlayable || !looksRight || video.isTrimmed || !COPYABLE_CONTAINERS.includes(container);
}

function getVideoArguments(media) {
  if (!needsEncoding(media)) {
    return ['-c:v', 'copy'];
  }
  const {video, durationSec} = media;
  const filters = [
    ...(video.isInterlaced ? ['yadif'] : []),
    ...getConstantRateFilters(Math.min(MAX_ENCODED_FRAME_RATE, video.peakFrameRate)),
    `trim=end=${durationSec}`,
    ...getPictureFilters(video, MAX_SIDE_PIXELS),
    'format=yuv420p',
  ];
  return ['-vf', filters.join(','), ...H264_ARGUMENTS];
}

function getAudioArguments({container, video}, {track, isPhaseInverted}) {
  const isTrimmed = track.isTrimmed || video.isTrimmed;
  if (track.codec === 'aac' && !isTrimmed && !isPhaseInverted && COPYABLE_CONTAINERS.includes(container)) {
    return ['-c:a', 'copy'];
  }
  const filters = [GAP_FILLING_FILTER, ...(isPhaseInverted ? ['pan=stereo|c0=c0|c1=-1*c1'] : [])];
  const channelCount = Math.min(2, track.channelCount);
  return ['-af', filters.join(','), '-c:a', 'aac', '-aac_coder', 'fast', '-ac', String(channelCount), '-ar', '48000'];
}

async function probeOutput(outputPath, {signal}) {
  const media = await probeMedia(outputPath, {signal}).catch((error) => {
    throw error instanceof AnalysisError ? new OutputError(`${outputPath} is unreadable`, {cause: error}) : error;
  });
  if (media.isTruncated) {
    throw new OutputError(`${outputPath} is truncated at ${media.durationSec} s`);
  }
  return media;
}

/**
 * Writes an MP4 that browsers play and seek: 8-bit H.264 with AAC. Streams that already fit are copied. Metadata and
 * data tracks, which can hold the location, are left out.
 * @param {import('./probe.js').Media} media
 * @param {import('./audio.js').Soundtrack | null} soundtrack
 * @returns {Promise<import('./probe.js').Media>} The output, read back.
 */
export async function writeWebVideo(media, soundtrack, outputPath, {signal} = {}) {
  await writeWithFfmpeg(
    [
      ...getInputArguments(media.path),
      ...['-map', `0:${media.video.index}`, ...getVideoArguments(media)],
      ...(soundtrack ? ['-map', `0:${soundtrack.track.index}`, ...getAudioArguments(media, soundtrack)] : []),
      ...['-map_metadata', '-1', '-map_chapters', '-1', '-disposition:a', 'default'],
    ],
    ['-movflags', '+faststart', '-f', 'mp4', toFileUrl(outputPath)],
    {signal},
  );
  return probeOutput(outputPath, {signal});
}
