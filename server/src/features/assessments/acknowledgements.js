import {groupRows} from '../../base/database/rows.js';
import {getToday} from '../../base/dates.js';
import {requireLatestRevision} from '../sops/preconditions.js';
import {findShownSop} from '../sops/queries.js';
import {requireProPlan} from '../workspaces/planLimits.js';
import {requireMethod} from './assessments.js';
import {lockInvite} from './attempts/attempts.js';
import {findStandingAcknowledgement} from './invites.js';
import {findStatus} from './qualifications/queries.js';
import {updateQualification} from './qualifications/updateQualifications.js';

/** @returns {Promise<Map<string, {revision: number, createdAt: Date}[]>>} Each assessment's, newest first. */
export async function listAcknowledgementsByAssessment(knex, assessments) {
  const ids = assessments.filter(({method}) => method === 'read').map(({id}) => id);
  const rows =
    ids.length > 0 ? await knex('acknowledgements').whereIn('assessmentId', ids).orderBy('sequence', 'desc') : [];
  return groupRows(rows, 'assessmentId');
}

/** Records that the trainee has read `revision`, which must be the one that the invite shows. A repeat does nothing. */
export async function acknowledgeRevision(knex, inviteToken, revision) {
  await knex.transaction(async (transaction) => {
    const assessment = await lockInvite(transaction, inviteToken);
    requireMethod(assessment, 'read');
    requireProPlan(assessment.plan);
    requireLatestRevision(await findShownSop(transaction, {'sops.id': assessment.sopId}), revision);
    const status = await findStatus(transaction, assessment, getToday(assessment));
    if ((await findStandingAcknowledgement(transaction, assessment, status))?.revision !== revision) {
      await transaction('acknowledgements').insert({assessmentId: assessment.id, revision});
      await updateQualification(transaction, assessment);
    }
  });
}
