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

const ROOM = drawRoom({wallColor: '#D5E1E3', jointColor: '#C7D5D8', surfaceColor: '#A9B8BC', surfaceY: 440});
const CLEAN_CARTRIDGE = '#FBFAF4';
const USED_CARTRIDGE = '#A9742F';

/** The pipe, valve, gauge and filter head. The valve is open at `handleDeg` 90 and closed at 0. */
function drawPlumbing({handleDeg = 0, needleDeg = -110, buttonOffset = 0}) {
  return [
    drawRect(-400, 142, 1900, 14, SHADOW),
    drawRect(-400, 112, 1900, 34, '#C47A42'),
    drawRect(-400, 118, 1900, 8, '#E3A673'),
    drawRect(152, 106, 116, 46, '#A58A38', 6),
    drawRect(172, 94, 76, 70, '#C4A748', 14),
    drawGroup({x: 210, y: 129, rotationDeg: handleDeg}, drawRect(-14, -104, 28, 118, '#D5352B', 14)),
    drawCircle(210, 129, 8, '#F3E3A8'),
    drawRect(722, 84, 16, 34, '#A58A38'),
    drawGauge({x: 730, y: 56}, needleDeg),
    drawRect(462, 60 + buttonOffset, 36, 34, '#D5352B', 12),
    drawRect(390, 86, 180, 88, '#243239', 20),
    drawRect(408, 100, 60, 8, '#41545D', 4),
  ].join('');
}

function drawHousing(placement, ribOffset = 0) {
  return drawGroup(
    placement,
    drawPath('M-68 0H68V150Q68 200 18 200H-18Q-68 200-68 150Z', '#2A6FC2'),
    drawRect(-75, 0, 150, 24, '#215BA3', 7),
    drawSeries(4, (index) => drawRect(index * 29 - 48 + ribOffset, 40, 9, 100, '#215BA3', 4)),
    drawStroke('M-50 156Q-46 180-22 183', HIGHLIGHT, 7),
  );
}

function drawCartridge(placement, color) {
  return drawGroup(
    placement,
    drawRect(-44, 0, 88, 170, color, 6),
    drawSeries(6, (index) => drawRect(index * 14 - 37, 10, 4, 150, SHADOW)),
    drawRect(-48, -8, 96, 20, color === USED_CARTRIDGE ? '#5F4A2C' : '#1DB3B3', 7),
    drawRect(-48, 160, 96, 20, color === USED_CARTRIDGE ? '#5F4A2C' : '#1DB3B3', 7),
  );
}

function drawBucket(placement) {
  return drawGroup(
    placement,
    drawEllipse(0, 122, 92, 12, SHADOW),
    drawPath('M-96 0H96L76 112Q74 122 62 122H-62Q-74 122-76 112Z', '#FFA51F'),
    drawEllipse(0, 0, 102, 17, '#FFBC57'),
    drawEllipse(0, 0, 88, 10, WATER),
    drawStroke('M-94 14Q0 110 94 14', '#C97A06', 6),
  );
}

function drawWrench(placement) {
  return drawGroup(
    placement,
    drawRect(-84, -15, 168, 30, '#182126', 12),
    drawRect(70, -11, 220, 22, '#182126', 11),
    drawRect(170, -15, 124, 30, '#D5352B', 15),
  );
}

const TOWEL = [
  drawEllipse(0, 36, 100, 8, SHADOW),
  drawRect(-88, 14, 176, 22, '#E3E9EA', 11),
  drawRect(-84, -6, 168, 24, '#FFFFFF', 12),
  drawSeries(2, (index) => drawRect(index * 16 + 36, -6, 8, 42, '#1DB3B3')),
].join('');

const TRASH_BIN = [
  drawEllipse(0, 214, 112, 13, SHADOW),
  drawPath('M-110 0H110L92 202Q90 214 78 214H-78Q-90 214-92 202Z', '#3C8D62'),
  drawRect(-122, -14, 244, 30, '#2D6F4C', 12),
  drawSeries(4, (index) => drawRect(index * 42 - 69, 46, 12, 130, '#2D6F4C', 6)),
].join('');

const CARTRIDGE_BOX = [
  drawEllipse(0, 190, 100, 11, SHADOW),
  drawPath('M-84 0L-120-40H-40L-10 0ZM84 0L120-40H40L10 0Z', '#0B6263'),
  drawRect(-84, 0, 168, 190, '#12999A', 6),
  drawCircle(0, 84, 48, '#FFFFFF'),
  drawPath('M0 50Q28 84 22 98A23 23 0 0 1-22 98Q-28 84 0 50Z', WATER),
  drawRect(-46, 150, 92, 10, HIGHLIGHT, 5),
].join('');

