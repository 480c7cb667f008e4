/** A failure with a stable `code`, which `problems.js` maps to the user's words and a remedy. */
export class GlassesError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'GlassesError';
    this.code = code;
  }
}
