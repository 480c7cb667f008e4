import uuid from 'react-native-uuid';
import {MIN_DURATION_SEC} from '../recording/limits';
import {getOriginalName, getThumbnailName} from './fileNames';

/** The life of a recording before it is submitted to the queue. */
export function createDrafts({repository, platform: {files, compressor}, getUserId}) {
  /** Persists a draft before its first frame is recorded. Returns its `id` and the `fileName` to record to. */
  async function createDraft({target: {kind, title = '', inviteToken, revision}, markerSecs = []}) {
    const id = uuid.v4();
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

  const measureDurationSec = (id) =>
    compressor.probe(getOriginalName(id)).then(
      ({durationSec}) => durationSec,
      () => null,
    );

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

  /** Finishes the recordings that were running when the process ended. Returns the drafts among `uploads`. */
  async function recoverDrafts(uploads) {
    for (const {id} of uploads.filter(({status}) => status === 'recording')) {
      await finishDraft(id, {endReason: 'interrupted'});
    }
    return uploads.map(({id}) => repository.get(id)).filter((upload) => upload?.status === 'draft');
  }

  return {createDraft, finishDraft, importDraft, recoverDrafts};
}
