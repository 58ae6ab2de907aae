import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Pressable } from '@/components/ui/pressable';
import { Body, Footer, Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsPlus } from '@/lib/auth/use-session';
import { useGoals } from '@/lib/goals/use-goals';
import { StackHeader } from '../shared/Headers';
import { LoadFailed } from '../shared/LoadFailed';
import { GoalLine } from './GoalLine';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>) {
  const { t } = useTranslation();
  const isPlus = useIsPlus();
  const { goals, loading, failed, reload } = useGoals();
  const none = goals.length === 0;

  return (
    <Screen testID="goals">
      <StackHeader title={t('goals.title')} />
      <Body>
        {!isPlus && (
          <Notice testID="goals-read-only" icon="lock" color="accent" text={t('goals.readOnly')} />
        )}
        {failed && <LoadFailed text={t('goals.failed')} onRetry={reload} />}
        {none && loading && <Skeleton rows={2} />}
        {none && !loading && !failed && (
          <View className="grow justify-center">
            <EmptyState
              icon="goal"
              color="accent"
              title={t('goals.emptyTitle')}
              text={t('goals.empty')}
            />
          </View>
        )}
        {goals.map((progress) => (
          <Pressable
            key={progress.goal.id}
            testID={`goals-row-${progress.goal.type}`}
            accessibilityHint={isPlus ? t('goals.editTitle') : undefined}
            disabled={!isPlus}
            onPress={() => navigation.navigate('Goal', { goal: progress.goal })}
          >
            <Card className="flex-row items-center">
              <GoalLine progress={progress} />
              <Icon name={isPlus ? 'edit' : 'lock'} size={16} color="muted" />
            </Card>
          </Pressable>
        ))}
      </Body>
      <Footer>
        {isPlus ? (
          <Button
            testID="goals-add"
            icon="add"
            label={t('goals.add')}
            onPress={() => navigation.navigate('Goal', {})}
          />
        ) : (
          <Button
            icon="plus"
            label={t('common.seePlus')}
            onPress={() => navigation.navigate('Upgrade', { reason: 'goals' })}
          />
        )}
      </Footer>
    </Screen>
  );
}
