import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../button';
import { Pressable } from '../pressable';
import { Column, Footer } from '../screen';
import { Heading } from '../text';

const SPRING = { damping: 22, stiffness: 260, mass: 0.6, overshootClamping: true };
const RISE = 320;
const DRAG_TO_CLOSE = 90;

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view, above the keyboard, while the rest scrolls. */
  footer: ReactNode;
  testID: string;
}

export function Sheet({ title, onClose, children, footer, testID }: Props) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const drop = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => drop.set(withSpring(0, SPRING)), [drop]);

  // Sheets end with their text field, which the keyboard would otherwise push out of view.
  const content = useRef<ScrollView>(null);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => content.current?.scrollToEnd());
    return () => listener.remove();
  }, []);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withSpring(0, SPRING));
      if (translationY > DRAG_TO_CLOSE) onClose();
    });

  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: top + 12 }}
      >
        <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
        <Animated.View style={[{ flexShrink: 1, width: '100%', maxWidth: 600 }, position]}>
          <View
            role="dialog"
            aria-modal
            // A phone's View ignores aria-modal.
            accessibilityViewIsModal
            aria-label={title}
            testID={testID}
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-3xl border-t border-edge bg-sheet"
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} className="pb-2 pl-5 pr-2 pt-2">
                <View className="mr-3 h-1 w-9 self-center rounded-full bg-outline" />
                <View className="mt-2 flex-row items-start gap-2">
                  <Heading variant="title" className="flex-1 pt-1.5">
                    {title}
                  </Heading>
                  <Button
                    size="round"
                    variant="plain"
                    icon="close"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView ref={content} tabIndex={0} keyboardShouldPersistTaps="handled">
              <Column className="gap-4 pb-2">{children}</Column>
            </ScrollView>
            <Footer>{footer}</Footer>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
