import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from './AppProviders';
import { SessionProvider } from './auth/SessionProvider';
import type { DeviceServices } from './device/deviceServices';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';

export function App({ deviceServices }: { deviceServices: DeviceServices }) {
  return (
    <AppProviders deviceServices={deviceServices}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <SessionProvider>
          <RootNavigator />
        </SessionProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
