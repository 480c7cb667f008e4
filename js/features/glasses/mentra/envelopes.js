// A frame's payload is an envelope. Its `C` field holds either an application message as JSON text, or the name of a
// command or reply of the Bluetooth controller, whose arguments are in `B`.

/** Returns the object that `text` encodes, or null if `text` is not a JSON object. */
export function parseJsonObject(text) {
  try {
    const value = JSON.parse(text);
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** `shouldWake` sets `W`, without which a sleeping application processor can drop the message. */
export function wrapMessage(messageText, shouldWake) {
  return JSON.stringify(shouldWake ? {C: messageText, W: 1} : {C: messageText});
}

/**
 * @returns {{message: object, text: string} | null} A controller reply becomes the message `{type, body}`.
 *   `text` is the message's source, which keeps integers that JSON.parse rounds.
 */
export function unwrapPayload(payload) {
  const envelope = parseJsonObject(payload);
  if (!envelope) {
    return null;
  }
  if (typeof envelope.C !== 'string') {
    return {message: envelope, text: payload};
  }
  const message = parseJsonObject(envelope.C);
  if (message) {
    return {message, text: envelope.C};
  }
  const body = isObject(envelope.B) ? envelope.B : parseJsonObject(envelope.B);
  return {message: {type: envelope.C, body: body ?? {}}, text: payload};
}

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
