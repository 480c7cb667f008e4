import {parse as parseCsv} from 'csv-parse/sync';
import emailAddresses from 'email-addresses';
import {decodeBuffer} from 'encoding-sniffer';
import {isUtf8} from 'node:buffer';
import {trimToNull} from '../../../base/database/rows.js';
import {ApiError} from '../../../base/errors.js';
import {normalizeName} from '../names.js';
import {parseHeader, readRow} from './headers.js';

const MAX_ROW_COUNT = 5000;
const MAX_TITLE_ROW_COUNT = 10;
// Longer text is not an address, and the address parser's time grows faster than its input.
const MAX_MAILBOX_LENGTH = 400;
const DELIMITERS = ['\t', ';', ',', '|'];
const NAME_FIELDS = ['name', 'firstName', 'lastName'];
const LIST_MARKER_PATTERN = /^[ \t]*([-*•]|\d{1,4}[.)])[ \t]+/gm;

const hasAddress = (text) => text.includes('@');

function decodeText(bytes) {
  const text = decodeBuffer(bytes, {defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252', maxBytes: 4});
  if (text.includes('\0')) {
    throw new ApiError('import_unreadable', 'the body is not text; save a spreadsheet as CSV');
  }
  // Excel reads a first line "sep=;" as the delimiter.
  return text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
}

/** The rows that are not blank, as trimmed cells. */
function parseRows(text, delimiter, options) {
  const rows = parseCsv(text, {delimiter, relax_column_count: true, relax_quotes: true, ltrim: true, ...options});
  return rows.map((cells) => cells.map((cell) => cell.trim())).filter((cells) => cells.some(Boolean));
}

/** The delimiter with which one of the first lines is a header of the most fields. */
function findHeader(text) {
  const lines = text.split('\n');
  const firstLines = [...lines.entries()]
    .filter(([, line]) => /[\p{L}\p{N}]/u.test(line))
    .slice(0, MAX_TITLE_ROW_COUNT);
  const candidates = firstLines.flatMap(([lineIndex, line]) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = parseRows(line, delimiter, {skip_records_with_error: true});
      const fields = parseHeader(cells) ?? [];
      return {lineIndex, delimiter, fields, fieldCount: fields.filter(Boolean).length};
    }),
  );
  const isHeader = ({lineIndex, fields, fieldCount}) =>
    fieldCount > 1 || fields.includes('name') || (fieldCount === 1 && lineIndex === firstLines[0][0]);
  const [header] = candidates
    .filter(isHeader)
    .sort((first, second) => second.fieldCount - first.fieldCount || second.fields.length - first.fields.length);
  return header;
}

function parseMailbox(text) {
  const input = text.replace(/^[\s,;]+/, '').replace('mailto:', '');
  const mailbox =
    input.length <= MAX_MAILBOX_LENGTH && emailAddresses.parseOneAddress({input, commaInDisplayName: true});
  if (mailbox?.address) {
    return {name: mailbox.name?.replace(/^'(.*)'$/, '$1') ?? '', email: mailbox.address};
  }
  // The preview flags the address, and keeps the name apart from it.
  const [name, email] = input.includes('<') ? input.split(/[<>]/) : ['', input];
  return {name: name.replaceAll('"', ''), email};
}

function readTable(text, {lineIndex, delimiter, fields}) {
  if (!fields.some((field) => NAME_FIELDS.includes(field) || field === 'email')) {
    throw new ApiError('import_name_column_missing', `the header on line ${lineIndex + 1} has no Name column`);
  }
  // In a table of one column, a comma is part of the name.
  const rows = parseRows(text, fields.length > 1 ? delimiter : '\t', {from_line: lineIndex + 2});
  const isRepeatedHeader = (cells) => parseHeader(cells)?.join() === fields.join();
  return rows.filter((cells) => !isRepeatedHeader(cells)).map((cells) => readRow(fields, cells));
}

