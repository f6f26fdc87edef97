import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearanceStore';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
  light: { scheme: 'light', colors: colorsByScheme.light },
};

const ThemeContext = createContext(themes.dark);

interface ThemeProviderProps {
  /** Overrides the user's preference for this subtree. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const preference = useAppearanceStore((state) => state.preference);
  const preferredScheme = preference === 'system' ? systemScheme : preference;

  return <ThemeContext value={themes[scheme ?? preferredScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
