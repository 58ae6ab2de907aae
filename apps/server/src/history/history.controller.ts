import {
  checkSchema,
  decideRequestSchema,
  historyPageSchema,
  historyQuerySchema,
  reflectRequestSchema,
  syncPageSchema,
  syncQuerySchema,
  type Check,
  type DecideRequest,
  type HistoryPage,
  type HistoryQuery,
  type ReflectRequest,
  type SyncPage,
} from '@forelook/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { CurrentUser, type User } from '../auth/access';
import { Answers } from '../http/answers';
import { Id } from '../http/validation';
import { ActionsService } from './actions.service';
import { DeletionsService } from './deletions.service';
import { HistoryService } from './history.service';
import { SyncService } from './sync.service';

@Controller()
export class HistoryController {
  constructor(
    private readonly history: HistoryService,
    private readonly syncs: SyncService,
    private readonly actions: ActionsService,
    private readonly deletions: DeletionsService,
  ) {}

  @Get('checks')
  @Answers(historyPageSchema)
  list(
    @CurrentUser() user: User,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ): Promise<HistoryPage> {
    return this.history.list(user, query);
  }

  @Get('sync')
  @Answers(syncPageSchema)
  sync(
    @CurrentUser() user: User,
    @Query({ schema: syncQuerySchema }) { cursor }: { cursor?: string },
  ): Promise<SyncPage> {
    return this.syncs.next(user, cursor);
  }

  @Patch('checks/:id')
  @Answers(checkSchema)
  decide(
    @CurrentUser() user: User,
    @Id() id: string,
    @Body({ schema: decideRequestSchema }) request: DecideRequest,
  ): Promise<Check> {
    return this.actions.decide(user, id, request);
  }

  @Post('checks/:id/reflection')
  @Answers(checkSchema)
  reflect(
    @CurrentUser() user: User,
    @Id() id: string,
    @Body({ schema: reflectRequestSchema }) request: ReflectRequest,
  ): Promise<Check> {
    return this.actions.reflect(user, id, request);
  }

  @Delete('checks/:id')
  @HttpCode(204)
  deleteCheck(@CurrentUser() user: User, @Id() id: string): Promise<void> {
    return this.deletions.deleteCheck({ userId: user.id, id });
  }

  @Delete('me/history')
  @HttpCode(204)
  deleteHistory(@CurrentUser() user: User): Promise<void> {
    return this.deletions.deleteHistory(user.id);
  }
}
