import {selectIsReachable} from '../../base/api/connectionSlice';
import {selectUser, selectUserId, selectWorkspaceId} from '../../base/api/sessionSlice';
import {createUploadApi} from '../../base/api/uploads';
import {observeStore} from '../../base/observeStore';
import {createDrafts} from './createDrafts';
import {createScheduler} from './createScheduler';
import {createUploadRepository} from './createUploadRepository';
import {createUploadRunner} from './createUploadRunner';
import {createUploadSteps} from './createUploadSteps';
import {keepRunningInBackground} from './keepRunningInBackground';
import {isAvailableTo} from './uploadMachine';
import {uploadActions} from './uploadsSlice';

/** How many more SOPs the selected workspace's plan allows. */
function selectFreeSopCount(state) {
  const user = selectUser(state);
  return user ? (user.sopLimit ?? Infinity) - user.sopCount : 0;
}

/**
 * Keeps every recording from its first frame until the server has stored it, across restarts and sign-outs. Uploads
 * are sent one at a time, oldest first, and only while their owner is signed in. `showMessage(text)` tells the user
 * what happens after a screen has closed.
 */
export function createUploadQueue({store, api, platform, queryClient, getLocale, showMessage}) {
  const {crashReports} = platform;
  const getOwner = () => ({ownerId: selectUserId(store.getState()), workspaceId: selectWorkspaceId(store.getState())});
  const repository = createUploadRepository({store, platform});
  const uploadApi = createUploadApi({api, store, platform});
  const {recoverDrafts, ...drafts} = createDrafts({repository, platform, getOwner});
  const steps = createUploadSteps({repository, uploadApi, platform, queryClient, onDiscardRefused});
  const scheduler = createScheduler({listTasks, runTask: createUploadRunner({repository, steps, crashReports})});
  const pauses = new Set();
  const unsubscribers = [];

  const listAvailableUploads = () =>
    repository.listUploads().filter((upload) => isAvailableTo(upload, getOwner().ownerId));

  function onDiscardRefused({id, kind, replacedSopId}) {
    if (kind === 'sop' && !replacedSopId) {
      store.dispatch(uploadActions.addKeptSopId(id));
    } else {
      showMessage(getLocale().getText(`uploads.alreadySent.${replacedSopId ? 'replacement' : 'attempt'}`));
    }
  }

  function listTasks() {
    const isRunning = unsubscribers.length > 0 && pauses.size === 0;
    return isRunning ? listAvailableUploads().filter(({status}) => status in steps) : [];
  }

  const retryUpload = (id) => repository.dispatchEvent(id, {type: 'retried'});
  const submitDraft = (id, details) => repository.dispatchEvent(id, {...details, type: 'submitted'});

  function retryOverLimitUploads() {
    listAvailableUploads()
      .filter(({errorCode, workspaceId}) => errorCode === 'sop_limit_reached' && workspaceId === getOwner().workspaceId)
      .forEach(({id}) => retryUpload(id).catch(crashReports.recordError));
  }

  async function start() {
    const skipDelaysIf = (isUseful) => isUseful && scheduler.skipDelays();
    unsubscribers.push(
      observeStore(store, (state) => state.uploads.byId, scheduler.scheduleTasks),
      observeStore(store, selectUserId, scheduler.skipDelays),
      // The queue's own requests also set this flag, and must not cancel the backoff of other uploads.
      observeStore(store, selectIsReachable, (isReachable) => skipDelaysIf(isReachable && scheduler.isIdle())),
      observeStore(store, selectFreeSopCount, (freeCount) => freeCount > 0 && retryOverLimitUploads()),
      platform.connectivity.subscribe(skipDelaysIf),
      platform.appState.subscribe(skipDelaysIf),
      keepRunningInBackground({store, platform, getLocale}),
    );
    await repository.loadUploads();
    // Reading a damaged video can take seconds, which must not delay the launch.
    recoverDrafts()
      .then((recovered) => store.dispatch(uploadActions.setRecoveredDraftIds(recovered.map(({id}) => id))))
      .catch(crashReports.recordError);
  }

  function stop() {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    scheduler.scheduleTasks();
  }

  /** Stops sending until the returned function is called. Pauses can overlap. */
  function pause() {
    const token = Symbol('pause');
    pauses.add(token);
    scheduler.scheduleTasks();
    return function resume() {
      pauses.delete(token);
      scheduler.skipDelays();
    };
  }

  /**
   * Deletes the recording, and undoes its upload now or when the connection returns. `upload` is the one that the user
   * was shown: it may have finished since, and then its SOP or attempt stays. The user is told, and chooses
   * whether to delete an SOP.
   */
  async function discardUpload(upload) {
    const status = repository.getUpload(upload.id)?.status ?? 'stored';
    if (status === 'stored') {
      onDiscardRefused(upload);
    } else if (status === 'draft') {
      await repository.removeUpload(upload.id);
    } else {
      await repository.dispatchEvent(upload.id, {type: 'discarded'});
      await repository.removeFiles(upload.id);
    }
  }

  async function discardForAccount(userId) {
    const uploads = repository.listUploads().filter(({ownerId}) => ownerId === userId);
    await Promise.all(uploads.map(({id}) => repository.removeUpload(id)));
  }

  /** Sends a refused recording to the selected workspace as a new SOP. It needs a new id: the old one may be in use in the other. */
  async function moveToSelectedWorkspace(id) {
    const {status, title, description, outline, originalName, durationSec, markerSecs} = repository.getUpload(id) ?? {};
    if (status !== 'failed') {
      return;
    }
    await repository.dispatchEvent(id, {type: 'moveStarted'});
    const target = {kind: 'sop', title};
    const newId = await drafts.importDraft({target, sourceName: originalName, durationSec, markerSecs});
    await submitDraft(newId, {description, outline});
    await repository.removeUpload(id);
  }

  /** Gives the recordings of an assessment its current invite link. */
  function updateInvite(inviteToken, {assessmentId, attempts}) {
    const isOfAssessment = (upload) =>
      upload.assessmentId === assessmentId ||
      upload.inviteToken === inviteToken ||
      attempts.some(({id}) => id === upload.id);
    const isCurrent = (upload) => upload.assessmentId === assessmentId && upload.inviteToken === inviteToken;
    return Promise.all(
      listAvailableUploads()
        .filter((upload) => upload.kind === 'attempt' && isOfAssessment(upload) && !isCurrent(upload))
        .map(({id}) => repository.dispatchEvent(id, {type: 'inviteOpened', assessmentId, inviteToken})),
    );
  }

  return {
    ...drafts,
    start,
    stop,
    pause,
    submitDraft,
    retryUpload,
    discardUpload,
    discardForAccount,
    moveToSelectedWorkspace,
    updateInvite,
    getUpload: repository.getUpload,
    /** Deletes the recording from this phone, and leaves the server alone. */
    removeUpload: repository.removeUpload,
    updateDraft: (id, fields) => repository.dispatchEvent(id, {...fields, type: 'edited'}),
    saveToCameraRoll: (id) => platform.cameraRoll.saveVideo(repository.getUpload(id).originalName),
  };
}
