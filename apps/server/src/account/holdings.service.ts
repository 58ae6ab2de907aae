import { statusSchema, type Check } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, type Column } from 'drizzle-orm';
import type { PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import { isOwn, selectChecks } from '../checks/check-queries';
import { presentCheck } from '../checks/present-check';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { checks } from '../database/schema/checks';
import { dailyUsage } from '../database/schema/daily-usage';
import { deletedChecks } from '../database/schema/deleted-checks';
import { identities } from '../database/schema/identities';
import { sessions } from '../database/schema/sessions';
import { subscriptions } from '../database/schema/subscriptions';
import { param, statement } from '../database/statement';
import { GoalsService } from '../goals/goals.service';
import { NEWEST, positionOf, type Position } from '../history/cursor';
import { isPastPosition, newestFirst, positionValues } from '../history/paging';
import { ProfileService } from '../profile/profile.service';
import type { Holdings } from './export-formats';

const listBatch = statement('export_checks', (orm) =>
  selectChecks(orm)
    .where(and(isOwn, eq(checks.status, param('status')), isPastPosition))
    .orderBy(...newestFirst)
    .limit(250),
);

/** Gathers all that is held on a user, hidden checks included and secrets left out. */
@Injectable()
export class HoldingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
    private readonly goals: GoalsService,
  ) {}

  async of(userId: string): Promise<Holdings> {
    const owned = (table: PgTable & { userId: Column }, fields: SelectedFields) =>
      this.database.orm.select(fields).from(table).where(eq(table.userId, userId));
    return {
      exportedAt: this.clock.now(),
      profile: await this.profiles.present(userId),
      lists: {
        goals: await this.goals.list(userId),
        usage: await owned(dailyUsage, {
          localDate: dailyUsage.localDate,
          count: dailyUsage.count,
        }).orderBy(dailyUsage.localDate),
        sessions: await owned(sessions, {
          createdAt: sessions.createdAt,
          expiresAt: sessions.expiresAt,
        }),
        identities: await owned(identities, {
          provider: identities.provider,
          subject: identities.subject,
          createdAt: identities.createdAt,
        }),
        subscriptions: await owned(subscriptions, {
          store: subscriptions.store,
          renews: subscriptions.renews,
          createdAt: subscriptions.createdAt,
          expiresAt: subscriptions.expiresAt,
        }),
        deletedChecks: await owned(deletedChecks, {
          id: deletedChecks.id,
          deletedAt: deletedChecks.deletedAt,
        }),
      },
      checks: this.checksOf(userId),
    };
  }

  private async *checksOf(userId: string): AsyncGenerator<Check[]> {
    for (const status of statusSchema.options) {
      for (let position: Position = NEWEST; ;) {
        const values = { userId, status, ...positionValues(position) };
        const rows = await listBatch(this.database.orm).execute(values);
        const last = rows.at(-1);
        if (!last) break;
        yield rows.map(presentCheck);
        position = positionOf(last);
      }
    }
  }
}
