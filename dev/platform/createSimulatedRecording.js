/** A CameraRecording (js/base/platform/camera.js) that calls `writeFile(durationSec)` when it stops or reaches its limit. */
export function createSimulatedRecording({maxDurationSec, writeFile}) {
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  let recordedMs = 0;
  let resumedAtMs = null;
  let limitTimer;

  async function pause() {
    clearTimeout(limitTimer);
    recordedMs += resumedAtMs === null ? 0 : Date.now() - resumedAtMs;
    resumedAtMs = null;
  }

  async function endRecording(reason) {
    await pause();
    await writeFile(recordedMs / 1000);
    finish(reason);
  }

  async function resume() {
    resumedAtMs = Date.now();
    limitTimer = setTimeout(() => endRecording('limit'), maxDurationSec * 1000 - recordedMs);
  }

  resume();
  return {finished, pause, resume, stop: () => endRecording('stopped')};
}
