import { DAILY_CHECKS } from '@forelook/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { ErrorLine, Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/notice/use-announcement';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useIsPlus } from '@/lib/auth/use-session';
import { useBilling } from '@/lib/billing/use-billing';
import { LegalLinks } from '../shared/LegalLinks';
import { LoadFailed } from '../shared/LoadFailed';
import { useLeave } from '../shared/use-leave';
import { useResetTime } from '../shared/use-reset-time';
import { useTask } from '../shared/use-task';
import { Benefits } from './Benefits';

type Unfinished = 'pending' | 'cancelled' | 'nothing';

export function UpgradeSheet({ navigation, route: { params } }: ScreenProps<'Upgrade'>) {
  const { t } = useTranslation();
  const leave = useLeave();
  const time = useResetTime();
  const isPlus = useIsPlus();
  const { offer, offerState, store, reloadOffer, purchase, restore } = useBilling();
  const [outcome, setOutcome] = useState<Unfinished | null>(null);
  const { busy, error, run } = useTask();
  useAnnouncement(outcome && t(`upgrade.outcome.${outcome}`));

  // Plus can also arrive on its own, when a pending purchase is approved.
  useEffect(() => {
    if (!isPlus) return;
    navigation.goBack();
    showToast({ message: t('upgrade.welcome'), icon: 'plus', color: 'accent' });
  }, [isPlus, navigation, t]);

  const ask = (request: typeof purchase | typeof restore) =>
    run(async () => {
      setOutcome(null);
      const result = await request();
      if (result !== 'purchased' && result !== 'restored') setOutcome(result);
    });

  const terms = offer && {
    price: offer.price,
    period: t(`upgrade.period.${offer.period.unit}`, { count: offer.period.count }),
    store: t(`store.${store}`),
  };

  const footer = (
    <>
      <ErrorLine testID="upgrade-error" message={error} />
      {outcome && (
        <View role="alert">
          <Notice
            testID="upgrade-outcome"
            icon={outcome === 'pending' ? 'time' : 'info'}
            text={t(`upgrade.outcome.${outcome}`)}
          />
        </View>
      )}
      {offerState === 'unavailable' ? (
        <LoadFailed text={t('upgrade.unavailable')} onRetry={reloadOffer} />
      ) : (
        <Button
          testID="upgrade-buy"
          label={terms ? t('upgrade.buy', terms) : t('upgrade.loading')}
          busy={busy || !terms}
          onPress={() => ask(purchase)}
        />
      )}
      {terms && (
        <Text variant="caption" scale="control" className="text-center">
          {t('upgrade.renewal', terms)}
        </Text>
      )}
      <View className="-my-2">
        <Button
          testID="upgrade-restore"
          size="small"
          variant="link"
          label={t('upgrade.restore')}
          disabled={busy}
          onPress={() => ask(restore)}
        />
        <LegalLinks />
      </View>
    </>
  );

  return (
    <Sheet
      testID="upgrade"
      title={t(`upgrade.why.${params.reason}`)}
      onClose={leave}
      footer={footer}
    >
      <Text>
        {params.reason === 'quota'
          ? t('upgrade.quotaText', { time })
          : t('upgrade.text', { count: DAILY_CHECKS.free })}
      </Text>
      <Benefits />
    </Sheet>
  );
}
