import { setTimeout as sleep } from 'node:timers/promises';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { User } from '../auth/access';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { checks } from '../database/schema/checks';
import { thumbnails } from '../database/schema/thumbnails';
import { param, statement } from '../database/statement';
import { ApiError } from '../http/api-error';
import { describeError } from '../logging/describe-error';
import type { ServerServices } from '../services';
import { SERVICES } from '../tokens';
import { isCheck, isVisible, visibleAfter, type CheckRef } from './check-queries';
import { DEADLINE_MS } from './ending';

const COPY_TIMEOUT_MS = 8000;
const POLL_MS = 125;
const MAX_POLLS = 32;

/** Stores nothing if the check was deleted in the meantime. */
const storeCopy = statement('store_thumbnail', (orm) =>
  orm
    .insert(thumbnails)
    .select(
      sql`select ${checks.id}, ${checks.userId}, ${param('image')} from ${checks} where ${isCheck} for key share`,
    ),
);

const findCopy = statement('find_thumbnail', (orm) =>
  orm
    .select({ createdAt: checks.createdAt, settled: thumbnails.checkId, image: thumbnails.image })
    .from(checks)
    .leftJoin(
      thumbnails,
      and(eq(thumbnails.checkId, checks.id), eq(thumbnails.userId, checks.userId)),
    )
    .where(and(isCheck, isVisible, checks.hasThumbnail)),
);

/** Keeps a small copy of a page's picture, so that the phone contacts no site before Open. */
@Injectable()
export class ThumbnailsService implements OnApplicationShutdown {
  private readonly logger = new Logger('Thumbnails');
  private readonly underWay = new Set<Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(SERVICES) private readonly services: ServerServices,
  ) {}

  copyLater(ref: CheckRef, imageUrl: string): void {
    const copying = this.copy(ref, imageUrl)
      .catch((error) => this.logger.warn({ msg: 'copy not stored', error: describeError(error) }))
      .finally(() => this.underWay.delete(copying));
    this.underWay.add(copying);
  }

  /** The Result asks as soon as it has the verdict, so a copy on its way is briefly waited for. */
  async read(user: User, id: string): Promise<Buffer> {
    const now = this.clock.now();
    const values = { userId: user.id, id, visibleAfter: visibleAfter(user.tier, now) };
    for (let poll = 0; poll < MAX_POLLS; poll++) {
      const [copy] = await findCopy(this.database.orm).execute(values);
      if (copy?.image) return copy.image;
      if (!copy || copy.settled) break;
      if (now.getTime() - copy.createdAt.getTime() > DEADLINE_MS + COPY_TIMEOUT_MS) break;
      await sleep(POLL_MS);
    }
    throw new ApiError('not_found');
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.underWay);
  }

  private async copy(ref: CheckRef, imageUrl: string): Promise<void> {
    const image = await this.services.thumbnailer(imageUrl, AbortSignal.timeout(COPY_TIMEOUT_MS));
    await storeCopy(this.database.orm).execute({ ...ref, image });
  }
}
