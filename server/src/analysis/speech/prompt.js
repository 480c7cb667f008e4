const MAX_DESCRIPTION_LENGTH = 200;

/**
 * @typedef {object} SpeechContext What a video is about, which helps a recognizer to spell its jargon.
 * @property {string} [title]
 * @property {?string} [description]
 * @property {string[]} [terms] The only field for a trainee's video: given the SOP's sentences, a recognizer may write
 *   them for speech that says something else.
 */

function formatSentence(text) {
  // A model server may read "<|name|>" as a special token.
  const trimmedText = text.replace(/[\s\p{Cc}<|>]+/gu, ' ').trim();
  return trimmedText === '' || /\p{Sentence_Terminal}$/u.test(trimmedText) ? trimmedText : `${trimmedText}.`;
}

/**
 * Returns the text that Whisper takes as what was said before the audio. Whisper copies its style, so it is written
 * as sentences. A recognizer may cut its end, so the most useful parts come first.
 * @param {SpeechContext} [speechContext]
 */
export function createPrompt({title = '', description, terms = []} = {}) {
  const parts = [title, terms.join(', '), (description ?? '').slice(0, MAX_DESCRIPTION_LENGTH)];
  return parts.map(formatSentence).filter(Boolean).join(' ');
}
