// An annotation's coordinates are fractions of the image's width and height.
import {clampValue} from '../stepOperations';

export const SHAPES = {
  arrow: {key: 'sops.annotation.arrow', hintKey: 'sops.annotation.arrowHint', icon: 'arrow-top-right'},
  circle: {key: 'sops.annotation.circle', hintKey: 'sops.annotation.circleHint', icon: 'circle-outline'},
};

// The server draws the same geometry into the saved image. Lengths are fractions of the image's longer side.
const STROKE_WIDTH = 0.012;
const HEAD_LENGTH = 0.06;
const HEAD_ANGLE_RADIANS = 0.5;
const DEFAULT_RADIUS = 0.1;
const MIN_CIRCLE_SIDE = 0.04;

const getLongerSide = ({width, height}) => Math.max(width, height);
const roundCoordinate = (value) => Math.round(1000 * clampValue(value, 0, 1)) / 1000;

export const getStrokeWidth = (size) => STROKE_WIDTH * getLongerSide(size);

/** Returns the annotation of a drag between the points `from` and `to`. A straight drag gives a circle some width. */
export function createAnnotation(shape, from, to) {
  const getRange = (first, second) => {
    const padding = shape === 'circle' && Math.abs(second - first) < MIN_CIRCLE_SIDE ? MIN_CIRCLE_SIDE : 0;
    return [first - padding, second + padding].map(roundCoordinate);
  };
  const [[fromX, toX], [fromY, toY]] = [getRange(from.x, to.x), getRange(from.y, to.y)];
  return {shape, fromX, fromY, toX, toY};
}

/** Returns a round circle around the point `x`, `y`, or an arrow that points at it from the image's larger part. */
export function createAnnotationAt(shape, {x, y}, size) {
  const [radiusX, radiusY] = [size.width, size.height].map((side) => (DEFAULT_RADIUS * getLongerSide(size)) / side);
  if (shape === 'circle') {
    return createAnnotation(shape, {x: x - radiusX, y: y - radiusY}, {x: x + radiusX, y: y + radiusY});
  }
  const getTail = (value, radius) => value + (value < 0.5 ? 1.5 : -1.5) * radius;
  return createAnnotation(shape, {x: getTail(x, radiusX), y: getTail(y, radiusY)}, {x, y});
}

/** Returns the point that `annotation` indicates. */
export function getTargetPoint({shape, fromX, fromY, toX, toY}) {
  return shape === 'arrow' ? {x: toX, y: toY} : {x: (fromX + toX) / 2, y: (fromY + toY) / 2};
}

/** Returns the SVG path of an annotation on an image of `size`. */
export function createPath({shape, fromX, fromY, toX, toY}, size) {
  const [x1, y1, x2, y2] = [fromX * size.width, fromY * size.height, toX * size.width, toY * size.height];
  if (shape === 'circle') {
    const middleY = (y1 + y2) / 2;
    const arc = `A${Math.abs(x2 - x1) / 2} ${Math.abs(y2 - y1) / 2} 0 0 0`;
    return `M${x1} ${middleY} ${arc} ${x2} ${middleY} ${arc} ${x1} ${middleY}`;
  }
  const angle = Math.atan2(y1 - y2, x1 - x2);
  const length = HEAD_LENGTH * getLongerSide(size);
  const [left, right] = [angle - HEAD_ANGLE_RADIANS, angle + HEAD_ANGLE_RADIANS].map(
    (sideAngle) => `${x2 + length * Math.cos(sideAngle)} ${y2 + length * Math.sin(sideAngle)}`,
  );
  return `M${x1} ${y1} L${x2} ${y2} M${left} L${x2} ${y2} L${right}`;
}
