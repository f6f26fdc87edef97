import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import type { Conversation } from '@/api/generated';
import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';

export function ChatMenu({ conversation: { peer, status } }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const safetyActions = useSafetyActions({
    targetType: 'user',
    targetId: peer.id,
    user: status === 'blocked' ? null : peer,
  });
  const profileAction = {
    label: 'View profile',
    icon: UserRound,
    onPress: () => navigation.navigate('UserProfile', { userId: peer.id }),
  };

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={peer.display_name}
        actions={status === 'open' ? [profileAction, ...safetyActions] : safetyActions}
      />
    </>
  );
}
