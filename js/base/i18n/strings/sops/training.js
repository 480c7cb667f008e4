export default {
  en: {
    title: 'Training',
    assign: 'Assign to people or groups',
    validity: 'A qualification lasts',
    noExpiry: 'No time limit',
    months: {one: '{count} month', other: '{count} months'},
    shortenTitle: 'Limit qualifications to {period}?',
    shortenMessage: 'Anyone who qualified longer ago must qualify again. Their records are kept.',
  },
  fr: {
    title: 'Formation',
    assign: 'Attribuer à des personnes ou des groupes',
    validity: 'Durée d’une qualification',
    noExpiry: 'Sans limite',
    months: {one: '{count} mois', other: '{count} mois'},
    shortenTitle: 'Limiter les qualifications à {period} ?',
    shortenMessage:
      'Les personnes qualifiées depuis plus longtemps devront se requalifier. Leurs dossiers sont conservés.',
  },
  es: {
    title: 'Formación',
    assign: 'Asignar a personas o grupos',
    validity: 'Una cualificación dura',
    noExpiry: 'Sin límite',
    months: {one: '{count} mes', other: '{count} meses'},
    shortenTitle: '¿Limitar las cualificaciones a {period}?',
    shortenMessage: 'Quien se cualificó hace más tiempo deberá repetir. Su historial se conserva.',
  },
};
