import {showState} from '../dom.js';
import {getDraftVideo} from './draftStore.js';

const REVIEW_STATES = ['draft', 'failed', 'rejected'];
// Sending the same video again cannot succeed after these failures.
const REJECTION_CODES = [
  'file_unreadable',
  'not_a_video',
  'video_unsupported',
  'video_truncated',
  'video_too_short',
  'video_too_long',
  'video_too_large',
];

function getReviewState(failureCode) {
  if (!failureCode) {
    return 'draft';
  }
  return REJECTION_CODES.includes(failureCode) ? 'rejected' : 'failed';
}

function getDownloadName(draft, video) {
  return draft.fileName ?? `stepwright-attempt.${video.type.includes('mp4') ? 'mp4' : 'webm'}`;
}

/** Shows the message for `failureCode` in `panel`, or the panel's first message for a code that has none. */
function showFailure(panel, failureCode) {
  const messages = [...panel.querySelectorAll('[data-failure]')];
  const matchingMessage = messages.find((message) => message.dataset.failure === failureCode) ?? messages[0];
  for (const message of messages) {
    message.hidden = !failureCode || message !== matchingMessage;
  }
  if (failureCode) {
    matchingMessage.scrollIntoView({block: 'center'});
  }
}

/** Switches the invite page between the states idle, draft, failed, rejected, uploading, waiting and received. */
export function createSubmissionView(root) {
  const task = root.querySelector('.invite-task');
  const preview = document.getElementById('draft-preview');
  const downloadLink = document.getElementById('draft-download');
  const storageWarning = document.getElementById('draft-not-persisted');
  const percentFormat = new Intl.NumberFormat(document.documentElement.lang, {style: 'percent'});

  // The server converts formats that this browser cannot play.
  preview.addEventListener('error', () => (preview.parentElement.hidden = true));

  function setState(state) {
    const previousState = root.dataset.state;
    if (previousState === state) {
      return;
    }
    root.dataset.state = state;
    preview.pause();
    showState(task.querySelectorAll('[data-states]'), state);
    // The button that had the focus is now hidden. Focusing the new heading also announces it.
    if (REVIEW_STATES.includes(state) || REVIEW_STATES.includes(previousState)) {
      task.querySelector('section:not([hidden]) h2[tabindex]')?.focus();
    }
  }

  return {
    showIdle(failureCode = null) {
      setState('idle');
      storageWarning.hidden = true;
      showFailure(document.getElementById('start'), failureCode);
    },

    showDraft(draft, failureCode = null) {
      const video = getDraftVideo(draft);
      URL.revokeObjectURL(preview.src);
      preview.src = URL.createObjectURL(video);
      preview.parentElement.hidden = false;
      downloadLink.href = preview.src;
      downloadLink.download = getDownloadName(draft, video);
      document.getElementById('draft-interrupted').hidden = draft.status !== 'recording';
      setState(getReviewState(failureCode));
      showFailure(document.getElementById('draft'), failureCode);
    },

    showProgress(fraction) {
      document.getElementById('upload-progress').value = fraction;
      document.getElementById('upload-percentage').textContent = percentFormat.format(fraction);
      setState('uploading');
    },

    showWaiting: () => setState('waiting'),
    showReceived: () => setState('received'),

    showStorageWarning() {
      storageWarning.hidden = false;
    },
  };
}
