import {createAssessedSop, createReadySop, createScoredAttempt, createUser} from '../support/factories.js';

/** The visible text of `html`, roughly: tags removed and white space collapsed. */
export function extractText(html) {
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

export async function createSharedSop(server) {
  const user = await createUser(server);
  const sop = await createReadySop(server, user);
  const {body} = await user.api.post(`/sops/${sop.id}/share`);
  return {user, sop, path: new URL(body.url).pathname};
}

export async function createSharedResult(server, {includeMedia = false, ...script} = {}) {
  const {manager, assessment} = await createAssessedSop(server);
  const attempt = await createScoredAttempt(server, assessment, script);
  const {body} = await manager.api.post(`/attempts/${attempt.id}/share`).send({includeMedia});
  return {manager, attempt, path: new URL(body.url).pathname};
}

export async function fetchPageText(server, path) {
  return extractText((await server.request().get(path).expect(200)).text);
}
