const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;

/** Returns `key`, and throws when it is not a relative path that stays inside the storage. */
export function validateKey(key) {
  if (!KEY_PATTERN.test(key)) {
    throw new Error(`storage key "${key}" does not match ${KEY_PATTERN}`);
  }
  return key;
}

/** Every file of one upload is under this prefix. The enqueue_file_deletion trigger builds the same one. */
export function getAssetPrefix(assetId) {
  return `assets/${assetId}`;
}

export function getAssetKey(assetId, fileName) {
  return `${getAssetPrefix(assetId)}/${fileName}`;
}

export function getChunkPrefix(assetId) {
  return getAssetKey(assetId, 'chunks');
}
