import {API_URL, SIMULATE_GLASSES} from '@env';
import {createNativePlatform} from '../js/base/platform/createNativePlatform';
import {registerApp} from '../js/registerApp';
import {createFakeBilling} from './billing/createFakeBilling';
import {createPhoneGlasses} from './glasses/createPhoneGlasses';

// The entry point of debug phone builds: the real adapters, except for billing and, on request, the glasses.
const apiUrl = API_URL ?? 'http://localhost:3000';
const nativePlatform = createNativePlatform({apiUrl});
const glassesPlatform = SIMULATE_GLASSES === 'true' ? createPhoneGlasses({files: nativePlatform.files}).platform : {};
const billing = createFakeBilling({apiUrl, storage: nativePlatform.storage});

registerApp({apiUrl, platform: {...nativePlatform, ...glassesPlatform, billing}});
