import type { ScreenGroup } from '../screenDefinition';

export type ListingsParamList = {
  ListingDetail: { itemId: string };
  UserProfile: { userId: string };
};

export const listingsScreens: ScreenGroup<ListingsParamList> = {};
