import fc from 'fast-check';
import {mergeSteps, moveEnd, moveStart, splitStep} from '../editor/stepOperations';
import {findProblem} from '../editor/validation';
import {buildContent, buildStep} from './factories';

const FRAMES = [3, 15].map((timeSec) => ({timeSec, url: `frame-${timeSec}`}));

test.each([moveStart, moveEnd])('%p always yields a clip inside the video', (moveBoundary) => {
  const seconds = fc.double({min: 0, max: 30, noNaN: true});
  const property = fc.property(fc.option(seconds), fc.option(seconds), seconds, (startSec, endSec, timeSec) => {
    const clip = moveBoundary({startSec, endSec}, timeSec, 30);

    expect(clip.startSec).toBeGreaterThanOrEqual(0);
    expect(clip.endSec).toBeGreaterThan(clip.startSec);
    expect(clip.endSec).toBeLessThanOrEqual(30);
  });
  fc.assert(property, {seed: 7});
});

describe('splitStep', () => {
  const step = buildStep('a', {detail: 'Turn it 2.5 times. Wipe the seal.', caution: 'Hot', startSec: 0, endSec: 20});
  const [first, second] = splitStep(step, {timeSec: 10, newId: 'b', frames: FRAMES});

  test('divides the clip and the sentences', () => {
    expect(first).toMatchObject({id: 'a', startSec: 0, endSec: 10, detail: 'Turn it 2.5 times.'});
    expect(second).toMatchObject({id: 'b', startSec: 10, endSec: 20, detail: 'Wipe the seal.'});
  });

  test('keeps the caution on both parts', () => {
    expect([first.caution, second.caution]).toEqual(['Hot', 'Hot']);
  });

  test('gives each part an image from its own clip', () => {
    expect([first.imageUrl, second.imageUrl]).toEqual(['frame-3', 'frame-15']);
  });
});

describe('mergeSteps', () => {
  test('keeps the text of both steps', () => {
    const first = buildStep('a', {title: 'Open', detail: 'Lift the lid.', caution: 'Hot'});
    const second = buildStep('b', {title: 'Clean', detail: 'Use a cloth.', caution: 'Sharp'});

    expect(mergeSteps(first, second)).toMatchObject({
      title: 'Open',
      detail: 'Lift the lid.\nClean\nUse a cloth.',
      caution: 'Hot\nSharp',
    });
  });

  test('keeps the first clip when another step lies between the two', () => {
    const steps = [0, 20, 10].map((startSec) => buildStep(`${startSec}`, {startSec, endSec: startSec + 10}));

    expect(mergeSteps(steps[0], steps[1], steps)).toMatchObject({startSec: 0, endSec: 10});
  });

  test('spans clips that are out of order', () => {
    const merged = mergeSteps(buildStep('a', {startSec: 10, endSec: 20}), buildStep('b', {startSec: 2, endSec: 6}));

    expect(merged).toMatchObject({startSec: 2, endSec: 20});
  });
});

test.each([
  ['a title of 80 emoji', {title: '🔧'.repeat(80)}, undefined],
  ['a title of two letters and spaces', {title: ' ab  '}, 'sops.editor.detailsInvalid'],
  ['a tool of 101 characters', {tools: 'x'.repeat(101)}, 'sops.editor.detailsInvalid'],
  ['no steps', {steps: []}, 'sops.editor.stepCountInvalid'],
  ['a blank step title', {steps: [buildStep('a', {title: ' '})]}, 'sops.editor.stepInvalid'],
])('findProblem judges %s', (_description, fields, expectedKey) => {
  expect(findProblem({...buildContent('a'), ...fields})?.key).toBe(expectedKey);
});
