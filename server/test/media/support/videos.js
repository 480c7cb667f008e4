import {execFile} from 'node:child_process';
import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const CACHE_DIRECTORY = path.join(os.tmpdir(), `stepwright-test-videos-${os.userInfo().username}`);
const PICTURE_SOURCES = ['testsrc2', 'smptebars', 'rgbtestsrc', 'testsrc', 'yuvtestsrc', 'smptehdbars'];
const DEFAULT_SCENE_SEC = 6;

export const H264_ARGUMENTS = ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];

export const NARRATED_SCENES = [
  {narration: 'First, turn off the water and open the cabinet door.'},
  {narration: 'Next, remove the old filter with a wrench.'},
  {narration: 'Finally, install the new filter and close the door.'},
];

/** Returns the path of the file that ffmpeg writes with `ffmpegArguments`. Files are cached: do not change them. */
export async function renderFile(ffmpegArguments, extension = 'mp4') {
  const hash = createHash('sha256').update(JSON.stringify(ffmpegArguments)).digest('hex').slice(0, 20);
  const filePath = path.join(CACHE_DIRECTORY, `${hash}.${extension}`);
  if (!existsSync(filePath)) {
    await fs.mkdir(CACHE_DIRECTORY, {recursive: true});
    const partialPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.${extension}`);
    await promisify(execFile)('ffmpeg', ['-nostdin', '-v', 'error', ...ffmpegArguments, partialPath]);
    await fs.rename(partialPath, filePath);
  }
  return filePath;
}

/** Returns the ffmpeg arguments of a generated input. */
export function createSource(filterGraph) {
  return ['-f', 'lavfi', '-i', filterGraph];
}

/** Returns the filter graph that speaks `text`. */
export function createSpeechFilter(text, voice = 'slt') {
  return `flite=text='${text.replace(/['":\\]/g, '')}':voice=${voice}`;
}

/**
 * Renders a 320x180 H.264 video with one test pattern for each scene. It has audio only if a scene has narration.
 * @param {{scenes: {narration?: string, durationSec?: number, picture?: number}[], voice?: 'slt' | 'rms'}} options
 */
export function renderVideo({scenes, voice}) {
  const hasAudio = scenes.some((scene) => scene.narration);
  const filters = scenes.flatMap(({narration, durationSec = DEFAULT_SCENE_SEC, picture}, index) => {
    const pictureSource = PICTURE_SOURCES[(picture ?? index) % PICTURE_SOURCES.length];
    const audioSource = narration ? createSpeechFilter(narration, voice) : 'anullsrc=r=16000:cl=mono';
    return [
      `${pictureSource}=size=320x180:rate=10:duration=${durationSec},format=yuv420p[v${index}]`,
      ...(hasAudio ? [`${audioSource},adelay=500,apad,atrim=duration=${durationSec}[a${index}]`] : []),
    ];
  });
  const labels = scenes.map((_, index) => (hasAudio ? `[v${index}][a${index}]` : `[v${index}]`)).join('');
  const filterGraph = [...filters, `${labels}concat=n=${scenes.length}:a=${Number(hasAudio)}`].join(';');
  return renderFile(['-filter_complex', filterGraph, ...H264_ARGUMENTS, '-g', '10', '-movflags', '+faststart']);
}

export function renderSilentVideo(durationSec = DEFAULT_SCENE_SEC) {
  return renderVideo({scenes: [{durationSec}]});
}
