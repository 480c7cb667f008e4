import {compareRevisions} from '../history/compareRevisions';
import {buildContent} from './factories';

const buildRevision = (stepIds, fieldsById) => ({...buildContent(stepIds, fieldsById), tools: []});
const PREVIOUS = buildRevision('abc');

test.each([
  ['nothing for equal revisions', buildRevision('abc'), []],
  ['an edited field', buildRevision('abc', {b: {caution: 'Hot'}}), [{kind: 'edited', number: 2, fields: ['caution']}]],
  ['an insertion, which is not a reorder', buildRevision('axbc'), [{kind: 'added', number: 2}]],
  ['a removal', buildRevision('ab'), [{kind: 'removed', number: 3}]],
  ['a reorder', buildRevision('cab'), [{kind: 'reordered'}]],
  ['another video', {...PREVIOUS, videoAssetId: 'other'}, [{kind: 'video'}]],
  ['a new tool', {...PREVIOUS, tools: ['Bucket']}, [{kind: 'details', fields: ['tools']}]],
])('reports %s', (_description, current, expectedChanges) => {
  expect(compareRevisions(PREVIOUS, current)).toMatchObject(expectedChanges);
});
