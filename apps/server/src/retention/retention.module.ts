import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { RetentionJob } from './retention.job';
import { RetentionService } from './retention.service';

@Module({ imports: [BillingModule], providers: [RetentionService, RetentionJob] })
export class RetentionModule {}
