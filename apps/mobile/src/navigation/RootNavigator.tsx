import type { LinkingOptions } from '@react-navigation/native';

import { useSessionStore } from '@/auth/sessionStore';

import { AccountNavigator } from './AccountNavigator';
import { guestScreens } from './groups/auth';
import { NavigationRoot } from './NavigationRoot';
import type { RootStackParamList } from './types';

export function RootNavigator({ linking }: { linking: LinkingOptions<RootStackParamList> }) {
  const userId = useSessionStore((session) => session.userId);

  if (userId === null) {
    return <NavigationRoot screens={guestScreens} />;
  }
  return <AccountNavigator key={userId} linking={linking} />;
}
