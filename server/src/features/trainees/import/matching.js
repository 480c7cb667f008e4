import {getNameKey} from '../../../base/names.js';

function listWords(name) {
  return getNameKey(name)
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** "Alpha, Ann" and "Ann Alpha" have the same key. */
function getWordKey(name) {
  return listWords(name).sort().join(' ');
}

/** A changed last name or an added initial leaves a word in common. */
export function isSimilarName(first, second) {
  const words = listWords(first.name);
  return listWords(second.name).some((word) => words.includes(word));
}

export function isSameName(first, second) {
  return getWordKey(first.name) === getWordKey(second.name);
}

const areCompatible = (first, second) => !first || !second || first.toLowerCase() === second.toLowerCase();

/**
 * Finds the people whom a list's row can describe. An external id decides alone. Otherwise the name must match and nothing
 * may conflict, because two people can share a name, and a shop can share an address.
 * @param {{name: string, email?: string|null, externalId?: string|null}[]} people
 */
export function createPersonIndex(people) {
  const peopleByKey = new Map();
  const getKeys = ({name, email, externalId}) => ({
    externalId: externalId && `id ${externalId.toLowerCase()}`,
    email: email && `email ${email} ${getWordKey(name)}`,
    name: name && `name ${getNameKey(name)}`,
  });

  /** Call it again after a person gains an address or external id. */
  function add(person) {
    for (const key of Object.values(getKeys(person)).filter(Boolean)) {
      peopleByKey.set(key, (peopleByKey.get(key) ?? new Set()).add(person));
    }
  }

  /** The matches of the strongest kind: by external id, by address and name, or by name. */
  function listMatches(row) {
    const keys = getKeys(row);
    const listPeople = (key) => [...(peopleByKey.get(key) ?? [])];
    const isCompatible = ({email, externalId}) =>
      areCompatible(email, row.email) && areCompatible(externalId, row.externalId);
    const matchLists = [
      listPeople(keys.externalId),
      listPeople(keys.email).filter(isCompatible),
      listPeople(keys.name).filter(isCompatible),
    ];
    return matchLists.find((matches) => matches.length > 0) ?? [];
  }

  people.forEach(add);
  return {add, listMatches};
}
