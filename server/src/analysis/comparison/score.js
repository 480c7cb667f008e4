// Quarter points keep the arithmetic in integers: in floating point, a score of exactly 57.5 can round down.
const QUARTER_POINTS = new Map([
  ['done', 4],
  ['partly', 2],
  ['missed', 0],
  ['out_of_order', 3],
]);
const PERCENT_PER_QUARTER_POINT = 25;

function getQuarterPoints(verdictValue) {
  if (!QUARTER_POINTS.has(verdictValue)) {
    throw new RangeError(`verdict "${verdictValue}" is not one of ${[...QUARTER_POINTS.keys()].join(', ')}`);
  }
  return QUARTER_POINTS.get(verdictValue);
}

/**
 * @param {('done'|'partly'|'missed'|'out_of_order')[]} verdictValues One value per step.
 * @returns {number} The mean step value as an integer from 0 to 100, with halves rounded up.
 */
export function computeScore(verdictValues) {
  if (verdictValues.length === 0) {
    throw new RangeError('verdictValues is empty; a score requires at least 1 verdict');
  }
  const totalQuarterPoints = verdictValues.reduce((total, value) => total + getQuarterPoints(value), 0);
  return Math.round((PERCENT_PER_QUARTER_POINT * totalQuarterPoints) / verdictValues.length);
}
