import {getCurrentDate} from '../timeZone';

afterEach(() => jest.useRealTimers());

test.each([
  ['Pacific/Honolulu', '2026-12-31'],
  ['UTC', '2027-01-01'],
  ['Pacific/Auckland', '2027-01-01'],
])('just after midnight UTC, the date in %s is %s', (timeZone, expected) => {
  jest.useFakeTimers({now: new Date('2027-01-01T00:05:00Z')});

  expect(getCurrentDate(timeZone)).toBe(expected);
});
