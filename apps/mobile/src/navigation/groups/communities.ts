import type { BoardPostKind, MembershipState } from '@/api/generated';
import type { CommunityTab } from '@/features/communities/CommunityTabs';
import { CommunityDetailScreen } from '@/screens/communities/CommunityDetailScreen';
import { CommunityMembersScreen } from '@/screens/communities/CommunityMembersScreen';
import { CreateBoardPostScreen } from '@/screens/communities/CreateBoardPostScreen';
import { CreateCommunityScreen } from '@/screens/communities/CreateCommunityScreen';
import { EditCommunityScreen } from '@/screens/communities/EditCommunityScreen';

import type { ScreenGroup } from '../screenDefinition';

export type CommunitiesParamList = {
  CommunityDetail: { communityId: string; tab?: CommunityTab };
  CommunityMembers: { communityId: string; state?: MembershipState };
  CreateCommunity: { name?: string } | undefined;
  EditCommunity: { communityId: string };
  CreateBoardPost: { communityId: string; kind?: BoardPostKind };
};

const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

export const communitiesScreens: ScreenGroup<CommunitiesParamList> = {
  CommunityDetail: { getComponent: () => CommunityDetailScreen, path: 'communities/:communityId' },
  CommunityMembers: { getComponent: () => CommunityMembersScreen },
  CreateCommunity: { getComponent: () => CreateCommunityScreen, options: FORM_OPTIONS },
  EditCommunity: { getComponent: () => EditCommunityScreen, options: FORM_OPTIONS },
  CreateBoardPost: { getComponent: () => CreateBoardPostScreen, options: FORM_OPTIONS },
};
