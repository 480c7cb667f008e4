// The grammar of spoken and written numbers, as pattern sources for quantities.js, and their values.

const SMALL_WORDS = (
  'zero one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUES = new Map([
  ...SMALL_WORDS.map((word, value) => [word, value]),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10]),
]);
const DENOMINATORS = {half: 2, third: 3, quarter: 4, fourth: 4, eighth: 8, tenth: 10, sixteenth: 16};

const DIGIT = `(?:${SMALL_WORDS.slice(1, 10).join('|')})\\b`;
const TWO_DIGITS = `(?:(?:${TENS_WORDS.join('|')})\\b(?:[ -]${DIGIT})?|(?:${SMALL_WORDS.slice(10).join('|')})\\b)`;
const BELOW_HUNDRED = `(?:${TWO_DIGITS}|${DIGIT}|zero\\b)`;
const BELOW_THOUSAND = `(?:(?:(?:${BELOW_HUNDRED}|a) )?hundred\\b(?:(?: and)? ${BELOW_HUNDRED}(?! hundred))?|${BELOW_HUNDRED})`;
const INTEGER = `(?:(?:${BELOW_THOUSAND}|a) thousand\\b(?:(?: and)? ${BELOW_THOUSAND}(?! thousand))?|${BELOW_THOUSAND})`;
const DECIMALS = `point(?: ${TWO_DIGITS}|(?: (?:zero\\b|oh\\b|${DIGIT}))+)`;
const DENOMINATOR = `(?:${Object.keys(DENOMINATORS).join('|')})s?\\b`;
const WRITTEN = '(?:\\d+[ -](?=\\d+/\\d))?\\d+/\\d+|\\d{1,3}(?:,\\d{3})+|\\d*\\.\\d+|\\d+';

/** "Three fifty" for 350. */
export const SHORT_HUNDREDS = `${DIGIT} (?:${TWO_DIGITS}|oh ${DIGIT})`;
/** "Half", "a quarter" and "point five", which are numbers only before a unit. */
export const BARE_FRACTION = `(?:a )?(?:half|quarter)\\b|an? ${DENOMINATOR}|${DECIMALS}`;
export const NUMBER = `${BELOW_HUNDRED}[ -]${DENOMINATOR}|(?:${WRITTEN}|${INTEGER}(?: ${DECIMALS})?)(?: and a (?:half|quarter)\\b)?`;
/** Matches every text that has a number, in a fraction of the time that the full grammar takes. */
export const NUMBER_HINT = RegExp(
  `\\d|\\b(${[...VALUES.keys(), ...Object.keys(DENOMINATORS)].join('|')}|hundred|thousand)`,
  'i',
);

function parseInteger(words) {
  let [thousands, rest] = [0, 0];
  for (const word of words) {
    if (word === 'thousand') {
      [thousands, rest] = [rest || 1, 0];
    } else if (word === 'hundred') {
      rest = (rest || 1) * 100;
    } else {
      const isShortHundreds = rest > 0 && rest < 10 && (word === 'oh' || VALUES.get(word) >= 10);
      rest = rest * (isShortHundreds ? 100 : 1) + (VALUES.get(word) ?? 0);
    }
  }
  return thousands * 1000 + rest;
}

function formatDecimals(words) {
  return VALUES.get(words[0]) >= 10 ? parseInteger(words) : words.map((word) => VALUES.get(word) ?? 0).join('');
}

/** Writes a match of one of the patterns above in digits: "120", "2.5", "3/8" or "1 1/2". */
export function formatNumber(text) {
  const [, whole, fraction] = text.toLowerCase().match(/^(.*?)(?: and (a (?:half|quarter)))?$/);
  if (fraction) {
    return `${formatNumber(whole)} ${formatNumber(fraction)}`;
  }
  if (/\d/.test(whole)) {
    return whole.replaceAll(',', '').replace('-', ' ');
  }
  const words = whole.split(/[ -]/);
  const denominator = DENOMINATORS[words.at(-1).replace(/s$/, '')];
  if (denominator) {
    return `${parseInteger(words.slice(0, -1)) || 1}/${denominator}`;
  }
  const pointIndex = words.indexOf('point');
  return pointIndex === -1
    ? String(parseInteger(words))
    : `${parseInteger(words.slice(0, pointIndex))}.${formatDecimals(words.slice(pointIndex + 1))}`;
}

export function parseNumber(text) {
  const fractions = formatNumber(text)
    .split(' ')
    .map((part) => part.split('/'));
  return fractions.reduce((total, [numerator, denominator = 1]) => total + numerator / denominator, 0);
}

export function isNumberWord(word) {
  return VALUES.has(word) || /^(\d|hundred$|thousand$)/.test(word);
}
