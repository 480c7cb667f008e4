import 'reflect-metadata';
import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {X509Certificate as ParsedCertificate} from '@peculiar/x509';
import {compactVerify, decodeProtectedHeader} from 'jose';
import {ApiError} from '../../base/errors.js';
import {requireValid} from './receiptChecks.js';

export const APPLE_ROOT_CERTIFICATE = new X509Certificate(readFileSync(new URL('AppleRootCA-G3.pem', import.meta.url)));

// Apple issues other certificates under the same root; only these extensions mark the receipt-signing chain.
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';
const CLOCK_TOLERANCE_MS = 60_000;

function isIssuedBy(certificate, issuer) {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

// node:crypto does not list custom extensions.
function hasExtension(certificate, oid) {
  return new ParsedCertificate(certificate.raw).getExtension(oid) !== null;
}

function isValidAt({validFrom, validTo}, timeMs) {
  return Date.parse(validFrom) - CLOCK_TOLERANCE_MS <= timeMs && timeMs <= Date.parse(validTo) + CLOCK_TOLERANCE_MS;
}

async function readVerifiedPayload(jws, root) {
  const {x5c} = decodeProtectedHeader(jws);
  requireValid(x5c?.length === 3, 'x5c does not hold 3 certificates');
  // The supplied root is ignored in favor of the pinned one.
  const [leaf, intermediate] = x5c.slice(0, 2).map((text) => new X509Certificate(Buffer.from(text, 'base64')));
  requireValid(
    isIssuedBy(intermediate, root) && isIssuedBy(leaf, intermediate),
    'x5c does not chain to the trusted root',
  );
  requireValid(hasExtension(leaf, LEAF_EXTENSION_OID), `leaf lacks extension ${LEAF_EXTENSION_OID}`);
  requireValid(
    hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID),
    `intermediate lacks extension ${INTERMEDIATE_EXTENSION_OID}`,
  );

  const verified = await compactVerify(jws, leaf.publicKey, {algorithms: ['ES256']});
  const payload = JSON.parse(Buffer.from(verified.payload).toString());
  const isChainValid = [leaf, intermediate, root].every((certificate) => isValidAt(certificate, payload.signedDate));
  requireValid(isChainValid, `a certificate is not valid at signedDate ${payload.signedDate}`);
  return payload;
}

/** Returns the payload of a JWS that the App Store signed under `rootCertificate`, or throws `invalid_receipt`. */
export async function verifyAppleSignature(jws, rootCertificate) {
  try {
    return await readVerifiedPayload(jws, rootCertificate);
  } catch (error) {
    throw new ApiError('invalid_receipt', `signed data is invalid: ${error.message}`);
  }
}
