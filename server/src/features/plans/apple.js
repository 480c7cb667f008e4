import {verifyAppleSignature} from './appleSignature.js';
import {requireOneOf, requireValid} from './receiptChecks.js';

const IS_REVOKED_BY_NOTIFICATION_TYPE = {REFUND: true, REVOKE: true, REFUND_REVERSED: false};

function createPurchase(transaction, {bundleId}) {
  requireOneOf('bundleId', transaction.bundleId, [bundleId]);
  requireValid(typeof transaction.originalTransactionId === 'string', 'originalTransactionId is missing');
  return {
    store: 'apple',
    environment: transaction.environment,
    purchaseKey: transaction.originalTransactionId,
    accountId: transaction.appAccountToken?.toLowerCase() ?? null,
    isRevoked: transaction.revocationDate !== undefined,
    signedAt: new Date(transaction.signedDate),
  };
}

/** @returns {Promise<import('./receiptChecks.js').Purchase>} */
export async function verifyAppleReceipt({signedTransaction}, settings) {
  const transaction = await verifyAppleSignature(signedTransaction, settings.rootCertificate);
  requireOneOf('environment', transaction.environment, settings.environments);
  requireOneOf('productId', transaction.productId, [settings.productId]);
  requireOneOf('type', transaction.type, ['Non-Consumable']);
  return createPurchase(transaction, settings);
}

/** Returns the purchase whose refund state the notification changes, or null for any other notification. */
export async function verifyAppleNotification({signedPayload}, settings) {
  const notification = await verifyAppleSignature(signedPayload, settings.rootCertificate);
  const isRevoked = IS_REVOKED_BY_NOTIFICATION_TYPE[notification.notificationType];
  if (isRevoked === undefined) {
    return null;
  }
  const transaction = await verifyAppleSignature(notification.data?.signedTransactionInfo, settings.rootCertificate);
  return {...createPurchase(transaction, settings), isRevoked, signedAt: new Date(notification.signedDate)};
}
