import {
  type PlatformRequest,
  platformRequestSchema,
  providerSchema,
  type Session,
  sessionSchema,
  SIGN_IN_RETURN_URL,
} from '@forelook/contract';
import { Body, Controller, Get, Post, Query, Redirect } from '@nestjs/common';
import { ApiOperation, ApiSeeOtherResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Answers } from '../../http/answers';
import { Public } from '../access';
import { PlatformAuthService } from './platform-auth.service';

const stateSchema = z.string().regex(/^[\w.~-]{1,128}$/, 'state is 1 to 128 letters or digits.');

const startSchema = z.object({
  provider: providerSchema,
  state: stateSchema,
  nonce: z.hash('sha256', { error: 'nonce is a SHA-256 hash in hex.' }),
});

const returnSchema = z.object({
  state: stateSchema,
  id_token: platformRequestSchema.shape.identityToken.optional(),
  code: platformRequestSchema.shape.authorizationCode,
  error: z.string().max(100).optional(),
});

@Controller('auth/platform')
export class PlatformAuthController {
  constructor(private readonly platformAuth: PlatformAuthService) {}

  @Get('start')
  @Public()
  @Redirect('', 303)
  @ApiOperation({ summary: "Send the browser to Apple's or Google's sign-in page" })
  @ApiSeeOtherResponse()
  start(@Query({ schema: startSchema }) { provider, ...request }: z.infer<typeof startSchema>) {
    return { url: this.platformAuth.providerNamed(provider).authorizationUrl(request) };
  }

  @Post('return')
  @Public()
  @Redirect('', 303)
  @ApiOperation({ summary: "Hand the provider's answer on to the app, and to nobody else" })
  @ApiSeeOtherResponse()
  handBack(@Body({ schema: returnSchema }) answer: z.infer<typeof returnSchema>) {
    return { url: `${SIGN_IN_RETURN_URL}#${new URLSearchParams(answer)}` };
  }

  @Post()
  @Public()
  @Answers(sessionSchema)
  signIn(@Body({ schema: platformRequestSchema }) request: PlatformRequest): Promise<Session> {
    return this.platformAuth.signIn(request);
  }
}
