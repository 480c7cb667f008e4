import uuid from 'react-native-uuid';
import {MAX_DURATION_SEC, MIN_DURATION_SEC} from '../../base/limits';
import {getOriginalName, getThumbnailName} from './fileNames';

// Several times the size of a recording of MIN_DURATION_SEC.
const MAX_SHORT_VIDEO_BYTES = 10 * 1024 * 1024;
// The server's tolerance above MAX_DURATION_SEC.
const DURATION_TOLERANCE_SEC = 2;

/** Creates uploads and takes them to the status `draft`. `getOwner()` returns the current `ownerId` and `workspaceId`. */
export function createDrafts({repository, platform: {files, compressor, camera, crashReports}, getOwner}) {
  /** Persists a draft before its first frame is recorded. Returns its `id` and the `fileName` to record to. */
  async function createDraft({target, markerSecs = [], extension = camera.fileExtension}) {
    const {kind, title = '', replacedSopId, assessmentId, inviteToken, revision} = target;
    const {ownerId, workspaceId} = getOwner();
    const id = uuid.v4();
    const originalName = getOriginalName(id, extension);
    await repository.addUpload({
      id,
      kind,
      ownerId,
      workspaceId: kind === 'sop' ? workspaceId : null,
      createdAt: new Date().toISOString(),
      originalName,
      title,
      replacedSopId,
      assessmentId,
      inviteToken,
      revision,
      markerSecs,
    });
    return {id, fileName: originalName};
  }

  /** Returns null when the phone cannot read the video. A file that was not closed can report too short a duration. */
  async function measureDurationSec(fileName) {
    const sizeBytes = await files.getSize(fileName);
    const metadata = await compressor.probe(fileName).catch(() => null);
    const isImplausible = metadata?.durationSec < MIN_DURATION_SEC && sizeBytes > MAX_SHORT_VIDEO_BYTES;
    return metadata?.durationSec > 0 && !isImplausible ? metadata.durationSec : null;
  }

  const createThumbnail = ({id, originalName}) =>
    compressor.createThumbnail({sourceName: originalName, targetName: getThumbnailName(id)}).then(
      () => true,
      () => false,
    );

  async function saveDraft(upload, {durationSec, endReason}) {
    const hasThumbnail = durationSec !== null && (await createThumbnail(upload));
    await repository.dispatchEvent(upload.id, {type: 'recordingFinished', durationSec, endReason, hasThumbnail});
  }

  /**
   * Ends the recording of draft `id`. Returns false, and deletes it, when it is empty or too short. A video that the
   * phone cannot read is kept unless `elapsedSec` shows that it is too short, since the server reads more formats.
   */
  async function finishDraft(id, {endReason, elapsedSec = Infinity}) {
    const upload = repository.getUpload(id);
    const isEmpty = !upload || !(await files.getSize(upload.originalName));
    const durationSec = isEmpty ? 0 : await measureDurationSec(upload.originalName);
    if ((durationSec ?? elapsedSec) < MIN_DURATION_SEC) {
      await repository.removeUpload(id);
      return false;
    }
    await saveDraft(upload, {durationSec, endReason});
    return true;
  }

  /** Moves the finished video `sourceName` into a new draft, and returns the draft's id. */
  async function importDraft({target, sourceName, durationSec = null, markerSecs, endReason = 'stopped'}) {
    const extension = sourceName.endsWith('.mov') ? 'mov' : 'mp4';
    const {id, fileName} = await createDraft({target, markerSecs, extension});
    await files.move(sourceName, fileName);
    const measuredSec = await measureDurationSec(fileName);
    await saveDraft(repository.getUpload(id), {durationSec: measuredSec ?? durationSec, endReason});
    return id;
  }

  /**
   * Makes a draft of a PickedVideo (js/base/platform/videoPicker.js).
   * @returns {Promise<{id: string} | {errorCode: 'video_too_short' | 'video_too_long' | 'copy_failed'}>}
   */
  async function importPickedVideo({target, video}) {
    const {id, fileName} = await createDraft({target, extension: video.extension});
    const refuseVideo = (errorCode) => repository.removeUpload(id).then(() => ({errorCode}));
    try {
      await video.moveTo(fileName);
    } catch (error) {
      crashReports.recordError(error);
      return refuseVideo('copy_failed');
    }
    if (!(await finishDraft(id, {endReason: 'picked'}))) {
      return {errorCode: 'video_too_short'};
    }
    const isTooLong = repository.getUpload(id).durationSec > MAX_DURATION_SEC + DURATION_TOLERANCE_SEC;
    return isTooLong ? refuseVideo('video_too_long') : {id};
  }

  /** Finishes the recordings that were running when the process ended. Returns the drafts that predate this launch. */
  async function recoverDrafts() {
    const uploads = [...repository.listUploads(), ...(await repository.reconcileDirectories())];
    for (const {id} of uploads.filter(({status}) => status === 'recording')) {
      await finishDraft(id, {endReason: 'interrupted'});
    }
    return uploads.map(({id}) => repository.getUpload(id)).filter((upload) => upload?.status === 'draft');
  }

  return {createDraft, finishDraft, importDraft, importPickedVideo, recoverDrafts};
}
