export const MIN_DURATION_SEC = 5;
export const MAX_DURATION_SEC = 20 * 60;
/** A 5 s recording can measure a frame or two less. */
export const MIN_DURATION_TOLERANCE_SEC = 0.05;
export const MAX_DURATION_TOLERANCE_SEC = 2;
export const MAX_PIXEL_COUNT = 4096 * 4096;

export const VIDEO_CODECS = ['h264', 'hevc', 'vp8', 'vp9', 'av1', 'mpeg4', 'h263', 'mjpeg', 'prores'];
export const AUDIO_CODECS = [
  ...['aac', 'opus', 'vorbis', 'mp3', 'amr_nb', 'amr_wb', 'ac3', 'eac3', 'alac', 'flac'],
  ...['pcm_s16le', 'pcm_s16be', 'pcm_s24le', 'pcm_s24be', 'pcm_f32le', 'pcm_alaw', 'pcm_mulaw'],
];

/** ffprobe opens a decoder for every track, even for cover art and subtitles, which are then left out. */
const IGNORED_TRACK_DECODERS = ['png', 'mov_text', 'srt', 'ssa', 'webvtt', 'cc_dec'];

/** `-codec_whitelist` takes decoder names, and those of AV1, MP3 and AMR differ from the codec's. */
export const DECODER_NAMES = [
  ...VIDEO_CODECS,
  ...AUDIO_CODECS,
  ...IGNORED_TRACK_DECODERS,
  'libdav1d',
  'mp3float',
  'amrnb',
  'amrwb',
];
