import {AppRegistry} from 'react-native';
import appConfig from '../app.json';
import {registerApp} from '../js/registerApp';
import {addFaults} from './backend/addFaults';
import {createAxiosAdapter} from './backend/createAxiosAdapter';
import {createMemoryBackend} from './backend/createMemoryBackend';
import {createFakeBilling} from './billing/createFakeBilling';
import {createPreviewGlasses} from './glasses/createPreviewGlasses';
import {loadFonts} from './loadFonts';
import {mountDevPanel} from './panel/DevPanel';
import {createBrowserPlatform} from './platform/createBrowserPlatform';
import {sendWithFetch} from './platform/createStoredFiles';

// The entry point of the browser preview. `?backend=memory` needs no server, and `?apiUrl=URL` selects one.
const parameters = new URLSearchParams(location.search);
const apiUrl = parameters.get('apiUrl') ?? process.env.API_URL;
const {faults, sendRequest} = parameters.get('backend') === 'memory' ? createMemoryBackend() : addFaults(sendWithFetch);

const browserPlatform = createBrowserPlatform({sendRequest});
// The glasses' hotspot has no route to the server.
const glasses = createPreviewGlasses({
  files: browserPlatform.files,
  onWifiChange: (isJoined) => (faults.isOffline = isJoined),
});
const billing = createFakeBilling({apiUrl, storage: browserPlatform.storage});
const platform = {...browserPlatform, ...glasses.platform, billing};
const {services, navigationRef} = registerApp({apiUrl, platform, httpAdapter: createAxiosAdapter(sendRequest)});

// Read by the dev panel and the end-to-end tests.
window.stepwright = {
  platform: browserPlatform.controls,
  glasses: glasses.controls,
  faults,
  services,
  navigation: navigationRef,
};

mountDevPanel(window.stepwright);
loadFonts().then(() => AppRegistry.runApplication(appConfig.name, {rootTag: document.getElementById('root')}));
