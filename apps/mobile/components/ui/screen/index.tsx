import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import backdrop from '@/assets/backdrop.png';

interface Props {
  children: ReactNode;
  className?: string;
}

interface ScreenProps {
  children: ReactNode;
  testID: string;
  /** Plain black, for a screen that brings its own light. */
  unlit?: boolean;
}

/** The page: the backdrop, with content kept clear of the status bar. */
export function Screen({ children, testID, unlit }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View testID={testID} className="flex-1 overflow-hidden bg-page">
      {!unlit && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={backdrop} accessibilityLabel="" contentFit="fill" style={{ flex: 1 }} />
        </View>
      )}
      <View className="flex-1" style={{ marginTop: top, marginLeft: left, marginRight: right }}>
        {children}
      </View>
    </View>
  );
}

/** The gutters, and a readable width on tablets. */
export function Column({ children, className = '' }: Props) {
  return <View className={`w-full max-w-[600px] self-center px-5 ${className}`}>{children}</View>;
}

/** A scrolling column that keeps the focused field above the keyboard. */
export function Body({ children, className = '' }: Props) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <Column className={`grow gap-3 pb-6 ${className}`}>{children}</Column>
    </KeyboardAwareScrollView>
  );
}

/** Actions pinned above the home bar. */
export function Footer({ children, className }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className={className} style={{ paddingBottom: Math.max(bottom, 16) }}>
      <Column className="gap-2 pt-3">{children}</Column>
    </View>
  );
}