/** A row of one person without a header: an address has an @, an id has digits and no space, and the rest is the name. */
function readCells(cells, separator) {
  const addressCell = cells.find(hasAddress);
  const externalId = cells.length > 1 ? cells.find((cell) => /^[^\s@]*\d[^\s@]*$/.test(cell)) : undefined;
  const nameCells = cells.filter((cell) => cell !== addressCell && cell !== externalId);
  const words = addressCell?.split(/\s+/) ?? [];
  const email = words.find(hasAddress)?.replace(/^\(|\)$/g, '');
  const name = nameCells.join(separator) || words.filter((word) => !hasAddress(word) && word !== '-').join(' ');
  return {name, email, externalId};
}

/**
 * Without a header, the question is whether a line is one person or several. A line is one person when it has one
 * address, or when every line has the same few cells, as "Alpha;Ann" or a pasted range of a spreadsheet.
 */
function readList(text) {
  const delimiter = DELIMITERS.find((candidate) => text.includes(candidate)) ?? ',';
  const rows = parseRows(text, delimiter).map((cells) => cells.filter(Boolean));
  const isFullName = (cell) => cell.includes(' ');
  const isTable = rows.length > 1 && rows.every((cells) => cells.length <= (delimiter === '\t' ? 3 : 2));
  return rows.flatMap((cells) => {
    const addressCount = cells.filter(hasAddress).length;
    const isNameInParts = isTable && (delimiter === '\t' || !cells.every(isFullName));
    if (addressCount === 1 || (addressCount === 0 && isNameInParts)) {
      return readCells(cells, delimiter === '\t' ? ' ' : ', ');
    }
    return addressCount * 2 === cells.length
      ? cells.flatMap((_cell, index) => (index % 2 === 0 ? readCells(cells.slice(index, index + 2), ' ') : []))
      : cells.map((cell) => readCells([cell], ' '));
  });
}

/** A line that was copied from a mail's To field. */
function readAddressLine(line) {
  const entries = line.replace(/^\s*(to|cc|bcc):/i, '').split(/(?<=>)/);
  return entries.flatMap((entry) => {
    const [, bareAddresses, mailbox] = entry.match(/^((?:[\s,;]*[^\s,;<>"@]+@[^\s,;<>]+(?=\s*[,;]))*)(.*)$/s);
    const lastPeople = mailbox.includes('<') ? [parseMailbox(mailbox)] : readList(mailbox);
    return [...readList(bareAddresses), ...lastPeople];
  });
}

function readPeople(text) {
  const header = findHeader(text);
  if (header) {
    return readTable(text, header);
  }
  const list = text.replace(LIST_MARKER_PATTERN, '');
  return list.includes('<') ? list.split('\n').flatMap(readAddressLine) : readList(list);
}

function normalizePerson({name, email, externalId, groups = []}) {
  const mailbox = email?.includes('<') || email?.startsWith('mailto:') ? parseMailbox(email) : {email};
  return {
    name: normalizeName(name) || normalizeName(mailbox.name ?? ''),
    email: trimToNull(mailbox.email)?.toLowerCase() ?? null,
    externalId: trimToNull(externalId),
    groups: [...new Set(groups.map(normalizeName).filter(Boolean))],
  };
}

/**
 * Reads a CSV file, a range of a spreadsheet, a mail's recipients or a list of names.
 * @returns {{name: string, email: string|null, externalId: string|null, groups: string[]}[]} Values can be invalid.
 */
export function parsePeople(bytes = Buffer.alloc(0)) {
  let people;
  try {
    people = readPeople(decodeText(bytes)).map(normalizePerson);
  } catch (error) {
    if (!error.code?.startsWith('CSV_')) {
      throw error;
    }
    throw new ApiError('import_unreadable', `the list has an unmatched quote (${error.code})`, {line: error.lines});
  }
  people = people.filter(({name, email, externalId}) => name || email || externalId);
  if (people.length === 0) {
    throw new ApiError('import_empty', 'the list has no people');
  }
  if (people.length > MAX_ROW_COUNT) {
    throw new ApiError('import_too_large', `the list has ${people.length} people; the limit is ${MAX_ROW_COUNT}`);
  }
  return people;
}
