import type { ScoredCheck } from '@forelook/contract';
import { useMemo } from 'react';
import { useChecks } from '@/lib/history/use-checks';
import { type TrackRecord, trackRecordOf } from './track-record';

export function useTrackRecord(check: ScoredCheck): TrackRecord | null {
  const { checks } = useChecks();
  return useMemo(() => trackRecordOf(check, checks), [check, checks]);
}
