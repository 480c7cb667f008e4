import annotation from './sops/annotation';
import captions from './sops/captions';
import check from './sops/check';
import detail from './sops/detail';
import editor from './sops/editor';
import history from './sops/history';
import pdf from './sops/pdf';
import player from './sops/player';
import publishing from './sops/publishing';
import share from './sops/share';
import training from './sops/training';
import video from './sops/video';

const GROUPS = {annotation, captions, check, detail, editor, history, pdf, player, publishing, share, training, video};

function collectGroups(language) {
  return Object.fromEntries(Object.entries(GROUPS).map(([name, group]) => [name, group[language]]));
}

export default {en: collectGroups('en'), fr: collectGroups('fr'), es: collectGroups('es')};
