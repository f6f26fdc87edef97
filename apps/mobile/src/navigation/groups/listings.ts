import type { ProfileItemKind } from '@/api/generated';
import { ListingDetailScreen } from '@/screens/listings/ListingDetailScreen';
import { UserProfileScreen } from '@/screens/listings/UserProfileScreen';

import type { ScreenGroup } from '../screenDefinition';

export type ListingsParamList = {
  ListingDetail: { itemId: string };
  UserProfile: { userId: string; tab?: ProfileItemKind };
};

export const listingsScreens: ScreenGroup<ListingsParamList> = {
  ListingDetail: { getComponent: () => ListingDetailScreen, path: 'listings/:itemId' },
  UserProfile: { getComponent: () => UserProfileScreen, path: 'users/:userId' },
};
