import type { Tier } from '@forelook/contract';
import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { ProfileRow } from '../database/schema/profiles';

/** The caller, as they stood when the request arrived. */
export interface User extends ProfileRow {
  tier: Tier;
}

export interface SignedInRequest extends FastifyRequest {
  user: User;
  token: string;
}

/** A route that declares nothing needs a session. */
export const Access = Reflector.createDecorator<'public' | 'plus'>();
export const Public = () => applyDecorators(Access('public'), ApiSecurity({}));
export const PlusOnly = () => Access('plus');

export const CurrentUser = createParamDecorator(
  (_: unknown, context: ExecutionContext): User =>
    context.switchToHttp().getRequest<SignedInRequest>().user,
);
