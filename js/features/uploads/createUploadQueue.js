import {selectIsReachable} from '../../base/api/connectionSlice';
import {createUploadApi} from '../../base/api/uploads';
import {selectUserId} from '../../base/api/sessionSlice';
import {observeStore} from '../../base/observeStore';
import {createDrafts} from './createDrafts';
import {createScheduler} from './createScheduler';
import {createUploadRepository} from './createUploadRepository';
import {createUploadRunner} from './createUploadRunner';
import {getOriginalName} from './fileNames';
import {isAvailableTo, uploadActions} from './uploadsSlice';

const RUNNABLE_STATUSES = ['queued', 'cancelled'];

/**
 * Keeps every recording from its first frame until the server has stored it, across restarts and sign-outs. Uploads
 * are sent one at a time, oldest first, and only while their owner is signed in.
 */
export function createUploadQueue({store, api, platform, queryClient}) {
  const getUserId = () => selectUserId(store.getState());
  const repository = createUploadRepository({store, platform});
  const uploadApi = createUploadApi({api, store, files: platform.files});
  const {recoverDrafts, ...drafts} = createDrafts({repository, platform, getUserId});
  const runTask = createUploadRunner({repository, uploadApi, platform, queryClient});
  const scheduler = createScheduler({listIds: listRunnableIds, runTask});
  const pauses = new Set();
  const lockedIds = new Set();
  const unsubscribers = [];

  function listRunnableIds() {
    if (unsubscribers.length === 0 || pauses.size > 0) {
      return [];
    }
    return repository
      .list()
      .filter((upload) => RUNNABLE_STATUSES.includes(upload.status) && isAvailableTo(upload, getUserId()))
      .map(({id}) => id)
      .filter((id) => !lockedIds.has(id));
  }

  /** Aborts the transfer of upload `id`, and keeps it from running again until `operation` has finished. */
  async function withLock(id, operation) {
    lockedIds.add(id);
    try {
      scheduler.schedule();
      await scheduler.waitForTask(id);
      await operation();
    } finally {
      lockedIds.delete(id);
      scheduler.skipDelays();
    }
  }

  async function start() {
    const skipDelaysIf = (isUseful) => isUseful && scheduler.skipDelays();
    unsubscribers.push(
      observeStore(store, (state) => state.uploads.byId, scheduler.schedule),
      observeStore(store, selectUserId, scheduler.skipDelays),
      // The queue's own requests also set this flag, and must not cancel the backoff of other uploads.
      observeStore(store, selectIsReachable, (isReachable) => skipDelaysIf(isReachable && scheduler.isIdle())),
      platform.connectivity.subscribe(skipDelaysIf),
      platform.appState.subscribe(skipDelaysIf),
    );
    await repository.load();
    // Reading a damaged video can take seconds, which must not delay the launch.
    recoverDrafts()
      .then((recovered) => store.dispatch(uploadActions.setRecoveredDraftIds(recovered.map(({id}) => id))))
      .catch(platform.crashReports.recordError);
  }

  function stop() {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    scheduler.schedule();
  }

  /** Stops sending until the returned function is called. Pauses can overlap. */
  function pause() {
    const token = Symbol('pause');
    pauses.add(token);
    scheduler.schedule();
    return function resume() {
      pauses.delete(token);
      scheduler.skipDelays();
    };
  }

  /** Deletes the recording from this phone, and leaves the server alone. */
  const discard = (id) => withLock(id, () => repository.remove(id));

  /** Deletes the recording, and its SOP on the server, now or when the connection returns. */
  function cancel(id) {
    return withLock(id, async () => {
      const upload = repository.get(id);
      const mayHaveEmptySop =
        upload?.kind === 'sop' && upload.status !== 'draft' && upload.errorCode !== 'video_exists';
      if (mayHaveEmptySop) {
        await repository.removeFiles(id);
        await repository.update(id, {status: 'cancelled'});
      } else {
        await repository.remove(id);
      }
    });
  }

  async function discardForAccount(userId) {
    const uploads = repository.list().filter(({ownerId}) => ownerId === userId);
    await Promise.all(uploads.map(({id}) => discard(id)));
  }

  return {
    ...drafts,
    start,
    stop,
    pause,
    discard,
    cancel,
    discardForAccount,
    getUpload: repository.get,
    updateDraft: repository.update,
    submitDraft: (id, details) => repository.update(id, {...details, status: 'queued'}),
    retry: (id) => repository.update(id, {status: 'queued', errorCode: null}),
    saveToCameraRoll: (id) => platform.cameraRoll.saveVideo(getOriginalName(id)),
  };
}
