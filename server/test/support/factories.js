import {randomUUID} from 'node:crypto';
import {hashPassword} from '../../src/features/accounts/auth/passwords.js';
import {createSession} from '../../src/features/accounts/auth/sessions.js';
import {createUser as createAccount} from '../../src/features/accounts/users.js';
import {createScriptedVideo} from './standInAnalysis.js';

export function createEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** A signed-in user, whose workspace has the same id. `api` is a supertest agent with the user's token. */
export async function createUser(server, {plan = 'free', password, ...columns} = {}) {
  const passwordHash = password && (await hashPassword(password));
  const user = await createAccount(server.knex, {
    email: createEmail(),
    displayName: 'Demo Author',
    plan,
    passwordHash,
    ...columns,
  });
  const token = await createSession(server.knex, user.id);
  return {...user, token, api: server.request(token)};
}

/** Adds a new user to the workspace of `admin`. Their `api` selects that workspace. */
export async function createMember(server, admin, role, fields) {
  const user = await createUser(server, {displayName: `Second ${role}`, ...fields});
  await server.knex('members').insert({workspaceId: admin.id, userId: user.id, role});
  return {...user, api: server.request(user.token).set('Workspace-Id', admin.id)};
}

export async function createInvitation(admin, {email = createEmail(), role = 'author'} = {}) {
  return (await admin.api.post(`/workspaces/${admin.id}/invitations`).send({email, role}).expect(201)).body;
}

export async function createSop(user, fields) {
  const body = {id: randomUUID(), title: 'Replace the water filter', ...fields};
  return (await user.api.post('/sops').send(body).expect(201)).body;
}

export async function createUpload(api, {kind = 'sop', parentId, sizeBytes}) {
  return (await api.post('/uploads').send({id: randomUUID(), kind, parentId, sizeBytes}).expect(201)).body;
}

export function sendChunk(api, upload, {offset, body}) {
  return api.put(`/uploads/${upload.id}`).set('Upload-Offset', offset).type('application/octet-stream').send(body);
}

export async function uploadVideo(api, {kind, parentId, video = createScriptedVideo()}) {
  const upload = await createUpload(api, {kind, parentId, sizeBytes: video.length});
  return (await sendChunk(api, upload, {offset: 0, body: video}).expect(200)).body;
}

export async function fetchSop(user, {id}) {
  return (await user.api.get(`/sops/${id}`).expect(200)).body;
}

/** An SOP whose upload is complete and whose job has not run. */
export async function createProcessingSop(user, {video, ...fields} = {}) {
  const sop = await createSop(user, fields);
  return {...sop, upload: await uploadVideo(user.api, {parentId: sop.id, video})};
}

export async function createReadySop(server, user, fields) {
  const sop = await createProcessingSop(user, fields);
  await server.drainJobs();
  return fetchSop(user, sop);
}

export async function reviewSop(user, {id}, fields) {
  return (await user.api.post(`/sops/${id}/review`).send(fields).expect(200)).body;
}

export async function saveSteps(user, sop, steps, fields) {
  const body = {baseRevision: sop.revision, steps, ...fields};
  return (await user.api.put(`/sops/${sop.id}/steps`).send(body).expect(200)).body;
}

/** Returns the SOP's tags. */
export async function setTags(user, {id}, names) {
  return (await user.api.put(`/sops/${id}/tags`).send({names}).expect(200)).body.tags;
}

export async function createTrainee(manager, fields) {
  return (
    await manager.api
      .post('/trainees')
      .send({name: 'Trainee 08', ...fields})
      .expect(201)
  ).body;
}

/** `user` must be on the pro plan. The result also holds `manager` and `revision` for the attempt factories. */
export async function createAssessment(server, user, sop, fields) {
  const body = {sopId: sop.id, ...(!fields?.traineeId && {traineeName: 'Trainee 07'}), ...fields};
  const response = await user.api.post('/assessments').send(body).expect(201);
  return {...response.body, manager: user, revision: sop.revision};
}

/** A pro user with a ready SOP and one assessment of it. */
export async function createAssessedSop(server, assessmentFields) {
  const manager = await createUser(server, {plan: 'pro'});
  const sop = await createReadySop(server, manager);
  return {manager, sop, assessment: await createAssessment(server, manager, sop, assessmentFields)};
}

export function postAttempt(api, {inviteToken, revision}, fields) {
  return api.post('/attempts').send({id: randomUUID(), inviteToken, revision, ...fields});
}

/** An attempt without a video. `uploader` is a supertest agent with its upload token. */
export async function createAttempt(server, assessment, {trainee} = {}) {
  const {body} = await postAttempt(server.request(trainee?.token), assessment).expect(201);
  return {...body, uploader: server.request(body.uploadToken)};
}

export async function fetchAttempt(user, {id}) {
  return (await user.api.get(`/attempts/${id}`).expect(200)).body;
}

/** Uploads `video`, or one with the given script, runs the jobs, and returns the attempt as the manager sees it. */
export async function createScoredAttempt(server, assessment, {trainee, video, ...script} = {}) {
  const attempt = await createAttempt(server, assessment, {trainee});
  await uploadVideo(attempt.uploader, {
    kind: 'attempt',
    parentId: attempt.id,
    video: video ?? createScriptedVideo(script),
  });
  await server.drainJobs();
  return fetchAttempt(assessment.manager, attempt);
}
