import { DefaultTheme as NavigationDefaults } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaults } from 'react-native-paper';

export const colors = {
  green: '#36C464', // a ground for ink text; too pale under white
  deepGreen: '#1B7F3B', // green text, and the ground for white text
  greenTint: '#F0FAF3',
  amber: '#FFC02D',
  orange: '#FEA11F',
  heart: '#FF6060',
  danger: '#C62828',
  dangerTint: '#FDF0F0',
  ink: '#222222',
  softInk: '#444444',
  muted: '#666666',
  outline: '#888888',
  faint: '#BBBBBB', // decoration only
  hairline: '#E4E4E4',
  mist: '#F4F4F4',
  paleBlue: '#EAF2FB',
  white: '#FFFFFF',
  bubble: 'rgba(255, 255, 255, 0.2)',
  backdrop: 'rgba(34, 34, 34, 0.55)',
  clear: 'transparent',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { card: 8, dialog: 24, sheet: 32, pill: 999 };

/** The smallest side of anything tappable. */
export const TOUCH = 44;
/** On a wide window the app stays a phone-like column. */
export const MAX_WIDTH = 600;

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(34, 34, 34, 0.2)' },
  floating: { boxShadow: '0 4px 14px rgba(34, 34, 34, 0.25)' },
};

export const type = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', color: colors.ink },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', color: colors.ink },
  header: { fontSize: 18, fontWeight: '700', color: colors.softInk, textTransform: 'uppercase' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '700', color: colors.ink },
  body: { fontSize: 16, lineHeight: 23, color: colors.ink },
  subtitle: { fontSize: 14, lineHeight: 19, fontStyle: 'italic', color: colors.softInk },
  hint: { fontSize: 14, lineHeight: 20, color: colors.muted },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', color: colors.muted },
  error: { fontSize: 14, lineHeight: 20, color: colors.danger },
  figures: { fontVariant: ['tabular-nums'] },
};

export const paperTheme = {
  ...PaperDefaults,
  fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
  colors: {
    ...PaperDefaults.colors,
    primary: colors.deepGreen,
    onPrimary: colors.white,
    primaryContainer: colors.green,
    onPrimaryContainer: colors.ink,
    secondary: colors.softInk,
    secondaryContainer: colors.green,
    onSecondaryContainer: colors.ink,
    background: colors.white,
    onBackground: colors.ink,
    surface: colors.white,
    onSurface: colors.ink,
    surfaceVariant: colors.mist,
    onSurfaceVariant: colors.softInk,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: Object.fromEntries(
      Object.keys(PaperDefaults.colors.elevation).map((level) => [level, colors.white]),
    ),
  },
};

export const navigationTheme = {
  ...NavigationDefaults,
  colors: {
    ...NavigationDefaults.colors,
    primary: colors.deepGreen,
    background: colors.white,
    card: colors.white,
    text: colors.softInk,
    border: colors.hairline,
  },
};
