import {getNameKey} from '../names.js';

// Matched against a heading in lower case, without accents or punctuation. English, French and Spanish.
const HEADING_PATTERNS = {
  email:
    /^((work|primary|employee) )?(e ?mail|mail)( address| 1 value)?$|^(adresse )?(courriel|e ?mail)$|^correo( electronico)?$/,
  externalId:
    /^((external|employee|staff|worker|payroll|badge|personnel|trainee|user) ?)?(id|number|no|nr)$|^badge$|^(matricule|identifiant|identificador|legajo)$|^(id|numero) (de |d )?(empleado|employe|externo|externe)$/,
  groups:
    /^(group|team|shift|department|dept|shop|store|site|location|crew|groupe|equipe|service|magasin|grupo|equipo|turno|departamento|tienda)s?( name)?$/,
  firstName: /^(first|given) ?name$|^(forename|first|prenom)$/,
  lastName: /^(last|family) ?name$|^(surname|last|nom de famille|apellidos?)$/,
  name: /^((full|display|employee|trainee|staff|worker) ?)?names?$|^(trainee|employee|person|worker)s?$|^(nom|nombre)s?( complet| completo| y apellidos?| et prenom)?$/,
};

function findField(heading) {
  const words = getNameKey(heading.replace(/\(.*\)/, '')).match(/[\p{L}\p{N}]+/gu) ?? [];
  return Object.keys(HEADING_PATTERNS).find((field) => HEADING_PATTERNS[field].test(words.join(' ')));
}

/** @returns {(string|undefined)[]|null} The field of each column, or null when `cells` are not a header. */
export function parseHeader(cells) {
  const fields = cells.map(findField);
  return fields.some(Boolean) && !cells.some((cell) => cell.includes('@')) ? fields : null;
}

/** "Nom" is the last name beside "Prénom", and "Nombre" is the first name beside "Apellido". */
function composeName({name = '', firstName = '', lastName = ''}) {
  return firstName && lastName ? `${firstName} ${lastName}` : `${firstName} ${name} ${lastName}`;
}

/** The person in a row whose columns are `fields`. */
export function readRow(fields, cells) {
  const listValues = (field) => cells.filter((cell, index) => fields[index] === field && cell !== '');
  const [name, firstName, lastName, email, externalId] = ['name', 'firstName', 'lastName', 'email', 'externalId'].map(
    (field) => listValues(field)[0],
  );
  const groups = listValues('groups').flatMap((cell) => cell.split(/[;,|\n]/));
  return {name: composeName({name, firstName, lastName}), email, externalId, groups};
}
