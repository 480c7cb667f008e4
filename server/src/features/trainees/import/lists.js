// Reads text without a header: names, a mail's recipients, or cells from a spreadsheet.
import emailAddresses from 'email-addresses';
import {DELIMITERS, parseRows} from './tables.js';

// Longer text is not an address, and the address parser's time grows faster than its input.
const MAX_MAILBOX_LENGTH = 400;
const LIST_MARKER_PATTERN = /^[ \t]*([-*•]|\d{1,4}[.)])[ \t]+/gm;

const hasAddress = (text) => text.includes('@');

export function parseMailbox(text) {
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

/**
 * A row of one person without a header. An address has an @, and an id has digits and no space. The rest is the name,
 * but text after both the name and the address is a group.
 */
function readCells(cells, separator) {
  const addressCell = cells.find(hasAddress);
  const externalId = cells.length > 1 ? cells.find((cell) => /\d/.test(cell) && !/[\s@]/.test(cell)) : undefined;
  const listTextCells = (range) => range.filter((cell) => cell !== addressCell && cell !== externalId);
  const leadingCells = listTextCells(cells.slice(0, Math.max(0, cells.indexOf(addressCell))));
  const nameCells = leadingCells.length > 0 ? leadingCells : listTextCells(cells);
  const words = addressCell?.split(/\s+/) ?? [];
  const email = words.find(hasAddress)?.replace(/^\(|\)$/g, '');
  const name = nameCells.join(separator) || words.filter((word) => !hasAddress(word) && word !== '-').join(' ');
  return {name, email, externalId, groups: listTextCells(cells).slice(nameCells.length)};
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
  const pairs = rows.filter((cells) => cells.length === 2);
  // Among names such as "Alpha, Ann", "De la Cruz, Ana Maria" is one person too.
  const hasMostlyNameParts = pairs.filter((cells) => !cells.every(isFullName)).length > pairs.length / 2;
  return rows.flatMap((cells) => {
    const addressCount = cells.filter(hasAddress).length;
    const isNameInParts = isTable && (delimiter === '\t' || hasMostlyNameParts || !cells.every(isFullName));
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

export function readLines(text) {
  const list = text.replace(LIST_MARKER_PATTERN, '');
  return list.includes('<') ? list.split('\n').flatMap(readAddressLine) : readList(list);
}
