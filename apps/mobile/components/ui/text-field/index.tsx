import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fontScaleCaps } from '@/lib/theme/tokens';
import { Button } from '../button';
import { Icon, type IconName } from '../icon';
import { ErrorLine } from '../notice';
import { Text } from '../text';

const frameStyle = tva({
  base: 'flex-row items-center gap-2.5 rounded-[26px] border bg-inset pl-4 pr-1',
  variants: {
    state: { idle: 'border-outline', focused: 'border-accent', invalid: 'border-poor' },
    multiline: { true: 'rounded-2xl' },
  },
});

const inputStyle = tva({
  base: 'min-h-[52px] min-w-0 flex-1 py-3 pr-3 text-[16px] text-ink web:outline-none',
});

/** iOS thins this colour behind selected text. Android paints it as it is. */
const SELECTION = Platform.select({ android: colors.selection, default: colors.accent });

interface Props extends TextInputProps {
  label: string;
  /** For a field that its icon or heading explains. The label is still spoken. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string | null;
  /** Adds a button of this name that empties the field. */
  clearLabel?: string;
  trailing?: ReactNode;
  testID: string;
}

export function TextField({
  label,
  hideLabel,
  icon,
  error,
  clearLabel,
  trailing,
  className,
  ...input
}: Props) {
  const [focused, setFocused] = useState(false);
  const calm = focused ? 'focused' : 'idle';
  return (
    <View className="gap-2">
      {!hideLabel && (
        <Text variant="detail" className="font-semibold">
          {label}
        </Text>
      )}
      <View className={frameStyle({ state: error ? 'invalid' : calm, multiline: input.multiline })}>
        {icon && <Icon name={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={SELECTION}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          maxFontSizeMultiplier={fontScaleCaps.control}
          className={inputStyle({ class: className })}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        {clearLabel !== undefined && Boolean(input.value) && (
          <Button
            size="round"
            variant="plain"
            icon="close"
            label={clearLabel}
            className="-ml-4"
            onPress={() => input.onChangeText?.('')}
          />
        )}
        {trailing}
      </View>
      <ErrorLine message={error} testID={`${input.testID}-error`} />
    </View>
  );
}
