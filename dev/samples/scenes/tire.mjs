import {
  HIGHLIGHT,
  SHADOW,
  drawCircle,
  drawEllipse,
  drawGauge,
  drawGroup,
  drawHand,
  drawPath,
  drawRect,
  drawSeries,
  drawStroke,
  drawView,
  interpolate,
  oscillate,
} from '../shapes.mjs';

const SPARE_RIM = '#FFC84A';
const STEEL = '#C6CED3';

function drawTree(placement) {
  return drawGroup(
    placement,
    drawRect(-7, -70, 14, 70, '#7A5638'),
    drawCircle(0, -110, 52, '#4C9F6B'),
    drawCircle(-34, -82, 32, '#3C8D62'),
  );
}

const ROADSIDE = [
  drawRect(-700, -300, 2200, 1200, '#CDE9F3'),
  drawRect(40, 60, 150, 36, '#FFFFFF', 18),
  drawRect(-260, 150, 130, 32, '#FFFFFF', 16),
  drawPath('M-700 330Q-300 200 100 300T900 280T1500 300V420H-700Z', '#A5D3A4'),
  drawTree({x: 60, y: 370}),
  drawTree({x: -330, y: 360, scale: 0.8}),
  drawTree({x: 920, y: 360, scale: 0.9}),
  drawRect(-700, 380, 2200, 500, '#66727A'),
  drawRect(-700, 380, 2200, 8, '#E8EDEE'),
  drawSeries(12, (index) => drawRect(index * 180 - 640, 516, 96, 9, '#E8EDEE', 4)),
].join('');

function drawWheel(placement, rimColor = STEEL) {
  return drawGroup(
    placement,
    drawCircle(0, 0, 66, '#1E262B'),
    drawCircle(0, 0, 55, '#2E393F'),
    drawCircle(0, 0, 42, rimColor),
    drawCircle(0, 0, 25, SHADOW),
    drawSeries(5, (index) =>
      drawGroup({rotationDeg: index * 72}, drawCircle(0, -16, 4, '#2E393F'), drawRect(-7, 30, 14, 6, '#2E393F', 3)),
    ),
    drawCircle(0, 0, 7, '#F4F7F8'),
  );
}

/** The van without its rear wheel, whose hub is at (320, 400 - `lift`). */
function drawVan(lift = 0) {
  return [
    drawEllipse(500, 466, 350, 14, SHADOW),
    drawGroup(
      {y: -lift},
      drawPath('M200 130H650Q680 130 698 158L756 256L810 274Q830 282 830 304V400H176V154Q176 130 200 130Z', '#C23B32'),
      drawPath('M596 160H652Q664 160 672 174L720 256H596Z', '#E4F4FA'),
      drawRect(176, 280, 640, 14, '#F4F7F8'),
      drawStroke('M570 150V380', SHADOW, 4),
      drawRect(204, 148, 340, 9, HIGHLIGHT, 4),
      drawRect(592, 308, 34, 9, '#2E393F', 4),
      drawRect(176, 226, 14, 44, '#FFA51F', 4),
      drawRect(166, 376, 674, 26, '#2E393F', 10),
      drawPath('M240 402A80 80 0 0 1 400 402ZM620 402A80 80 0 0 1 780 402Z', '#141A1E'),
      drawCircle(320, 400, 32, '#8D9AA1'),
      drawSeries(5, (index) => drawGroup({x: 320, y: 400, rotationDeg: index * 72}, drawCircle(0, -16, 4, '#F4F7F8'))),
    ),
    drawWheel({x: 700, y: 400}),
  ].join('');
}

function drawJack(placement, height) {
  const halfWidth = 80 - height / 2;
  return drawGroup(
    placement,
    drawStroke(`M0-4L${-halfWidth} ${-height / 2}L0 ${4 - height}L${halfWidth} ${-height / 2}Z`, '#2A8FE0', 9),
    drawStroke(`M${-halfWidth} ${-height / 2}H90`, STEEL, 5),
    drawRect(-28, -6, 56, 9, '#1E262B', 3),
    drawRect(-16, -height, 32, 8, '#1E262B', 3),
  );
}

function drawWrench(placement) {
  return drawGroup(
    placement,
    drawStroke('M0 0H120', '#F4F7F8', 9),
    drawStroke('M76 0H126', '#2A8FE0', 14),
    drawCircle(0, 0, 9, '#F4F7F8'),
  );
}

