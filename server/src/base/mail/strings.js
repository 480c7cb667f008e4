export const MAIL_STRINGS = {
  en: {
    signInSubject: 'Your Stepwright sign-in code',
    signInIntroduction: 'Enter this code in Stepwright:',
    signInLinkIntroduction: 'Or open this link on your phone:',
    signInButton: 'Sign in to Stepwright',
    signInFooter: (minutes) =>
      `The code and the link work once, for ${minutes} minutes. If you did not ask for them, you can ignore this e-mail.`,
    scoredSubject: (trainee, title) => `Result ready: ${trainee}, ${title}`,
    scored: (trainee, title, score) => `${trainee} scored ${score} out of 100 on “${title}”.`,
    outcomes: {
      passed: (passMark) => `Passed (pass mark ${passMark}).`,
      not_passed: (passMark) => `Not passed (pass mark ${passMark}).`,
      critical_step_missed: (passMark) => `Not passed, because a critical step was not done (pass mark ${passMark}).`,
      needs_review: (passMark) =>
        `Needs review: this result depends on steps that the AI is unsure about (pass mark ${passMark}).`,
    },
    criticalMisses: (count) =>
      count === 1 ? '1 critical step was not done correctly.' : `${count} critical steps were not done correctly.`,
    unreviewed: 'AI result, not yet reviewed. Open Assessments in Stepwright to check and confirm it.',
    failedSubject: (trainee, title) => `No score: ${trainee}, ${title}`,
    failed: (trainee, title) => `The video that ${trainee} sent for “${title}” could not be scored.`,
    failedAdvice:
      'Open Assessments in Stepwright to see why. The trainee can record again, or you can score it by hand.',
  },
  fr: {
    signInSubject: 'Votre code de connexion Stepwright',
    signInIntroduction: 'Saisissez ce code dans Stepwright :',
    signInLinkIntroduction: 'Ou ouvrez ce lien sur votre téléphone :',
    signInButton: 'Se connecter à Stepwright',
    signInFooter: (minutes) =>
      `Le code et le lien sont valables une fois, pendant ${minutes} minutes. Si vous ne les avez pas demandés, ignorez cet e-mail.`,
    scoredSubject: (trainee, title) => `Résultat disponible : ${trainee}, ${title}`,
    scored: (trainee, title, score) => `${trainee} a obtenu ${score} sur 100 pour « ${title} ».`,
    outcomes: {
      passed: (passMark) => `Réussi (seuil de réussite : ${passMark}).`,
      not_passed: (passMark) => `Non réussi (seuil de réussite : ${passMark}).`,
      critical_step_missed: (passMark) =>
        `Non réussi, car une étape critique n’a pas été réalisée (seuil de réussite : ${passMark}).`,
      needs_review: (passMark) =>
        `À vérifier : ce résultat dépend d’étapes sur lesquelles l’IA a un doute (seuil de réussite : ${passMark}).`,
    },
    criticalMisses: (count) =>
      count === 1
        ? '1 étape critique n’a pas été réalisée correctement.'
        : `${count} étapes critiques n’ont pas été réalisées correctement.`,
    unreviewed:
      'Résultat de l’IA, pas encore vérifié. Ouvrez Évaluations dans Stepwright pour le vérifier et le confirmer.',
    failedSubject: (trainee, title) => `Aucune note : ${trainee}, ${title}`,
    failed: (trainee, title) => `La vidéo envoyée par ${trainee} pour « ${title} » n’a pas pu être notée.`,
    failedAdvice:
      'Ouvrez Évaluations dans Stepwright pour en connaître la raison. La personne peut se filmer à nouveau, ou vous pouvez la noter vous-même.',
  },
  es: {
    signInSubject: 'Tu código de acceso a Stepwright',
    signInIntroduction: 'Escribe este código en Stepwright:',
    signInLinkIntroduction: 'O abre este enlace en tu teléfono:',
    signInButton: 'Iniciar sesión en Stepwright',
    signInFooter: (minutes) =>
      `El código y el enlace sirven una vez, durante ${minutes} minutos. Si no los pediste, puedes ignorar este correo.`,
    scoredSubject: (trainee, title) => `Resultado listo: ${trainee}, ${title}`,
    scored: (trainee, title, score) => `${trainee} obtuvo ${score} de 100 en «${title}».`,
    outcomes: {
      passed: (passMark) => `Aprobado (nota mínima: ${passMark}).`,
      not_passed: (passMark) => `No aprobado (nota mínima: ${passMark}).`,
      critical_step_missed: (passMark) => `No aprobado, porque no se hizo un paso crítico (nota mínima: ${passMark}).`,
      needs_review: (passMark) =>
        `Por revisar: este resultado depende de pasos en los que la IA duda (nota mínima: ${passMark}).`,
    },
    criticalMisses: (count) =>
      count === 1
        ? '1 paso crítico no se hizo correctamente.'
        : `${count} pasos críticos no se hicieron correctamente.`,
    unreviewed: 'Resultado de IA, aún sin revisar. Abre Evaluaciones en Stepwright para revisarlo y confirmarlo.',
    failedSubject: (trainee, title) => `Sin puntuación: ${trainee}, ${title}`,
    failed: (trainee, title) => `No se pudo puntuar el vídeo que ${trainee} envió para «${title}».`,
    failedAdvice:
      'Abre Evaluaciones en Stepwright para ver el motivo. La persona puede grabar de nuevo, o puedes puntuarlo a mano.',
  },
};

export const LANGUAGES = Object.keys(MAIL_STRINGS);
