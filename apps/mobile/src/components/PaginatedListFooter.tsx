import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/lib/useIsOnline';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from './Text';
import { TextLink } from './TextLink';

interface PaginatedListFooterProps {
  hasNextPage: boolean;
  hasFailed: boolean;
  onRetry: () => void;
  endText?: string;
}

export function PaginatedListFooter(props: PaginatedListFooterProps) {
  if (!props.hasNextPage && !props.endText) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <FooterContent {...props} />
    </View>
  );
}

function FooterContent({ hasNextPage, hasFailed, onRetry, endText }: PaginatedListFooterProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (!hasNextPage) {
    return <Text variant="caption">{endText}</Text>;
  }
  if (!isOnline) {
    return <Text variant="caption">More will load when you're back online.</Text>;
  }
  if (hasFailed) {
    return (
      <>
        <Text variant="caption">Couldn't load more.</Text>
        <TextLink label="Retry" onPress={onRetry} />
      </>
    );
  }
  return <ActivityIndicator aria-label="Loading more" color={colors.textSecondary} />;
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
