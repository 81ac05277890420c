const lightColors = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  muted: '#F8F4F3',
  text: '#1C1414',
  secondaryText: '#6B6160',
  border: '#EBE3E1',
  /** Inactive switch track, radio outline and sheet handle; at least 3:1 on `background`. */
  control: '#968B89',
  primary: '#5D0201',
  onPrimary: '#FFFFFF',
  primaryTint: '#F6E9E8',
  danger: '#B3140D',
  dangerTint: '#FDE9E7',
  warning: '#9A4500',
  warningTint: '#FFEFDC',
  success: '#146C43',
  successTint: '#E3F5EA',
  info: '#1757B5',
  infoTint: '#E5EFFD',
  sounding: '#D11A12',
  onSounding: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: '#141010',
  card: '#211A1A',
  muted: '#2A2221',
  text: '#F7EFEE',
  secondaryText: '#B5A8A6',
  border: '#352B2A',
  control: '#7A6D6B',
  primary: '#FFB4A9',
  onPrimary: '#3D0100',
  primaryTint: '#3A2220',
  danger: '#FF9D94',
  dangerTint: '#3F1512',
  warning: '#FFB866',
  warningTint: '#3A2710',
  success: '#6FD6A0',
  successTint: '#13301F',
  info: '#8DBBFF',
  infoTint: '#14273F',
};

export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'secondaryText', background: 'muted' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
  sounding: { foreground: 'onSounding', background: 'sounding' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
export const DARK_THEME: Theme = { isDark: true, colors: darkColors };

/** The alarm screen does not follow the color scheme. */
export const ALARM_COLORS = {
  gradient: ['#8E0B06', '#5D0201', '#3D0100'],
  text: '#FFFFFF',
  secondaryText: '#FFDAD4',
  track: '#FFFFFF33',
  button: '#FFFFFF',
  buttonProgress: '#FFB4A9',
  onButton: '#5D0201',
  results: { success: '#146C43', info: '#1757B5', warning: '#9A4500', neutral: '#3B3231' },
} as const;

export const SHADOWS = {
  card: '0 1px 3px #1C14140F',
  floating: '0 6px 16px #1C141440',
};

const FONTS = {
  medium: 'Quicksand_500Medium',
  semiBold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
};

export const TEXT_VARIANTS = {
  alarm: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 46 },
  display: { fontFamily: FONTS.bold, fontSize: 33, lineHeight: 40 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  large: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 28 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  bodySemiBold: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  smallBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  smallSemiBold: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const RADII = { input: 12, banner: 14, card: 18, sheet: 24, pill: 999 };
export const SCREEN_PADDING = 20;
export const MIN_TARGET_SIZE = 48;
export const ROW_ICON_SIZE = 22;
