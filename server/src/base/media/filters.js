// The ffmpeg filters that frames and converted videos share.

/** HDR reference white (203 nits, ITU-R BT.2408) becomes SDR white, and brighter values roll off. */
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
  'format=yuv420p',
];

/** Returns `width:height` for the scale filter: even numbers, the same aspect ratio, and no enlargement. */
function getScaledSize({width, height}, maxSidePixels) {
  const factor = Math.min(1, maxSidePixels / Math.max(width, height));
  return [width, height].map((pixels) => Math.max(2, 2 * Math.round((pixels * factor) / 2))).join(':');
}

/**
 * Filters that give an SDR picture with square pixels.
 * @param {import('./probe.js').VideoTrack} video
 */
export function getPictureFilters(video, maxSidePixels) {
  return [`scale=${getScaledSize(video, maxSidePixels)}`, 'setsar=1', ...(video.isHdr ? TONE_MAPPING_FILTERS : [])];
}

/**
 * Filters that repeat each frame for as long as it is displayed: a screen recording has frames only at changes.
 * They repeat the last one without end, so a `trim` filter must follow.
 */
export function getConstantRateFilters(frameRate) {
  return [`fps=${frameRate}:start_time=0:eof_action=pass`, 'tpad=stop=-1:stop_mode=clone'];
}
