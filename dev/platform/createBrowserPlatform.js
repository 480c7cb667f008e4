/* eslint-env browser */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {del, get, keys, set} from 'idb-keyval';
import {createBrowserCamera, createBrowserCompressor, createBrowserPicker} from './browserMedia';
import {DateDialog, pickFile} from './browserPickers';
import {createCommonServices, createSimulatedBackground} from './createCommonServices';
import {createStoredFiles, sendWithFetch} from './createStoredFiles';
import {listSampleVideos} from './listSampleVideos';

function subscribeToConnectivity(listener) {
  const notify = () => listener(navigator.onLine);
  const eventNames = ['online', 'offline'];
  eventNames.forEach((eventName) => window.addEventListener(eventName, notify));
  notify();
  return () => eventNames.forEach((eventName) => window.removeEventListener(eventName, notify));
}

function saveDownload(uri, fileName) {
  Object.assign(document.createElement('a'), {href: uri, download: fileName}).click();
}

/**
 * Device services for the browser preview. Files are kept in IndexedDB, so they survive a reload. Shared files and
 * saved videos become downloads; a PDF is downloaded as its HTML. `?link=URL` sets the link that launched the app,
 * and `?system=ios` sends uploads as an iPhone does.
 */
export function createBrowserPlatform({sendRequest = sendWithFetch} = {}) {
  const parameters = new URLSearchParams(location.search);
  const {controls, ...services} = createCommonServices({initialUrl: parameters.get('link')});
  const store = {get, set, keys, delete: del};
  const createUri = (_name, bytes) => URL.createObjectURL(new Blob([bytes]));
  const files = createStoredFiles({store, sendRequest, createUri});
  const sampleVideos = listSampleVideos();
  const {Preview, chooseVideo} = createBrowserCamera({store, sampleVideos});

  return {
    ...services,
    storage: AsyncStorage,
    files,
    background: createSimulatedBackground({files, suspendsApp: parameters.get('system') === 'ios'}),
    camera: {Preview, fileExtension: 'mp4'},
    compressor: createBrowserCompressor({store}),
    videoPicker: createBrowserPicker({store}),
    connectivity: {subscribe: subscribeToConnectivity},
    device: {getLanguageTag: () => navigator.language},
    documents: {pickFile},
    datePicker: {Dialog: DateDialog},
    links: {
      ...services.links,
      async openUrl(url) {
        await services.links.openUrl(url);
        window.open(url, '_blank', 'noopener');
      },
    },
    cameraRoll: {
      async saveVideo(name) {
        await services.cameraRoll.saveVideo(name);
        saveDownload(await files.getUri(name), 'recording.mp4');
      },
    },
    clipboard: {
      async setString(text) {
        await services.clipboard.setString(text);
        // An automated browser has no clipboard permission, and reads `outputs.copiedTexts` instead.
        await navigator.clipboard.writeText(text).catch(console.warn);
      },
    },
    pdf: {
      async create(document) {
        await services.pdf.create(document);
        return URL.createObjectURL(new Blob([document.html], {type: 'text/html'}));
      },
    },
    share: {
      ...services.share,
      async shareFile(file) {
        await services.share.shareFile(file);
        saveDownload(file.uri, `${file.title ?? 'Stepwright'}.${file.mimeType === 'text/csv' ? 'csv' : 'html'}`);
      },
    },
    controls: {...controls, sampleVideos, chooseVideo},
  };
}
