import {fileURLToPath} from 'node:url';
import express from 'express';
import {middleware as createOpenApiValidator} from 'express-openapi-validator';
import {ApiError} from '../errors.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

/** PostgreSQL cannot store NUL, and would store a lone surrogate as U+FFFD. */
function rejectInvalidText(name, value) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new ApiError('invalid_request', `"${name}" contains NUL or a lone surrogate`);
  }
  return value;
}

function rejectInvalidQueryText(request, response, next) {
  Object.entries(request.query).forEach(([name, value]) => rejectInvalidText(name, value));
  next();
}

/** Parses the body, then checks credentials, parameters and body against openapi.yaml. Follows `identifyCaller`. */
export function createRequestValidation({validateResponses}) {
  return [
    express.json({limit: '1mb', reviver: rejectInvalidText}),
    rejectInvalidQueryText,
    createOpenApiValidator({
      apiSpec: OPENAPI_PATH,
      fileUploader: false,
      validateResponses,
      validateSecurity: {
        handlers: {
          sessionToken: (request) => Boolean(request.user),
          // The upload routes check the token itself, because a revoked one is 404 rather than 401.
          uploadToken: (request) => Boolean(request.uploadToken),
        },
      },
    }),
  ];
}
