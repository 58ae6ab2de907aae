import { Module } from '@nestjs/common';
import { AuthModule } from '../auth.module';
import { PlatformAuthController } from './platform-auth.controller';
import { PlatformAuthService } from './platform-auth.service';
import { RevocationsService } from './revocations.service';
import { TokenSeal } from './token-seal';

@Module({
  imports: [AuthModule],
  controllers: [PlatformAuthController],
  providers: [PlatformAuthService, RevocationsService, TokenSeal],
  exports: [RevocationsService],
})
export class PlatformAuthModule {}
