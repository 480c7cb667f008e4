import uuid from 'react-native-uuid';
import {throwIfAborted} from '../../base/platform/abort';
import {getCompressedName} from './fileNames';
import {prepareFile} from './prepareFile';
import {UploadFailure} from './UploadFailure';

const isNotFound = (error) => error.status === 404;

/**
 * One try at taking upload `id` as far as it can go. Each completed stage is persisted and each request is idempotent,
 * so a later try continues from wherever this one stops.
 */
export function createTransfer({id, repository, uploadApi, platform, chunkBytes, signal, onCreated, onChunkStored}) {
  const getUpload = () => repository.get(id);

  const saveCompressionCount = (unfinishedCompressionCount) =>
    repository.update(id, {unfinishedCompressionCount}).catch(platform.crashReports.recordError);

  async function compressRecording() {
    repository.setProgress(id, {phase: 'compressing', fraction: 0});
    const onProgress = (fraction) => repository.setProgress(id, {fraction});
    const upload = getUpload();
    // The stored count stays raised only when the process ends during the compression.
    await saveCompressionCount((upload.unfinishedCompressionCount ?? 0) + 1);
    const file = await prepareFile({upload, platform, onProgress, signal}).finally(() => saveCompressionCount(0));
    await repository.update(id, {file, isReceived: false});
    repository.setProgress(id, {phase: 'sending', fraction: 0});
  }

  async function createParent() {
    try {
      const {uploadToken} = await uploadApi.createParent(getUpload(), signal);
      await repository.update(id, {isCreated: true, uploadToken});
      onCreated();
    } catch (error) {
      throw isNotFound(error) && getUpload().kind === 'attempt'
        ? new UploadFailure('invite_unavailable', `invite of attempt ${id} was not found`)
        : error;
    }
  }

  async function createRemoteUpload() {
    try {
      return await uploadApi.createUpload(getUpload(), signal);
    } catch (error) {
      if (!isNotFound(error)) {
        throw error;
      }
      if (getUpload().kind === 'sop') {
        throw new UploadFailure('sop_deleted', `SOP ${id} was not found`, {isCreated: false});
      }
      // The upload token has expired. Repeating the attempt's creation returns a new one.
      await createParent();
      return uploadApi.createUpload(getUpload(), signal);
    }
  }

  async function sendChunk(start) {
    const {file} = getUpload();
    if ((await platform.files.getSize(file.name)) !== file.sizeBytes) {
      throw new UploadFailure('file_missing', `file ${file.name} no longer has ${file.sizeBytes} bytes`, {file: null});
    }
    const onProgress = (sentBytes) =>
      repository.setProgress(id, {phase: 'sending', fraction: (start + sentBytes) / file.sizeBytes});
    onProgress(0);
    const end = Math.min(start + chunkBytes, file.sizeBytes);
    const remote = await uploadApi.sendChunk(getUpload(), {start, end, onProgress, signal});
    onChunkStored();
    return remote;
  }

  /** Sends chunks from the server's offset until the server has the whole file. */
  async function sendFile() {
    let remote = await createRemoteUpload();
    while (remote.status === 'receiving') {
      throwIfAborted(signal);
      remote = await sendChunk(remote.offset).catch((error) => {
        // An earlier chunk arrived late, or the server expired the upload. Either way, it knows where to continue.
        if (error.code === 'offset_mismatch' || isNotFound(error)) {
          return reopenAfter(error, remote.offset);
        }
        throw error;
      });
    }
    return remote;
  }

  async function reopenAfter(error, previousOffset) {
    const remote = await createRemoteUpload();
    if (remote.status === 'receiving' && remote.offset === previousOffset) {
      throw new Error(`offset ${previousOffset} was refused with ${error.code} but is still the stored offset`);
    }
    return remote;
  }

  /** A server that was restored from a backup may have lost the upload, or part of it. */
  async function fetchStatus() {
    const remote = await uploadApi.fetchUpload(getUpload(), signal).catch((error) => {
      if (!isNotFound(error)) {
        throw error;
      }
    });
    return remote && remote.status !== 'receiving' ? remote : sendFile();
  }

  async function markReceived() {
    repository.setProgress(id, {phase: 'verifying', fraction: 1});
    if (!getUpload().isReceived) {
      await repository.update(id, {isReceived: true});
    }
  }

  async function handleRejection({errorCode}) {
    const {file} = getUpload();
    if (errorCode !== 'upload_expired') {
      const changes = {file: null, prefersOriginal: file.name === getCompressedName(id)};
      throw new UploadFailure(errorCode, `upload ${file.uploadId} was rejected with ${errorCode}`, changes);
    }
    await repository.update(id, {file: {...file, uploadId: uuid.v4()}, isReceived: false});
  }

  /** Returns true when the server has stored the video, and false when it must be asked again later. */
  async function run() {
    if (!getUpload().file) {
      await compressRecording();
    }
    throwIfAborted(signal);
    if (!getUpload().isCreated) {
      await createParent();
    }
    const remote = await (getUpload().isReceived ? fetchStatus() : sendFile());
    if (remote.status === 'rejected') {
      await handleRejection(remote);
    } else if (remote.status === 'received') {
      await markReceived();
    }
    return remote.status === 'stored';
  }

  return {run};
}
