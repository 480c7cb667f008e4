const HEADER_BYTES = 16;
// A `hdlr` box holds its version, flags and component type, and then the track's type.
const HANDLER_TYPE_OFFSET = 8;
const HANDLER_PATH = ['moov', 'trak', 'mdia', 'hdlr'];

const readType = (bytes, offset) => String.fromCharCode(...bytes.subarray(offset, offset + 4));

/** Returns the type of the box at `start`, and the range of its content. `limit` is the end of its parent. */
async function readBox(readRange, start, limit) {
  const header = await readRange(start, Math.min(start + HEADER_BYTES, limit));
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const size = view.getUint32(0);
  const type = readType(header, 4);
  // A size of 1 means that a 64-bit size follows; 0, that the box runs to the end.
  const [headerBytes, boxBytes] = size === 1 ? [16, view.getUint32(8) * 2 ** 32 + view.getUint32(12)] : [8, size];
  return {type, start: start + headerBytes, end: boxBytes < headerBytes ? limit : Math.min(start + boxBytes, limit)};
}

/** Returns the boxes at `path` below `parent`. */
async function findBoxes(readRange, parent, [type, ...remainingPath]) {
  const boxes = [];
  for (let position = parent.start; position + 8 <= parent.end;) {
    const box = await readBox(readRange, position, parent.end);
    if (box.type === type) {
      boxes.push(...(remainingPath.length > 0 ? await findBoxes(readRange, box, remainingPath) : [box]));
      // A file has one `moov`, which can be followed by thousands of fragments.
      if (type === 'moov') {
        break;
      }
    }
    position = box.end;
  }
  return boxes;
}

/**
 * Lists the tracks of an MP4 or QuickTime file by type, such as `vide` and `soun`, reading only box headers.
 * `readRange(start, end)` resolves with the file's bytes as a Uint8Array.
 */
export async function listTrackTypes(readRange, sizeBytes) {
  const handlers = await findBoxes(readRange, {start: 0, end: sizeBytes}, HANDLER_PATH);
  const readHandlerType = async ({start}) =>
    readType(await readRange(start, start + HANDLER_TYPE_OFFSET + 4), HANDLER_TYPE_OFFSET);
  return Promise.all(handlers.map(readHandlerType));
}
