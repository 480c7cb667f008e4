export default {
  en: {
    compare: {
      position: '{number} of {total}',
      score: 'Score {score}',
      play: 'Play both',
      pause: 'Pause both',
      replay: 'Replay',
      previous: 'Previous',
      next: 'Next step',
    },
    manual: {
      title: 'Score by hand',
      verdictRequired: 'Choose a verdict.',
      missingCount: {one: '{count} step has no verdict yet.', other: '{count} steps have no verdict yet.'},
      markRestDone: 'Mark the rest as done',
    },
    share: {
      title: 'Share this result',
      action: 'Share result',
      description: 'Anyone with the link sees the trainee’s name, the score, the verdicts and your note.',
      includeMedia: 'Include the videos',
      includeMediaHint: 'The trainee’s and the expert’s, with their frames.',
    },
  },
  fr: {
    compare: {
      position: '{number} sur {total}',
      score: 'Note {score}',
      play: 'Lire les deux',
      pause: 'Pause',
      replay: 'Rejouer',
      previous: 'Précédente',
      next: 'Étape suivante',
    },
    manual: {
      title: 'Noter à la main',
      verdictRequired: 'Choisissez un verdict.',
      missingCount: {one: '{count} étape n’a pas de verdict.', other: '{count} étapes n’ont pas de verdict.'},
      markRestDone: 'Marquer le reste comme fait',
    },
    share: {
      title: 'Partager ce résultat',
      action: 'Partager',
      description:
        'Toute personne ayant le lien voit le nom de l’apprenant, la note, les verdicts et votre commentaire.',
      includeMedia: 'Inclure les vidéos',
      includeMediaHint: 'Celles de l’apprenant et de l’expert, avec leurs images.',
    },
  },
  es: {
    compare: {
      position: '{number} de {total}',
      score: 'Puntuación {score}',
      play: 'Ver ambos',
      pause: 'Pausar ambos',
      replay: 'Repetir',
      previous: 'Anterior',
      next: 'Siguiente paso',
    },
    manual: {
      title: 'Puntuar a mano',
      verdictRequired: 'Elige un veredicto.',
      missingCount: {one: 'Falta el veredicto de {count} paso.', other: 'Falta el veredicto de {count} pasos.'},
      markRestDone: 'Marcar el resto como hecho',
    },
    share: {
      title: 'Compartir este resultado',
      action: 'Compartir',
      description: 'Cualquiera con el enlace ve el nombre del aprendiz, la puntuación, los veredictos y tu nota.',
      includeMedia: 'Incluir los videos',
      includeMediaHint: 'El del aprendiz y el del experto, con sus imágenes.',
    },
  },
};
