import assessments from './strings/assessments';
import auth from './strings/auth';
import common from './strings/common';
import errors from './strings/errors';
import glasses from './strings/glasses';
import imports from './strings/imports';
import library from './strings/library';
import plan from './strings/plan';
import recording from './strings/recording';
import settings from './strings/settings';
import sops from './strings/sops';
import tags from './strings/tags';
import trainees from './strings/trainees';
import uploads from './strings/uploads';
import workspaces from './strings/workspaces';

const SECTIONS = {
  assessments,
  auth,
  common,
  errors,
  glasses,
  imports,
  library,
  plan,
  recording,
  settings,
  sops,
  tags,
  trainees,
  uploads,
  workspaces,
};

/** Each language under its own name. The first is the fallback. */
export const LANGUAGE_NAMES = {en: 'English', fr: 'Français', es: 'Español'};

function collectSections(language) {
  return Object.fromEntries(Object.entries(SECTIONS).map(([name, section]) => [name, section[language]]));
}

export const STRING_TABLE = Object.fromEntries(
  Object.keys(LANGUAGE_NAMES).map((language) => [language, collectSections(language)]),
);
