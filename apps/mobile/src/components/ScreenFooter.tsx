import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';

import { useBottomBarOffset } from './useBottomPadding';

export function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = useBottomBarOffset();

  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: 10,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.page,
  },
}));
