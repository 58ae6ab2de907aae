import { verdictOf } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { Ring } from '@/components/ui/ring';
import { Text } from '@/components/ui/text';
import { verdictLook } from '@/lib/theme/meanings';
import { colors } from '@/lib/theme/tokens';

interface Props {
  /** Null while the score is on its way. */
  score: number | null;
  settled?: boolean;
  testID: string;
}

export function ScoreDial({ score, settled, testID }: Props) {
  const { t } = useTranslation();
  const verdict = score === null ? null : verdictOf(score);
  const color = verdict ? verdictLook[verdict].color : 'accent';
  const word = verdict && t(`verdict.${verdict}`);

  return (
    <View
      accessible
      role="img"
      aria-label={word ? t('score.spoken', { score, verdict: word }) : t('checking.title')}
      className="items-center"
    >
      <Glow color={color} size={420} />
      <Ring
        gauge
        size={164}
        thickness={12}
        fraction={(score ?? 0) / 100}
        color={color}
        settled={settled}
      >
        {score === null ? (
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        ) : (
          <Text testID={`${testID}-score`} variant="display" className="text-6xl">
            {score}
          </Text>
        )}
      </Ring>
      <View className="-mt-4 min-h-10">
        {verdict && (
          <View
            className="flex-row items-center gap-1.5 rounded-full py-1.5 pl-3 pr-4"
            style={{ backgroundColor: colors[color] }}
          >
            <Icon name={verdictLook[verdict].icon} color="inverse" />
            <Text
              testID={`${testID}-verdict`}
              variant="heading"
              scale="control"
              className="font-bold text-inverse"
            >
              {word}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
