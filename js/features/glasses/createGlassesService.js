import {selectGlasses} from './glassesSlice';
import {createMentraGlasses} from './mentra/createMentraGlasses';
import {createBluetoothMonitor} from './service/bluetoothMonitor';
import {createConnectionManager} from './service/connectionManager';
import {createFileManager} from './service/fileManager';
import {createHotspotManager} from './service/hotspotManager';
import {createImporter} from './service/importer';
import {persistState, restoreState} from './service/persistence';
import {createRecordingController} from './service/recordingController';

/** Everything that screens do with the glasses. They read the resulting state from the store's `glasses` key. */
export function createGlassesService({platform, store, uploadQueue}) {
  const {appState, bluetooth, crashReports, files, permissions, storage, wifi} = platform;
  const driver = createMentraGlasses({bluetooth, wifi});
  const connections = createConnectionManager({driver, store, onConnected: () => recorder.synchronizeRecording()});
  const recorder = createRecordingController({driver, connections, store});
  const monitor = createBluetoothMonitor({bluetooth, permissions, store, onStateChange: connections.reconnect});
  const hotspot = createHotspotManager({driver, connections, wifi, permissions, uploadQueue, store});
  const fileManager = createFileManager({hotspot, connections, files, store});
  const importer = createImporter({hotspot, files, uploadQueue, store});
  let subscriptions = [];

  async function handleForegroundChange(isForeground) {
    // The user may have changed the permission in the system settings.
    if (isForeground && selectGlasses(store.getState()).bluetoothState !== 'unknown') {
      await monitor.checkPermission();
      await connections.reconnect();
      await recorder.synchronizeRecording();
    }
  }

  /** Restores the paired glasses and starts to reconnect. It shows no system prompt. */
  async function start() {
    await restoreState({store, storage}).catch(crashReports.recordError);
    subscriptions = [
      persistState({store, storage, onError: crashReports.recordError}),
      appState.subscribe(handleForegroundChange),
    ];
    await hotspot.closeHotspot();
    if (selectGlasses(store.getState()).device) {
      await monitor.checkPermission();
    }
  }

  async function stop() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    monitor.stop();
    recorder.stop();
    await connections.stop();
    await hotspot.closeHotspot();
  }

  return {
    start,
    stop,
    checkBluetoothPermission: monitor.checkPermission,
    requestBluetoothPermission: monitor.requestPermission,
    startScan: driver.startScan,
    pairDevice: connections.pairDevice,
    forgetDevice: connections.forgetDevice,
    reconnect: connections.reconnect,
    attachRecorder: recorder.attachRecorder,
    startRecording: recorder.startRecording,
    stopRecording: recorder.stopRecording,
    addMarker: recorder.addMarker,
    removeLastMarker: recorder.removeLastMarker,
    dismissRecording: recorder.dismissRecording,
    retainHotspot: hotspot.retainHotspot,
    ...fileManager,
    ...importer,
  };
}
