import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readStorageSettings} from '../../src/base/storage/settings.js';

const S3_VARIABLES = {
  S3_ENDPOINT: 'https://s3.invalid',
  S3_BUCKET: 'media',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test('selects the directory when the S3 variables are empty', () => {
  assert.deepEqual(readStorageSettings({MEDIA_DIRECTORY: '/media', S3_BUCKET: ''}), {mediaDirectory: '/media'});
});

test('needs no directory with S3', () => {
  assert.equal(readStorageSettings(S3_VARIABLES).s3.bucket, 'media');
});

for (const name of Object.keys(S3_VARIABLES)) {
  test(`requires ${name} when another S3 variable is set`, () => {
    const variables = {...S3_VARIABLES, MEDIA_DIRECTORY: '/media', [name]: ''};

    assert.throws(() => readStorageSettings(variables), new RegExp(`${name}: is required`));
  });
}

for (const [name, value] of [
  ['S3_ENDPOINT', 's3.invalid:9000'],
  ['S3_BUCKET', 'arn:aws:s3:::media'],
]) {
  test(`refuses ${name}=${value}`, () => {
    assert.throws(() => readStorageSettings({...S3_VARIABLES, [name]: value}), new RegExp(`${name}: must be`));
  });
}
