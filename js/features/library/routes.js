import {NewSopScreen} from './NewSopScreen';
import {TagNameScreen} from './tags/TagNameScreen';

export const routes = [
  {name: 'NewSop', component: NewSopScreen, access: 'signedIn'},
  {name: 'TagName', component: TagNameScreen, access: 'signedIn'},
];
