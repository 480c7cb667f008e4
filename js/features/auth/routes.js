import {AccountSetupScreen} from './AccountSetupScreen';
import {EmailEntryScreen} from './EmailEntryScreen';
import {SignInLinkScreen} from './SignInLinkScreen';
import {SignInScreen} from './SignInScreen';
import {VerifyCodeScreen} from './VerifyCodeScreen';

export const routes = [
  {name: 'SignIn', component: SignInScreen, access: 'signedOut'},
  {name: 'EmailEntry', component: EmailEntryScreen, access: 'signedOut'},
  {name: 'VerifyCode', component: VerifyCodeScreen, access: 'signedOut'},
  {name: 'AccountSetup', component: AccountSetupScreen, access: 'setup'},
  {name: 'SignInLink', component: SignInLinkScreen, access: 'everyone'},
];
