import {getNameKey} from '../../../base/names.js';

/** "Alpha, Ann" and "Ann Alpha" have the same key. */
function getWordKey(name) {
  return getNameKey(name)
    .split(/[\s,]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
}

export function isSameName(first, second) {
  return getWordKey(first.name) === getWordKey(second.name);
}

const areCompatible = (first, second) => !first || !second || first.toLowerCase() === second.toLowerCase();

/**
 * Finds the person whom a list's row describes. An external id decides alone. Otherwise the name must match and nothing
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

  function find(row) {
    const keys = getKeys(row);
    const listPeople = (key) => [...(peopleByKey.get(key) ?? [])];
    const isCompatible = ({email, externalId}) =>
      areCompatible(email, row.email) && areCompatible(externalId, row.externalId);
    return (
      listPeople(keys.externalId)[0] ??
      listPeople(keys.email).find(isCompatible) ??
      listPeople(keys.name).find(isCompatible)
    );
  }

  people.forEach(add);
  return {add, find};
}
