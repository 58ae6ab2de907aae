import {
  goalListSchema,
  goalPatchSchema,
  goalRequestSchema,
  goalSchema,
  type Goal,
  type GoalPatch,
  type GoalRequest,
} from '@forelook/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { CurrentUser, PlusOnly, type User } from '../auth/access';
import { Answers } from '../http/answers';
import { Id } from '../http/validation';
import { GoalsService } from './goals.service';

@Controller('goals')
export class GoalsController {
  constructor(private readonly goals: GoalsService) {}

  @Get()
  @Answers(goalListSchema)
  async list(@CurrentUser() user: User): Promise<{ items: Goal[] }> {
    return { items: await this.goals.list(user.id) };
  }

  @PlusOnly()
  @Post()
  @Answers(goalSchema, 201)
  create(
    @CurrentUser() user: User,
    @Body({ schema: goalRequestSchema }) request: GoalRequest,
  ): Promise<Goal> {
    return this.goals.create(user.id, request);
  }

  @PlusOnly()
  @Patch(':id')
  @Answers(goalSchema)
  update(
    @CurrentUser() user: User,
    @Id() id: string,
    @Body({ schema: goalPatchSchema }) patch: GoalPatch,
  ): Promise<Goal> {
    return this.goals.update(user.id, id, patch);
  }

  @PlusOnly()
  @Delete(':id')
  @HttpCode(204)
  remove(@CurrentUser() user: User, @Id() id: string): Promise<void> {
    return this.goals.remove(user.id, id);
  }
}
