import {createWakeLock} from '../wakeLock.js';
import {RequestError} from './api.js';
import {createId} from './createId.js';
import {findFileFailure} from './fileCheck.js';
import {MIN_DURATION_SEC} from './limits.js';
import {uploadDraft} from './uploader.js';

function getFailureCode(error) {
  if (error instanceof RequestError) {
    return error.code ?? 'upload_failed';
  }
  return ['NotReadableError', 'NotFoundError'].includes(error.name) ? 'file_unreadable' : 'upload_failed';
}

/** Takes one draft from review to the server. The draft is removed only once it is stored there, or discarded. */
export function createSubmission({inviteToken, draftStore, view, refreshAttempts}) {
  const wakeLock = createWakeLock();
  let draft = null;
  let uploadController = null;
  // The next draft is sent as the attempt of a discarded one, so that no unfinished attempt stays listed.
  let abandonedAttemptId = null;

  function reviewDraft(newDraft) {
    draft = newDraft;
    view.showDraft(draft);
  }

  async function acceptRecording(recording) {
    if (recording.chunks.length > 0 && recording.durationSec >= MIN_DURATION_SEC) {
      reviewDraft(recording);
    } else {
      await draftStore.remove(recording);
      view.showIdle('video_too_short');
    }
  }

  async function acceptFile(file) {
    const failureCode = await findFileFailure(file);
    if (failureCode) {
      view.showIdle(failureCode);
      return;
    }
    const fileDraft = draftStore.create({status: 'recorded', fileName: file.name});
    draftStore.appendChunk(fileDraft, file);
    reviewDraft(fileDraft);
  }

  async function removeDraft() {
    await draftStore.remove(draft);
    draft = null;
    view.showIdle();
  }

  async function discard() {
    abandonedAttemptId = draft.attemptId ?? abandonedAttemptId;
    await removeDraft();
  }

  async function returnToReview(failureCode, fields = {}) {
    await draftStore.update(draft, {...fields, status: 'recorded'});
    view.showDraft(draft, failureCode);
  }

  function handleReceived() {
    view.showReceived();
    refreshAttempts();
  }

  async function send() {
    uploadController = new AbortController();
    const {signal} = uploadController;
    view.showProgress(0);
    wakeLock.acquire();
    await draftStore.update(draft, {
      status: 'submitted',
      attemptId: draft.attemptId ?? abandonedAttemptId ?? createId(),
      uploadId: draft.uploadId ?? createId(),
    });
    abandonedAttemptId = null;
    try {
      const listeners = {onProgress: view.showProgress, onWaiting: view.showWaiting, onReceived: handleReceived};
      const upload = await uploadDraft({draft, inviteToken, signal, ...listeners});
      await refreshAttempts();
      if (upload.status === 'stored') {
        await removeDraft();
      } else {
        // A rejected upload cannot be resumed, so the next submission needs a new id.
        await returnToReview(upload.errorCode, {uploadId: createId()});
      }
    } catch (error) {
      // After `video_exists` the attempt has another video, so the next submission needs a new attempt.
      const fields = error.code === 'video_exists' ? {attemptId: createId(), uploadId: createId()} : {};
      await returnToReview(signal.aborted ? null : getFailureCode(error), fields);
    } finally {
      wakeLock.release();
    }
  }

  /** Continues with the draft that an earlier visit left, if there is one. */
  async function restore() {
    const storedDraft = await draftStore.find();
    if (!storedDraft) {
      return;
    }
    if (storedDraft.status === 'submitted') {
      draft = storedDraft;
      await send();
    } else if (storedDraft.durationSec === null) {
      reviewDraft(storedDraft);
    } else {
      await acceptRecording(storedDraft);
    }
  }

  return {
    acceptFile,
    acceptRecording,
    discard,
    restore,
    send,
    cancelUpload: () => uploadController.abort(),
    hasDraft: () => draft !== null,
    showFailure: view.showIdle,
  };
}
