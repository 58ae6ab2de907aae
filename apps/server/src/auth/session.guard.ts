import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../http/api-error';
import { Access, type SignedInRequest } from './access';
import { SessionService } from './session.service';

/** Guards every route. It runs before an upload is read. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const declarers = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride(Access, declarers);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const user = token && (await this.sessions.userOf(token));
    if (!user) throw new ApiError('unauthorized');
    if (access === 'plus' && user.tier !== 'plus') throw new ApiError('plus_required');
    request.user = user;
    request.token = token;
    return true;
  }
}
