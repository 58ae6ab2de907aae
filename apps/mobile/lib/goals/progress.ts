import { DAY_MS, type Goal, LOW_SCORE_BELOW, type ScoredCheck } from '@forelook/contract';
import { averageScore } from '@/lib/patterns/average-score';
import { type Calendar, madeSince, mondayOf } from '@/lib/time/calendar';

export interface GoalProgress {
  goal: Goal;
  /** Today's low-score opens, or this week's average. Null without data. */
  current: number | null;
  /** How much of the target is used or reached, from 0 to 1. */
  fraction: number;
  state: 'on_track' | 'off_track' | 'no_data' | 'paused';
}

const isLow = ({ score }: ScoredCheck) => score < LOW_SCORE_BELOW;

function openedToday(checks: ScoredCheck[], { today, dayOf }: Calendar): ScoredCheck[] {
  // Finding a day is slow on a phone, so opens that are too old in any zone are left out first.
  const earliest = Date.parse(today) - DAY_MS;
  return checks.filter(
    ({ openedAt }) => openedAt && Date.parse(openedAt) > earliest && dayOf(openedAt) >= today,
  );
}

function lowOpensToday(checks: ScoredCheck[], calendar: Calendar): number | null {
  const opened = openedToday(checks, calendar);
  const isQuiet = opened.length === 0 && madeSince(calendar.today, checks, calendar).length === 0;
  return isQuiet ? null : opened.filter(isLow).length;
}

/** Skipped checks are left out, so that spotting bait never counts against anyone. */
function averageThisWeek(checks: ScoredCheck[], calendar: Calendar): number | null {
  const week = madeSince(mondayOf(calendar.today), checks, calendar);
  return averageScore(week.filter(({ decision }) => decision !== 'skipped'));
}

export function progressOf(goal: Goal, checks: ScoredCheck[], calendar: Calendar): GoalProgress {
  const isCap = goal.type === 'max_low_opens_daily';
  const current = (isCap ? lowOpensToday : averageThisWeek)(checks, calendar);
  const progress = { goal, current, fraction: current ? Math.min(1, current / goal.target) : 0 };

  if (!goal.active) return { ...progress, state: 'paused' };
  if (current === null) return { ...progress, state: 'no_data' };
  const isMet = isCap ? current <= goal.target : current >= goal.target;
  return { ...progress, state: isMet ? 'on_track' : 'off_track' };
}

/** The strictest cap on low-score opens that opening `check` now would exceed. */
export function goalAtRisk(
  check: ScoredCheck,
  goals: Goal[],
  checks: ScoredCheck[],
  calendar: Calendar,
): Goal | null {
  if (!check.url || !isLow(check)) return null;
  const opens = openedToday(checks, calendar).filter(isLow);
  if (opens.some(({ id }) => id === check.id)) return null;

  const exceeded = goals.filter(
    ({ active, type, target }) =>
      active && type === 'max_low_opens_daily' && opens.length >= target,
  );
  return exceeded.sort((a, b) => a.target - b.target)[0] ?? null;
}
