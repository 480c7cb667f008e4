// Reads a table that has a header.
import {parse as parseCsv} from 'csv-parse/sync';
import {ApiError} from '../../../base/errors.js';
import {getNameKey} from '../../../base/names.js';

export const DELIMITERS = ['\t', ';', ',', '|'];

const MAX_TITLE_ROW_COUNT = 10;
const MAX_HEADER_LENGTH = 2000;
const NAME_FIELDS = ['name', 'firstName', 'lastName'];

// Matched against a heading in lower case, without accents or punctuation. English, French and Spanish.
// "No" or "Number" alone is not an external id, because it often counts the rows.
const HEADING_PATTERNS = {
  email:
    /^((work|primary|employee) )?(e ?mail|mail)( address| 1 value)?$|^(adresse )?(courriel|e ?mail)$|^correo( electronico)?$/,
  externalId:
    /^(external|employee|staff|worker|payroll|badge|personnel|trainee|user) ?(id|number|no|nr)$|^(id|badge)$|^(matricule|identifiant|identificador|legajo)$|^(id|numero) (de |d )?(empleado|employe|externo|externe)$/,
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
function parseHeader(cells) {
  const fields = cells.map(findField);
  return fields.some(Boolean) && !cells.some((cell) => cell.includes('@')) ? fields : null;
}

/** "Nom" is the last name beside "Prénom", and "Nombre" is the first name beside "Apellido". */
function composeName({name = '', firstName = '', lastName = ''}) {
  return firstName && lastName ? `${firstName} ${lastName}` : `${firstName} ${name} ${lastName}`;
}

/** The person in a row whose columns are `fields`. */
function readRow(fields, cells) {
  const listValues = (field) => cells.filter((cell, index) => fields[index] === field && cell !== '');
  const [name, firstName, lastName, email, externalId] = ['name', 'firstName', 'lastName', 'email', 'externalId'].map(
    (field) => listValues(field)[0],
  );
  const groups = listValues('groups').flatMap((cell) => cell.split(/[;,|\n]/));
  return {name: composeName({name, firstName, lastName}), email, externalId, groups};
}

/** The rows that are not blank, as trimmed cells. */
export function parseRows(text, delimiter, options) {
  const rows = parseCsv(text, {delimiter, relax_column_count: true, relax_quotes: true, ltrim: true, ...options});
  return rows.map((cells) => cells.map((cell) => cell.trim())).filter((cells) => cells.some(Boolean));
}

/** The delimiter with which one of the first lines is a header of the most fields. */
export function findHeader(text) {
  const lines = text.split('\n');
  const firstLines = [...lines.entries()]
    .filter(([, line]) => /[\p{L}\p{N}]/u.test(line))
    .slice(0, MAX_TITLE_ROW_COUNT);
  const candidates = firstLines.flatMap(([lineIndex, line]) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = parseRows(line.slice(0, MAX_HEADER_LENGTH), delimiter, {skip_records_with_error: true});
      const fields = parseHeader(cells) ?? [];
      return {lineIndex, delimiter, cells, fields, fieldCount: fields.filter(Boolean).length};
    }),
  );
  const isHeader = ({lineIndex, fields, fieldCount}) =>
    fieldCount > 1 || fields.includes('name') || (fieldCount === 1 && lineIndex === firstLines[0][0]);
  const [header] = candidates
    .filter(isHeader)
    .sort((first, second) => second.fieldCount - first.fieldCount || second.fields.length - first.fields.length);
  return header;
}

export function readTable(text, {lineIndex, delimiter, fields, cells: headings}) {
  if (!fields.some((field) => NAME_FIELDS.includes(field) || field === 'email')) {
    throw new ApiError('import_name_column_missing', `the header on line ${lineIndex + 1} has no Name column`);
  }
  // In a table of one column, a comma is part of the name.
  const rows = parseRows(text, fields.length > 1 ? delimiter : '\t', {from_line: lineIndex + 2});
  const isRepeatedHeader = (cells) => cells.join() === headings.join();
  return rows.filter((cells) => !isRepeatedHeader(cells)).map((cells) => readRow(fields, cells));
}
