import type { KeyObject } from 'node:crypto';
import { APP_ID, PLUS_PRODUCT_ID } from '@forelook/contract';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { RefusedError } from '../refused-error';
import { STORE_TIMEOUT_MS, type StoreVerifier } from '../store-verifier';
import { readSignedData } from './signed-data';

export const APP_STORE = {
  /** SHA-256 of Apple Root CA - G3. */
  rootFingerprint:
    '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
  urls: {
    Production: 'https://api.storekit.apple.com',
    Sandbox: 'https://api.storekit-sandbox.apple.com',
  },
};

interface ApiKey {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const ACTIVE = 1;
const IN_GRACE = 4;
const UNKNOWN_TRANSACTION_CODES = [4040005, 4040010];

// App Review buys in the sandbox, against the live server.
const environmentSchema = z.enum(['Production', 'Sandbox']);

const plusTransactionSchema = z.object({
  bundleId: z.literal(APP_ID),
  productId: z.literal(PLUS_PRODUCT_ID),
  environment: environmentSchema,
  originalTransactionId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
});
const refusalSchema = z.object({ errorCode: z.number() });

async function fetchStatus(url: string, transactionId: string, key: ApiKey) {
  const token = await new SignJWT({ bid: APP_ID })
    .setProtectedHeader({ alg: 'ES256', kid: key.keyId, typ: 'JWT' })
    .setIssuer(key.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(key.privateKey);
  const reply = await fetch(`${url}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`, {
    headers: { authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  if (reply.status === 404) {
    const { errorCode } = refusalSchema.parse(await reply.json());
    if (UNKNOWN_TRANSACTION_CODES.includes(errorCode)) return undefined;
  }
  if (!reply.ok) throw new RefusedError(reply.status);
  return statusesSchema
    .parse(await reply.json())
    .data.flatMap((group) => group.lastTransactions)
    .find((last) => last.originalTransactionId === transactionId);
}

export function createAppStoreVerifier(host: typeof APP_STORE, key: ApiKey): StoreVerifier {
  const read = (jws: string) => readSignedData(jws, host.rootFingerprint);

  return {
    // A receipt still verifies after a refund, so it only names the purchase and grants nothing.
    async identify(receipt) {
      const { data } = plusTransactionSchema.safeParse(await read(receipt).catch(() => null));
      return data ? `${data.environment}:${data.originalTransactionId}` : null;
    },

    async lookUp(purchaseId) {
      const [environment, transactionId] = z
        .tuple([environmentSchema, z.string()])
        .parse(purchaseId.split(':'));
      const last = await fetchStatus(host.urls[environment], transactionId, key);
      if (!last) return null;
      const transaction = plusTransactionSchema.safeParse(await read(last.signedTransactionInfo));
      if (!transaction.success) return null;

      const { expiresDate, revocationDate, appAccountToken } = transaction.data;
      const renewal = renewalSchema.parse(await read(last.signedRenewalInfo));
      const ends = { [ACTIVE]: expiresDate, [IN_GRACE]: renewal.gracePeriodExpiresDate }[
        last.status
      ];
      return {
        accountId: appAccountToken ?? null,
        grantedUntil: ends === undefined || revocationDate !== undefined ? null : new Date(ends),
        renews: renewal.autoRenewStatus === 1,
      };
    },
  };
}
