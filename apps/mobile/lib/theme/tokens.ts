import colors from './colors.json';

/** Colours by role. Tailwind reads this file, so each name is also a class, as in `bg-accent`. */
export { colors };

export type ColorName = keyof typeof colors;

export const fontSizes = {
  '2xs': ['11px', '14px'],
  xs: ['12px', '17px'],
  sm: ['14px', '20px'],
  base: ['16px', '23px'],
  lg: ['18px', '26px'],
  xl: ['20px', '27px'],
  '2xl': ['24px', '31px'],
  '3xl': ['30px', '37px'],
  '4xl': ['36px', '44px'],
  '6xl': ['60px', '68px'],
} as const;

/** How far the system's text size may enlarge each kind of text. */
export const fontScaleCaps = { content: 2, control: 1.4, figure: 1.1 } as const;
