import {requireFound} from '../../../base/errors.js';
import {isUploadTokenValid} from './uploadTokens.js';

/** @typedef {{user?: {id: string}, uploadToken?: string}} Caller */

/** The `kind` and `parentId` of an `uploads` row. */
export function getParentKey({sopId, attemptId}) {
  return sopId ? {kind: 'sop', parentId: sopId} : {kind: 'attempt', parentId: attemptId};
}

async function canUploadSop({knex}, {user}, sopId) {
  return Boolean(user && (await knex('sops').where({id: sopId, ownerId: user.id}).first('id')));
}

async function canUploadAttempt({config, knex}, {user, uploadToken}, attemptId) {
  const attempt = await knex('attempts')
    .join('assessments', 'assessments.id', 'attempts.assessmentId')
    .where('attempts.id', attemptId)
    .first('attempts.id as attemptId', 'traineeUserId', 'attempts.inviteToken as usedToken', 'assessments.inviteToken');
  if (!attempt) {
    return false;
  }
  return user
    ? user.id === attempt.traineeUserId && attempt.usedToken === attempt.inviteToken
    : isUploadTokenValid(config, uploadToken, attempt);
}

/** Whether `caller` may upload the video of this SOP or attempt. */
export function canUpload(dependencies, caller, {kind, parentId}) {
  return (kind === 'sop' ? canUploadSop : canUploadAttempt)(dependencies, caller, parentId);
}

export async function getAccessibleUpload(dependencies, caller, uploadId) {
  const upload = await dependencies.knex('uploads').where({id: uploadId}).first();
  requireFound(upload && (await canUpload(dependencies, caller, getParentKey(upload))), `upload ${uploadId}`);
  return upload;
}
