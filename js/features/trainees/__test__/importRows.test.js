import {countRows, createRows} from '../import/importRows';

const items = ['Ann', 'Bob', 'Cy'].map((name) => ({name, email: null, externalId: null, groups: []}));

test('rows to correct come first, and the others keep their order', () => {
  const rows = createRows({items, notes: [{index: 2, code: 'email_invalid'}]});

  expect(rows.map(({name}) => name)).toEqual(['Cy', 'Ann', 'Bob']);
});

test.each([
  ['on_roster', 'email_invalid'],
  ['email_invalid', 'on_roster'],
])('a row with the notes %s and %s counts as a problem', (...codes) => {
  const rows = createRows({items, notes: codes.map((code) => ({index: 0, code}))});

  expect(countRows(rows)).toEqual({newCount: 2, existingCount: 0, problemCount: 1});
});
