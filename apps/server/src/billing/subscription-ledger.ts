import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, desc, eq, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../clock';
import { Database, type Orm } from '../database/database';
import { profiles } from '../database/schema/profiles';
import { type SubscriptionRow, subscriptions } from '../database/schema/subscriptions';
import type { Purchase } from './store-verifier';
import { endedBy, nextCheck, plusExpiry, RETRY_MS } from './timing';

type PurchaseKey = Pick<SubscriptionRow, 'store' | 'purchaseId'>;
/** A purchase, and the user who presented it. */
export type Claim = PurchaseKey & { userId: string };

const isPurchase = ({ store, purchaseId }: PurchaseKey) =>
  and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));

/** Locks those of the users who exist. Always in one order, so that writers cannot deadlock. */
function lockUsers(tx: Orm, ids: string[]) {
  return tx
    .select({ id: profiles.id, plusExpiresAt: profiles.plusExpiresAt })
    .from(profiles)
    .where(inArray(profiles.id, ids))
    .orderBy(profiles.id)
    .for('no key update');
}

async function settleTiers(tx: Orm, users: Awaited<ReturnType<typeof lockUsers>>, now: Date) {
  for (const user of users) {
    const owned = await tx.select().from(subscriptions).where(eq(subscriptions.userId, user.id));
    await tx
      .update(profiles)
      .set({ plusExpiresAt: plusExpiry(user.plusExpiresAt, owned, now) })
      .where(eq(profiles.id, user.id));
  }
}

/** Keeps who owns each purchase, what its store last said, and the tier that follows. */
@Injectable()
export class SubscriptionLedger {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  ownedBy(userId: string): Promise<SubscriptionRow[]> {
    return this.database.orm.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  }

  async latestPaid(userId: string) {
    const [latest] = await this.database.orm
      .select({ store: subscriptions.store, renews: subscriptions.renews })
      .from(subscriptions)
      .where(and(eq(subscriptions.userId, userId), isNotNull(subscriptions.expiresAt)))
      .orderBy(desc(subscriptions.expiresAt))
      .limit(1);
    return latest ?? null;
  }

  /**
   * Writes a store's answer and returns the owner's id. That is the account that last paid, so
   * long as it exists; then whoever holds the purchase here; and only then the claimant.
   */
  record(claim: Claim, purchase: Purchase, askedAt: Date): Promise<string | undefined> {
    const { store, purchaseId } = claim;
    return this.database.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${purchaseId}, 0))`);
      const [kept] = await tx.select().from(subscriptions).where(isPurchase(claim));
      if (kept?.checkedAt && kept.checkedAt > askedAt) return kept.userId;

      const payer = z.guid().toLowerCase().safeParse(purchase.accountId).data;
      const candidates = [payer, kept?.userId ?? claim.userId].filter((id) => id !== undefined);
      const users = await lockUsers(tx, candidates);
      const userId = candidates.find((id) => users.some((user) => user.id === id));
      if (!userId) return undefined;

      const now = this.clock.now();
      const successors = await tx.$count(subscriptions, eq(subscriptions.replaces, purchaseId));
      const grantedUntil = successors > 0 ? null : purchase.grantedUntil;
      const createdAt = kept?.createdAt ?? now;
      const expiresAt = grantedUntil ?? endedBy(kept?.expiresAt ?? null, now);
      const answer = {
        userId,
        expiresAt,
        renews: grantedUntil !== null && purchase.renews,
        replaces: purchase.replaces,
        checkedAt: askedAt,
        nextCheckAt: purchase.acknowledge
          ? addMilliseconds(now, RETRY_MS)
          : nextCheck(expiresAt ?? createdAt, now),
      };
      await tx
        .insert(subscriptions)
        .values({ store, purchaseId, createdAt, ...answer })
        .onConflictDoUpdate({
          target: [subscriptions.store, subscriptions.purchaseId],
          set: answer,
        });
      if (purchase.replaces && !kept?.replaces) {
        const replaced = isPurchase({ store, purchaseId: purchase.replaces });
        await tx.update(subscriptions).set({ nextCheckAt: now }).where(replaced);
      }
      const affected = users.filter((user) => [userId, kept?.userId].includes(user.id));
      await settleTiers(tx, affected, now);
      return userId;
    });
  }

  /** Keeps a claim that its store could not answer for. A user has one such claim a store. */
  defer(claim: Claim): Promise<void> {
    return this.database.transaction(async (tx) => {
      const now = this.clock.now();
      const [user] = await lockUsers(tx, [claim.userId]);
      if (!user) return;
      await tx
        .delete(subscriptions)
        .where(
          and(
            eq(subscriptions.userId, user.id),
            eq(subscriptions.store, claim.store),
            isNull(subscriptions.checkedAt),
          ),
        );
      await tx
        .insert(subscriptions)
        .values({ ...claim, createdAt: now, nextCheckAt: now })
        .onConflictDoUpdate({
          target: [subscriptions.store, subscriptions.purchaseId],
          set: { nextCheckAt: now },
        });
    });
  }

  /** Works out the tier again from what the stores last said. */
  settleTier(userId: string): Promise<void> {
    return this.database.transaction(async (tx) =>
      settleTiers(tx, await lockUsers(tx, [userId]), this.clock.now()),
    );
  }

  async forgetUnpaid(key: PurchaseKey): Promise<void> {
    await this.database.orm
      .delete(subscriptions)
      .where(and(isPurchase(key), isNull(subscriptions.expiresAt)));
  }

  /** Takes due rows by moving their next check on, so that no other server takes them too. */
  takeDue(limit: number): Promise<SubscriptionRow[]> {
    const { orm } = this.database;
    const now = this.clock.now();
    const due = orm
      .$with('due')
      .as(
        orm
          .select({ store: subscriptions.store, purchaseId: subscriptions.purchaseId })
          .from(subscriptions)
          .where(lte(subscriptions.nextCheckAt, now))
          .orderBy(subscriptions.nextCheckAt)
          .limit(limit)
          .for('update', { skipLocked: true }),
      );
    return orm
      .with(due)
      .update(subscriptions)
      .set({ nextCheckAt: addMilliseconds(now, RETRY_MS) })
      .where(sql`(${subscriptions.store}, ${subscriptions.purchaseId}) in (table ${due})`)
      .returning();
  }
}
