export const MAX_TAG_NAME_LENGTH = 40;
export const MAX_TAGS_PER_SOP = 20;

/** The server treats names with the same key as one tag. */
function getNameKey(name) {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns `names` and the comma-separated names of `text`. One that matches a name of `knownNames` takes its spelling. */
export function addTypedNames(names, text, knownNames) {
  const typedNames = text
    .split(',')
    .map((name) => name.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
  const spellings = [...knownNames, ...names, ...typedNames];
  const findSpelling = (name) => spellings.find((spelling) => getNameKey(spelling) === getNameKey(name));
  return [...new Set([...names, ...typedNames.map(findSpelling)])];
}
