import {ATTEMPT_LIMIT} from '../videos/uploads/attemptLimits.js';
import {listAttemptsByAssessment} from './attempts/queries.js';
import {serializeAttemptSummary} from './attempts/views.js';
import {formatTimestamp} from '../../base/database/rows.js';

export function getInviteUrl(config, inviteToken) {
  return inviteToken && `${config.publicUrl}/i/${inviteToken}`;
}

/** The OpenAPI `Assessment` of each row of `selectAssessments`. */
export async function describeAssessments({config, knex}, assessments) {
  const assessmentIds = assessments.map((assessment) => assessment.id);
  const attemptsByAssessment = await listAttemptsByAssessment(knex, assessmentIds);
  return assessments.map(({id, sopId, sopTitle, creatorId, traineeName, passMark, inviteToken, createdAt}) => ({
    id,
    sopId,
    sopTitle,
    creatorId,
    traineeName,
    passMark,
    inviteToken,
    inviteUrl: getInviteUrl(config, inviteToken),
    attempts: (attemptsByAssessment.get(id) ?? []).map(serializeAttemptSummary),
    attemptLimit: ATTEMPT_LIMIT,
    createdAt: formatTimestamp(createdAt),
  }));
}
