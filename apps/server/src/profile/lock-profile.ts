import { eq, sql } from 'drizzle-orm';
import type { Orm } from '../database/database';
import { profiles, type ProfileRow } from '../database/schema/profiles';
import { param, statement } from '../database/statement';
import { ApiError } from '../http/api-error';

const isUser = eq(profiles.id, param('userId'));

/**
 * Raising the version locks the profile until the commit. So one user's versions become visible
 * in order, and a sync that has seen one can never miss a lower one.
 */
export const raiseVersion = (orm: Orm) =>
  orm
    .update(profiles)
    .set({ syncVersion: sql`${profiles.syncVersion} + 1` })
    .where(isUser)
    .returning({ version: profiles.syncVersion });

const raise = statement('raise_version', raiseVersion);
const lock = statement('lock_profile', (orm) =>
  orm.select().from(profiles).where(isUser).for('no key update'),
);

/** No row means that the account was deleted while the request was on its way. */
export function ofLiveAccount<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError('unauthorized');
  return row;
}

/** Makes one user's writes take turns, on all servers. Lock the profile before any other row. */
export async function lockProfile(tx: Orm, userId: string): Promise<ProfileRow> {
  return ofLiveAccount(await lock(tx).execute({ userId }));
}

/** Locks the profile, and gives the version that a change to the user's history must carry. */
export async function nextVersion(tx: Orm, userId: string): Promise<number> {
  return ofLiveAccount(await raise(tx).execute({ userId })).version;
}
