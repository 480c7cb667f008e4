const SIGNATURE = 0x56494445;
const HEADER_BYTES = 12;

/** Returns bytes that the memory platform treats as a video: a header with the duration, then a repeating pattern. */
export function createVideoBytes({durationSec, sizeBytes = 1024}) {
  const bytes = new Uint8Array(sizeBytes);
  for (let index = HEADER_BYTES; index < sizeBytes; index += 1) {
    bytes[index] = index % 251;
  }
  const view = new DataView(bytes.buffer);
  view.setUint32(0, SIGNATURE);
  view.setFloat64(4, durationSec);
  return bytes;
}

export function readDurationSec(bytes) {
  const view = bytes?.length >= HEADER_BYTES ? new DataView(bytes.buffer, bytes.byteOffset) : null;
  if (view?.getUint32(0) !== SIGNATURE) {
    throw new Error('bytes contain no video track');
  }
  return view.getFloat64(4);
}
