/** An error that an automatic retry cannot fix. `changes` are applied to the upload when it is marked as failed. */
export class UploadFailure extends Error {
  constructor(code, message, changes = {}) {
    super(message);
    this.name = 'UploadFailure';
    this.code = code;
    this.changes = changes;
  }
}
