import {resolve} from 'node:path';
import {cleanEnv, makeValidator, str} from 'envalid';
import {throwOnInvalidSettings} from '../settings/reporter.js';
import {httpUrl, omitEmptyVariables} from '../settings/validators.js';

// The SDK also takes an ARN as a bucket, and derives another host from it.
const bucketName = makeValidator((value) => {
  if (!/^[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]$/.test(value)) {
    throw new Error(`must be 3 to 63 lower-case letters, digits, dots or hyphens, got "${value}"`);
  }
  return value;
});

const DIRECTORY_SETTINGS = {MEDIA_DIRECTORY: str()};

const S3_SETTINGS = {
  S3_ENDPOINT: httpUrl(),
  S3_BUCKET: bucketName(),
  S3_REGION: str({default: 'us-east-1'}),
  S3_ACCESS_KEY_ID: str(),
  S3_SECRET_ACCESS_KEY: str(),
};

/**
 * Returns `{s3}` when any S3 setting is present, so that an incomplete set is refused instead of ignored, and otherwise
 * `{mediaDirectory}`. An empty variable counts as unset.
 */
export function readStorageSettings(environment) {
  const variables = omitEmptyVariables(environment);
  const readSettings = (validators) => cleanEnv(variables, validators, {reporter: throwOnInvalidSettings});
  if (!Object.keys(S3_SETTINGS).some((name) => name in variables)) {
    return {mediaDirectory: resolve(readSettings(DIRECTORY_SETTINGS).MEDIA_DIRECTORY)};
  }
  const settings = readSettings(S3_SETTINGS);
  return {
    s3: {
      endpoint: settings.S3_ENDPOINT,
      bucket: settings.S3_BUCKET,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  };
}
