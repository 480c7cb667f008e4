/* eslint-env jest */
import {createAxiosAdapter} from '../../../../dev/backend/createAxiosAdapter';
import {createMemoryPlatform} from '../../../../dev/platform/createMemoryPlatform';
import {createVideoBytes} from '../../../../dev/platform/memoryVideo';
import {createApiClient} from '../../../base/api/createApiClient';
import {startSession} from '../../../base/api/sessionSlice';
import {createLocale} from '../../../base/i18n/createLocale';
import {createStore} from '../../../store';
import {createUploadQueue} from '../createUploadQueue';
import {createUploadServer} from './createUploadServer';

export const MEGABYTE = 1024 * 1024;
export const ATTEMPT_TARGET = {
  kind: 'attempt',
  assessmentId: 'assessment-1',
  inviteToken: 'invite-1',
  revision: 3,
  title: 'Change a tire',
};
export const LOCALE = createLocale('en');
const SETTLE_MS = 10 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Runs the queue's timers for longer than any backoff. */
export const settleQueue = () => jest.advanceTimersByTimeAsync(SETTLE_MS);
/** Runs what the queue does without a timer. */
export const flushQueue = () => jest.advanceTimersByTimeAsync(0);

export function failRequest() {
  throw new Error('connection reset');
}

/** Never answers, and rejects when the request is aborted. */
export function stallRequest({signal}) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
}

/** The server handles the request, but its response never arrives. */
export function loseResponse(_request, respond) {
  respond();
  failRequest();
}

/** The server receives the request twice, and the client gets the second response. */
export function repeatRequest(_request, respond) {
  respond();
  return respond();
}

/** Applies `handler(request, respond)` to the `occurrence`-th request with `method`, and only to that one. */
export function interceptOnce(server, {method, occurrence = 1}, handler) {
  let matchCount = 0;
  server.intercept = (request, respond) =>
    request.method === method && ++matchCount === occurrence ? handler(request, respond) : respond();
}

/** Starts a queue with `userId` signed in. Passing the `server` and `platform` of an earlier one restarts the app. */
export async function setUpQueue({userId = 'user-1', server = createUploadServer(), ...options} = {}) {
  const platform = options.platform ?? createMemoryPlatform({sendRequest: server.sendRequest});
  const store = createStore();
  const api = createApiClient({
    apiUrl: 'http://127.0.0.1',
    store,
    httpAdapter: createAxiosAdapter(server.sendRequest),
    getLanguageTag: () => 'en',
  });
  const messages = [];
  const queue = createUploadQueue({
    store,
    api,
    platform,
    queryClient: {invalidateQueries() {}},
    getLocale: () => LOCALE,
    showMessage: (text) => messages.push(text),
  });

  function signIn(id) {
    const token = `session-${id}-${server.requests.length}`;
    server.sessionTokens.add(token);
    store.dispatch(startSession({token, user: {id, sopCount: 0, sopLimit: 5}}));
    return token;
  }

  /** Records a draft. The memory compressor halves it, so `uploadBytes` are sent. */
  async function recordDraft({target = {kind: 'sop'}, durationSec = 30, uploadBytes = 512} = {}) {
    const {id, fileName} = await queue.createDraft({target});
    const original = createVideoBytes({durationSec, sizeBytes: 2 * uploadBytes});
    platform.controls.writeFile(fileName, original);
    await queue.finishDraft(id, {endReason: 'stopped'});
    return {id, fileName, original: Buffer.from(original), compressed: Buffer.from(original.slice(0, uploadBytes))};
  }

  async function submitRecording(recordingOptions) {
    const recording = await recordDraft(recordingOptions);
    await queue.submitDraft(recording.id, {title: 'Replace the filter'});
    return recording;
  }

  function restartApp(restartOptions) {
    queue.stop();
    return setUpQueue({userId, server, platform, ...restartOptions});
  }

  // Buffer.equals, because Jest compares megabytes one element at a time.
  const hasStoredVideo = (id, bytes) => server.parents.get(id)?.video?.equals(bytes) ?? false;
  const listFiles = () => platform.files.list('recordings');

  const token = userId && signIn(userId);
  await queue.start();
  return {
    queue,
    store,
    server,
    platform,
    token,
    messages,
    signIn,
    recordDraft,
    submitRecording,
    restartApp,
    hasStoredVideo,
    listFiles,
  };
}
