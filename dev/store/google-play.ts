import { type KeyObject, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { claimsOf } from './loopback';
import type { Books, Subscription } from './subscription';

const PURCHASES = '/androidpublisher/v3/applications/:appId/purchases';
const STATES = {
  pending: 'PENDING',
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  hold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

const refusal = (reason: string) => ({ error: { errors: [{ reason }] } });

function resourceOf(subscription: Subscription) {
  const { state, renews, acknowledged, accountId, graceUntil, paidUntil } = subscription;
  const isCancelled = state === 'active' && !renews;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${isCancelled ? 'CANCELED' : STATES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: subscription.replaces,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    lineItems: [
      {
        productId: subscription.productId,
        expiryTime: state === 'pending' ? undefined : (graceUntil ?? paidUntil),
        autoRenewingPlan: renews ? { autoRenewEnabled: true } : {},
      },
    ],
  };
}

/** Google's token service, and the Play Developer API's subscriptions. */
export function serveGooglePlay(app: FastifyInstance, books: Books, key: KeyObject) {
  const accessToken = randomUUID();

  app.post<{ Body: Record<string, string> }>('/token', async ({ body }, reply) => {
    const caller = await claimsOf(body.assertion, key, {
      audience: `${app.listeningOrigin}/token`,
      requiredClaims: ['iss', 'iat', 'exp', 'scope'],
    });
    if (!caller) return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 };
  });

  app.get<{ Params: { appId: string; token: string } }>(
    `${PURCHASES}/subscriptionsv2/tokens/:token`,
    async ({ headers, params }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
      const subscription = books.get(params.token);
      if (!subscription) return reply.code(404).send(refusal('purchaseTokenNotFound'));
      if (subscription.appId !== params.appId) {
        return reply.code(400).send(refusal('purchaseTokenDoesNotMatchPackageName'));
      }
      return resourceOf(subscription);
    },
  );

  app.post<{ Params: { productId: string; call: string } }>(
    `${PURCHASES}/subscriptions/:productId/tokens/:call`,
    async ({ headers, params }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
      const [token = '', method] = params.call.split(':');
      const subscription = books.get(token);
      if (method !== 'acknowledge' || subscription?.productId !== params.productId) {
        return reply.code(400).send(refusal('invalid'));
      }
      subscription.acknowledged = true;
      return reply.code(204).send();
    },
  );
}
