import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Database } from '../database/database';
import { RateLimiter, type HourlyLimit } from '../http/rate-limiter';
import { describeError } from '../logging/describe-error';
import { RetentionService } from './retention.service';

/** Every copy of the server asks, and the first in each hour does the work. */
const TURN: HourlyLimit = { name: 'job', max: 1 };

@Injectable()
export class RetentionJob implements BeforeApplicationShutdown {
  private readonly logger = new Logger('Retention');
  private readonly stopping = new AbortController();

  constructor(
    private readonly database: Database,
    private readonly limiter: RateLimiter,
    private readonly retention: RetentionService,
  ) {}

  @Interval(5 * 60_000)
  removeExpired(): Promise<void> {
    return this.attempt(async () => {
      const wait = await this.limiter.count(this.database.orm, TURN, 'retention');
      if (!wait) await this.retention.run(this.stopping.signal);
    });
  }

  @Interval(15_000)
  failAbandonedChecks(): Promise<void> {
    return this.attempt(() => this.retention.failAbandonedChecks());
  }

  beforeApplicationShutdown(): void {
    this.stopping.abort();
  }

  private attempt(work: () => Promise<void>): Promise<void> {
    return work().catch((error: unknown) => {
      if (this.stopping.signal.aborted) return;
      this.logger.error({ msg: 'job failed', error: describeError(error) });
    });
  }
}
