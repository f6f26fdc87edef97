import type { ItemSummary, Listing } from '@/api/generated';
import type { RootStackParamList } from '@/navigation/types';

/** The chat with the owner. It offers a proposal for the listing only while one can be made. */
export function buildChatParams(
  listing: Listing,
  returnOffer: ItemSummary | undefined,
): RootStackParamList['Chat'] {
  const userId = listing.owner.id;
  if (listing.status !== 'available') {
    return { userId };
  }
  // An owner who only gives the book away expects nothing in return.
  const ownItemId = listing.mode === 'give' ? undefined : returnOffer?.id;
  return { userId, proposal: { peerItemId: listing.id, ownItemId } };
}
