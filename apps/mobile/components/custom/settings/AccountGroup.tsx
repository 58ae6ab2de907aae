import { DAILY_CHECKS, HISTORY_DAYS, type Profile } from '@forelook/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { useIsPlus } from '@/lib/auth/use-session';
import { formatDate } from '@/lib/format/time';
import { useOutsideLinks } from '@/lib/links/use-outside-links';
import { useResetTime } from '../shared/use-reset-time';

export function AccountGroup({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPlus = useIsPlus();
  const { manageSubscription } = useOutsideLinks();
  const time = useResetTime();
  const { plusExpiresAt, subscription, hiddenHistoryRemovedAt, timezone, nextTimezone } = profile;
  const zone = (nextTimezone ?? timezone).replaceAll('_', ' ');

  return (
    <>
      <ListGroup>
        <ListRow
          testID="settings-account"
          icon="email"
          title={t('settings.account')}
          detail={profile.email}
        />
        {isPlus && plusExpiresAt !== null ? (
          <ListRow
            testID="settings-plan"
            icon="plus"
            color="accent"
            title={t('settings.plus')}
            detail={t(subscription?.renews ? 'settings.renews' : 'settings.ends', {
              date: formatDate(plusExpiresAt),
            })}
          />
        ) : (
          <ListRow
            testID="settings-plan"
            icon="quota"
            title={t('settings.free')}
            detail={t('settings.freeDetail', {
              checks: DAILY_CHECKS.free,
              days: HISTORY_DAYS.free,
            })}
          />
        )}
        <ListRow
          testID="settings-reset"
          icon="time"
          title={t('settings.reset')}
          detail={t(nextTimezone ? 'settings.resetMoving' : 'settings.resetDetail', { time, zone })}
        />
        {!isPlus && (
          <ListRow
            testID="settings-upgrade"
            icon="plus"
            color="accent"
            title={t('settings.upgrade')}
            onPress={() => navigate('Upgrade', { reason: 'settings' })}
          />
        )}
        {subscription && (
          <ListRow
            icon="subscription"
            title={t('settings.manage')}
            external
            onPress={() => manageSubscription()}
          />
        )}
      </ListGroup>
      {!isPlus && hiddenHistoryRemovedAt !== null && (
        <Notice
          testID="settings-lapsed"
          icon="calendar"
          color="fair"
          text={t('settings.lapsed', {
            days: HISTORY_DAYS.free,
            date: formatDate(hiddenHistoryRemovedAt),
          })}
        />
      )}
    </>
  );
}
