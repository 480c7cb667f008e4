/** A recording that cannot be analyzed. `code` is an entry of the error catalogue; retrying the job does not help. */
export class AnalysisError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AnalysisError';
    this.code = code;
  }
}
