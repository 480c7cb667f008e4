import {COMPARISON_FAILURE, GENERATION_FAILURE} from '../retry.js';
import {createChat} from './chat.js';
import {compareAttempt} from './comparison.js';
import {generateSop} from './generation.js';
import {createSession} from './session.js';

/** An analyzer that asks a vision-language model behind an OpenAI-compatible server. */
export function createServerAnalyzer(serverSettings, {workerPool, logger}) {
  const chat = createChat(serverSettings);

  return {
    generateSop(request) {
      return generateSop(request, createSession(chat, {failure: GENERATION_FAILURE, logger, signal: request.signal}));
    },

    async compareAttempt(request) {
      const {reference, attempt, signal} = request;
      await workerPool.runTask('assertUsableAttempt', {reference, attempt}, {signal});
      return compareAttempt(request, createSession(chat, {failure: COMPARISON_FAILURE, logger, signal}));
    },

    close: chat.close,
  };
}
