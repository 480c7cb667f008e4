import {randomUUID} from 'node:crypto';
import {open, unlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Readable} from 'node:stream';

const BLOCK_SIZE_BYTES = 64 * 1024;

// Unlike `file.createReadStream`, this leaves the file open when its reader fails, so that it can be read again.
async function* readBlocks(file, sizeBytes) {
  let position = 0;
  while (position < sizeBytes) {
    const {buffer, bytesRead} = await file.read({buffer: Buffer.allocUnsafe(BLOCK_SIZE_BYTES), position});
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

/**
 * Copies `source` to a temporary file, then calls `action` with `{sizeBytes, createReadStream}`. The file has no name,
 * so a killed process leaves nothing behind.
 */
export async function withSpoolFile(source, action) {
  const path = join(tmpdir(), `stepwright-spool-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await file.writeFile(source);
    const {size: sizeBytes} = await file.stat();
    return await action({
      sizeBytes,
      createReadStream: () => Readable.from(readBlocks(file, sizeBytes), {objectMode: false}),
    });
  } finally {
    await file.close();
  }
}
