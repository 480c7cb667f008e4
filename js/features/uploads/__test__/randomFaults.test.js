import fc from 'fast-check';
import {selectToken} from '../../../base/api/sessionSlice';
import {createError} from './createUploadServer';
import {
  ATTEMPT_TARGET,
  failRequest,
  loseResponse,
  MEGABYTE,
  repeatRequest,
  settleQueue,
  setUpQueue,
  stallRequest,
} from './setUpQueue';

const REQUEST_FAULTS = {
  none: (_request, respond) => respond(),
  lostRequest: failRequest,
  lostResponse: loseResponse,
  repeatedRequest: repeatRequest,
  serverError: () => createError(500, 'internal_error'),
  rejectedSession: () => createError(401, 'unauthenticated'),
  stalledResponse(request, respond) {
    respond();
    return stallRequest(request);
  },
  expiredUploads(_request, respond, server) {
    server.uploads.forEach(({id, status}) => status === 'receiving' && server.uploads.delete(id));
    return respond();
  },
};

const APP_EVENTS = {
  restart: (app) => app.restartApp(),
  pause(app) {
    const resume = app.queue.pause();
    resume();
    return app;
  },
  reconnect(app) {
    app.platform.controls.setOnline(true);
    return app;
  },
};

const SCENARIO = fc.record({
  recordings: fc.array(
    fc.record({
      target: fc.constantFrom({kind: 'sop'}, ATTEMPT_TARGET),
      uploadBytes: fc.constantFrom(100, MEGABYTE + 1),
    }),
    {minLength: 1, maxLength: 3},
  ),
  faults: fc.array(fc.constantFrom(...Object.keys(REQUEST_FAULTS)), {maxLength: 30, size: 'max'}),
  events: fc.array(fc.record({name: fc.constantFrom(...Object.keys(APP_EVENTS)), delayMs: fc.nat(20000)})),
});

async function runScenario({recordings, faults, events}) {
  let app = await setUpQueue();
  const {server} = app;
  const remainingFaults = [...faults];
  server.intercept = (request, respond) => REQUEST_FAULTS[remainingFaults.shift() ?? 'none'](request, respond, server);
  const submitted = [];
  for (const recording of recordings) {
    submitted.push(await app.submitRecording(recording));
  }

  async function expectNothingLost() {
    const fileNames = await app.listFiles();
    const isLost = ({id, fileName, compressed}) => !fileNames.includes(fileName) && !app.hasStoredVideo(id, compressed);
    expect(submitted.filter(isLost).map(({id}) => id)).toEqual([]);
  }

  for (const {name, delayMs} of events) {
    await jest.advanceTimersByTimeAsync(delayMs);
    await expectNothingLost();
    app = await APP_EVENTS[name](app);
  }
  // A stalled request ends with a restart, and a rejected session with a sign-in.
  for (let round = 0; round <= faults.length && (await app.listFiles()).length > 0; round += 1) {
    if (selectToken(app.store.getState())) {
      app = await app.restartApp();
    } else {
      app.signIn('user-1');
    }
    await settleQueue();
    await expectNothingLost();
  }
  app.queue.stop();
  return {app, submitted};
}

test('under random faults every recording is stored once, byte for byte, and is never deleted before that', async () => {
  await fc.assert(
    fc.asyncProperty(SCENARIO, async (scenario) => {
      const {app, submitted} = await runScenario(scenario);

      expect(submitted.every(({id, compressed}) => app.hasStoredVideo(id, compressed))).toBe(true);
      expect(app.server.jobCount).toBe(submitted.length);
      expect(await app.listFiles()).toEqual([]);
    }),
    {seed: 20270110, numRuns: 60},
  );
});
