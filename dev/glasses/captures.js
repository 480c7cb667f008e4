import dayjs from 'dayjs';

export function createCaptureId(prefix, timestamp, requestId) {
  return [prefix, dayjs(timestamp).format('YYYYMMDD_HHmmss_SSS'), timestamp % 1000, requestId]
    .filter(Boolean)
    .join('_');
}

/** Returns one capture for each sample, a day apart. */
export function createSampleCaptures(samples) {
  return samples.map(({durationSec}, sampleIndex) => {
    const timestamp = dayjs().subtract(sampleIndex, 'day').subtract(1, 'hour').valueOf();
    const captureId = createCaptureId('VID', timestamp);
    return {captureId, isVideo: true, sampleIndex, durationMs: durationSec * 1000, timestamp};
  });
}

/** Resolves with the listed captures, oldest first, each with its file `name`, `etag`, `bytes` and `thumbnail`. */
export function loadCaptures(captures, samples) {
  const loadCapture = async (capture) => {
    const {video, thumbnail} = await samples[capture.sampleIndex].load();
    const bytes = capture.isVideo ? video : thumbnail;
    const name = `${capture.captureId}/base.${capture.isVideo ? 'mp4' : 'jpg'}`;
    return {...capture, name, bytes, thumbnail, etag: `"${bytes.length}-${capture.timestamp}"`};
  };
  const listedCaptures = captures.filter((capture) => !capture.isTrashed);
  return Promise.all(listedCaptures.sort((first, second) => first.timestamp - second.timestamp).map(loadCapture));
}
