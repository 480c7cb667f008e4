/** @typedef {import('./schema').Assessment} Assessment */

const EXPORT_TIMEOUT_MS = 120_000;

/** Resolves with `{items, nextCursor, groups, toReviewCount}`. */
export async function fetchAssessmentPage(api, {toReview, cursor, signal}) {
  return (await api.get('/assessments', {params: {toReview: toReview || undefined, cursor}, signal})).data;
}

/** @returns {Promise<Assessment>} */
export async function fetchAssessment(api, assessmentId) {
  return (await api.get(`/assessments/${assessmentId}`)).data;
}

/** @returns {Promise<Assessment[]>} One for each of `trainees`, which are `{id, traineeName}`. */
export async function createAssessments(api, {sopId, passMark, trainees}) {
  return (await api.post('/assessment-batches', {sopId, passMark, trainees})).data.items;
}

export async function deleteAssessment(api, assessmentId) {
  await api.delete(`/assessments/${assessmentId}`);
}

export async function renewInvite(api, assessmentId) {
  await api.post(`/assessments/${assessmentId}/invite`);
}

export async function revokeInvite(api, assessmentId) {
  await api.delete(`/assessments/${assessmentId}/invite`);
}

/** @returns {Promise<import('./schema').Invite>} */
export async function fetchInvite(api, token) {
  return (await api.get(`/invites/${token}`, {headers: {Authorization: false}})).data;
}

/** @returns {Promise<string[]>} */
export async function fetchTraineeNames(api) {
  return (await api.get('/trainees', {params: {limit: 50}})).data.items.map((item) => item.name);
}

/** @returns {Promise<import('./schema').SkillsMatrix>} */
export async function fetchSkillsMatrixPage(api, {cursor, signal}) {
  return (await api.get('/reports/skills-matrix', {params: {cursor}, signal})).data;
}

/** Resolves with the CSV text. Decoding may or may not keep the byte order mark that spreadsheets need. */
export async function fetchResultsCsv(api) {
  const {data} = await api.get('/reports/results.csv', {responseType: 'text', timeout: EXPORT_TIMEOUT_MS});
  return data.replace(/^\uFEFF?/, '\uFEFF');
}
