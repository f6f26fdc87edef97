import Bell from 'lucide-react-native/icons/bell';
import Import from 'lucide-react-native/icons/import';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import SunMoon from 'lucide-react-native/icons/sun-moon';

import { useCurrentUser, useMe } from '@/api/hooks/me';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useLibraryItems } from '@/features/library/useLibrary';
import { APPEARANCE_OPTIONS } from '@/features/profile/appearanceOptions';
import { UserOverview } from '@/features/users/UserOverview';
import { formatNumber } from '@/lib/text';
import type { RootScreenProps } from '@/navigation/types';
import { useAppearanceStore } from '@/theme/appearanceStore';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>) {
  const me = useCurrentUser();
  const { refetch } = useMe();
  const offered = useLibraryItems('offered');
  const preference = useAppearanceStore((state) => state.preference);
  const appearance = APPEARANCE_OPTIONS.find((option) => option.preference === preference);
  const openPrivacy = () => navigation.navigate('PrivacySettings');

  return (
    <ScreenLayout
      variant="pushed"
      title="Profile"
      isScrollable
      onRefresh={refetch}
      actions={
        <IconButton
          icon={Pencil}
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    >
      <UserOverview
        user={me}
        languages={me.languages}
        offeredCount={offered.query.data && offered.items.length}
      />
      {me.are_listings_paused && (
        <Banner
          tone="warning"
          icon={Pause}
          message="Your listings are paused."
          action={{ label: 'Change', onPress: openPrivacy }}
        />
      )}
      <ListGroup>
        <ListRow
          icon={Star}
          title="Ratings received"
          value={formatNumber(me.rating_count)}
          onPress={() => navigation.navigate('ReceivedRatings')}
        />
        <ListRow
          icon={MapPin}
          title="City and location"
          onPress={() => navigation.navigate('LocationSettings')}
        />
        <ListRow
          icon={Import}
          title="Import or export books"
          onPress={() => navigation.navigate('ImportExport')}
        />
      </ListGroup>
      <ListGroup title="Settings">
        <ListRow
          icon={Bell}
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={SunMoon}
          title="Appearance"
          value={appearance?.label}
          onPress={() => navigation.navigate('AppearanceSettings')}
        />
        <ListRow icon={Shield} title="Privacy and blocked readers" onPress={openPrivacy} />
        <ListRow icon={KeyRound} title="Account" onPress={() => navigation.navigate('Account')} />
        <ListRow icon={Info} title="About Shelfhop" onPress={() => navigation.navigate('About')} />
      </ListGroup>
    </ScreenLayout>
  );
}
