import assert from 'node:assert/strict';
import {test} from 'node:test';
import {deserializeRecording, serializeRecording} from '../../../src/analysis/recording.js';
import {useAnalysis} from '../../media/support/analysis.js';
import {getTestAnalysisSettings, requireSpeechModel} from '../../media/support/speechModel.js';
import {
  createSource,
  createSpeechFilter,
  H264_ARGUMENTS,
  NARRATED_SCENES,
  renderFile,
  renderVideo,
} from '../../media/support/videos.js';

const {analysis, ingestFile} = useAnalysis(getTestAnalysisSettings());

const NON_SPEECH_SOUNDS = {
  silence: 'anullsrc=r=16000:cl=mono',
  'machine noise': 'anoisesrc=color=brown:amplitude=0.5:seed=1,tremolo=f=3:d=0.8',
  drilling: "aevalsrc='0.3*(mod((180+60*sin(t*2))*t,1)-0.5)*lt(mod(t,3),1.8)':s=16000",
  music: "aevalsrc='0.3*exp(-4*mod(t,1/3))*sin(2*PI*220*pow(2,mod(floor(t*3)*7,12)/12)*t)':s=16000",
};

/** Renders 18 s in which the picture changes at 9 s, with the sound of `audioFilter`. */
async function renderVideoWithSound(audioFilter) {
  const picturePath = await renderVideo({scenes: [{durationSec: 9}, {durationSec: 9}]});
  return renderFile(['-i', picturePath, ...createSource(audioFilter), '-t', '18', ...H264_ARGUMENTS]);
}

async function generateSop(inputPath, markerSecs = []) {
  const {recording} = await ingestFile(inputPath);
  return analysis.generateSop({title: 'Change a filter', recording: {...recording, markerSecs}});
}

test('transcribes each sentence at the time it was said', requireSpeechModel(), async () => {
  const {transcript} = await analysis.transcribeVideo({videoPath: await renderVideo({scenes: NARRATED_SCENES})});

  assert.deepEqual(
    transcript.map((segment) => Math.floor(segment.startSec)),
    [0, 6, 12],
  );
  assert.match(transcript[1].text, /remove the old filter/);
});

test('keeps true times when a long video is split into chunks', requireSpeechModel(), async () => {
  const sceneCount = 24;
  const scenes = Array.from({length: sceneCount}, (_, index) => NARRATED_SCENES[index % NARRATED_SCENES.length]);

  const {transcript} = await analysis.transcribeVideo({videoPath: await renderVideo({scenes})});

  const expectedSecs = scenes.map((_, index) => 6 * index);
  assert.deepEqual(
    transcript.map((segment) => Math.floor(segment.startSec)),
    expectedSecs,
  );
});

test('gives the same words and confidences for the same audio', requireSpeechModel(), async () => {
  const videoPath = await renderVideo({scenes: NARRATED_SCENES});

  assert.deepEqual(await analysis.transcribeVideo({videoPath}), await analysis.transcribeVideo({videoPath}));
});

test('writes what a trainee says, not the terms of the prompt', requireSpeechModel(), async () => {
  const videoPath = await renderVideoWithSound(
    createSpeechFilter('We had lunch in the park, and then we walked home.'),
  );
  const speechContext = {terms: ['supply valve', 'pressure', 'housing', 'cartridge', 'bucket']};

  const {transcript} = await analysis.transcribeVideo({videoPath, speechContext});

  assert.match(
    transcript.map((segment) => segment.text).join(' '),
    /^We had lunch in the park,? and then we walked home\.$/,
  );
});

test('detects the language', requireSpeechModel(), async () => {
  const {language} = await analysis.transcribeVideo({videoPath: await renderVideo({scenes: NARRATED_SCENES})});

  assert.equal(language, 'en');
});

test('transcribes a recording of the first release again', requireSpeechModel(), async () => {
  const transcript = [{startSec: 0, endSec: 4, text: 'first turn of the water'}];
  const fields = {durationSec: 18, transcript, narrationStatus: 'understood', fingerprints: ['a'], frames: []};
  const recording = deserializeRecording(JSON.stringify({version: 1, ...fields}));
  assert.equal(analysis.needsTranscript(recording), true);

  const videoPath = await renderVideo({scenes: NARRATED_SCENES});
  const stored = deserializeRecording(serializeRecording(await analysis.transcribeRecording({recording, videoPath})));

  assert.match(stored.transcript[0].text, /^First, turn off the water/);
  assert.equal(analysis.needsTranscript(stored), false);
});

test('times narration from the start of the video when the audio track starts late', requireSpeechModel(), async () => {
  const inputPath = await renderVideo({scenes: NARRATED_SCENES});
  const inputs = ['-i', inputPath, '-itsoffset', '2', '-i', inputPath];

  const {recording} = await ingestFile(await renderFile([...inputs, '-map', '0:v', '-map', '1:a', '-c', 'copy']));

  assert.equal(Math.floor(recording.transcript[0].startSec), 2);
});

test('understands very quiet narration', requireSpeechModel(), async () => {
  const videoPath = await renderVideoWithSound(`${createSpeechFilter(NARRATED_SCENES[0].narration)},volume=-40dB`);

  const {transcript} = await analysis.transcribeVideo({videoPath});

  assert.match(transcript[0].text, /turn off the water/);
});

test('understands narration over steady machine noise', requireSpeechModel(), async () => {
  const speech = `${createSpeechFilter(NARRATED_SCENES[0].narration)},adelay=4000`;
  const noise = 'anoisesrc=color=pink:amplitude=0.15:seed=1:r=16000';

  const videoPath = await renderVideoWithSound(`${speech}[speech];${noise}[noise];[speech][noise]amix`);
  const {transcript} = await analysis.transcribeVideo({videoPath});

  assert.match(transcript[0].text, /the water/);
});

for (const [name, audioFilter] of Object.entries(NON_SPEECH_SOUNDS)) {
  test(`hears no narration in ${name}`, requireSpeechModel(), async () => {
    const narration = await analysis.transcribeVideo({
      videoPath: await renderVideoWithSound(audioFilter),
      speechContext: {title: 'Replace the water filter'},
    });

    assert.deepEqual(narration, {narrationStatus: 'absent', language: null, transcript: []});
  });
}

test('splits a video with no audio track at its markers, and flags every step', async () => {
  const sop = await generateSop(await renderVideo({scenes: [{durationSec: 9}, {durationSec: 9}]}), [9]);

  assert.deepEqual(
    sop.steps.map(({startSec, needsReview}) => ({startSec, needsReview})),
    [
      {startSec: 0, needsReview: true},
      {startSec: 9, needsReview: true},
    ],
  );
});
