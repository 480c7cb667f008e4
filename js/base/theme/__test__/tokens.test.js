import {hex as computeContrast} from 'wcag-contrast';
import {COLORS} from '../tokens';

const TONES = ['info', 'success', 'warning', 'error', 'order', 'neutral'];
const TEXT_PAIRS = [
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ...['text', 'secondaryText', 'primary', 'error', 'success'].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onHeader', 'header'],
  ['onAction', 'action'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

test.each(['light', 'dark'])('every text pair of the %s scheme has a contrast of at least 4.5', (scheme) => {
  const colors = COLORS[scheme];

  expect(TEXT_PAIRS.filter(([text, background]) => computeContrast(colors[text], colors[background]) < 4.5)).toEqual(
    [],
  );
});
