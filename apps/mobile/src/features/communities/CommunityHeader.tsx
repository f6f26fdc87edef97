import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CommunityDetail } from '@/api/generated';
import { useCurrentUser } from '@/api/hooks/me';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { Touchable } from '@/components/Touchable';
import { useCompactWindow } from '@/components/useCompactWindow';
import { UserAvatar } from '@/features/users/UserAvatar';
import { formatCount, joinDetails } from '@/lib/text';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { formatMemberCount, formatType, JOIN_POLICY_LABELS } from './labels';
import { MembershipButton } from './MembershipButton';

// A longer name is set in a smaller font.
const MAX_TITLE_LENGTH = 30;
const MAX_NARROW_TITLE_LENGTH = 16;
const COLLAPSED_LINE_COUNT = 3;
// About what the collapsed lines hold on a narrow phone.
const COLLAPSED_CHARACTER_COUNT = 120;

function Description({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > COLLAPSED_CHARACTER_COUNT || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View style={styles.description}>
      <Text
        variant="caption"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.descriptionText}
      >
        {text}
      </Text>
      {isLong && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Read more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

export function CommunityHeader({ community }: { community: CommunityDetail }) {
  const navigation = useNavigation();
  const isInOtherCity = useCurrentUser().city?.id !== community.city.id;
  const communityId = community.id;
  const maxTitleLength = useCompactWindow().isNarrow ? MAX_NARROW_TITLE_LENGTH : MAX_TITLE_LENGTH;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="label">
          {joinDetails([
            formatType(community),
            JOIN_POLICY_LABELS[community.join_policy],
            isInOtherCity && community.city.name,
          ])}
        </Text>
        <Text variant={community.name.length > maxTitleLength ? 'heading' : 'title'}>
          {community.name}
        </Text>
        {community.description ? <Description text={community.description} /> : null}
      </View>
      <View style={styles.membership}>
        {community.membership_state === 'active' ? (
          <Touchable
            aria-label={formatMemberCount(community)}
            onPress={() => navigation.navigate('CommunityMembers', { communityId })}
            style={styles.members}
          >
            {community.preview_members.map((member) => (
              <UserAvatar key={member.id} user={member} size={28} isPressable={false} />
            ))}
            <Text variant="control" color="accentText" style={styles.memberCount}>
              {formatMemberCount(community)}
            </Text>
          </Touchable>
        ) : (
          <Text variant="control" color="textSecondary">
            {formatMemberCount(community)}
          </Text>
        )}
        <MembershipButton community={community} />
      </View>
      {community.request_count > 0 && (
        <ListGroup>
          <ListRow
            icon={UserPlus}
            title={`${formatCount(community.request_count, 'request')} to join`}
            onPress={() =>
              navigation.navigate('CommunityMembers', { communityId, state: 'pending' })
            }
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titles: { gap: spacing.xs },
  description: { alignItems: 'flex-start' },
  descriptionText: { fontSize: 14, lineHeight: 20 },
  membership: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  members: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  memberCount: { marginLeft: 6 },
});
