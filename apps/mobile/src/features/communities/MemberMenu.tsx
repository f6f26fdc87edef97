import Crown from 'lucide-react-native/icons/crown';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { Community, UserIdentity } from '@/api/generated';
import { MenuButton } from '@/components/MenuButton';
import { useOpenChat } from '@/features/chat/useOpenChat';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';

import { buildMemberActions } from './communityActions';
import { useCommunityAction } from './useCommunityAction';

interface MemberMenuProps {
  community: Community;
  user: UserIdentity;
}

export function MemberMenu({ community, user }: MemberMenuProps) {
  const openChat = useOpenChat();
  const { runAction } = useCommunityAction(community.id);
  const safetyActions = useSafetyActions({ targetType: 'user', targetId: user.id, user });
  const { transferAdminRole, remove } = buildMemberActions(community.id, user);

  const adminActions = [
    { label: 'Make admin', icon: Crown, onPress: () => runAction(transferAdminRole) },
    {
      label: 'Remove from community',
      icon: UserMinus,
      isDestructive: true,
      onPress: () => runAction(remove),
    },
  ];

  return (
    <MenuButton
      label={`Options: ${user.display_name}`}
      title={user.display_name}
      variant="plain"
      actions={[
        { label: 'Message', icon: MessageCircle, onPress: () => openChat(user.id) },
        ...(community.is_admin ? adminActions : []),
        ...safetyActions,
      ]}
    />
  );
}
