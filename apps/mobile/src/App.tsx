import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from './AppProviders';
import { SessionProvider } from './auth/SessionProvider';
import type { DeviceServices } from './device/deviceServices';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorFallbackScreen } from './screens/startup/ErrorFallbackScreen';

export function App({ deviceServices }: { deviceServices: DeviceServices }) {
  return (
    <AppProviders deviceServices={deviceServices}>
      <ErrorBoundary FallbackComponent={ErrorFallbackScreen}>
        <SessionProvider>
          <RootNavigator />
        </SessionProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
