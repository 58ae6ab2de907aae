import { Readable } from 'node:stream';
import type { ExportFormat } from '@forelook/contract';
import { Injectable, StreamableFile } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { User } from '../auth/access';
import { RevocationsService } from '../auth/platform/revocations.service';
import { deleteThumbnails } from '../checks/delete-thumbnails';
import { Database } from '../database/database';
import { profiles } from '../database/schema/profiles';
import { signInCodes } from '../database/schema/sign-in-codes';
import { RateLimiter, type HourlyLimit } from '../http/rate-limiter';
import { EXPORT_FORMATS } from './export-formats';
import { HoldingsService } from './holdings.service';

const EXPORTS: HourlyLimit = { name: 'exports', max: 20 };

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly limiter: RateLimiter,
    private readonly holdings: HoldingsService,
    private readonly revocations: RevocationsService,
  ) {}

  async export(user: User, format: ExportFormat): Promise<StreamableFile> {
    await this.limiter.take(this.database.orm, EXPORTS, user.id);
    const { type, write } = EXPORT_FORMATS[format];
    const text = Readable.from(write(await this.holdings.of(user.id)), { objectMode: false });
    return new StreamableFile(text, {
      type,
      disposition: `attachment; filename="forelook-export.${format}"`,
    });
  }

  /** Every other row of the user's goes with the profile, by its foreign key. */
  async delete(user: User): Promise<void> {
    await this.revocations.revokeFor(user.id);
    await deleteThumbnails(this.database.orm, user.id);
    await this.database.transaction(async (tx) => {
      await tx.delete(profiles).where(eq(profiles.id, user.id));
      await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    });
  }
}
