/** @typedef {import('./schema').Trainee} Trainee */

const IMPORT_TIMEOUT_MS = 60_000;

/** @returns {Promise<{items: Trainee[], nextCursor: string | null}>} */
export async function fetchTraineePage(api, {query, groupId, isActive, cursor, signal}) {
  return (await api.get('/trainees', {params: {q: query || undefined, groupId, isActive, cursor}, signal})).data;
}

/** @returns {Promise<Trainee>} */
export async function fetchTrainee(api, traineeId) {
  return (await api.get(`/trainees/${traineeId}`)).data;
}

/** @returns {Promise<Trainee>} */
export async function createTrainee(api, fields) {
  return (await api.post('/trainees', fields)).data;
}

/** @returns {Promise<Trainee>} */
export async function updateTrainee(api, traineeId, changes) {
  return (await api.patch(`/trainees/${traineeId}`, changes)).data;
}

export async function deleteTrainee(api, traineeId) {
  await api.delete(`/trainees/${traineeId}`);
}

/** Moves the records of `sourceId` to `traineeId`, and deletes `sourceId`. */
export async function mergeTrainees(api, traineeId, sourceId) {
  await api.post(`/trainees/${traineeId}/merge`, {sourceId});
}

export async function renewPersonalLink(api, traineeId) {
  await api.post(`/trainees/${traineeId}/link`);
}

export async function revokePersonalLink(api, traineeId) {
  await api.delete(`/trainees/${traineeId}/link`);
}

/** `recipients` is `{traineeIds}` or `{groupId}`. Resolves with `{sentCount, skippedCount}`. */
export async function sendLinkMails(api, recipients) {
  return (await api.post('/link-mails', recipients)).data;
}

/** @returns {Promise<import('./schema').Qualification[]>} */
export async function fetchQualifications(api, traineeId) {
  return (await api.get(`/trainees/${traineeId}/qualifications`)).data.items;
}

/** @returns {Promise<import('./schema').TrainingRecord[]>} */
export async function fetchTrainingRecords(api, traineeId) {
  return (await api.get(`/trainees/${traineeId}/records`)).data.items;
}

/** Resolves with the short-lived URL of a printable page. `type` is 'record' or 'cards'. */
export async function createPrintout(api, {type, traineeId, groupId}) {
  return (await api.post('/printouts', {type, traineeId, groupId})).data.url;
}

export async function fetchGroups(api) {
  return (await api.get('/trainee-groups')).data.items;
}

export async function createGroup(api, name) {
  return (await api.post('/trainee-groups', {name})).data;
}

/** `changes` is `{name?, addTraineeIds?, removeTraineeIds?}`. */
export async function updateGroup(api, groupId, changes) {
  return (await api.patch(`/trainee-groups/${groupId}`, changes)).data;
}

export async function deleteGroup(api, groupId) {
  await api.delete(`/trainee-groups/${groupId}`);
}

export async function deleteGroupAssignment(api, groupId, sopId) {
  await api.delete(`/trainee-groups/${groupId}/assignments/${sopId}`);
}

/** `content` is pasted text or a file's bytes. Resolves with `{items, notes}`; the server stores nothing. */
export async function previewImport(api, content) {
  const options = {headers: {'Content-Type': 'text/plain'}, timeout: IMPORT_TIMEOUT_MS};
  return (await api.post('/trainee-imports/preview', content, options)).data;
}

/** Resolves with `{createdCount, existingCount, traineeIds}`. */
export async function importTrainees(api, {items, groups, language}) {
  return (await api.post('/trainee-imports', {items, groups, language}, {timeout: IMPORT_TIMEOUT_MS})).data;
}
