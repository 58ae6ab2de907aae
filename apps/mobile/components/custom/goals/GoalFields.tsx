import { clamp, GOAL_TARGETS, goalTypeSchema, type GoalType } from '@forelook/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

export function GoalKinds({
  value,
  onChange,
}: {
  value: GoalType;
  onChange(type: GoalType): void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('goals.kind')} className="gap-2">
      {goalTypeSchema.options.map((type) => {
        const chosen = type === value;
        return (
          <Pressable
            key={type}
            testID={`goal-type-${type}`}
            role="radio"
            aria-checked={chosen}
            onPress={chosen ? undefined : () => onChange(type)}
          >
            <Card className={`flex-row items-center p-3 ${chosen ? 'border-accent' : ''}`}>
              <View
                className={`h-5 w-5 rounded-full ${chosen ? 'border-[6px] border-accent' : 'border-2 border-stone'}`}
              />
              <View className="flex-1">
                <Text variant="label">{t(`goals.${type}.name`)}</Text>
                <Text variant="caption">{t(`goals.${type}.help`)}</Text>
              </View>
            </Card>
          </Pressable>
        );
      })}
    </View>
  );
}

interface TargetProps {
  type: GoalType;
  /** NaN while the field is empty. */
  value: number;
  onChange(target: number): void;
  error?: string;
}

export function GoalTarget({ type, value, onChange, error }: TargetProps) {
  const { t } = useTranslation();
  const { min, max } = GOAL_TARGETS[type];
  const stride = type === 'min_avg_weekly' ? 5 : 1;
  const step = (by: number) => onChange(clamp((value || 0) + by, min, max));
  return (
    <TextField
      testID="goal-target"
      label={t(`goals.${type}.target`)}
      value={Number.isNaN(value) ? '' : String(value)}
      onChangeText={(text) => onChange(Number.parseFloat(text.normalize('NFKC')))}
      error={error}
      inputMode="numeric"
      maxLength={4}
      selectTextOnFocus
      className="text-[20px] font-bold"
      trailing={
        <View className="flex-row gap-1">
          <Button
            size="round"
            variant="secondary"
            icon="subtract"
            label={t('goals.less')}
            onPress={() => step(-stride)}
          />
          <Button
            size="round"
            variant="secondary"
            icon="add"
            label={t('goals.more')}
            onPress={() => step(stride)}
          />
        </View>
      }
    />
  );
}
