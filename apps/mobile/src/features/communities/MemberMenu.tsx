import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import type { Community, UserIdentity } from '@/api/generated';
import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useOpenChat } from '@/features/posts/useOpenChat';

import { buildMemberActions } from './communityActions';
import { useCommunityAction } from './useCommunityAction';

interface MemberMenuProps {
  community: Community;
  user: UserIdentity;
}

export function MemberMenu({ community, user }: MemberMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconButton
        icon={Ellipsis}
        label={`Options: ${user.display_name}`}
        variant="plain"
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={user.display_name}
        actions={[
          { label: 'Message', icon: MessageCircle, onPress: () => openChat(user.id) },
          ...(community.is_admin ? adminActions : []),
          ...safetyActions,
        ]}
      />
    </>
  );
}
