import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import type { Patterns } from '@/lib/patterns/patterns';
import { GoalsEntry } from '../goals/GoalsEntry';
import { PatternCards } from './PatternCards';

const SAMPLE: Patterns = {
  total: 40,
  average: 62,
  daily: [48, 36, 58, 66, 72, 69, 81].map((average, day) => ({
    date: `2024-01-0${day + 1}`,
    average,
    count: day < 2 ? 5 : 6,
  })),
  decisions: { opened: 14, saved: 8, skipped: 16, none: 2 },
  sources: { article: 18, video: 10, short: 7, social: 5, image: 0, other: 0 },
  feelings: { worth_it: 7, neutral: 3, regret: 2 },
  regretRate: 2 / 12,
  skippedMinutes: 135,
};

export function LockedPatterns() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <Card testID="patterns-locked" className="items-center p-5">
        <IconDisc name="lock" size={48} />
        <View className="gap-1">
          <Heading className="text-center text-xl">{t('patterns.locked.title')}</Heading>
          <Text variant="detail" className="text-center">
            {t('patterns.locked.text')}
          </Text>
        </View>
        <Button
          icon="plus"
          className="self-stretch"
          label={t('common.seePlus')}
          onPress={() => navigate('Upgrade', { reason: 'patterns' })}
        />
      </Card>
      <GoalsEntry />
      <View className="items-center pt-2">
        <Badge icon="info" label={t('patterns.locked.sample')} />
      </View>
      <View aria-hidden className="gap-3 opacity-65">
        <PatternCards patterns={SAMPLE} />
      </View>
    </>
  );
}
