import {filterSops} from '../filterSops';

const createSop = (fields) => ({title: '', publishingState: 'draft', publishedRevision: null, ...fields});

test.each([
  ['cartridges', 'Swap the cartridge', true],
  ['cartridge', 'Swap the cartridges', true],
  ['batteries', 'Charge the battery', true],
  ['battery', 'Charge the batteries', true],
  ['boxes', 'Tape the box', true],
  ['tuyaux', 'Rincer le tuyau', true],
  ['ECROU serr', 'Serrer l’écrou', true],
  ['plates', 'Clean the platform', false],
  ['cartridge valve', 'Swap the cartridge', false],
])('the query %p and the step %p match: %p', (query, title, isMatch) => {
  expect(filterSops([createSop({steps: [{title}]})], {query}).length > 0).toBe(isMatch);
});

test.each([
  [undefined, ['new', 'edited', 'waiting', 'published']],
  ['draft', ['new', 'edited']],
  ['published', ['edited', 'published']],
  ['archived', ['archived']],
])('the state %p selects %p', (publishingState, expectedTitles) => {
  const sops = [
    {title: 'new'},
    {title: 'edited', publishedRevision: 1},
    {title: 'waiting', publishingState: 'waiting'},
    {title: 'published', publishingState: 'published', publishedRevision: 1},
    {title: 'archived', publishingState: 'archived', publishedRevision: 1},
  ].map(createSop);

  expect(filterSops(sops, {query: '', publishingState}).map(({title}) => title)).toEqual(expectedTitles);
});

test('a tag selects its SOPs, and none that was cached without tags', () => {
  const sops = [{title: 'tagged', tags: [{id: 'mixer'}]}, {title: 'other', tags: [{id: 'oven'}]}, {title: 'old'}];

  expect(filterSops(sops.map(createSop), {query: '', tagId: 'mixer'}).map(({title}) => title)).toEqual(['tagged']);
});
