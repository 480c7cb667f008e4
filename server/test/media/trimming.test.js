import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {useAnalysis} from './support/analysis.js';
import {measurePeakAmplitude, readRedValues} from './support/inspection.js';
import {renderTrimmedEnd, renderTrimmedStart} from './support/trimmedVideos.js';

const {ingestBytes} = useAnalysis();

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
