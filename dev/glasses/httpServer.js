import {fromByteArray} from 'base64-js';
import {loadCaptures} from './captures';

const TOTAL_SPACE_BYTES = 26e9;
const RESERVED_SPACE_BYTES = 4.3e9;
const FREE_SPACE_BYTES = 21.4e9;
// Far below the device's 16 MiB, so that a small sample needs several range requests.
const SEGMENT_BYTES = 50_000;
const DEFAULT_MANIFEST_LIMIT = 50;

const createSuccess = (data) => ({status: 200, body: {status: 'success', data}});
const createFailure = (status, message) => ({status, body: {status: 'error', message}});

function describeCapture({captureId, requestId, isVideo, timestamp, name, bytes, etag}) {
  return {
    capture_id: captureId,
    request_id: requestId,
    type: isVideo ? 'video' : 'photo',
    timestamp,
    total_size: bytes.length,
    files: [{name, size: bytes.length, modified: timestamp, role: 'primary', etag}],
  };
}

function describeWithThumbnail(capture) {
  // Android's default Base64 encoder ends every line of 76 characters.
  const thumbnail_data = fromByteArray(capture.thumbnail).replace(/.{1,76}/g, '$&\n');
  return {...describeCapture(capture), duration: capture.durationMs, thumbnail_data};
}

function serveManifest(captures, {capture_id, cursor, limit = DEFAULT_MANIFEST_LIMIT}) {
  const getCursor = ({timestamp, captureId}) => `${timestamp}:${captureId}`;
  const matches = captures.filter(({captureId}) => !capture_id || captureId === capture_id).reverse();
  const startIndex = matches.findIndex((capture) => getCursor(capture) === cursor) + 1;
  const page = matches.slice(startIndex, startIndex + Number(limit));
  const has_more = startIndex + page.length < matches.length;
  return createSuccess({
    captures: page.map(describeCapture),
    has_more,
    next_cursor: has_more ? getCursor(page.at(-1)) : null,
  });
}

function serveSync(captures, {client_id, last_sync_time = 0, include_thumbnails}) {
  const changedCaptures = captures.filter(({timestamp}) => timestamp > Number(last_sync_time));
  return client_id
    ? createSuccess({captures: changedCaptures.map(include_thumbnails ? describeWithThumbnail : describeCapture)})
    : createFailure(400, 'client_id is required');
}

function serveRange({bytes, etag}, headers) {
  if (!headers.Range || (headers['If-Range'] ?? etag) !== etag) {
    return {status: 200, body: bytes, offset: 0, totalBytes: bytes.length};
  }
  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(headers.Range) ?? [];
  const offset = Number(first);
  if (!(offset < bytes.length)) {
    return createFailure(416, 'Invalid range');
  }
  const body = bytes.slice(offset, last ? Number(last) + 1 : bytes.length);
  return {status: 206, body, offset, totalBytes: bytes.length};
}

/** The routes of the glasses' HTTP API that the app uses. Returns `handleRequest({method, path, query, headers, body})`. */
export function createHttpServer({device, samples}) {
  const {getState, setState} = device;

  function deleteCapture(file, index) {
    const {captures, hasDeleteFault} = getState();
    const capture = captures.find(({captureId}) => captureId === file.split('/')[0]);
    if (!capture || (hasDeleteFault && index === 0)) {
      return {file, success: false, message: capture ? 'Failed to move capture' : 'Capture was not found'};
    }
    setState({captures: captures.map((other) => (other === capture ? {...other, isTrashed: true} : other))});
    return {file, success: true, recoverable: true, already_trashed: Boolean(capture.isTrashed)};
  }

  const routes = {
    'GET /api/health': () => ({status: 200, body: {status: 'healthy', timestamp: Date.now()}}),
    'GET /api/status': () =>
      createSuccess({
        total_space: TOTAL_SPACE_BYTES,
        available_space: getState().isStorageFull ? RESERVED_SPACE_BYTES : FREE_SPACE_BYTES,
      }),
    'GET /api/v3/capabilities': () =>
      createSuccess({api_version: 3, range_downloads: true, etag: true, recommended_segment_bytes: SEGMENT_BYTES}),
    'GET /api/v3/manifest': ({query}, captures) => serveManifest(captures, query),
    'GET /api/sync': ({query}, captures) => serveSync(captures, query),
    'GET /api/download': ({query, headers}, captures) => {
      const capture = captures.find(({name}) => name === query.file);
      if (query.file.split('/')[0] === getState().activeRecording?.captureId) {
        return createFailure(403, 'Capture is being recorded');
      }
      return capture ? serveRange(capture, headers) : createFailure(404, 'File not found');
    },
    'POST /api/delete-files': ({body}) =>
      body.files?.length > 0
        ? createSuccess({results: body.files.map(deleteCapture)})
        : createFailure(400, 'files must be a non-empty array'),
  };

  return async function handleRequest(request) {
    const route = routes[`${request.method} ${request.path}`];
    if (!route || (request.path.startsWith('/api/v3/') && !getState().hasV3Routes)) {
      return createFailure(404, 'Not found');
    }
    return route(request, await loadCaptures(getState().captures, samples));
  };
}
