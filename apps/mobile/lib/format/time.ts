import { differenceInMinutes, format, isSameYear } from 'date-fns';
import { i18n } from '@/lib/locales/i18n';

export function formatDate(instant: string, now = new Date()): string {
  return format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatAge(instant: string, now = new Date()): string {
  const minutes = differenceInMinutes(now, instant);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('time.justNow');
  if (hours < 1) return i18n.t('time.minutesAgo', { count: minutes });
  if (days < 1) return i18n.t('time.hoursAgo', { count: hours });
  return days < 7 ? i18n.t('time.daysAgo', { count: days }) : formatDate(instant, now);
}

/** The time of day on this phone's clock. */
export function formatClock(instant: string): string {
  return format(instant, 'HH:mm') === '00:00' ? i18n.t('time.midnight') : format(instant, 'p');
}

export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return i18n.t('time.minutes', { minutes });
  return minutes === 0
    ? i18n.t('time.hours', { hours })
    : i18n.t('time.hoursMinutes', { hours, minutes });
}
