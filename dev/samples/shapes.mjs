export const WIDTH = 960;
export const HEIGHT = 540;

export function drawRect(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x, y, radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawPath(pathData, fill) {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Concatenates `count` shapes. */
export function drawSeries(count, drawItem) {
  return Array.from({length: count}, (_, index) => drawItem(index)).join('');
}

/** Groups `shapes`, whose origin moves to (`x`, `y`). */
export function drawGroup({x = 0, y = 0, rotationDeg = 0, scale = 1}, ...shapes) {
  return `<g transform="translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})">${shapes.join('')}</g>`;
}

/** Groups `shapes` so that the point (`x`, `y`) is at the center of the frame, magnified by `scale`. */
export function drawView({x, y, scale}, ...shapes) {
  return drawGroup({x: WIDTH / 2 - x * scale, y: HEIGHT / 2 - y * scale, scale}, ...shapes);
}

/** Eases from `start` to `end` while `progress` goes from 0.15 to 0.75. */
export function interpolate(progress, start, end) {
  const fraction = Math.min(1, Math.max(0, (progress - 0.15) / 0.6));
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** A sine wave between -1 and 1 with `cycleCount` cycles per scene. */
export function oscillate(progress, cycleCount) {
  return Math.sin(progress * cycleCount * 2 * Math.PI);
}

export const SHADOW = 'rgba(16,37,37,0.13)';
export const HIGHLIGHT = 'rgba(255,255,255,0.28)';
export const WATER = '#5BC4F0';

const FINGER_LENGTHS = {open: [62, 74, 68, 52], grip: [30, 36, 34, 26], point: [84, 26, 24, 20]};

/** A gloved hand that points up, with its knuckles at the origin. `pose` is a key of FINGER_LENGTHS. */
export function drawHand(placement, gloveColor, pose = 'grip') {
  const fingerLengths = FINGER_LENGTHS[pose];
  return drawGroup(
    placement,
    drawPath('M-40 104H40L66 620H-66Z', '#27384A'),
    drawRect(-33, 60, 66, 50, gloveColor, 8),
    drawStroke(pose === 'open' ? 'M-30 56L-72 8' : 'M-28 58L-58 26L-60 4', gloveColor, 24),
    drawPath('M-44 0H44V44Q44 84 0 84Q-44 84-44 44Z', gloveColor),
    drawSeries(4, (index) => drawRect(index * 22 - 44, -fingerLengths[index], 22, 104, gloveColor, 11)),
    drawSeries(3, (index) => drawStroke(`M${index * 22 - 22} 8V${12 - fingerLengths[index + 1]}`, SHADOW, 3)),
    drawStroke('M-20 34Q0 42 20 34', HIGHLIGHT, 5),
    drawRect(-43, 98, 86, 20, '#3A5068', 7),
  );
}

/** Drops that fall from the origin over `distance`. */
export function drawDrops(placement, progress, distance, color = WATER) {
  return drawGroup(
    placement,
    drawSeries(7, (index) => {
      const fraction = (progress * 6 + index / 7) % 1;
      const position = {x: ((index % 3) - 1) * 16 * fraction, y: fraction * distance};
      return drawGroup(position, drawPath('M0-12Q9 1 7 6A7.5 7.5 0 0 1-7 6Q-9 1 0-12Z', color));
    }),
  );
}

export function drawSparkle(placement, color = '#FFFFFF') {
  return drawGroup(placement, drawPath('M0-22Q3-3 22 0Q3 3 0 22Q-3 3-22 0Q-3-3 0-22Z', color));
}

/** A tiled wall above a work surface whose top edge is at `surfaceY`. It extends past the frame on all sides. */
export function drawRoom({wallColor, jointColor, surfaceColor, surfaceY}) {
  return [
    drawRect(-400, -300, 1900, 1200, wallColor),
    drawSeries(10, (index) => drawRect(-400, surfaceY - 90 * (index + 1), 1900, 3, jointColor)),
    drawSeries(13, (index) => drawRect(index * 150 - 345, -300, 3, 1200, jointColor)),
    drawRect(-400, surfaceY, 1900, 600, surfaceColor),
    drawRect(-400, surfaceY, 1900, 8, SHADOW),
  ].join('');
}

/** A dial gauge of radius 40. */
export function drawGauge(placement, needleDeg) {
  return drawGroup(
    placement,
    drawCircle(0, 0, 40, '#39474F'),
    drawCircle(0, 0, 33, '#FFFFFF'),
    drawStroke('M-21 13A25 25 0 0 1 0-25', '#C9D3D6', 5),
    drawStroke('M0-25A25 25 0 0 1 24-6', '#35B36B', 5),
    drawGroup({rotationDeg: needleDeg}, drawStroke('M0 4V-23', '#D5352B', 4)),
    drawCircle(0, 0, 5, '#39474F'),
  );
}
