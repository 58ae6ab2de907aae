import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { Body, Footer, Screen } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';
import { useCheckRun } from '@/lib/checking/use-check-run';
import { FILL_MS } from '@/lib/theme/use-fill';
import { ScoreDial } from '../score/ScoreDial';
import { useLeave } from '../shared/use-leave';
import { CheckFailed } from './CheckFailed';
import { Steps } from './Steps';

export function CheckingScreen({ navigation }: ScreenProps<'Checking'>) {
  const { t } = useTranslation();
  const { run, cancel, retry, dismiss } = useCheckRun();
  const fillMs = useReducedMotion() ? 0 : FILL_MS;
  const scoredId = run?.check?.id;
  const failed = run?.state === 'failed';

  useEffect(() => {
    if (scoredId === undefined) return;
    const timer = setTimeout(
      () => navigation.replace('Result', { id: scoredId, arrival: 'scored' }),
      fillMs,
    );
    return () => clearTimeout(timer);
  }, [scoredId, fillMs, navigation]);

  // However the screen is left, Android's back button included, the check ends with it.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (failed || data.action.type === 'REPLACE') dismiss();
        else cancel();
      }),
    [navigation, failed, cancel, dismiss],
  );

  // An unsaved note below refuses the way Home, which would leave this screen up with no check.
  const leave = useLeave();
  const empty = useIsFocused() && !run;
  useEffect(() => {
    if (empty) leave();
  }, [empty, leave]);

  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  const subject = run?.subject.kind === 'url' ? run.subject.host : t('checking.image');

  return (
    <Screen testID="checking" unlit>
      {run?.error && (
        <CheckFailed error={run.error} subject={subject} onRetry={retry} onLeave={goHome} />
      )}
      {run && !run.error && (
        <>
          <Body className="justify-center gap-5 pt-6">
            <Heading numberOfLines={2} className="pb-2 text-center">
              {subject}
            </Heading>
            <ScoreDial score={run.check?.score ?? null} testID="checking" />
            <Steps kind={run.subject.kind} scoring={run.state !== 'reading'} />
          </Body>
          <Footer>
            <Button
              testID="checking-cancel"
              variant="secondary"
              label={t('common.cancel')}
              onPress={goHome}
            />
          </Footer>
        </>
      )}
    </Screen>
  );
}
