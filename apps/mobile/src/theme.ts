import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F4F4F5',
  /** Dialogs and sheets. */
  raisedSurface: '#FFFFFF',
  outline: '#E4E6EA',
  /** At least 3:1 against the page, because an empty field has no other visible edge. */
  fieldOutline: '#8D939E',
  textPrimary: '#121214',
  textSecondary: '#626975',
  /** Too faint for text. */
  iconMuted: '#9AA1AC',
  primary: '#CF2A27',
  onPrimary: '#FFFFFF',
  primaryText: '#C22522',
  featureSurface: '#121214',
  toastSurface: '#121214',
  scrim: 'rgba(0, 0, 0, 0.55)',
  positiveFill: '#DCFCE7',
  positiveText: '#166534',
  cautionFill: '#FEF3C7',
  cautionText: '#92400E',
  criticalFill: '#FEECEC',
  criticalText: '#B91C1C',
  informativeFill: '#DBEAFE',
  informativeText: '#1E40AF',
  neutralFill: '#F4F4F5',
  neutralText: '#626975',
};

const darkColors: typeof lightColors = {
  background: '#0C0C10',
  surface: '#1B1B21',
  raisedSurface: '#141419',
  outline: '#2C2D35',
  fieldOutline: '#60656F',
  textPrimary: '#F4F4F5',
  textSecondary: '#A2A8B3',
  iconMuted: '#6C727E',
  primary: '#CF2A27',
  onPrimary: '#FFFFFF',
  primaryText: '#FF7A73',
  featureSurface: '#1B1B21',
  toastSurface: '#3A3B45',
  scrim: 'rgba(0, 0, 0, 0.7)',
  positiveFill: '#11301D',
  positiveText: '#7BE0A0',
  cautionFill: '#38290A',
  cautionText: '#F8CE6B',
  criticalFill: '#3A1515',
  criticalText: '#FF9A94',
  informativeFill: '#14264A',
  informativeText: '#9CC1FF',
  neutralFill: '#1B1B21',
  neutralText: '#A2A8B3',
};

export type ColorName = keyof typeof lightColors;
export type Tone = 'positive' | 'caution' | 'critical' | 'informative' | 'neutral';

interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = {
  thumbnail: 8,
  card: 12,
  feature: 16,
  sheet: 20,
  button: 30,
  full: 999,
} as const;
export const sizes = {
  touchTarget: 44,
  control: 48,
  maxContentWidth: 720,
} as const;

export const PRESSED_STYLE = { opacity: 0.6 } as const;

/** Limits the text scale of labels in fixed-width controls and of already large titles. */
export const COMPACT_FONT_SCALE_LIMIT = 1.35;

/** Keeps a heading just larger than body text at twice its size. */
export const HEADING_FONT_SCALE_LIMIT = 1.6;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** Provide `darkTheme` again to keep a subtree dark in both themes. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Theme['colors']) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
