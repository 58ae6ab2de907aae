import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Text as NativeText, type TextProps } from 'react-native';
import { fontScaleCaps } from '@/lib/theme/tokens';

const textStyle = tva({
  variants: {
    variant: {
      display: 'text-4xl font-bold tracking-tight text-ink',
      title: 'text-2xl font-bold tracking-tight text-ink',
      heading: 'text-lg font-semibold text-ink',
      label: 'text-base font-semibold text-ink',
      body: 'text-base text-soft',
      detail: 'text-sm text-soft',
      caption: 'text-xs text-muted',
    },
  },
});

type Variant = 'display' | 'title' | 'heading' | 'label' | 'body' | 'detail' | 'caption';

interface Props extends TextProps {
  variant?: Variant;
  scale?: keyof typeof fontScaleCaps;
}

const LARGE_ALREADY: Partial<Record<Variant, Props['scale']>> = {
  display: 'figure',
  title: 'control',
};

export function Text({ variant = 'body', scale, className, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleCaps[scale ?? LARGE_ALREADY[variant] ?? 'content']}
      className={textStyle({ variant, class: className })}
      {...props}
    />
  );
}

export function Heading({ variant = 'heading', ...props }: Props) {
  return <Text role="heading" variant={variant} {...props} />;
}
