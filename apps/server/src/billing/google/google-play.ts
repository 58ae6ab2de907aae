import { APP_ID, PLUS_PRODUCT_ID } from '@forelook/contract';
import { z } from 'zod';
import { RefusedError } from '../refused-error';
import { STORE_TIMEOUT_MS, type StoreVerifier } from '../store-verifier';
import { createAccessToken, type ServiceAccount } from './access-token';

export const GOOGLE_PLAY = {
  url: 'https://androidpublisher.googleapis.com',
  tokenUrl: 'https://oauth2.googleapis.com/token',
};

// A cancelled subscription runs to the end of what was paid for. During grace, Play moves the
// expiry forward itself.
const GRANTING_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

/** A 404 may also mean that Play does not know the app, which says nothing about the token. */
async function refusesToken(reply: Response): Promise<boolean> {
  if (reply.status === 404) return (await reply.text()).includes('purchaseTokenNotFound');
  return reply.status === 400 || reply.status === 410;
}

function assertAnswered(reply: Response): void {
  if (!reply.ok) throw new RefusedError(reply.status);
}

export function createGooglePlayVerifier(
  host: typeof GOOGLE_PLAY,
  account: ServiceAccount,
): StoreVerifier {
  const accessToken = createAccessToken(host.tokenUrl, account);

  async function call(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetch(`${host.url}/androidpublisher/v3/applications/${APP_ID}/purchases/${path}`, {
      method,
      headers: { authorization: `Bearer ${await accessToken()}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
  }

  return {
    // A purchase token is opaque, and renewals keep it.
    identify: (receipt) => Promise.resolve(receipt),

    async lookUp(purchaseId) {
      const token = encodeURIComponent(purchaseId);
      const reply = await call('GET', `subscriptionsv2/tokens/${token}`);
      if (await refusesToken(reply)) return null;
      assertAnswered(reply);
      const subscription = subscriptionSchema.parse(await reply.json());
      const plus = subscription.lineItems.find((item) => item.productId === PLUS_PRODUCT_ID);
      if (!plus) return null;

      const accountId =
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null;
      if (!plus.expiryTime || !GRANTING_STATES.includes(subscription.subscriptionState)) {
        return { accountId, grantedUntil: null, renews: false };
      }
      const acknowledge = () =>
        call('POST', `subscriptions/${PLUS_PRODUCT_ID}/tokens/${token}:acknowledge`).then(
          assertAnswered,
        );
      return {
        accountId,
        grantedUntil: new Date(plus.expiryTime),
        renews: plus.autoRenewingPlan?.autoRenewEnabled ?? false,
        replaces: subscription.linkedPurchaseToken,
        ...(subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && {
          acknowledge,
        }),
      };
    },
  };
}
