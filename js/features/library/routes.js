import {NewSopScreen} from './NewSopScreen';

export const routes = [{name: 'NewSop', component: NewSopScreen, access: 'signedIn'}];
