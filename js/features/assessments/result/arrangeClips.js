function getPictureArea(aspectRatio, width, height) {
  return Math.min(width, height * aspectRatio) ** 2 / aspectRatio;
}

/**
 * Places two videos in a box, in the direction that makes the smaller picture largest.
 * @param {number[]} aspectRatios Width over height.
 * @returns {{flexDirection: 'row' | 'column', height: number}} `height` is what the pictures need, up to `maxHeight`.
 */
export function arrangeClips(aspectRatios, width, maxHeight) {
  const getSmallestArea = (...size) => Math.min(...aspectRatios.map((ratio) => getPictureArea(ratio, ...size)));
  const tallestRatio = Math.min(...aspectRatios);
  return getSmallestArea(width, maxHeight / 2) > getSmallestArea(width / 2, maxHeight)
    ? {flexDirection: 'column', height: Math.min(maxHeight, (2 * width) / tallestRatio)}
    : {flexDirection: 'row', height: Math.min(maxHeight, width / 2 / tallestRatio)};
}
