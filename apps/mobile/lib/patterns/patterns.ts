import type { Decision, Feeling, ScoredCheck, SourceType } from '@forelook/contract';
import { type Calendar, daysUpTo, madeSince } from '@/lib/time/calendar';
import { averageScore } from './average-score';

export interface Patterns {
  total: number;
  average: number | null;
  /** Oldest first. `date` is `yyyy-MM-dd` in the profile's time zone. */
  daily: { date: string; average: number | null; count: number }[];
  decisions: Record<Decision, number>;
  sources: Record<SourceType, number>;
  feelings: Record<Feeling, number>;
  /** Regrets over reflections, from 0 to 1. */
  regretRate: number | null;
  skippedMinutes: number;
}

/** Sums up the checks made in the last `days` days, today included. */
export function patternsOf(history: ScoredCheck[], days: number, calendar: Calendar): Patterns {
  const { today, dayOf } = calendar;
  const dates = daysUpTo(today, days);
  const checks = madeSince(dates[0] ?? today, history, calendar);

  const byDay = new Map(dates.map((date): [string, ScoredCheck[]] => [date, []]));
  const decisions = { none: 0, opened: 0, skipped: 0, saved: 0 };
  const sources = { video: 0, short: 0, article: 0, social: 0, image: 0, other: 0 };
  const feelings = { worth_it: 0, neutral: 0, regret: 0 };
  let skippedMinutes = 0;

  for (const check of checks) {
    // Around midnight, the server's clock may be a day ahead of the phone's.
    (byDay.get(dayOf(check.createdAt)) ?? byDay.get(today))?.push(check);
    decisions[check.decision]++;
    sources[check.sourceType]++;
    if (check.reflection) feelings[check.reflection.feeling]++;
    if (check.decision === 'skipped') skippedMinutes += check.minutes ?? 0;
  }

  const reflections = feelings.worth_it + feelings.neutral + feelings.regret;
  return {
    total: checks.length,
    average: averageScore(checks),
    daily: [...byDay].map(([date, own]) => ({
      date,
      average: averageScore(own),
      count: own.length,
    })),
    decisions,
    sources,
    feelings,
    regretRate: reflections > 0 ? feelings.regret / reflections : null,
    skippedMinutes,
  };
}
