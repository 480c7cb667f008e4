import {createPublicKey} from 'node:crypto';
import {bool, cleanEnv, makeValidator, str} from 'envalid';
import {throwOnInvalidSettings} from '../../base/settings/reporter.js';

const publicKey = makeValidator((value) =>
  createPublicKey({key: Buffer.from(value, 'base64'), format: 'der', type: 'spki'}),
);

const SETTINGS = {
  PRO_PRODUCT_ID: str({default: 'com.stepwright.app.pro'}),
  APPLE_BUNDLE_ID: str({default: undefined}),
  APPLE_ACCEPT_SANDBOX: bool({default: false}),
  GOOGLE_PACKAGE_NAME: str({default: 'com.stepwright.app'}),
  GOOGLE_LICENSE_KEY: publicKey({default: undefined}),
};

/** `apple` is null without APPLE_BUNDLE_ID, and `google` without GOOGLE_LICENSE_KEY. */
export function readStoreSettings(environment) {
  const settings = cleanEnv(environment, SETTINGS, {reporter: throwOnInvalidSettings});
  const productId = settings.PRO_PRODUCT_ID;
  const environments = settings.APPLE_ACCEPT_SANDBOX ? ['Production', 'Sandbox'] : ['Production'];
  return {
    apple: settings.APPLE_BUNDLE_ID ? {productId, bundleId: settings.APPLE_BUNDLE_ID, environments} : null,
    google: settings.GOOGLE_LICENSE_KEY
      ? {productId, packageName: settings.GOOGLE_PACKAGE_NAME, licenseKey: settings.GOOGLE_LICENSE_KEY}
      : null,
  };
}
