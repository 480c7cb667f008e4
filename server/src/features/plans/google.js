import {verify} from 'node:crypto';
import {ApiError} from '../../base/errors.js';
import {requireOneOf, requireValid} from './receiptChecks.js';

// The values in the signed JSON, which differ from those of the Play Billing Library's constants.
const PURCHASED_STATE = 0;
const PENDING_STATE = 4;

/** @returns {import('./receiptChecks.js').Purchase} */
export function verifyGoogleReceipt({purchaseJson, signature}, {licenseKey, packageName, productId}) {
  const isSigned = verify('sha1', Buffer.from(purchaseJson), licenseKey, Buffer.from(signature, 'base64'));
  requireValid(isSigned, 'signature does not match purchaseJson');

  const purchase = JSON.parse(purchaseJson);
  requireOneOf('packageName', purchase.packageName, [packageName]);
  requireOneOf('productId', purchase.productId, [productId]);
  requireValid(typeof purchase.purchaseToken === 'string', 'purchaseToken is missing');
  if (purchase.purchaseState === PENDING_STATE) {
    throw new ApiError('purchase_pending', `purchaseState is ${PENDING_STATE} (pending)`);
  }
  requireOneOf('purchaseState', purchase.purchaseState, [PURCHASED_STATE]);
  return {
    store: 'google',
    environment: 'Production',
    purchaseKey: purchase.purchaseToken,
    accountId: purchase.obfuscatedAccountId ?? null,
    isRevoked: false,
    signedAt: new Date(purchase.purchaseTime),
  };
}
