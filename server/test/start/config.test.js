import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readConfig} from '../../src/config.js';
import {PRODUCTION_SETTINGS} from './settings.js';

for (const name of Object.keys(PRODUCTION_SETTINGS)) {
  test(`requires ${name}`, () => {
    assert.throws(() => readConfig({...PRODUCTION_SETTINGS, [name]: undefined}), new RegExp(`${name}: is required`));
  });
}

test('names all missing settings at once', () => {
  assert.throws(() => readConfig({}), {
    problems: Object.keys(PRODUCTION_SETTINGS).map((name) => `${name}: is required`),
  });
});

for (const [name, value] of [
  ['SIGNING_SECRET', 'short'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'localhost:3000'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['DATABASE_URL', ''],
  ['MAIL_FROM', ''],
  ['MEDIA_DIRECTORY', ''],
]) {
  test(`refuses ${name}=${value}`, () => {
    assert.throws(() => readConfig({...PRODUCTION_SETTINGS, [name]: value}), new RegExp(`${name}: `));
  });
}

test('does not print the password in an invalid SMTP_URL', () => {
  const settings = {...PRODUCTION_SETTINGS, SMTP_URL: 'smtp://user:top/secret@mail.invalid'};

  assert.throws(
    () => readConfig(settings),
    ({message}) => message.includes('SMTP_URL') && !message.includes('secret'),
  );
});

test('removes a trailing slash from PUBLIC_URL', () => {
  assert.equal(
    readConfig({...PRODUCTION_SETTINGS, PUBLIC_URL: 'https://example.com/'}).publicUrl,
    'https://example.com',
  );
});

test('listens on loopback by default', () => {
  assert.equal(readConfig(PRODUCTION_SETTINGS).host, '127.0.0.1');
});
