import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, type ColorName } from '@/lib/theme/tokens';
import { useFill } from '@/lib/theme/use-fill';
import { Button } from '../button';
import { Icon, type IconName } from '../icon';
import { useAnnouncement } from '../notice/use-announcement';
import { Column } from '../screen';
import { Text } from '../text';

interface Toast {
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: { label: string; onPress(): void };
  durationMs?: number;
}

const useToast = create<{ toast: Toast | null; serial: number }>(() => ({
  toast: null,
  serial: 0,
}));

export function showToast(toast: Toast) {
  useToast.setState(({ serial }) => ({ toast, serial: serial + 1 }));
}

export function showErrorToast(message: string) {
  showToast({ message, icon: 'alert', color: 'poor', durationMs: 7000 });
}

export function hideToast() {
  useToast.setState({ toast: null });
}

export function ToastHost() {
  const { toast, serial } = useToast();
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View className="absolute inset-x-0" style={{ top: top + 8 }}>
      <Column>
        <ToastCard key={serial} {...toast} />
      </Column>
    </View>
  );
}

function ToastCard({ message, icon = 'done', color = 'good', action, durationMs = 4000 }: Toast) {
  const { t } = useTranslation();
  const shown = useFill(1);
  const entrance = useAnimatedStyle(() => ({
    transform: [{ translateY: (shown.get() - 1) * 24 }],
  }));

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return (
    <Animated.View style={entrance}>
      <View
        role="status"
        testID="toast"
        className="flex-row items-center overflow-hidden rounded-2xl bg-raised py-1.5 pl-4 pr-1"
      >
        <View
          className="absolute inset-y-0 left-0 w-1"
          style={{ backgroundColor: colors[color] }}
        />
        <Icon name={icon} color={color} />
        <Text variant="detail" scale="control" className="flex-1 px-3 py-1 font-medium text-ink">
          {message}
        </Text>
        {action && (
          <Button
            size="small"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
        <Button
          size="round"
          variant="plain"
          icon="close"
          label={t('common.dismiss')}
          onPress={hideToast}
        />
      </View>
    </Animated.View>
  );
}
