import fc from 'fast-check';
import {parseTraineeNames} from '../create/parseTraineeNames';

test.each([
  ['one name', '  Trainee   01 ', ['Trainee 01']],
  ['Windows lines with blanks', 'Trainee 01\r\n\r\nTrainee 02\r\n', ['Trainee 01', 'Trainee 02']],
  ['spreadsheet columns', 'Given\tSurname\nOther\tName', ['Given Surname', 'Other Name']],
  [
    'a numbered or bulleted list',
    '1. Trainee 01\n2) Trainee 02\n• Trainee 03',
    ['Trainee 01', 'Trainee 02', 'Trainee 03'],
  ],
  ['mail recipients', '"Surname, Given" <a@example.com>; Trainee 02 <b@example.com>', ['Surname, Given', 'Trainee 02']],
  ['full names with commas', 'Trainee 01, Trainee 02', ['Trainee 01', 'Trainee 02']],
  ['three short names with commas', 'First, Second, Third', ['First', 'Second', 'Third']],
  ['a surname before a given name', 'Surname, Given', ['Surname, Given']],
  ['lines that end with commas', 'Trainee 01,\nTrainee 02,', ['Trainee 01', 'Trainee 02']],
  ['a repeated name', 'Trainee 01\nTRAINEE 01', ['Trainee 01']],
  ['markup and right-to-left text', '<b>Trainee</b>\nمتدرب', ['<b>Trainee</b>', 'متدرب']],
])('reads %s', (_description, text, expectedNames) => {
  expect(parseTraineeNames(text)).toEqual(expectedNames);
});

test('never returns a blank name or one with a line break', () => {
  const textArbitrary = fc.string({unit: fc.constantFrom('a', 'B', ' ', '\n', '\t', ',', ';', '"', '-', '1', '.')});

  fc.assert(
    fc.property(textArbitrary, (text) =>
      parseTraineeNames(text).every((name) => /\S/.test(name) && !name.includes('\n')),
    ),
    {seed: 1, numRuns: 1000},
  );
});
