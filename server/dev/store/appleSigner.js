import 'reflect-metadata';
import {X509Certificate} from 'node:crypto';
import {BasicConstraintsExtension, Extension, X509CertificateGenerator} from '@peculiar/x509';
import {CompactSign} from 'jose';
import {INTERMEDIATE_EXTENSION_OID, LEAF_EXTENSION_OID} from '../../src/features/plans/appleSignature.js';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const DER_NULL = Uint8Array.of(5, 0);
const DAY_MS = 86_400_000;

async function issueCertificate({subject, issuer, isAuthority, oid}) {
  const {publicKey, privateKey} = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + 365 * DAY_MS),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(isAuthority), ...(oid ? [new Extension(oid, false, DER_NULL)] : [])],
  });
  return {subject, privateKey, base64: certificate.toString('base64')};
}

/** Signs payloads as the App Store does, under a new root. The options let tests build a faulty chain. */
export async function createAppleSigner({
  leafOid = LEAF_EXTENSION_OID,
  intermediateOid = INTERMEDIATE_EXTENSION_OID,
  isIntermediateAuthority = true,
  chainLength = 3,
} = {}) {
  const root = await issueCertificate({subject: 'CN=Dev root', isAuthority: true});
  const intermediate = await issueCertificate({
    subject: 'CN=Dev intermediate',
    issuer: root,
    isAuthority: isIntermediateAuthority,
    oid: intermediateOid,
  });
  const leaf = await issueCertificate({subject: 'CN=Dev leaf', issuer: intermediate, isAuthority: false, oid: leafOid});
  const x5c = [leaf, intermediate, root].slice(0, chainLength).map(({base64}) => base64);

  return {
    rootCertificate: new X509Certificate(Buffer.from(root.base64, 'base64')),
    signPayload: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify({signedDate: Date.now(), ...payload})))
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
