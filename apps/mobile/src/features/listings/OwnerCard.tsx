import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { ListingDetail } from '@/api/generated';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOwnItem } from '@/features/library/useLibrary';
import { UserAvatar } from '@/features/users/UserAvatar';
import { UserStatsLine } from '@/features/users/UserStatsLine';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { WantedOfferRow } from './WantedOfferRow';

export function OwnerCard({ detail }: { detail: ListingDetail }) {
  const navigation = useNavigation();
  const { listing, offers_wanted_by_owner: wantedOffers } = detail;
  const { owner } = listing;
  const isWanted = useOwnItem(listing.book, 'wanted') !== undefined;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
        style={styles.owner}
      >
        <UserAvatar user={owner} isPressable={false} />
        <View style={styles.ownerText}>
          <Text variant="rowTitle" numberOfLines={2}>
            {owner.display_name}
          </Text>
          <UserStatsLine user={owner} />
        </View>
        <Icon icon={ChevronRight} size={16} color="textSecondary" />
      </Touchable>
      {wantedOffers.length > 0 && <Divider />}
      {wantedOffers.map((offer) => (
        <WantedOfferRow
          key={offer.id}
          listing={listing}
          offer={offer}
          isMutual={isWanted && listing.status === 'available'}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 14 },
  owner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
  },
  ownerText: { flex: 1, gap: 2 },
});
