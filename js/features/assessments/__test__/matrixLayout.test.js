import fc from 'fast-check';
import {getCellRange, indexTiles, listPageCursors} from '../matrix/matrixLayout';

test('a range covers every cell in view and at most 12 more', () => {
  fc.assert(
    fc.property(fc.nat(30_000), fc.integer({min: 100, max: 1500}), (offset, viewLength) => {
      const {start, end} = getCellRange({offset, viewLength, cellLength: 48});

      expect(start * 48).toBeLessThanOrEqual(offset);
      expect(end * 48).toBeGreaterThanOrEqual(offset + viewLength);
      expect(end - start).toBeLessThanOrEqual(Math.ceil(viewLength / 48) + 12);
    }),
    {seed: 1},
  );
});

test.each([
  [{start: 0, end: 50}, [null]],
  [{start: 40, end: 60}, [null, 'second']],
  [{start: 140, end: 170}, ['third']],
])('the range %j needs the pages %j', (range, expected) => {
  expect(listPageCursors([null, 'second', 'third'], range, 50)).toEqual(expected);
});

test('an unassigned cell is told apart from one that has not loaded', () => {
  const cell = {sopId: 'assigned', status: 'qualified'};
  const getCell = indexTiles([
    {sops: [{id: 'assigned'}, {id: 'unassigned'}], items: [{traineeId: 'ann', cells: [cell]}]},
  ]);

  expect(['assigned', 'unassigned', 'unloaded'].map((sopId) => getCell('ann', sopId))).toEqual([cell, null, undefined]);
});
