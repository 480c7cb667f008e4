const MIN_MARGIN_SEC = 4;
const MARGIN_RATIO = 0.25;

/** Returns the interval that the filmstrip shows: `clip` with room to extend it, or without one the whole video. */
export function getFilmstripRange(clip, durationSec) {
  if (!clip) {
    return {startSec: 0, endSec: durationSec};
  }
  const marginSec = Math.max(MIN_MARGIN_SEC, MARGIN_RATIO * (clip.endSec - clip.startSec));
  return {
    startSec: Math.max(0, clip.startSec - marginSec),
    endSec: Math.max(clip.endSec, Math.min(durationSec, clip.endSec + marginSec)),
  };
}

export const convertToRatio = ({startSec, endSec}, timeSec) => (timeSec - startSec) / (endSec - startSec);

export const convertToTime = ({startSec, endSec}, ratio) => startSec + ratio * (endSec - startSec);

export const formatPercent = (ratio) => `${100 * ratio}%`;
