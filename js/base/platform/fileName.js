const MAX_LENGTH = 60;

/** Turns a user's text into one path segment that is also valid in a file URL. */
export function sanitizeFileName(text) {
  const words = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[\w-]+/g);
  const name = (words ?? []).join('-').slice(0, MAX_LENGTH);
  // Android's File.createTempFile rejects a prefix shorter than 3 characters.
  return name.length >= 3 ? name : ['Stepwright', name].filter(Boolean).join('-');
}
