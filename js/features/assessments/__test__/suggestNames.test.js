import {suggestNames} from '../create/suggestNames';

const EARLIER_NAMES = ['Trainee 01', 'Trainee 02', 'Contractor 03'];

test('completes the last line and replaces it', () => {
  expect(suggestNames('Trainee 01\ncontr', EARLIER_NAMES)).toEqual({
    names: ['Contractor 03'],
    keptLines: ['Trainee 01'],
  });
});

test('keeps a last line that matches no earlier name', () => {
  expect(suggestNames('Apprentice 09', EARLIER_NAMES)).toEqual({names: EARLIER_NAMES, keptLines: ['Apprentice 09']});
});

test('omits a name that is already entered in another case', () => {
  expect(suggestNames('TRAINEE 01\n', EARLIER_NAMES).names).toEqual(['Trainee 02', 'Contractor 03']);
});
