import uuid from 'react-native-uuid';
import {throwIfAborted} from '../../base/platform/abort';
import {findSendableOriginal} from './prepareFile';
import {createRequestSizer} from './retryPolicy';
import {UploadFailure} from './UploadFailure';

const isNotFound = (error) => error.code === 'not_found';

/** The steps of createUploadSteps.js that send an upload. Each request is idempotent, so any of them can be repeated. */
export function createSender({repository, uploadApi, platform: {files, background}, refreshQueries}) {
  const sizerByUploadId = new Map();

  /** Not abortable: a Discard must not reach the server before the SOP or attempt that it undoes. */
  async function createParent(upload) {
    if (upload.replacedSopId) {
      return {type: 'parentCreated'};
    }
    try {
      const {uploadToken} = await uploadApi.createParent(upload);
      refreshQueries();
      return {type: 'parentCreated', uploadToken};
    } catch (error) {
      const isInviteCurrent = upload.inviteToken === repository.getUpload(upload.id)?.inviteToken;
      if (!isNotFound(error) || upload.kind !== 'attempt') {
        throw error;
      }
      if (!isInviteCurrent) {
        return createParent(repository.getUpload(upload.id));
      }
      throw new UploadFailure('invite_unavailable', `invite of attempt ${upload.id} was not found`);
    }
  }

  /** Resolves with the server's record of the upload, which it creates if the server has none. */
  async function openRemoteUpload(id, signal) {
    const upload = repository.getUpload(id);
    try {
      return await uploadApi.createUpload(upload, signal);
    } catch (error) {
      if (!isNotFound(error)) {
        throw error;
      }
      if (upload.kind === 'sop') {
        const code = upload.replacedSopId ? 'replaced_sop_deleted' : 'sop_deleted';
        throw new UploadFailure(code, `SOP ${upload.replacedSopId ?? id} was not found`);
      }
      // The upload token has ended with its invite link. Repeating the attempt's creation returns a new one.
      await repository.dispatchEvent(id, await createParent(upload));
      return uploadApi.createUpload(repository.getUpload(id), signal);
    }
  }

  function getSizer({uploadId}) {
    if (!sizerByUploadId.has(uploadId)) {
      sizerByUploadId.set(uploadId, createRequestSizer({prefersRemainder: background.suspendsApp}));
    }
    return sizerByUploadId.get(uploadId);
  }

  async function sendBytes(upload, start, signal) {
    const {name, sizeBytes} = upload.file;
    if ((await files.getSize(name)) !== sizeBytes) {
      throw new UploadFailure('file_missing', `file ${name} no longer has ${sizeBytes} bytes`, {isFileLost: true});
    }
    const onProgress = (sentBytes) => repository.setProgress(upload.id, {fraction: (start + sentBytes) / sizeBytes});
    onProgress(0);
    const sizer = getSizer(upload.file);
    const chunkBytes = sizer.getChunkBytes(start);
    const end = chunkBytes && Math.min(start + chunkBytes, sizeBytes);
    return uploadApi.sendBytes(upload, {start, end, onProgress, signal}).catch((error) => {
      throwIfAborted(signal);
      onProgress(0);
      // An error of the server's own says nothing about the size of the request.
      if (!error.body?.code) {
        sizer.recordFailure();
      }
      throw error;
    });
  }

  /** An earlier request arrived late, or the server expired the upload. Either way, it knows where to continue. */
  async function reopenAfter(error, {id, offset, signal}) {
    if (error.code !== 'offset_mismatch' && !isNotFound(error)) {
      throw error;
    }
    const remote = await openRemoteUpload(id, signal);
    if (remote.status === 'receiving' && remote.offset === offset) {
      throw new Error(`offset ${offset} was refused with ${error.code} but is still the stored offset`);
    }
    return remote;
  }

  /** Returns the event that the server's record `remote` means for `upload`. */
  async function getEvent(upload, {status, errorCode}) {
    if (status !== 'rejected') {
      return {type: {receiving: 'bytesMissing', received: 'bytesReceived', stored: 'videoStored'}[status]};
    }
    if (errorCode === 'upload_expired') {
      return {type: 'bytesMissing', file: {...upload.file, uploadId: uuid.v4()}};
    }
    // The fault may be the compressor's, so Retry sends the original.
    return {type: 'refused', errorCode, file: await findSendableOriginal(upload, files)};
  }

  async function sendFile(upload, {signal, onChunkStored}) {
    const {id} = upload;
    let remote = await openRemoteUpload(id, signal);
    while (remote.status === 'receiving') {
      throwIfAborted(signal);
      const {offset} = remote;
      remote = await sendBytes(repository.getUpload(id), offset, signal).catch((error) =>
        reopenAfter(error, {id, offset, signal}),
      );
      onChunkStored();
    }
    // An SOP that is ready is not polled, so it would not show that its new video is processing.
    if (upload.replacedSopId) {
      refreshQueries();
    }
    return getEvent(upload, remote);
  }

  /** A server that was restored from a backup may have lost the upload, or part of it. */
  async function verifyUpload(upload, {signal}) {
    const remote = await uploadApi
      .fetchUpload(upload, signal)
      .catch((error) => (isNotFound(error) ? openRemoteUpload(upload.id, signal) : Promise.reject(error)));
    return getEvent(upload, remote);
  }

  return {createParent, sendFile, verifyUpload};
}
