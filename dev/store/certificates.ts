import 'reflect-metadata';
import { KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { addYears, subYears } from 'date-fns';
import { type JWTPayload, SignJWT } from 'jose';
import {
  INTERMEDIATE_MARK,
  RECEIPT_SIGNER_MARK,
} from '../../apps/server/src/billing/apple/signed-data';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

interface Certificate {
  name: string;
  der: Buffer;
  privateKey: webcrypto.CryptoKey;
}

export async function mintCertificate(
  name: string,
  { issuer, isCa = false, mark }: { issuer?: Certificate; isCa?: boolean; mark?: string },
): Promise<Certificate> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: subYears(Date.now(), 1),
    notAfter: addYears(Date.now(), 1),
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isCa, undefined, true),
      ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return { name, der: Buffer.from(certificate.rawData), privateKey: keys.privateKey };
}

/** A chain with the shape of the App Store's, under a new root. */
export async function mintChain() {
  const root = await mintCertificate('Root', { isCa: true });
  const intermediate = await mintCertificate('Intermediate', {
    issuer: root,
    isCa: true,
    mark: INTERMEDIATE_MARK,
  });
  const signer = await mintCertificate('Signer', {
    issuer: intermediate,
    mark: RECEIPT_SIGNER_MARK,
  });
  const rootFingerprint = new X509Certificate(root.der).fingerprint256;
  return { signer, intermediate, root, rootFingerprint };
}
export type Chain = Awaited<ReturnType<typeof mintChain>>;

export function signData({ signer, intermediate, root }: Chain, payload: JWTPayload) {
  const x5c = [signer, intermediate, root].map(({ der }) => der.toString('base64'));
  return new SignJWT({ signedDate: Date.now(), ...payload })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(KeyObject.from(signer.privateKey));
}
