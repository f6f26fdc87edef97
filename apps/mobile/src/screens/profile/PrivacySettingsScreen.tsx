import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pause from 'lucide-react-native/icons/pause';

import { useCurrentUser } from '@/api/hooks/me';
import { savePrivacySettings } from '@/api/hooks/profile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SettingSwitchRow } from '@/features/profile/SettingSwitchRow';
import type { RootScreenProps } from '@/navigation/types';

export function PrivacySettingsScreen({ navigation }: RootScreenProps<'PrivacySettings'>) {
  const me = useCurrentUser();

  return (
    <ScreenLayout variant="pushed" title="Privacy" isScrollable>
      <ListGroup
        title="What others see"
        footnote="Your email, phone number and Read shelf are always private."
      >
        <SettingSwitchRow
          icon={Pause}
          title="Pause my listings"
          subtitle="Hides your offered books from search and matches"
          value={me.are_listings_paused}
          saveValue={(value) => savePrivacySettings({ are_listings_paused: value })}
        />
        <SettingSwitchRow
          icon={EyeOff}
          title="Hide what I'm reading"
          subtitle="Leaves you out of Reading now"
          value={me.is_reading_hidden}
          saveValue={(value) => savePrivacySettings({ is_reading_hidden: value })}
        />
      </ListGroup>
      <ListGroup
        title="Safety"
        footnote="To block or report someone, open the ••• menu on their profile, listing, chat or post."
      >
        <ListRow
          icon={Ban}
          title="Blocked readers"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
    </ScreenLayout>
  );
}
