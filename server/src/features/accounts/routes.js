import {Router} from 'express';
import {setPassword} from './auth/passwords.js';
import {getClientAddress} from '../../base/http/clientAddress.js';
import {authorizeWorkspace} from '../workspaces/authorization.js';
import {deleteUser, describeUser, updateUser} from './users.js';

/** `eraseUserData(transaction, userId)` removes what other features hold of an account that is being deleted. */
export function createUsersRouter(dependencies, eraseUserData) {
  const {knex} = dependencies;
  const router = Router();

  router.get('/me', async ({actor}, response) => {
    response.json(await describeUser(knex, authorizeWorkspace(actor, 'readWorkspace')));
  });

  router.patch('/me', async ({actor, body}, response) => {
    const member = authorizeWorkspace(actor, 'readWorkspace');
    await updateUser(knex, member.userId, body);
    response.json(await describeUser(knex, member));
  });

  router.put('/me/password', async ({actor, user, session, ip, body}, response) => {
    const member = authorizeWorkspace(actor, 'readWorkspace');
    await setPassword(dependencies, {...body, user, session, ipAddress: getClientAddress({ip})});
    response.json(await describeUser(knex, member));
  });

  router.delete('/me', async ({user}, response) => {
    await deleteUser(knex, user, eraseUserData);
    response.status(204).end();
  });

  return router;
}
