import {createSender} from './createSender';
import {prepareFile} from './prepareFile';
import {isPermanentError} from './retryPolicy';

const KEEP_AWAKE_TAG = 'compression';

/**
 * The queue's work in each status that has any. A step takes the upload and `{signal, onChunkStored}`, and resolves
 * with the next event of uploadMachine.js, or with nothing when it has removed the upload.
 */
export function createUploadSteps({repository, uploadApi, platform, queryClient, onDiscardRefused}) {
  const {keepAwake, crashReports} = platform;
  const refreshQueries = () => queryClient.invalidateQueries();
  const {createParent, sendFile, verifyUpload} = createSender({repository, uploadApi, platform, refreshQueries});

  async function compressRecording(upload, {signal}) {
    const saveCount = (unfinishedCompressionCount) =>
      repository
        .dispatchEvent(upload.id, {type: 'compressionCounted', unfinishedCompressionCount})
        .catch(crashReports.recordError);
    const onProgress = (fraction) => repository.setProgress(upload.id, {fraction});
    onProgress(0);
    // iOS stops the encoder when the screen locks.
    keepAwake.activate(KEEP_AWAKE_TAG).catch(crashReports.recordError);
    // The stored count stays raised only when the process ends during the compression.
    await saveCount((upload.unfinishedCompressionCount ?? 0) + 1);
    try {
      return {type: 'filePrepared', file: await prepareFile({upload, platform, onProgress, signal})};
    } finally {
      keepAwake.deactivate(KEEP_AWAKE_TAG).catch(crashReports.recordError);
      await saveCount(0);
    }
  }

  /** Refreshes the lists first: until then they hold the parent as "Uploading", which the upload's entry hides. */
  async function removeUpload({id}) {
    await refreshQueries();
    await repository.removeUpload(id);
  }

  /** The server alone decides whether it is too late, because this phone may not know that the video was stored. */
  async function discardParent(upload, {signal}) {
    await repository.removeFiles(upload.id);
    if (upload.kind === 'sop' || upload.uploadToken) {
      await uploadApi.discardUpload(upload, signal).catch((error) => {
        if (error.code === 'video_exists') {
          onDiscardRefused(upload);
        } else if (!isPermanentError(error)) {
          throw error;
        }
      });
    }
    await removeUpload(upload);
  }

  return {
    compressing: compressRecording,
    creating: createParent,
    sending: sendFile,
    verifying: verifyUpload,
    stored: removeUpload,
    discarded: discardParent,
  };
}
