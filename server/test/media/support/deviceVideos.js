// Videos of 6 s in the formats that phones and browsers record.
import fs from 'node:fs/promises';
import {createSource, renderFile} from './videos.js';

export const HEVC_ARGUMENTS = ['-c:v', 'libx265', '-preset', 'ultrafast', '-x265-params', 'log-level=error'];

/** Returns the bytes of a 320x180 video that is white on the left, with the display matrix of a phone held upright. */
export async function renderPortraitBytes(codecArguments) {
  const source = createSource('color=black:size=320x180:rate=5:duration=6,drawbox=w=160:h=180:color=white:t=fill');
  const bytes = await fs.readFile(await renderFile([...source, ...codecArguments]));
  // ffmpeg 5 and 7 have no option in common that writes a rotation, so the track header's matrix is set directly.
  const matrixOffset = bytes.lastIndexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) => bytes.writeInt32BE(value * 2 ** 16, matrixOffset + 4 * index));
  return bytes;
}

/** Renders 320x180 of 10-bit HEVC that shows the SDR color `color` in BT.2020 with the HDR curve `transfer`. */
export function renderHdrVideo({color, transfer}) {
  const toHdr = `zscale=tin=bt709:pin=bt709:min=170m:t=${transfer}:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le`;
  return renderFile([
    ...createSource(`color=${color}:size=320x180:rate=2:duration=6,${toHdr}`),
    ...[...HEVC_ARGUMENTS, '-color_trc', transfer, '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'],
  ]);
}

/** Renders a 320x180 WebM as MediaRecorder writes it: with no duration and no index. */
export function renderBrowserWebm() {
  const sources = ['testsrc2=size=320x180:rate=10:duration=6', 'sine=duration=6'].flatMap(createSource);
  return renderFile([...sources, '-c:v', 'libvpx', '-deadline', 'realtime', '-c:a', 'libopus', '-live', '1'], 'webm');
}
