import {cleanEnv, host, makeValidator, str} from 'envalid';
import {readAnalysisSettings} from './analysis/settings.js';
import {readStoreSettings} from './features/plans/settings.js';
import {readWorkspaceSettings} from './features/workspaces/settings.js';
import {readAllSettings, throwOnInvalidSettings} from './base/settings/reporter.js';
import {httpUrl, integerBetween, urlWithScheme} from './base/settings/validators.js';
import {readStorageSettings} from './base/storage/settings.js';

const MIN_SECRET_LENGTH = 32;

const secret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(`must have at least ${MIN_SECRET_LENGTH} characters; generate one with "openssl rand -hex 32"`);
  }
  return value;
});

const nonEmptyText = makeValidator((value) => {
  if (value.trim() === '') {
    throw new Error('must not be empty');
  }
  return value;
});

const SETTINGS = {
  DATABASE_URL: nonEmptyText(),
  DATABASE_POOL_SIZE: integerBetween(2, 500)({default: 10}),
  HOST: host({default: '127.0.0.1'}),
  PORT: integerBetween(0, 65535)({default: 3000}),
  PUBLIC_URL: httpUrl(),
  SIGNING_SECRET: secret(),
  SMTP_URL: urlWithScheme('smtp', 'smtps')(),
  MAIL_FROM: nonEmptyText(),
  // Addresses or subnets of the reverse proxies whose X-Forwarded-For is trusted, in Express's notation.
  TRUSTED_PROXIES: str({default: 'loopback'}),
  WORKER_CONCURRENCY: integerBetween(1, 64)({default: 2}),
  LOG_LEVEL: str({choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info'}),
  APPLE_TEAM_ID: str({default: ''}),
  ANDROID_CERTIFICATE_FINGERPRINTS: str({default: ''}),
};

function splitList(text) {
  return text.split(/[\s,]+/).filter(Boolean);
}

function readCoreSettings(environment) {
  return cleanEnv(environment, SETTINGS, {reporter: throwOnInvalidSettings});
}

/** Validates the environment variables. Throws an Error that names each missing or invalid one. */
export function readConfig(environment) {
  const [settings, storage, analysis, stores, workspaces] = readAllSettings(environment, [
    readCoreSettings,
    readStorageSettings,
    readAnalysisSettings,
    readStoreSettings,
    readWorkspaceSettings,
  ]);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    signingSecret: settings.SIGNING_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    ...storage,
    ...workspaces,
    trustedProxies: splitList(settings.TRUSTED_PROXIES),
    workerConcurrency: settings.WORKER_CONCURRENCY,
    logLevel: settings.LOG_LEVEL,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertificateFingerprints: splitList(settings.ANDROID_CERTIFICATE_FINGERPRINTS),
    analysis,
    stores,
  };
}
