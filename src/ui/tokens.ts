const LIGHT_COLORS = {
  background: '#f4f7fb',
  card: '#ffffff',
  well: '#e4eaf2',
  line: '#d3dbe6',
  fieldBorder: '#748196',
  text: '#0b1220',
  muted: '#4a586c',
  accent: '#0a5cc2',
  green: '#11703a',
  amber: '#8a5a00',
  red: '#b3261e',
  greenTint: '#e6f5ec',
  amberTint: '#fff3d6',
  redTint: '#fdecea',
  scrim: '#0b122099',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#0b1220',
    card: '#141e30',
    well: '#1e2a40',
    line: '#2a3850',
    fieldBorder: '#748196',
    text: '#eef3fa',
    muted: '#a3b1c6',
    accent: '#7cc4ff',
    green: '#4ade8c',
    amber: '#ffbf3c',
    red: '#ff8278',
    greenTint: '#0f2a20',
    amberTint: '#2f2510',
    redTint: '#38171a',
    scrim: '#000000b3',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, button: 14, card: 16, sheet: 24 };
export const SIZES = { touchTarget: 48, button: 56, maxContentWidth: 640 };

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** The advance width of a tabular digit of Inter Bold. */
export const DIGIT_WIDTH_EM = 0.64;

/** `maxScale` caps the system text scale for text that is already large or has a fixed slot. */
export const TEXT_VARIANTS = {
  title: { fontSize: 26, lineHeight: 32, weight: 'bold', maxScale: 1.3 },
  heading: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.5 },
  subheading: { fontSize: 17, lineHeight: 22, weight: 'semiBold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 'semiBold', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 19, weight: 'semiBold', maxScale: 2 },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  captionStrong: { fontSize: 14, lineHeight: 19, weight: 'semiBold', maxScale: 2 },
  compact: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 1.4 },
  compactStrong: { fontSize: 15, lineHeight: 19, weight: 'semiBold', maxScale: 1.4 },
  headerNote: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 1.15 },
  tab: { fontSize: 12, lineHeight: 16, weight: 'semiBold', maxScale: 1.15 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
