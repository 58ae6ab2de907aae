import { Module } from '@nestjs/common';
import { AdmissionService } from './admission.service';
import { ChecksController } from './checks.controller';
import { ChecksService } from './checks.service';
import { OutcomesService } from './outcomes.service';
import { RunnerService } from './runner.service';
import { ThumbnailsService } from './thumbnails.service';

@Module({
  controllers: [ChecksController],
  providers: [AdmissionService, ChecksService, OutcomesService, RunnerService, ThumbnailsService],
})
export class ChecksModule {}
