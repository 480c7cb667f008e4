import sharp from 'sharp';
import {HEIGHT, WIDTH, drawGroup} from './shapes.mjs';

/** Rasterizes `segment` of `video` at `progress` (0 to 1). Returns a sharp pipeline. */
export function renderFrame(video, segment, progress) {
  const {scale, offsetX, offsetY, rotationDeg} = video.framing;
  const scene = drawGroup(
    {x: WIDTH / 2 + offsetX, y: HEIGHT / 2 + offsetY, scale, rotationDeg},
    drawGroup({x: -WIDTH / 2, y: -HEIGHT / 2}, segment.drawScene(progress, video.gloveColor)),
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${scene}</svg>`),
  );
}
