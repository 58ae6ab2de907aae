import { Image } from 'expo-image';
import { View } from 'react-native';
import glow from '@/assets/glow.png';
import { colors, type ColorName } from '@/lib/theme/tokens';

/** A soft light behind the centre of its parent. A bitmap, as large SVG gradients strain Android. */
export function Glow({ color, size }: { color: ColorName; size: number }) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <Image
        source={glow}
        accessibilityLabel=""
        tintColor={colors[color]}
        style={{ width: size, height: size, opacity: 0.22 }}
      />
    </View>
  );
}
