import {formatTimestamp} from '../../base/database/rows.js';
import {getToday} from '../../base/dates.js';
import {requireFound} from '../../base/errors.js';
import {ATTEMPT_LIMIT} from '../videos/uploads/attemptLimits.js';
import {listAcknowledgementsByAssessment} from './acknowledgements.js';
import {listAttemptsByAssessment} from './attempts/queries.js';
import {serializeAttemptSummary} from './attempts/views.js';
import {getInviteUrl} from './inviteTokens.js';
import {findStatus} from './qualifications/queries.js';

/** The fields that `Assessment` and `AssessmentSummary` share. */
export function serializeAssessment(config, assessment) {
  const {id, sopId, creatorId, traineeId, traineeName, method, dueOn, passMark, inviteToken} = assessment;
  return {
    ...{id, sopId, creatorId, traineeId, traineeName, method, dueOn, passMark, inviteToken},
    inviteUrl: getInviteUrl(config, inviteToken),
    createdAt: formatTimestamp(assessment.createdAt),
  };
}

/** The OpenAPI `Assessment` of each row of `selectAssessments`. */
export async function describeAssessments({config, knex}, member, assessments) {
  const assessmentIds = assessments.map((assessment) => assessment.id);
  const attemptsByAssessment = await listAttemptsByAssessment(knex, assessmentIds);
  const acknowledgementsByAssessment = await listAcknowledgementsByAssessment(knex, assessments);
  const items = [];
  for (const assessment of assessments) {
    const qualification = await findStatus(knex, assessment, getToday(member));
    const {status, isOverdue, dueOn} = requireFound(qualification, `assessment ${assessment.id}`);
    const isOpen = !['qualified', 'to_review'].includes(status);
    items.push({
      ...serializeAssessment(config, assessment),
      sopTitle: assessment.sopTitle,
      status,
      isOverdue,
      // A reopened assessment still stores the date that its earlier pass met, which no longer applies.
      dueOn: isOpen && dueOn === null ? null : assessment.dueOn,
      attempts: (attemptsByAssessment.get(assessment.id) ?? []).map(serializeAttemptSummary),
      attemptLimit: ATTEMPT_LIMIT,
      acknowledgements: (acknowledgementsByAssessment.get(assessment.id) ?? []).map(({revision, createdAt}) => ({
        revision,
        createdAt: formatTimestamp(createdAt),
      })),
    });
  }
  return items;
}
