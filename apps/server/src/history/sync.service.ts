import { SYNCED_DAYS, tierSchema, type SyncPage } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, gte, isNotNull, lte, or, sql, type Column } from 'drizzle-orm';
import { z } from 'zod';
import type { User } from '../auth/access';
import { selectChecks, visibleAfter } from '../checks/check-queries';
import { Clock, daysBefore } from '../clock';
import { Database } from '../database/database';
import { checks } from '../database/schema/checks';
import { deletedChecks } from '../database/schema/deleted-checks';
import { profiles } from '../database/schema/profiles';
import { reflections } from '../database/schema/reflections';
import { param, statement } from '../database/statement';
import { ofLiveAccount } from '../profile/lock-profile';
import { decodeCursor, encodeCursor, NEWEST, positionSchema, type Position } from './cursor';
import {
  inHistory,
  isPastPosition,
  newestFirst,
  pageOf,
  positionValues,
  presentScored,
} from './paging';

const PAGE_SIZE = 200;

const stateSchema = z.object({
  userId: z.string(),
  tier: tierSchema,
  /** The phone has every change up to this version, or will when its snapshot is whole. */
  version: z.int(),
  /** Where an unfinished snapshot goes on. */
  position: positionSchema.optional(),
});
type State = z.infer<typeof stateSchema>;
type Step = Pick<SyncPage, 'items' | 'deletedIds'> & Pick<State, 'version' | 'position'>;

const listKept = statement('sync_snapshot', (orm) => {
  const isKept = or(
    gte(checks.createdAt, param('recentFrom')),
    gte(checks.openedAt, param('recentFrom')),
    eq(checks.decision, 'saved'),
    isNotNull(reflections.id),
  );
  return selectChecks(orm)
    .where(and(inHistory, isPastPosition, isKept))
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE + 1);
});

const isNews = (version: Column) => and(gt(version, param('from')), lte(version, param('upTo')));

const listChanged = statement('sync_changed', (orm) =>
  selectChecks(orm)
    .where(and(inHistory, isNews(checks.version), sql`${checks.version} > 0`))
    .orderBy(checks.version),
);

/** The floor is read along with the ids, since the retention job may have pruned some just now. */
const findDeleted = statement('sync_deleted', (orm) => {
  const ids = orm
    .select({ id: deletedChecks.id })
    .from(deletedChecks)
    .where(and(eq(deletedChecks.userId, param('userId')), isNews(deletedChecks.version)));
  return orm
    .select({ floor: profiles.syncFloor, ids: sql<string[]>`array${ids}` })
    .from(profiles)
    .where(eq(profiles.id, param('userId')));
});

function resume(user: User, cursor = ''): State | undefined {
  const state = decodeCursor(stateSchema, cursor);
  if (state?.userId !== user.id || state.tier !== user.tier) return undefined;
  return state.version >= user.syncFloor && state.version <= user.syncVersion ? state : undefined;
}

/**
 * A snapshot, then changes by version. `user.syncVersion` was read before any row here, so all
 * changes up to it are committed, and whatever changes meanwhile comes again in a later step.
 */
@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async next(user: User, cursor?: string): Promise<SyncPage> {
    const resumed = resume(user, cursor);
    const from = resumed ?? { version: user.syncVersion, position: NEWEST };
    const { items, deletedIds, version, position } = from.position
      ? await this.snapshot(user, from.version, from.position)
      : await this.changes(user, from.version);
    return {
      reset: !resumed,
      items,
      deletedIds,
      cursor: encodeCursor({ userId: user.id, tier: user.tier, version, position } satisfies State),
      hasMore: position !== undefined || version < user.syncVersion,
    };
  }

  private async snapshot(user: User, version: number, position: Position): Promise<Step> {
    const now = this.clock.now();
    const rows = await listKept(this.database.orm).execute({
      userId: user.id,
      visibleAfter: visibleAfter(user.tier, now),
      recentFrom: daysBefore(now, SYNCED_DAYS),
      ...positionValues(position),
    });
    const { items, next } = pageOf(rows, PAGE_SIZE);
    return { items, deletedIds: [], version, position: next };
  }

  /** A version belongs to at most one check, so a range of versions bounds the page. */
  private async changes(user: User, from: number): Promise<Step> {
    const upTo = Math.min(user.syncVersion, from + PAGE_SIZE);
    const noStep = { items: [], deletedIds: [], version: from };
    if (upTo === from) return noStep;
    const { orm } = this.database;
    const now = this.clock.now();
    const values = { userId: user.id, visibleAfter: visibleAfter(user.tier, now), from, upTo };
    const changed = await listChanged(orm).execute(values);
    const deleted = ofLiveAccount(await findDeleted(orm).execute(values));
    if (deleted.floor > from) return noStep;
    return { items: presentScored(changed), deletedIds: deleted.ids, version: upTo };
  }
}
