import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { getErrorText } from '@/api/errorText';
import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

import { navigationRef } from './navigationRef';
import type { ScreenDefinition } from './screenDefinition';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator();

interface NavigationRootProps {
  /** The first one is the initial screen. */
  screens: Record<string, ScreenDefinition>;
  linking?: LinkingOptions<RootStackParamList>;
  children?: ReactNode;
}

export function NavigationRoot({ screens, linking, children }: NavigationRootProps) {
  const theme = useNavigationTheme();
  const { hideSplashScreen } = useDeviceServices();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => void hideSplashScreen()}
    >
      <DesignSystemProvider getErrorMessage={getErrorText}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, { getComponent, options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent as () => ComponentType}
              options={options}
            />
          ))}
        </Stack.Navigator>
        {children}
      </DesignSystemProvider>
    </NavigationContainer>
  );
}
