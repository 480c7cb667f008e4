import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {THUMBNAIL_FILE} from '../../src/analysis/files.js';
import {useAnalysis} from './support/analysis.js';
import {HEVC_ARGUMENTS, renderBrowserWebm, renderHdrVideo, renderPortraitBytes} from './support/deviceVideos.js';
import {inspectFile, measureCombing, readColor} from './support/inspection.js';
import {createSource, H264_ARGUMENTS, renderFile, renderSilentVideo} from './support/videos.js';

const {createDirectory, ingestBytes, ingestFile} = useAnalysis();

const PICTURE = createSource('testsrc2=size=320x180:rate=10:duration=6');
const TONE = createSource('sine=duration=6');

async function describeStreams(videoPath) {
  const {streams} = await inspectFile(videoPath);
  return streams.map((stream) => [stream.codec_name, stream.pix_fmt].filter(Boolean).join(' '));
}

test('copies the packets of an H.264 video instead of encoding it again', async () => {
  const {recording} = await ingestFile(await renderFile([...PICTURE, ...TONE, ...H264_ARGUMENTS]));

  const [uploadFingerprint, webFingerprint] = recording.fingerprints;
  assert.equal(webFingerprint, uploadFingerprint);
});

test('writes the index before the media data, so that playback can start early', async () => {
  const {videoPath} = await ingestFile(await renderFile([...PICTURE, ...H264_ARGUMENTS]));

  const bytes = await fs.readFile(videoPath);
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
});

for (const [name, extension, codecArguments] of [
  ['HEVC', 'mov', HEVC_ARGUMENTS],
  ['10-bit H.264', 'mp4', [...H264_ARGUMENTS, '-pix_fmt', 'yuv420p10le']],
  ['VP9 with Opus', 'webm', ['-c:v', 'libvpx-vp9', '-deadline', 'realtime', '-c:a', 'libopus']],
  ['H.264 with PCM audio', 'mov', [...H264_ARGUMENTS, '-c:a', 'pcm_s16le']],
  ['H.264 with ADPCM audio', 'mov', [...H264_ARGUMENTS, '-c:a', 'adpcm_ima_qt']],
  ['an AVCHD camcorder file', 'mts', [...H264_ARGUMENTS, '-c:a', 'ac3']],
  ['an MPEG-2 camcorder file', 'vob', ['-r', '25', '-c:v', 'mpeg2video', '-bf', '2', '-c:a', 'mp2']],
  ['a DV camcorder file', 'dv', ['-target', 'pal-dv']],
  ['an AVI with B-frames', 'avi', ['-c:v', 'mpeg4', '-bf', '2', '-c:a', 'libmp3lame']],
  ['an AVI with Motion JPEG', 'avi', ['-c:v', 'mjpeg', '-c:a', 'pcm_u8']],
  ['WMV', 'wmv', ['-c:v', 'wmv2', '-c:a', 'wmav2']],
  ['a video with odd dimensions', 'mov', ['-vf', 'scale=321:181', '-c:v', 'mjpeg']],
]) {
  test(`converts ${name} to 8-bit H.264 with AAC`, async () => {
    const {videoPath, durationSec} = await ingestFile(
      await renderFile([...PICTURE, ...TONE, ...codecArguments], extension),
    );

    assert.equal(Math.round(durationSec), 6);
    assert.deepEqual(await describeStreams(videoPath), ['h264 yuv420p', 'aac']);
  });
}

for (const [name, codecArguments] of [
  ['H.264', H264_ARGUMENTS],
  ['HEVC', HEVC_ARGUMENTS],
]) {
  test(`writes upright images for a portrait ${name} video`, async () => {
    const {width, height, outputDirectory} = await ingestBytes(await renderPortraitBytes(codecArguments));

    const thumbnailPath = path.join(outputDirectory, THUMBNAIL_FILE);
    assert.deepEqual({width, height}, {width: 180, height: 320});
    assert.deepEqual(await readColor(thumbnailPath, {y: 0.25}), [255, 255, 255]);
    assert.deepEqual(await readColor(thumbnailPath, {y: 0.75}), [0, 0, 0]);
  });
}

for (const transfer of ['arib-std-b67', 'smpte2084']) {
  test(`restores the colors of an HDR video with transfer ${transfer}`, async () => {
    const {outputDirectory} = await ingestFile(await renderHdrVideo({color: '0x963c28', transfer}));

    const color = await readColor(path.join(outputDirectory, THUMBNAIL_FILE));
    const differences = [0x96, 0x3c, 0x28].map((expected, index) => Math.abs(color[index] - expected));
    assert.ok(Math.max(...differences) < 12, `color is ${color}`);
  });
}

