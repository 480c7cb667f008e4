import {API_URL} from '@env';
import {createNativePlatform} from './js/base/platform/createNativePlatform';
import {registerApp} from './js/registerApp';

registerApp({apiUrl: API_URL, platform: createNativePlatform({apiUrl: API_URL})});
