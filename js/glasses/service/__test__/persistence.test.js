import {createMemoryPlatform} from '../../../../dev/platform/createMemoryPlatform';
import {createStore} from '../../../store';
import {restoreState} from '../persistence';

const VERSION_1_TEXT = `{"version": 1, "state": {
  "device": {"id": "C4:7F:51:0A:E5:11", "name": "Mentra Live E511", "isSecure": true},
  "recordings": [{"localId": "l1", "markerSecs": [12.5], "wasInterrupted": false, "target": {"kind": "sop"}, "userId": "user-1",
    "recordingId": "r1", "startedAtMs": 1767268800000, "status": "stopping"}],
  "joinedSsid": null}}`;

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
