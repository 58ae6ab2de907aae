import { LOW_SCORE_BELOW, WORTH_IT_FROM } from '@forelook/contract';
import { format, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import type { Patterns } from '@/lib/patterns/patterns';
import { scoreColor } from '@/lib/theme/meanings';
import { colors } from '@/lib/theme/tokens';
import { useWidth } from './use-width';

const HEIGHT = 124;
const GUIDES = [LOW_SCORE_BELOW, WORTH_IT_FROM, 100];

const yOf = (score: number) => 1 + (HEIGHT - 1) * (1 - score / 100);

export function DailyChart({ daily }: Pick<Patterns, 'daily'>) {
  const { t } = useTranslation();
  const { width, onLayout } = useWidth();
  const slot = width / daily.length;
  const bar = Math.min(slot * 0.62, 30);
  const week = daily.length <= 7;
  const named = week ? daily : daily.filter((_, day) => [0, 15, daily.length - 1].includes(day));
  const spokenDays = daily.flatMap(({ date, average }) =>
    average === null
      ? []
      : t('patterns.average.day', {
          day: format(parseISO(date), 'MMMM d'),
          average,
        }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('patterns.average.spoken', { days: spokenDays.join(', ') })}
      className="mt-2 pr-7"
    >
      <View onLayout={onLayout} style={{ height: HEIGHT }}>
        <Svg width={width} height={HEIGHT}>
          {GUIDES.map((score) => (
            <Line
              key={score}
              x2={width}
              y1={yOf(score)}
              y2={yOf(score)}
              stroke={colors.track}
              strokeDasharray="3 4"
            />
          ))}
          {daily.map(({ date, average }, day) =>
            average === null ? (
              <Circle
                key={date}
                cx={(day + 0.5) * slot}
                cy={HEIGHT - 2}
                r={2}
                fill={colors.stone}
              />
            ) : (
              <Rect
                key={date}
                x={(day + 0.5) * slot - bar / 2}
                y={yOf(average)}
                width={bar}
                height={HEIGHT - yOf(average)}
                rx={Math.min(bar / 2, 7)}
                fill={colors[scoreColor(average)]}
              />
            ),
          )}
        </Svg>
      </View>
      {GUIDES.map((score) => (
        <Text
          key={score}
          variant="caption"
          scale="figure"
          className="absolute right-0 text-2xs"
          style={{ top: yOf(score) - 7 }}
        >
          {score}
        </Text>
      ))}
      <View className="flex-row justify-between pt-2">
        {named.map(({ date }) => (
          <Text
            key={date}
            variant="caption"
            scale="figure"
            className={`text-2xs ${week ? 'flex-1 text-center' : ''}`}
          >
            {format(parseISO(date), week ? 'EEE' : 'MMM d')}
          </Text>
        ))}
      </View>
    </View>
  );
}
