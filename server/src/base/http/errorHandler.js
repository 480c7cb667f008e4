import {finished} from 'node:stream/promises';
import {isForeignKeyViolation} from '../database/errors.js';
import {ApiError} from '../errors.js';
import {isStorageFull} from '../storage/errors.js';
import {isTransientError} from '../transientErrors.js';

const DEFAULT_RETRY_AFTER_SEC = 5;

// For the errors that Express, the body parser and the OpenAPI validator raise.
const CODES_BY_STATUS = {
  400: 'invalid_request',
  401: 'unauthenticated',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status in CODES_BY_STATUS) {
    return new ApiError(CODES_BY_STATUS[error.status], error.message);
  }
  if (isStorageFull(error)) {
    return new ApiError('storage_full', 'media storage is full');
  }
  if (isTransientError(error)) {
    return new ApiError('service_unavailable', 'database or storage is unavailable');
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'a referenced resource was deleted during the request');
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function handleUnknownRoute() {
  throw new ApiError('not_found', 'route does not exist');
}

/**
 * Some clients and proxies read the response only after sending the whole body. A connection that closes with the
 * response would be reset under them, so there the response waits for the body's end.
 */
async function discardBody(request, response) {
  request.resume();
  if (!response.shouldKeepAlive) {
    await finished(request).catch(() => {});
  }
}

export async function handleError(error, request, response, _next) {
  if (request.socket.destroyed) {
    return;
  }
  const {status, code, message, details} = toApiError(error);
  if (status >= 500) {
    // pino-http logs this error with the request.
    response.err = error;
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (status === 429 || status === 503) {
    response.set('Retry-After', String(details.retryAfterSec ?? DEFAULT_RETRY_AFTER_SEC));
  }
  await discardBody(request, response);
  response
    .status(status)
    .set('Cache-Control', 'no-store')
    .type('json')
    .json({code, message, ...details});
}
