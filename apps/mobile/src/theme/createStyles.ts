import { StyleSheet } from 'react-native';

import { colorsByScheme, type Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet for each scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
  };

  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
