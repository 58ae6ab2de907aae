import { LOW_SCORE_BELOW, scoreOf, scoreParts, SIGNALS, WORTH_IT_FROM } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { ListGroup } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { scoreColor } from '@/lib/theme/meanings';
import { colors } from '@/lib/theme/tokens';
import { useLeave } from '../shared/use-leave';

export function ArithmeticSheet({ route: { params: signals } }: ScreenProps<'Arithmetic'>) {
  const { t } = useTranslation();
  const leave = useLeave();
  const parts = scoreParts(signals);
  const score = scoreOf(signals);

  return (
    <Sheet
      testID="arithmetic"
      title={t('result.sum')}
      onClose={leave}
      footer={
        <Text variant="detail" className="pb-2 text-center">
          {t('arithmetic.bands', { worthIt: WORTH_IT_FROM, low: LOW_SCORE_BELOW })}
        </Text>
      }
    >
      <ListGroup>
        {SIGNALS.map((signal) => (
          <View key={signal} accessible className="flex-row items-center gap-3 py-3">
            <View className="flex-1">
              <Text variant="label">{t(`signal.${signal}`)}</Text>
              <Text variant="detail" scale="control">
                {t(`arithmetic.${signal}`, { level: signals[signal] })}
              </Text>
            </View>
            <Text testID={`arithmetic-${signal}`} variant="heading">
              {t('arithmetic.points', { points: parts[signal] })}
            </Text>
          </View>
        ))}
        <View accessible className="flex-row items-center gap-3 py-3">
          <Text variant="label" className="flex-1">
            {t('arithmetic.total')}
          </Text>
          <Text
            testID="arithmetic-score"
            variant="display"
            style={{ color: colors[scoreColor(score)] }}
          >
            {score}
          </Text>
        </View>
      </ListGroup>
    </Sheet>
  );
}
