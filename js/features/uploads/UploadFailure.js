/** An error that an automatic retry cannot fix. With `isFileLost`, Retry must choose the file to send again. */
export class UploadFailure extends Error {
  constructor(code, message, {isFileLost = false} = {}) {
    super(message);
    this.name = 'UploadFailure';
    this.code = code;
    this.isFileLost = isFileLost;
  }
}
