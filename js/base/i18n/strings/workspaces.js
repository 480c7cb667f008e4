export default {
  en: {
    unnamed: 'My workspace',
    membershipEnded: 'You’re no longer a member of {name}',
  },
  fr: {
    unnamed: 'Mon espace',
    membershipEnded: 'Vous n’êtes plus membre de {name}',
  },
  es: {
    unnamed: 'Mi espacio',
    membershipEnded: 'Ya no eres miembro de {name}',
  },
};
