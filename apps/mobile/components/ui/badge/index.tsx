import { View } from 'react-native';
import { colors, type ColorName } from '@/lib/theme/tokens';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';

interface Props {
  label: string;
  icon: IconName;
  color?: ColorName;
  testID?: string;
}

/** A small label, dark enough to sit on a picture. */
export function Badge({ label, icon, color = 'ink', testID }: Props) {
  return (
    <View
      testID={testID}
      className="flex-row items-center gap-1.5 rounded-full border border-outline bg-sheet px-2.5 py-1"
    >
      <Icon name={icon} size={13} color={color} />
      <Text
        variant="caption"
        scale="control"
        className="font-semibold"
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </View>
  );
}