export const tireScenes = {
  introduction: (progress) =>
    drawView(
      {x: 480, y: 285, scale: interpolate(progress, 1, 1.04)},
      ROADSIDE,
      drawVan(),
      drawWheel({x: 320, y: 404}),
      drawRect(262, 452, 116, 20, '#1E262B', 10),
      drawWheel({x: 110, y: 436}, SPARE_RIM),
      drawJack({x: 480, y: 504}, 44),
      drawWrench({x: 620, y: 500, rotationDeg: -5}),
    ),

  placeTriangle(progress, gloveColor) {
    const triangleY = interpolate(progress, 430, 466);
    return drawView(
      {x: -40, y: 340, scale: 1.55},
      ROADSIDE,
      drawVan(),
      drawEllipse(-90, 478, 96, 8, SHADOW),
      drawGroup(
        {x: -90, y: triangleY},
        drawStroke('M-70 12L0-8L70 12', '#1E262B', 7),
        drawPath('M-76-14H76L0-146Z', '#FFF1D6'),
        drawStroke('M-76-14H76L0-146Z', '#E8402F', 18),
        drawStroke('M0-96V-62M0-42V-41', '#1E262B', 11),
        drawHand({x: 66, y: -66, rotationDeg: -52, scale: 0.62}, gloveColor),
      ),
    );
  },

  loosenNuts: (progress, gloveColor) =>
    drawView(
      {x: 350, y: 392, scale: 3.2},
      ROADSIDE,
      drawVan(),
      drawWheel({x: 320, y: 400}),
      drawGroup(
        {x: 335, y: 395, rotationDeg: -6 + 14 * oscillate(progress, 2)},
        drawWrench({scale: 0.85}),
        drawHand({x: 88, y: 6, rotationDeg: -14, scale: 0.42}, gloveColor),
      ),
    ),

  raiseVan(progress, gloveColor) {
    const lift = interpolate(progress, 0, 22);
    return drawView(
      {x: 470, y: 404, scale: 2.5},
      ROADSIDE,
      drawVan(lift),
      drawWheel({x: 320, y: 400 - lift}),
      drawJack({x: 470, y: 468}, 66 + lift),
      drawHand({x: 562, y: 436 - lift / 2 + 5 * oscillate(progress, 5), rotationDeg: -48, scale: 0.46}, gloveColor),
    );
  },

  removeWheel(progress, gloveColor) {
    const wheel = {x: interpolate(progress, 290, 190), y: interpolate(progress, 384, 400), scale: 1.15};
    return drawView(
      {x: 250, y: 365, scale: 1.9},
      ROADSIDE,
      drawVan(22),
      drawJack({x: 470, y: 468}, 88),
      drawWheel(wheel),
      drawHand({x: wheel.x - 70, y: wheel.y + 24, rotationDeg: 36, scale: 0.52}, gloveColor),
      drawHand({x: wheel.x + 66, y: wheel.y + 34, rotationDeg: -26, scale: 0.52}, gloveColor),
    );
  },

  mountSpare(progress, gloveColor) {
    const wheelX = interpolate(progress * 1.6, 380, 320);
    return drawView(
      {x: 335, y: 372, scale: 2.8},
      ROADSIDE,
      drawVan(22),
      drawJack({x: 470, y: 468}, 88),
      drawWheel({x: wheelX, y: 378, rotationDeg: wheelX}, SPARE_RIM),
      drawHand({x: wheelX - 56, y: 408, rotationDeg: 42, scale: 0.42}, gloveColor, 'open'),
    );
  },

  lowerVan(progress, gloveColor) {
    const lift = interpolate(progress * 2, 22, 0);
    return drawView(
      {x: 440, y: 320, scale: 1.45},
      ROADSIDE,
      drawVan(lift),
      drawWheel({x: 320, y: 400 - lift}, SPARE_RIM),
      drawStroke(`M346 ${420 - lift}Q470 500 510 370`, '#2A8FE0', 8),
      drawGauge({x: 516, y: 300, scale: 1.6}, interpolate(progress, -110, 40)),
      drawHand({x: 560, y: 376, rotationDeg: -36, scale: 0.75}, gloveColor),
    );
  },
};
