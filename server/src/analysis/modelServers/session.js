import {InvalidOutputError} from '../InvalidOutputError.js';
import {retryInvalidOutput} from '../retry.js';
import {assertWithinVideo} from '../validation.js';
import {PromptTooLargeError} from './PromptTooLargeError.js';
import {getInterval} from './timeline.js';

/** Limits an interval of a reply to its window. @throws {InvalidOutputError} If it is past the video or the window. */
export function clampToWindow({startSec, endSec}, slots, durationSec) {
  assertWithinVideo('endSec', endSec, durationSec);
  const window = getInterval(slots);
  const interval = {startSec: Math.max(window.startSec, startSec), endSec: Math.min(window.endSec, endSec)};
  if (interval.startSec >= interval.endSec) {
    const windowText = `${window.startSec} to ${window.endSec}`;
    throw new InvalidOutputError(`startSec ${startSec} to endSec ${endSec} is not within the window ${windowText}`);
  }
  return interval;
}

/**
 * The requests of one analysis. Each invalid reply is retried once, so that one bad reply does not repeat the requests
 * before it. A request that proves too large halves the size of all later ones.
 */
export function createSession(chat, {failure, logger, signal}) {
  let maxSize = Infinity;

  function findLargestSize(availableSize, createPrompt) {
    let size = 1;
    while (size < Math.min(availableSize, maxSize) && chat.canSend(createPrompt(size + 1))) {
      size += 1;
    }
    return size;
  }

  /**
   * Sends `createPrompt(size)` for the largest size, from 1 to `availableSize`, that the server takes.
   * Resolves to `readReply(reply, size)`, which may throw `InvalidOutputError`.
   */
  function request({availableSize = 1, createPrompt, readReply}) {
    async function sendPrompt(rejectionReason) {
      const size = findLargestSize(availableSize, createPrompt);
      try {
        return readReply(await chat.requestReply(createPrompt(size), {rejectionReason, signal}), size);
      } catch (error) {
        if (!(error instanceof PromptTooLargeError)) {
          throw error;
        }
        if (size === 1) {
          const remedy = "raise the model server's context length, and set ANALYZER_CONTEXT_TOKENS to it";
          throw new Error(`the smallest request is too large (${error.message}): ${remedy}`, {cause: error});
        }
        maxSize = Math.floor(size / 2);
        logger?.warn({maxSize, reason: error.message}, 'the model server did not take the whole prompt');
        return sendPrompt(rejectionReason);
      }
    }
    return retryInvalidOutput(sendPrompt, {failure, logger});
  }

  /** Sends `slots` in consecutive windows, none across a marker, and yields each `readReply(reply, windowSlots)`. */
  async function* requestWindows(slots, {createPrompt, readReply}) {
    for (let remainingSlots = slots; remainingSlots.length > 0;) {
      const markerIndex = remainingSlots.findIndex((slot, index) => index > 0 && slot.startsAtMarker);
      const {size, result} = await request({
        availableSize: markerIndex > 0 ? markerIndex : remainingSlots.length,
        createPrompt: (slotCount) => createPrompt(remainingSlots.slice(0, slotCount)),
        readReply: (reply, slotCount) => ({
          size: slotCount,
          result: readReply(reply, remainingSlots.slice(0, slotCount)),
        }),
      });
      yield result;
      remainingSlots = remainingSlots.slice(size);
    }
  }

  return {request, requestWindows};
}
