import { StyleSheet, View } from 'react-native';

import type { Me, UserSummary } from '@/api/generated';
import { MetricCard } from '@/components/MetricCard';
import { Text } from '@/components/Text';
import { getLanguageName } from '@/features/books/languages';
import { formatList, formatNumber } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { formatRating } from './formatting';
import { UserAvatar } from './UserAvatar';

// At heading size, a longer name would break inside a word.
const MAX_HEADING_NAME_LENGTH = 24;

interface UserOverviewProps {
  user: Me | UserSummary;
  languages: string[];
  /** Undefined while it loads. */
  offeredCount: number | undefined;
  details?: string;
}

/** The top of a profile. Its two rows take their spacing from the parent's gap. */
export function UserOverview({ user, languages, offeredCount, details }: UserOverviewProps) {
  const isLongName = user.display_name.length > MAX_HEADING_NAME_LENGTH;

  return (
    <>
      <View style={styles.identity}>
        <UserAvatar user={user} size={72} isPressable={false} />
        <View style={styles.names}>
          <Text variant={isLongName ? 'subheading' : 'heading'} role="heading">
            {user.display_name}
          </Text>
          {details ? <Text variant="caption">{details}</Text> : null}
          <Text variant="caption">{`Reads in ${formatList(languages.map(getLanguageName))}`}</Text>
        </View>
      </View>
      <View style={styles.stats}>
        <MetricCard value={formatRating(user)} label="Rating" />
        <MetricCard value={formatNumber(user.exchanges_done)} label="Swaps" />
        <MetricCard
          value={offeredCount === undefined ? '–' : formatNumber(offeredCount)}
          label="Offered"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1, gap: spacing.xs },
  stats: { flexDirection: 'row', gap: spacing.sm },
});
