// An editor that trims without encoding leaves the cut packets in the file, and hides them with an edit list.
import fs from 'node:fs/promises';
import {createSource, H264_ARGUMENTS, renderFile} from './videos.js';

/** 12 s with one keyframe: red and loud while `cutExpression` holds, and otherwise blue and silent. */
function renderFootage(cutExpression) {
  return renderFile([
    ...createSource(`color=blue:size=64x64:rate=10:duration=12,drawbox=color=red:t=fill:enable='${cutExpression}'`),
    ...createSource(`aevalsrc='sin(2000*t)*${cutExpression}':duration=12`),
    ...H264_ARGUMENTS,
    ...['-g', '1000', '-sc_threshold', '0'],
  ]);
}

export async function renderTrimmedStart() {
  return fs.readFile(await renderFile(['-ss', '4', '-i', await renderFootage('lt(t,3.9)'), '-c', 'copy']));
}

export async function renderTrimmedEnd() {
  const bytes = await fs.readFile(await renderFootage('gt(t,8.1)'));
  // ffmpeg cannot write such an edit, so the duration of each track's edit is set directly, in milliseconds.
  for (const offset of [bytes.indexOf('elst'), bytes.lastIndexOf('elst')]) {
    bytes.writeUInt32BE(8000, offset + 12);
  }
  return bytes;
}
