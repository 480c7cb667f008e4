import {fetchPage} from '../../../base/database/paging.js';
import {prepareStatement} from '../../../base/database/prepareStatement.js';
import {groupRows} from '../../../base/database/rows.js';
import {requireFound} from '../../../base/errors.js';
import {lockParent} from '../../videos/processing/processingState.js';

/** What `serializeAttemptSummary` reads. */
const SUMMARY_COLUMNS = `
  id, assessment_id, number, revision, status, phase, progress, error_code, created_at, score, original_score,
  passed, outcome, is_current, critical_miss_count, needs_review, to_review, reviewed_at`;

/** Attempt rows with their assessment's fields. `sopTitle` and `referenceVideoId` are those of the attempt's revision. */
export function selectAttempts(knex) {
  return knex('attempts')
    .join('assessments', 'assessments.id', 'attempts.assessmentId')
    .join('trainees', 'trainees.id', 'traineeId')
    .join('sopRevisions', {'sopRevisions.sopId': 'attempts.sopId', 'sopRevisions.revision': 'attempts.revision'})
    .select(
      'attempts.*',
      'traineeId',
      'trainees.name as traineeName',
      'method',
      'passMark',
      'sopRevisions.title as sopTitle',
    )
    .select('isInDigest', 'sopRevisions.videoId as referenceVideoId')
    .select(knex.raw('coalesce(attempts.invite_token = assessments.invite_token, false) as is_invite_valid'));
}

export function findAttempt(knex, id) {
  return selectAttempts(knex).where('attempts.id', id).first();
}

export async function lockAttempt(transaction, id) {
  return requireFound(await lockParent(transaction, 'attempt', {id}), `attempt ${id}`);
}

export function listOwnAttempts(knex, traineeUserId, page) {
  return fetchPage(selectAttempts(knex).where({traineeUserId}), page, {columns: ['attempts.sequence']});
}

/** @returns {Promise<Map<string, object[]>>} Each assessment's attempts, newest first. */
export async function listAttemptsByAssessment(knex, assessmentIds) {
  const query = knex('attempts')
    .whereRaw('assessment_id = any(?)', [assessmentIds])
    .orderBy('number', 'desc')
    .select(knex.raw(SUMMARY_COLUMNS));
  return groupRows(await prepareStatement(query), 'assessmentId');
}
