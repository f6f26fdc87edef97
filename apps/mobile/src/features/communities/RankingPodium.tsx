import { StyleSheet, View } from 'react-native';

import type { RankingEntry } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/features/users/UserAvatar';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { formatActivity } from './labels';

export const PODIUM_SIZE = 3;

// From left to right.
const POSITIONS = [
  { rank: 2, color: 'silver' },
  { rank: 1, color: 'gold' },
  { rank: 3, color: 'bronze' },
] as const;

export function RankingPodium({ entries }: { entries: readonly RankingEntry[] }) {
  const { colors } = useTheme();
  const currentUserId = useCurrentUserId();

  return (
    <View style={styles.podium}>
      {POSITIONS.map(({ rank, color }) => {
        const entry = entries[rank - 1];
        if (!entry) {
          return <View key={rank} style={styles.position} />;
        }
        const { user } = entry;
        const isFirst = rank === 1;

        return (
          <Card
            key={rank}
            isPadded={false}
            style={[styles.position, styles.card, isFirst && styles.firstCard]}
          >
            <UserAvatar user={user} size={isFirst ? 60 : 48} />
            <View
              accessible
              role="group"
              aria-label={`Rank ${rank}: ${user.display_name}, ${formatActivity(entry)}`}
              style={styles.details}
            >
              <View style={[styles.medal, { backgroundColor: colors[color] }]}>
                <Text variant="badge" color="onStatus">
                  {rank}
                </Text>
              </View>
              <Text variant="control" align="center" numberOfLines={2}>
                {user.id === currentUserId ? 'You' : user.display_name}
              </Text>
              <Text variant="heading" role="none">
                {entry.score}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  position: { flex: 1 },
  card: { alignItems: 'center', paddingVertical: 14 },
  firstCard: { paddingVertical: 22 },
  details: { alignSelf: 'stretch', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  medal: {
    marginTop: -10,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
