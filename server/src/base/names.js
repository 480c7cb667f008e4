// The combining accents of the Latin, Greek and Cyrillic scripts. In other scripts a mark makes another letter.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

export function normalizeName(name) {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC');
}

/** Names with the same key sort together and are found together: "Jose" and "JOSÉ". */
export function getNameKey(name) {
  return normalizeName(name).toLowerCase().normalize('NFD').replace(ACCENT_PATTERN, '');
}
