// Every function here needs a transaction that holds `lockWorkspace`.
import {randomUUID} from 'node:crypto';
import {insertRows} from '../../base/database/bulkInsert.js';
import {trimToNull} from '../../base/database/rows.js';
import {isEmailAddress} from '../../base/emailAddress.js';
import {ApiError} from '../../base/errors.js';
import {createLinkToken} from '../../base/tokens.js';
import {getNameKey, normalizeName} from '../../base/names.js';

export const MAX_TRAINEE_COUNT = 10_000;

const COLUMN_TYPES = {
  id: 'uuid',
  workspaceId: 'uuid',
  name: 'text',
  nameKey: 'text',
  externalId: 'text',
  email: 'text',
  language: 'text',
  linkToken: 'text',
};

function normalizeOptionalEmail(text, details) {
  const email = trimToNull(text)?.toLowerCase() ?? null;
  if (email && !isEmailAddress(email)) {
    throw new ApiError('invalid_email', 'email is not of the form name@example.com', details);
  }
  return email;
}

/** The columns for the fields that are present. `errorDetails` go into an `invalid_email` response. */
export function getTraineeColumns({name, externalId, email, language}, errorDetails) {
  return {
    ...(name !== undefined && {name: normalizeName(name), nameKey: getNameKey(name)}),
    ...(externalId !== undefined && {externalId: trimToNull(externalId)}),
    ...(email !== undefined && {email: normalizeOptionalEmail(email, errorDetails)}),
    ...(language !== undefined && {language}),
  };
}

export function requireActive({id, isActive}) {
  if (!isActive) {
    throw new ApiError('trainee_inactive', `trainee ${id} is deactivated`);
  }
}

async function requireUnusedExternalId(transaction, {id, workspaceId}, externalId) {
  const query = transaction('trainees').where({workspaceId}).whereNot({id}).whereNotNull('externalId');
  if (externalId && (await query.whereRaw('lower(external_id) = lower(?)', [externalId]).first('id'))) {
    throw new ApiError('external_id_in_use', `another trainee has externalId "${externalId}"`);
  }
}

/** @param {object[]} rows Each has an `id` and the result of `getTraineeColumns`. */
export async function insertTrainees(transaction, workspaceId, rows) {
  const [{count}] = await transaction('trainees').where({workspaceId}).count();
  if (Number(count) + rows.length > MAX_TRAINEE_COUNT) {
    throw new ApiError('trainee_limit_reached', `a workspace can have ${MAX_TRAINEE_COUNT} trainees, and has ${count}`);
  }
  const completeRows = rows.map((row) => ({...row, workspaceId, linkToken: createLinkToken()}));
  await insertRows(transaction, 'trainees', COLUMN_TYPES, completeRows);
}

/** Returns the id. Does nothing when the workspace already has the trainee `id`. */
export async function createTrainee(transaction, workspaceId, {id = randomUUID(), ...fields}) {
  const existingTrainee = await transaction('trainees').where({id}).first('id', 'workspaceId');
  if (existingTrainee && existingTrainee.workspaceId !== workspaceId) {
    throw new ApiError('id_conflict', `id ${id} is already in use`);
  }
  if (!existingTrainee) {
    const columns = getTraineeColumns(fields);
    await requireUnusedExternalId(transaction, {id, workspaceId}, columns.externalId);
    await insertTrainees(transaction, workspaceId, [{id, ...columns}]);
  }
  return id.toLowerCase();
}

/** The id of the one active trainee called `name`, who is created if there is none. The same accents are preferred. */
export async function resolveTraineeName(transaction, workspaceId, name) {
  const namesakes = await transaction('trainees').where({workspaceId, nameKey: getNameKey(name), isActive: true});
  const exactMatches = namesakes.filter((trainee) => trainee.name.toLowerCase() === normalizeName(name).toLowerCase());
  const matches = exactMatches.length > 0 ? exactMatches : namesakes;
  if (matches.length > 1) {
    throw new ApiError('trainee_name_ambiguous', `${matches.length} trainees have this traineeName; send traineeId`);
  }
  return matches[0]?.id ?? createTrainee(transaction, workspaceId, {name});
}

/** Deactivating ends the personal link, and reactivating makes a new one. */
export async function updateTrainee(transaction, trainee, {isActive = trainee.isActive, ...fields}) {
  const columns = getTraineeColumns(fields);
  await requireUnusedExternalId(transaction, trainee, columns.externalId);
  await transaction('trainees')
    .where({id: trainee.id})
    .update({...columns, isActive, ...(columns.email !== undefined && {linkMailedAt: null})});
  if (isActive !== trainee.isActive) {
    await setLinkToken(transaction, trainee.id, isActive ? createLinkToken() : null);
  }
}

export async function setLinkToken(transaction, id, linkToken) {
  await transaction('trainees').where({id}).update({linkToken, linkMailedAt: null});
}

/** Deletes `source`, and gives `target` the details that it lacks. */
export async function absorbTrainee(transaction, target, source) {
  await transaction('trainees').where({id: source.id}).delete();
  await transaction('trainees')
    .where({id: target.id})
    .update({
      externalId: target.externalId ?? source.externalId,
      email: target.email ?? source.email,
      language: target.language ?? source.language,
    });
}
