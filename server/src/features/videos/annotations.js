// An annotation is drawn into a frame when it is requested. It is part of the file name, which clients cache by.
import sharp from 'sharp';

/** @typedef {{shape: 'arrow'|'circle', fromX, fromY, toX, toY}} Annotation Coordinates are fractions of the frame. */

const COORDINATE_FIELDS = ['fromX', 'fromY', 'toX', 'toY'];
const COORDINATE_SCALE = 1000;
const FILE_PATTERN = /^(.+)-(arrow|circle)((?:-(?:\d{1,3}|1000)){4})\.jpg$/;
// The app's AnnotationCanvas previews the same geometry. Lengths are fractions of the frame's longer side.
const STROKE_WIDTH = 0.012;
const HEAD_LENGTH = 0.06;
const HEAD_ANGLE_RADIANS = 0.5;
const OUTLINE_WIDTH_FACTOR = 1.8;
const COLOR = '#FFA51F';
const OUTLINE_COLOR = '#102525';

/** Returns the name of `frameFile` with `annotation`, which may be null. */
export function getAnnotatedFile(frameFile, annotation) {
  if (!annotation) {
    return frameFile;
  }
  const coordinates = COORDINATE_FIELDS.map((field) => Math.round(annotation[field] * COORDINATE_SCALE));
  return frameFile.replace('.jpg', `-${annotation.shape}-${coordinates.join('-')}.jpg`);
}

/** The inverse of getAnnotatedFile. @returns {{storedFile: string, annotation: Annotation|null}} */
export function parseAnnotatedFile(fileName) {
  const [, baseName, shape, coordinateText] = fileName.match(FILE_PATTERN) ?? [];
  if (!shape) {
    return {storedFile: fileName, annotation: null};
  }
  const [fromX, fromY, toX, toY] = coordinateText.match(/\d+/g).map((text) => Number(text) / COORDINATE_SCALE);
  return {storedFile: `${baseName}.jpg`, annotation: {shape, fromX, fromY, toX, toY}};
}

function createPath({shape, fromX, fromY, toX, toY}, {width, height}) {
  const [x1, y1, x2, y2] = [fromX * width, fromY * height, toX * width, toY * height];
  if (shape === 'circle') {
    const middleY = (y1 + y2) / 2;
    const arc = `A${Math.abs(x2 - x1) / 2} ${Math.abs(y2 - y1) / 2} 0 0 0`;
    return `M${x1} ${middleY} ${arc} ${x2} ${middleY} ${arc} ${x1} ${middleY}`;
  }
  const angle = Math.atan2(y1 - y2, x1 - x2);
  const length = HEAD_LENGTH * Math.max(width, height);
  const [left, right] = [angle - HEAD_ANGLE_RADIANS, angle + HEAD_ANGLE_RADIANS].map(
    (sideAngle) => `${x2 + length * Math.cos(sideAngle)} ${y2 + length * Math.sin(sideAngle)}`,
  );
  return `M${x1} ${y1} L${x2} ${y2} M${left} L${x2} ${y2} L${right}`;
}

/** Resolves with the JPEG `frame`, a Buffer, with `annotation` drawn on it. */
export async function drawAnnotation(frame, annotation) {
  const image = sharp(frame);
  const {width, height} = await image.metadata();
  const path = createPath(annotation, {width, height});
  const strokeWidth = STROKE_WIDTH * Math.max(width, height);
  const overlay = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${path}" stroke="${OUTLINE_COLOR}" stroke-width="${strokeWidth * OUTLINE_WIDTH_FACTOR}"/>
      <path d="${path}" stroke="${COLOR}" stroke-width="${strokeWidth}"/>
    </svg>`;
  return image
    .composite([{input: Buffer.from(overlay)}])
    .jpeg()
    .toBuffer();
}
