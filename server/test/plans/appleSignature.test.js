import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createAppleSigner} from '../../dev/store/appleSigner.js';
import {APPLE_ROOT_CERTIFICATE, verifyAppleSignature} from '../../src/features/plans/appleSignature.js';

const encodePart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const signer = await createAppleSigner();

function assertRefused(jws, rootCertificate, message) {
  return assert.rejects(verifyAppleSignature(jws, rootCertificate), {code: 'invalid_receipt', message});
}

test('pins Apple Root CA - G3', () => {
  assert.equal(
    APPLE_ROOT_CERTIFICATE.fingerprint256.replaceAll(':', ''),
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});

test('returns the payload of a valid chain', async () => {
  const payload = await verifyAppleSignature(await signer.signPayload({productId: 'pro'}), signer.rootCertificate);

  assert.equal(payload.productId, 'pro');
});

test('refuses a chain under another root of the same name', async () => {
  const otherSigner = await createAppleSigner();

  await assertRefused(await otherSigner.signPayload({}), signer.rootCertificate, /trusted root/);
});

for (const [name, options, message] of [
  ['a leaf without its extension', {leafOid: null}, /leaf lacks/],
  ['an intermediate without its extension', {intermediateOid: null}, /intermediate lacks/],
  ['an intermediate that is not a CA', {isIntermediateAuthority: false}, /trusted root/],
  ['a chain of two certificates', {chainLength: 2}, /3 certificates/],
]) {
  test(`refuses ${name}`, async () => {
    const faultySigner = await createAppleSigner(options);

    await assertRefused(await faultySigner.signPayload({}), faultySigner.rootCertificate, message);
  });
}

test('refuses a modified payload', async () => {
  const [header, , signature] = (await signer.signPayload({})).split('.');

  await assertRefused(`${header}.${encodePart({signedDate: 1})}.${signature}`, signer.rootCertificate, /signature/);
});

test('refuses an algorithm other than ES256', async () => {
  const [header, payload] = (await signer.signPayload({})).split('.');
  const unsignedHeader = encodePart({...JSON.parse(Buffer.from(header, 'base64url')), alg: 'none'});

  await assertRefused(`${unsignedHeader}.${payload}.`, signer.rootCertificate, /alg/);
});

test('refuses a payload signed after the certificates expired', async () => {
  const jws = await signer.signPayload({signedDate: Date.now() + 400 * 86_400_000});

  await assertRefused(jws, signer.rootCertificate, /not valid at/);
});

test('refuses text that is not a JWS', async () => {
  await assertRefused('receipt', signer.rootCertificate, /signed data is invalid/);
});
