import type { PlatformRequest, Provider, Session } from '@forelook/contract';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../../clock';
import { Database } from '../../database/database';
import { identities } from '../../database/schema/identities';
import { ApiError } from '../../http/api-error';
import { describeError } from '../../logging/describe-error';
import { ProfileService } from '../../profile/profile.service';
import type { ServerServices } from '../../services';
import { SERVICES } from '../../tokens';
import { SessionService } from '../session.service';
import type { IdentityProvider } from './identity-provider';
import { TokenSeal } from './token-seal';

const NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };
const USE_A_CODE = 'Sign in with a code by email instead.';

@Injectable()
export class PlatformAuthService {
  private readonly logger = new Logger('PlatformAuth');

  constructor(
    @Inject(SERVICES) private readonly services: ServerServices,
    private readonly database: Database,
    private readonly profiles: ProfileService,
    private readonly sessions: SessionService,
    private readonly tokenSeal: TokenSeal,
    private readonly clock: Clock,
  ) {}

  providerNamed(name: Provider): IdentityProvider {
    const provider = this.services.identityProviders[name];
    if (provider) return provider;
    throw new ApiError('invalid_identity', {
      message: `Sign-in with ${NAMES[name]} isn't set up here. ${USE_A_CODE}`,
    });
  }

  async signIn(request: PlatformRequest): Promise<Session> {
    const { provider } = request;
    const { subject, verifiedEmail, sealedToken } = await this.confirm(request);
    const { orm } = this.database;
    const isIdentity = and(eq(identities.provider, provider), eq(identities.subject, subject));

    const [known] = await orm.select().from(identities).where(isIdentity);
    const userId = known?.userId ?? (await this.join(provider, subject, verifiedEmail));
    if (sealedToken) await orm.update(identities).set({ sealedToken }).where(isIdentity);
    return this.sessions.open(userId, request.timezone);
  }

  private async confirm(request: PlatformRequest) {
    const { provider, identityToken, nonce, authorizationCode } = request;
    const { verify, grants } = this.providerNamed(provider);
    const outage = (error: unknown): never => {
      this.logger.warn({ msg: 'provider did not answer', provider, error: describeError(error) });
      throw new ApiError('unavailable', {
        message: `${NAMES[provider]} isn't answering right now. Try again in a moment.`,
      });
    };

    const identity = await verify(identityToken, nonce).catch(outage);
    if (!identity) throw new ApiError('invalid_identity');
    if (!grants || !authorizationCode) return { ...identity, sealedToken: null };

    const refreshToken = await grants.exchange(authorizationCode, identity.subject).catch(outage);
    if (!refreshToken) throw new ApiError('invalid_identity');
    return { ...identity, sealedToken: await this.tokenSeal.seal(refreshToken) };
  }

  // An unverified address may not even open a new account: its real owner would later sign in
  // to it by code, and share it with a stranger.
  private async join(provider: Provider, subject: string, verifiedEmail: string | null) {
    if (!verifiedEmail) {
      throw new ApiError('invalid_identity', {
        message: `${NAMES[provider]} can't confirm your email address. ${USE_A_CODE}`,
      });
    }
    const { id: userId } = await this.profiles.findOrCreate(verifiedEmail);
    await this.database.orm
      .insert(identities)
      .values({ provider, subject, userId, createdAt: this.clock.now() })
      .onConflictDoNothing();
    return userId;
  }
}
