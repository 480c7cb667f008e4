export const MIN_DURATION_SEC = 5;
export const MAX_DURATION_SEC = 20 * 60;
/** A 5 s recording can measure a frame or two less. */
export const MIN_DURATION_TOLERANCE_SEC = 0.05;
export const MAX_DURATION_TOLERANCE_SEC = 2;
export const MAX_PIXEL_COUNT = 4096 * 4096;

/** ffmpeg's demuxers for the files of phones, browsers, camcorders and screen recorders. None opens another file. */
export const CONTAINERS = ['mov', 'matroska', 'avi', 'asf', 'mpegts', 'mpeg', 'dv', 'flv'];

export const VIDEO_CODECS = [
  ...['h264', 'hevc', 'vp8', 'vp9', 'av1', 'mpeg4', 'h263', 'mjpeg', 'prores', 'dnxhd'],
  ...['mpeg1video', 'mpeg2video', 'dvvideo', 'msmpeg4v2', 'msmpeg4v3', 'wmv1', 'wmv2', 'wmv3', 'vc1', 'flv1'],
];
export const AUDIO_CODECS = [
  ...['aac', 'opus', 'vorbis', 'mp2', 'mp3', 'amr_nb', 'amr_wb', 'ac3', 'eac3', 'alac', 'flac'],
  ...['wmav1', 'wmav2', 'wmapro', 'adpcm_ima_qt', 'adpcm_ima_wav', 'adpcm_ms'],
  ...['pcm_u8', 'pcm_s16le', 'pcm_s16be', 'pcm_s24le', 'pcm_s24be', 'pcm_s32le', 'pcm_f32le'],
  ...['pcm_alaw', 'pcm_mulaw', 'pcm_bluray', 'pcm_dvd'],
];

/** `-codec_whitelist` takes decoder names, and some differ from the codec's. */
export const DECODER_NAMES = [
  ...VIDEO_CODECS,
  ...AUDIO_CODECS,
  ...['libdav1d', 'msmpeg4', 'flv', 'mp2float', 'mp3float', 'amrnb', 'amrwb'],
];
