import groups from './trainees/groups';
import importing from './trainees/import';
import profile from './trainees/profile';
import roster from './trainees/roster';

const PARTS = [groups, importing, profile, roster];

function mergeParts(language) {
  return Object.assign({}, ...PARTS.map((part) => part[language]));
}

export default {en: mergeParts('en'), fr: mergeParts('fr'), es: mergeParts('es')};
