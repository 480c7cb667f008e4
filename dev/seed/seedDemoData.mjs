import {createDemoClient, createSampleAttempt, createSampleSop} from './demoClient.mjs';
import {seedTraining} from './seedTraining.mjs';

export const TEST_PASSWORD = 'stepwright-demo';
export const TEST_LOGINS = {
  pro: {email: 'pro@example.com', displayName: 'Demo Manager'},
  author: {email: 'author@example.com', displayName: 'Demo Expert'},
  free: {email: 'free@example.com', displayName: 'Demo Author'},
};

const TRAINEE_TAKES = {
  faithful: {traineeName: 'Trainee 04', sampleName: 'water-filter-faithful'},
  unrelated: {traineeName: 'Trainee 15', sampleName: 'flat-tire'},
  stepOmitted: {traineeName: 'Trainee 07', sampleName: 'water-filter-step-omitted'},
  stepMoved: {traineeName: 'Trainee 11', sampleName: 'water-filter-step-moved'},
};

async function createAccount(server, {email, displayName}, plan = 'free') {
  const anonymousClient = createDemoClient(server.url);
  await anonymousClient.post('/auth/link', {email});
  const [code] = server.mails.findLast((mail) => mail.to === email).text.match(/^\d{8}$/m);
  const {token, user} = await anonymousClient.post('/auth/verify', {email, code});
  await server.knex('workspaces').where({id: user.workspaceId}).update({plan});

  const client = createDemoClient(server.url, token);
  await client.patch('/me', {displayName});
  return {client, user: {...(await client.put('/me/password', {password: TEST_PASSWORD})), token}};
}

/** A second member of the admin's workspace. Its `client` selects that workspace. */
async function createAuthor(server, adminClient, workspaceId) {
  const {client, user} = await createAccount(server, TEST_LOGINS.author);
  await adminClient.patch(`/workspaces/${workspaceId}`, {name: 'Demo Workshop'});
  const {id} = await adminClient.post(`/workspaces/${workspaceId}/invitations`, {email: user.email, role: 'author'});
  await client.post(`/me/invitations/${id}/accept`);
  client.defaults.headers['Workspace-Id'] = workspaceId;
  return {client, user};
}

/** Creates the test logins, and sends the sample videos through the real pipeline. */
export async function seedDemoData(server) {
  const {client, user} = await createAccount(server, TEST_LOGINS.pro, 'pro');
  const freeAccount = await createAccount(server, TEST_LOGINS.free);
  const authorAccount = await createAuthor(server, client, user.workspaceId);
  const sops = {
    flatTire: await createSampleSop(authorAccount.client, 'flat-tire'),
    coffeeMachine: await createSampleSop(client, 'coffee-machine'),
    waterFilter: await createSampleSop(client, 'water-filter'),
  };
  const {url: shareUrl} = await client.post(`/sops/${sops.waterFilter.id}/share`);

  const people = await seedTraining(client, sops);
  const attempts = {};
  for (const [name, {traineeName, sampleName}] of Object.entries(TRAINEE_TAKES)) {
    const assessment = await client.post('/assessments', {sopId: sops.waterFilter.id, traineeName, passMark: 85});
    attempts[name] = await createSampleAttempt(client, assessment, sampleName);
  }
  const openAssessment = await client.post('/assessments', {sopId: sops.coffeeMachine.id, traineeName: 'Trainee 02'});
  return {
    client,
    user,
    freeUser: freeAccount.user,
    authorUser: authorAccount.user,
    authorClient: authorAccount.client,
    sops,
    shareUrl,
    attempts,
    openAssessment,
    people,
  };
}
