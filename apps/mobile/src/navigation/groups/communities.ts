import type { BoardPostKind, MembershipState } from '@/api/generated';
import type { CommunityTab } from '@/features/communities/CommunityTabs';
import { CommunityDetailScreen } from '@/screens/communities/CommunityDetailScreen';
import { CommunityMembersScreen } from '@/screens/communities/CommunityMembersScreen';
import { CreateBoardPostScreen } from '@/screens/communities/CreateBoardPostScreen';
import { CreateCommunityScreen } from '@/screens/communities/CreateCommunityScreen';
import { EditCommunityScreen } from '@/screens/communities/EditCommunityScreen';

import { type ScreenGroup, SLIDE_UP_OPTIONS } from '../screenDefinition';

export type CommunitiesParamList = {
  CommunityDetail: { communityId: string; tab?: CommunityTab };
  CommunityMembers: { communityId: string; state?: MembershipState };
  CreateCommunity: { name?: string } | undefined;
  EditCommunity: { communityId: string };
  CreateBoardPost: { communityId: string; kind?: BoardPostKind };
};

export const communitiesScreens: ScreenGroup<CommunitiesParamList> = {
  CommunityDetail: { getComponent: () => CommunityDetailScreen, path: 'communities/:communityId' },
  CommunityMembers: { getComponent: () => CommunityMembersScreen },
  CreateCommunity: { getComponent: () => CreateCommunityScreen, options: SLIDE_UP_OPTIONS },
  EditCommunity: { getComponent: () => EditCommunityScreen, options: SLIDE_UP_OPTIONS },
  CreateBoardPost: { getComponent: () => CreateBoardPostScreen, options: SLIDE_UP_OPTIONS },
};
