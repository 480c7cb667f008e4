import share from './sops/share';
import video from './sops/video';

const GROUPS = {share, video};

function collectGroups(language) {
  return Object.fromEntries(Object.entries(GROUPS).map(([name, group]) => [name, group[language]]));
}

export default {en: collectGroups('en'), fr: collectGroups('fr'), es: collectGroups('es')};
