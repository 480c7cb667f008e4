import {readWordList} from './wordLists.js';
import {BARE_FRACTION, formatNumber, NUMBER, NUMBER_HINT, parseNumber, SHORT_HUNDREDS} from './numbers.js';

/**
 * @typedef {object} Quantity
 * @property {number} min Equal to `max` unless the text gives a range. -Infinity after "at most".
 * @property {number} max Infinity after "at least".
 * @property {?string} unit Its name in wordLists/units.txt.
 * @property {string} text The quantity in digits, with the speaker's unit: "3/4 inch", "between 100 and 200 psi".
 * @property {number} startIndex Its characters in the source text.
 * @property {number} endIndex
 */

// Conversions are rounded: 30 foot pounds stand for 40 newton meters.
const CONVERSION_TOLERANCE = 0.05;
const MIN_DIGITS_VALUE = 10;

const UNITS = readWordList(new URL('wordLists/units.txt', import.meta.url)).map((line) => {
  const [, dimension, size, spellingList] = line.match(/^(\S+) (\S+) (.+)$/);
  const spellings = spellingList.split('|');
  const sources = spellings.map((spelling) => `${spelling.replaceAll(' ', '[ -]').replace(/ter$/, 't(?:er|re)')}s?`);
  return {name: spellings[0], dimension, size: Number(size), sources, pattern: RegExp(`^(${sources.join('|')})$`, 'i')};
});

// The longest spelling comes first, so that "foot pounds" is not read as "foot".
const UNIT_SOURCES = UNITS.flatMap(({sources}) => sources).sort((first, second) => second.length - first.length);
const UNIT = `(?:${UNIT_SOURCES.join('|')})(?!\\p{L})`;
const UNIT_LINK = '(?:(?: of)? an? |[ -]?)';
// "Two fifty millimeter bolts" are two bolts, but "two fifty grams" are 250 grams.
const VALUE = `(?:${SHORT_HUNDREDS}(?![ -]${UNIT}(?<!s|psi))|${NUMBER}|(?:${BARE_FRACTION})(?=${UNIT_LINK}${UNIT}))`;
const LOWER_BOUND = 'at least|no less than|a minimum of|more than|above|over';
const UPPER_BOUND = 'at most|no more than|a maximum of|less than|below|under';
const QUANTITY_PATTERN = new RegExp(
  `(?<![\\p{L}\\d.:/-])(?:(?<lowerBound>${LOWER_BOUND}) |(?<upperBound>${UPPER_BOUND}) |(?<between>between ))?` +
    `(?<sign>minus |negative )?(?<first>${VALUE})` +
    `(?:(?:(?<=between .{1,40}) and | to | or |[-–])(?<second>${VALUE}))?` +
    `(?:${UNIT_LINK}(?<unit>${UNIT})|(?![\\p{L}\\d]|[:-][\\p{L}\\d]))`,
  'dgiu',
);

const findUnit = (spelling) => UNITS.find(({pattern}) => pattern.test(spelling));

function formatQuantity({0: text, index, groups, indices}) {
  const replaceValue = (result, name) => {
    const [start, end] = indices.groups[name].map((position) => position - index);
    return result.slice(0, start) + formatNumber(groups[name]) + result.slice(end);
  };
  const names = groups.second ? ['second', 'first'] : ['first'];
  return names.reduce(replaceValue, text).replace(/(\/\d+)(?: of)? an? /, '$1 ');
}

function createQuantity(match) {
  const {lowerBound, upperBound, sign, first, second = first, unit} = match.groups;
  const values = [(sign ? -1 : 1) * parseNumber(first), (sign && second === first ? -1 : 1) * parseNumber(second)];
  return {
    min: upperBound ? -Infinity : Math.min(...values),
    max: lowerBound ? Infinity : Math.max(...values),
    unit: unit ? findUnit(unit).name : null,
    text: formatQuantity(match),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  };
}

/** @returns {Quantity[]} Every number of `text`, in digits or English words, in order. */
export function listQuantities(text) {
  return NUMBER_HINT.test(text) ? [...text.matchAll(QUANTITY_PATTERN)].map(createQuantity) : [];
}

/**
 * Writes spoken numbers as digits and leaves all else as it is: "a hundred and twenty psi" → "120 psi". Whole numbers
 * below ten and "half a turn" stay words, as in prose.
 */
export function normalizeNumbers(text) {
  const isProse = (source, {text: digits}) =>
    /^(a )?(half|quarter)/i.test(source) ||
    digits.match(/[\d./]+/g).every((number) => /^\d+$/.test(number) && number < MIN_DIGITS_VALUE);
  return listQuantities(text).reduceRight((result, quantity) => {
    const {startIndex, endIndex} = quantity;
    const source = text.slice(startIndex, endIndex);
    return result.slice(0, startIndex) + (isProse(source, quantity) ? source : quantity.text) + result.slice(endIndex);
  }, text);
}

export function isUnitWord(word) {
  return findUnit(word) !== undefined;
}

/**
 * Two quantities are equal if their ranges overlap, after conversion. A number without a unit may be in any unit.
 * @returns {'equal' | 'conflict' | 'unrelated'} `unrelated` for different dimensions, such as a time and a length.
 */
export function compareQuantities(first, second) {
  const [firstUnit, secondUnit] = [first.unit ?? second.unit, second.unit ?? first.unit].map(findUnit);
  if (firstUnit?.dimension !== secondUnit?.dimension) {
    return 'unrelated';
  }
  const ratio = firstUnit === secondUnit ? 1 : firstUnit.size / secondUnit.size;
  const tolerance = firstUnit === secondUnit ? 0 : CONVERSION_TOLERANCE;
  const overlaps =
    first.min * ratio * (1 - tolerance) <= second.max && first.max * ratio * (1 + tolerance) >= second.min;
  return overlaps ? 'equal' : 'conflict';
}
