import type { KeyObject } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { type Chain, signData } from './certificates';
import { claimsOf } from './loopback';
import type { Books, Subscription } from './subscription';

const STATUSES = { active: 1, expired: 2, hold: 3, grace: 4, refunded: 5 };

export function signTransaction(chain: Chain, subscription: Subscription): Promise<string> {
  return signData(chain, {
    type: 'Auto-Renewable Subscription',
    originalTransactionId: subscription.id,
    bundleId: subscription.appId,
    productId: subscription.productId,
    environment: subscription.environment,
    appAccountToken: subscription.accountId,
    expiresDate: subscription.paidUntil.getTime(),
    revocationDate: subscription.state === 'refunded' ? Date.now() : undefined,
  });
}

/** The App Store Server API's subscription statuses, under /Production and /Sandbox. */
export function serveAppStore(app: FastifyInstance, books: Books, chain: Chain, key: KeyObject) {
  app.get<{ Params: { environment: string; id: string } }>(
    '/:environment/inApps/v1/subscriptions/:id',
    async ({ headers, params }, reply) => {
      const caller = await claimsOf(headers.authorization?.replace('Bearer ', ''), key, {
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iss', 'iat', 'exp', 'bid'],
      });
      if (!caller) return reply.code(401).send();

      const subscription = books.get(params.id);
      if (
        subscription?.environment !== params.environment ||
        subscription.appId !== caller.bid ||
        subscription.state === 'pending'
      ) {
        return reply.code(404).send({ errorCode: 4040010 });
      }
      const last = {
        originalTransactionId: subscription.id,
        status: STATUSES[subscription.state],
        signedTransactionInfo: await signTransaction(chain, subscription),
        signedRenewalInfo: await signData(chain, {
          autoRenewStatus: Number(subscription.renews),
          gracePeriodExpiresDate: subscription.graceUntil?.getTime(),
        }),
      };
      return { data: [{ lastTransactions: [last] }] };
    },
  );
}
