import { Injectable } from '@nestjs/common';
import { eq, sql, type SQL } from 'drizzle-orm';
import { isCheck, isOwn, wasDeleted, type CheckRef } from '../checks/check-queries';
import { deleteThumbnails } from '../checks/delete-thumbnails';
import { Clock } from '../clock';
import { Database, type Orm } from '../database/database';
import { checks } from '../database/schema/checks';
import { deletedChecks } from '../database/schema/deleted-checks';
import { profiles } from '../database/schema/profiles';
import { param, statement } from '../database/statement';
import { ApiError } from '../http/api-error';
import { nextVersion } from '../profile/lock-profile';

function deleteWhere(orm: Orm, condition: SQL | undefined) {
  const gone = orm
    .$with('gone')
    .as(orm.delete(checks).where(condition).returning({ id: checks.id, userId: checks.userId }));
  return orm
    .with(gone)
    .insert(deletedChecks)
    .select(
      sql`select ${gone.id}, ${gone.userId}, ${param('version')}, ${param('now')} from ${gone}`,
    );
}

const deleteOne = statement('delete_check', (orm) => deleteWhere(orm, isCheck));
const deleteAll = statement('delete_history', (orm) => deleteWhere(orm, isOwn));

/** Hidden checks can be deleted too: a deletion that was queued offline must still take effect. */
@Injectable()
export class DeletionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  deleteCheck(ref: CheckRef): Promise<void> {
    return this.database.transaction(async (tx) => {
      const version = await nextVersion(tx, ref.userId);
      const { rowCount } = await deleteOne(tx).execute({ ...ref, version, now: this.clock.now() });
      if (!rowCount && !(await wasDeleted(tx, ref))) throw new ApiError('not_found');
    });
  }

  /** Raising the floor makes each phone start again, in place of sending it every id. */
  async deleteHistory(userId: string): Promise<void> {
    await deleteThumbnails(this.database.orm, userId);
    await this.database.transaction(async (tx) => {
      const version = await nextVersion(tx, userId);
      await deleteAll(tx).execute({ userId, version, now: this.clock.now() });
      await tx.update(profiles).set({ syncFloor: version }).where(eq(profiles.id, userId));
    });
  }
}
