import { SIGNALS, type Reasons, type Signals } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { signalColor } from '@/lib/theme/meanings';

interface Props {
  signals: Signals;
  reasons: Reasons;
  testID: string;
}

export function SignalBars({ signals, reasons, testID }: Props) {
  const { t } = useTranslation();
  return SIGNALS.map((signal) => {
    const name = t(`signal.${signal}`);
    const level = signals[signal];
    const hint = signal === 'value' ? '' : t('signal.lowerIsBetter');
    const spoken = [t('signal.spoken', { name, level }), hint, reasons[signal]];
    return (
      <View
        key={signal}
        accessible
        role="group"
        aria-label={spoken.filter(Boolean).join('. ')}
        className="gap-1"
      >
        <View className="flex-row items-baseline gap-2">
          <Text variant="label">{name}</Text>
          <Text variant="caption" className="flex-1">
            {hint}
          </Text>
          <Text testID={`${testID}-${signal}`} variant="label">
            {level}
          </Text>
        </View>
        <Meter fraction={level / 100} color={signalColor(signal, level)} />
        <Text variant="detail" className="pt-0.5">
          {reasons[signal]}
        </Text>
      </View>
    );
  });
}
