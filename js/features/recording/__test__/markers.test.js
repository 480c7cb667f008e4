import fc from 'fast-check';
import {flushQueue, setUpQueue} from '../../uploads/__test__/setUpQueue';
import {createRecorder} from '../createRecorder';

const FRAME_MS = 100;

/** A camera that appends a frame, the time of its scene, every FRAME_MS. Each command takes `latencyMs`. */
function createFrameCamera(latencyMs) {
  const frames = [];
  let isCapturing = false;
  setInterval(() => isCapturing && frames.push(Date.now()), FRAME_MS);
  const setCapturing = (value) => new Promise((resolve) => setTimeout(() => resolve((isCapturing = value)), latencyMs));
  const recording = {
    finished: new Promise(() => {}),
    pause: () => setCapturing(false),
    resume: () => setCapturing(true),
  };
  return {frames, startRecording: () => setCapturing(true).then(() => recording)};
}

const createDuration = (maxFrameCount) => fc.integer({min: 1, max: maxFrameCount}).map((count) => count * FRAME_MS);

test('after any pauses, a marker points at the frame that was filmed when it was set', async () => {
  const takes = fc.array(fc.record({pauseMs: createDuration(600), filmMs: createDuration(100)}), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(createDuration(8), takes, async (latencyMs, pausedTakes) => {
      const {queue, platform} = await setUpQueue();
      const recorder = createRecorder({target: {kind: 'sop'}, uploadQueue: queue, platform});
      const camera = createFrameCamera(latencyMs);
      const markedAtMs = [];
      recorder.start(camera);
      await flushQueue();
      await jest.advanceTimersByTimeAsync(latencyMs + 1000);

      for (const {pauseMs, filmMs} of pausedTakes) {
        recorder.pause();
        await jest.advanceTimersByTimeAsync(latencyMs + pauseMs);
        recorder.resume();
        await jest.advanceTimersByTimeAsync(latencyMs + filmMs);
        recorder.addMarker();
        markedAtMs.push(Date.now());
      }

      const {markerSecs} = queue.getUpload(recorder.getState().draftId);
      expect(markerSecs.map((markerSec) => camera.frames[Math.round((markerSec * 1000) / FRAME_MS) - 1])).toEqual(
        markedAtMs,
      );
      jest.clearAllTimers();
    }),
    {seed: 1, numRuns: 20},
  );
});