export const waterFilterScenes = {
  introduction: (progress, gloveColor) =>
    drawView(
      {x: 480, y: 270, scale: interpolate(progress, 0.94, 0.98)},
      ROOM,
      drawPlumbing({handleDeg: 90, needleDeg: 40}),
      drawHousing({x: 480, y: 172}),
      drawBucket({x: 220, y: 372}),
      drawGroup({x: 490, y: 462}, TOWEL),
      drawEllipse(730, 486, 58, 9, SHADOW),
      drawCartridge({x: 730, y: 322, scale: 0.9}, CLEAN_CARTRIDGE),
      drawHand({x: interpolate(progress, 910, 862), y: 420, rotationDeg: -32, scale: 0.9}, gloveColor, 'open'),
    ),

  closeValve(progress, gloveColor) {
    const handleDeg = interpolate(progress, 90, 0);
    const handleRad = (handleDeg * Math.PI) / 180;
    const hand = {x: 244 + 70 * Math.sin(handleRad), y: 158 - 84 * Math.cos(handleRad), rotationDeg: -48, scale: 0.7};
    return drawView(
      {x: 230, y: 128, scale: 2.1},
      ROOM,
      drawPlumbing({handleDeg}),
      drawHousing({x: 480, y: 172}),
      drawHand(hand, gloveColor),
    );
  },

  releasePressure: (progress, gloveColor) =>
    drawView(
      {x: 540, y: 150, scale: 1.65},
      ROOM,
      drawPlumbing({needleDeg: interpolate(progress, 40, -110), buttonOffset: interpolate(progress * 3, 0, 10)}),
      drawHousing({x: 480, y: 172}),
      drawDrops({x: 388, y: 170, rotationDeg: 24}, progress, 170),
      drawHand({x: 566, y: interpolate(progress * 3, 66, 76), rotationDeg: -72, scale: 0.85}, gloveColor, 'point'),
    ),

  unscrewHousing(progress, gloveColor) {
    const swing = oscillate(progress, 2);
    return drawView(
      {x: 530, y: 310, scale: 1.2},
      ROOM,
      drawPlumbing({}),
      drawHousing({x: 480, y: 172}, swing * 7),
      drawBucket({x: 480, y: 408}),
      drawWrench({x: 480, y: 250, rotationDeg: swing * 3}),
      drawHand({x: 716, y: 268 + swing * 12, rotationDeg: -14}, gloveColor),
      drawHand({x: 372, y: 330, rotationDeg: 50, scale: 0.9}, gloveColor, 'open'),
    );
  },

  removeCartridge(progress, gloveColor) {
    const cartridge = {x: interpolate(progress, 800, 900), y: interpolate(progress, 150, 190), scale: 1.1};
    return drawView(
      {x: 840, y: 340, scale: 1.25},
      ROOM,
      drawPlumbing({}),
      drawEllipse(620, 502, 80, 10, SHADOW),
      drawHousing({x: 620, y: 302}),
      drawCartridge({...cartridge, rotationDeg: -14}, USED_CARTRIDGE),
      drawDrops({x: cartridge.x + 20, y: cartridge.y + 200}, progress, 80, USED_CARTRIDGE),
      drawGroup({x: 950, y: 372, scale: 0.85}, TRASH_BIN),
      drawHand({x: cartridge.x + 70, y: cartridge.y + 56, rotationDeg: -92}, gloveColor),
    );
  },

  insertCartridge(progress, gloveColor) {
    const cartridgeY = interpolate(progress, 200, 270);
    return drawView(
      {x: 90, y: 365, scale: 1.45},
      ROOM,
      drawGroup({x: -110, y: 320}, CARTRIDGE_BOX),
      drawCartridge({x: 130, y: cartridgeY}, CLEAN_CARTRIDGE),
      drawHousing({x: 130, y: 400}),
      drawSparkle({x: 44, y: 250, scale: 0.9 + 0.2 * oscillate(progress, 3)}),
      drawSparkle({x: 20, y: 300, scale: 0.5}),
      drawHand({x: 192, y: cartridgeY + 50, rotationDeg: -76, scale: 0.9}, gloveColor),
    );
  },

  openValve(progress, gloveColor) {
    const handleDeg = interpolate(progress, 0, 90);
    return drawView(
      {x: 450, y: 200, scale: 1.2},
      ROOM,
      drawPlumbing({handleDeg, needleDeg: interpolate(progress, -110, 40)}),
      drawSeries(5, (index) => drawRect(580 + ((index * 60 + progress * 600) % 300), 126, 30, 8, WATER, 4)),
      drawHousing({x: 480, y: 172}),
      drawSparkle({x: 600, y: 250, scale: 1.1 + 0.2 * oscillate(progress, 3)}),
      drawSparkle({x: 640, y: 306, scale: 0.7}),
      drawHand({x: 184 + handleDeg * 0.9, y: 84 + handleDeg * 0.8, rotationDeg: 32, scale: 0.85}, gloveColor),
    );
  },
};

export function drawWall(progress) {
  return drawView(
    {x: 480 + 5 * oscillate(progress, 1), y: 270, scale: 1},
    drawRect(-400, -300, 1900, 1200, '#E6DCC8'),
    drawRect(-400, 470, 1900, 30, '#F7F3EA'),
    drawRect(-400, 500, 1900, 300, '#9C7B57'),
    drawRect(690, 210, 64, 96, '#F7F3EA', 8),
    drawRect(712, 236, 20, 44, '#CFC5B0', 4),
  );
}
