import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { useUsage } from '@/lib/usage/use-usage';
import { useResetTime } from '../shared/use-reset-time';

export function UsageCard() {
  const { t } = useTranslation();
  const usage = useUsage();
  const time = useResetTime();
  return (
    <Card accessible className="grow-[6] basis-32 justify-center gap-1.5 py-3">
      <Text testID="home-usage" variant="heading" scale="control">
        {usage ? t('usage.left', { left: usage.left, limit: usage.limit }) : t('usage.unknown')}
      </Text>
      <Meter fraction={usage ? usage.left / usage.limit : 0} color="accent" />
      <Text variant="caption" scale="control">
        {t('usage.resets', { time })}
      </Text>
    </Card>
  );
}
