import { and, eq, inArray } from 'drizzle-orm';
import type { Orm } from '../database/database';
import { deleteBatch } from '../database/delete-batch';
import { checks } from '../database/schema/checks';
import { thumbnails } from '../database/schema/thumbnails';

/**
 * Goes before deleting all of a user's checks. A year of thumbnails is hundreds of megabytes,
 * which one cascading statement might not remove within its time limit.
 */
export async function deleteThumbnails(orm: Orm, userId: string): Promise<void> {
  const ids = orm.select({ id: checks.id }).from(checks).where(eq(checks.userId, userId));
  const owned = and(eq(thumbnails.userId, userId), inArray(thumbnails.checkId, ids));
  while (await deleteBatch(orm, thumbnails, owned));
}
