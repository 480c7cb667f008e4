import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer as readBuffer, text as readText} from 'node:stream/consumers';
import {test} from 'node:test';

const createKey = () => `contract/${randomUUID()}/file.bin`;

const LARGE_SIZE_BYTES = 5_000_001;

async function* yieldThenFail(buffer) {
  yield buffer;
  throw new Error('source failed');
}

/** Defines the tests that every `Storage` implementation must pass. */
export function defineStorageContract(getStorage) {
  const write = (key, text) => getStorage().write(key, [Buffer.from(text)]);
  const read = async (key, range) => readText(await getStorage().read(key, range));

  test('reads what was written', async () => {
    const key = createKey();

    await getStorage().write(key, [Buffer.from('ab'), Buffer.from('cd')]);

    assert.equal(await read(key), 'abcd');
    assert.equal(await getStorage().getSize(key), 4);
  });

  test('reads a large file that was written', async () => {
    const key = createKey();
    const content = randomBytes(LARGE_SIZE_BYTES);

    await getStorage().write(key, [content.subarray(0, 1000), content.subarray(1000)]);

    assert.ok(content.equals(await readBuffer(await getStorage().read(key))));
  });

  test('stores an empty file', async () => {
    const key = createKey();

    await getStorage().write(key, []);

    assert.equal(await getStorage().getSize(key), 0);
  });

  test('stores nothing of a large source that fails', async () => {
    const key = createKey();

    await assert.rejects(getStorage().write(key, yieldThenFail(Buffer.alloc(LARGE_SIZE_BYTES))), /source failed/);

    assert.equal(await getStorage().getSize(key), null);
  });

  test('reads a range with an inclusive end', async () => {
    const key = createKey();
    await write(key, 'abcdef');

    assert.equal(await read(key, {start: 1, end: 3}), 'bcd');
  });

  test('replaces the content of a key', async () => {
    const key = createKey();
    await write(key, 'first');

    await write(key, 'new');

    assert.equal(await read(key), 'new');
  });

  test("rejects with the source's error and keeps the previous content", async () => {
    const key = createKey();
    await write(key, 'first');

    await assert.rejects(getStorage().write(key, yieldThenFail(Buffer.from('partial'))), /source failed/);

    assert.equal(await read(key), 'first');
  });

  test('has no size and no content for a missing key', async () => {
    assert.equal(await getStorage().getSize(createKey()), null);
    await assert.rejects(getStorage().read(createKey()));
  });

  test('deletes a key, also twice', async () => {
    const key = createKey();
    await write(key, 'text');

    await getStorage().delete(key);
    await getStorage().delete(key);

    assert.equal(await getStorage().getSize(key), null);
  });

  test('deletes the keys under a prefix, and not those that only start alike', async () => {
    const prefix = `contract/${randomUUID()}`;
    const keys = [`${prefix}/a.bin`, `${prefix}/frames/b.bin`, `${prefix}-other/c.bin`];
    await Promise.all(keys.map((key) => write(key, 'text')));

    await getStorage().deletePrefix(prefix);

    assert.deepEqual(await Promise.all(keys.map((key) => getStorage().getSize(key))), [null, null, 4]);
  });

  test('lists the keys under a prefix with their sizes', async () => {
    const prefix = `contract/${randomUUID()}`;
    await Promise.all(
      [`${prefix}/a.bin`, `${prefix}/frames/b.bin`, `${prefix}-other/c.bin`].map((key) => write(key, 'text')),
    );

    const files = await Readable.from(getStorage().list(prefix)).toArray();

    assert.deepEqual(files, [
      {key: `${prefix}/a.bin`, sizeBytes: 4},
      {key: `${prefix}/frames/b.bin`, sizeBytes: 4},
    ]);
  });

  test('deletes a prefix that has no keys', async () => {
    await assert.doesNotReject(getStorage().deletePrefix(`contract/${randomUUID()}`));
  });

  for (const key of ['', '..', 'a/../b', '/a']) {
    test(`refuses the key "${key}"`, async () => {
      await assert.rejects(getStorage().getSize(key), /storage key/);
      await assert.rejects(getStorage().deletePrefix(key), /storage key/);
    });
  }
}
