import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Conversation } from '@/api/generated';
import { MenuButton } from '@/components/MenuButton';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';

export function ChatMenu({ conversation: { peer, status } }: { conversation: Conversation }) {
  const navigation = useNavigation();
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
    <MenuButton
      label="More options"
      title={peer.display_name}
      actions={status === 'open' ? [profileAction, ...safetyActions] : safetyActions}
    />
  );
}
