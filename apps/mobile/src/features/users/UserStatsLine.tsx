import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatCount, joinDetails } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { formatProximity, formatRating } from './formatting';

interface UserStatsLineProps {
  user: UserSummary;
  proximity?: string;
  hasExchangeCount?: boolean;
}

export function UserStatsLine({
  user,
  proximity = formatProximity(user),
  hasExchangeCount = true,
}: UserStatsLineProps) {
  const isRated = user.rating_avg !== null;
  const details = joinDetails([
    formatRating(user),
    hasExchangeCount && user.exchanges_done > 0 && formatCount(user.exchanges_done, 'swap'),
    proximity,
  ]);

  return (
    <View style={styles.row}>
      {isRated && <Icon icon={Star} size={13} color="gold" isFilled />}
      <Text variant="caption" numberOfLines={2} style={styles.details}>
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  details: { flexShrink: 1 },
});
