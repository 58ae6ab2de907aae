import { DAILY_CHECKS, HISTORY_DAYS } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list';

export function Benefits() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="quota"
        color="accent"
        title={t('upgrade.checks', { count: DAILY_CHECKS.plus })}
        detail={t('upgrade.checksDetail', { count: DAILY_CHECKS.free })}
      />
      <ListRow
        icon="image"
        color="good"
        title={t('upgrade.images')}
        detail={t('upgrade.imagesDetail')}
      />
      <ListRow
        icon="patterns"
        color="violet"
        title={t('upgrade.patterns')}
        detail={t('upgrade.patternsDetail')}
      />
      <ListRow
        icon="calendar"
        color="sky"
        title={t('upgrade.history', { count: HISTORY_DAYS.plus })}
        detail={t('upgrade.historyDetail', { count: HISTORY_DAYS.free })}
      />
    </ListGroup>
  );
}
