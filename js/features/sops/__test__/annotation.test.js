import fc from 'fast-check';
import {createAnnotationAt} from '../editor/annotation/geometry';
import {isSameStep} from '../editor/content';
import {mergeContent} from '../editor/mergeContent';
import {splitStep} from '../editor/stepOperations';
import {buildContent, buildStep} from './factories';

const ARROW = {shape: 'arrow', fromX: 0.1, fromY: 0.1, toX: 0.5, toY: 0.5};

test('a tap anywhere places a shape of some size inside the image', () => {
  const fraction = fc.double({min: 0, max: 1, noNaN: true});
  const property = fc.property(fc.constantFrom('arrow', 'circle'), fraction, fraction, (shape, x, y) => {
    const {fromX, fromY, toX, toY} = createAnnotationAt(shape, {x, y}, {width: 180, height: 320});

    expect([fromX, fromY, toX, toY].every((value) => value >= 0 && value <= 1)).toBe(true);
    expect(Math.min(Math.abs(toX - fromX), Math.abs(toY - fromY))).toBeGreaterThan(0.05);
  });
  fc.assert(property, {seed: 7});
});

test('an annotation that comes back from the server is no change', () => {
  expect(isSameStep(buildStep('a', {annotation: ARROW}), buildStep('a', {annotation: {...ARROW}}))).toBe(true);
});

test('an annotation keeps its frame when another device chose another image', () => {
  const [base, local, remote] = [{imageSec: 3}, {imageSec: 3, annotation: ARROW}, {imageSec: 9}].map((fields) =>
    buildContent('a', {a: fields}),
  );

  expect(mergeContent(base, local, remote).steps[0]).toMatchObject({imageSec: 3, annotation: ARROW});
});

test('a split leaves the annotation with the part that keeps its frame', () => {
  const step = buildStep('a', {startSec: 0, endSec: 20, imageSec: 15, annotation: ARROW});

  const parts = splitStep(step, {timeSec: 10, newId: 'b', frames: []});

  expect(parts.map((part) => part.annotation)).toEqual([null, ARROW]);
});
