import {Router} from 'express';
import {ApiError} from '../../base/errors.js';
import {describeUser} from '../accounts/users.js';
import {authorizeWorkspace} from '../workspaces/authorization.js';
import {verifyAppleNotification, verifyAppleReceipt} from './apple.js';
import {APPLE_ROOT_CERTIFICATE} from './appleSignature.js';
import {verifyGoogleReceipt} from './google.js';
import {claimPurchase, recordRefundState} from './purchases.js';

/** No setting changes `appleRootCertificate`: only an entry point's code can hand in another. */
export function createPlansRouter({config, knex, appleRootCertificate = APPLE_ROOT_CERTIFICATE}) {
  const router = Router();

  function requireStoreSettings(store) {
    if (!config.stores[store]) {
      throw new ApiError('store_unavailable', `store ${store} is not configured`);
    }
    return config.stores[store];
  }

  const getAppleSettings = () => ({...requireStoreSettings('apple'), rootCertificate: appleRootCertificate});

  router.post('/plan/receipt', async ({actor, body}, response) => {
    const member = authorizeWorkspace(actor, 'managePlan');
    const purchase =
      body.platform === 'ios'
        ? await verifyAppleReceipt(body, getAppleSettings())
        : verifyGoogleReceipt(body, requireStoreSettings('google'));
    await claimPurchase(knex, member, purchase);
    response.json(await describeUser(knex, member));
  });

  router.post('/plan/apple-notifications', async ({body}, response) => {
    const purchase = await verifyAppleNotification(body, getAppleSettings());
    if (purchase) {
      await recordRefundState(knex, purchase);
    }
    response.status(204).end();
  });

  return router;
}
