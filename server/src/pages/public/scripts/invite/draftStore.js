import {createStore, delMany, getMany, keys, setMany} from '/assets/idb-keyval/index.js';
import {createId} from './createId.js';

const FORMAT_VERSION = 1;

/**
 * @typedef {object} Draft
 * @property {string} id
 * @property {number} revision The SOP revision that the trainee was shown.
 * @property {'recording' | 'recorded' | 'submitted'} status
 * @property {Blob[]} chunks
 * @property {number[]} markerSecs
 * @property {number | null} durationSec Null for a chosen file.
 * @property {string} [attemptId] Assigned at the first submission, as is `uploadId`.
 * @property {string} [uploadId]
 */

/**
 * Persists drafts in IndexedDB under `[assessmentId, draftId]`, and their chunks under `[assessmentId, draftId, index]`.
 * The key is the assessment, not the invite token, so that a draft outlives the replacement of its link.
 * After a failed write, drafts continue in memory only and `onWriteError` is called.
 */
export function createDraftStore({assessmentId, revision, onWriteError}) {
  const store = createStore('stepwright', 'drafts');
  let pendingWrites = Promise.resolve();
  let hasWriteFailed = false;

  const getDraftKey = (draft) => [assessmentId, draft.id];
  const getChunkKey = (draft, index) => [assessmentId, draft.id, index];
  const listChunkKeys = (draft, length) => Array.from({length}, (_, index) => getChunkKey(draft, index));

  /** Writes the draft's fields and `chunkEntries` in one transaction, after all earlier writes. */
  function write({chunks, ...fields}, chunkEntries = []) {
    const record = structuredClone({...fields, version: FORMAT_VERSION, chunkCount: chunks.length});
    pendingWrites = pendingWrites.then(async () => {
      try {
        if (!hasWriteFailed) {
          await setMany([[getDraftKey(record), record], ...chunkEntries], store);
        }
      } catch {
        hasWriteFailed = true;
        onWriteError();
      }
    });
    return pendingWrites;
  }

  async function readCompleteDraft() {
    const draftKeys = (await keys(store)).filter((key) => key[0] === assessmentId && key.length === 2);
    for (const {chunkCount, version, ...fields} of await getMany(draftKeys, store)) {
      const chunks = await getMany(listChunkKeys(fields, chunkCount), store);
      if (version === FORMAT_VERSION && chunks.length > 0 && chunks.every(Boolean)) {
        return {...fields, chunks};
      }
    }
    return null;
  }

  return {
    isPersisted: () => !hasWriteFailed,

    /** @returns {Draft} An empty draft, which is stored with its first chunk. */
    create: (fields) => ({id: createId(), revision, chunks: [], markerSecs: [], durationSec: null, ...fields}),

    appendChunk(draft, chunk) {
      draft.chunks.push(chunk);
      return write(draft, [[getChunkKey(draft, draft.chunks.length - 1), chunk]]);
    },

    update: (draft, fields) => write(Object.assign(draft, fields)),

    /** Resolves to a stored draft of this assessment, or to null when there is none or IndexedDB is unavailable. */
    find: () => readCompleteDraft().catch(() => null),

    async remove(draft) {
      await pendingWrites;
      try {
        await delMany([getDraftKey(draft), ...listChunkKeys(draft, draft.chunks.length)], store);
      } catch {
        // IndexedDB is unavailable, so nothing was stored.
      }
    },
  };
}

/** @param {Draft} draft */
export function getDraftVideo(draft) {
  return new Blob(draft.chunks, {type: draft.chunks[0].type});
}
