import {cleanEnv, str} from 'envalid';
import {throwOnInvalidSettings} from '../../base/settings/reporter.js';

const SETTINGS = {
  SIGN_UP: str({choices: ['open', 'invited'], default: 'open'}),
  DEFAULT_PLAN: str({choices: ['free', 'pro'], default: 'free'}),
};

export function readWorkspaceSettings(environment) {
  const settings = cleanEnv(environment, SETTINGS, {reporter: throwOnInvalidSettings});
  return {signUp: settings.SIGN_UP, defaultPlan: settings.DEFAULT_PLAN};
}
