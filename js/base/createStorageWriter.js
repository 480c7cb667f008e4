/**
 * Returns a function that stores a value under `storageKey` as JSON. One write runs at a time, and of the values that
 * arrive meanwhile only the latest is written.
 */
export function createStorageWriter({storage, crashReports}, storageKey) {
  let latestValue;
  let isWriting = false;

  return async function writeValue(value) {
    latestValue = value;
    if (isWriting) {
      return;
    }
    isWriting = true;
    await storage.setItem(storageKey, JSON.stringify(value)).catch(crashReports.recordError);
    isWriting = false;
    if (latestValue !== value) {
      await writeValue(latestValue);
    }
  };
}
