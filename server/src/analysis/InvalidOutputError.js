/** An analyzer's output is incomplete, is not JSON, or breaks a rule. The analysis is run once more. */
export class InvalidOutputError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'InvalidOutputError';
  }
}
