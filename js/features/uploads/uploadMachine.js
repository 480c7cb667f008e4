/**
 * A recording on this phone, from its first frame until the server has stored it.
 * @typedef {object} Upload
 * @property {string} id Also the id of the SOP or attempt that it becomes, which is its "parent".
 * @property {'sop' | 'attempt'} kind
 * @property {keyof TRANSITIONS} status
 * @property {string | null} ownerId Null for a signed-out trainee, whose upload belongs to its invite.
 * @property {string | null} workspaceId The workspace of an SOP; null for an attempt.
 * @property {string} createdAt
 * @property {string} originalName The recorded file, which is kept until the server has stored a video.
 * @property {string} title
 * @property {string} [description]
 * @property {string} [outline] The author's written steps, as pasted.
 * @property {string} [replacedSopId] The SOP whose video this one replaces. The upload then creates no parent.
 * @property {string} [assessmentId]
 * @property {string} [inviteToken]
 * @property {number} [revision]
 * @property {number[]} markerSecs
 * @property {number | null} durationSec Null when the phone cannot read the video.
 * @property {'stopped' | 'limit' | 'interrupted' | 'battery_low' | 'storage_full' | 'picked'} [endReason]
 * @property {boolean} [hasThumbnail]
 * @property {number} [unfinishedCompressionCount] Compressions in a row during which the process ended.
 * @property {{name: string, sizeBytes: number, uploadId: string} | null} [file] The file chosen for sending.
 * @property {string} [uploadToken] The bearer token of an attempt's upload.
 * @property {string | null} [errorCode] The cause of `failed`.
 */

const goTo = (status) => (upload, fields) => ({...upload, ...fields, status});
const keepStatus = (upload, fields) => ({...upload, ...fields});
const finishRecording = (upload, fields) => goTo('draft')(upload, {...fields, errorCode: null});
const retryFailed = (upload, fields) =>
  goTo(upload.file ? 'creating' : 'compressing')(upload, {...fields, errorCode: null});

/** An attempt that failed for its old link continues with the new one. */
function reopenInvite(upload, fields) {
  const isResolved = upload.errorCode === 'invite_unavailable' && fields.inviteToken !== upload.inviteToken;
  return (isResolved ? retryFailed : keepStatus)(upload, fields);
}

const QUEUED_TRANSITIONS = {refused: goTo('failed'), discarded: goTo('discarded'), inviteOpened: keepStatus};
const REMOTE_TRANSITIONS = {
  ...QUEUED_TRANSITIONS,
  parentCreated: keepStatus,
  bytesMissing: goTo('sending'),
  bytesReceived: goTo('verifying'),
  videoStored: goTo('stored'),
};

/** For each status, the events that it accepts. The queue's work in each status is in createUploadSteps.js. */
export const TRANSITIONS = {
  recording: {edited: keepStatus, recordingFinished: finishRecording, inviteOpened: keepStatus},
  draft: {edited: keepStatus, submitted: goTo('compressing'), inviteOpened: keepStatus},
  compressing: {...QUEUED_TRANSITIONS, compressionCounted: keepStatus, filePrepared: goTo('creating')},
  creating: {...QUEUED_TRANSITIONS, parentCreated: goTo('sending')},
  sending: REMOTE_TRANSITIONS,
  verifying: REMOTE_TRANSITIONS,
  // The next launch finishes a `recording` that still has its file, so an interrupted move loses nothing.
  failed: {
    retried: retryFailed,
    moveStarted: goTo('recording'),
    discarded: goTo('discarded'),
    inviteOpened: reopenInvite,
  },
  // The two final statuses end with the upload's removal.
  stored: {},
  discarded: {parentCreated: keepStatus},
};

/**
 * Returns `upload` after the event, whose other fields are copied to it. An event that the status does not accept
 * changes nothing: a dialog or a request can finish after the status has changed.
 */
export function applyEvent(upload, {type, ...fields}) {
  return TRANSITIONS[upload.status][type]?.(upload, fields) ?? upload;
}

/** The server does not have every byte yet, and the queue is working on it. */
export const isTransferring = ({status}) => ['compressing', 'creating', 'sending'].includes(status);

/** Submitted, and neither refused nor discarded. */
export const isQueued = (upload) => isTransferring(upload) || ['verifying', 'stored'].includes(upload.status);

/** Whether `upload` may be shown and sent while `userId`, or nobody (null), is signed in. */
export const isAvailableTo = (upload, userId) => upload.ownerId === null || upload.ownerId === userId;
