import MessageCircle from 'lucide-react-native/icons/message-circle';

import { isNotFoundError } from '@/api/errors';
import { useUserProfile } from '@/api/hooks/users';
import { useCurrentUserId } from '@/auth/sessionStore';
import { Button } from '@/components/Button';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenLayout } from '@/components/ScreenLayout';
import { OptionsButton } from '@/features/listings/OptionsButton';
import { UnavailableView } from '@/features/listings/UnavailableView';
import { UserProfileContent } from '@/features/listings/UserProfileContent';
import { UserProfileSkeleton } from '@/features/listings/UserProfileSkeleton';
import { getFirstName } from '@/lib/text';
import { buildDeepLink } from '@/navigation/deepLink';
import type { RootScreenProps } from '@/navigation/types';

const LONG_NAME_LENGTH = 16;

export function UserProfileScreen({ navigation, route }: RootScreenProps<'UserProfile'>) {
  const { userId, tab = 'offered' } = route.params;
  const profileQuery = useUserProfile(userId);
  const isOwnProfile = useCurrentUserId() === userId;
  const profile = profileQuery.data;

  if (isNotFoundError(profileQuery.error)) {
    return (
      <ScreenLayout variant="pushed" isScrollable>
        <UnavailableView title="This profile isn't available" />
      </ScreenLayout>
    );
  }
  if (!profile) {
    return (
      <ScreenLayout variant="pushed" isScrollable>
        <QueryPlaceholder
          query={profileQuery}
          loadingView={<UserProfileSkeleton />}
          offlineMessage="Connect to see this profile."
        />
      </ScreenLayout>
    );
  }

  const name = profile.user.display_name;
  const firstName = getFirstName(name);
  return (
    <ScreenLayout
      variant="pushed"
      actions={
        <OptionsButton
          targetType="user"
          targetId={userId}
          user={profile.user}
          title={name}
          shareMessage={`${name}'s books on Shelfhop: ${buildDeepLink(`users/${userId}`)}`}
        />
      }
      footer={
        !isOwnProfile && (
          <Button
            label={firstName.length > LONG_NAME_LENGTH ? 'Message' : `Message ${firstName}`}
            icon={MessageCircle}
            onPress={() => navigation.navigate('Chat', { userId })}
          />
        )
      }
    >
      <UserProfileContent key={userId} profile={profile} initialTab={tab} />
    </ScreenLayout>
  );
}
