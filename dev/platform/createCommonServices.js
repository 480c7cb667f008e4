import {KeyboardAvoidingView, ScrollView} from 'react-native';
import {createEmitter} from './createEmitter';

const KeyboardProvider = ({children}) => children;

/** The stand-ins that the browser and memory platforms share. What leaves the app is appended to `controls.outputs`. */
export function createCommonServices({initialUrl = null} = {}) {
  const statusByKind = {camera: 'granted', microphone: 'granted', bluetooth: 'granted', location: 'granted'};
  const outputs = {
    sharedLinks: [],
    sharedFiles: [],
    pdfs: [],
    savedVideos: [],
    errors: [],
    copiedTexts: [],
    openedUrls: [],
    settingsOpenCount: 0,
  };
  const keepAwakeTags = new Set();
  const rotationHolderIds = new Set();
  const foregroundEmitter = createEmitter();
  const linkEmitter = createEmitter();
  let isForeground = true;

  return {
    permissions: {
      check: async (kind) => statusByKind[kind],
      // The simulated user accepts every prompt that the system would show.
      request: async (kind) => (statusByKind[kind] = statusByKind[kind] === 'denied' ? 'granted' : statusByKind[kind]),
      openSettings: async () => (outputs.settingsOpenCount += 1),
    },
    share: {
      shareLink: async (link) => outputs.sharedLinks.push(link),
      shareFile: async (file) => outputs.sharedFiles.push(file),
    },
    pdf: {create: async (document) => `memory://pdfs/${outputs.pdfs.push(document)}.pdf`},
    cameraRoll: {saveVideo: async (name) => outputs.savedVideos.push(name)},
    clipboard: {setString: async (text) => outputs.copiedTexts.push(text)},
    crashReports: {recordError: (error) => outputs.errors.push(error)},
    orientation: {
      allowRotation: async (holderId) => rotationHolderIds.add(holderId),
      disallowRotation: async (holderId) => rotationHolderIds.delete(holderId),
    },
    keepAwake: {activate: async (tag) => keepAwakeTags.add(tag), deactivate: async (tag) => keepAwakeTags.delete(tag)},
    keyboard: {Provider: KeyboardProvider, AwareScrollView: ScrollView, AvoidingView: KeyboardAvoidingView},
    screenReader: {moveFocus() {}},
    appState: {isForeground: () => isForeground, subscribe: foregroundEmitter.subscribe},
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: linkEmitter.subscribe,
      openUrl: async (url) => outputs.openedUrls.push(url),
    },
    billing: {isAvailable: false},
    controls: {
      outputs,
      keepAwakeTags,
      rotationHolderIds,
      setPermission: (kind, status) => (statusByKind[kind] = status),
      setForeground(value) {
        isForeground = value;
        foregroundEmitter.emit(value);
      },
      openLink: linkEmitter.emit,
    },
  };
}

/** The background service (js/base/platform/background.js) as on Android, or with `suspendsApp` as on iOS. */
export function createSimulatedBackground({files, suspendsApp = false}) {
  const background = {
    suspendsApp,
    /** What the running task shows, or null. */
    notification: null,
    runTask: async (notification) => (background.notification = notification),
    stopTask: async () => (background.notification = null),
    uploadRemainder: (request) => files.uploadRange(request),
  };
  return background;
}
