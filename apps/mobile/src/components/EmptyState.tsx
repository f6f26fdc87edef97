import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useCompactWindow } from './useCompactWindow';

type EmptyStateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isBusy'>;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const styles = useStyles();
  const { isShort } = useCompactWindow();

  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {illustration}
      {icon && (
        <View style={[styles.iconTile, isShort && styles.shortIconTile]}>
          <Icon icon={icon} size={26} color="accentText" />
        </View>
      )}
      <Text variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button size="medium" {...action} />}
          {secondaryAction && <Button size="medium" variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.gutter,
  },
  // Keeps the first action above the tab bar.
  shortContainer: { paddingVertical: spacing.md },
  shortIconTile: { marginBottom: 0, padding: spacing.md, borderRadius: radii.lg },
  iconTile: {
    marginBottom: spacing.sm,
    padding: 18,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  title: { maxWidth: '100%', fontSize: 22 },
  message: { maxWidth: '100%' },
  actions: { minWidth: 200, gap: 10, marginTop: spacing.sm },
}));
