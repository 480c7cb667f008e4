import {addTypedNames} from '../tags/tagNames';

test('adds each comma-separated name once, without extra spaces', () => {
  expect(addTypedNames(['Mixer'], ' Line  2, ,mixer, line 2', [])).toEqual(['Mixer', 'Line 2']);
});

test('uses the spelling of an existing tag', () => {
  expect(addTypedNames([], 'cafe', ['Café'])).toEqual(['Café']);
});
