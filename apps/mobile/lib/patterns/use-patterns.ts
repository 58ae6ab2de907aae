import { useMemo } from 'react';
import { useFreshChecks } from '@/lib/history/use-checks';
import { useCalendar } from '@/lib/time/use-calendar';
import { type Patterns, patternsOf } from './patterns';

export function usePatterns(days: 7 | 30): {
  loading: boolean;
  stale: boolean;
  patterns: Patterns;
} {
  const { checks, loading, stale } = useFreshChecks();
  const calendar = useCalendar();
  const patterns = useMemo(() => patternsOf(checks, days, calendar), [checks, days, calendar]);
  return { loading, stale, patterns };
}
