import { randomInt } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { CODE_LENGTH, CODE_RESEND_SECONDS } from '@forelook/contract';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { keyedHash } from '../config/keyed-hash';
import type { Settings } from '../config/settings';
import { Database, type Orm } from '../database/database';
import { signInCodes } from '../database/schema/sign-in-codes';
import { ApiError, secondsUntil } from '../http/api-error';
import { RateLimiter, type HourlyLimit } from '../http/rate-limiter';
import { describeError } from '../logging/describe-error';
import type { ServerServices } from '../services';
import { SERVICES, SETTINGS } from '../tokens';
import { codeMail } from './code-mail';

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const PER_ADDRESS: HourlyLimit = { name: 'codes to an address', max: 10 };

@Injectable()
export class SignInCodeService {
  private readonly logger = new Logger('SignIn');

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(SERVICES) private readonly services: ServerServices,
  ) {}

  async send(email: string, callerAddress: string): Promise<void> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const codeHash = this.hash(email, code);
    const perCaller = { name: 'codes for a caller', max: this.settings.CODES_PER_CALLER_HOURLY };
    // A refusal rolls the counts back, so only codes that are sent use up the limits.
    await this.database.transaction(async (tx) => {
      await this.store(tx, email, codeHash);
      await this.limiter.take(tx, PER_ADDRESS, email);
      await this.limiter.take(tx, perCaller, normalizeIP(callerAddress));
    });

    try {
      await this.services.mailer.send(codeMail(email, code, CODE_MINUTES));
    } catch (error) {
      this.logger.error({ msg: 'code not sent', error: describeError(error) });
      await this.withdraw(email, codeHash);
      throw new ApiError('mail_failed');
    }
  }

  /** Counts a try, and uses the code up if it is right. */
  async redeem(email: string, code: string): Promise<void> {
    const isLive = and(
      eq(signInCodes.email, email),
      lt(signInCodes.tries, MAX_TRIES),
      gt(signInCodes.sentAt, subMinutes(this.clock.now(), CODE_MINUTES)),
    );
    const redeemed = await this.database.transaction(async (tx) => {
      const [live] = await tx
        .update(signInCodes)
        .set({ tries: sql`${signInCodes.tries} + 1` })
        .where(isLive)
        .returning();
      if (live?.codeHash !== this.hash(email, code)) return false;
      await tx.delete(signInCodes).where(eq(signInCodes.email, email));
      return true;
    });
    if (!redeemed) throw new ApiError('invalid_code');
  }

  private hash(email: string, code: string): string {
    return keyedHash(this.settings, 'sign-in code', email, code);
  }

  /** Replaces the address's code, unless that one has only just been sent. */
  private async store(tx: Orm, email: string, codeHash: string): Promise<void> {
    const now = this.clock.now();
    const fresh = { codeHash, tries: 0, sentAt: now };
    const { rowCount } = await tx
      .insert(signInCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({
        target: signInCodes.email,
        set: fresh,
        setWhere: lte(signInCodes.sentAt, addSeconds(now, -CODE_RESEND_SECONDS)),
      });
    if (rowCount) return;
    const [last] = await tx.select().from(signInCodes).where(eq(signInCodes.email, email));
    throw new ApiError('rate_limited', {
      message: 'We just sent you a code. Wait a moment before asking for another.',
      retryAfterSeconds: secondsUntil(addSeconds(last?.sentAt ?? now, CODE_RESEND_SECONDS), now),
    });
  }

  /** Lets the user ask again at once. A code that was guessed at still counts against the hour. */
  private async withdraw(email: string, codeHash: string): Promise<void> {
    const { orm } = this.database;
    const [unsent] = await orm
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)))
      .returning();
    if (unsent?.tries === 0) await this.limiter.giveBack(orm, PER_ADDRESS, email);
  }
}
