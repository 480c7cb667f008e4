/** Returns up to two characters for an avatar: a trailing number, as in "Trainee 07", or else the initials. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  return /^\d{1,2}$/.test(words.at(-1))
    ? words.at(-1)
    : words
        .slice(0, 2)
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();
}