test('measures a WebM with no duration header, and writes one that has it', async () => {
  const inputPath = await renderBrowserWebm();
  assert.equal((await inspectFile(inputPath)).format.duration, undefined);

  const {durationSec, videoPath} = await ingestFile(inputPath);

  assert.equal(Math.round(durationSec), 6);
  assert.equal(Math.round((await inspectFile(videoPath)).format.duration), 6);
});

test('removes the location from the web video', async () => {
  const location = '+48.8577+002.2950/';
  const metadata = [
    '-metadata',
    `location=${location}`,
    '-metadata',
    `com.apple.quicktime.location.ISO6709=${location}`,
  ];
  const copyArguments = ['-i', await renderSilentVideo(), '-c', 'copy', '-movflags', 'use_metadata_tags'];
  const inputPath = await renderFile([...copyArguments, ...metadata], 'mov');
  assert.match(JSON.stringify(await inspectFile(inputPath)), /48\.8577/);

  const {videoPath} = await ingestFile(inputPath);

  assert.doesNotMatch(JSON.stringify(await inspectFile(videoPath)), /48\.8577/);
});

test('leaves out a subtitle track, where drones write their position', async () => {
  const subtitlePath = path.join(await createDirectory(), 'telemetry.srt');
  await fs.writeFile(subtitlePath, '1\n00:00:00,000 --> 00:00:05,000\nGPS (2.2950, 48.8577)\n');
  const inputs = ['-i', await renderSilentVideo(), '-i', subtitlePath];

  const {videoPath} = await ingestFile(await renderFile([...inputs, '-c:v', 'copy', '-c:s', 'mov_text']));

  assert.deepEqual(await describeStreams(videoPath), ['h264 yuv420p']);
});

test('keeps one video track and one audio track', async () => {
  const maps = ['-map', '0', '-map', '0', '-map', '1', '-map', '1', '-timecode', '01:00:00:00'];

  const {videoPath} = await ingestFile(await renderFile([...PICTURE, ...TONE, ...maps, ...H264_ARGUMENTS], 'mov'));

  assert.deepEqual(await describeStreams(videoPath), ['h264 yuv420p', 'aac']);
});

test('ignores a track whose codec is not supported', async () => {
  const tracks = ['-map', '0', '-map', '1', '-map', '1', '-c:a:0', 'wavpack', '-c:a:1', 'aac'];

  const {videoPath} = await ingestFile(await renderFile([...PICTURE, ...TONE, ...tracks, ...H264_ARGUMENTS], 'mkv'));

  assert.deepEqual(await describeStreams(videoPath), ['h264 yuv420p', 'aac']);
});

test('ignores a still image that precedes the video track', async () => {
  const still = createSource('color=size=64x64:rate=1:duration=1');

  const {width} = await ingestFile(
    await renderFile([...still, ...PICTURE, '-map', '0', '-map', '1', ...H264_ARGUMENTS]),
  );

  assert.equal(width, 320);
});

for (const [frameRate, expectedFrameRate] of [
  [60, '60/1'],
  [240, '30/1'],
]) {
  test(`serves a video of ${frameRate} frames a second at ${expectedFrameRate}`, async () => {
    const source = createSource(`testsrc2=size=64x64:rate=${frameRate}:duration=6`);

    const {videoPath} = await ingestFile(await renderFile([...source, ...H264_ARGUMENTS]));

    assert.equal((await inspectFile(videoPath)).streams[0].avg_frame_rate, expectedFrameRate);
  });
}

test('removes the combing of an interlaced video from its images and from the web video', async () => {
  const movingEdge = "color=size=320x180:rate=50:duration=6,geq=lum='if(lt(X,mod(N*16,320)),235,16)':cb=128:cr=128";
  const interlacing = ['-vf', 'interlace=lowpass=0', '-flags', '+ildct', '-crf', '10'];
  const inputPath = await renderFile([...createSource(movingEdge), ...interlacing, ...H264_ARGUMENTS]);
  assert.ok((await measureCombing(inputPath)) > 5);

  const {outputDirectory, videoPath} = await ingestFile(inputPath);

  assert.ok((await measureCombing(path.join(outputDirectory, THUMBNAIL_FILE))) < 1);
  assert.ok((await measureCombing(videoPath)) < 1);
});
