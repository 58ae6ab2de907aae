import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Ring } from '@/components/ui/ring';
import { Text } from '@/components/ui/text';
import { joinFacts } from '@/lib/format/check';
import type { GoalProgress } from '@/lib/goals/progress';
import { colors } from '@/lib/theme/tokens';

const STATE_COLORS = {
  on_track: 'good',
  off_track: 'poor',
  no_data: 'muted',
  paused: 'muted',
} as const;

/** A goal's ring, with the goal as a sentence beside it. */
export function GoalLine({ progress, small }: { progress: GoalProgress; small?: boolean }) {
  const { t } = useTranslation();
  const { goal, fraction, state } = progress;
  const color = STATE_COLORS[state];
  const current = state === 'paused' ? null : progress.current;

  return (
    <View className={`flex-1 flex-row items-center ${small ? 'gap-3' : 'gap-4'}`}>
      <Ring size={small ? 38 : 68} fraction={current === null ? 0 : fraction} color={color}>
        {current === null ? (
          <Icon
            name={state === 'paused' ? 'pause' : 'subtract'}
            size={small ? 14 : 20}
            color="muted"
          />
        ) : (
          <Text
            aria-hidden
            variant="label"
            scale="figure"
            className={small ? 'text-xs' : 'text-xl font-bold'}
          >
            {current}
          </Text>
        )}
      </Ring>
      <View className="flex-1">
        <Text variant="label" className={small ? 'text-sm' : ''}>
          {t(`goals.${goal.type}.sentence`, { count: goal.target })}
        </Text>
        <Text variant={small ? 'caption' : 'detail'} style={{ color: colors[color] }}>
          {joinFacts(
            t(`goals.state.${state}`),
            current !== null && t(`goals.${goal.type}.current`, { current }),
          )}
        </Text>
      </View>
    </View>
  );
}
