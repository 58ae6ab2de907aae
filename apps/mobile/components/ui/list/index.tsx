import { Children, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors, type ColorName } from '@/lib/theme/tokens';
import { Card } from '../card';
import { Icon, IconDisc, type IconName } from '../icon';
import { Pressable } from '../pressable';
import { Heading, Text } from '../text';

/** Rows in one card, with a rule between them. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Heading variant="detail" className="mt-2 px-1 font-semibold">
          {title}
        </Heading>
      )}
      <Card className="gap-0 py-0">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-edge' : ''}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

interface RowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  detail?: string;
  danger?: boolean;
  busy?: boolean;
  /** The row leaves the app. */
  external?: boolean;
  onPress?(): void;
  testID?: string;
}

export function ListRow({
  icon,
  color = 'soft',
  title,
  detail,
  danger,
  busy,
  external,
  onPress,
  testID,
}: RowProps) {
  const content = (
    <View className="flex-row items-center gap-3 py-3">
      <IconDisc name={icon} size={36} color={danger ? 'poor' : color} />
      <View className="flex-1">
        <Text variant="label" className={danger ? 'font-medium text-poor' : 'font-medium'}>
          {title}
        </Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </View>
      {busy && <ActivityIndicator aria-hidden color={colors.soft} />}
      {onPress && !busy && <Icon name={external ? 'open' : 'forward'} size={18} color="muted" />}
    </View>
  );
  return onPress ? (
    <Pressable testID={testID} aria-busy={busy} disabled={busy} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View accessible testID={testID}>
      {content}
    </View>
  );
}
