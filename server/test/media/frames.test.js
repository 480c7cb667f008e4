import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {getFrameFile} from '../../src/analysis/files.js';
import {extractFrames} from '../../src/base/media/frames.js';
import {probeMedia} from '../../src/base/media/probe.js';
import {useAnalysis} from './support/analysis.js';
import {HEVC_ARGUMENTS} from './support/deviceVideos.js';
import {readColor} from './support/inspection.js';
import {createSource, renderFile} from './support/videos.js';

const {createDirectory, ingestFile} = useAnalysis();

/** 13 s in which the luma rises by 16 a second, from black. */
const CLOCK = createSource("color=size=64x64:rate=30:duration=13,geq=lum='16+16*T':cb=128:cr=128");
const MAX_ERROR_SEC = 0.1;

function renderClock(keyframeIntervalSec) {
  return renderFile([
    ...CLOCK,
    '-c:v',
    'libx264',
    '-crf',
    '10',
    '-bf',
    '2',
    '-sc_threshold',
    '0',
    '-g',
    String(30 * keyframeIntervalSec),
  ]);
}

async function readShownSec(frameFile) {
  const [red] = await readColor(frameFile.path);
  return (red * 219) / 255 / 16;
}

async function assertFrameShowsItsTime(frameFile) {
  const shownSec = await readShownSec(frameFile);
  assert.ok(Math.abs(shownSec - frameFile.timeSec) <= MAX_ERROR_SEC, `${frameFile.timeSec} s shows ${shownSec} s`);
}

for (const [name, renderInput, expectedSecs] of [
  ['a keyframe every second', () => renderClock(1), [0, 3, 6, 9, 12]],
  ['a keyframe every 2 s', () => renderClock(2), [0, 4, 6, 10, 12]],
  ['a keyframe every 8 s', () => renderClock(8), [0, 3, 6, 9, 12]],
  ['MPEG-4', () => renderFile([...CLOCK, '-c:v', 'mpeg4', '-q:v', '1', '-g', '30']), [0, 3, 6, 9, 12]],
  ['HEVC', () => renderFile([...CLOCK, ...HEVC_ARGUMENTS, '-crf', '10', '-g', '30']), [0, 3, 6, 9, 12]],
  ['VP8', () => renderFile([...CLOCK, '-c:v', 'libvpx', '-g', '300'], 'webm'), [0, 3, 6, 9, 12]],
]) {
  test(`names each frame by its true time, in a video with ${name}`, async () => {
    const {frameSecs, outputDirectory} = await ingestFile(await renderInput());

    assert.deepEqual(frameSecs, expectedSecs);
    for (const timeSec of frameSecs) {
      await assertFrameShowsItsTime({timeSec, path: path.join(outputDirectory, getFrameFile(timeSec))});
    }
  });
}

for (const intervalSec of [0.5, 1]) {
  test(`samples part of a video every ${intervalSec} s, with times in the whole video`, async () => {
    const media = await probeMedia(await renderClock(1));

    const frameFiles = await extractFrames(media, await createDirectory(), {startSec: 4.5, endSec: 8.5, intervalSec});

    assert.equal(frameFiles.length, 4 / intervalSec);
    for (const frameFile of frameFiles) {
      assert.ok(frameFile.timeSec >= 4.5 && frameFile.timeSec < 8.5, `timeSec is ${frameFile.timeSec}`);
      await assertFrameShowsItsTime(frameFile);
    }
  });
}

test('writes to a directory whose name has ffmpeg pattern characters', async () => {
  const outputDirectory = path.join(await createDirectory(), "100%d it's: here");

  const {frameSecs} = await ingestFile(await renderClock(1), {outputDirectory});

  assert.equal(frameSecs.length, 5);
});

/** Frames at 0, 4 and 8 s only, each brighter than the last, under 13 s of sound. */
function renderScreenRecording() {
  const screens =
    "color=size=64x64:rate=10:duration=13,geq=lum='16+16*T':cb=128:cr=128,select='eq(t,0)+eq(t,4)+eq(t,8)'";
  const sources = [screens, 'sine=duration=13'].flatMap(createSource);
  return renderFile([...sources, '-fps_mode', 'vfr', '-c:v', 'libx264', '-bf', '0', '-crf', '10']);
}

test('samples the screen that is displayed at each time, in a video with frames only at changes', async () => {
  const frameFiles = await extractFrames(await probeMedia(await renderScreenRecording()), await createDirectory());

  const shownSecs = await Promise.all(frameFiles.map(readShownSec));
  assert.deepEqual(
    frameFiles.map(({timeSec}) => timeSec),
    [0, 3, 6, 9, 12],
  );
  assert.deepEqual(shownSecs.map(Math.round), [0, 0, 4, 8, 8]);
});

test('samples a part of a screen recording in which the screen does not change', async () => {
  const media = await probeMedia(await renderScreenRecording());

  const frameFiles = await extractFrames(media, await createDirectory(), {startSec: 5, endSec: 7, intervalSec: 1});

  assert.deepEqual((await Promise.all(frameFiles.map(readShownSec))).map(Math.round), [4, 4]);
});
