// Every colour, size and text style of the app's chrome, and the Paper theme made from them.
import { MD3LightTheme, configureFonts } from 'react-native-paper';

export const colours = {
  /** For icons and the FAB. It is too light for text, which takes `accentText`. */
  accent: '#e74c3c',
  accentText: '#c0392b',
  accentTint: '#FDEDEC',
  onAccent: '#ffffff',
  ink: '#1F2937',
  muted: '#6B7280',
  disabled: '#B6BCC6',
  page: '#f8f9fa',
  card: '#ffffff',
  white: '#ffffff',
  rule: '#E5E7EB',
  barRule: '#f0f0f0',
  fieldBorder: '#7f8c8d',
  pressed: 'rgba(31, 41, 55, 0.1)',
  scrim: 'rgba(17, 24, 39, 0.45)',
  danger: '#c62828',
  success: '#1B7F4B',
  warning: '#8A4B00',
  warningTint: '#FFF4DC',
  avatar: '#7C3AED',
  follow: '#BFFF00',
  selected: '#E3F2FD',
  selectedText: '#0d47a1',
  surround: '#D9D9D9',
  checkerLight: '#ffffff',
  checkerDark: '#E4E4E4',
  wheelGap: '#F8F8F8',
  wheelRim: '#1A3A3F',
  logoTile: '#FFD93D',
  signInPanel: 'rgba(26, 58, 63, 0.8)',
  signInGradient: ['#ff4fb2', '#24d39a', '#2b4bff'],
  signInButton: ['#D6146B', '#D42A3C'],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, md: 15, lg: 20, field: 16, logo: 24, pill: 999 };

export const sizes = {
  touch: 44,
  icon: 24,
  smallIcon: 18,
  emptyIcon: 60,
  roundButton: 50,
  fab: 60,
  avatar: 32,
  logo: 96,
  header: 56,
  tabBar: 56,
  sidePanel: 380,
  dialog: 420,
  /** The widest that a column of text or a form grows. */
  content: 640,
  /** A window at least this wide is laid out as a tablet. */
  tablet: 700,
  /** A window lower than this is a phone on its side. */
  shortWindow: 500,
};

/** Durations in milliseconds. */
export const motion = { quick: 150, normal: 250, slow: 400 };

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)' },
};

/** Each weight is a family of its own, so choose one here and never set `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
};

const textStyle = (fontFamily, fontSize, lineHeight, color = colours.ink) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const text = {
  hero: textStyle(fonts.heavy, 40, 46),
  display: textStyle(fonts.heavy, 28, 34),
  heading: textStyle(fonts.semibold, 20, 26),
  title: textStyle(fonts.semibold, 18, 24),
  body: textStyle(fonts.regular, 16, 22),
  strong: textStyle(fonts.semibold, 16, 22),
  label: textStyle(fonts.semibold, 14, 20),
  small: textStyle(fonts.regular, 14, 20),
  hint: textStyle(fonts.regular, 14, 20, colours.muted),
  error: textStyle(fonts.medium, 14, 20, colours.danger),
  caption: textStyle(fonts.regular, 12, 16, colours.muted),
  tab: textStyle(fonts.medium, 11, 14, colours.muted),
};

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.accentText,
    onPrimary: colours.onAccent,
    primaryContainer: colours.accentTint,
    onPrimaryContainer: colours.accentText,
    secondaryContainer: colours.selected,
    onSecondaryContainer: colours.selectedText,
    background: colours.page,
    onBackground: colours.ink,
    surface: colours.card,
    onSurface: colours.ink,
    surfaceVariant: colours.rule,
    onSurfaceVariant: colours.muted,
    inverseSurface: colours.ink,
    inverseOnSurface: colours.white,
    outline: colours.fieldBorder,
    outlineVariant: colours.rule,
    error: colours.danger,
    backdrop: colours.scrim,
    elevation: {
      level0: 'transparent',
      level1: colours.card,
      level2: colours.card,
      level3: colours.card,
      level4: colours.card,
      level5: colours.card,
    },
  },
};
