import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useCompactWindow } from './useCompactWindow';

// The characters of a large title that fit beside two actions.
const MAX_TITLE_LENGTHS = { narrow: 12, regular: 16 };

export interface ScreenHeaderProps {
  variant?: 'large' | 'pushed' | 'modal';
  title?: string;
  /** The small label above a large title. */
  eyebrow?: string;
  /** Replaces the title. */
  headerContent?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  variant = 'large',
  title,
  eyebrow,
  headerContent,
  actions,
  onBack,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const isLarge = variant === 'large';
  const isModal = variant === 'modal';
  const { isNarrow } = useCompactWindow();
  const maxTitleLength = isNarrow ? MAX_TITLE_LENGTHS.narrow : MAX_TITLE_LENGTHS.regular;
  const largeTitleVariant = (title?.length ?? 0) > maxTitleLength ? 'heading' : 'title';

  return (
    <View style={styles.header}>
      {!isLarge && (
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={isModal ? 'Close' : 'Back'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.content}>
        {eyebrow ? (
          <Text variant="label" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        {headerContent ??
          (title ? (
            <Text
              variant={isLarge ? largeTitleVariant : 'subheading'}
              role="heading"
              align={isLarge ? undefined : 'center'}
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.7}
            >
              {title}
            </Text>
          ) : null)}
      </View>
      <View style={[styles.actions, !isLarge && styles.balancedActions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  content: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // As wide as the back button, so that the title stays centred when there is no action.
  balancedActions: { minWidth: MIN_TARGET_SIZE },
});
