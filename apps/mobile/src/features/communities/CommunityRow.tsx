import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Community } from '@/api/generated';
import { useCurrentUser } from '@/api/hooks/me';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount, joinDetails } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { CommunityArt } from './CommunityArt';
import { formatMemberCount, formatType, JOIN_POLICY_LABELS } from './labels';

const ART_SIZE = 68;

function StatusBadges({ community }: { community: Community }) {
  if (community.is_admin) {
    return (
      <>
        <Badge label="Admin" tone="accent" />
        {community.request_count > 0 && (
          <Badge label={formatCount(community.request_count, 'request')} tone="warning" />
        )}
      </>
    );
  }
  switch (community.membership_state) {
    case 'active':
      return <Badge label="Joined" tone="success" />;
    case 'pending':
      return <Badge label="Requested" tone="info" />;
    default:
      return <Badge label={JOIN_POLICY_LABELS[community.join_policy]} tone="neutral" />;
  }
}

export const CommunityRow = memo(function CommunityRow({ community }: { community: Community }) {
  const navigation = useNavigation();
  const isInOtherCity = useCurrentUser().city?.id !== community.city.id;

  return (
    <Touchable
      onPress={() => navigation.navigate('CommunityDetail', { communityId: community.id })}
      style={styles.row}
    >
      <CommunityArt communityId={community.id} width={ART_SIZE} height={ART_SIZE} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {community.name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails([
            formatType(community),
            formatMemberCount(community),
            isInOtherCity && community.city.name,
          ])}
        </Text>
        <View style={styles.badges}>
          <StatusBadges community={community} />
        </View>
      </View>
      <Icon icon={ChevronRight} size={16} color="textSecondary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
