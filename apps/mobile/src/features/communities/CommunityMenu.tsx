import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';

import type { Community } from '@/api/generated';
import type { SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { MenuButton } from '@/components/MenuButton';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';

import { buildDeleteAction, buildLeaveAction } from './communityActions';
import { useCommunityAction } from './useCommunityAction';
import { useShareInvitation } from './useShareInvitation';

function useMenuActions(community: Community): SheetAction[] {
  const navigation = useNavigation();
  const communityId = community.id;
  const { runAction } = useCommunityAction(communityId);
  const safetyActions = useSafetyActions({ targetType: 'community', targetId: communityId });

  if (community.membership_state !== 'active') {
    return safetyActions;
  }

  const membersAction = {
    label: community.is_admin ? 'Members and requests' : 'Members',
    icon: Users,
    onPress: () => navigation.navigate('CommunityMembers', { communityId }),
  };
  const leaveAction = {
    label: 'Leave community',
    icon: LogOut,
    isDestructive: true,
    onPress: () => runAction(buildLeaveAction(community, () => navigation.goBack())),
  };
  if (!community.is_admin) {
    return [membersAction, ...safetyActions, leaveAction];
  }

  const editAction = {
    label: 'Edit community',
    icon: Pencil,
    onPress: () => navigation.navigate('EditCommunity', { communityId }),
  };
  const deleteAction = {
    label: 'Delete community',
    icon: Trash,
    isDestructive: true,
    onPress: () => runAction(buildDeleteAction(community, () => navigation.goBack())),
  };
  return [editAction, membersAction, leaveAction, deleteAction];
}

export function CommunityMenu({ community }: { community: Community }) {
  const shareInvitation = useShareInvitation(community);
  const actions = useMenuActions(community);

  return (
    <>
      <IconButton icon={Share} label="Share invitation" onPress={shareInvitation} />
      <MenuButton label="Community options" title={community.name} actions={actions} />
    </>
  );
}
