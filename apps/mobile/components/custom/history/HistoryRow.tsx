import type { ScoredCheck } from '@forelook/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Column } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CheckRow } from './CheckRow';
import { SavedFooter } from './SavedFooter';
import { useDeleteCheck } from './use-delete-check';

const ACTION_WIDTH = 92;

interface Props {
  check: ScoredCheck;
}

/** A row that a swipe, or a screen reader's Delete action, removes. */
export const HistoryRow = memo(function HistoryRow({ check }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const deleteCheck = useDeleteCheck();
  const swipeable = useRef<SwipeableMethods>(null);
  // The end of a swipe also counts as a press on the row.
  const swiped = useRef(false);

  // The list recycles rows, and an open one must not stay open for the next check.
  useLayoutEffect(() => {
    if (swiped.current) swipeable.current?.reset();
    swiped.current = false;
  }, [check.id]);

  return (
    <Column className="pb-2">
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        rightThreshold={ACTION_WIDTH / 2}
        onSwipeableOpenStartDrag={() => (swiped.current = true)}
        onSwipeableClose={() => (swiped.current = false)}
        renderRightActions={(_, offset) => (
          <DeleteAction
            offset={offset}
            testID={`history-delete-${check.id}`}
            onPress={() => deleteCheck(check)}
          />
        )}
      >
        <CheckRow
          check={check}
          testID={`history-row-${check.id}`}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => deleteCheck(check)}
          onPress={() => {
            if (!swiped.current) navigate('Result', { id: check.id });
          }}
          footer={check.decision === 'saved' && <SavedFooter check={check} />}
        />
      </Swipeable>
    </Column>
  );
});

interface ActionProps {
  offset: SharedValue<number>;
  testID: string;
  onPress(): void;
}

/** It slides in beside the row, because the row is translucent and would show it through. */
function DeleteAction({ offset, ...press }: ActionProps) {
  const { t } = useTranslation();
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() + ACTION_WIDTH }],
  }));
  return (
    <Animated.View style={[{ width: ACTION_WIDTH }, follow]}>
      <View aria-hidden className="flex-1 pl-2">
        <Pressable
          tabIndex={-1}
          className="flex-1 items-center justify-center gap-1 rounded-2xl bg-poor"
          {...press}
        >
          <Icon name="trash" color="inverse" />
          <Text variant="detail" scale="control" className="font-semibold text-inverse">
            {t('common.delete')}
          </Text>
        </Pressable>
      </View>
    </Animated.View>
  );
}
