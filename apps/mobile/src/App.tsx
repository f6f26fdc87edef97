import { useEffect, useState } from 'react';

import { AppErrorBoundary } from './AppErrorBoundary';
import { AppProviders } from './AppProviders';
import { SessionProvider } from './auth/SessionProvider';
import type { DeviceServices } from './device/deviceServices';
import { createDeepLinks } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ deviceServices }: { deviceServices: DeviceServices }) {
  // Outside the error boundary, or its reset would open the launch link again.
  const [deepLinks] = useState(createDeepLinks);
  useEffect(() => deepLinks.start(), [deepLinks]);

  return (
    <AppProviders deviceServices={deviceServices}>
      <AppErrorBoundary>
        <SessionProvider>
          <RootNavigator linking={deepLinks.options} />
        </SessionProvider>
      </AppErrorBoundary>
    </AppProviders>
  );
}
