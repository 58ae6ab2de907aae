import type { Check } from '@forelook/contract';
import { i18n } from '@/lib/locales/i18n';
import { formatAge, formatMinutes } from './time';

/** "7 min read" or "42 min video". */
export function formatLength({ minutes, sourceType }: Pick<Check, 'minutes' | 'sourceType'>) {
  if (minutes === null) return null;
  const length = formatMinutes(minutes);
  // A post may be read or watched.
  if (sourceType === 'social') return length;
  const watched = sourceType === 'video' || sourceType === 'short';
  return i18n.t(watched ? 'time.video' : 'time.read', { length });
}

export function joinFacts(...facts: (string | null | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "Saved 2 h ago". */
export function formatDecision({ decision, decidedAt, createdAt }: Check): string {
  return i18n.t('result.decided', {
    decision: i18n.t(`decision.${decision}`),
    age: formatAge(decidedAt ?? createdAt),
  });
}
