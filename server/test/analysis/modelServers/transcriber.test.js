import assert from 'node:assert/strict';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {OutageError} from '../../../src/analysis/OutageError.js';
import {createAnalysisService} from '../../../src/analysis/service.js';
import {useTemporaryDirectories} from '../../media/support/analysis.js';
import {startLoopbackServer} from '../../media/support/loopbackServer.js';
import {createSource, createSpeechFilter, H264_ARGUMENTS, renderFile} from '../../media/support/videos.js';

const createDirectory = useTemporaryDirectories();

const SEGMENT = {start: 0.5, end: 2, text: ' Open the valve.'};
const SPEECH_LOOP_FILTER = `${createSpeechFilter('Open the main valve now')},atrim=0.2:1.4,asetpts=N/SR/TB,aloop=-1:16000`;
const OUTAGE = {status: 503, error: {message: 'Loading model'}};

/** Renders a video that has speech while the ffmpeg expression `soundCondition` holds. */
function renderSpeech({durationSec = 6, soundCondition = '1'} = {}) {
  return renderFile([
    ...createSource(`color=gray:size=16x16:rate=1:duration=${durationSec}`),
    ...createSource(`${SPEECH_LOOP_FILTER},atrim=duration=${durationSec},volume='${soundCondition}':eval=frame`),
    ...H264_ARGUMENTS,
  ]);
}

/** `respond(index)` returns the JSON body of each response, with an optional `status`. */
async function startTranscriptionServer(context, respond, settings) {
  const forms = [];
  const url = await startLoopbackServer(context, async (request, response) => {
    forms.push(await new Response(await buffer(request), {headers: request.headers}).formData());
    const isKnownPath = request.url === '/v1/audio/transcriptions';
    const {status = 200, ...body} = isKnownPath ? respond(forms.length - 1) : {status: 404};
    response.writeHead(status, {'Content-Type': 'application/json'}).end(JSON.stringify(body));
  });
  const transcriptionServer = {url: `${url}/v1`, model: 'speech', ...settings};
  const analysis = createAnalysisService({transcriptionServer, threadCount: 1});
  context.after(() => analysis.close());
  return {analysis, forms};
}

async function transcribeWithResponse(context, body, videoOptions) {
  const {analysis} = await startTranscriptionServer(context, () => body);
  return (await analysis.transcribeVideo({videoPath: await renderSpeech(videoOptions)})).transcript;
}

test('sends a 16 kHz WAV and asks for segments that end between words', async (context) => {
  const {analysis, forms} = await startTranscriptionServer(context, () => ({segments: [SEGMENT]}), {language: 'auto'});

  await analysis.transcribeVideo({videoPath: await renderSpeech()});

  const {file, ...fields} = Object.fromEntries(forms[0]);
  const wav = Buffer.from(await file.arrayBuffer());
  const expectedFields = {
    response_format: 'verbose_json',
    temperature: '0',
    split_on_word: 'true',
    without_timestamps: 'false',
  };
  assert.deepEqual(fields, {model: 'speech', language: 'auto', ...expectedFields});
  assert.deepEqual([wav.readUInt32LE(4), wav.readUInt32LE(24)], [wav.length - 8, 16000]);
});

test('sends the title and the terms as the prompt, without special tokens', async (context) => {
  const {analysis, forms} = await startTranscriptionServer(context, () => ({segments: [SEGMENT]}));
  const speechContext = {title: 'Service the <|fr|> pump', terms: ['stator', 'rotor']};

  await analysis.transcribeVideo({videoPath: await renderSpeech(), speechContext});

  assert.equal(forms[0].get('prompt'), 'Service the fr pump. stator, rotor.');
});

for (const serverLanguage of ['de', 'german']) {
  test(`reads the language "${serverLanguage}" as its code`, async (context) => {
    const {analysis} = await startTranscriptionServer(context, () => ({language: serverLanguage, segments: [SEGMENT]}));

    const {language} = await analysis.transcribeVideo({videoPath: await renderSpeech()});

    assert.equal(language, 'de');
  });
}

test('returns segments in video time', async (context) => {
  const transcript = await transcribeWithResponse(context, {segments: [SEGMENT]}, {soundCondition: 'gte(t,3)'});

  assert.deepEqual(
    transcript.map(({startSec, text}) => [Math.round(startSec), text]),
    [[3, 'Open the valve.']],
  );
});

test('uses the whole text when segments is null', async (context) => {
  const transcript = await transcribeWithResponse(context, {text: 'Open the valve.', segments: null});

  assert.deepEqual(
    transcript.map(({text}) => text),
    ['Open the valve.'],
  );
});

test('limits a segment to the end of the audio', async (context) => {
  const [{endSec}] = await transcribeWithResponse(context, {segments: [{...SEGMENT, end: 30}]});

  assert.equal(Math.round(endSec), 6);
});

for (const [name, segment] of [
  ['a description of a sound', {...SEGMENT, text: ' [MUSIC]'}],
  ['text that the model rates as silence', {...SEGMENT, no_speech_prob: 0.9, avg_logprob: -1.5}],
  ['text for a silent part', {start: 2, end: 4, text: 'Thanks for watching!'}],
]) {
  test(`drops ${name}`, async (context) => {
    const videoOptions = {soundCondition: 'not(between(t,1,5))'};

    assert.deepEqual(await transcribeWithResponse(context, {segments: [segment]}, videoOptions), []);
  });
}

test('sends nothing for a silent track', async (context) => {
  const {analysis, forms} = await startTranscriptionServer(context, () => ({segments: [SEGMENT]}));

  const {narrationStatus} = await analysis.transcribeVideo({videoPath: await renderSpeech({soundCondition: '0'})});

  assert.deepEqual([narrationStatus, forms.length], ['absent', 0]);
});

test('splits long audio into requests of at most 5 minutes', async (context) => {
  const {analysis, forms} = await startTranscriptionServer(context, () => ({segments: [SEGMENT]}));

  const {transcript} = await analysis.transcribeVideo({videoPath: await renderSpeech({durationSec: 330})});

  assert.deepEqual(
    forms.map((form) => form.get('file').size < 10e6),
    [true, true],
  );
  assert.ok(transcript[1].startSec > 270, `startSec is ${transcript[1].startSec}`);
});

test('reports 503 as an outage', async (context) => {
  await assert.rejects(transcribeWithResponse(context, OUTAGE), OutageError);
});

test('saves the video during an outage, and transcribes it afterwards', async (context) => {
  const {analysis} = await startTranscriptionServer(context, (index) => (index === 0 ? OUTAGE : {segments: [SEGMENT]}));
  const videoPath = await renderSpeech();

  const {recording} = await analysis.ingestVideo({inputPath: videoPath, outputDirectory: await createDirectory()});
  const transcribedRecording = await analysis.transcribeRecording({recording, videoPath});

  assert.equal(analysis.needsTranscript(recording), true);
  assert.equal(transcribedRecording.transcript[0].text, 'Open the valve.');
});
