import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RadialGlow } from '@/components/RadialGlow';
import { Text } from '@/components/Text';
import { UserAvatar } from '@/features/users/UserAvatar';
import { UserStatsLine } from '@/features/users/UserStatsLine';
import { spacing } from '@/theme/metrics';

import { MatchBooks } from './MatchBooks';
import { MATCH_TEXTS } from './matchText';
import { useDismissWithUndo } from './useDismissWithUndo';

export const MatchCard = memo(function MatchCard({ match }: { match: Match }) {
  const navigation = useNavigation();
  const dismissWithUndo = useDismissWithUndo();
  const { user } = match;
  const { badge, actionLabel } = MATCH_TEXTS[match.kind];

  const openProposal = () =>
    navigation.navigate('Chat', {
      userId: user.id,
      proposal: {
        ownItemId: match.my_item?.id,
        peerItemId: match.their_item?.id,
        kind: match.kind === 'gift' ? 'requested_gift' : undefined,
      },
    });

  return (
    <Card role="group" aria-label={`Match with ${user.display_name}`} style={styles.card}>
      {match.kind === 'mutual' && <RadialGlow />}
      <View style={styles.header}>
        <UserAvatar user={user} />
        <View style={styles.identity}>
          <View style={styles.nameRow}>
            <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
              {user.display_name}
            </Text>
            <Badge {...badge} />
          </View>
          <UserStatsLine user={user} />
        </View>
      </View>
      <MatchBooks match={match} />
      <View style={styles.actions}>
        <Button label={actionLabel} size="medium" onPress={openProposal} style={styles.action} />
        <IconButton
          icon={X}
          label={`Dismiss match with ${user.display_name}`}
          shape="square"
          onPress={() => dismissWithUndo(user.id)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
