import {
  codeRequestSchema,
  sessionSchema,
  verifyRequestSchema,
  type CodeRequest,
  type Session,
  type VerifyRequest,
} from '@forelook/contract';
import { Body, Controller, HttpCode, Ip, Post, Req } from '@nestjs/common';
import { Answers } from '../http/answers';
import { ProfileService } from '../profile/profile.service';
import { Public, type SignedInRequest } from './access';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodeService,
    private readonly profiles: ProfileService,
    private readonly sessions: SessionService,
  ) {}

  @Public()
  @Post('email')
  @HttpCode(204)
  sendCode(
    @Body({ schema: codeRequestSchema }) { email }: CodeRequest,
    @Ip() callerAddress: string,
  ): Promise<void> {
    return this.codes.send(email, callerAddress);
  }

  @Public()
  @Post('verify')
  @Answers(sessionSchema)
  async verifyCode(
    @Body({ schema: verifyRequestSchema }) request: VerifyRequest,
  ): Promise<Session> {
    await this.codes.redeem(request.email, request.code);
    const { id } = await this.profiles.findOrCreate(request.email);
    return this.sessions.open(id, request.timezone);
  }

  @Post('sign-out')
  @HttpCode(204)
  signOut(@Req() { token }: SignedInRequest): Promise<void> {
    return this.sessions.end(token);
  }
}
