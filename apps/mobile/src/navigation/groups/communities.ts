import type { ScreenGroup } from '../screenDefinition';

export type CommunitiesParamList = {
  CommunityDetail: { communityId: string };
};

export const communitiesScreens: ScreenGroup<CommunitiesParamList> = {};
