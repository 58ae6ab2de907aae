import { View } from 'react-native';
import { colors, type ColorName } from '@/lib/theme/tokens';
import * as glyphs from './glyphs';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decoration: the control or the text beside one carries its meaning. */
export function Icon({ name, size = 20, color = 'soft' }: Props) {
  const Glyph = glyphs[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

/** An icon on a disc of its own colour. */
export function IconDisc({ name, size = 40, color = 'accent' }: Props) {
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        className="absolute inset-0 rounded-full opacity-15"
        style={{ backgroundColor: colors[color] }}
      />
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
