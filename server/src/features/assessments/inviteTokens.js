import {createLinkToken} from '../../base/tokens.js';
import {requireNotArchived} from '../sops/preconditions.js';
import {lockSop} from '../sops/queries.js';
import {requireActive} from '../trainees/trainees.js';

export function getInviteUrl(config, inviteToken) {
  return inviteToken && `${config.publicUrl}/i/${inviteToken}`;
}

/** Gives each assessment a new invite link, which ends the old one with its upload tokens and media URLs. */
export async function createInviteTokens(transaction, assessmentIds) {
  await transaction.raw(
    `update assessments set invite_token = tokens.token from unnest(?::uuid[], ?::text[]) tokens (id, token)
     where tokens.id = assessments.id`,
    [assessmentIds, assessmentIds.map(() => createLinkToken())],
  );
}

/** @param assessment From `findAssessment`. */
export async function renewInvite(knex, {id, sopId, traineeId, isActive}) {
  requireActive({id: traineeId, isActive});
  await knex.transaction(async (transaction) => {
    requireNotArchived(await lockSop(transaction, sopId));
    await createInviteTokens(transaction, [id]);
  });
}

export async function revokeInvite(knex, id) {
  await knex('assessments').where({id}).update({inviteToken: null});
}

/** Replaces the trainee's invite links, except those that were revoked. */
export async function replaceInvites(transaction, traineeId) {
  const ids = await transaction('assessments').where({traineeId}).whereNotNull('inviteToken').pluck('id');
  await createInviteTokens(transaction, ids);
}

/** Once a person must show the skill, an earlier read assessment must not let them qualify by acknowledging. */
export async function revokeSupersededReadInvites(transaction, traineeIds) {
  await transaction.raw(
    `update assessments set invite_token = null
     where trainee_id = any(?) and method = 'read' and invite_token is not null and exists (
       select from assessments later
       where (later.trainee_id, later.sop_id) = (assessments.trainee_id, assessments.sop_id)
         and later.method <> 'read' and later.sequence > assessments.sequence)`,
    [traineeIds],
  );
}
