import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readConfig} from '../../src/config.js';
import {PRODUCTION_SETTINGS} from './settings.js';

for (const name of Object.keys(PRODUCTION_SETTINGS)) {
  test(`requires ${name}`, () => {
    assert.throws(() => readConfig({...PRODUCTION_SETTINGS, [name]: undefined}), new RegExp(`${name}: is required`));
  });
}

for (const [name, value] of [
  ['SIGNING_SECRET', 'short'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'example.com'],
]) {
  test(`refuses ${name}=${value}`, () => {
    assert.throws(() => readConfig({...PRODUCTION_SETTINGS, [name]: value}), new RegExp(`${name}: `));
  });
}

test('removes a trailing slash from PUBLIC_URL', () => {
  assert.equal(
    readConfig({...PRODUCTION_SETTINGS, PUBLIC_URL: 'https://example.com/'}).publicUrl,
    'https://example.com',
  );
});

test('listens on loopback by default', () => {
  assert.equal(readConfig(PRODUCTION_SETTINGS).host, '127.0.0.1');
});
