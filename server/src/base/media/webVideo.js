import {getInputArguments, runFfmpeg, toFileUrl} from './ffmpeg.js';
import {FRAME_INTERVAL_SEC} from './frames.js';
import {getScaledSize} from './scaling.js';

const BROWSER_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
const MAX_SIDE_PIXELS = 1280;
const MAX_FRAME_RATE = 30;
/** HDR reference white (203 nits, ITU-R BT.2408) becomes SDR white, and brighter values roll off. */
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
];

function getVideoArguments(video) {
  if (video.codec === 'h264' && BROWSER_PIXEL_FORMATS.includes(video.pixelFormat) && !video.isHdr) {
    return ['-c:v', 'copy'];
  }
  const filters = [
    `fps=${Math.min(MAX_FRAME_RATE, Math.ceil(video.frameRate))}:start_time=0`,
    `scale=${getScaledSize(video, MAX_SIDE_PIXELS)}`,
    'setsar=1',
    ...(video.isHdr ? TONE_MAPPING_FILTERS : []),
    'format=yuv420p',
  ];
  return [
    ...['-vf', filters.join(','), '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23'],
    // With a keyframe at each sampled time, frame extraction decodes nothing else.
    ...['-force_key_frames', `expr:gte(t,n_forced*${FRAME_INTERVAL_SEC})`],
  ];
}

function getAudioArguments(audio) {
  if (!audio) {
    return [];
  }
  const codecArguments = audio.codec === 'aac' ? ['-c:a', 'copy'] : ['-c:a', 'aac', '-ac', '2', '-ar', '48000'];
  return ['-map', `0:${audio.index}`, ...codecArguments];
}

/**
 * Writes an MP4 that browsers play and seek: 8-bit H.264 with AAC. Streams that already fit are copied. Metadata and
 * data tracks, which can hold the location, are left out.
 * @param {import('./probe.js').Media} media
 */
export async function writeWebVideo(media, outputPath, {signal, onProgress} = {}) {
  await runFfmpeg(
    [
      ...getInputArguments(media.path),
      ...['-map', `0:${media.video.index}`, ...getVideoArguments(media.video)],
      ...getAudioArguments(media.audio),
      ...['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart', '-f', 'mp4', toFileUrl(outputPath)],
    ],
    {signal, onOutputTime: (timeSec) => onProgress?.(Math.min(1, timeSec / media.durationSec))},
  );
}
