import {randomInt} from 'node:crypto';
import Ajv from 'ajv';
import {InvalidOutputError} from '../InvalidOutputError.js';
import {createModelServerClient} from './client.js';
import {createMessages, createReplySchema, measurePrompt} from './prompt.js';
import {PromptTooLargeError} from './PromptTooLargeError.js';

const REPLY_SHARE_OF_CONTEXT = 0.25;
const MAX_REPLY_TOKENS = 8192;
/** The wording of llama.cpp, vLLM and Ollama. They differ in the HTTP status too. */
const SIZE_ERROR_PATTERN =
  /exceed_context_size|context (size|length|window)|maximum model length|at most \d+ image|only supports one image/i;

/** Reads the JSON object in a reply, after any reasoning text and inside any code fence. */
function parseReply(choice) {
  if (choice?.finish_reason === 'length') {
    throw new InvalidOutputError('the reply was cut off at max_tokens');
  }
  const answer = (choice?.message?.content ?? '').split('</think>').at(-1).trim();
  try {
    return JSON.parse(answer.replace(/^```(json)?|```$/gi, ''));
  } catch (error) {
    throw new InvalidOutputError('the reply is not JSON', {cause: error});
  }
}

/** A client for the OpenAI-compatible `/chat/completions` endpoint of a vision-language model. */
export function createChat({model, contextTokens, imagesPerRequest, ...connection}) {
  const client = createModelServerClient(connection);
  const replyTokens = Math.min(MAX_REPLY_TOKENS, Math.floor(contextTokens * REPLY_SHARE_OF_CONTEXT));
  const ajv = new Ajv();

  async function createCompletion(prompt, requestNumber, signal) {
    const body = {
      model,
      messages: createMessages(prompt, requestNumber),
      response_format: {type: 'json_schema', json_schema: {name: 'reply', schema: createReplySchema(prompt)}},
      temperature: 0,
      max_tokens: replyTokens,
    };
    return client.request((openai) =>
      openai.chat.completions.create(body, {signal}).catch((error) => {
        const isTooLarge = SIZE_ERROR_PATTERN.test(`${error.type} ${error.message}`);
        throw isTooLarge ? new PromptTooLargeError(error.message, {cause: error}) : error;
      }),
    );
  }

  function assertReplySchema(prompt, reply) {
    const schema = createReplySchema(prompt);
    const isValid = ajv.validate(schema, reply);
    ajv.removeSchema(schema);
    if (!isValid) {
      throw new InvalidOutputError(ajv.errorsText(ajv.errors, {dataVar: 'reply'}));
    }
  }

  return {
    /** True if `prompt` is within the configured context and image limit. */
    canSend(prompt) {
      const {imageCount, estimatedTokens} = measurePrompt(prompt);
      return imageCount <= imagesPerRequest && estimatedTokens + replyTokens <= contextTokens;
    },

    /**
     * Resolves to a reply that matches the prompt's schema. `rejectionReason` says why the previous one was refused.
     * @param {import('./prompt.js').Prompt} prompt
     */
    async requestReply(prompt, {rejectionReason, signal} = {}) {
      const correction = rejectionReason ? `\nYour previous reply was refused: ${rejectionReason}.` : '';
      // Ollama drops the first parts of a long prompt without an error. The model then cannot repeat this number.
      const requestNumber = randomInt(1000, 10000);
      const instructions = prompt.instructions + correction;
      const completion = await createCompletion({...prompt, instructions}, requestNumber, signal);

      const {minTokens} = measurePrompt(prompt);
      const promptTokens = completion?.usage?.prompt_tokens;
      if (promptTokens > 0 && promptTokens < minTokens) {
        throw new PromptTooLargeError(`usage.prompt_tokens is ${promptTokens}; expected at least ${minTokens}`);
      }
      const reply = parseReply(completion?.choices?.[0]);
      assertReplySchema(prompt, reply);
      if (reply.requestNumber !== requestNumber) {
        throw new PromptTooLargeError(`requestNumber is ${reply.requestNumber}; expected ${requestNumber}`);
      }
      return reply;
    },

    close: client.close,
  };
}
