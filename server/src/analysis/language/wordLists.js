import fs from 'node:fs';

/**
 * Reads a word list: entries are separated by commas or line breaks, and `#` starts a comment line.
 * @param {URL} fileUrl
 * @returns {string[]}
 */
export function readWordList(fileUrl) {
  return fs
    .readFileSync(fileUrl, 'utf8')
    .split('\n')
    .filter((line) => !line.startsWith('#'))
    .flatMap((line) => line.split(','))
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** Creates a set from words that are separated by whitespace. */
export function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}
