import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '@/lib/theme/tokens';
import { useFill } from '@/lib/theme/use-fill';

const Arc = Animated.createAnimatedComponent(Circle);

interface Props {
  fraction: number;
  color: ColorName;
  size: number;
  thickness?: number;
  /** Leaves the bottom quarter open, like a dial. */
  gauge?: boolean;
  /** Appears already filled. */
  settled?: boolean;
  children?: ReactNode;
}

export function Ring({
  fraction,
  color,
  size,
  thickness = size / 10,
  gauge,
  settled,
  children,
}: Props) {
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const share = gauge ? 0.75 : 1;
  const fill = useFill(fraction, settled ? fraction : 0);
  const sweep = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - share * fill.get()) }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: thickness, fill: 'none' };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        aria-hidden
        className="absolute inset-0"
        style={{ transform: [{ rotate: gauge ? '135deg' : '-90deg' }] }}
      >
        <Svg width={size} height={size}>
          <Circle
            {...circle}
            stroke={colors.track}
            strokeLinecap={gauge ? 'round' : 'butt'}
            strokeDasharray={[length * share, length]}
          />
          <Arc
            {...circle}
            stroke={fraction > 0 ? colors[color] : colors.transparent}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            animatedProps={sweep}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
