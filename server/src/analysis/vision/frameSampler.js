import {extractFrames} from '../../base/media/frames.js';
import {probeMedia} from '../../base/media/probe.js';
import {withTemporaryDirectory} from '../../base/media/temporaryDirectory.js';

/** Adds `sampleFrames({startSec, endSec, intervalSec})` to a recording that has a `videoPath`. */
export function attachFrameSampler(recording, embedFrames) {
  if (!recording.videoPath) {
    return recording;
  }
  let mediaPromise;

  async function sampleFrames({startSec, endSec, intervalSec}) {
    const interval = {startSec: Math.max(0, startSec), endSec: Math.min(recording.durationSec, endSec), intervalSec};
    if (interval.endSec <= interval.startSec) {
      return [];
    }
    mediaPromise ??= probeMedia(recording.videoPath);
    const media = await mediaPromise;
    return withTemporaryDirectory(async (directory) => embedFrames(await extractFrames(media, directory, interval)));
  }

  return {...recording, sampleFrames};
}
