// An editor that trims without encoding leaves the cut packets in the file, and hides them with an edit list.
import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {useAnalysis} from './support/analysis.js';
import {measurePeakAmplitude, readRedValues} from './support/inspection.js';
import {createSource, H264_ARGUMENTS, renderFile} from './support/videos.js';

const {ingestBytes} = useAnalysis();

/** 12 s with one keyframe: red and loud while `cutExpression` holds, and otherwise blue and silent. */
function renderFootage(cutExpression) {
  return renderFile([
    ...createSource(`color=blue:size=64x64:rate=10:duration=12,drawbox=color=red:t=fill:enable='${cutExpression}'`),
    ...createSource(`aevalsrc='sin(2000*t)*${cutExpression}':duration=12`),
    ...H264_ARGUMENTS,
    ...['-g', '1000', '-sc_threshold', '0'],
  ]);
}

async function renderTrimmedStart() {
  return fs.readFile(await renderFile(['-ss', '4', '-i', await renderFootage('lt(t,3.9)'), '-c', 'copy']));
}

async function renderTrimmedEnd() {
  const bytes = await fs.readFile(await renderFootage('gt(t,8.1)'));
  // ffmpeg cannot write such an edit, so the duration of each track's edit is set directly, in milliseconds.
  for (const offset of [bytes.indexOf('elst'), bytes.lastIndexOf('elst')]) {
    bytes.writeUInt32BE(8000, offset + 12);
  }
  return bytes;
}

for (const [part, renderBytes] of [
  ['start', renderTrimmedStart],
  ['end', renderTrimmedEnd],
]) {
  test(`stores no frame that was cut from the ${part}`, async () => {
    const {files, outputDirectory, videoPath, durationSec} = await ingestBytes(await renderBytes());

    const imagePaths = files.filter((file) => file.endsWith('.jpg')).map((file) => path.join(outputDirectory, file));
    const redValues = (await Promise.all([videoPath, ...imagePaths].map(readRedValues))).flat();
    assert.equal(Math.round(durationSec), 8);
    assert.ok(redValues.length >= 80 && Math.max(...redValues) < 30, `red values are ${redValues}`);
  });

  test(`stores no sound that was cut from the ${part}`, async () => {
    const {videoPath} = await ingestBytes(await renderBytes());

    assert.ok((await measurePeakAmplitude(videoPath)) < 0.02);
  });
}
