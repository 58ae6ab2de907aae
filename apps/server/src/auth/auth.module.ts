import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AuthController } from './auth.controller';
import { SessionGuard } from './session.guard';
import { SessionService } from './session.service';
import { SignInCodeService } from './sign-in-code.service';

@Module({
  controllers: [AuthController],
  providers: [SessionService, SignInCodeService, { provide: APP_GUARD, useClass: SessionGuard }],
  exports: [SessionService],
})
export class AuthModule {}
