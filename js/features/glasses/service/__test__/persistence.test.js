import {createMemoryPlatform} from '../../../../../dev/platform/createMemoryPlatform';
import {pairGlasses, restartService, startUnpairedService} from '../../../../../dev/testing/glassesHelpers';
import {createStore} from '../../../../store';
import {restoreState} from '../persistence';

const VERSION_1_TEXT = `{"version": 1, "state": {
  "device": {"id": "C4:7F:51:0A:E5:11", "name": "Mentra Live E511", "isSecure": true},
  "recordings": [{"localId": "l1", "markerSecs": [12.5], "wasInterrupted": false, "target": {"kind": "sop"}, "userId": "user-1",
    "recordingId": "r1", "startedAtMs": 1767268800000, "status": "stopping"}],
  "joinedSsid": null}}`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('restores format version 1, with an unfinished recording marked as interrupted', async () => {
  const {storage} = createMemoryPlatform();
  const store = createStore();
  await storage.setItem('glasses', VERSION_1_TEXT);

  await restoreState({store, storage});

  expect(store.getState().glasses).toMatchObject({
    device: {name: 'Mentra Live E511'},
    recordings: [{recordingId: 'r1', markerSecs: [12.5], status: 'recording', wasInterrupted: true}],
  });
});

test.each([
  ['damaged', '{"version": 1, "sta'],
  ['of an unknown version', '{"version": 2, "state": {"recordings": null}}'],
])('saves a new pairing after the stored entry was %s', async (_condition, text) => {
  const firstRun = await startUnpairedService();
  await firstRun.platform.storage.setItem('glasses', text);
  const secondRun = await restartService(firstRun);

  await pairGlasses(secondRun.service);
  const {getState} = await restartService(secondRun);

  expect(getState().device).toMatchObject({name: 'Mentra Live E511'});
});
