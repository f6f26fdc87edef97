import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import type { ListingDetail } from '@/api/generated';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';
import { useCompactWindow } from '@/components/useCompactWindow';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { formatNumber } from '@/lib/text';

import { ListingFacts } from './ListingFacts';
import { ListingHeader } from './ListingHeader';
import { OtherOffersRail } from './OtherOffersRail';
import { OwnerCard } from './OwnerCard';

const STATUS_BANNERS = {
  reserved: {
    tone: 'warning',
    title: 'Reserved.',
    message: 'This copy is already promised. It comes back if the exchange is cancelled.',
  },
  gone: { tone: 'info', title: 'Gone.', message: 'This copy is no longer on offer.' },
} as const;

export function ListingContent({ detail }: { detail: ListingDetail }) {
  const navigation = useNavigation();
  const { listing, note, photos, reading_count: readingCount } = detail;
  const isOwnListing = useCurrentUserId() === listing.owner.id;
  const { isNarrow } = useCompactWindow();
  const readingText = readingCount > 0 ? `${formatNumber(readingCount)} reading` : undefined;

  return (
    <>
      <ListingHeader listing={listing} />
      <OfflineBanner message="This listing may be out of date." />
      {listing.status !== 'available' && <Banner {...STATUS_BANNERS[listing.status]} />}
      {note ? <Text>{note}</Text> : null}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {!isOwnListing && <OwnerCard detail={detail} />}
      <ListGroup>
        <ListRow
          icon={MessagesSquare}
          title="Open discussion"
          subtitle={isNarrow ? readingText : undefined}
          value={isNarrow ? undefined : readingText}
          onPress={() => navigation.navigate('BookThread', { bookId: listing.book.id })}
        />
      </ListGroup>
      {!isOwnListing && <OtherOffersRail owner={listing.owner} offers={detail.other_offers} />}
      <ListingFacts detail={detail} />
    </>
  );
}
