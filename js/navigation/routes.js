import {routes as assessmentRoutes} from '../features/assessments/routes';
import {routes as authRoutes} from '../features/auth/routes';
import {routes as glassesRoutes} from '../features/glasses/routes';
import {routes as libraryRoutes} from '../features/library/routes';
import {routes as planRoutes} from '../features/plan/routes';
import {routes as recordingRoutes} from '../features/recording/routes';
import {routes as settingsRoutes} from '../features/settings/routes';
import {routes as sopRoutes} from '../features/sops/routes';
import {routes as traineeRoutes} from '../features/trainees/routes';
import {routes as workspaceRoutes} from '../features/workspaces/routes';
import {HomeTabs} from './HomeTabs';

/**
 * The screens of the root stack. `access` says who can open one, and the first that applies is the start screen.
 * @type {Array<{name: string, component: Function, access: 'signedOut' | 'setup' | 'signedIn' | 'everyone',
 *   options?: object}>}
 */
export const ROUTES = [
  {name: 'Home', component: HomeTabs, access: 'signedIn'},
  ...authRoutes,
  ...libraryRoutes,
  ...recordingRoutes,
  ...sopRoutes,
  ...assessmentRoutes,
  ...traineeRoutes,
  ...glassesRoutes,
  ...planRoutes,
  ...settingsRoutes,
  ...workspaceRoutes,
];
