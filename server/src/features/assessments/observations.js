import {trimToNull} from '../../base/database/rows.js';
import {requireNotArchived} from '../sops/preconditions.js';
import {findShownSop} from '../sops/queries.js';
import {describeShownSop} from '../sops/views.js';
import {requireActive} from '../trainees/trainees.js';
import {createMemberGrant} from '../videos/mediaUrls.js';
import {requireProPlan} from '../workspaces/planLimits.js';
import {lockAssessment, requireMethod} from './assessments.js';
import {insertAttempt, requireShownRevision} from './attempts/attempts.js';
import {saveManualVerdicts} from './attempts/review.js';

/** The OpenAPI `Checklist`: the steps that the assessment's invite shows. */
export async function describeChecklist(dependencies, manager, {sopId, passMark, traineeName}) {
  const sop = await findShownSop(dependencies.knex, {'sops.id': sopId});
  const {revision, title, steps} = await describeShownSop(dependencies, sop, createMemberGrant(manager));
  return {revision, title, passMark, traineeName, steps};
}

/** Stores what the manager saw as a scored and confirmed attempt. Does nothing when the assessment has attempt `id`. */
export async function recordObservation(knex, manager, assessmentKey, {id, revision, verdicts, managerNote}) {
  requireProPlan(manager.plan);
  await knex.transaction(async (transaction) => {
    const {assessment} = await lockAssessment(transaction, assessmentKey);
    if (await transaction('attempts').where({id, assessmentId: assessment.id}).first('id')) {
      return;
    }
    requireMethod(assessment, 'observed');
    requireActive({id: assessment.traineeId, isActive: assessment.isActive});
    requireNotArchived(await transaction('sops').where({id: assessment.sopId}).forKeyShare().first('id', 'archivedAt'));
    await requireShownRevision(transaction, assessment.sopId, revision);
    const attempt = await insertAttempt(transaction, assessment, {id, revision, managerNote: trimToNull(managerNote)});
    await saveManualVerdicts(transaction, manager, attempt, {inputs: verdicts, eventType: 'observed'});
  });
}
