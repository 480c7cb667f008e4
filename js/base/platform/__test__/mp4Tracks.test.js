import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {listTrackTypes} from '../mp4Tracks';

const SAMPLE_PATH = join(__dirname, '../../../../dev/samples/flat-tire.mp4');
const directory = mkdtempSync(join(tmpdir(), 'stepwright-tracks-'));

afterAll(() => rmSync(directory, {recursive: true}));

const listTypes = (bytes) => listTrackTypes(async (start, end) => bytes.subarray(start, end), bytes.length);

test.each([
  ['an MP4 with its index last', 'last.mp4', [], ['vide', 'soun']],
  ['a fragmented QuickTime file', 'fragments.mov', ['-movflags', 'frag_keyframe'], ['vide', 'soun']],
  ['a silent MP4', 'silent.mp4', ['-an', '-movflags', 'faststart'], ['vide']],
])('lists the tracks of %s', async (_description, fileName, options, expectedTypes) => {
  const path = join(directory, fileName);
  execFileSync('ffmpeg', ['-v', 'error', '-i', SAMPLE_PATH, '-t', '2', '-c', 'copy', ...options, path]);

  expect(await listTypes(readFileSync(path))).toEqual(expectedTypes);
});

test('skips a box with a 64-bit size, as iOS writes for its media data', async () => {
  const largeBox = Buffer.from('000000016d6461740000000000000014ffffffff', 'hex');

  expect(await listTypes(Buffer.concat([largeBox, readFileSync(SAMPLE_PATH)]))).toEqual(['vide', 'soun']);
});

test('finds no track in bytes that are not a video', async () => {
  expect(await listTypes(Buffer.alloc(100))).toEqual([]);
});
