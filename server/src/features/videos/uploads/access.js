import {authorize, createRefusal} from '../../workspaces/authorization.js';
import {createUploadToken} from './uploadTokens.js';

/** The `kind` and `parentId` of an `uploads` row. */
export function getParentKey({sopId, attemptId}) {
  return sopId ? {kind: 'sop', parentId: sopId} : {kind: 'attempt', parentId: attemptId};
}

/** The fields that the rule `uploadAttempt` reads. An attempt's upload is the trainee's, and no member's. */
async function findAttemptToUpload({config, knex}, id) {
  const attempt = await knex('attempts')
    .join('assessments', 'assessments.id', 'attempts.assessmentId')
    .where('attempts.id', id)
    .first('attempts.id', 'traineeUserId', 'attempts.inviteToken as usedToken', 'assessments.inviteToken');
  return (
    attempt && {
      traineeUserId: attempt.traineeUserId,
      isUsedInviteValid: attempt.usedToken === attempt.inviteToken,
      uploadToken: attempt.inviteToken && createUploadToken(config, attempt.id, attempt.inviteToken),
    }
  );
}

/** Throws unless `actor` may upload the video of this SOP or attempt. */
export async function authorizeUpload(dependencies, actor, {kind, parentId}) {
  if (kind === 'sop') {
    authorize(actor, 'editSops', await dependencies.knex('sops').where({id: parentId}).first('workspaceId'));
  } else {
    authorize(actor, 'uploadAttempt', await findAttemptToUpload(dependencies, parentId));
  }
}

/** Discarding deletes an SOP, but only one without steps, which cannot have assessments. */
export async function authorizeDiscard(dependencies, actor, {kind, parentId}) {
  if (kind === 'sop') {
    const sop = await dependencies.knex('sops').where({id: parentId}).first('workspaceId', 'creatorId');
    authorize(actor, 'deleteSop', sop && {...sop, hasAssessments: false});
  } else {
    await authorizeUpload(dependencies, actor, {kind, parentId});
  }
}

export async function getAccessibleUpload(dependencies, actor, uploadId) {
  const upload = await dependencies.knex('uploads').where({id: uploadId}).first();
  if (!upload) {
    throw createRefusal(actor);
  }
  await authorizeUpload(dependencies, actor, getParentKey(upload));
  return upload;
}
