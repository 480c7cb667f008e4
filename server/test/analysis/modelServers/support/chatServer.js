// An OpenAI-compatible chat server that behaves as the sources of Ollama, llama.cpp and vLLM say. It runs no model.
import {json} from 'node:stream/consumers';
import {createAnalysisService} from '../../../../src/analysis/service.js';
import {startLoopbackServer} from '../../../media/support/loopbackServer.js';

const TOKENS_PER_IMAGE = 768;
const CHARACTERS_PER_TOKEN = 4;

function countTokens(parts) {
  const counts = parts.map((part) => (part.image_url ? TOKENS_PER_IMAGE : part.text.length / CHARACTERS_PER_TOKEN));
  return Math.ceil(counts.reduce((sum, count) => sum + count, 0));
}

/** Like Ollama, drops the oldest parts until the prompt fits, but never the system message or the last part. */
function truncateParts(systemPart, parts, contextTokens) {
  const firstIndex = parts.findIndex((_, index) => countTokens([systemPart, ...parts.slice(index)]) <= contextTokens);
  return parts.slice(firstIndex);
}

function readRequest(body, contextTokens) {
  const systemPart = {text: body.messages[0].content};
  const parts = truncateParts(systemPart, body.messages[1].content, contextTokens);
  const values = parts.filter((part) => part.text).map((part) => JSON.parse(part.text));
  return {
    body,
    data: Object.assign({}, ...values),
    frameSecs: values.flatMap((value) => value.frameSec ?? []),
    imageCount: parts.filter((part) => part.image_url).length,
    isTruncated: parts.length < body.messages[1].content.length,
    promptTokens: countTokens([systemPart, ...parts]),
  };
}

function createCompletion(request, {reply, formatContent = JSON.stringify, finishReason = 'stop', promptTokens}) {
  const content = formatContent({requestNumber: request.data.requestNumber ?? 0, ...reply});
  return {
    choices: [{message: {role: 'assistant', content}, finish_reason: finishReason}],
    usage: {prompt_tokens: promptTokens ?? request.promptTokens},
  };
}

/**
 * Starts a chat server and an analysis service that uses it.
 * `respond(request, index)` returns `{status, error}`, or `{reply, formatContent, finishReason, promptTokens}`, or
 * nothing if it has used `request.response` itself.
 */
export async function startChatServer(context, {respond, truncationTokens = Infinity, settings}) {
  const requests = [];
  const url = await startLoopbackServer(context, async (message, response) => {
    const request = {...readRequest(await json(message), truncationTokens), headers: message.headers, response};
    requests.push(request);
    const outcome = respond(request, requests.length - 1);
    if (outcome) {
      response.writeHead(outcome.status ?? 200, {'Content-Type': 'application/json'});
      response.end(JSON.stringify(outcome.error ? {error: outcome.error} : createCompletion(request, outcome)));
    }
  });
  const analyzerServer = {url: `${url}/v1`, model: 'vision', contextTokens: 4096, imagesPerRequest: 4, ...settings};
  const analysis = createAnalysisService({analyzerServer, threadCount: 1});
  context.after(() => analysis.close());
  return {analysis, requests};
}

/** A valid reply to any request of SOP generation: one step that fills the window. */
export function createGenerationReply({data}, {step, ...fields} = {}) {
  if (!data.window) {
    return {purpose: 'Replace the filter.'};
  }
  const title = `Work from ${data.window.startSec} s`;
  const steps = [{title, detail: '', caution: '', isCertain: true, ...data.window, ...step}];
  return {tools: [], continuesPreviousStep: false, steps, ...fields};
}
