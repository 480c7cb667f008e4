import {routes as assessmentRoutes} from '../assessments/routes';
import {routes as authRoutes} from '../auth/routes';
import {routes as glassesRoutes} from '../glasses/routes';
import {routes as planRoutes} from '../plan/routes';
import {routes as recordingRoutes} from '../recording/routes';
import {routes as settingsRoutes} from '../settings/routes';
import {routes as sopRoutes} from '../sops/routes';
import {HomeTabs} from './HomeTabs';

/**
 * The screens of the root stack. `access` says who can open one, and the first that applies is the start screen.
 * @type {Array<{name: string, component: Function, access: 'signedOut' | 'setup' | 'signedIn' | 'everyone',
 *   options?: object}>}
 */
export const ROUTES = [
  {name: 'Home', component: HomeTabs, access: 'signedIn'},
  ...authRoutes,
  ...recordingRoutes,
  ...sopRoutes,
  ...assessmentRoutes,
  ...glassesRoutes,
  ...planRoutes,
  ...settingsRoutes,
];
