import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/ui/button';
import { Body, Column, Footer, Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { useSession } from '@/lib/auth/use-session';
import { Mark } from '../shared/Mark';
import { FactsPicture, ScorePicture, SignalsPicture } from './Pictures';

const CARDS = [
  { name: 'score', Picture: ScorePicture },
  { name: 'signals', Picture: SignalsPicture },
  { name: 'facts', Picture: FactsPicture },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { finishOnboarding } = useSession();
  const [step, setStep] = useState(0);
  const { name, Picture } = CARDS[step] ?? CARDS[0];
  const last = step === CARDS.length - 1;

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-40, 40])
    .onEnd(({ translationX }) => {
      const next = step - Math.sign(translationX);
      if (CARDS[next]) setStep(next);
    });

  return (
    <Screen testID="onboarding">
      <Column className="gap-2 pt-3">
        <View className="h-11 flex-row items-center gap-2">
          <Mark size={32} />
          <Text variant="heading" scale="control" className="flex-1 font-bold">
            {t('common.appName')}
          </Text>
          {!last && (
            <Button
              size="small"
              variant="plain"
              className="-mr-4"
              label={t('onboarding.skip')}
              onPress={finishOnboarding}
            />
          )}
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={t('onboarding.step', { step: step + 1, total: CARDS.length })}
          className="flex-row gap-1.5"
        >
          {CARDS.map((card, index) => (
            <View
              key={card.name}
              className={`h-1 flex-1 rounded-full ${index <= step ? 'bg-accent' : 'bg-track'}`}
            />
          ))}
        </View>
      </Column>
      <Body>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} className="grow">
            <View aria-live="polite" collapsable={false} className="gap-2 pt-6">
              <Heading variant="title" className="text-3xl">
                {t(`onboarding.${name}.title`)}
              </Heading>
              <Text>{t(`onboarding.${name}.text`)}</Text>
            </View>
            <View className="grow justify-center py-5">
              <Picture />
            </View>
          </View>
        </GestureDetector>
      </Body>
      <Footer>
        <Button
          testID="onboarding-next"
          label={t(last ? 'onboarding.start' : 'onboarding.next')}
          onPress={last ? finishOnboarding : () => setStep(step + 1)}
        />
      </Footer>
    </Screen>
  );
}
