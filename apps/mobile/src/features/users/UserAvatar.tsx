import { useNavigation } from '@react-navigation/native';

import type { UserIdentity } from '@/api/generated';
import { getCurrentUserId } from '@/auth/sessionStore';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

interface UserAvatarProps {
  user: UserIdentity & { is_deleted?: boolean };
  size?: number;
  isLive?: boolean;
  /** False inside another pressable. */
  isPressable?: boolean;
}

export function UserAvatar({ user, size = 40, isLive, isPressable = true }: UserAvatarProps) {
  const navigation = useNavigation();
  const avatar = (
    <Avatar
      name={user.is_deleted ? '' : user.display_name}
      seed={user.id}
      imageUrl={user.photo_url}
      size={size}
      isLive={isLive}
    />
  );

  if (!isPressable || user.is_deleted) {
    return avatar;
  }

  const openProfile = () => {
    if (user.id === getCurrentUserId()) {
      navigation.navigate('Profile');
    } else {
      navigation.navigate('UserProfile', { userId: user.id });
    }
  };
  const targetPadding = Math.max(0, (MIN_TARGET_SIZE - size) / 2);

  return (
    <Touchable
      aria-label={`${user.display_name}'s profile`}
      onPress={openProfile}
      style={{ padding: targetPadding, margin: -targetPadding }}
    >
      {avatar}
    </Touchable>
  );
}
