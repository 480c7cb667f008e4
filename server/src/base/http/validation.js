import {fileURLToPath} from 'node:url';
import express from 'express';
import {middleware as createOpenApiValidator} from 'express-openapi-validator';
import {ApiError} from '../errors.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../../../openapi.yaml', import.meta.url));

const isImportPreview = (request) => request.path === '/trainee-imports/preview';

/** PostgreSQL cannot store NUL, and would store a lone surrogate as U+FFFD. */
function rejectInvalidText(request, response, next) {
  // Iterative, because the nesting of the body has not been validated yet.
  const pendingEntries = Object.entries({
    query: request.query,
    body: Buffer.isBuffer(request.body) ? {} : request.body,
  });
  while (pendingEntries.length > 0) {
    const [name, value] = pendingEntries.pop();
    if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
      throw new ApiError('invalid_request', `"${name}" contains NUL or a lone surrogate`);
    }
    if (typeof value === 'object' && value !== null) {
      Object.entries(value).forEach((entry) => pendingEntries.push(entry));
    }
  }
  next();
}

/** axios labels a POST without a body as a form, which the validator would refuse. */
function ignoreEmptyForm(request, response, next) {
  if (request.get('Content-Length') === '0' && request.is('urlencoded')) {
    delete request.headers['content-type'];
  }
  next();
}

/** A chunk or a list is bytes whatever its Content-Type: fetch sends none, curl that of a form, a browser the file's. */
function labelBodyAsBytes(request, response, next) {
  if ((request.method === 'PUT' && request.path.startsWith('/uploads/')) || isImportPreview(request)) {
    request.headers['content-type'] = 'application/octet-stream';
  }
  next();
}

/** Parses the body, then checks credentials, parameters and body against openapi.yaml. Follows `identifyCaller`. */
export function createRequestValidation({validateResponses}) {
  return [
    ignoreEmptyForm,
    labelBodyAsBytes,
    express.raw({type: isImportPreview, limit: '1mb'}),
    express.json({limit: '1mb'}),
    rejectInvalidText,
    createOpenApiValidator({
      apiSpec: OPENAPI_PATH,
      fileUploader: false,
      // The default mode accepts a date such as February 31.
      ajvFormats: {mode: 'full'},
      validateResponses,
      validateSecurity: {
        handlers: {
          sessionToken: (request) => Boolean(request.user),
          // The upload routes check the token itself, because a revoked one is 404 rather than 401.
          uploadToken: (request) => Boolean(request.actor.uploadToken),
        },
      },
    }),
  ];
}
