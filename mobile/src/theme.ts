import { StyleSheet, useColorScheme } from 'react-native';
import type { MD3Theme } from 'react-native-paper';
import { usePreferences } from './data/preferences';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { badge: 6, control: 8, card: 12, chip: 999 } as const;
/** The smallest side of anything that can be tapped. */
export const TOUCH = 48;

export const TYPE = {
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '500' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;

export type Mood = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

interface Colors {
  background: string;
  surface: string;
  border: string;
  /** The edge of a field or a button, which must stand out more than a card's. */
  outline: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  accentTint: string;
  /** A bar or a mark that asks for a second look. */
  highlight: string;
  scrim: string;
}

type Moods = Record<Mood, { text: string; border: string; fill: string }>;

export interface Theme extends Colors {
  dark: boolean;
  moods: Moods;
  /** `PaperProvider` fills in the rest. Importing one of Paper's themes would bundle all of Paper. */
  paper: Pick<MD3Theme, 'dark' | 'roundness' | 'colors'>;
}

const LIGHT_THEME = assemble(
  'light',
  {
    background: '#ffffff',
    surface: '#f5f7f7',
    border: '#dae1e0',
    outline: '#748382',
    text: '#131c1b',
    muted: '#566564',
    accent: '#0a6b62',
    onAccent: '#ffffff',
    accentTint: '#dfebe9',
    highlight: '#c27c00',
    scrim: 'rgba(6, 14, 13, 0.5)',
  },
  {
    neutral: { text: '#131c1b', border: '#dae1e0', fill: '#ffffff' },
    info: { text: '#0b5283', border: '#90c8ee', fill: '#e3f1fc' },
    success: { text: '#0b5d38', border: '#7dd3a4', fill: '#dcf6e7' },
    warning: { text: '#7d4300', border: '#efc85a', fill: '#fdf2cf' },
    danger: { text: '#a11d1d', border: '#f1a5a5', fill: '#fde6e6' },
  },
);

const DARK_THEME = assemble(
  'dark',
  {
    background: '#0b1211',
    surface: '#141d1c',
    border: '#2b3937',
    outline: '#6f8381',
    text: '#edf3f2',
    muted: '#9db0ae',
    accent: '#4fd0c0',
    onAccent: '#04221e',
    accentTint: '#1b3531',
    highlight: '#eab23c',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  {
    neutral: { text: '#edf3f2', border: '#3a4a48', fill: '#1a2524' },
    info: { text: '#90cdf7', border: '#1c5d89', fill: '#0b2940' },
    success: { text: '#7fe2ad', border: '#1b6843', fill: '#0a2b1b' },
    warning: { text: '#f6d26e', border: '#855510', fill: '#35230a' },
    danger: { text: '#f8acac', border: '#8d2828', fill: '#3a1111' },
  },
);

/** Maps every colour role of Paper onto ours, so that none of its defaults shows. */
function assemble(scheme: 'light' | 'dark', colors: Colors, moods: Moods): Theme {
  const { accent, onAccent, accentTint, background, surface, text, muted, border } = colors;
  const dark = scheme === 'dark';
  const paperColors: MD3Theme['colors'] = {
    primary: accent,
    onPrimary: onAccent,
    primaryContainer: accentTint,
    onPrimaryContainer: accent,
    secondary: accent,
    onSecondary: onAccent,
    secondaryContainer: accentTint,
    onSecondaryContainer: accent,
    tertiary: accent,
    onTertiary: onAccent,
    tertiaryContainer: accentTint,
    onTertiaryContainer: accent,
    error: moods.danger.text,
    onError: background,
    errorContainer: moods.danger.fill,
    onErrorContainer: moods.danger.text,
    background,
    onBackground: text,
    surface: background,
    onSurface: text,
    surfaceVariant: surface,
    onSurfaceVariant: muted,
    surfaceDisabled: border,
    onSurfaceDisabled: muted,
    outline: colors.outline,
    outlineVariant: border,
    inverseSurface: text,
    inverseOnSurface: background,
    inversePrimary: accentTint,
    shadow: 'transparent',
    scrim: colors.scrim,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
  return {
    ...colors,
    moods,
    dark,
    paper: { dark, roundness: RADIUS.control, colors: paperColors },
  };
}

export function useTheme(): Theme {
  const chosen = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme();
  return (chosen === 'system' ? system : chosen) === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** `const useStyles = themedStyles((theme) => ({ … }))`. The sheet is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
