import OpenAI from 'openai';
import {Agent, errors as undiciErrors} from 'undici';
import {OutageError} from '../OutageError.js';

/** A model that runs on a CPU, or is still loading, can take minutes to answer. */
const DEFAULT_TIMEOUT_MS = 15 * 60_000;
const BUSY_STATUSES = [408, 429];
/** llama.cpp and Ollama answer 5xx for a model that takes no images, or whose chat template refuses the messages. */
const SETUP_ERROR_PATTERN = /not supported|does not support|missing data required for image|must alternate/i;
const NOT_IMPLEMENTED_STATUS = 501;

function isOutage(error) {
  const isInterruptedBody = error.cause instanceof undiciErrors.UndiciError || error.cause?.code === 'ECONNRESET';
  const isSetupError = error.status === NOT_IMPLEMENTED_STATUS || SETUP_ERROR_PATTERN.test(error.message);
  const isBusy = BUSY_STATUSES.includes(error.status) || (error.status >= 500 && !isSetupError);
  return error instanceof OpenAI.APIConnectionError || isInterruptedBody || isBusy;
}

/** Connects to an OpenAI-compatible server. It retries nothing: the job retries an `OutageError` with backoff. */
export function createModelServerClient({url, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS}) {
  // Without this dispatcher, Node stops waiting for response headers after 300 s, whatever `timeout` is.
  const dispatcher = new Agent({headersTimeout: 0, bodyTimeout: timeoutMs});
  const openai = new OpenAI({
    baseURL: url,
    // Explicit values keep the SDK from sending the OPENAI_* variables of the environment to this server.
    apiKey: apiKey ?? 'unused',
    adminAPIKey: null,
    organization: null,
    project: null,
    timeout: timeoutMs,
    maxRetries: 0,
    fetchOptions: {dispatcher},
  });

  return {
    /** Calls `sendRequest(openai)`, and turns a failure that may pass into an `OutageError`. */
    async request(sendRequest) {
      try {
        return await sendRequest(openai);
      } catch (error) {
        if (isOutage(error)) {
          throw new OutageError(`model server ${new URL(url).host} is unavailable: ${error.message}`, {cause: error});
        }
        throw error;
      }
    },

    close: () => dispatcher.destroy(),
  };
}
