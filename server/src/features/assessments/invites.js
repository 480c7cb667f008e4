import {ATTEMPT_LIMIT, countRemainingAttempts} from '../videos/uploads/attemptLimits.js';
import {composeSummary} from './attempts/summary.js';
import {presentVerdict} from './attempts/verdicts.js';
import {getTraineeNote, serializeAttemptSummary} from './attempts/views.js';
import {findStatus} from './qualifications/queries.js';
import {isLinkToken} from '../../base/tokens.js';
import {formatTimestamp, groupRows} from '../../base/database/rows.js';
import {getToday} from '../../base/dates.js';
import {findShownSop} from '../sops/queries.js';
import {describeShownSop} from '../sops/views.js';
import {canAssess} from '../workspaces/planLimits.js';

/** The assessment of a valid invite token, with its workspace's `plan` and `timeZone`, and its trainee's details. */
export async function findInvitedAssessment(knex, inviteToken) {
  if (!isLinkToken(inviteToken)) {
    return undefined;
  }
  return knex('assessments')
    .join('workspaces', 'workspaces.id', 'assessments.workspaceId')
    .join('trainees', 'trainees.id', 'traineeId')
    .where({inviteToken, isActive: true})
    .first('assessments.*', 'plan', 'timeZone', 'trainees.name as traineeName', 'language as traineeLanguage');
}

/** The latest acknowledgement, unless retraining, expiry or a new due date asks for another. */
export async function findStandingAcknowledgement(knex, {id: assessmentId, method}, {status, dueOn}) {
  if (method !== 'read' || status !== 'qualified' || dueOn !== null) {
    return undefined;
  }
  return knex('acknowledgements').where({assessmentId}).orderBy('sequence', 'desc').first();
}

async function listVerdictRowsByAttempt(knex, assessmentId) {
  const rows = await knex('attempts')
    .join('stepVerdicts', 'attemptId', 'attempts.id')
    .join('sopSteps', {
      'sopSteps.sopId': 'attempts.sopId',
      'sopSteps.revision': 'attempts.revision',
      'sopSteps.id': 'stepId',
    })
    .where({assessmentId})
    .orderBy('index')
    .select('stepVerdicts.*', 'index', 'title', 'isCritical');
  return groupRows(rows, 'attemptId');
}

function serializeInviteAttempt(attempt, verdictRows, language) {
  const feedback = verdictRows.map((row) => {
    const {stepId, index, title, isCritical, verdict, comment, needsReview} = presentVerdict(row, attempt, language);
    return {stepId, index, title, isCritical, verdict, comment, needsReview};
  });
  return {
    ...serializeAttemptSummary(attempt),
    summary: composeSummary(feedback, language),
    managerNote: getTraineeNote(attempt),
    feedback,
  };
}

/** The OpenAPI `Invite`, or null when `token` is unknown or revoked. The trainee's language overrides the request's. */
export async function findInvite(dependencies, token, requestLanguage = 'en') {
  const {knex} = dependencies;
  const assessment = await findInvitedAssessment(knex, token);
  const sop = assessment && (await findShownSop(knex, {'sops.id': assessment.sopId}));
  const qualification = sop && (await findStatus(knex, assessment, getToday(assessment)));
  if (!qualification) {
    return null;
  }
  const language = assessment.traineeLanguage ?? requestLanguage;
  const acknowledgement = await findStandingAcknowledgement(knex, assessment, qualification);
  const attempts = await knex('attempts').where({assessmentId: assessment.id}).orderBy('number', 'desc');
  const [content, verdictRowsByAttempt] = await Promise.all([
    describeShownSop(dependencies, sop, {type: 'invite', id: assessment.id, token}),
    listVerdictRowsByAttempt(knex, assessment.id),
  ]);
  return {
    ...content,
    assessmentId: assessment.id,
    traineeName: assessment.traineeName,
    traineeLanguage: assessment.traineeLanguage,
    method: assessment.method,
    ...qualification,
    acknowledgedAt: formatTimestamp(acknowledgement?.createdAt),
    acknowledgedRevision: acknowledgement?.revision ?? null,
    managerName: assessment.creatorName,
    passMark: assessment.passMark,
    attempts: attempts.map((attempt) =>
      serializeInviteAttempt(attempt, verdictRowsByAttempt.get(attempt.id) ?? [], language),
    ),
    attemptLimit: ATTEMPT_LIMIT,
    remainingAttemptCount: countRemainingAttempts(attempts),
    isScoringAvailable: canAssess(assessment.plan),
  };
}
