/* eslint-env jest */
// Helpers for tests that run the glasses service against the simulator on Jest's fake timers.
import {createGlassesService} from '../../js/features/glasses/createGlassesService';
import {createStore} from '../../js/store';
import {createSimulatedGlasses} from '../glasses/createSimulatedGlasses';
import {createMemoryPlatform} from '../platform/createMemoryPlatform';

const TICK_MS = 50;
export const SOP_OWNER = {target: {kind: 'sop'}, userId: 'user-1'};

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Advances the fake timers until `promise` settles, and returns it. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) {
    await advanceTime(TICK_MS);
  }
  return promise;
}

/** Scans with `service` and pairs with the first glasses that it finds. */
export async function pairGlasses(service) {
  await service.checkBluetoothPermission();
  let stopScan;
  const device = await runUntilSettled(new Promise((resolve) => (stopScan = service.startScan(resolve))));
  stopScan();
  await runUntilSettled(service.pairDevice(device));
}

/** Starts a service with a new store. Passing the `platform` of an earlier service restarts the app. */
export async function startService({platform, controls}) {
  const store = createStore();
  const uploadQueue = {
    pauseCount: 0,
    drafts: [],
    pause() {
      uploadQueue.pauseCount += 1;
      return () => (uploadQueue.pauseCount -= 1);
    },
    importDraft: async (draft) => `draft-${uploadQueue.drafts.push(draft)}`,
  };
  const service = createGlassesService({platform, store, uploadQueue});
  await service.start();
  return {service, platform, controls, uploadQueue, getState: () => store.getState().glasses};
}

/** Takes the options of `createSimulatedGlasses`. */
export function startUnpairedService(simulatorOptions) {
  const memoryPlatform = createMemoryPlatform();
  const {platform, controls} = createSimulatedGlasses({files: memoryPlatform.files, ...simulatorOptions});
  return startService({platform: {...memoryPlatform, ...platform}, controls});
}

export async function startPairedService(simulatorOptions) {
  const context = await startUnpairedService(simulatorOptions);
  await pairGlasses(context.service);
  return context;
}

export async function restartService(context) {
  await runUntilSettled(context.service.stop());
  return startService(context);
}

/** Pairs glasses that have `initialState`, and attaches a recorder for SOP_OWNER. */
export async function openRecorder(initialState) {
  const context = await startPairedService({initialState});
  context.service.attachRecorder(SOP_OWNER);
  await advanceTime(0);
  return context;
}

/** Starts a recording from the phone, and leaves it running after `durationMs`. */
export async function recordFor(durationMs, initialState) {
  const context = await openRecorder(initialState);
  await runUntilSettled(context.service.startRecording());
  await advanceTime(durationMs);
  return context;
}

/** Imports the oldest recording in the store, and returns its draft. */
export async function importRecording({service, uploadQueue, getState}) {
  await runUntilSettled(service.importRecording(getState().recordings[0], createImportOptions()));
  return uploadQueue.drafts.at(-1);
}

export function createImportOptions(overrides) {
  return {...SOP_OWNER, onProgress: () => {}, signal: new AbortController().signal, ...overrides};
}
