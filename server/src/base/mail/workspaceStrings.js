export const WORKSPACE_MAIL_STRINGS = {
  en: {
    roles: {author: 'an author', manager: 'a manager', admin: 'an admin'},
    invitationSubject: (inviter) => `${inviter} invited you to Stepwright`,
    invitation: (inviter, workspace, role) => `${inviter} invited you to join the workspace “${workspace}” as ${role}.`,
    invitationSteps: (email) => `Open the Stepwright app, sign in with ${email}, and accept the invitation.`,
    invitationButton: 'About Stepwright',
    invitationFooter: (days) =>
      `The invitation is valid for ${days} days. If you did not expect it, you can ignore this e-mail.`,
    unnamedMember: 'A member',
    changeNote: (note) => `What changed: ${note}`,
    submittedSubject: (title) => `Waiting for approval: ${title}`,
    submitted: (name, title, revision) => `${name} sent revision ${revision} of “${title}” for approval.`,
    submittedAdvice: (workspace) =>
      `Open it in Stepwright, in the workspace “${workspace}”, to see the changes and approve or return it.`,
    returnedSubject: (title) => `Returned: ${title}`,
    returned: (name, title, revision) => `${name} returned revision ${revision} of “${title}” with this comment:`,
    returnedAdvice: 'Edit it in Stepwright and send it for approval again.',
    approvedSubject: (title) => `Published: ${title}`,
    approved: (name, title, revision) =>
      `${name} approved revision ${revision} of “${title}”. Its link and invites now show this revision.`,
  },
  fr: {
    roles: {author: 'auteur', manager: 'responsable', admin: 'administrateur'},
    invitationSubject: (inviter) => `${inviter} vous invite sur Stepwright`,
    invitation: (inviter, workspace, role) =>
      `${inviter} vous invite à rejoindre l’espace de travail « ${workspace} » avec le rôle ${role}.`,
    invitationSteps: (email) =>
      `Ouvrez l’application Stepwright, connectez-vous avec ${email} et acceptez l’invitation.`,
    invitationButton: 'À propos de Stepwright',
    invitationFooter: (days) =>
      `L’invitation est valable ${days} jours. Si vous ne l’attendiez pas, ignorez cet e-mail.`,
    unnamedMember: 'Un membre',
    changeNote: (note) => `Modifications : ${note}`,
    submittedSubject: (title) => `En attente d’approbation : ${title}`,
    submitted: (name, title, revision) => `${name} a soumis la révision ${revision} de « ${title} » pour approbation.`,
    submittedAdvice: (workspace) =>
      `Ouvrez-la dans Stepwright, dans l’espace de travail « ${workspace} », pour voir les modifications et l’approuver ou la renvoyer.`,
    returnedSubject: (title) => `Renvoyée : ${title}`,
    returned: (name, title, revision) =>
      `${name} a renvoyé la révision ${revision} de « ${title} » avec ce commentaire :`,
    returnedAdvice: 'Modifiez-la dans Stepwright, puis soumettez-la à nouveau.',
    approvedSubject: (title) => `Publiée : ${title}`,
    approved: (name, title, revision) =>
      `${name} a approuvé la révision ${revision} de « ${title} ». Son lien et ses invitations affichent désormais cette révision.`,
  },
  es: {
    roles: {author: 'autor', manager: 'responsable', admin: 'administrador'},
    invitationSubject: (inviter) => `${inviter} te invita a Stepwright`,
    invitation: (inviter, workspace, role) =>
      `${inviter} te invita a unirte al espacio de trabajo «${workspace}» como ${role}.`,
    invitationSteps: (email) => `Abre la app Stepwright, inicia sesión con ${email} y acepta la invitación.`,
    invitationButton: 'Acerca de Stepwright',
    invitationFooter: (days) =>
      `La invitación es válida durante ${days} días. Si no la esperabas, puedes ignorar este correo.`,
    unnamedMember: 'Un miembro',
    changeNote: (note) => `Cambios: ${note}`,
    submittedSubject: (title) => `Pendiente de aprobación: ${title}`,
    submitted: (name, title, revision) => `${name} envió la revisión ${revision} de «${title}» para su aprobación.`,
    submittedAdvice: (workspace) =>
      `Ábrela en Stepwright, en el espacio de trabajo «${workspace}», para ver los cambios y aprobarla o devolverla.`,
    returnedSubject: (title) => `Devuelta: ${title}`,
    returned: (name, title, revision) => `${name} devolvió la revisión ${revision} de «${title}» con este comentario:`,
    returnedAdvice: 'Edítala en Stepwright y envíala de nuevo para su aprobación.',
    approvedSubject: (title) => `Publicada: ${title}`,
    approved: (name, title, revision) =>
      `${name} aprobó la revisión ${revision} de «${title}». Su enlace y sus invitaciones ya muestran esta revisión.`,
  },
};
