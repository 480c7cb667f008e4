export const fr = {
  'app.tagline': 'Filmez une fois. Formez tout le monde.',
  'app.footer': 'Créé avec Stepwright',

  'common.close': 'Fermer',
  'common.cancel': 'Annuler',
  'common.retry': 'Réessayer',
  'common.print': 'Imprimer',

  'landing.recordTitle': 'Filmez la tâche',
  'landing.recordText': 'Un expert réalise la tâche en l’expliquant. Stepwright rédige les étapes.',
  'landing.shareTitle': 'Partagez un lien',
  'landing.shareText': 'Chacun peut suivre les étapes dans un navigateur, sans application ni compte.',
  'landing.assessTitle': 'Vérifiez la compétence',
  'landing.assessText': 'Un apprenant filme la même tâche et reçoit un retour sur chaque étape.',
  'landing.hint': 'Vous cherchez une procédure ou une évaluation\u00a0? Ouvrez le lien que vous avez reçu.',

  'unavailable.title': 'Ce lien n’est plus disponible',
  'unavailable.text':
    'Il a peut-être été désactivé ou remplacé. Demandez-en un nouveau à la personne qui vous l’a envoyé.',

  'error.title': 'Impossible de charger cette page',
  'error.text': 'Le problème vient de chez nous. Réessayez dans un instant.',

  'signIn.title': 'Se connecter à Stepwright',
  'signIn.text':
    'Touchez le bouton sur le téléphone où l’application est installée. Le lien sert une seule fois, pendant 15 minutes.',
  'signIn.open': 'Ouvrir Stepwright',
  'signIn.hint': 'Sur un autre appareil\u00a0? Saisissez dans l’application le code à 8 chiffres de l’e-mail.',

  'video.captions': 'Sous-titres',
  'video.converting': 'Préparation de la vidéo. Elle apparaîtra ici automatiquement.',
  'video.error': 'Impossible de charger la vidéo. Vérifiez votre connexion.',
  'video.expert': 'Vidéo de l’expert',
  'video.trainee': 'Vidéo de l’apprenant',

  'sop.stepCount': '{count, plural, one {# étape} other {# étapes}}',
  'sop.revision': 'Révision {revision}',
  'sop.draft': 'Brouillon',
  'sop.editedSinceReview': 'Modifié depuis la relecture',
  'sop.nextReview': 'Prochaine relecture : {date}',
  'sop.aiDraft': 'Brouillon IA',
  'sop.aiDraftText': 'Rédigé par l’IA à partir de la vidéo. L’auteur ne l’a pas encore relu.',
  'sop.reviewed': 'Relu',
  'sop.purpose': 'Objectif',
  'sop.tools': 'Matériel nécessaire',
  'sop.steps': 'Étapes',
  'sop.follow': 'Suivre pas à pas',

  'step.caution': 'Attention\u00a0:',
  'step.critical': 'Étape critique',
  'step.play': 'Lire l’étape {number} à partir de {time}',
  'step.position': 'Étape {number} sur {count}',

  'player.back': 'Retour',
  'player.next': 'Suivant',
  'player.finish': 'Terminer',
  'player.pause': 'Pause',
  'player.sound': 'Son',

  'outcome.passed': 'Réussi',
  'outcome.not_passed': 'Non réussi',
  'outcome.critical_step_missed': 'Étape critique manquée',
  'outcome.needs_review': 'À vérifier',

  'verdict.done': 'Fait',
  'verdict.partly': 'En partie',
  'verdict.missed': 'Omis',
  'verdict.out_of_order': 'Dans le désordre',

  'evidence.said_and_seen': 'Dit et vu',
  'evidence.said_only': 'Dit, mais pas vu',
  'evidence.seen_only': 'Vu, mais pas dit',
  'evidence.declined': 'Omission annoncée',

  'result.title': 'Résultat de l’évaluation',
  'result.scale': 'sur 100',
  'result.passMark': 'Seuil de réussite {passMark}',
  'result.attempt': 'Tentative {number}',
  'result.unreviewed': 'Résultat de l’IA, pas encore vérifié',
  'result.confirmed': 'Confirmé par le responsable',
  'result.confirmedBy': 'Confirmé par {name}',
  'result.manual': 'Noté par le responsable',
  'result.manualUnconfirmed': 'Noté à la main, pas encore confirmé',
  'result.criticalMisses':
    '{count, plural, one {# étape critique à retravailler} other {# étapes critiques à retravailler}}',
  'result.summary': 'Résumé',
  'result.note': 'Note du responsable',
  'result.order': 'Ordre de travail',
  'result.expert': 'Expert',
  'result.trainee': 'Apprenant',
  'result.needsWork': 'À retravailler',
  'result.doneWell': 'Bien fait',
  'result.notFound': 'Introuvable',
  'result.noClip': 'Pas d’extrait',
  'result.uncertain': 'L’IA n’est pas sûre',
  'result.compare': 'Lire côte à côte',
  'result.watchExpert': 'Voir l’expert',
  'result.mediaExcluded': 'Les vidéos ne sont pas incluses dans ce lien.',
  'result.unconfirmed': 'Encore incertain',
  'result.changed': 'Modifié par le responsable',

  'summary.allDone':
    '{count, plural, one {L’étape a été faite.} other {Les # étapes ont été faites, dans le bon ordre.}}',
  'summary.done': 'Étapes bien faites : {count} sur {total} ({titles}).',
  'summary.unconfirmed': 'Encore incertain : {titles}.',
  'summary.missed': 'Omis : {titles}.',
  'summary.partly': 'Fait en partie : {titles}.',
  'summary.out_of_order': 'Dans le désordre : {titles}.',
  'summary.title': '« {title} »',
  'summary.more': '{count} de plus',

  'invite.heading': 'Évaluation de {name}',
  'invite.remainingAttempts': '{count, plural, one {# tentative restante} other {# tentatives restantes}} sur {limit}',
  'invite.startTitle': 'Montrez comment vous faites',
  'invite.retakeTitle': 'Envie de réessayer\u00a0?',
  'invite.tipWatch': 'Regardez d’abord l’expert et lisez les étapes.',
  'invite.tipFilm': 'Filmez toute la tâche avec un bon éclairage, en 20 minutes au plus.',
  'invite.tipSpeak': 'Dites ce que vous faites en le faisant.',
  'invite.privacy':
    'L’IA compare votre vidéo à celle de l’expert. {name} la verra et pourra la partager avec votre résultat.',
  'invite.defaultManager': 'La personne qui vous a envoyé ce lien',
  'invite.record': 'Filmer ma tentative',
  'invite.recordAgain': 'Filmer à nouveau',
  'invite.chooseFile': 'Choisir une vidéo',
  'invite.openApp': 'Ouvrir dans l’application Stepwright',
  'invite.noScript': 'Pour filmer ou envoyer une vidéo, activez JavaScript ou utilisez l’application.',
  'invite.limitTitle': 'Plus de tentatives',
  'invite.limitText': 'Demandez une nouvelle invitation à votre responsable pour réessayer.',
  'invite.pausedTitle': 'La notation est suspendue',
  'invite.pausedText':
    'Vous pouvez déjà étudier les étapes. Demandez à votre responsable de réactiver la notation avant de filmer.',

  'recorder.title': 'Caméra',
  'recorder.connecting': 'Autorisez la caméra et le micro pour commencer.',
  'recorder.start': 'Démarrer',
  'recorder.stop': 'Arrêter',
  'recorder.resume': 'Reprendre',
  'recorder.previousStep': 'Étape précédente',
  'recorder.switchCamera': 'Changer de caméra',

  'draft.title': 'On l’envoie\u00a0?',
  'draft.failedTitle': 'Votre vidéo n’a pas été envoyée',
  'draft.rejectedTitle': 'Cette vidéo est inutilisable',
  'draft.startOver': 'Recommencer',
  'draft.text': 'Vérifiez votre vidéo. Personne ne la voit avant l’envoi.',
  'draft.preview': 'Votre vidéo',
  'draft.interrupted': 'L’enregistrement a été interrompu. Nous avons gardé ce que vous aviez filmé.',
  'draft.notPersisted':
    'Ce navigateur ne peut pas conserver votre vidéo. Gardez cette page ouverte jusqu’à la fin de l’envoi.',
  'draft.send': 'Envoyer pour notation',
  'draft.save': 'Enregistrer une copie',
  'draft.discard': 'Supprimer',
  'draft.discardTitle': 'Supprimer cette vidéo\u00a0?',
  'draft.discardText': 'Elle sera retirée de cette page. Un enregistrement sans copie ne peut pas être récupéré.',
  'draft.keep': 'La garder',

  'upload.title': 'Envoi de votre vidéo',
  'upload.text': 'Gardez cette page ouverte. Si elle se ferme, rouvrez le lien pour continuer.',
  'upload.waiting': 'En attente de connexion',
  'upload.receivedTitle': 'Vidéo envoyée',
  'upload.receivedText': 'Nous gardons une copie dans ce navigateur jusqu’à la vérification de votre vidéo.',

  'attempt.uploading': 'Envoi inachevé',
  'attempt.uploadingText': 'Pour terminer l’envoi, ouvrez ce lien sur l’appareil qui contient la vidéo.',
  'attempt.processing': 'En cours',
  'attempt.processingText': 'Vous pouvez fermer cette page et revenir voir votre résultat.',
  'attempt.failed': 'Pas de note',
  'attempt.showFeedback': 'Retour sur chaque étape',

  'phase.queued': 'En attente…',
  'phase.converting': 'Préparation de votre vidéo…',
  'phase.transcribing': 'Écoute de vos explications…',
  'phase.analyzing': 'Comparaison avec l’expert…',

  'failure.camera_denied':
    'La caméra ou le micro est bloqué. Autorisez-les dans les réglages du navigateur pour ce site, ou choisissez une vidéo déjà filmée.',
  'failure.camera_unavailable':
    'La caméra ou le micro n’a pas démarré. Fermez les applications qui les utilisent, ou choisissez une vidéo déjà filmée.',
  'failure.recording_unsupported':
    'Ce navigateur ne peut pas filmer ici. Filmez avec votre appareil photo, puis choisissez cette vidéo.',
  'failure.file_unreadable': 'Le fichier vidéo est devenu illisible. Supprimez-le et choisissez-le à nouveau.',
  'failure.not_found':
    'Ce lien n’est plus disponible. Enregistrez une copie de votre vidéo et demandez un nouveau lien.',
  'failure.attempt_limit_reached':
    'Vous n’avez plus de tentatives. Enregistrez une copie de votre vidéo et demandez une nouvelle invitation.',
  'failure.pro_plan_required': 'La notation est suspendue. Demandez à votre responsable de la réactiver.',
  'failure.upload_failed': 'Votre vidéo n’a pas pu être envoyée. Réessayez.',
  'failure.not_a_video': 'Ce fichier n’est pas une vidéo, ou il est endommagé.',
  'failure.video_unsupported':
    'Ce format vidéo n’est pas pris en charge. Filmez avec les réglages habituels, en 4K au plus.',
  'failure.video_truncated':
    'Ce fichier vidéo est incomplet : il manque la fin. Choisissez le fichier d’origine, ou filmez à nouveau.',
  'failure.video_too_short': 'La vidéo dure moins de 5 secondes. Filmez toute la tâche.',
  'failure.video_too_long': 'La vidéo dure plus de 20 minutes. Raccourcissez-la ou filmez à nouveau.',
  'failure.video_too_large': 'La vidéo dépasse 500 Mo. Filmez depuis cette page, le fichier sera plus petit.',
  'failure.upload_expired': 'La vidéo n’a jamais été envoyée en entier.',
  'failure.processing_failed':
    'Nous n’avons pas pu traiter cette vidéo. Filmez à nouveau, ou demandez à votre responsable de relancer.',
  'failure.comparison_failed':
    'Nous n’avons pas pu comparer cette vidéo à celle de l’expert. Filmez à nouveau, ou demandez à votre responsable de la noter.',
  'failure.video_too_dark': 'La vidéo est trop sombre pour être notée. Filmez à nouveau avec plus de lumière.',
  'failure.video_still': 'L’image est fixe ou vide. Filmez à nouveau en gardant vos mains et le travail dans le cadre.',
  'failure.video_unrelated':
    'La vidéo ne semble pas montrer cette procédure. Filmez à nouveau, ou demandez à votre responsable de la noter.',
  'failure.video_unusable':
    'Nous ne distinguons pas le travail dans cette vidéo. Gardez vos mains dans le cadre et dites ce que vous faites.',
  'failure.video_is_reference': 'C’est la vidéo de l’expert. Envoyez une vidéo où vous réalisez la tâche.',
};
