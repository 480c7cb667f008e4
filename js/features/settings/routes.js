import {DeleteAccountScreen} from './DeleteAccountScreen';
import {NameScreen} from './NameScreen';
import {PasswordScreen} from './PasswordScreen';

export const routes = [
  {name: 'Name', component: NameScreen, access: 'signedIn'},
  {name: 'Password', component: PasswordScreen, access: 'signedIn'},
  {name: 'DeleteAccount', component: DeleteAccountScreen, access: 'signedIn'},
];
