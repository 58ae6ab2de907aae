import { Module } from '@nestjs/common';
import { ActionsService } from './actions.service';
import { DeletionsService } from './deletions.service';
import { HistoryController } from './history.controller';
import { HistoryService } from './history.service';
import { SyncService } from './sync.service';

@Module({
  controllers: [HistoryController],
  providers: [ActionsService, DeletionsService, HistoryService, SyncService],
})
export class HistoryModule {}
