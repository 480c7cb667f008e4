import {
  HIGHLIGHT,
  SHADOW,
  WATER,
  drawCircle,
  drawDrops,
  drawEllipse,
  drawGauge,
  drawGroup,
  drawHand,
  drawPath,
  drawRect,
  drawRoom,
  drawSeries,
  drawSparkle,
  drawStroke,
  drawView,
  interpolate,
  oscillate,
} from '../shapes.mjs';

const STEEL = '#B9C3C8';
const DARK_STEEL = '#8D9AA1';
const COFFEE = '#6B4226';
const CAFE = drawRoom({wallColor: '#EEDFC8', jointColor: '#E3D1B5', surfaceColor: '#96643C', surfaceY: 440});
const SCULLERY = drawRoom({wallColor: '#CFE8E4', jointColor: '#BBDAD5', surfaceColor: DARK_STEEL, surfaceY: 430});

function drawCup(placement) {
  return drawGroup(
    placement,
    drawStroke('M22-32Q44-32 38-18Q34-10 18-12', '#FFFFFF', 6),
    drawPath('M-28-40H28Q28 0 8 0H-8Q-28 0-28-40Z', '#FFFFFF'),
  );
}

function drawMachine({needleDeg = -110, lampColor = '#5B6A71'} = {}) {
  return [
    drawEllipse(480, 462, 250, 14, SHADOW),
    drawSeries(3, (index) => drawCup({x: 390 + index * 84, y: 84})),
    drawRect(280, 150, 400, 280, STEEL, 10),
    drawRect(280, 190, 400, 22, SHADOW),
    drawRect(260, 84, 440, 112, '#B5382E', 22),
    drawRect(282, 96, 396, 8, HIGHLIGHT, 4),
    drawGauge({x: 336, y: 146, scale: 0.9}, needleDeg),
    drawRect(500, 122, 170, 48, '#2B353A', 24),
    drawCircle(532, 146, 13, lampColor),
    drawCircle(585, 146, 13, '#FFA51F'),
    drawCircle(638, 146, 13, '#E8F1F1'),
    drawRect(424, 196, 112, 40, DARK_STEEL, 8),
    drawRect(434, 232, 92, 12, '#2B353A', 5),
    drawStroke('M318 200V250L300 340', '#EDF1F2', 10),
    drawRect(260, 408, 440, 52, '#2B353A', 12),
    drawSeries(12, (index) => drawRect(288 + index * 33, 418, 20, 6, DARK_STEEL, 3)),
  ].join('');
}

function drawPortafilter(placement) {
  return drawGroup(
    placement,
    drawRect(40, 10, 50, 14, DARK_STEEL),
    drawRect(78, 3, 130, 28, '#3A2618', 14),
    drawPath('M-50 0H50V22Q50 48 22 48H-22Q-50 48-50 22Z', '#EDF1F2'),
    drawRect(-56, -4, 112, 11, DARK_STEEL, 5),
    drawRect(-10, 46, 20, 14, DARK_STEEL, 4),
  );
}

function drawBrush(placement) {
  return drawGroup(
    placement,
    drawSeries(6, (index) => drawStroke(`M${index * 8 - 20} 22L${index * 10 - 25} 0`, '#F6D98A', 6)),
    drawRect(-28, 20, 210, 16, '#FFA51F', 8),
  );
}

function drawPowderJar(placement) {
  return drawGroup(
    placement,
    drawEllipse(0, 0, 62, 8, SHADOW),
    drawRect(-52, -130, 104, 130, '#FFFFFF', 14),
    drawRect(-44, -148, 88, 22, '#5443BD', 6),
    drawRect(-52, -98, 104, 68, '#5443BD'),
    drawSparkle({y: -64}),
  );
}

export const espressoScenes = {
  introduction: (progress, gloveColor) =>
    drawView(
      {x: 480, y: 275, scale: interpolate(progress, 0.98, 1.02)},
      CAFE,
      drawMachine(),
      drawPortafilter({x: 480, y: 246}),
      drawCup({x: 480, y: 408, scale: 1.4}),
      drawPowderJar({x: 160, y: 474}),
      drawBrush({x: 330, y: 478, scale: 0.85}),
      drawHand({x: interpolate(progress, 860, 810), y: 380, rotationDeg: -34}, gloveColor, 'open'),
    ),

  brushSeal(progress, gloveColor) {
    const brushX = 480 + 20 * oscillate(progress, 5);
    return drawView(
      {x: 520, y: 250, scale: 2.3},
      CAFE,
      drawMachine(),
      drawDrops({x: 456, y: 262, scale: 0.5}, progress, 190, COFFEE),
      drawBrush({x: brushX, y: 244, rotationDeg: 10}),
      drawHand({x: brushX + 140, y: 304, rotationDeg: -24, scale: 0.7}, gloveColor),
    );
  },

  addPowder: (progress, gloveColor) =>
    drawView(
      {x: 60, y: 375, scale: 2},
      CAFE,
      drawPowderJar({x: -90, y: 478}),
      drawEllipse(110, 486, 120, 8, SHADOW),
      drawEllipse(60, 424, 40, interpolate(progress, 2, 20), '#FFFFFF'),
      drawPortafilter({x: 60, y: 426}),
      drawDrops({x: 56, y: 340, scale: 0.6}, progress, 120, '#FFFFFF'),
      drawGroup(
        {x: 66, y: 322, rotationDeg: interpolate(progress, 0, -14)},
        drawEllipse(0, 0, 24, 14, '#FFFFFF'),
        drawPath('M-30 0H150V8H28Q20 24 0 24Q-26 24-30 0Z', '#5443BD'),
        drawHand({x: 128, y: 10, rotationDeg: -56, scale: 0.62}, gloveColor),
      ),
    ),

  runPump: (progress, gloveColor) =>
    drawView(
      {x: 480, y: 240, scale: 1.4},
      CAFE,
      drawMachine({needleDeg: interpolate(progress, -110, 50), lampColor: '#5EE39A'}),
      drawDrops({x: 480, y: 310}, progress, 90, '#E9D3AE'),
      drawPortafilter({x: 480, y: 246}),
      drawHand({x: 600, y: interpolate(progress * 3, 206, 186), rotationDeg: -38, scale: 0.85}, gloveColor, 'point'),
    ),

  rinseBasket(progress, gloveColor) {
    const offsetY = 8 * oscillate(progress, 3);
    return drawView(
      {x: 480, y: 280, scale: 1.1},
      SCULLERY,
      drawRect(190, 452, 520, 160, '#66757D', 36),
      drawStroke('M250 430V170Q250 80 340 80Q430 80 430 160', '#F4F7F8', 30),
      drawRect(216, 400, 68, 36, '#F4F7F8', 8),
      drawRect(419, 172, 22, 130, WATER, 10),
      drawDrops({x: 366, y: 310, rotationDeg: 14}, progress, 170),
      drawSeries(5, (index) => drawCircle(372 + index * 29, 284 + offsetY - (index % 2) * 12, 20, '#FFFFFF')),
      drawPortafilter({x: 430, y: 296 + offsetY, scale: 1.5}),
      drawHand({x: 664, y: 334 + offsetY, rotationDeg: -20, scale: 1.1}, gloveColor),
    );
  },
};
