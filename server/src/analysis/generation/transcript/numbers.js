const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUES = new Map([
  ...UNITS.map((name, value) => [name, value]),
  ...TENS.map((name, index) => [name, (index + 2) * 10]),
]);

const DIGIT = `(?:${UNITS.slice(1, 10).join('|')})`;
const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?: ${DIGIT})?|${UNITS.toReversed().join('|')})\\b`;
const BELOW_THOUSAND = `(?:(?:${BELOW_HUNDRED}|a) hundred(?:(?: and)? ${BELOW_HUNDRED})?|${BELOW_HUNDRED})`;
const INTEGER = `(?:(?:${BELOW_THOUSAND}|a) thousand(?:(?: and)? ${BELOW_THOUSAND})?|${BELOW_THOUSAND})`;
const NUMBER = `${INTEGER}(?: point(?: (?:zero|${DIGIT})\\b)+)?`;
const NUMBER_RUN_PATTERN = new RegExp(`(?<![\\w-])${NUMBER}(?: ${NUMBER})*(?![\\w-])`, 'g');
const SINGLE_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);

function parseInteger(text) {
  let [thousands, rest] = [0, 0];
  for (const word of text.split(' ')) {
    if (word === 'thousand') {
      [thousands, rest] = [rest, 0];
    } else if (word === 'hundred') {
      rest *= 100;
    } else {
      rest += word === 'a' ? 1 : (VALUES.get(word) ?? 0);
    }
  }
  return thousands * 1000 + rest;
}

function formatNumber(text) {
  // A run such as "three fifty" is ambiguous (350, or three of size 50), so it stays as it was said.
  if (!SINGLE_NUMBER_PATTERN.test(text) || VALUES.get(text) < 10) {
    return text;
  }
  const [integer, fraction] = text.split(' point ');
  const digits = fraction?.split(' ').map((word) => VALUES.get(word));
  return digits ? `${parseInteger(integer)}.${digits.join('')}` : String(parseInteger(integer));
}

/** Writes spoken decimals and numbers from ten up as digits: "a hundred and twenty" → "120". */
export function restoreNumbers(text) {
  return text.replace(NUMBER_RUN_PATTERN, formatNumber);
}

export function isNumberWord(text) {
  return VALUES.has(text) || /^(\d|hundred$|thousand$)/.test(text);
}

/** Returns the numbers that `text` holds as digits or as English words. */
export function listNumbers(text) {
  const tokens = restoreNumbers(text.toLowerCase()).match(/\d+(\.\d+)?|[a-z]+/g) ?? [];
  return tokens.map((token) => VALUES.get(token) ?? parseFloat(token)).filter(Number.isFinite);
}
