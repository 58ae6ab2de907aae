import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AccountModule } from './account/account.module';
import { AuthModule } from './auth/auth.module';
import { PlatformAuthModule } from './auth/platform/platform-auth.module';
import { BillingModule } from './billing/billing.module';
import { ChecksModule } from './checks/checks.module';
import { GoalsModule } from './goals/goals.module';
import { HistoryModule } from './history/history.module';
import { ProfileModule } from './profile/profile.module';
import { RetentionModule } from './retention/retention.module';
import { SiteModule } from './site/site.module';
import { StatusModule } from './status/status.module';
import { UsageModule } from './usage/usage.module';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    StatusModule,
    SiteModule,
    AuthModule,
    PlatformAuthModule,
    ProfileModule,
    UsageModule,
    ChecksModule,
    HistoryModule,
    GoalsModule,
    BillingModule,
    AccountModule,
    RetentionModule,
  ],
})
export class AppModule {}
