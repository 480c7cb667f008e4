const MIN_INTERVAL_SEC = 1;
const MAX_FRAME_COUNT = 150;
// Sampling again is only worth its time if it gives this many times the stored frames.
const MIN_GAIN = 1.5;

/** Returns the recording with denser frames if it has far fewer than `targetCount` and its video is at hand. */
export async function addFramesIfSparse(recording, targetCount) {
  const {durationSec, frames, sampleFrames} = recording;
  const frameCount = Math.min(targetCount, MAX_FRAME_COUNT, durationSec / MIN_INTERVAL_SEC);
  if (!sampleFrames || frameCount < MIN_GAIN * frames.length) {
    return recording;
  }
  const intervalSec = durationSec / frameCount;
  return {...recording, frames: await sampleFrames({startSec: 0, endSec: durationSec, intervalSec})};
}
