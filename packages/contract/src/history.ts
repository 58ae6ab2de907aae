import { z } from 'zod';
import { decisionSchema, scoredCheckSchema } from './check';
import { instantSchema, opaqueText, wholeNumber } from './fields';
import { MAX_SEARCH_LENGTH } from './limits';

const BAD_LIMIT = 'limit is a whole number from 1 to 100.';
const cursor = opaqueText('cursor', 0, 300).optional();

export const historyQuerySchema = z.object({
  decision: decisionSchema.optional(),
  q: z
    .string('Give q once.')
    .max(MAX_SEARCH_LENGTH, `A search can be up to ${MAX_SEARCH_LENGTH} characters.`)
    .optional(),
  /** Only checks older than this, so that paging can start where the phone's cache ends. */
  before: instantSchema.optional(),
  cursor,
  limit: z.coerce
    .number(BAD_LIMIT)
    .pipe(wholeNumber(1, 100, BAD_LIMIT))
    .default(30),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

/** Scored checks, newest first. */
export const historyPageSchema = z.object({
  items: z.array(scoredCheckSchema),
  nextCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

export const syncQuerySchema = z.object({ cursor });

/**
 * What changed since `cursor` among the checks that a phone keeps. With no cursor, or one that the
 * server cannot continue from, it starts a snapshot and marks its first page `reset`: once
 * `hasMore` is false, the phone drops whatever the snapshot did not bring.
 */
export const syncPageSchema = z.object({
  reset: z.boolean(),
  items: z.array(scoredCheckSchema),
  deletedIds: z.array(z.string()),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
