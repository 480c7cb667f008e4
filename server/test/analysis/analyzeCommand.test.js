import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import path from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {getTestAnalysisSettings, requireSpeechModel} from '../media/support/speechModel.js';
import {NARRATED_SCENES, renderVideo} from '../media/support/videos.js';

const COMMAND_PATH = path.join(import.meta.dirname, '../../bin/analyze.js');

function createTranscriptRecording(scenes, offsetSec = 0) {
  const transcript = scenes.map(({narration}, index) => ({
    startSec: offsetSec + 8 * index,
    endSec: offsetSec + 8 * index + 4,
    text: narration,
  }));
  return {durationSec: offsetSec + 8 * scenes.length, transcript};
}

async function runCommand(requests) {
  const env = {PATH: process.env.PATH, SPEECH_MODEL_DIRECTORY: getTestAnalysisSettings().speechModelDirectory};
  const execution = promisify(execFile)(process.execPath, [COMMAND_PATH], {env});
  const lines = requests.map((request) => (typeof request === 'string' ? request : JSON.stringify(request)));
  execution.child.stdin.end(lines.join('\n'));
  const {stdout} = await execution;
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('transcribes a video', requireSpeechModel(), async () => {
  const videoPath = await renderVideo({scenes: NARRATED_SCENES});

  const [response] = await runCommand([{id: 7, operation: 'transcribeVideo', videoPath}]);

  assert.equal(response.id, 7);
  assert.match(response.transcript[0].text, /turn off the water/);
});

test('generates an SOP from a video', requireSpeechModel(), async () => {
  const recording = {videoPath: await renderVideo({scenes: NARRATED_SCENES})};

  const [{sop}] = await runCommand([{id: 1, operation: 'generateSop', title: 'Change a filter', recording}]);

  assert.match(sop.steps[0].title, /water/i);
});

test('compares two transcripts', async () => {
  const reference = createTranscriptRecording(NARRATED_SCENES);
  const steps = reference.transcript.map(({text, startSec, endSec}) => ({title: text, startSec, endSec}));
  const attempt = createTranscriptRecording([{narration: 'I turn off the water and open the cabinet door.'}], 2);

  const [{verdicts}] = await runCommand([{id: 1, operation: 'compareAttempt', steps, reference, attempt}]);

  assert.deepEqual(
    verdicts.map(({verdict}) => verdict),
    ['done', 'missed', 'missed'],
  );
});

test('answers each bad request with an error, and continues', async () => {
  const responses = await runCommand([
    '{"id": 1,',
    {id: 2, operation: 'toString'},
    {id: 3, operation: 'generateSop', title: 'No recording'},
    {id: 4, operation: 'transcribeVideo', videoPath: COMMAND_PATH},
  ]);

  assert.deepEqual(
    responses.map(({id, error}) => [id, error.code]),
    [
      [null, 'invalid_request'],
      [2, 'invalid_request'],
      [3, 'invalid_request'],
      [4, 'not_a_video'],
    ],
  );
});
