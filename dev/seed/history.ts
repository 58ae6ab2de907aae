import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Orm } from '../../apps/server/src/database/database';
import { checks } from '../../apps/server/src/database/schema/checks';
import { profiles } from '../../apps/server/src/database/schema/profiles';
import { reflections } from '../../apps/server/src/database/schema/reflections';
import { thumbnails } from '../../apps/server/src/database/schema/thumbnails';
import { chance, DECISIONS, pick, REFLECTIONS } from './habits';
import type { ScoredItem } from './library';

export interface HistoryPlan {
  userId: string;
  count: number;
  /** The checks are spread between this time and now. */
  since: Date;
}

/** Only the newest batch gets thumbnails, so that a full year stays small. */
const BATCH = 500;

/** The check that is `age` places from the newest. */
function entryAt(age: number, { userId, count, since }: HistoryPlan, library: ScoredItem[]) {
  const { findings, thumbnail, ...link } = library[age] ?? pick(library, `item ${age}`);
  const verdict = findings.verdict ?? 'maybe_later';
  const share = age === 0 ? 0 : (age - 0.8 * chance(`time ${age}`)) / count;
  const at = new Date(Date.now() - share * (Date.now() - since.getTime()));
  const decision = pick(DECISIONS[verdict], `decision ${age}`);
  const reflection = decision === 'opened' ? pick(REFLECTIONS[verdict], `feeling ${age}`) : null;
  const image = age < BATCH ? thumbnail : null;
  const key = { checkId: randomUUID(), userId };
  return {
    check: {
      ...link,
      ...findings,
      id: key.checkId,
      userId,
      inputKind: 'url',
      status: 'scored',
      hasThumbnail: image !== null,
      decision,
      decidedAt: decision === 'none' ? null : at,
      openedAt: decision === 'opened' ? at : null,
      createdAt: at,
    } satisfies typeof checks.$inferInsert,
    thumbnail: image && { ...key, image },
    reflection: reflection && { ...key, ...reflection, createdAt: at, reflectedAt: at },
  };
}

export async function addHistory(orm: Orm, plan: HistoryPlan, library: ScoredItem[]) {
  const entries = Array.from({ length: plan.count }, (_, age) => entryAt(age, plan, library));
  for (let start = 0; start < entries.length; start += BATCH) {
    const batch = entries.slice(start, start + BATCH);
    const pictures = batch.flatMap((entry) => entry.thumbnail ?? []);
    const feelings = batch.flatMap((entry) => entry.reflection ?? []);
    await orm.insert(checks).values(batch.map((entry) => entry.check));
    if (pictures.length > 0) await orm.insert(thumbnails).values(pictures);
    if (feelings.length > 0) await orm.insert(reflections).values(feelings);
  }
  // An app that has synced before starts afresh, and so sees the new rows.
  const next = sql`${profiles.syncVersion} + 1`;
  await orm
    .update(profiles)
    .set({ syncVersion: next, syncFloor: next })
    .where(eq(profiles.id, plan.userId));
}
