import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { DAILY_CHECKS } from './limits';

export const goalTypeSchema = z.enum(
  ['max_low_opens_daily', 'min_avg_weekly'],
  'Choose a kind of goal.',
);
export type GoalType = z.infer<typeof goalTypeSchema>;

export const GOAL_TARGETS: Record<GoalType, { min: number; max: number }> = {
  max_low_opens_daily: { min: 0, max: DAILY_CHECKS.plus },
  min_avg_weekly: { min: 1, max: 100 },
};

const goalFields = z.object({ type: goalTypeSchema, target: z.int('Enter a whole number.') });

export const goalFormSchema = goalFields.superRefine(({ type, target }, context) => {
  const { min, max } = GOAL_TARGETS[type];
  if (target >= min && target <= max) return;
  context.addIssue({
    code: 'custom',
    path: ['target'],
    message: `Enter a number from ${min} to ${max}.`,
  });
});
export type GoalForm = z.infer<typeof goalFormSchema>;

const active = z.boolean('active is true or false.');

/** With an `id`, sending the request again makes no second goal. */
export const goalRequestSchema = goalFormSchema.safeExtend({
  id: idSchema.optional(),
  active: active.optional(),
});
export type GoalRequest = z.infer<typeof goalRequestSchema>;

/** The goal that results must still satisfy `goalFormSchema`. */
export const goalPatchSchema = goalFields.extend({ active }).partial();
export type GoalPatch = z.infer<typeof goalPatchSchema>;

export const goalSchema = goalFields.extend({
  id: z.string(),
  userId: z.string(),
  active,
  createdAt: instantSchema,
});
export type Goal = z.infer<typeof goalSchema>;

export const goalListSchema = z.object({ items: z.array(goalSchema) });
