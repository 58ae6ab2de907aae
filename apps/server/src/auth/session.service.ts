import { tierAt, type Session } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { Clock, daysAfter } from '../clock';
import { Database } from '../database/database';
import { profiles } from '../database/schema/profiles';
import { sessions } from '../database/schema/sessions';
import { param, statement } from '../database/statement';
import { ProfileService } from '../profile/profile.service';
import type { User } from './access';
import { createToken, hashToken } from './session-token';

/** A session ends after this long without use. */
export const SESSION_IDLE_DAYS = 180;

export const findSession = statement('find_session', (orm) =>
  orm
    .select({ profile: profiles, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, param('tokenHash')), gt(sessions.expiresAt, param('now')))),
);

@Injectable()
export class SessionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly profiles: ProfileService,
  ) {}

  /** Signs in a user who has proved who they are. */
  async open(userId: string, timezone?: string): Promise<Session> {
    if (timezone) await this.profiles.changeTimezone(userId, timezone);
    const token = createToken();
    const now = this.clock.now();
    await this.database.orm.insert(sessions).values({
      tokenHash: hashToken(token),
      userId,
      createdAt: now,
      expiresAt: daysAfter(now, SESSION_IDLE_DAYS),
    });
    return { token, profile: await this.profiles.present(userId) };
  }

  async userOf(token: string): Promise<User | undefined> {
    const { orm } = this.database;
    const now = this.clock.now();
    const tokenHash = hashToken(token);
    const [session] = await findSession(orm).execute({ tokenHash, now });
    if (!session) return undefined;
    // Extended at most once a day, so that reading stays free of writes.
    if (session.expiresAt < daysAfter(now, SESSION_IDLE_DAYS - 1)) {
      await orm
        .update(sessions)
        .set({ expiresAt: daysAfter(now, SESSION_IDLE_DAYS) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return { ...session.profile, tier: tierAt(session.profile.plusExpiresAt, now) };
  }

  async end(token: string): Promise<void> {
    await this.database.orm.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
  }
}
