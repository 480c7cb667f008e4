import {createDirectoryStorage} from './directoryStorage.js';
import {createS3Storage} from './s3Storage.js';

/** Takes the result of `readStorageSettings`. */
export function createStorage({mediaDirectory, s3}) {
  return s3 ? createS3Storage(s3) : createDirectoryStorage(mediaDirectory);
}
