import {decodeBuffer} from 'encoding-sniffer';
import {isUtf8} from 'node:buffer';
import {trimToNull} from '../../../base/database/rows.js';
import {ApiError} from '../../../base/errors.js';
import {normalizeName} from '../../../base/names.js';
import {parseMailbox, readLines} from './lists.js';
import {findHeader, readTable} from './tables.js';

const MAX_ROW_COUNT = 5000;

function decodeText(bytes) {
  const text = decodeBuffer(bytes, {defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252', maxBytes: 4});
  if (text.includes('\0')) {
    throw new ApiError('import_unreadable', 'the body is not text; save a spreadsheet as CSV');
  }
  // Excel reads a first line "sep=;" as the delimiter.
  return text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, '');
}

function requireRowCount(count, maxCount) {
  if (count > maxCount) {
    throw new ApiError('import_too_large', `the list has ${count} entries; the limit is ${MAX_ROW_COUNT} people`);
  }
}

function readPeople(text) {
  // Refuses a huge list before it is parsed, and leaves room for titles and empty rows.
  requireRowCount(text.match(/[^\n>]+|>/g)?.length ?? 0, 3 * MAX_ROW_COUNT);
  const header = findHeader(text);
  if (header) {
    return readTable(text, header);
  }
  requireRowCount(text.match(/[^,;\t|]+/g)?.length ?? 0, 10 * MAX_ROW_COUNT);
  return readLines(text);
}

/** A rule or a code fence around a pasted table is nobody. */
function isPerson({name, email, externalId}) {
  return /[\p{L}\p{N}]/u.test(name) || Boolean(email || externalId);
}

function normalizePerson({name, email, externalId, groups = []}) {
  if (!email && name.includes('<') && name.includes('@')) {
    return normalizePerson({name: '', email: name, externalId, groups});
  }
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
    people = readPeople(decodeText(bytes)).filter(isPerson);
  } catch (error) {
    if (!error.code?.startsWith('CSV_')) {
      throw error;
    }
    throw new ApiError('import_unreadable', `the list has an unmatched quote (${error.code})`, {line: error.lines});
  }
  if (people.length === 0) {
    throw new ApiError('import_empty', 'the list has no people');
  }
  requireRowCount(people.length, MAX_ROW_COUNT);
  return people.map(normalizePerson);
}
