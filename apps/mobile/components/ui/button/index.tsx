import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { colors, type ColorName } from '@/lib/theme/tokens';
import { Icon, type IconName } from '../icon';
import { Pressable } from '../pressable';
import { Text } from '../text';

const LABEL_COLORS = {
  primary: 'inverse',
  secondary: 'ink',
  danger: 'inverse',
  overlay: 'ink',
  link: 'accent',
  plain: 'soft',
} as const satisfies Record<string, ColorName>;

const buttonStyle = tva({
  base: 'max-w-full flex-row items-center justify-center gap-1.5 rounded-full border border-transparent',
  variants: {
    variant: {
      primary: 'bg-accent',
      secondary: 'border-edge bg-edge',
      danger: 'bg-poor',
      overlay: 'border-edge bg-sheet/90',
      link: '',
      plain: '',
    },
    size: { large: 'min-h-[52px] px-5 py-2', small: 'px-4 py-1', round: 'h-11 w-11' },
    dimmed: { true: 'opacity-40' },
  },
});

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  /** A `round` button shows its icon alone, and its label is only spoken. */
  size?: 'large' | 'small' | 'round';
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  busy = false,
  disabled,
  className,
  ...props
}: Props) {
  const color = LABEL_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={buttonStyle({ variant, size, dimmed: Boolean(disabled), class: className })}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon name={icon} size={size === 'round' ? 20 : 18} color={color} />}
      {size !== 'round' && (
        <Text
          variant="label"
          scale="control"
          className={`shrink text-center ${size === 'small' ? 'text-sm' : ''}`}
          style={{ color: colors[color] }}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
