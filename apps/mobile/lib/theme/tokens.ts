/** Colours by role. Tailwind reads this file, so each name is also a class, as in `bg-accent`. */
export const colors = {
  transparent: 'transparent',
  page: '#000000',
  chrome: '#0B0A0C',
  sheet: '#151515',
  raised: '#45434A',
  scrim: 'rgba(0, 0, 0, 0.72)',
  card: 'rgba(255, 255, 255, 0.07)',
  edge: 'rgba(255, 255, 255, 0.1)',
  outline: 'rgba(255, 255, 255, 0.24)',
  inset: 'rgba(0, 0, 0, 0.3)',
  track: 'rgba(255, 255, 255, 0.12)',

  ink: '#FFFFFF',
  soft: '#D4D4D4',
  muted: '#B3B3B3',
  inverse: '#000000',

  accent: '#F2A067',
  good: '#5FD3A0',
  fair: '#F2D469',
  poor: '#F47C86',
  sky: '#6CC3F5',
  violet: '#B39DF0',
  stone: '#8A8A93',
} as const;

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
