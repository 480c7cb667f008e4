const KEY_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;
const ASSET_KEY_PATTERN = /^assets\/([0-9a-f-]{36})\//;

export const ASSET_ROOT = 'assets';

export function isValidKey(key) {
  return KEY_PATTERN.test(key);
}

/** Returns `key`, and throws when it is not a relative path that stays inside the storage. */
export function validateKey(key) {
  if (!isValidKey(key)) {
    throw new Error(`storage key "${key}" does not match ${KEY_PATTERN}`);
  }
  return key;
}

/** Every file of one upload is under this prefix. The enqueue_file_deletion trigger builds the same one. */
export function getAssetPrefix(assetId) {
  return `${ASSET_ROOT}/${assetId}`;
}

/** Returns undefined for a key that belongs to no asset. */
export function getAssetId(key) {
  return ASSET_KEY_PATTERN.exec(key)?.[1];
}

export function getAssetKey(assetId, fileName) {
  return `${getAssetPrefix(assetId)}/${fileName}`;
}

export function getChunkPrefix(assetId) {
  return getAssetKey(assetId, 'chunks');
}
