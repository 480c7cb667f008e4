import {generateKeyPair, sign} from 'node:crypto';
import {promisify} from 'node:util';
import express from 'express';
import {createAppleSigner} from './appleSigner.js';

const APP_ID = 'com.stepwright.app';
const PRODUCT_ID = 'com.stepwright.app.pro';

/**
 * A stand-in for both app stores, with new keys on each start. The server trusts them only when it is given
 * `settings` and `appleRootCertificate`. `router` serves the app's fake billing (dev/billing in the app).
 */
export async function createDevStore() {
  const {rootCertificate, signPayload} = await createAppleSigner();
  const googleKeys = await promisify(generateKeyPair)('rsa', {modulusLength: 2048});

  async function createAppleReceipt(accountId, fields) {
    const signedTransaction = await signPayload({
      bundleId: APP_ID,
      environment: 'Production',
      productId: PRODUCT_ID,
      type: 'Non-Consumable',
      originalTransactionId: `purchase-${accountId}`,
      appAccountToken: accountId,
      ...fields,
    });
    return {platform: 'ios', signedTransaction};
  }

  function createGoogleReceipt(accountId, fields) {
    const purchaseJson = JSON.stringify({
      packageName: APP_ID,
      productId: PRODUCT_ID,
      purchaseState: 0,
      purchaseTime: Date.now(),
      purchaseToken: `purchase-${accountId}`,
      obfuscatedAccountId: accountId,
      ...fields,
    });
    const signature = sign('sha1', Buffer.from(purchaseJson), googleKeys.privateKey).toString('base64');
    return {platform: 'android', purchaseJson, signature};
  }

  const router = express.Router().post('/dev/store/receipts', express.json(), async ({body}, response) => {
    response.json(await (body.platform === 'android' ? createGoogleReceipt : createAppleReceipt)(body.accountId));
  });

  return {
    settings: {
      APPLE_BUNDLE_ID: APP_ID,
      GOOGLE_LICENSE_KEY: googleKeys.publicKey.export({format: 'der', type: 'spki'}).toString('base64'),
    },
    appleRootCertificate: rootCertificate,
    router,
    signApplePayload: signPayload,
    createAppleReceipt,
    createGoogleReceipt,
  };
}
