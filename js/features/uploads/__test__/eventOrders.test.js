import fc from 'fast-check';
import {endSession, selectToken} from '../../../base/api/sessionSlice';
import {describeUpload} from '../describeUpload';
import {createError} from './createUploadServer';
import {
  ATTEMPT_TARGET,
  failRequest,
  LOCALE,
  loseResponse,
  MEGABYTE,
  repeatRequest,
  setUpQueue,
  stallRequest,
} from './setUpQueue';

const REQUEST_FAULTS = {
  none: (_request, respond) => respond(),
  lostRequest: failRequest,
  lostResponse: loseResponse,
  repeatedRequest: repeatRequest,
  serverError: () => createError(500, 'internal_error'),
  refusal: ({path}, respond) => (path === '/sops' ? createError(402, 'sop_limit_reached') : respond()),
  proxyPage: () => ({status: 200, text: '<html></html>'}),
  rejectedSession: ({token}, respond) =>
    token?.startsWith('session') ? createError(401, 'unauthenticated') : respond(),
  stalledResponse(request, respond) {
    respond();
    return stallRequest(request);
  },
  expiredUploads(_request, respond, server) {
    server.uploads.forEach(({id, status}) => status === 'receiving' && server.uploads.delete(id));
    return respond();
  },
};

/** What the user, the system and the server can do at any time. `recording` is one of the scenario's. */
const EVENTS = {
  restart: async (world) => (world.app = await world.app.restartApp()),
  pauseAndResume: ({app}) => app.queue.pause()(),
  reconnect: ({app}) => app.platform.controls.setOnline(true),
  signOut: ({app}) => app.store.dispatch(endSession()),
  signIn: ({app}) => app.signIn('user-1'),
  finishJobs: ({app}) => app.server.runJobs(),
  retry: ({app}, {id}) => app.queue.retryUpload(id),
  discard({app}, recording) {
    recording.isDiscarded = true;
    return app.queue.discardUpload({id: recording.id, kind: recording.kind});
  },
};

const SCENARIO = fc.record({
  suspendsApp: fc.boolean(),
  recordingOptions: fc.array(
    fc.record({
      target: fc.constantFrom({kind: 'sop'}, ATTEMPT_TARGET),
      uploadBytes: fc.constantFrom(100, 100, MEGABYTE / 2),
    }),
    {minLength: 1, maxLength: 3},
  ),
  faults: fc.array(fc.constantFrom(...Object.keys(REQUEST_FAULTS)), {maxLength: 20, size: 'max'}),
  events: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(EVENTS)),
      recordingIndex: fc.nat(2),
      delayMs: fc.constantFrom(0, 0, 600, 2000, 20_000),
    }),
    {maxLength: 14, size: 'max'},
  ),
});

/** Holds at every moment: nothing is lost unasked, a stored video stays, and Processing never returns to Uploading. */
async function expectInvariants({app, recordings}) {
  const fileNames = await app.listFiles();
  for (const recording of recordings) {
    const {id, fileName, compressed} = recording;
    const isStored = app.hasStoredVideo(id, compressed);
    const upload = app.queue.getUpload(id);
    const chipStatus =
      upload && describeUpload(upload, app.store.getState().uploads.progressById[id], LOCALE).chipStatus;

    expect(isStored || recording.isDiscarded || fileNames.includes(fileName)).toBe(true);
    expect(isStored || !recording.wasStored).toBe(true);
    expect(recording.wasProcessing && chipStatus === 'uploading').not.toBe(true);
    recording.wasStored = isStored;
    recording.wasProcessing ||= chipStatus === 'processing';
  }
}

/** Signs in and retries until the queue is empty. Each round uses up at least one fault. */
async function finishScenario(world, roundCount) {
  const {app, recordings} = world;
  const hasUploads = () => recordings.some(({id}) => app.queue.getUpload(id));
  for (let round = 0; round < roundCount && hasUploads(); round += 1) {
    if (!selectToken(app.store.getState())) {
      app.signIn('user-1');
    }
    await Promise.all(recordings.map(({id}) => app.queue.retryUpload(id)));
    await jest.advanceTimersByTimeAsync(130_000);
    await expectInvariants(world);
  }
  app.queue.stop();
}

async function runScenario({suspendsApp, recordingOptions, faults, events}) {
  const world = {app: await setUpQueue(), recordings: []};
  const {server, platform} = world.app;
  const remainingFaults = [...faults];
  platform.background.suspendsApp = suspendsApp;
  server.intercept = (request, respond) => REQUEST_FAULTS[remainingFaults.shift() ?? 'none'](request, respond, server);
  const drafts = await Promise.all(recordingOptions.map(world.app.recordDraft));
  for (const [index, draft] of drafts.entries()) {
    world.recordings.push({...draft, kind: recordingOptions[index].target.kind, isDiscarded: false});
    await world.app.queue.submitDraft(draft.id, {title: 'Replace the filter'});
  }
  for (const {name, recordingIndex, delayMs} of events) {
    await jest.advanceTimersByTimeAsync(delayMs);
    await expectInvariants(world);
    await EVENTS[name](world, world.recordings[recordingIndex % drafts.length]);
  }
  await finishScenario(world, faults.length + 1);
  return world;
}

test('in any order of events and faults, each recording is stored byte for byte or discarded without a trace', async () => {
  await fc.assert(
    fc.asyncProperty(SCENARIO, async (scenario) => {
      const {app, recordings} = await runScenario(scenario);

      const unstored = recordings.filter(({id, compressed}) => !app.hasStoredVideo(id, compressed));
      expect(unstored.filter(({isDiscarded}) => !isDiscarded).map(({id}) => id)).toEqual([]);
      expect(unstored.filter(({id, kind}) => kind === 'sop' && app.server.parents.has(id)).map(({id}) => id)).toEqual(
        [],
      );
      expect(app.server.jobCount).toBeLessThanOrEqual(recordings.length);
      expect(app.store.getState().uploads.byId).toEqual({});
      expect(await app.listFiles()).toEqual([]);
    }),
    {seed: 20270110, numRuns: 80},
  );
});
