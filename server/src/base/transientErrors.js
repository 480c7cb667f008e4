import {isDatabaseOutage} from './database/errors.js';
import {OutputError} from './media/errors.js';
import {isStorageFull, isStorageOutage} from './storage/errors.js';

/** Whether `error` comes from a state of the database, of storage or of the temporary directory that can pass. */
export function isTransientError(error) {
  return isDatabaseOutage(error) || isStorageOutage(error) || isStorageFull(error) || error instanceof OutputError;
}
