export const MAX_CHUNKS_IN_FLIGHT = 4;

/**
 * Bounds the disk space that the unfinished requests for one upload take in this process. The oldest request is
 * closed rather than the newest refused, so that half-open connections never keep a client from resuming.
 * @returns {(assetId: string, response: import('node:http').ServerResponse) => void} Call it for each chunk.
 */
export function createChunkTracker() {
  const responsesByAsset = new Map();

  return function trackChunk(assetId, response) {
    if (response.closed) {
      return;
    }
    const responses = responsesByAsset.get(assetId) ?? new Set();
    responsesByAsset.set(assetId, responses.add(response));
    response.once('close', () => {
      responses.delete(response);
      if (responses.size === 0) {
        responsesByAsset.delete(assetId);
      }
    });
    [...responses].slice(0, -MAX_CHUNKS_IN_FLIGHT).forEach((oldResponse) => oldResponse.destroy());
  };
}
