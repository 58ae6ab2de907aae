import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { z } from 'zod';

// Apple's root also vouches for certificates whose keys developers hold. These marks tell the
// App Store's own signer from those.
export const RECEIPT_SIGNER_MARK = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

function isIssued(certificate: X509Certificate, issuer: X509Certificate, mark: string): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey) &&
    new ParsedCertificate(certificate.toString()).getExtension(mark) !== null
  );
}

function isValidAt(certificate: X509Certificate, time: number): boolean {
  return Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);
}

/** The payload of a JWS that the App Store signed. Rejects for any other signer. */
export async function readSignedData(jws: string, rootFingerprint: string): Promise<unknown> {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const [signer, intermediate, root] = chain;
  const isTrusted =
    root.fingerprint256 === rootFingerprint &&
    isIssued(intermediate, root, INTERMEDIATE_MARK) &&
    isIssued(signer, intermediate, RECEIPT_SIGNER_MARK);
  if (!isTrusted) throw new Error("The certificate chain is not the App Store's.");

  const { payload } = await jwtVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
  const signedAt = z.number().parse(payload.signedDate);
  if (!chain.every((certificate) => isValidAt(certificate, signedAt))) {
    throw new Error('A certificate was not valid when the data was signed.');
  }
  return payload;
}
