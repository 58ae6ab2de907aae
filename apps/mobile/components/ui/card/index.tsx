import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View, type ViewProps } from 'react-native';

const cardStyle = tva({ base: 'gap-3 rounded-2xl border border-edge bg-card p-4' });

export function Card({ className, ...props }: ViewProps) {
  return <View className={cardStyle({ class: className })} {...props} />;
}
