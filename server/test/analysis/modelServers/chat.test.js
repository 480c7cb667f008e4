import assert from 'node:assert/strict';
import {test} from 'node:test';
import {OutageError} from '../../../src/analysis/OutageError.js';
import {createRecording} from '../../../src/analysis/recording.js';
import {renderSilentVideo} from '../../media/support/videos.js';
import {createGenerationReply, startChatServer} from './support/chatServer.js';

const SHORT_REQUEST = {title: 'Change a filter', recording: createRecording({durationSec: 13})};
const GENERATION_FAILURE = {code: 'generation_failed', message: "Couldn't build steps from this video"};
const LARGE_CONTEXT = {contextTokens: 32768, imagesPerRequest: 8};
const ALL_FRAME_SECS = [0, 3, 6, 9, 12, 15, 18, 21];

const respondValidly = (request) => ({reply: createGenerationReply(request)});

async function createVideoRequest() {
  return {...SHORT_REQUEST, recording: createRecording({durationSec: 24, videoPath: await renderSilentVideo(24)})};
}

test('sends the model, the key, a temperature, a reply limit and the schema twice', async (context) => {
  const {analysis, requests} = await startChatServer(context, {respond: respondValidly, settings: {apiKey: 'key'}});

  await analysis.generateSop(SHORT_REQUEST);

  const [{body, headers}] = requests;
  assert.equal(headers.authorization, 'Bearer key');
  assert.deepEqual([body.model, body.temperature, body.max_tokens], ['vision', 0, 1024]);
  assert.ok(body.messages[0].content.includes(JSON.stringify(body.response_format.json_schema.schema)));
});

for (const [name, formatContent] of [
  ['reasoning text', (reply) => `<think>Maybe {"steps": []}?</think>\n${JSON.stringify(reply)}`],
  ['a code fence', (reply) => `\`\`\`json\n${JSON.stringify(reply)}\n\`\`\``],
]) {
  test(`reads a reply with ${name}`, async (context) => {
    const {analysis} = await startChatServer(context, {
      respond: (request) => ({...respondValidly(request), formatContent}),
    });

    assert.equal((await analysis.generateSop(SHORT_REQUEST)).steps[0].title, 'Work from 0 s');
  });
}

for (const [name, respondInvalidly] of [
  ['invalid JSON', () => ({formatContent: () => '{"steps": ['})],
  ['no content', () => ({formatContent: () => null})],
  ['a missing field', () => ({reply: {steps: []}})],
  ['finish_reason "length"', (request) => ({...respondValidly(request), finishReason: 'length'})],
  ['endSec 21 for a 13 s video', (request) => ({reply: createGenerationReply(request, {step: {endSec: 21}})})],
]) {
  test(`retries once, then fails, after ${name}`, async (context) => {
    const {analysis, requests} = await startChatServer(context, {respond: respondInvalidly});

    await assert.rejects(analysis.generateSop(SHORT_REQUEST), GENERATION_FAILURE);
    assert.equal(requests.length, 2);
  });
}

test('tells the model why its first reply was refused', async (context) => {
  const {analysis, requests} = await startChatServer(context, {
    respond: (request, index) => ({reply: createGenerationReply(request, {step: {endSec: index === 0 ? 21 : 13}})}),
  });

  await analysis.generateSop(SHORT_REQUEST);

  assert.match(requests[1].body.messages[0].content, /endSec 21 is past durationSec 13/);
});

for (const [name, respond] of [
  ['429', () => ({status: 429, error: {message: 'Too many requests'}})],
  ['503', () => ({status: 503, error: {message: 'Loading model'}})],
  ['a dropped connection', ({response}) => void response.destroy()],
  [
    'a body that breaks off',
    ({response}) => void response.setHeader('Content-Type', 'application/json').write('{', () => response.destroy()),
  ],
]) {
  test(`reports ${name} as an outage after one request`, async (context) => {
    const {analysis, requests} = await startChatServer(context, {respond});

    await assert.rejects(analysis.generateSop(SHORT_REQUEST), OutageError);
    assert.equal(requests.length, 1);
  });
}

test('reports a server that never answers as an outage', async (context) => {
  const {analysis} = await startChatServer(context, {respond: () => undefined, settings: {timeoutMs: 50}});

  await assert.rejects(analysis.generateSop(SHORT_REQUEST), OutageError);
});

test('still has its validation retry after an outage', async (context) => {
  const outcomes = [{status: 503, error: {message: 'Loading model'}}, {formatContent: () => 'Sure!'}];
  const {analysis} = await startChatServer(context, {
    respond: (request, index) => outcomes[index] ?? respondValidly(request),
  });
  await assert.rejects(analysis.generateSop(SHORT_REQUEST), OutageError);

  assert.equal((await analysis.generateSop(SHORT_REQUEST)).steps.length, 1);
});

for (const message of [
  'image input is not supported - hint: if this is unexpected, you may need to provide the mmproj',
  'Conversation roles must alternate user/assistant/user/assistant/...',
]) {
  test(`passes on the set-up error "${message}" instead of reporting an outage`, async (context) => {
    const {analysis} = await startChatServer(context, {respond: () => ({status: 500, error: {message}})});

    await assert.rejects(analysis.generateSop(SHORT_REQUEST), {status: 500, message: `500 ${message}`});
  });
}

test('passes on an unknown model as neither an outage nor a fault of the video', async (context) => {
  const {analysis} = await startChatServer(context, {respond: () => ({status: 404, error: {message: 'no model'}})});

  await assert.rejects(analysis.generateSop(SHORT_REQUEST), {status: 404});
});

for (const [name, refusal] of [
  ["llama.cpp's context error", {status: 400, error: {type: 'exceed_context_size_error', message: 'too long'}}],
  ["vLLM's context error", {status: 400, error: {message: "This model's maximum context length is 4096 tokens."}}],
  ["vLLM's image limit", {status: 400, error: {message: 'At most 2 image(s) may be provided in one prompt.'}}],
  ['a low usage.prompt_tokens', {promptTokens: 20}],
]) {
  test(`halves the window after ${name}`, async (context) => {
    const {analysis, requests} = await startChatServer(context, {
      respond: (request) => ({...respondValidly(request), ...(request.imageCount > 2 && refusal)}),
      settings: LARGE_CONTEXT,
    });

    await analysis.generateSop(await createVideoRequest());

    assert.deepEqual(
      requests.map((request) => request.imageCount),
      [8, 4, 2, 2, 2, 2, 0],
    );
  });
}

test('resends the frames that a server dropped without an error', async (context) => {
  const {analysis, requests} = await startChatServer(context, {
    respond: respondValidly,
    truncationTokens: 4096,
    settings: LARGE_CONTEXT,
  });

  await analysis.generateSop(await createVideoRequest());

  const wholeRequests = requests.filter((request) => !request.isTruncated);
  assert.equal(requests[0].isTruncated, true);
  assert.deepEqual(
    wholeRequests.flatMap((request) => request.frameSecs),
    ALL_FRAME_SECS,
  );
});

test('names the setting when even one frame is too much for the server', async (context) => {
  const {analysis} = await startChatServer(context, {respond: respondValidly, truncationTokens: 600});

  await assert.rejects(analysis.generateSop(await createVideoRequest()), /ANALYZER_CONTEXT_TOKENS/);
});
