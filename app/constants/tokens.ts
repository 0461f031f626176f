const light = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  well: '#F6F6FA',
  track: '#E4E4E9',
  thumb: '#FFFFFF',
  text: '#1C1C1E',
  secondary: '#636366',
  primary: '#0056CC',
  accent: '#4F46E5',
  success: '#1E7B34',
  warning: '#9A5B00',
  error: '#D70015',
  onFilled: '#FFFFFF',
  hairline: '#D8D8DD',
  outline: '#8A8A8E',
  glass: '#FFFFFFEB',
  scrim: '#00000080',
  toast: '#2C2C2E',
  errorToast: '#B3121F',
  onToast: '#FFFFFF',
  toastAction: '#8CC4FF',
  pro: '#FFD700',
  onPro: '#000000',
  paper: '#FFFFFF',
  // Pure black leaves only the alpha channel to vary, which keeps a signature's PNG small.
  ink: '#000000',
  paperHint: '#636366',
};

export type Palette = typeof light;
export type Tone = 'text' | 'secondary' | 'primary' | 'accent' | 'success' | 'warning' | 'error';

const dark: Palette = {
  ...light,
  background: '#000000',
  card: '#1C1C1E',
  well: '#2C2C2E',
  track: '#2C2C2E',
  thumb: '#545458',
  text: '#FFFFFF',
  secondary: '#AEAEB2',
  primary: '#409CFF',
  accent: '#A78BFA',
  success: '#32D74B',
  warning: '#FF9F0A',
  error: '#FF6961',
  onFilled: '#000000',
  hairline: '#38383A',
  outline: '#7C7C80',
  glass: '#1C1C1EEB',
  scrim: '#000000B3',
  toast: '#48484A',
};

export const PALETTES = { light, dark };

/** A wash of a colour, faint enough for text in that colour to keep its contrast. */
export const tint = (color: string) => `${color}1A`;

/** Behind an icon, which needs less contrast than text. The faint wash would vanish on black. */
export const iconTint = (color: string, palette: Palette) => (palette === dark ? `${color}33` : tint(color));

export const FONTS = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' } as const;

/** Text follows the system's size up to this factor. Headings stop at their `maxFontSize`, as their words would break. */
export const MAX_TEXT_SCALE = 2;

export const TYPE_SCALE = {
  figure: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, maxFontSize: 36 },
  total: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, maxFontSize: 34 },
  title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, maxFontSize: 30 },
  heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 25, maxFontSize: 28 },
  strong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, maxFontSize: 30 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  tag: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18, maxFontSize: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
} as const;

export const SPACE = { xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { control: 12, card: 16, dialog: 24, pill: 999 } as const;
export const TARGET = { min: 48, main: 56 } as const;
export const CONTENT_WIDTH = 680;
export const SHEET_WIDTH = 480;
export const TAB_BAR_HEIGHT = 60;
export const SOFT_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.06)';
export const LIFTED_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.22)';

export const PDF_ACCENTS = {
  blue: '#0056CC',
  green: '#1E7B34',
  red: '#C1121F',
  orange: '#E8590C',
  violet: '#4F46E5',
  black: '#1C1C1E',
} as const;
