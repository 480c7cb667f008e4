/** A model server is unreachable, busy or still loading. The same request can succeed later, so the job is retried. */
export class OutageError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'OutageError';
  }
}
