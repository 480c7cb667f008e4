import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {getFrameFile} from '../../src/analysis/files.js';
import {extractFrames} from '../../src/base/media/frames.js';
import {probeMedia} from '../../src/base/media/probe.js';
import {useAnalysis} from './support/analysis.js';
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

async function assertFrameShowsItsTime(frameFile) {
  const [red] = await readColor(frameFile.path);
  const shownSec = (red * 219) / 255 / 16;
  assert.ok(Math.abs(shownSec - frameFile.timeSec) <= MAX_ERROR_SEC, `${frameFile.timeSec} s shows ${shownSec} s`);
}

for (const [name, renderInput, expectedSecs] of [
  ['a keyframe every second', () => renderClock(1), [0, 3, 6, 9, 12]],
  ['a keyframe every 2 s', () => renderClock(2), [0, 4, 6, 10, 12]],
  ['a keyframe every 8 s', () => renderClock(8), [0, 3, 6, 9, 12]],
  ['a codec that is converted', () => renderFile([...CLOCK, '-c:v', 'mpeg4', '-q:v', '1']), [0, 3, 6, 9, 12]],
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
