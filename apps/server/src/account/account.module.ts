import { Module } from '@nestjs/common';
import { PlatformAuthModule } from '../auth/platform/platform-auth.module';
import { GoalsModule } from '../goals/goals.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';
import { HoldingsService } from './holdings.service';

@Module({
  imports: [GoalsModule, PlatformAuthModule],
  controllers: [AccountController],
  providers: [AccountService, HoldingsService],
})
export class AccountModule {}
