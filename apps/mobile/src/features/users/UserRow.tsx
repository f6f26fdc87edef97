import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserIdentity } from '@/api/generated';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

import { UserAvatar } from './UserAvatar';

interface UserRowProps {
  user: UserIdentity;
  isLive?: boolean;
  hasProfileLink?: boolean;
  leading?: ReactNode;
  subtitle?: ReactNode;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function UserRow({
  user,
  isLive,
  hasProfileLink,
  leading,
  subtitle,
  children,
}: UserRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <UserAvatar user={user} isLive={isLive} isPressable={hasProfileLink} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={1}>
          {user.display_name}
        </Text>
        {subtitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1, paddingVertical: spacing.sm },
});
