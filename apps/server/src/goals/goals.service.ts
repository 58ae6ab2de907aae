import { randomUUID } from 'node:crypto';
import {
  goalFormSchema,
  MAX_GOALS,
  type Goal,
  type GoalPatch,
  type GoalRequest,
} from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, type Orm } from '../database/database';
import { goals } from '../database/schema/goals';
import { ApiError } from '../http/api-error';
import { refusalOf } from '../http/validation';
import { lockProfile } from '../profile/lock-profile';

const isGoal = (userId: string, id: string) => and(eq(goals.userId, userId), eq(goals.id, id));

function presentGoal(row: typeof goals.$inferSelect): Goal {
  const { id, userId, type, target, active, createdAt } = row;
  return { id, userId, type, target, active, createdAt: createdAt.toISOString() };
}

@Injectable()
export class GoalsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list(userId: string, orm: Orm = this.database.orm): Promise<Goal[]> {
    const rows = await orm
      .select()
      .from(goals)
      .where(eq(goals.userId, userId))
      .orderBy(goals.createdAt, goals.id);
    return rows.map(presentGoal);
  }

  create(userId: string, request: GoalRequest): Promise<Goal> {
    const { id = randomUUID(), type, target, active = true } = request;
    return this.database.transaction(async (tx) => {
      await lockProfile(tx, userId);
      const existing = await this.list(userId, tx);
      const resent = existing.find((goal) => goal.id === id);
      if (resent) return resent;
      if (existing.length >= MAX_GOALS) throw new ApiError('too_many_goals');
      const row = { id, userId, type, target, active, createdAt: this.clock.now() };
      await tx.insert(goals).values(row);
      return presentGoal(row);
    });
  }

  update(userId: string, id: string, patch: GoalPatch): Promise<Goal> {
    return this.database.transaction(async (tx) => {
      const [goal] = await tx.select().from(goals).where(isGoal(userId, id)).for('update');
      if (!goal) throw new ApiError('not_found');
      const { type, target, active } = { ...goal, ...patch };
      const { error } = goalFormSchema.safeParse({ type, target });
      if (error) throw refusalOf(error.issues);
      await tx.update(goals).set({ type, target, active }).where(isGoal(userId, id));
      return presentGoal({ ...goal, type, target, active });
    });
  }

  async remove(userId: string, id: string): Promise<void> {
    const { rowCount } = await this.database.orm.delete(goals).where(isGoal(userId, id));
    if (!rowCount) throw new ApiError('not_found');
  }
}
