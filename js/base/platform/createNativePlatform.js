import AsyncStorage from '@react-native-async-storage/async-storage';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as documentsLibrary from '@react-native-documents/picker';
import * as firebase from '@react-native-firebase/app';
import * as crashlyticsLibrary from '@react-native-firebase/crashlytics';
import {File as ExpoFile} from 'expo-file-system';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import * as orientationLibrary from 'expo-screen-orientation';
import {AccessibilityInfo, AppState, Linking, Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import * as bleLibrary from 'react-native-ble-plx';
import blobUtil from 'react-native-blob-util';
import * as compressorLibrary from 'react-native-compressor';
import {generatePDF} from 'react-native-html-to-pdf';
import {KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider} from 'react-native-keyboard-controller';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import * as permissionsLibrary from 'react-native-permissions';
import Share from 'react-native-share';
import * as cameraLibrary from 'react-native-vision-camera';
import WifiManager from 'react-native-wifi-reborn';
import {createAppState} from './appState';
import {createBackground} from './background';
import {createBluetooth} from './bluetooth';
import {createCamera} from './camera';
import {createCameraRoll} from './cameraRoll';
import {createCompressor} from './compressor';
import {createConnectivity} from './connectivity';
import {createCrashReports} from './crashReports';
import {createDatePicker} from './datePicker';
import {createDocuments} from './documents';
import {createFiles} from './files';
import {createFileSystem} from './fileSystem';
import {createLinks} from './links';
import {createOrientation} from './orientation';
import {createPdf} from './pdf';
import {createPermissions} from './permissions';
import {createShare} from './share';
import {createVideoPicker} from './videoPicker';
import {createWifi} from './wifi';

/** Creates the phone's device services. This is the only module that imports libraries that need a phone. */
export function createNativePlatform({apiUrl}) {
  const system = {os: Platform.OS, osVersion: Platform.Version};
  const fileSystem = createFileSystem({blobUtil, ...system});
  const files = createFiles({blobUtil, fileSystem});

  return {
    crashReports: createCrashReports({
      firebase,
      crashlyticsLibrary,
      errorUtils: global.ErrorUtils,
      // Debug builds keep React Native's own tracker, which shows each rejection on screen.
      enableRejectionTracker: __DEV__ ? undefined : global.HermesInternal.enablePromiseRejectionTracker,
    }),
    storage: AsyncStorage,
    files,
    bluetooth: createBluetooth({library: bleLibrary}),
    wifi: createWifi({WifiManager, files, ...system}),
    camera: createCamera({library: cameraLibrary, fileSystem, ...system}),
    compressor: createCompressor({library: compressorLibrary, fileSystem, files}),
    cameraRoll: createCameraRoll({CameraRoll, permissionsLibrary, fileSystem, ...system}),
    videoPicker: createVideoPicker({launchImageLibraryAsync, fileSystem}),
    permissions: createPermissions({library: permissionsLibrary, ...system}),
    share: createShare({Share}),
    documents: createDocuments({library: documentsLibrary, blobUtil}),
    datePicker: createDatePicker({DateTimePickerModal, ...system}),
    pdf: createPdf({generatePDF}),
    clipboard: {setString: async (text) => Clipboard.setString(text)},
    connectivity: createConnectivity({NetInfo, apiUrl}),
    appState: createAppState({AppState}),
    background: createBackground({BackgroundService, ExpoFile, permissionsLibrary, files, ...system}),
    keepAwake: {activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake},
    orientation: createOrientation({library: orientationLibrary}),
    keyboard: {
      Provider: KeyboardProvider,
      AwareScrollView: KeyboardAwareScrollView,
      AvoidingView: KeyboardAvoidingView,
    },
    screenReader: {moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus')},
    device: {getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale},
    links: createLinks({Linking}),
    billing: {isAvailable: false},
  };
}
