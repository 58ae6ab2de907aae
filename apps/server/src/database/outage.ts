import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

export class NoConnectionError extends Error {}

/** SQLSTATE classes: connection lost, out of resources, shut down or timed out; and read-only. */
const OUTAGE_STATES = /^(08|53|57|25006)/;

/** Whether a query failed because PostgreSQL is away, and not because the query is wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof NoConnectionError;
  const { cause } = error;
  if (!(cause instanceof DatabaseError)) return true;
  return cause.severity === 'FATAL' || OUTAGE_STATES.test(cause.code ?? '');
}
