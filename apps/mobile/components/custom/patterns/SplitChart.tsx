import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { colors, type ColorName } from '@/lib/theme/tokens';
import { useWidth } from './use-width';

const HEIGHT = 14;
const GAP = 3;

interface Part {
  label: string;
  color: ColorName;
  count: number;
}

const sum = (parts: Part[]) => parts.reduce((total, { count }) => total + count, 0);

/** One bar shared between its parts. The legend says the same in words. */
export function SplitChart({ parts }: { parts: Part[] }) {
  const { width, onLayout } = useWidth();
  const shown = parts.filter(({ count }) => count > 0);
  const unit = Math.max(0, width - GAP * (shown.length - 1)) / sum(shown);

  return (
    <>
      <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
        <Svg width={width} height={HEIGHT}>
          {shown.map(({ label, color, count }, index) => (
            <Rect
              key={label}
              x={sum(shown.slice(0, index)) * unit + index * GAP}
              width={count * unit}
              height={HEIGHT}
              rx={4}
              fill={colors[color]}
            />
          ))}
        </Svg>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {shown.map(({ label, color, count }) => (
          <View key={label} accessible className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
            <Text variant="detail">{label}</Text>
            <Text variant="detail" className="font-semibold text-ink">
              {count}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
