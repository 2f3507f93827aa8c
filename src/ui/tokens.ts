import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F5F5F2',
  surface: '#FFFFFF',
  surfaceMuted: '#ECECE8',
  surfaceRaised: '#FFFFFF',
  border: '#E4E4DF',
  text: '#16181D',
  textSecondary: '#5E636E',
  accent: '#4349CF',
  accentMuted: '#EAEBFC',
  onAccent: '#FFFFFF',
  success: '#0F7A57',
  successMuted: '#E6F3EE',
  danger: '#C2352B',
  dangerMuted: '#FBECEA',
  warning: '#9A5B00',
  warningMuted: '#FAF0DF',
  neutral: '#636873',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0E0F12',
  surface: '#1A1C21',
  surfaceMuted: '#272A31',
  surfaceRaised: '#41454F',
  border: '#2C2F37',
  text: '#F3F4F6',
  textSecondary: '#A1A6B2',
  accent: '#9BA0FF',
  accentMuted: '#262950',
  onAccent: '#11132E',
  success: '#45CE9B',
  successMuted: '#17342B',
  danger: '#FF8478',
  dangerMuted: '#3D2221',
  warning: '#F0B24F',
  warningMuted: '#392D18',
  neutral: '#9196A2',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  largeButton: 52,
  row: 52,
  valuePill: 36,
  icon: 20,
  smallIcon: 16,
} as const;

// Android selects a custom font's weight by family name, so no style sets `fontWeight`.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  hero: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.75 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fontFamilies.semibold, fontSize: 10, lineHeight: 13 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** For text in a grid or bar whose cells cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const MOTION_DURATION_MS = 220;
