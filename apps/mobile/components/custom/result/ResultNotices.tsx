import type { ScoredCheck } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useDaysLeft } from '@/lib/history/use-days-left';
import { useTrackRecord } from '@/lib/reflections/use-track-record';

export function ResultNotices({ check }: { check: ScoredCheck }) {
  const { t } = useTranslation();
  const record = useTrackRecord(check);
  const daysLeft = useDaysLeft(check);
  const mostlyRegretted = record !== null && record.regrets * 2 >= record.total;
  return (
    <>
      {record && (
        <Notice
          testID="result-track-record"
          icon={mostlyRegretted ? 'regret' : 'pleased'}
          color={mostlyRegretted ? 'poor' : 'soft'}
          text={t('result.trackRecord', { regrets: record.regrets, total: record.total })}
        />
      )}
      {daysLeft !== null && (
        <Notice icon="calendar" color="fair" text={t('history.leaves', { count: daysLeft })} />
      )}
    </>
  );
}
