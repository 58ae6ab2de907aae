import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/lib/theme/tokens';
import { IconDisc, type IconName } from '../icon';
import { Heading, Text } from '../text';

interface Props {
  icon: IconName;
  color?: ColorName;
  title?: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, color = 'soft', title, text, children, testID }: Props) {
  return (
    <View testID={testID} className="items-center gap-4 px-2 py-8">
      <IconDisc name={icon} color={color} size={72} />
      <View className="max-w-[340px] gap-1.5">
        {title !== undefined && <Heading className="text-center text-xl">{title}</Heading>}
        <Text className="text-center">{text}</Text>
      </View>
      {children}
    </View>
  );
}
