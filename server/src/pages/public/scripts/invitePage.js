import {bindActions} from './dom.js';
import {createAttemptStatus} from './invite/attemptStatus.js';
import {createDraftStore} from './invite/draftStore.js';
import {createRecorder} from './invite/recorder.js';
import {createSubmission} from './invite/submission.js';
import {createSubmissionView} from './invite/submissionView.js';
import {initializePage} from './page.js';
import {initializeProcedure} from './procedure.js';

const root = document.getElementById('invite');
const fileInput = document.getElementById('video-file');
const discardDialog = document.getElementById('discard-dialog');
const {token: inviteToken, assessmentId, revision} = root.dataset;

// With a draft the page stays open, so that the trainee can save a copy.
function handleRevocation() {
  if (!submission.hasDraft()) {
    location.reload();
  }
}

const view = createSubmissionView(root);
const draftStore = createDraftStore({assessmentId, revision: Number(revision), onWriteError: view.showStorageWarning});
const attemptStatus = createAttemptStatus({onRevoked: handleRevocation});
const submission = createSubmission({inviteToken, draftStore, view, refreshAttempts: attemptStatus.refresh});
const recorder = createRecorder(document.getElementById('recorder'), {
  draftStore,
  onFinish: submission.acceptRecording,
  onFailure: submission.showFailure,
});
const {renewUrl} = initializePage({onRevoked: handleRevocation});
const procedure = initializeProcedure(renewUrl);

bindActions(root, {
  record() {
    procedure.pauseVideo();
    recorder.open();
  },
  'choose-file': () => fileInput.click(),
  send: submission.send,
  'cancel-upload': submission.cancelUpload,
  'request-discard': () => discardDialog.showModal(),
  keep: () => discardDialog.close(),
  discard() {
    discardDialog.close();
    submission.discard();
  },
});
fileInput.addEventListener('change', () => {
  const [file] = fileInput.files;
  fileInput.value = '';
  if (file) {
    submission.acceptFile(file);
  }
});
window.addEventListener('beforeunload', (event) => {
  if (recorder.isRecording() || (submission.hasDraft() && !draftStore.isPersisted())) {
    event.preventDefault();
  }
});

submission.restore();
