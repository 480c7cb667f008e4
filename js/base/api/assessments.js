import {getDeviceTimeZone} from '../i18n';

/** @typedef {import('./schema').Assessment} Assessment */

const ASSIGNMENT_TIMEOUT_MS = 60_000;

/** Resolves with `{items, nextCursor, groups, toReviewCount}`. */
export async function fetchAssessmentPage(api, {toReview, cursor, signal}) {
  return (await api.get('/assessments', {params: {toReview: toReview || undefined, cursor}, signal})).data;
}

/** @returns {Promise<Assessment>} */
export async function fetchAssessment(api, assessmentId) {
  return (await api.get(`/assessments/${assessmentId}`)).data;
}

/** @returns {Promise<Assessment>} A workspace without a time zone adopts this device's. */
export async function createAssessment(api, fields) {
  return (await api.post('/assessments', {...fields, timeZone: getDeviceTimeZone()})).data;
}

/** Resolves with `{createdCount, updatedCount, skippedCount, traineeCount}`. Repeating it creates nothing twice. */
export async function createAssignments(api, fields) {
  const body = {...fields, timeZone: getDeviceTimeZone()};
  return (await api.post('/assignments', body, {timeout: ASSIGNMENT_TIMEOUT_MS})).data;
}

/** `changes` is `{traineeId?, dueOn?}`. */
export async function updateAssessment(api, assessmentId, changes) {
  await api.patch(`/assessments/${assessmentId}`, changes);
}

/** Resolves with `{revision, title, passMark, traineeName, steps}`. */
export async function fetchChecklist(api, assessmentId) {
  return (await api.get(`/assessments/${assessmentId}/checklist`)).data;
}

/** @returns {Promise<import('./schema').Attempt>} It is scored and confirmed. */
export async function createObservation(api, assessmentId, observation) {
  return (await api.post(`/assessments/${assessmentId}/observations`, observation)).data;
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

export async function acknowledgeInvite(api, token, revision) {
  await api.post(`/invites/${token}/acknowledge`, {revision}, {headers: {Authorization: false}});
}
