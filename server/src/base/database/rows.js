export function formatTimestamp(date) {
  return date?.toISOString() ?? null;
}

/** Trims optional text, and turns blank text into null. */
export function trimToNull(text) {
  return text?.trim() || null;
}

/** @returns {Map<unknown, object[]>} The rows by their value of `column`, in their original order. */
export function groupRows(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) {
      groups.set(row[column], []);
    }
    groups.get(row[column]).push(row);
  }
  return groups;
}
