import { searchWords, type HistoryPage, type HistoryQuery } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { User } from '../auth/access';
import { isOwn, selectChecks, visibleAfter } from '../checks/check-queries';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { checks } from '../database/schema/checks';
import { param, statement } from '../database/statement';
import { storable } from '../database/storable';
import { ApiError } from '../http/api-error';
import { decodeCursor, encodeCursor, NEWEST, positionSchema, type Position } from './cursor';
import { inHistory, isPastPosition, newestFirst, pageOf, positionValues } from './paging';

export const listAll = statement('list_history', (orm) =>
  selectChecks(orm)
    .where(and(inHistory, isPastPosition))
    .orderBy(...newestFirst)
    .limit(sql.placeholder('limit')),
);

/** The matches are picked from the index alone, and only their rows are read. */
const listMatches = statement('list_history_matches', (orm) => {
  const matches = orm
    .select({ id: checks.id })
    .from(checks)
    .where(
      and(
        inHistory,
        isPastPosition,
        eq(checks.decision, sql`coalesce(${param('decision')}, ${checks.decision})`),
        sql`${checks.searchTitle} like all(${param('patterns')})`,
      ),
    )
    .orderBy(...newestFirst)
    .limit(sql.placeholder('limit'));
  return selectChecks(orm)
    .where(and(isOwn, sql`${checks.id} = any(array${matches})`))
    .orderBy(...newestFirst);
});

const patternFor = (word: string) => `%${storable(word).replace(/[%_\\]/g, '\\$&')}%`;

function startOf({ cursor, before }: HistoryQuery): Position {
  const position = cursor ? decodeCursor(positionSchema, cursor) : NEWEST;
  if (!position) throw new ApiError('invalid_request', { message: "That cursor isn't valid." });
  const bound = before ? Math.max(0, Date.parse(before)) : Infinity;
  return bound <= position[0] ? [bound, ''] : position;
}

@Injectable()
export class HistoryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list(user: User, query: HistoryQuery): Promise<HistoryPage> {
    const { decision = null, limit } = query;
    const patterns = searchWords(query.q).map(patternFor);
    const list = decision || patterns.length > 0 ? listMatches : listAll;
    const rows = await list(this.database.orm).execute({
      userId: user.id,
      visibleAfter: visibleAfter(user.tier, this.clock.now()),
      ...positionValues(startOf(query)),
      decision,
      patterns,
      limit: limit + 1,
    });
    const { items, next } = pageOf(rows, limit);
    return { items, nextCursor: next ? encodeCursor(next) : null };
  }
}
