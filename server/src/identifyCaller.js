import {isUploadToken} from './features/videos/uploads/uploadTokens.js';
import {resumeSession} from './features/accounts/auth/sessions.js';
import {createUserActor} from './features/workspaces/actors.js';

/**
 * Middleware that sets `request.actor`, and for a valid session token `request.user` and `request.session`.
 * It refuses nothing: the `security` of each operation in openapi.yaml does.
 */
export function identifyCaller({knex}) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const uploadToken = token && isUploadToken(token) ? token : undefined;
    if (token && !uploadToken) {
      Object.assign(request, await resumeSession(knex, token));
    }
    request.actor = request.user
      ? createUserActor(request.user, request.get('Workspace-Id'))
      : {memberships: [], uploadToken};
    next();
  };
}
