export default {
  en: {
    position: 'Step {number} of {total}',
    allSteps: 'All steps',
    previous: 'Back',
    next: 'Next step',
    finish: 'Finish',
  },
  fr: {
    position: 'Étape {number} sur {total}',
    allSteps: 'Toutes les étapes',
    previous: 'Retour',
    next: 'Suivante',
    finish: 'Terminer',
  },
  es: {
    position: 'Paso {number} de {total}',
    allSteps: 'Todos los pasos',
    previous: 'Atrás',
    next: 'Siguiente',
    finish: 'Terminar',
  },
};
