import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from './ThemeProvider';

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();

  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.textPrimary,
        border: colors.outline,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );
}
