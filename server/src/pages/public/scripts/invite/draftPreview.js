/** Returns `showPreview(blob)`, which plays `blob` in `video` and returns its object URL. */
export function createDraftPreview(video) {
  let shouldMeasureDuration = false;

  // MediaRecorder writes no duration, which disables the seek bar. Seeking past the end makes the browser measure it.
  video.addEventListener('loadedmetadata', () => {
    shouldMeasureDuration &&= video.duration === Infinity;
    if (shouldMeasureDuration) {
      video.currentTime = Number.MAX_SAFE_INTEGER;
    }
  });
  video.addEventListener('seeked', () => {
    if (shouldMeasureDuration) {
      shouldMeasureDuration = false;
      video.currentTime = 0;
    }
  });
  video.addEventListener('error', () => {
    if (shouldMeasureDuration) {
      // An interrupted recording ends inside a frame: the seek fails, but it plays from the start.
      shouldMeasureDuration = false;
      video.load();
    } else {
      // The server converts formats that this browser cannot play.
      video.parentElement.hidden = true;
    }
  });

  return function showPreview(blob) {
    shouldMeasureDuration = true;
    URL.revokeObjectURL(video.src);
    video.src = URL.createObjectURL(blob);
    video.parentElement.hidden = false;
    return video.src;
  };
}
