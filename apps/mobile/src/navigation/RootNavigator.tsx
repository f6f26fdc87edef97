import { useEffect, useState } from 'react';

import { useSessionStore } from '@/auth/sessionStore';

import { AccountNavigator } from './AccountNavigator';
import { guestScreens } from './groups/auth';
import { createDeepLinks } from './linking';
import { NavigationRoot } from './NavigationRoot';

export function RootNavigator() {
  const userId = useSessionStore((session) => session.userId);
  const [deepLinks] = useState(createDeepLinks);
  useEffect(() => deepLinks.start(), [deepLinks]);

  if (userId === null) {
    return <NavigationRoot screens={guestScreens} />;
  }
  return <AccountNavigator key={userId} linking={deepLinks.options} />;
}
