import {isDatabaseOutage} from './database/errors.js';
import {isStorageFull, isStorageOutage} from './storage/errors.js';

/** Whether `error` comes from a state of the database or of storage that can pass. */
export function isTransientError(error) {
  return isDatabaseOutage(error) || isStorageOutage(error) || isStorageFull(error);
}
