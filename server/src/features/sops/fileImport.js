// Makes an SOP of a video file on the server's own disk, through the same steps as an upload from the app.
import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {lstat, readFile} from 'node:fs/promises';
import {parse} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {ApiError} from '../../base/errors.js';
import {assertAcceptable, probeMedia} from '../../base/media/probe.js';
import {appendBytes} from '../videos/uploads/chunks.js';
import {createUpload, requireAllowedSize} from '../videos/uploads/uploads.js';
import {createSop} from './sops.js';

const TITLE_LENGTH = {min: 3, max: 80};

/** "change_the-filter.mp4" gives "Change the filter". A hyphen stays in a name that has spaces, and before a digit. */
export function createTitle(path) {
  const name = parse(path).name.normalize('NFC').replaceAll('_', ' ');
  const words = (name.includes(' ') ? name : name.replace(/-(?!\d)/g, ' ')).replace(/\s+/g, ' ').trim();
  const [first, ...others] = [...(words.length < TITLE_LENGTH.min ? `Video ${words}` : words)];
  return [...(first.toUpperCase() + others.join(''))].slice(0, TITLE_LENGTH.max).join('').trim();
}

/** A version 8 UUID of the file's content, so that a workspace gets one SOP of it whatever its name. */
async function deriveId(workspaceId, path) {
  const hash = createHash('sha256').update(workspaceId);
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex').replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** A symbolic link could publish a file from outside the directory, and reading a named pipe never ends. */
async function statRegularFile(path) {
  const stats = await lstat(path);
  if (!stats.isFile()) {
    throw new ApiError('invalid_request', `${parse(path).base} is a link or special file, not a regular file`);
  }
  return stats;
}

async function readOutline(path) {
  await statRegularFile(path);
  const bytes = await readFile(path);
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new ApiError('invalid_request', `${parse(path).base} is not UTF-8 text; save it with that encoding`);
  }
}

/**
 * Continues where an earlier call for the same content stopped. Throws an `ApiError` or `AnalysisError` for a refused
 * file. The SOP's job is enqueued, and not awaited.
 * @param {{videoPath: string, outlinePath?: string}} paths
 * @returns {Promise<'imported'|'skipped'>}
 */
export async function importVideoFile(dependencies, member, {videoPath, outlinePath}) {
  const {knex} = dependencies;
  const {size: sizeBytes} = await statRegularFile(videoPath);
  requireAllowedSize(sizeBytes);
  const id = await deriveId(member.workspaceId, videoPath);
  const sop = await knex('sops').where({id}).first('status', 'errorCode');
  if (sop && sop.status !== 'uploading' && sop.errorCode !== 'upload_expired') {
    return 'skipped';
  }
  assertAcceptable(await probeMedia(videoPath));
  const outline = outlinePath && (await readOutline(outlinePath));
  await createSop(knex, member, {id, title: createTitle(videoPath), outline});
  const upload = await createUpload(knex, {id, kind: 'sop', parentId: id, sizeBytes});
  const offset = upload.receivedBytes;
  await appendBytes(dependencies, upload, {
    offset,
    source: createReadStream(videoPath, {start: offset}),
    senderId: member.userId,
  });
  return 'imported';
}
