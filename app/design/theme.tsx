import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { COLORS, type ColorName, type ColorScheme } from './tokens';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** One-point borders in the `border` color. */
  borders: Record<'top' | 'bottom' | 'all', ViewStyle & TextStyle>;
}

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = COLORS[colorScheme];
  const borders = {
    top: { borderTopWidth: 1, borderTopColor: colors.border },
    bottom: { borderBottomWidth: 1, borderBottomColor: colors.border },
    all: { borderWidth: 1, borderColor: colors.border },
  };
  return { colorScheme, colors, borders };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme, not on each render. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
