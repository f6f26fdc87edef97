import { AppRegistry, TextInput } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { App } from '@/App';
import { useSessionStore } from '@/auth/sessionStore';
import { createTileGridSurface } from '@/device/tileGrid/createTileGridSurface';
import { navigationRef } from '@/navigation/navigationRef';

import { createDevDeviceServices } from './device/createDevDeviceServices';

declare global {
  interface Window {
    previewServerUrl: string;
    /** Lets a script open a screen that has no deep link. */
    previewNavigation: typeof navigationRef;
  }
}

// The bottom sheet calls currentlyFocusedInput, which react-native-web has under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// The bottom sheet logs many development-only warnings each time it opens.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The page's address acts as a deep link, so the next account would open on the previous screen.
useSessionStore.subscribe((session, previousSession) => {
  if (session.userId === null && previousSession.userId !== null) {
    history.replaceState(null, '', '/');
  }
});

window.previewNavigation = navigationRef;

const deviceServices = createDevDeviceServices({
  serverUrl: window.previewServerUrl,
  MapSurface: createTileGridSurface('/tiles'),
});

AppRegistry.registerComponent('Shelfhop', () => App);
AppRegistry.runApplication('Shelfhop', {
  rootTag: document.getElementById('root'),
  initialProps: { deviceServices },
});
