const LIST_MARKER_PATTERN = /^\s*(?:[-*•·]|\d+[.)])\s+/;
const EMAIL_SUFFIX_PATTERN = /\s<[^<>\s]+@[^<>\s]+>\s*$/;

/** "Surname, Given" is one name. Commas separate names in a list of three or more, or between full names. */
function splitAtCommas(text) {
  const parts = text.split(',').filter((part) => part.trim() !== '');
  const isList = parts.length > 2 || parts.every((part) => /\S\s+\S/.test(part.trim()));
  return isList ? parts : [text];
}

function cleanName(text) {
  return text
    .replace(LIST_MARKER_PATTERN, '')
    .replace(EMAIL_SUFFIX_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^"(.*)"$/, '$1')
    .replace(/,$/, '')
    .trim();
}

/** Returns the distinct names of a typed or pasted list: from a note, a spreadsheet, or a mail's recipients. */
export function parseTraineeNames(text) {
  const entries = text.split(/[\r\n;]+/).filter((entry) => entry.trim() !== '');
  const names = (entries.length === 1 ? splitAtCommas(entries[0]) : entries).map(cleanName).filter(Boolean);
  const lowerCaseNames = names.map((name) => name.toLowerCase());
  return names.filter((_name, index) => lowerCaseNames.indexOf(lowerCaseNames[index]) === index);
}
