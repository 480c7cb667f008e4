import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {after, before, describe, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {listRecognitionTerms} from '../../src/analysis/comparison/index.js';
import {VIDEO_FILE} from '../../src/analysis/files.js';
import {createRecording} from '../../src/analysis/recording.js';
import {createAnalysisService} from '../../src/analysis/service.js';
import {getTestAnalysisSettings, requireSpeechModel} from '../media/support/speechModel.js';
import {H264_ARGUMENTS, renderFile} from '../media/support/videos.js';
import {getValues} from './support.js';

const ALL_DONE = Array(6).fill('done');
const OUTLINE = [
  'Shut off the water',
  'Push the bleed button',
  'Twist off the canister',
  'Discard the used element',
  'Fit a fresh element',
  'Turn the water back on',
].map((title) => ({title}));
const STEP_START_SECS = [10.5, 17.1, 26.6, 32.7, 38.6, 45.3];

const getSamplePath = (name) => fileURLToPath(new URL(`../../../dev/samples/${name}.mp4`, import.meta.url));

async function convertSample(name, outputArguments) {
  // renderFile caches by its arguments, so they must change when the sample does.
  const hash = createHash('sha256')
    .update(await fs.readFile(getSamplePath(name)))
    .digest('hex');
  return renderFile(['-i', getSamplePath(name), '-metadata', `comment=${hash}`, ...H264_ARGUMENTS, ...outputArguments]);
}

describe('the analysis service with the sample videos', requireSpeechModel(), () => {
  let analysis;
  let workDirectory;
  let reference;
  let steps;

  async function ingestVideo(inputPath) {
    const outputDirectory = await fs.mkdtemp(path.join(workDirectory, 'video-'));
    const {recording} = await analysis.ingestVideo({inputPath, outputDirectory});
    return {...recording, videoPath: path.join(outputDirectory, VIDEO_FILE)};
  }

  const compareVideo = async (inputPath) =>
    analysis.compareAttempt({steps, reference, attempt: await ingestVideo(inputPath)});

  before(async () => {
    analysis = createAnalysisService(getTestAnalysisSettings());
    workDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'stepwright-comparison-'));
    reference = await ingestVideo(getSamplePath('water-filter'));
    ({steps} = await analysis.generateSop({title: 'Replace the water filter', recording: reference}));
  });

  after(async () => {
    await analysis.close();
    await fs.rm(workDirectory, {recursive: true});
  });

  test('passes the faithful take with nothing to review', async () => {
    const {score, verdicts} = await compareVideo(getSamplePath('water-filter-faithful'));

    assert.equal(score, 100);
    assert.deepEqual(
      verdicts.filter(({needsReview}) => needsReview),
      [],
    );
  });

  test('marks the omitted step as missed', async () => {
    const {verdicts} = await compareVideo(getSamplePath('water-filter-step-omitted'));

    assert.deepEqual(getValues(verdicts), ALL_DONE.with(1, 'missed'));
  });

  test('marks the moved step as out of order', async () => {
    const {verdicts} = await compareVideo(getSamplePath('water-filter-step-moved'));

    assert.deepEqual(getValues(verdicts), ALL_DONE.with(1, 'out_of_order'));
  });

  test('finds the moved step without sound', async () => {
    const {verdicts} = await compareVideo(await convertSample('water-filter-step-moved', ['-an']));

    assert.deepEqual(getValues(verdicts), ALL_DONE.with(1, 'out_of_order'));
  });

  test('gives narration over a wall no score', async () => {
    await assert.rejects(compareVideo(getSamplePath('water-filter-wall')), {code: 'video_still'});
  });

  test("requests review of every step that is narrated over another job's picture", async () => {
    const narration = ['-i', getSamplePath('water-filter-faithful'), '-map', '0:v', '-map', '1:a', '-shortest'];
    const videoPath = await renderFile(['-i', getSamplePath('flat-tire'), ...narration, '-c', 'copy']);

    const {verdicts} = await compareVideo(videoPath);

    assert.ok(verdicts.every(({needsReview, evidence}) => needsReview && evidence.basis === 'said_only'));
  });

  test('marks the last step as missed when the take ends early', async () => {
    const {score, verdicts} = await compareVideo(await convertSample('water-filter-faithful', ['-t', '35.2']));

    assert.deepEqual([score, getValues(verdicts)], [83, ALL_DONE.with(5, 'missed')]);
  });

  test('marks a step that is cut out of the take as missed', async () => {
    const isKept = 'not(between(t\\,17.6\\,22.9))';
    const filters = ['-vf', `select=${isKept},setpts=N/FRAME_RATE/TB`, '-af', `aselect=${isKept},asetpts=N/SR/TB`];

    const {score, verdicts} = await compareVideo(await convertSample('water-filter-faithful', filters));

    assert.deepEqual([score, getValues(verdicts)], [83, ALL_DONE.with(2, 'missed')]);
  });

  test("hears no step in another job's narration when prompted with the SOP's terms", async () => {
    const speechContext = {terms: listRecognitionTerms(steps)};
    const {transcript} = await analysis.transcribeVideo({videoPath: getSamplePath('flat-tire'), speechContext});

    const attempt = createRecording({durationSec: 50, transcript});

    assert.doesNotMatch(transcript.map(({text}) => text).join(' '), /valve|cartridge|housing|filter/i);
    await assert.rejects(analysis.compareAttempt({steps, reference, attempt}), {code: 'video_unrelated'});
  });

  for (const [name, fields] of [
    ['narration', {}],
    ['picture', {transcript: []}],
  ]) {
    test(`finds the clips of an outline in other words by the ${name}`, async () => {
      const clips = await analysis.alignOutline({steps: OUTLINE, recording: {...reference, ...fields}});

      clips.forEach(({startSec, imageSec, endSec}, index) => {
        assert.ok(Math.abs(startSec - STEP_START_SECS[index]) <= 2.5, `step ${index} starts at ${startSec}`);
        assert.ok(startSec <= imageSec && imageSec <= endSec);
      });
    });
  }

  test('gives no clip to an outline step that is not in the video', async () => {
    const outline = OUTLINE.toSpliced(4, 0, {title: 'Lubricate the O-ring with silicone grease'});

    const clips = await analysis.alignOutline({steps: outline, recording: reference});

    assert.deepEqual(clips[4], {startSec: null, endSec: null, imageSec: null, needsReview: true});
  });

  test('gives another procedure no score', async () => {
    await assert.rejects(compareVideo(getSamplePath('coffee-machine')), {code: 'video_unrelated'});
  });

  test('gives a dark video no score', async () => {
    const videoPath = await convertSample('water-filter-faithful', [
      '-t',
      '12',
      '-vf',
      'scale=320:-2,lutyuv=y=16+val/30',
    ]);

    await assert.rejects(compareVideo(videoPath), {code: 'video_too_dark'});
  });

  test("gives the expert's own file no score", async () => {
    await assert.rejects(compareVideo(getSamplePath('water-filter')), {code: 'video_is_reference'});
  });

  test("gives the expert's video no score after trimming and re-encoding", async () => {
    const videoPath = await convertSample('water-filter', ['-ss', '9', '-vf', 'scale=480:-2', '-b:a', '48k']);

    await assert.rejects(compareVideo(videoPath), {code: 'video_is_reference'});
  });

  test("gives the expert's video no score after trimming without sound", async () => {
    const videoPath = await convertSample('water-filter', ['-ss', '9.4', '-an', '-vf', 'scale=480:-2']);

    await assert.rejects(compareVideo(videoPath), {code: 'video_is_reference'});
  });

  test("gives the expert's video no score after re-encoding without sound", async () => {
    const videoPath = await convertSample('water-filter', ['-an', '-vf', 'scale=640:-2', '-crf', '30']);

    await assert.rejects(compareVideo(videoPath), {code: 'video_is_reference'});
  });
});
