import type { TestServer } from './server';
import { DAY } from './clock';

/** Stores scored checks directly, all of one age. Resolves to their ids. */
export async function seedChecks(
  { database, clock }: TestServer,
  userId: string,
  { count = 1, daysOld = 0, decision = 'none', title = 'an old story' } = {},
): Promise<string[]> {
  const rows = await database.query(
    `insert into checks (id, user_id, input_kind, url, source_type, title, search_title, status,
       value, bait, cost, score, verdict, value_reason, bait_reason, cost_reason, decision, created_at)
     select gen_random_uuid(), $1, 'url', 'https://example.com/' || n, 'article', $2, $2, 'scored',
       50, 50, 50, 50, 'maybe_later', 'v', 'b', 'c', $3, $4
     from generate_series(1, $5) n returning id`,
    [userId, title, decision, clock.in(-daysOld * DAY), count],
  );
  return rows.map(({ id }) => id);
}

export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
