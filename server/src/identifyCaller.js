import {isUploadToken} from './features/videos/uploads/uploadTokens.js';
import {resumeSession} from './features/accounts/auth/sessions.js';

/**
 * Middleware that sets `request.user` and `request.session` for a valid session token, or `request.uploadToken`.
 * It refuses nothing: the `security` of each operation in openapi.yaml does.
 */
export function identifyCaller({knex}) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token && isUploadToken(token)) {
      request.uploadToken = token;
    } else if (token) {
      Object.assign(request, await resumeSession(knex, token));
    }
    next();
  };
}
