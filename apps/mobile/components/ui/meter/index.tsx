import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useFill } from '@/lib/theme/use-fill';
import { colors, type ColorName } from '@/lib/theme/tokens';

/** A bar filled to `fraction`. The text beside it gives the figure to a screen reader. */
export function Meter({ fraction, color }: { fraction: number; color: ColorName }) {
  const fill = useFill(fraction);
  const width = useAnimatedStyle(() => ({ width: `${fill.get() * 100}%` }));
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-track">
      <Animated.View
        style={[{ height: 8, borderRadius: 4, backgroundColor: colors[color] }, width]}
      />
    </View>
  );
}
