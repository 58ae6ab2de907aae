import { useTranslation } from 'react-i18next';
import { formatClock } from '@/lib/format/time';
import { useUsage } from '@/lib/usage/use-usage';

/** When today's checks come back, in words. */
export function useResetTime(): string {
  const { t } = useTranslation();
  const usage = useUsage();
  return usage ? formatClock(usage.resetsAt) : t('time.midnight');
}
