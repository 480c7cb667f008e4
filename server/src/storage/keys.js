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
