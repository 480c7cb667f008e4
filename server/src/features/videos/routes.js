import {extname} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {Router} from 'express';
import {FRAME_DIRECTORY, THUMBNAIL_FILE, VIDEO_FILE} from '../../analysis/files.js';
import {ApiError, requireFound} from '../../base/errors.js';
import {getAssetKey} from '../../base/storage/keys.js';
import {drawAnnotation, parseAnnotatedFile} from './annotations.js';
import {formatWebVtt, listVisibleCaptions} from './captions.js';
import {CAPTIONS_FILE, hasMediaAccess} from './mediaUrls.js';
import {findTranscript, hasConversionStatus} from './videos.js';

const FRAME_FILE_PATTERN = new RegExp(`^${FRAME_DIRECTORY}/\\d{8}\\.jpg$`);
const UNSATISFIABLE_RANGE = -1;

/** The original upload, which can hold location metadata, and the analyzers' data are never served. */
function isServedFile(fileName) {
  return [VIDEO_FILE, THUMBNAIL_FILE, CAPTIONS_FILE].includes(fileName) || FRAME_FILE_PATTERN.test(fileName);
}

/** The single byte range that the request asks for. Several ranges or a malformed header get the whole file. */
function getRequestedRange(request, response, sizeBytes) {
  const ranges = request.range(sizeBytes, {combine: true});
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `Range is outside the file's ${sizeBytes} bytes`);
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

async function sendStoredFile(storage, key, request, response) {
  const sizeBytes = requireFound(await storage.getSize(key), 'media file');
  // A link can be revoked, so a cache must ask before each use.
  response.set({'Cache-Control': 'private, no-cache', ETag: `"${sizeBytes}"`});
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  const range = getRequestedRange(request, response, sizeBytes);
  const content = request.method === 'HEAD' ? [] : await storage.read(key, range);
  response.type(extname(key)).set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : sizeBytes,
  });
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  await pipeline(content, response);
}

async function sendAnnotatedFrame(storage, key, annotation, request, response) {
  const sizeBytes = requireFound(await storage.getSize(key), 'media file');
  response.set({'Cache-Control': 'private, no-cache', ETag: `"${sizeBytes}"`});
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  response.type('jpg').send(await drawAnnotation(await buffer(await storage.read(key)), annotation));
}

export function createMediaRouter(dependencies) {
  const {knex, storage} = dependencies;
  const router = Router();

  router.get('/media/:videoId/*path', async (request, response) => {
    const {videoId} = request.params;
    const {storedFile: fileName, annotation} = parseAnnotatedFile(request.params.path.join('/'));
    const captionsRevision = fileName === CAPTIONS_FILE ? Number(request.query.revision) : undefined;
    requireFound(
      isServedFile(fileName) && (await hasMediaAccess(dependencies, videoId, request.query.access, captionsRevision)),
      'media file',
    );
    // The signature is the credential, so other origins may embed the file.
    response.set({'Cross-Origin-Resource-Policy': 'cross-origin', 'X-Robots-Tag': 'noindex'});
    if (fileName === VIDEO_FILE && (await hasConversionStatus(knex, videoId, 'pending'))) {
      throw new ApiError('video_converting', `video ${videoId} has conversionStatus "pending"`);
    }
    if (fileName === CAPTIONS_FILE) {
      const transcript = requireFound(await findTranscript(knex, videoId, captionsRevision), 'media file');
      response
        .type('vtt')
        .set('Cache-Control', 'no-store')
        .send(formatWebVtt(listVisibleCaptions(transcript)));
    } else if (annotation) {
      await sendAnnotatedFrame(storage, getAssetKey(videoId, fileName), annotation, request, response);
    } else {
      await sendStoredFile(storage, getAssetKey(videoId, fileName), request, response);
    }
  });

  return router;
}
