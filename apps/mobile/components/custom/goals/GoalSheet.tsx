import { goalFormSchema, type GoalType } from '@forelook/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useGoals } from '@/lib/goals/use-goals';
import { useLeave } from '../shared/use-leave';
import { useTask } from '../shared/use-task';
import { GoalKinds, GoalTarget } from './GoalFields';

const FIRST_TARGETS: Record<GoalType, number> = { max_low_opens_daily: 2, min_avg_weekly: 65 };

export function GoalSheet({ route }: ScreenProps<'Goal'>) {
  const { goal } = route.params;
  const { t } = useTranslation();
  const leave = useLeave();
  const { create, update, remove } = useGoals();
  const { busy, error, run } = useTask();

  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: {
      type: goal?.type ?? 'max_low_opens_daily',
      target: goal?.target ?? FIRST_TARGETS.max_low_opens_daily,
    },
  });
  const kind = useController({ control, name: 'type' }).field.value;
  const { field, fieldState } = useController({ control, name: 'target' });

  const finish = (change: () => Promise<unknown>) => run(() => change().then(leave));
  const save = handleSubmit((form) => finish(() => (goal ? update(goal.id, form) : create(form))));

  const footer = (
    <>
      <ErrorLine message={error} />
      <Button testID="goal-save" label={t('common.save')} busy={busy} onPress={() => save()} />
    </>
  );

  return (
    <Sheet
      testID="goal"
      title={t(goal ? 'goals.editTitle' : 'goals.new')}
      onClose={leave}
      footer={footer}
    >
      <GoalKinds
        value={kind}
        onChange={(type) =>
          reset({ type, target: type === goal?.type ? goal.target : FIRST_TARGETS[type] })
        }
      />
      <GoalTarget
        type={kind}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {goal && (
        <View className="flex-row gap-2">
          <Button
            size="small"
            variant="secondary"
            className="flex-1"
            icon={goal.active ? 'pause' : 'play'}
            label={t(goal.active ? 'goals.pause' : 'goals.resume')}
            onPress={() => finish(() => update(goal.id, { active: !goal.active }))}
          />
          <Button
            size="small"
            variant="secondary"
            className="flex-1"
            icon="trash"
            label={t('common.delete')}
            onPress={() => finish(() => remove(goal.id))}
          />
        </View>
      )}
    </Sheet>
  );
}
