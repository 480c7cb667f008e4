export default {
  en: {
    role: {author: 'Author', manager: 'Manager', admin: 'Admin'},
    unnamed: 'My workspace',
    membershipEnded: 'You’re no longer a member of {name}',
    switch: 'Switch workspace',
    memberCount: {one: '{count} member', other: '{count} members'},
  },
  fr: {
    role: {author: 'Auteur', manager: 'Responsable', admin: 'Admin'},
    unnamed: 'Mon espace',
    membershipEnded: 'Vous n’êtes plus membre de {name}',
    switch: 'Changer d’espace',
    memberCount: {one: '{count} membre', other: '{count} membres'},
  },
  es: {
    role: {author: 'Autor', manager: 'Responsable', admin: 'Administrador'},
    unnamed: 'Mi espacio',
    membershipEnded: 'Ya no eres miembro de {name}',
    switch: 'Cambiar de espacio',
    memberCount: {one: '{count} miembro', other: '{count} miembros'},
  },
};
