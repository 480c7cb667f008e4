import assert from 'node:assert/strict';
import test from 'node:test';
import express from 'express';
import supertest from 'supertest';
import {createPagesRouter} from '../../src/pages/index.js';
import {createEmail} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {createSharedSop} from './support.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = useTestServer({
  environment: {APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT},
});

function createPagesClient(overrides) {
  return supertest(express().use(createPagesRouter({...server.dependencies, ...overrides})));
}

for (const path of ['/', '/s/unknown', '/r/unknown', '/i/unknown', '/a/unknown']) {
  test(`${path} forbids indexing, referrers, caching and inline scripts`, async () => {
    const {headers} = await server.request().get(path);

    assert.match(headers['x-robots-tag'], /noindex/);
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['cache-control'], 'no-store');
    assert.match(headers['content-security-policy'], /default-src 'none'.*script-src 'self';style-src 'self'$/);
  });
}

for (const path of [`/s/${'a'.repeat(21)}`, '/r/%00', '/i/%E0%A4%A']) {
  test(`${path} returns the unavailable page`, async () => {
    const response = await server.request().get(path).expect(404);

    assert.match(response.text, /This link is no longer available/);
  });
}

test('loading the sign-in page does not consume its token', async () => {
  const email = createEmail();
  await server.request().post('/auth/link').send({email}).expect(202);
  const [path, linkToken] = server.mails.findLast(({to}) => to === email).text.match(/\/a\/([\w-]+)/);

  await server.request().head(path).expect(200);
  const response = await server.request().get(path).expect(200);

  assert.ok(response.text.includes(`href="stepwright://sign-in/${linkToken}"`));
  await server.request().post('/auth/verify').send({linkToken}).expect(200);
});

test('a database failure returns an HTML error page', async () => {
  const {path} = await createSharedSop(server);
  const knex = () => {
    throw new Error('connection refused');
  };

  const response = await createPagesClient({knex}).get(path).expect(500);

  assert.match(response.text, /We couldn’t load this page/);
});

test('the Apple association file lists the sign-in and invite paths', async () => {
  const {body} = await server.request().get('/.well-known/apple-app-site-association').expect(200);

  assert.deepEqual(body.applinks.details, [
    {appIDs: ['ABCDE12345.com.stepwright.app'], components: [{'/': '/a/*'}, {'/': '/i/*'}]},
  ]);
});

test('the Android asset links name the package and its certificate', async () => {
  const {body} = await server.request().get('/.well-known/assetlinks.json').expect(200);

  assert.deepEqual(body[0].target, {
    namespace: 'android_app',
    package_name: 'com.stepwright.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('the app link files are absent without their settings', async () => {
  const client = createPagesClient({config: {androidCertificateFingerprints: []}});

  await client.get('/.well-known/apple-app-site-association').expect(404);
  await client.get('/.well-known/assetlinks.json').expect(404);
});
