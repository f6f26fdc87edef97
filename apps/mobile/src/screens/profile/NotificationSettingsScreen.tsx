import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';

import { useCurrentUser } from '@/api/hooks/me';
import {
  saveNotificationPreferences,
  useNotificationPreferences,
} from '@/api/hooks/notificationPreferences';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryStateView } from '@/components/QueryStateView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { NotificationSettingsSkeleton } from '@/features/profile/NotificationSettingsSkeleton';
import { SettingSwitchRow } from '@/features/profile/SettingSwitchRow';
import { useStartEmailVerification } from '@/features/profile/useStartEmailVerification';
import { NotificationPermissionBanner } from '@/push/NotificationPermissionBanner';

const CATEGORIES = [
  { name: 'matches', icon: Sparkles, title: 'Matches', subtitle: 'A reader has a book you want' },
  { name: 'messages', icon: MessageCircle, title: 'Messages', subtitle: 'Someone writes to you' },
  {
    name: 'exchanges',
    icon: ArrowLeftRight,
    title: 'Swaps',
    subtitle: 'Proposals, meetings and reminders',
  },
  {
    name: 'communities',
    icon: Users,
    title: 'Communities',
    subtitle: 'Requests and news from yours',
  },
] as const;

export function NotificationSettingsScreen() {
  const me = useCurrentUser();
  const preferencesQuery = useNotificationPreferences();
  const startEmailVerification = useStartEmailVerification();

  return (
    <ScreenLayout variant="pushed" title="Notifications" isScrollable>
      <NotificationPermissionBanner />
      <QueryStateView query={preferencesQuery} loadingView={<NotificationSettingsSkeleton />}>
        {(preferences) => (
          <>
            <ListGroup title="On this phone" footnote="These arrive while Shelfhop is running.">
              {CATEGORIES.map(({ name, ...rowProps }) => (
                <SettingSwitchRow
                  key={name}
                  {...rowProps}
                  value={preferences[name]}
                  saveValue={(value) => saveNotificationPreferences({ [name]: value })}
                />
              ))}
            </ListGroup>
            {me.email !== null && (
              <ListGroup title="By email">
                {me.is_email_verified ? (
                  <SettingSwitchRow
                    icon={Mail}
                    title="Unread reminders"
                    subtitle="One email when a message or proposal waits for 15 minutes"
                    value={preferences.unread_email}
                    saveValue={(value) => saveNotificationPreferences({ unread_email: value })}
                  />
                ) : (
                  <ListRow
                    icon={Mail}
                    title="Verify your email"
                    subtitle="To hear about unread messages while the app is closed"
                    onPress={startEmailVerification}
                  />
                )}
              </ListGroup>
            )}
          </>
        )}
      </QueryStateView>
    </ScreenLayout>
  );
}
