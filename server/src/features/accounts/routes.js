import {Router} from 'express';
import {setPassword} from './auth/passwords.js';
import {getClientAddress} from '../../base/http/clientAddress.js';
import {deleteUser, describeUser, updateUser} from './users.js';

/** `eraseUserData(transaction, userId)` removes what other features hold of an account that is being deleted. */
export function createUsersRouter(dependencies, eraseUserData) {
  const {knex} = dependencies;
  const router = Router();

  router.get('/me', async ({user}, response) => {
    response.json(await describeUser(knex, user.id));
  });

  router.patch('/me', async ({user, body}, response) => {
    await updateUser(knex, user.id, body);
    response.json(await describeUser(knex, user.id));
  });

  router.put('/me/password', async ({user, session, ip, body}, response) => {
    await setPassword(dependencies, {...body, user, session, ipAddress: getClientAddress({ip})});
    response.json(await describeUser(knex, user.id));
  });

  router.delete('/me', async ({user}, response) => {
    await deleteUser(knex, user, eraseUserData);
    response.status(204).end();
  });

  return router;
}
