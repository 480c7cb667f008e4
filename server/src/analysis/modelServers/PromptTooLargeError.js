/** The model server refused or truncated a prompt. A request with fewer frames may succeed. */
export class PromptTooLargeError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'PromptTooLargeError';
  }
}
