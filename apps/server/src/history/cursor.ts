import { idSchema } from '@forelook/contract';
import { z } from 'zod';

const LAST_TIME = Date.UTC(9999, 0);

/** A place in a list of checks, newest first: a row's creation time and id. */
export const positionSchema = z.tuple([z.int().min(0).max(LAST_TIME), idSchema]);
export type Position = z.infer<typeof positionSchema>;

export const NEWEST: Position = [LAST_TIME, '0'];

export const positionOf = (row: { createdAt: Date; id: string }): Position => [
  row.createdAt.getTime(),
  row.id,
];

export const encodeCursor = (state: unknown): string =>
  Buffer.from(JSON.stringify(state)).toString('base64url');

export function decodeCursor<State>(schema: z.ZodType<State>, cursor: string): State | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
