import {ApiError} from '../../base/errors.js';
import {createLinkToken} from '../../base/tokens.js';
import {lockWorkspace} from '../workspaces/workspaces.js';
import {addGroupMembers, renameGroup, resolveGroupNames, setTraineeGroups} from './groups.js';
import {importTrainees} from './import/importTrainees.js';
import {getTrainees} from './queries.js';
import {absorbTrainee, createTrainee, requireActive, setLinkToken, updateTrainee} from './trainees.js';

/**
 * What a change to the roster does to assessments, which are in a higher layer.
 * @typedef {object} TrainingHooks
 * @property {(transaction, member, memberships: {groupId, traineeId}[]) => Promise<void>} assignGroupSops
 * @property {(transaction, sourceId: string, targetId: string) => Promise<void>} transferAssessments
 * @property {(transaction, traineeId: string) => Promise<void>} replaceInvites
 * @property {(transaction, scope: {workspaceId, traineeIds}) => Promise<void>} updateQualifications
 * @property {(knex, traineeIds: string[], today: string) => Promise<Map<string, object>>} countQualifications
 */

/**
 * The changes that `member` can make to their workspace's roster. Each is one transaction.
 * @param {TrainingHooks} training
 */
export function createRoster(knex, training, member) {
  const {workspaceId} = member;

  function runLocked(change) {
    return knex.transaction(async (transaction) => {
      await lockWorkspace(transaction, workspaceId);
      return change(transaction);
    });
  }

  /** Calls `change(transaction, trainee)` with the trainee as they are under the lock. */
  function changeTrainee(id, change) {
    return runLocked(async (transaction) => {
      const [trainee] = await getTrainees(transaction, workspaceId, [id]);
      await change(transaction, trainee);
    });
  }

  async function setGroups(transaction, id, names) {
    await training.assignGroupSops(transaction, member, await setTraineeGroups(transaction, {id, workspaceId}, names));
  }

  async function applyActivation(transaction, traineeId, isActive) {
    await training.updateQualifications(transaction, {workspaceId, traineeIds: [traineeId]});
    if (isActive) {
      await training.assignGroupSops(transaction, member, await transaction('groupMembers').where({traineeId}));
    } else {
      await training.replaceInvites(transaction, traineeId);
    }
  }

  /** The personal page shows the trainee's invite links, so whoever held the old link must lose those too. */
  async function changeLink(transaction, id, linkToken) {
    await setLinkToken(transaction, id, linkToken);
    await training.replaceInvites(transaction, id);
  }

  return {
    /** Returns the id. */
    createTrainee: ({groups, ...fields}) =>
      runLocked(async (transaction) => {
        const id = await createTrainee(transaction, workspaceId, fields);
        if (groups) {
          await setGroups(transaction, id, groups);
        }
        return id;
      }),

    updateTrainee: (id, {groups, ...fields}) =>
      changeTrainee(id, async (transaction, trainee) => {
        await updateTrainee(transaction, trainee, fields);
        if (groups) {
          await setGroups(transaction, id, groups);
        }
        if (fields.isActive === !trainee.isActive) {
          await applyActivation(transaction, id, fields.isActive);
        }
      }),

    /** Foreign keys delete the assessments and results, and a trigger enqueues the deletion of the videos. */
    eraseTrainee: (id) => changeTrainee(id, (transaction) => transaction('trainees').where({id}).delete()),

    mergeTrainees: (targetId, sourceId) =>
      changeTrainee(targetId, async (transaction, target) => {
        const [source] = await getTrainees(transaction, workspaceId, [sourceId]);
        if (source.id === target.id) {
          throw new ApiError('invalid_request', `sourceId ${sourceId} is the trainee itself`);
        }
        const sourceMemberships = await transaction('groupMembers').where({traineeId: source.id});
        await addGroupMembers(
          transaction,
          sourceMemberships.map(({groupId}) => ({groupId, traineeId: target.id})),
        );
        await training.transferAssessments(transaction, source.id, target.id);
        await absorbTrainee(transaction, target, source);
        await applyActivation(transaction, target.id, target.isActive);
      }),

    replaceLink: (id) =>
      changeTrainee(id, async (transaction, trainee) => {
        requireActive(trainee);
        await changeLink(transaction, id, createLinkToken());
      }),

    revokeLink: (id) => changeTrainee(id, (transaction) => changeLink(transaction, id, null)),

    importTrainees: (list) =>
      runLocked(async (transaction) => {
        const {newMemberships, ...result} = await importTrainees(transaction, workspaceId, list);
        await training.assignGroupSops(transaction, member, newMemberships);
        return result;
      }),

    /** Returns the id. */
    createGroup: (name) =>
      runLocked(async (transaction) => {
        const getGroupId = await resolveGroupNames(transaction, workspaceId, [name]);
        return getGroupId(name);
      }),

    updateGroup: (group, {name, addTraineeIds = [], removeTraineeIds = []}) =>
      runLocked(async (transaction) => {
        if (name !== undefined) {
          await renameGroup(transaction, group, name);
        }
        await transaction('groupMembers').where({groupId: group.id}).whereIn('traineeId', removeTraineeIds).delete();
        const trainees = await getTrainees(transaction, workspaceId, addTraineeIds);
        const memberships = trainees.map(({id}) => ({groupId: group.id, traineeId: id}));
        await training.assignGroupSops(transaction, member, await addGroupMembers(transaction, memberships));
      }),

    deleteGroup: (id) => runLocked((transaction) => transaction('traineeGroups').where({id}).delete()),
  };
}
