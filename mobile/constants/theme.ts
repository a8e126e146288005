// The app config needs these two colours as well, and it can import only JSON.
import launch from './brand.json';

const white = '#FFFFFF';

const inBothThemes = {
  /** Icons, charts, the active tab and the add button. Too light for small text. */
  brand: launch.brand,
  brandFill: '#D2470B',
  dangerFill: '#D92D20',
  onFill: white,
  /** A surface on the gradient. */
  veil: 'rgba(255, 255, 255, 0.14)',
};

const dark = {
  ...inBothThemes,
  page: launch.night,
  card: '#1C1C1E',
  raised: '#2C2C2E',
  weekend: '#29292C',
  text: white,
  muted: 'rgba(255, 255, 255, 0.6)',
  line: 'rgba(255, 255, 255, 0.1)',
  outline: '#818187',
  scrim: 'rgba(0, 0, 0, 0.6)',
  accent: '#FF8A5C',
  accentTint: '#3A1A0D',
  success: '#62D7A5',
  successTint: '#12382B',
  danger: '#FF8984',
  dangerTint: '#3F2222',
  info: '#45BDF0',
  infoTint: '#0F2732',
  warning: '#FACC15',
  warningTint: '#3A300A',
  neutral: '#C7C7CC',
  neutralTint: '#2C2C2E',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

/** A meaning, with a text colour of that name and a `…Tint` to put it on. */
export type Tone = 'accent' | 'success' | 'danger' | 'info' | 'warning' | 'neutral';

const light: Palette = {
  ...inBothThemes,
  page: '#F2F2F7',
  card: white,
  raised: '#E5E5EA',
  weekend: '#EEEEF3',
  text: '#11181C',
  muted: 'rgba(17, 24, 28, 0.65)',
  line: 'rgba(17, 24, 28, 0.1)',
  outline: '#808086',
  scrim: 'rgba(0, 0, 0, 0.4)',
  accent: '#AE3C0D',
  accentTint: '#FCE9DF',
  success: '#0B6B49',
  successTint: '#DDF5E9',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  info: '#0B5F85',
  infoTint: '#DDF1FB',
  warning: '#7A5300',
  warningTint: '#FBF0D3',
  neutral: '#48484A',
  neutralTint: '#E5E5EA',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

/** The clock card and the recorder, under white text in both themes. */
export const heroGradient = ['#B8400E', '#281504'] as const;

/** A QR code is dark on light in both themes, or cameras would not read it. */
export const codeColors = { ink: launch.night, paper: white };

/** What the editor offers for a shift type. */
export const shiftColours = {
  Amber: '#F5B83D',
  Sky: '#56B9F2',
  Indigo: '#5856D6',
  Green: '#4CC98A',
  Coral: '#FF8A66',
  Pink: '#F28DC0',
  Teal: '#0E7C86',
  Lime: '#B5D94C',
  Purple: '#9440C2',
  Red: '#C9333F',
} as const;

/** Day-off types take these in turn. They are greyer than shifts, so that work stands out. */
export const offColours = [
  '#3F6F5C',
  '#85565C',
  '#6F6648',
  '#55555B',
  '#4A6580',
  '#6B5A85',
] as const;

/** One of these two has a contrast of 4.5 on any colour. */
export const inks = { light: white, dark: '#000000' } as const;

/** A printed schedule, which must survive a black-and-white printer. */
export const paperColors = {
  sheet: white,
  ink: inks.dark,
  faint: '#48484A',
  rule: '#9A9AA0',
  shade: '#EEEEF0',
  brand: launch.brand,
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, vast: 48 } as const;

export const radius = {
  field: 8,
  track: 11,
  pill: 12,
  button: 14,
  card: 16,
  sheet: 26,
  tabBar: 28,
  round: 999,
} as const;

export const sizes = {
  target: 44,
  row: 48,
  button: 50,
  addButton: 56,
  rail: 96,
  /** From this window width the tab bar is a side rail. */
  wideWindow: 900,
  /** So it is on a phone that is held sideways. */
  sideways: { leastWidth: 660, mostHeight: 480 },
  /** How wide a screen's content may grow. */
  column: { narrow: 440, regular: 680, wide: 1080, full: '100%' },
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** In a browser. On a phone the icon set names its own font. */
export const iconFont = 'MaterialIcons';

const face = (weight: keyof typeof fonts, fontSize: number, lineHeight: number) => ({
  fontFamily: fonts[weight],
  fontSize,
  lineHeight,
});

export const typeScale = {
  display: { ...face('bold', 36, 44), letterSpacing: -0.6 },
  welcome: { ...face('semibold', 28, 34), letterSpacing: -0.5 },
  title: { ...face('bold', 26, 32), letterSpacing: -0.5 },
  figure: { ...face('semibold', 21, 26), letterSpacing: -0.3 },
  sheetTitle: { ...face('bold', 20, 26), letterSpacing: -0.3 },
  heading: face('semibold', 18, 24),
  button: face('semibold', 17, 22),
  strong: face('medium', 16, 22),
  body: face('regular', 16, 22),
  action: face('semibold', 15, 20),
  label: face('medium', 14, 20),
  note: face('regular', 14, 20),
  detail: face('regular', 13, 18),
  small: face('medium', 12, 16),
  caption: { ...face('semibold', 12, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
  tiny: face('semibold', 11, 14),
} as const;

/** The recorder's sizes, as shares of the screen's shorter side. */
export const doorScale = {
  target: 0.42,
  clock: 0.25,
  headline: 0.115,
  prompt: 0.08,
  line: 0.05,
  hint: 0.038,
} as const;
