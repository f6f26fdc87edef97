import { isNotFoundError } from '@/api/errors';
import { useListingDetail } from '@/api/hooks/listings';
import { QueryStateView } from '@/components/QueryStateView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ListingActions } from '@/features/listings/ListingActions';
import { ListingContent } from '@/features/listings/ListingContent';
import { ListingSkeleton } from '@/features/listings/ListingSkeleton';
import { OptionsButton } from '@/features/listings/OptionsButton';
import { UnavailableView } from '@/features/listings/UnavailableView';
import { buildDeepLink } from '@/navigation/deepLink';
import type { RootScreenProps } from '@/navigation/types';
import { getCoverArt } from '@/theme/coverArt';

export function ListingDetailScreen({ route }: RootScreenProps<'ListingDetail'>) {
  const { itemId } = route.params;
  const detailQuery = useListingDetail(itemId);
  const detail = detailQuery.data;
  const book = detail?.listing.book;

  if (isNotFoundError(detailQuery.error)) {
    return (
      <ScreenLayout variant="pushed" isScrollable>
        <UnavailableView title="This listing isn't available" />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      variant="pushed"
      isScrollable
      onRefresh={detailQuery.refetch}
      backdropColor={book && getCoverArt(book.work_id).palette.backdrop}
      actions={
        book && (
          <OptionsButton
            targetType="listing"
            targetId={itemId}
            user={detail.listing.owner}
            title={book.title}
            shareMessage={`${book.title} is on Shelfhop: ${buildDeepLink(`listings/${itemId}`)}`}
          />
        )
      }
      footer={detail && <ListingActions detail={detail} />}
    >
      <QueryStateView
        query={detailQuery}
        loadingView={<ListingSkeleton />}
        offlineMessage="Connect to see this listing."
      >
        {(loadedDetail) => <ListingContent detail={loadedDetail} />}
      </QueryStateView>
    </ScreenLayout>
  );
}
