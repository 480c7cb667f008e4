import {randomUUID} from 'node:crypto';
import {isEmailAddress} from '../../../base/emailAddress.js';
import {ApiError} from '../../../base/errors.js';
import {addGroupMembers, resolveGroupNames} from '../groups.js';
import {getTraineeColumns, insertTrainees} from '../trainees.js';
import {createPersonIndex, isSameName, isSimilarName} from './matching.js';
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
  const columns = ['id', 'name', 'email', 'externalId', 'isActive'];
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
    const [person, otherPerson] = index.listMatches(row);
    // A row that fits two people, or has the external id of another name, stays, so that the preview shows it.
    if (person && !otherPerson && isSameName(person, row)) {
      completePerson(index, person, row);
      person.groups = [...new Set([...person.groups, ...row.groups])];
    } else {
      index.add(row);
      people.push(row);
    }
  }
  return people;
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

/**
 * Matches each row with the roster and the rows before it. A row with a `conflict` cannot be imported without a guess.
 * @returns {{trainee?: object, isNew?: boolean, isCompleted?: boolean, conflict?: string}[]}
 */
function matchRows(trainees, rows) {
  const roster = createPersonIndex(trainees);
  const repeatedIndexes = listRepeatedExternalIds(rows);
  return rows.map((row, index) => {
    const matches = roster.listMatches(row);
    const [match] = matches;
    if (repeatedIndexes.has(index) || (match && row.name !== '' && !isSimilarName(match, row))) {
      return {conflict: 'external_id_repeated'};
    }
    if (matches.filter(({isActive}) => isActive).length > 1) {
      return {conflict: 'name_ambiguous'};
    }
    if (match) {
      return {trainee: match, isCompleted: completePerson(roster, match, row)};
    }
    const trainee = {id: randomUUID(), isActive: true, ...row};
    roster.add(trainee);
    return {trainee, isNew: true};
  });
}

/** The response of `previewTraineeImport`. */
export async function previewImport(knex, workspaceId, bytes) {
  const items = mergeRepeatedRows(parsePeople(bytes));
  const notes = matchRows(await selectRoster(knex, workspaceId), items).flatMap(({isNew, conflict}, index) => {
    const problems = Object.keys(PROBLEM_CHECKS).filter((code) => PROBLEM_CHECKS[code](items[index]));
    const codes = isNew ? problems : [...problems, conflict ?? 'on_roster'];
    return codes.map((code) => ({index, code}));
  });
  return {items, notes};
}

function requireNoConflict({conflict}, index) {
  if (conflict === 'external_id_repeated') {
    throw new ApiError('external_id_in_use', `item ${index} has the externalId of someone with another name`, {index});
  }
  if (conflict === 'name_ambiguous') {
    throw new ApiError('trainee_name_ambiguous', `item ${index} matches several trainees`, {index});
  }
}

/** Adds the people who are not on the roster, and completes those who are. Requires `lockWorkspace`. */
export async function importTrainees(transaction, workspaceId, {items, groups: commonGroups = [], language}) {
  const rows = items.map((item, index) => getTraineeColumns({...item, language}, {index}));
  const matches = matchRows(await selectRoster(transaction, workspaceId), rows);
  matches.forEach(requireNoConflict);
  const traineeIds = matches.map(({trainee}) => trainee.id);
  const newTrainees = matches.filter(({isNew}) => isNew).map(({trainee}) => trainee);
  const completedTrainees = matches.filter(({isCompleted}) => isCompleted).map(({trainee}) => trainee);
  await insertTrainees(transaction, workspaceId, newTrainees);
  for (const {id, email, externalId} of completedTrainees) {
    await transaction('trainees').where({id}).update({email, externalId});
  }

  const groupNames = items.map(({groups = []}) => [...groups, ...commonGroups]);
  const getGroupId = await resolveGroupNames(transaction, workspaceId, groupNames.flat());
  const memberships = traineeIds.flatMap((traineeId, index) =>
    groupNames[index].map((name) => ({groupId: getGroupId(name), traineeId})),
  );
  return {
    createdCount: newTrainees.length,
    existingCount: new Set(traineeIds).size - newTrainees.length,
    traineeIds,
    newMemberships: await addGroupMembers(transaction, memberships),
  };
}
