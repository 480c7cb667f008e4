import {createReadySop, reviewSop} from '../../server/test/support/factories.js';

export const ASSESSMENTS_TAB = {name: 'Home', params: {screen: 'Assessments'}};

export async function createPublishedSop(server, manager, title) {
  return reviewSop(manager, await createReadySop(server, manager, {title}));
}

/** Resolves with the ids of `items`, which are `{name, email?, externalId?, groups?}`. */
export async function importTrainees(manager, items) {
  return (await manager.api.post('/trainee-imports').send({items}).expect(200)).body.traineeIds;
}

/** Opens the app on the People view of the Assessments tab. */
export async function openRoster(stack, user, options) {
  const page = await stack.openApp({user, route: ASSESSMENTS_TAB, ...options});
  await page.getByRole('tab', {name: 'People'}).click();
  return page;
}
