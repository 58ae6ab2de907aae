import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/lib/theme/tokens';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { useAnnouncement } from './use-announcement';

interface Props {
  icon: IconName;
  color?: ColorName;
  title?: string;
  text: string;
  action?: ReactNode;
  testID?: string;
}

/** A tinted strip that explains a state. */
export function Notice({ icon, color = 'soft', title, text, action, testID }: Props) {
  return (
    <View
      testID={testID}
      className="flex-row flex-wrap items-center justify-end gap-x-3 overflow-hidden rounded-xl px-3"
    >
      <View className="absolute inset-0 opacity-10" style={{ backgroundColor: colors[color] }} />
      <Icon name={icon} size={18} color={color} />
      <View className="grow basis-32 py-2.5">
        {title !== undefined && (
          <Text variant="detail" className="font-semibold" style={{ color: colors[color] }}>
            {title}
          </Text>
        )}
        <Text variant="detail">{text}</Text>
      </View>
      {action}
    </View>
  );
}

/** What went wrong, beside the thing that caused it. Spoken when it appears. */
export function ErrorLine({ message, testID }: { message?: string | null; testID?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" testID={testID} className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name="alert" size={16} color="poor" />
      </View>
      <Text variant="detail" className="flex-1 text-poor">
        {message}
      </Text>
    </View>
  );
}
