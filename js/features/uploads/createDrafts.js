import uuid from 'react-native-uuid';
import {MIN_DURATION_SEC} from '../../base/limits';
import {getOriginalName, getThumbnailName, RECORDINGS_DIRECTORY} from './fileNames';

// Several times the size of a recording of MIN_DURATION_SEC.
const MAX_SHORT_VIDEO_BYTES = 10 * 1024 * 1024;

/** The life of a recording before it is submitted to the queue. */
export function createDrafts({repository, platform: {files, compressor}, getUserId}) {
  /** Persists a draft before its first frame is recorded. Returns its `id` and the `fileName` to record to. */
  async function createDraft({id = uuid.v4(), target: {kind, title = '', inviteToken, revision}, markerSecs = []}) {
    const identity = {id, kind, ownerId: getUserId(), createdAt: new Date().toISOString()};
    await repository.add({
      ...identity,
      status: 'recording',
      title,
      inviteToken,
      revision,
      markerSecs,
      durationSec: null,
    });
    return {id, fileName: getOriginalName(id)};
  }

  /** Returns null when the phone cannot read the video. A file that was not closed can report too short a duration. */
  async function measureDurationSec(id) {
    const sizeBytes = await files.getSize(getOriginalName(id));
    const metadata = await compressor.probe(getOriginalName(id)).catch(() => null);
    const isImplausible = metadata?.durationSec < MIN_DURATION_SEC && sizeBytes > MAX_SHORT_VIDEO_BYTES;
    return metadata?.durationSec > 0 && !isImplausible ? metadata.durationSec : null;
  }

  const createThumbnail = (id) =>
    compressor.createThumbnail({sourceName: getOriginalName(id), targetName: getThumbnailName(id)}).then(
      () => true,
      () => false,
    );

  async function saveDraft(id, changes) {
    const hasThumbnail = changes.durationSec !== null && (await createThumbnail(id));
    await repository.update(id, {...changes, status: 'draft', hasThumbnail});
  }

  /**
   * Ends the recording of draft `id`. Returns false, and deletes it, when it is empty or too short. A video that the
   * phone cannot read is kept unless `elapsedSec` shows that it is too short, since the server reads more formats.
   */
  async function finishDraft(id, {endReason, elapsedSec = Infinity}) {
    const isEmpty = !(await files.getSize(getOriginalName(id)));
    const durationSec = isEmpty ? 0 : await measureDurationSec(id);
    if ((durationSec ?? elapsedSec) < MIN_DURATION_SEC) {
      await repository.remove(id);
      return false;
    }
    await saveDraft(id, {durationSec, endReason});
    return true;
  }

  /** Moves the finished video `sourceName` into a new draft, and returns the draft's id. */
  async function importDraft({target, sourceName, durationSec = null, markerSecs}) {
    const {id, fileName} = await createDraft({target, markerSecs});
    await files.move(sourceName, fileName);
    await saveDraft(id, {durationSec: (await measureDurationSec(id)) ?? durationSec, endReason: 'stopped'});
    return id;
  }

  /** Gives the signed-in user the recordings whose entries were lost with an unreadable list. Returns the new entries. */
  async function adoptUnlistedRecordings() {
    const names = getUserId() === null ? [] : await files.list(RECORDINGS_DIRECTORY);
    const ids = [...new Set(names.map((name) => name.split('/')[1]))].filter((id) => !repository.get(id));
    await Promise.all(ids.map((id) => createDraft({id, target: {kind: 'sop'}})));
    return ids.map(repository.get);
  }

  /** Finishes the recordings that were running when the process ended. Returns the drafts that predate this launch. */
  async function recoverDrafts() {
    const uploads = [...repository.list(), ...(await adoptUnlistedRecordings())];
    for (const {id} of uploads.filter(({status}) => status === 'recording')) {
      await finishDraft(id, {endReason: 'interrupted'});
    }
    return uploads.map(({id}) => repository.get(id)).filter((upload) => upload?.status === 'draft');
  }

  return {createDraft, finishDraft, importDraft, recoverDrafts};
}
