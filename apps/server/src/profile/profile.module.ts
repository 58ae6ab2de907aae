import { Global, Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Global()
@Module({
  imports: [BillingModule],
  controllers: [ProfileController],
  providers: [ProfileService],
  exports: [ProfileService],
})
export class ProfileModule {}
