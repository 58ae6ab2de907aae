import { CheckFailure } from '@forelook/contract';
import { and, lte } from 'drizzle-orm';
import { checks, type CheckRow } from '../database/schema/checks';
import { param } from '../database/statement';
import { hasStatus } from './check-queries';

/** The fields of a check that has ended without a score, and so without a charge. */
export type Ending = Pick<CheckRow, 'status' | 'stage' | 'errorCode' | 'errorMessage'>;

export const CANCELLED: Ending = {
  status: 'cancelled',
  stage: null,
  errorCode: null,
  errorMessage: null,
};

export function failedBy({ code, message }: CheckFailure): Ending {
  return { status: 'failed', stage: null, errorCode: code, errorMessage: message };
}

export const TIMED_OUT = failedBy(new CheckFailure('timeout'));

/** Shorter than the phone's patience, so that the phone hears why. */
export const DEADLINE_MS = 22_000;
/** A check that is still pending after this long has lost its server. */
const HOLD_MS = 30_000;

export const abandonedBefore = (now: Date): Date => new Date(now.getTime() - HOLD_MS);
export const isAbandoned = and(
  hasStatus('pending'),
  lte(checks.createdAt, param('abandonedBefore')),
);
