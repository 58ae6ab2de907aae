import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Body, Column, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { formatAge } from '@/lib/format/time';
import { useCheck } from '@/lib/history/use-check';
import { ReflectionCard } from '../reflection/ReflectionCard';
import { ScoreDial } from '../score/ScoreDial';
import { SignalBars } from '../score/SignalBars';
import { StackHeader } from '../shared/Headers';
import { Evidence } from './Evidence';
import { Gist } from './Gist';
import { ResultActions } from './ResultActions';
import { ResultHeader } from './ResultHeader';
import { ResultHero } from './ResultHero';
import { ResultNotices } from './ResultNotices';

export function ResultScreen({ route: { params } }: ScreenProps<'Result'>) {
  const { t } = useTranslation();
  const check = useCheck(params.id);
  const [scrolled, setScrolled] = useState(false);

  if (!check) {
    return (
      <Screen testID="result" unlit>
        <StackHeader />
        <Body className="justify-center">
          <EmptyState icon="history" text={t('result.gone')} />
        </Body>
      </Screen>
    );
  }

  return (
    <Screen testID="result" unlit>
      <ResultHeader check={check} solid={scrolled} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 16)}
      >
        <View className="overflow-hidden">
          <ResultHero check={check} />
          <Column className="gap-3 pb-5 pt-4">
            <ScoreDial score={check.score} settled={params.arrival === 'scored'} testID="result" />
            {params.arrival === 'repeat' && (
              <Notice
                testID="result-repeat"
                icon="history"
                text={t('result.repeat', { age: formatAge(check.createdAt) })}
              />
            )}
            <Card>
              <SignalBars signals={check} reasons={check.reasons} testID="result" />
              <View className="flex-row items-center gap-2 border-t border-edge pt-3">
                <Icon name="info" size={14} color="muted" />
                <Text variant="caption" className="flex-1">
                  {t('result.notFactCheck')}
                </Text>
              </View>
            </Card>
            <ResultNotices check={check} />
            {check.gist !== null && <Gist text={check.gist} />}
            {check.reflection && <ReflectionCard reflection={check.reflection} />}
            <Evidence check={check} />
          </Column>
        </View>
      </ScrollView>
      <ResultActions check={check} />
    </Screen>
  );
}
