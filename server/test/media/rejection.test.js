import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import {AnalysisError} from '../../src/base/AnalysisError.js';
import {assertAcceptable, probeMedia} from '../../src/base/media/probe.js';
import {useAnalysis} from './support/analysis.js';
import {
  createSource,
  H264_ARGUMENTS,
  NARRATED_SCENES,
  renderFile,
  renderSilentVideo,
  renderVideo,
} from './support/videos.js';

const {createDirectory, ingestBytes, ingestFile} = useAnalysis();

const PROPERTY_TEST_OPTIONS = {timeout: 10 * 60_000};

function renderGrayVideo({durationSec, size = '16x16', codecArguments = H264_ARGUMENTS, extension}) {
  return renderFile(
    [...createSource(`color=gray:size=${size}:rate=1:duration=${durationSec}`), ...codecArguments],
    extension,
  );
}

async function assertIngestedOrRefused(bytes) {
  try {
    assert.ok((await ingestBytes(bytes)).frameSecs.length > 0);
  } catch (error) {
    assert.ok(error instanceof AnalysisError, error);
  }
}

test('refuses an empty file', async () => {
  await assert.rejects(ingestBytes(''), {code: 'not_a_video'});
});

test('refuses a text file', async () => {
  await assert.rejects(ingestBytes('Step 1: open the valve.'), {code: 'not_a_video'});
});

test('refuses a photo', async () => {
  const photo = sharp({create: {width: 64, height: 64, channels: 3, background: 'red'}});

  await assert.rejects(ingestBytes(await photo.jpeg().toBuffer()), {code: 'not_a_video'});
});

test('refuses a sound recording', async () => {
  await assert.rejects(ingestFile(await renderFile(createSource('sine=duration=6'))), {code: 'not_a_video'});
});

test('refuses a playlist that names another video', async () => {
  const directory = await createDirectory();
  await fs.copyFile(await renderSilentVideo(), path.join(directory, 'other.mp4'));
  await fs.writeFile(path.join(directory, 'upload.mp4'), 'ffconcat version 1.0\nfile other.mp4\n');

  await assert.rejects(ingestFile(path.join(directory, 'upload.mp4')), {code: 'not_a_video'});
});

test('names a codec that is not on the whitelist', async () => {
  const inputPath = await renderGrayVideo({durationSec: 6, codecArguments: ['-c:v', 'ffv1'], extension: 'mkv'});

  await assert.rejects(ingestFile(inputPath), {code: 'video_unsupported', message: /ffv1/});
});

test('refuses frames above the pixel limit', async () => {
  const inputPath = await renderGrayVideo({durationSec: 1, size: '4200x4200'});

  await assert.rejects(ingestFile(inputPath), {code: 'video_unsupported', message: /4200x4200/});
});

test('refuses a video under 5 s', async () => {
  await assert.rejects(ingestFile(await renderSilentVideo(4.8)), {code: 'video_too_short'});
});

test('accepts a video of exactly 5 s', async () => {
  assert.equal((await ingestFile(await renderSilentVideo(5))).durationSec, 5);
});

test('allows 2 s above 20 minutes', async () => {
  const media = await probeMedia(await renderGrayVideo({durationSec: 1202}));

  assert.doesNotThrow(() => assertAcceptable(media));
});

test('refuses a video 3 s above 20 minutes', async () => {
  await assert.rejects(ingestFile(await renderGrayVideo({durationSec: 1203})), {code: 'video_too_long'});
});

for (const [name, extension, muxerArguments] of [
  ['an MP4 with its index first', 'mp4', ['-movflags', '+faststart']],
  ['an MP4 with its index last', 'mp4', []],
  ['a Matroska file', 'mkv', []],
  ['an AVI file', 'avi', []],
  ['a WMV file', 'wmv', ['-c:v', 'wmv2']],
]) {
  for (const fraction of [0.1, 0.5, 0.9]) {
    test(`refuses ${name} cut to ${fraction} of its size as truncated`, async () => {
      const copyArguments = ['-i', await renderSilentVideo(20), '-c', 'copy', ...muxerArguments];
      const bytes = await fs.readFile(await renderFile(copyArguments, extension));

      await assert.rejects(ingestBytes(bytes.subarray(0, bytes.length * fraction)), {code: 'video_truncated'});
    });
  }
}

test('accepts what a browser recorded before it was interrupted', async () => {
  const bytes = await fs.readFile(
    await renderFile(['-i', await renderSilentVideo(20), '-c', 'copy', '-live', '1'], 'mkv'),
  );

  const {durationSec} = await ingestBytes(bytes.subarray(0, bytes.length / 2));

  assert.ok(durationSec > 8 && durationSec < 12, `durationSec is ${durationSec}`);
});

test('accepts a whole WMV file', async () => {
  const inputPath = await renderFile(['-i', await renderSilentVideo(20), '-c:v', 'wmv2'], 'wmv');

  assert.equal((await probeMedia(inputPath)).isTruncated, false);
});

test('accepts what a camcorder wrote to an MPEG-TS file before it was interrupted', async () => {
  const bytes = await fs.readFile(await renderFile(['-i', await renderSilentVideo(20), '-c', 'copy'], 'ts'));

  const {durationSec} = await ingestBytes(bytes.subarray(0, bytes.length / 2));

  assert.ok(durationSec > 8 && durationSec < 12, `durationSec is ${durationSec}`);
});

test('does not blame the recording for a missing input file', async () => {
  await assert.rejects(ingestFile(path.join(await createDirectory(), 'missing.mp4')), {code: 'ENOENT'});
});

test('ingests or refuses a video cut at any byte', PROPERTY_TEST_OPTIONS, async () => {
  const mp4Path = await renderVideo({scenes: NARRATED_SCENES});
  const matroskaPath = await renderFile(['-i', mp4Path, '-c', 'copy', '-live', '1'], 'mkv');
  const files = [await fs.readFile(mp4Path), await fs.readFile(matroskaPath)];

  await fc.assert(
    fc.asyncProperty(fc.nat(files.length - 1), fc.nat(1000), (fileIndex, thousandths) =>
      assertIngestedOrRefused(files[fileIndex].subarray(0, (files[fileIndex].length * thousandths) / 1000)),
    ),
    {seed: 1, numRuns: 16},
  );
});

test('ingests or refuses a video with a damaged block', PROPERTY_TEST_OPTIONS, async () => {
  const bytes = await fs.readFile(await renderSilentVideo());

  await fc.assert(
    fc.asyncProperty(fc.nat(4000), fc.nat(255), (offset, value) =>
      assertIngestedOrRefused(Buffer.from(bytes).fill(value, offset, offset + 64)),
    ),
    {seed: 1, numRuns: 10},
  );
});
