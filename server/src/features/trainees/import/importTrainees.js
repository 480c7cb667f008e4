import {randomUUID} from 'node:crypto';
import {isEmailAddress} from '../../../base/emailAddress.js';
import {ApiError} from '../../../base/errors.js';
import {addGroupMembers, resolveGroupNames} from '../groups.js';
import {getTraineeColumns, insertTrainees} from '../trainees.js';
import {createPersonIndex, isSameName} from './matching.js';
import {parsePeople} from './parsePeople.js';

// The limits of `TraineeImportItem` in openapi.yaml.
const PROBLEM_CHECKS = {
  name_missing: ({name}) => name === '',
  name_too_long: ({name}) => [...name].length > 80,
  email_invalid: ({email}) => email !== null && (email.length > 254 || !isEmailAddress(email)),
  external_id_too_long: ({externalId}) => externalId?.length > 64,
  groups_invalid: ({groups}) => groups.length > 20 || groups.some((name) => name.length > 60),
};

function selectRoster(knex, workspaceId) {
  const columns = ['id', 'name', 'email', 'externalId'];
  return knex('trainees').where({workspaceId}).orderBy('isActive', 'desc').orderBy('sortKey').select(columns);
}

/** Gives `person` the address and external id of `row` where they lack one. Returns whether anything changed. */
function completePerson(index, person, row) {
  const addedFields = ['email', 'externalId'].filter((field) => !person[field] && row[field]);
  addedFields.forEach((field) => (person[field] = row[field]));
  index.add(person);
  return addedFields.length > 0;
}

function mergeRepeatedRows(rows) {
  const index = createPersonIndex([]);
  const people = [];
  for (const row of rows) {
    const person = index.find(row);
    // One external id with two names is a mistake in the list. Both rows stay, so that the preview shows it.
    if (person && isSameName(person, row)) {
      completePerson(index, person, row);
      person.groups = [...new Set([...person.groups, ...row.groups])];
    } else {
      index.add(row);
      people.push(row);
    }
  }
  return people;
}

/** The response of `previewTraineeImport`. */
export async function previewImport(knex, workspaceId, bytes) {
  const items = mergeRepeatedRows(parsePeople(bytes));
  const roster = createPersonIndex(await selectRoster(knex, workspaceId));
  const repeatedIndexes = listRepeatedExternalIds(items);
  const notes = items.flatMap((item, index) => {
    const codes = [
      ...Object.keys(PROBLEM_CHECKS).filter((code) => PROBLEM_CHECKS[code](item)),
      ...(repeatedIndexes.has(index) ? ['external_id_repeated'] : []),
      ...(roster.find(item) ? ['on_roster'] : []),
    ];
    return codes.map((code) => ({index, code}));
  });
  return {items, notes};
}

/** @returns {Set<number>} The index of each item whose external id an earlier item has under another name. */
function listRepeatedExternalIds(items) {
  const firstItems = new Map();
  const indexes = new Set();
  for (const [index, item] of items.entries()) {
    const key = item.externalId?.toLowerCase();
    if (key && !firstItems.has(key)) {
      firstItems.set(key, item);
    } else if (key && !isSameName(firstItems.get(key), item)) {
      indexes.add(index);
    }
  }
  return indexes;
}

/** Adds the people who are not on the roster, and completes those who are. Requires `lockWorkspace`. */
export async function importTrainees(transaction, workspaceId, {items, groups: commonGroups = [], language}) {
  const rows = items.map((item, index) => getTraineeColumns({...item, language}, {index}));
  const [repeatedIndex] = listRepeatedExternalIds(rows);
  if (repeatedIndex !== undefined) {
    const message = `items ${repeatedIndex} has the externalId of an earlier item with another name`;
    throw new ApiError('external_id_in_use', message, {index: repeatedIndex});
  }

  const roster = createPersonIndex(await selectRoster(transaction, workspaceId));
  const newTrainees = new Set();
  const completedTrainees = new Set();
  const traineeIds = rows.map((row) => {
    const match = roster.find(row);
    const trainee = match ?? {id: randomUUID(), ...row};
    if (!match) {
      roster.add(trainee);
      newTrainees.add(trainee);
    } else if (completePerson(roster, trainee, row) && !newTrainees.has(trainee)) {
      completedTrainees.add(trainee);
    }
    return trainee.id;
  });
  await insertTrainees(transaction, workspaceId, [...newTrainees]);
  for (const {id, email, externalId} of completedTrainees) {
    await transaction('trainees').where({id}).update({email, externalId});
  }

  const groupNames = items.map(({groups = []}) => [...groups, ...commonGroups]);
  const getGroupId = await resolveGroupNames(transaction, workspaceId, groupNames.flat());
  const memberships = traineeIds.flatMap((traineeId, index) =>
    groupNames[index].map((name) => ({groupId: getGroupId(name), traineeId})),
  );
  return {
    createdCount: newTrainees.size,
    existingCount: new Set(traineeIds).size - newTrainees.size,
    traineeIds,
    newMemberships: await addGroupMembers(transaction, memberships),
  };
}
