/** Returns `width:height` for ffmpeg's scale filter: even numbers, the same aspect ratio, and no enlargement. */
export function getScaledSize({width, height}, maxSidePixels) {
  const factor = Math.min(1, maxSidePixels / Math.max(width, height));
  return [width, height].map((pixels) => Math.max(2, 2 * Math.round((pixels * factor) / 2))).join(':');
}
