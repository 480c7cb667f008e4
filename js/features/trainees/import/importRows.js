/**
 * A row of the import preview. `id` is its index in the server's preview, and `note` a note code or null.
 * @typedef {{id: number, name: string, email: ?string, externalId: ?string, groups: string[], note: ?string}} ImportRow
 */

export function hasProblem({note}) {
  return note !== null && note !== 'on_roster';
}

/** @returns {ImportRow[]} The rows to correct come first. A problem outranks `on_roster`. */
export function createRows({items, notes}) {
  const rows = items.map((item, id) => ({...item, id, note: null}));
  for (const {index, code} of notes) {
    if (!hasProblem(rows[index])) {
      rows[index].note = code;
    }
  }
  return [...rows.filter(hasProblem), ...rows.filter((row) => !hasProblem(row))];
}

export function updateRow(rows, id, changes) {
  return rows.map((row) => (row.id === id ? {...row, ...changes} : row));
}

export function countRows(rows) {
  return {
    newCount: rows.filter(({note}) => note === null).length,
    existingCount: rows.filter(({note}) => note === 'on_roster').length,
    problemCount: rows.filter(hasProblem).length,
  };
}

/** Returns the `items` of POST /trainee-imports, in the order of `rows`. */
export function listImportItems(rows) {
  return rows.map(({name, email, externalId, groups}) => ({name, email, externalId, groups}));
}
