import {UpgradeScreen} from './UpgradeScreen';

export const routes = [{name: 'Upgrade', component: UpgradeScreen, access: 'signedIn'}];
