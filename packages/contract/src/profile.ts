import { z } from 'zod';
import { storeSchema } from './billing';
import { instantSchema, timezoneSchema } from './fields';

export const tierSchema = z.enum(['free', 'plus']);
export type Tier = z.infer<typeof tierSchema>;

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  tier: tierSchema,
  plusExpiresAt: instantSchema.nullable(),
  /** Where Plus was last bought, and whether it is set to renew. */
  subscription: z.object({ store: storeSchema, renews: z.boolean() }).nullable(),
  /** After a lapse: when the checks that it hid are due to be removed. */
  hiddenHistoryRemovedAt: instantSchema.nullable(),
  timezone: z.string(),
  /** A zone that takes over at the next reset. */
  nextTimezone: z.string().nullable(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export function tierAt(plusExpiresAt: Date | string | null, now: Date): Tier {
  return plusExpiresAt !== null && new Date(plusExpiresAt) > now ? 'plus' : 'free';
}

export const profilePatchSchema = z.object({ timezone: timezoneSchema });
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export const usageSchema = z.object({ count: z.int(), limit: z.int(), resetsAt: instantSchema });
export type Usage = z.infer<typeof usageSchema>;

export const exportQuerySchema = z.object({
  format: z.enum(['json', 'csv'], 'format is json or csv.').default('json'),
});
export type ExportFormat = z.infer<typeof exportQuerySchema>['format'];
