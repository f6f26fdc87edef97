import { StyleSheet } from 'react-native';

import type { RankingEntry } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { UserRow } from '@/features/users/UserRow';

import { formatActivity } from './labels';

export function RankingRow({ entry }: { entry: RankingEntry }) {
  const isCurrentUser = useCurrentUserId() === entry.user.id;

  return (
    <UserRow
      user={entry.user}
      leading={
        <Text variant="mono" style={styles.rank}>
          {entry.rank}
        </Text>
      }
      subtitle={<Text variant="caption">{formatActivity(entry)}</Text>}
    >
      {isCurrentUser && <Badge label="You" tone="accent" />}
      <Text variant="rowTitle">{entry.score}</Text>
    </UserRow>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 15 },
});
