import fc from 'fast-check';
import {mergeContent} from '../editor/mergeContent';
import {buildContent} from './factories';

const BASE = buildContent('abc');
const PROPERTY_OPTIONS = {seed: 7, numRuns: 200};
const joinIds = ({steps}) => steps.map(({id}) => id).join('');

/** Any descendant of BASE: steps deleted, reordered and edited, and `addedIds` inserted. */
function createDescendants(addedIds) {
  return fc
    .tuple(
      fc.shuffledSubarray([...`abc${addedIds}`]),
      fc.dictionary(fc.constantFrom(...'abc'), fc.record({detail: fc.string()})),
    )
    .map(([ids, fieldsById]) => buildContent(ids, fieldsById));
}

test('keeps edits to different fields of one step', () => {
  const merged = mergeContent(
    BASE,
    buildContent('abc', {b: {title: 'Local'}}),
    buildContent('abc', {b: {detail: 'Remote'}}),
  );

  expect(merged.steps[1]).toMatchObject({title: 'Local', detail: 'Remote'});
});

test('takes both times of a clip from one side', () => {
  const base = buildContent('a', {a: {startSec: 0, endSec: 10}});
  const local = buildContent('a', {a: {startSec: 8, endSec: 10}});
  const remote = buildContent('a', {a: {startSec: 0, endSec: 4}});

  expect(mergeContent(base, local, remote).steps[0]).toMatchObject({startSec: 8, endSec: 10});
});

test.each([
  ['a local reorder and a remote addition', 'cab', 'abxc', 'cabx'],
  ['a local addition and a remote reorder', 'axbc', 'cba', 'cbax'],
  ['a deletion on each side', 'bc', 'ab', 'b'],
])('combines %s', (_description, localIds, remoteIds, expectedIds) => {
  expect(joinIds(mergeContent(BASE, buildContent(localIds), buildContent(remoteIds)))).toBe(expectedIds);
});

test('keeps edited steps whole, without the regenerated ones', () => {
  const local = buildContent('abc', {b: {detail: 'Typed'}});

  expect(mergeContent(BASE, local, buildContent('xy'))).toEqual(local);
});

test('takes regenerated steps when only the title was edited', () => {
  const merged = mergeContent(BASE, {...BASE, title: 'Typed'}, buildContent('xy'));

  expect(merged).toEqual({...buildContent('xy'), title: 'Typed'});
});

test('never loses locally typed text', () => {
  const property = fc.property(createDescendants('lm'), createDescendants('rs'), (local, remote) => {
    const typedSteps = local.steps.filter(({id, detail}) => detail !== '' || 'lm'.includes(id));

    expect(mergeContent(BASE, local, remote).steps).toEqual(
      expect.arrayContaining(typedSteps.map(({id, detail}) => expect.objectContaining({id, detail}))),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('equals the changed side when the other side is unchanged', () => {
  const property = fc.property(createDescendants('xy'), (changed) => {
    expect(mergeContent(BASE, BASE, changed)).toEqual(changed);
    expect(mergeContent(BASE, changed, BASE)).toEqual(changed);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
